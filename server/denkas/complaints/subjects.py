"""Checks that a complaint's subject is the target's, and that the reporter could have seen it.

Blocks and later state changes are ignored, so that neither prevents a complaint.
"""

from uuid import UUID

from denkas.complaints.schemas import NewComplaint
from denkas.errors import NotFoundError
from denkas.items.models import Item
from denkas.matches.access import get_match
from denkas.ratings.models import Rating
from denkas.runtime import Transaction
from denkas.trade_requests.queries import get_request
from denkas.users.models import User


async def load_reported_text(
    transaction: Transaction, reporter: User, body: NewComplaint
) -> str | None:
    """Return what the target wrote in the subject, or refuse a subject that fails the checks."""
    target_id = body.target_user_id
    texts: list[str | None] = []
    if body.match_id is not None:
        await _check_match(transaction, reporter, target_id, body.match_id)
    if body.item_id is not None:
        texts.append(await _load_listing_text(transaction, target_id, body.item_id))
    if body.trade_request_id is not None:
        texts.append(await _load_note(transaction, reporter, target_id, body.trade_request_id))
    if body.rating_id is not None:
        texts.append(await _load_comment(transaction, target_id, body.rating_id))
    return "\n\n".join(filter(None, texts)) or None


async def _check_match(
    transaction: Transaction, reporter: User, target_id: UUID, match_id: UUID
) -> None:
    match = await get_match(transaction, reporter, match_id)
    if target_id not in match.user_ids:
        raise NotFoundError("Match", match_id)


async def _load_listing_text(transaction: Transaction, target_id: UUID, item_id: UUID) -> str:
    item = await transaction.session.get(Item, item_id)
    if item is None or item.owner_id != target_id or item.published_at is None:
        raise NotFoundError("Item", item_id)
    return f"{item.title}\n{item.description}".strip()


async def _load_note(
    transaction: Transaction, reporter: User, target_id: UUID, request_id: UUID
) -> str | None:
    request = await get_request(transaction, reporter, request_id)
    if target_id not in request.user_ids:
        raise NotFoundError("Trade request", request_id)
    return request.note if request.from_user_id == target_id else None


async def _load_comment(transaction: Transaction, target_id: UUID, rating_id: UUID) -> str | None:
    rating = await transaction.session.get(Rating, rating_id)
    if rating is None or rating.rater_id != target_id or rating.visible_at > transaction.now:
        raise NotFoundError("Rating", rating_id)
    return rating.comment
