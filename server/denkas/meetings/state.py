"""State changes of a match's current meeting. The caller holds the match's lock."""

from uuid import UUID

from sqlalchemy import select

from denkas.matches.models import Match
from denkas.meetings.models import CURRENT_MEETING_STATES, MeetingProposal, MeetingState
from denkas.meetings.schemas import MeetingResponse
from denkas.messages.schemas import MeetingChanged
from denkas.messages.service import append_event
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction


async def get_current_meeting(transaction: Transaction, match: Match) -> MeetingProposal | None:
    return await transaction.session.scalar(
        select(MeetingProposal)
        .where(
            MeetingProposal.match_id == match.id, MeetingProposal.state.in_(CURRENT_MEETING_STATES)
        )
        .execution_options(populate_existing=True)
    )


async def announce_meeting(
    transaction: Transaction, match: Match, meeting: MeetingProposal, actor_id: UUID | None
) -> None:
    """Record the meeting's new state in the chat, and send it to both users."""
    response = MeetingResponse.model_validate(meeting)
    await append_event(transaction, match, actor_id, MeetingChanged(meeting=response))
    for user_id in match.user_ids:
        await publish_event(transaction, user_id, "meeting:update", response)


async def cancel_current_meeting(transaction: Transaction, match: Match) -> MeetingProposal | None:
    """Cancel with a notice that names nobody, so that a block looks like any cancellation."""
    meeting = await get_current_meeting(transaction, match)
    if meeting is not None:
        meeting.state = MeetingState.CANCELLED
        await announce_meeting(transaction, match, meeting, actor_id=None)
    return meeting
