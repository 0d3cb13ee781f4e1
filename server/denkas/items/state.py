from denkas.items.models import Item, ItemState
from denkas.items.schemas import ItemUpdate
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction


async def set_item_state(transaction: Transaction, item: Item, state: ItemState) -> None:
    """Record a new revision of a locked item, and tell its owner."""
    update = ItemUpdate(id=item.id, title=item.title, state=state, previous_state=item.state)
    item.state = state
    item.revision += 1
    await publish_event(transaction, item.owner_id, "item:update", update)
