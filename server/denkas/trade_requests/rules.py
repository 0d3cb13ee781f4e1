"""Whether one item may be offered for another. Sending, accepting and the picker share these."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from denkas.errors import ApiError, ErrorCode
from denkas.items.deadlines import get_effective_state, has_auction_ended
from denkas.items.fit import MAX_BAND_DISTANCE, ItemFit
from denkas.items.models import Item, ItemState
from denkas.trade_requests.models import CloseReason, TradeRequest

MAX_PENDING_REQUESTS_PER_ITEM = 3
DECLINE_COOLDOWN = timedelta(days=7)


def check_item_pair(offered: Item, target: Item, fit: ItemFit, now: datetime) -> None:
    if offered.owner_id == target.owner_id:
        raise ApiError(ErrorCode.OWN_ITEM, f"Target item {target.id} is the sender's own.")
    for item in (offered, target):
        if get_effective_state(item, now) != ItemState.ACTIVE:
            raise ApiError(ErrorCode.ITEM_UNAVAILABLE, f"Item {item.id} is not available.")
    if not fit.is_band_compatible:
        raise ApiError(
            ErrorCode.BAND_INCOMPATIBLE,
            f"Bands {offered.band} and {target.band} differ by more than {MAX_BAND_DISTANCE}.",
        )
    if not fit.is_category_accepted:
        raise ApiError(
            ErrorCode.CATEGORY_MISMATCH,
            f"Category {offered.category_id} is not in the target's wantedCategoryIds.",
        )


def check_new_request(
    offered: Item,
    target: Item,
    fit: ItemFit,
    earlier_requests: Sequence[TradeRequest],
    now: datetime,
) -> None:
    """Check a new request. `earlier_requests` are the offered item's recent ones."""
    check_item_pair(offered, target, fit, now)
    if has_auction_ended(target, now):
        raise ApiError(ErrorCode.AUCTION_ENDED, f"The auction of item {target.id} has ended.")

    pending_count = 0
    for request in earlier_requests:
        pair = request.item_ids
        is_pending = request.is_pending(now)
        if is_pending and pair == (offered.id, target.id):
            raise ApiError(ErrorCode.REQUEST_DUPLICATE, f"Request {request.id} is pending.")
        if is_pending and pair == (target.id, offered.id):
            raise ApiError(ErrorCode.REQUEST_REVERSE_PENDING, f"Request {request.id} is pending.")
        if pair == (offered.id, target.id) and _is_recently_declined(request, now):
            raise ApiError(
                ErrorCode.REQUEST_RECENTLY_DECLINED,
                f"Request {request.id} was declined less than {DECLINE_COOLDOWN.days} days ago.",
            )
        if is_pending and request.offered_item_id == offered.id:
            pending_count += 1
    if pending_count >= MAX_PENDING_REQUESTS_PER_ITEM:
        raise ApiError(
            ErrorCode.REQUEST_LIMIT_REACHED,
            f"Item {offered.id} is already offered in {pending_count} pending requests.",
        )


def check_pending(request: TradeRequest, now: datetime) -> None:
    if not request.is_pending(now):
        raise ApiError(ErrorCode.REQUEST_NOT_PENDING, f"Request {request.id} is not pending.")


def _is_recently_declined(request: TradeRequest, now: datetime) -> bool:
    return (
        request.close_reason == CloseReason.DECLINED_BY_OWNER
        and request.closed_at is not None
        and now < request.closed_at + DECLINE_COOLDOWN
    )
