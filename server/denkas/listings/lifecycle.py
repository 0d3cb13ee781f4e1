"""Moves a locked item between its listing states."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from denkas.errors import ApiError, ErrorCode
from denkas.items.access import lock_own_item
from denkas.items.deadlines import check_auction_end, get_effective_state
from denkas.items.models import Item, ItemMode, ItemState
from denkas.items.state import set_item_state
from denkas.runtime import Transaction
from denkas.trade_requests.closing import close_requests
from denkas.trade_requests.models import CloseReason, TradeRequest
from denkas.trade_requests.relisting import notify_expired_bidders
from denkas.users.access import lock_users
from denkas.users.models import User

MAX_ITEMS_IN_REVIEW = 10


def check_editable(item: Item) -> None:
    if item.state in (ItemState.MATCHED, ItemState.TRADED):
        raise ApiError(ErrorCode.ITEM_NOT_EDITABLE, f"Item {item.id} is {item.state}.")


async def check_review_limit(transaction: Transaction, owner_id: UUID) -> None:
    """Refuse one more item in review. The caller holds the owner's lock."""
    statement = select(func.count()).where(
        Item.owner_id == owner_id, Item.state == ItemState.PENDING_REVIEW
    )
    if (await transaction.session.scalars(statement)).one() >= MAX_ITEMS_IN_REVIEW:
        raise ApiError(
            ErrorCode.REVIEW_LIMIT_REACHED,
            f"At most {MAX_ITEMS_IN_REVIEW} items of one user can wait in review.",
        )


async def submit_for_review(transaction: Transaction, item: Item) -> None:
    await check_review_limit(transaction, item.owner_id)
    item.submitted_at = transaction.now
    item.reject_reason = item.reject_note = None
    await deactivate_item(transaction, item, ItemState.PENDING_REVIEW)


async def deactivate_item(transaction: Transaction, item: Item, state: ItemState) -> None:
    """Set a state other than `active`, in which an item has no pending requests."""
    item.relists_without_review = item.state == ItemState.ACTIVE
    await close_requests(
        transaction, TradeRequest.involves_items([item.id]), CloseReason.ITEM_UNAVAILABLE
    )
    await set_item_state(transaction, item, state)


async def record_auction_expiry(transaction: Transaction, item: Item) -> None:
    """Withdraw an expired auction that the `expire_auctions` job has not reached yet."""
    if get_effective_state(item, transaction.now) != item.state:
        await deactivate_item(transaction, item, ItemState.WITHDRAWN)


async def withdraw_item(transaction: Transaction, owner: User, item_id: UUID) -> Item:
    item = await lock_own_item(transaction, owner, item_id)
    check_editable(item)
    if item.state != ItemState.WITHDRAWN:
        await deactivate_item(transaction, item, ItemState.WITHDRAWN)
    return item


async def relist_item(
    transaction: Transaction, owner: User, item_id: UUID, auction_ends_at: datetime | None
) -> Item:
    await lock_users(transaction, owner)
    item = await lock_own_item(transaction, owner, item_id)
    await record_auction_expiry(transaction, item)
    if item.state != ItemState.WITHDRAWN:
        raise ApiError(ErrorCode.ITEM_NOT_WITHDRAWN, f"Item {item.id} is {item.state}.")

    previous_end = item.auction_ends_at
    if item.mode == ItemMode.AUCTION:
        if auction_ends_at is None:
            raise ApiError(ErrorCode.AUCTION_END_INVALID, "An auction needs a new auctionEndsAt.")
        check_auction_end(auction_ends_at, transaction.now)
        item.auction_ends_at = auction_ends_at

    if item.relists_without_review:
        # `published_at` stays, so that relisting does not move the item up the feed.
        await set_item_state(transaction, item, ItemState.ACTIVE)
        if previous_end is not None:
            await notify_expired_bidders(transaction, item, since=previous_end)
    else:
        # Approval then treats it as a new listing: first in the feed, with a full auction day.
        item.published_at = None
        await submit_for_review(transaction, item)
    return item
