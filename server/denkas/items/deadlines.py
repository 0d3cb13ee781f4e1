"""The deadlines of an auction. Requests check them by timestamp; jobs only record them."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement

from denkas.errors import ApiError, ErrorCode
from denkas.items.models import Item, ItemState
from denkas.items.schemas import ItemCard

MIN_AUCTION_DURATION = timedelta(days=1)
MAX_AUCTION_DURATION = timedelta(days=14)
AUCTION_CHOICE_WINDOW = timedelta(hours=48)
# Covers the phone's clock error and the time that uploading the photos takes.
_DURATION_TOLERANCE = timedelta(minutes=30)


def check_auction_end(ends_at: datetime, now: datetime) -> None:
    earliest = now + MIN_AUCTION_DURATION - _DURATION_TOLERANCE
    latest = now + MAX_AUCTION_DURATION + _DURATION_TOLERANCE
    if not earliest <= ends_at <= latest:
        raise ApiError(
            ErrorCode.AUCTION_END_INVALID,
            f"auctionEndsAt {ends_at.isoformat()} is not 1 to 14 days from now.",
        )


def has_auction_ended(item: Item | ItemCard, now: datetime) -> bool:
    return item.auction_ends_at is not None and item.auction_ends_at <= now


def get_effective_state(item: Item | ItemCard, now: datetime) -> ItemState:
    """Report an auction as withdrawn once its choice window closes, even before the job runs."""
    if item.state == ItemState.ACTIVE and has_auction_ended(item, now - AUCTION_CHOICE_WINDOW):
        return ItemState.WITHDRAWN
    return item.state


def build_expired_auction_predicate(now: datetime) -> ColumnElement[bool]:
    """Be true for the active items that `get_effective_state` reports as withdrawn."""
    return (
        (Item.state == ItemState.ACTIVE)
        & Item.auction_ends_at.is_not(None)
        & (Item.auction_ends_at <= now - AUCTION_CHOICE_WINDOW)
    )


def build_state_predicate(state: ItemState, now: datetime) -> ColumnElement[bool]:
    """Be true for the items whose `get_effective_state` is `state`."""
    is_expired = build_expired_auction_predicate(now)
    if state == ItemState.WITHDRAWN:
        return (Item.state == state) | is_expired
    return (Item.state == state) & ~is_expired
