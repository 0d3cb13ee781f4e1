"""Creates and edits items. Saving the same form twice changes nothing the second time."""

from uuid import UUID

from sqlalchemy import exists, select

from denkas.categories.service import check_categories_active
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.items.access import lock_items
from denkas.items.deadlines import check_auction_end, has_auction_ended
from denkas.items.models import Item, ItemState
from denkas.items.state import set_item_state
from denkas.listings.edit_impact import (
    build_invalidated_request_predicate,
    find_changed_fields,
    is_review_required,
)
from denkas.listings.lifecycle import (
    check_editable,
    check_review_limit,
    record_auction_expiry,
    submit_for_review,
)
from denkas.listings.schemas import ItemForm
from denkas.photos.service import attach_photos
from denkas.runtime import Transaction
from denkas.trade_requests.closing import close_requests
from denkas.trade_requests.models import CloseReason, TradeRequest
from denkas.users.access import lock_users
from denkas.users.models import User

_AUCTION_FIELDS = {"mode", "auction_ends_at"}


async def save_item(transaction: Transaction, owner: User, item_id: UUID, form: ItemForm) -> Item:
    await lock_users(transaction, owner)
    item = (await lock_items(transaction, item_id)).get(item_id)
    if item is None:
        return await _create_item(transaction, owner, item_id, form)
    if item.owner_id != owner.id:
        raise NotFoundError("Item", item_id)
    await _edit_item(transaction, item, form)
    return item


async def _create_item(
    transaction: Transaction, owner: User, item_id: UUID, form: ItemForm
) -> Item:
    await check_review_limit(transaction, owner.id)
    await check_categories_active(transaction, {form.category_id, *form.wanted_category_ids})
    if form.auction_ends_at is not None:
        check_auction_end(form.auction_ends_at, transaction.now)
    item = Item(
        **dict(form),
        id=item_id,
        owner_id=owner.id,
        city_code=owner.city_code,
        district=owner.district,
        state=ItemState.PENDING_REVIEW,
        created_at=transaction.now,
        submitted_at=transaction.now,
    )
    await attach_photos(transaction, item)
    transaction.session.add(item)
    await transaction.session.flush()
    return item


async def _edit_item(transaction: Transaction, item: Item, form: ItemForm) -> None:
    check_editable(item)
    await record_auction_expiry(transaction, item)
    changed_fields = find_changed_fields(item, form)
    if not changed_fields and item.state != ItemState.REJECTED:
        return
    await _check_edit(transaction, item, form, changed_fields)

    for name, value in form:
        setattr(item, name, value)
    await attach_photos(transaction, item)
    is_invalidated = build_invalidated_request_predicate(item, form, changed_fields)
    await close_requests(transaction, is_invalidated, CloseReason.ITEM_CHANGED)

    needs_review = is_review_required(form, changed_fields)
    if needs_review:
        item.relists_without_review = False
    if item.state == ItemState.REJECTED or (needs_review and item.state == ItemState.ACTIVE):
        await submit_for_review(transaction, item)
    else:
        await set_item_state(transaction, item, item.state)


async def _check_edit(
    transaction: Transaction, item: Item, form: ItemForm, changed_fields: set[str]
) -> None:
    old_category_ids = {item.category_id, *item.wanted_category_ids}
    new_category_ids = {form.category_id, *form.wanted_category_ids} - old_category_ids
    await check_categories_active(transaction, new_category_ids)
    resubmits_ended_auction = item.state == ItemState.REJECTED and has_auction_ended(
        item, transaction.now
    )
    if not changed_fields & _AUCTION_FIELDS and not resubmits_ended_auction:
        return
    has_offer = exists().where(
        TradeRequest.target_item_id == item.id, TradeRequest.is_pending_at(transaction.now)
    )
    if await transaction.session.scalar(select(has_offer)):
        raise ApiError(
            ErrorCode.AUCTION_TERMS_FIXED,
            f"mode and auctionEndsAt are fixed because item {item.id} has an offer.",
        )
    if form.auction_ends_at is not None:
        check_auction_end(form.auction_ends_at, transaction.now)
