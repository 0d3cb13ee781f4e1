"""Which edits close an item's pending requests, and which need a new review."""

from uuid import UUID

from sqlalchemy import select

from denkas.items.access import lock_own_item
from denkas.items.models import Item, ItemState
from denkas.listings.lifecycle import check_editable
from denkas.listings.schemas import EditImpact, ItemForm
from denkas.runtime import Transaction
from denkas.safety.signals import detect_safety_signal
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User

# A change to one of these makes the item something other than what was offered.
OFFERED_FIELDS = {"photo_keys", "title", "description", "condition", "category_id", "band"}
_TEXT_FIELDS = {"title", "description"}


def find_changed_fields(item: Item, form: ItemForm) -> set[str]:
    return {name for name, value in form if getattr(item, name) != value}


def is_review_required(form: ItemForm, changed_fields: set[str]) -> bool:
    changed_texts = [getattr(form, name) for name in changed_fields & _TEXT_FIELDS]
    return "photo_keys" in changed_fields or any(map(detect_safety_signal, changed_texts))


async def assess_edit(
    transaction: Transaction, owner: User, item_id: UUID, form: ItemForm
) -> EditImpact:
    item = await lock_own_item(transaction, owner, item_id)
    check_editable(item)
    changed_fields = find_changed_fields(item, form)
    pending_requests = await transaction.session.scalars(
        select(TradeRequest).where(
            TradeRequest.involves_items([item.id]), TradeRequest.is_pending_at(transaction.now)
        )
    )

    def would_close(request: TradeRequest) -> bool:
        if changed_fields & OFFERED_FIELDS:
            return True
        if request.target_item_id != item.id or form.open_to_all:
            return False
        return request.offered_snapshot["category_id"] not in form.wanted_category_ids

    return EditImpact(
        closed_request_count=sum(map(would_close, pending_requests)),
        leaves_feed=item.state == ItemState.ACTIVE and is_review_required(form, changed_fields),
    )
