"""A moderator's decision on an item."""

from uuid import UUID

from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.items.access import lock_items
from denkas.items.deadlines import MIN_AUCTION_DURATION
from denkas.items.models import Item, ItemState
from denkas.items.state import set_item_state
from denkas.listings.lifecycle import deactivate_item
from denkas.moderation import pushes
from denkas.moderation.access import check_uninvolved
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction
from denkas.moderation.schemas import ItemRejection
from denkas.notifications.service import queue_push
from denkas.photos.service import approve_photos, hide_photos
from denkas.runtime import Transaction
from denkas.saved.alerts import notify_saved_searches
from denkas.users.models import User


async def approve_item(
    transaction: Transaction, moderator: User, item_id: UUID, revision: int
) -> Item:
    item = await _lock_item_for_decision(
        transaction, moderator, item_id, revision, {ItemState.PENDING_REVIEW}
    )
    is_new_listing = item.published_at is None
    if is_new_listing:
        item.published_at = transaction.now
        if item.auction_ends_at is not None:
            item.auction_ends_at = max(item.auction_ends_at, transaction.now + MIN_AUCTION_DURATION)
    record_action(
        transaction,
        moderator,
        AuditAction.ITEM_APPROVED,
        target_user_id=item.owner_id,
        item_id=item.id,
    )
    await approve_photos(transaction, item)
    await set_item_state(transaction, item, ItemState.ACTIVE)
    await queue_push(
        transaction, item.owner_id, pushes.ITEM_APPROVED, item_id=item.id, title=item.title
    )
    if is_new_listing:
        await notify_saved_searches(transaction, item)
    return item


async def reject_item(
    transaction: Transaction, moderator: User, item_id: UUID, body: ItemRejection
) -> Item:
    item = await _lock_item_for_decision(
        transaction, moderator, item_id, body.revision, {ItemState.PENDING_REVIEW, ItemState.ACTIVE}
    )
    item.reject_reason = body.reason
    item.reject_note = body.note or None
    record_action(
        transaction,
        moderator,
        AuditAction.ITEM_REJECTED,
        target_user_id=item.owner_id,
        item_id=item.id,
        reject_reason=body.reason,
    )
    await deactivate_item(transaction, item, ItemState.REJECTED)
    await hide_photos(transaction, item)
    await queue_push(
        transaction, item.owner_id, pushes.ITEM_REJECTED, item_id=item.id, title=item.title
    )
    return item


async def _lock_item_for_decision(
    transaction: Transaction,
    moderator: User,
    item_id: UUID,
    revision: int,
    allowed_states: set[ItemState],
) -> Item:
    item = (await lock_items(transaction, item_id)).get(item_id)
    if item is None:
        raise NotFoundError("Item", item_id)
    check_uninvolved(moderator, f"Item {item_id}", item.owner_id)
    if item.revision != revision:
        raise ApiError(
            ErrorCode.ITEM_REVISION_STALE,
            f"revision {revision} is not the current revision {item.revision}.",
        )
    if item.state not in allowed_states:
        raise ApiError(ErrorCode.ITEM_UNAVAILABLE, f"Item {item_id} is {item.state}.")
    return item
