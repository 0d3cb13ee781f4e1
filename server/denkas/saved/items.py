"""A user's saved items."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from denkas.errors import ApiError, ErrorCode
from denkas.items.access import PUBLISHED_STATES, get_visible_item
from denkas.items.models import Item, ItemState
from denkas.items.presenters import present_cards
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction
from denkas.saved.models import SavedItem
from denkas.saved.schemas import SavedItemResponse
from denkas.users.access import build_trader_visibility_predicate, lock_users
from denkas.users.models import User

# A withdrawn item keeps its card, so that the user can tell which saved item is gone.
_HAS_APPROVED_CONTENT = Item.state.in_(PUBLISHED_STATES) | (
    (Item.state == ItemState.WITHDRAWN) & Item.relists_without_review
)


async def add_saved_item(transaction: Transaction, user: User, item_id: UUID) -> None:
    await lock_users(transaction, user)
    item = await get_visible_item(transaction, user, item_id)
    if item.owner_id == user.id:
        raise ApiError(ErrorCode.OWN_ITEM, f"Item {item_id} is the user's own.")
    await transaction.session.execute(
        insert(SavedItem)
        .values(user_id=user.id, item_id=item_id, created_at=transaction.now)
        .on_conflict_do_nothing()
    )


async def remove_saved_item(transaction: Transaction, user: User, item_id: UUID) -> None:
    await transaction.session.execute(
        delete(SavedItem).where(SavedItem.user_id == user.id, SavedItem.item_id == item_id)
    )


async def list_saved_items(
    transaction: Transaction, user: User, query: PageQuery
) -> Page[SavedItemResponse]:
    """List the most recently saved first. An entry without a card does not reveal the reason."""
    statement = select(SavedItem).where(SavedItem.user_id == user.id)
    entries, cursor = await fetch_page(transaction.session, statement, query, SavedItem.created_at)
    items = await transaction.session.scalars(
        select(Item)
        .join(User)
        .where(
            Item.id.in_([entry.item_id for entry in entries]),
            _HAS_APPROVED_CONTENT,
            build_trader_visibility_predicate(user.id),
        )
    )
    card_by_id = {card.id: card for card in await present_cards(transaction, user, items.all())}
    results = [
        SavedItemResponse(
            item_id=entry.item_id, created_at=entry.created_at, item=card_by_id.get(entry.item_id)
        )
        for entry in entries
    ]
    return Page(results=results, next_cursor=cursor)
