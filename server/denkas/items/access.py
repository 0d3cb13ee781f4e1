"""Who may see an item, and who may change it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from denkas.database import build_sql_constant, lock_row, lock_rows
from denkas.errors import NotFoundError
from denkas.items.deadlines import build_expired_auction_predicate
from denkas.items.models import Item, ItemState
from denkas.runtime import Transaction
from denkas.users.access import UserIdExpression, build_block_predicate
from denkas.users.models import Role, User

# In these states every photo of the item is approved.
PUBLISHED_STATES = (ItemState.ACTIVE, ItemState.MATCHED, ItemState.TRADED)

IS_ACTIVE = Item.state == build_sql_constant(ItemState.ACTIVE)


def build_visibility_predicate(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Be true for the items that the viewer may see without owning or moderating them."""
    is_published = Item.state.in_([build_sql_constant(state) for state in PUBLISHED_STATES])
    return is_published & ~build_block_predicate(viewer_id, Item.owner_id)


def build_live_predicate(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Be true for active items, except auctions that have ended."""
    has_not_ended = Item.auction_ends_at.is_(None) | (Item.auction_ends_at > now)
    return IS_ACTIVE & has_not_ended


async def get_visible_item(transaction: Transaction, viewer: User, item_id: UUID) -> Item:
    statement = select(Item).where(Item.id == item_id)
    if viewer.role != Role.MODERATOR:
        is_expired = build_expired_auction_predicate(transaction.now)
        is_visible = build_visibility_predicate(viewer.id) & ~is_expired
        statement = statement.where((Item.owner_id == viewer.id) | is_visible)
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
