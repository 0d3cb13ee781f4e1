"""Which edits close an item's pending requests, and which need a new review."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select

from denkas.items.access import lock_own_item
from denkas.items.deadlines import get_effective_state
from denkas.items.fit import build_category_predicate
from denkas.items.models import Item, ItemState
from denkas.listings.lifecycle import check_editable
from denkas.listings.schemas import EditImpact, ItemForm
from denkas.runtime import Transaction
from denkas.safety.signals import detect_safety_signal
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User

# A change to one of these makes the item something other than what was offered.
_OFFERED_FIELDS = {"photo_keys", "title", "description", "condition", "category_id", "band"}
_TEXT_FIELDS = {"title", "description"}


def find_changed_fields(item: Item, form: ItemForm) -> set[str]:
    return {name for name, value in form if getattr(item, name) != value}


def is_review_required(form: ItemForm, changed_fields: set[str]) -> bool:
    changed_texts = [getattr(form, name) for name in changed_fields & _TEXT_FIELDS]
    return "photo_keys" in changed_fields or any(map(detect_safety_signal, changed_texts))


def build_invalidated_request_predicate(
    item: Item, form: ItemForm, changed_fields: set[str]
) -> ColumnElement[bool]:
    """Be true for the requests that saving `form` closes, if they are pending."""
    if changed_fields & _OFFERED_FIELDS:
        return TradeRequest.involves_items([item.id])
    is_category_accepted = build_category_predicate(
        TradeRequest.offered_snapshot["category_id"].astext,
        literal(form.open_to_all),
        literal(form.wanted_category_ids, Item.wanted_category_ids.type),
    )
    return (TradeRequest.target_item_id == item.id) & ~is_category_accepted


async def assess_edit(
    transaction: Transaction, owner: User, item_id: UUID, form: ItemForm
) -> EditImpact:
    item = await lock_own_item(transaction, owner, item_id)
    check_editable(item)
    changed_fields = find_changed_fields(item, form)
    count_statement = select(func.count()).where(
        build_invalidated_request_predicate(item, form, changed_fields),
        TradeRequest.is_pending_at(transaction.now),
    )
    is_active = get_effective_state(item, transaction.now) == ItemState.ACTIVE
    return EditImpact(
        closed_request_count=(await transaction.session.scalars(count_statement)).one(),
        leaves_feed=is_active and is_review_required(form, changed_fields),
    )
