"""Builds each user's own view of a match."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from denkas.items.snapshots import present_snapshot
from denkas.matches.access import IS_READ_ONLY
from denkas.matches.models import Match, MatchSide
from denkas.matches.schemas import MatchResponse, MatchSideResponse
from denkas.meetings.models import CURRENT_MEETING_STATES, MeetingProposal
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.users.queries import load_user_summaries
from denkas.users.schemas import UserSummary


async def present_match(transaction: Transaction, viewer_id: UUID, match: Match) -> MatchResponse:
    [response] = await present_matches(transaction, viewer_id, [match])
    return response


async def present_matches(
    transaction: Transaction, viewer_id: UUID, matches: Sequence[Match]
) -> list[MatchResponse]:
    users = await load_user_summaries(
        transaction, [user_id for match in matches for user_id in match.user_ids]
    )
    is_current_meeting = (MeetingProposal.match_id == Match.id) & MeetingProposal.state.in_(
        CURRENT_MEETING_STATES
    )
    rows = await transaction.session.execute(
        select(Match.id, IS_READ_ONLY.label("read_only"), MeetingProposal)
        .outerjoin(MeetingProposal, is_current_meeting)
        .where(Match.id.in_([match.id for match in matches]))
    )
    row_by_id = {row.id: row for row in rows}
    responses = []
    for match in matches:
        own = _present_side(match.get_side(viewer_id), users)
        partner = _present_side(match.get_side(match.get_partner_id(viewer_id)), users)
        responses.append(
            MatchResponse(
                id=match.id,
                channel_id=str(match.id),
                revision=match.revision,
                state=match.state,
                price_version=match.price_version,
                price_difference=_compute_difference(own.price, partner.price),
                own=own,
                partner=partner,
                meeting=row_by_id[match.id].MeetingProposal,
                read_only=row_by_id[match.id].read_only,
                last_sequence=match.last_sequence,
                cancel_reason=match.cancel_reason,
                created_at=match.created_at,
                locked_at=match.locked_at,
                closed_at=match.closed_at,
            )
        )
    return responses


async def publish_match_update(transaction: Transaction, match: Match) -> None:
    """Send both users the locked match. Call it after the last change of an operation."""
    match.revision += 1
    view_a = await present_match(transaction, match.user_a_id, match)
    view_b = view_a.model_copy(
        update={
            "own": view_a.partner,
            "partner": view_a.own,
            "price_difference": _compute_difference(match.price_b, match.price_a),
        }
    )
    await publish_event(transaction, match.user_a_id, "match:update", view_a)
    await publish_event(transaction, match.user_b_id, "match:update", view_b)


def _present_side(side: MatchSide, users: dict[UUID, UserSummary]) -> MatchSideResponse:
    user = users[side.user_id]
    return MatchSideResponse(
        user=user,
        item=present_snapshot(side.item_id, side.snapshot, is_owner_deleted=user.is_deleted),
        price=side.price,
        agreed=side.agreed,
        completed=side.completed,
        read_sequence=side.read_sequence,
    )


def _compute_difference(own_price: int | None, partner_price: int | None) -> int | None:
    if own_price is None or partner_price is None:
        return None
    return own_price - partner_price
