from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from denkas.items.snapshots import present_snapshot
from denkas.runtime import Transaction
from denkas.safety.signals import detect_safety_signal
from denkas.trade_requests.models import CloseReason, RequestState, TradeRequest
from denkas.trade_requests.schemas import TradeRequestResponse
from denkas.users.models import User
from denkas.users.queries import load_user_summaries


async def present_request(
    transaction: Transaction, viewer_id: UUID, request: TradeRequest
) -> TradeRequestResponse:
    [response] = await present_requests(transaction, viewer_id, [request])
    return response


async def present_requests(
    transaction: Transaction, viewer_id: UUID, requests: Sequence[TradeRequest]
) -> list[TradeRequestResponse]:
    users = await load_user_summaries(
        transaction, [user_id for request in requests for user_id in request.user_ids]
    )
    city_code_by_request_id = await _load_sender_cities(transaction, requests)
    responses = []
    for request in requests:
        sender, recipient = users[request.from_user_id], users[request.to_user_id]
        is_overdue = request.is_overdue(transaction.now)
        received_note = request.note if viewer_id == recipient.id else None
        responses.append(
            TradeRequestResponse(
                id=request.id,
                state=RequestState.EXPIRED if is_overdue else request.state,
                close_reason=CloseReason.EXPIRED if is_overdue else request.close_reason,
                from_user=sender,
                from_city_code=city_code_by_request_id.get(request.id),
                to_user=recipient,
                offered_item=present_snapshot(
                    request.offered_item_id,
                    request.offered_snapshot,
                    is_owner_deleted=sender.is_deleted,
                ),
                target_item=present_snapshot(
                    request.target_item_id,
                    request.target_snapshot,
                    is_owner_deleted=recipient.is_deleted,
                ),
                is_auction_offer=request.is_auction_offer,
                note=request.note,
                safety_signal=detect_safety_signal(received_note) if received_note else None,
                match_id=request.match_id,
                created_at=request.created_at,
                expires_at=request.expires_at,
            )
        )
    return responses


async def _load_sender_cities(
    transaction: Transaction, requests: Sequence[TradeRequest]
) -> dict[UUID, int | None]:
    """Omit closed requests, through which a blocked user could follow the sender's location."""
    pending_ids = [request.id for request in requests if request.is_pending(transaction.now)]
    if not pending_ids:
        return {}
    rows = await transaction.session.execute(
        select(TradeRequest.id, User.city_code)
        .join(User, User.id == TradeRequest.from_user_id)
        .where(TradeRequest.id.in_(pending_ids))
    )
    return {row.id: row.city_code for row in rows}
