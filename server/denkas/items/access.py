"""Who may see an item, and who may change it."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from denkas.database import lock_row, lock_rows
from denkas.errors import NotFoundError
from denkas.items.models import Item, ItemState
from denkas.runtime import Transaction
from denkas.users.access import UserIdExpression, build_block_predicate
from denkas.users.models import Role, User

# In these states every photo of the item is approved.
PUBLISHED_STATES = (ItemState.ACTIVE, ItemState.MATCHED, ItemState.TRADED)


def build_visibility_predicate(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Be true for the items that the viewer may see without owning or moderating them."""
    return Item.state.in_(PUBLISHED_STATES) & ~build_block_predicate(viewer_id, Item.owner_id)


async def get_visible_item(transaction: Transaction, viewer: User, item_id: UUID) -> Item:
    statement = select(Item).where(Item.id == item_id)
    if viewer.role != Role.MODERATOR:
        statement = statement.where(
            (Item.owner_id == viewer.id) | build_visibility_predicate(viewer.id)
        )
    item = await transaction.session.scalar(statement)
    if item is None:
        raise NotFoundError("Item", item_id)
    return item


async def lock_own_item(transaction: Transaction, owner: User, item_id: UUID) -> Item:
    item = await lock_row(transaction.session, Item, Item.id == item_id, Item.owner_id == owner.id)
    if item is None:
        raise NotFoundError("Item", item_id)
    return item


async def lock_items(transaction: Transaction, *item_ids: UUID) -> dict[UUID, Item]:
    items = await lock_rows(transaction.session, Item, Item.id.in_(item_ids))
    return {item.id: item for item in items}
