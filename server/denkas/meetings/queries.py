from sqlalchemy import select

from denkas.matches.access import build_participant_predicate
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import present_matches
from denkas.matches.schemas import MatchResponse
from denkas.meetings.models import MeetingProposal, MeetingState
from denkas.pagination import Page
from denkas.runtime import Transaction
from denkas.users.models import User

# iOS keeps at most 64 scheduled notifications per app.
MAX_UPCOMING_MEETINGS = 50


async def list_upcoming_meetings(transaction: Transaction, user: User) -> Page[MatchResponse]:
    statement = (
        select(Match)
        .join(MeetingProposal)
        .where(
            build_participant_predicate(user.id),
            Match.state == MatchState.LOCKED,
            MeetingProposal.state == MeetingState.ACCEPTED,
            MeetingProposal.starts_at > transaction.now,
        )
        .order_by(MeetingProposal.starts_at)
        .limit(MAX_UPCOMING_MEETINGS)
    )
    matches = (await transaction.session.scalars(statement)).all()
    return Page(results=await present_matches(transaction, user.id, matches), next_cursor=None)
