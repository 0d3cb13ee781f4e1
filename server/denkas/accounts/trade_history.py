from sqlalchemy import select

from denkas.accounts.schemas import TradeHistoryQuery
from denkas.matches.access import build_participant_predicate
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import present_matches
from denkas.matches.schemas import MatchResponse
from denkas.pagination import Page, fetch_page
from denkas.runtime import Transaction
from denkas.users.models import User


async def list_closed_matches(
    transaction: Transaction, user: User, query: TradeHistoryQuery
) -> Page[MatchResponse]:
    statement = select(Match).where(
        build_participant_predicate(user.id), Match.state == MatchState(query.state)
    )
    matches, next_cursor = await fetch_page(transaction.session, statement, query, Match.closed_at)
    results = await present_matches(transaction, user.id, matches)
    return Page(results=results, next_cursor=next_cursor)
