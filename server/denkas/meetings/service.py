"""Proposing, accepting and cancelling a meeting."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from denkas.errors import ApiError, ErrorCode, InvalidFieldError, NotFoundError
from denkas.matches.access import check_locked, check_writable, lock_match
from denkas.matches.models import Match
from denkas.matches.presenters import publish_match_update
from denkas.meetings import pushes
from denkas.meetings.models import MeetingProposal, MeetingState
from denkas.meetings.schemas import NewMeeting
from denkas.meetings.state import announce_meeting, cancel_current_meeting, get_current_meeting
from denkas.messages.service import MESSAGE_RATE_LIMIT
from denkas.rate_limits.service import enforce_rate_limit
from denkas.runtime import Transaction
from denkas.users.models import User

MAX_LEAD_TIME = timedelta(days=90)


async def propose_meeting(
    transaction: Transaction, proposer: User, match_id: UUID, body: NewMeeting
) -> MeetingProposal:
    """Supersede the current meeting. A repeat of the caller's open proposal returns it."""
    await enforce_rate_limit(transaction, MESSAGE_RATE_LIMIT, proposer.id)
    match = await lock_match(transaction, proposer, match_id)
    await check_writable(transaction, match)
    check_locked(match)
    _check_future(body.starts_at, transaction.now)
    if body.starts_at > transaction.now + MAX_LEAD_TIME:
        raise InvalidFieldError("startsAt", f"is more than {MAX_LEAD_TIME.days} days ahead.")

    current_meeting = await get_current_meeting(transaction, match)
    if current_meeting is not None:
        if _is_repeated_proposal(current_meeting, proposer, body):
            return current_meeting
        current_meeting.state = MeetingState.COUNTERED

    meeting = MeetingProposal(
        match_id=match.id,
        proposer_id=proposer.id,
        place_name=body.place_name,
        lat=body.lat,
        lng=body.lng,
        starts_at=body.starts_at.astimezone(UTC),
        created_at=transaction.now,
    )
    transaction.session.add(meeting)
    await transaction.session.flush()
    await announce_meeting(transaction, match, meeting, proposer.id)
    await publish_match_update(transaction, match)
    await pushes.notify_meeting_partner(
        transaction, match, meeting, proposer, pushes.MEETING_PROPOSED
    )
    return meeting


async def accept_meeting(transaction: Transaction, user: User, meeting_id: UUID) -> MeetingProposal:
    match, meeting = await _lock_meeting(transaction, user, meeting_id)
    if meeting.proposer_id == user.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"The proposer cannot accept meeting {meeting.id}.")
    if meeting.state == MeetingState.ACCEPTED:
        return meeting
    _check_not_closed(meeting)
    await check_writable(transaction, match)
    check_locked(match)
    _check_future(meeting.starts_at, transaction.now)

    meeting.state = MeetingState.ACCEPTED
    await announce_meeting(transaction, match, meeting, user.id)
    await publish_match_update(transaction, match)
    await pushes.notify_meeting_partner(transaction, match, meeting, user, pushes.MEETING_ACCEPTED)
    return meeting


async def cancel_meeting(transaction: Transaction, user: User, meeting_id: UUID) -> MeetingProposal:
    """Cancel a proposed or accepted meeting, and keep the trade."""
    match, meeting = await _lock_meeting(transaction, user, meeting_id)
    if meeting.state == MeetingState.CANCELLED:
        return meeting
    _check_not_closed(meeting)
    check_locked(match)

    await cancel_meeting_and_notify(transaction, match, user)
    await publish_match_update(transaction, match)
    return meeting


async def cancel_meeting_and_notify(transaction: Transaction, match: Match, actor: User) -> None:
    """Cancel the current meeting, if any, of a match whose lock the caller holds."""
    meeting = await cancel_current_meeting(transaction, match)
    if meeting is not None:
        await pushes.notify_meeting_partner(
            transaction, match, meeting, actor, pushes.MEETING_CANCELLED
        )


async def _lock_meeting(
    transaction: Transaction, user: User, meeting_id: UUID
) -> tuple[Match, MeetingProposal]:
    """Lock the meeting's match, then reload the meeting. It exists only for the match's users."""
    meeting = await transaction.session.get(MeetingProposal, meeting_id)
    if meeting is None:
        raise NotFoundError("Meeting", meeting_id)
    try:
        match = await lock_match(transaction, user, meeting.match_id)
    except NotFoundError:
        raise NotFoundError("Meeting", meeting_id) from None
    await transaction.session.refresh(meeting)
    return match, meeting


def _is_repeated_proposal(meeting: MeetingProposal, proposer: User, body: NewMeeting) -> bool:
    return (
        meeting.state == MeetingState.PROPOSED
        and meeting.proposer_id == proposer.id
        and NewMeeting.model_validate(meeting).model_dump() == body.model_dump()
    )


def _check_not_closed(meeting: MeetingProposal) -> None:
    if meeting.state in (MeetingState.COUNTERED, MeetingState.CANCELLED):
        raise ApiError(ErrorCode.MEETING_NOT_OPEN, f"Meeting {meeting.id} is {meeting.state}.")


def _check_future(starts_at: datetime, now: datetime) -> None:
    if starts_at <= now:
        raise ApiError(
            ErrorCode.MEETING_TIME_PASSED, f"startsAt {starts_at.isoformat()} is not in the future."
        )
