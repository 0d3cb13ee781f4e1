"""Reads ratings. One is public once its `visible_at` has passed, so no job publishes it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from denkas.matches.models import Match, MatchState
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.ratings.models import SCORES, Rating
from denkas.ratings.schemas import MatchRatings, RatingResponse
from denkas.runtime import Transaction
from denkas.users.access import build_trader_visibility_predicate
from denkas.users.models import User
from denkas.users.queries import load_user_summaries, load_user_summary


async def list_public_ratings(
    transaction: Transaction, viewer: User, rated_user_id: UUID, query: PageQuery
) -> Page[RatingResponse]:
    statement = select(Rating).where(_build_public_predicate(transaction, rated_user_id))
    ratings, cursor = await fetch_page(transaction.session, statement, query, Rating.visible_at)
    return Page(results=await _present_ratings(transaction, viewer, ratings), next_cursor=cursor)


async def count_public_scores(transaction: Transaction, rated_user_id: UUID) -> list[int]:
    """Return the number of ratings with each score, lowest score first."""
    counts = [func.count().filter(Rating.score == score) for score in SCORES]
    statement = select(*counts).where(_build_public_predicate(transaction, rated_user_id))
    return list((await transaction.session.execute(statement)).one())


async def load_match_ratings(transaction: Transaction, user: User, match: Match) -> MatchRatings:
    statement = select(Rating).where(
        Rating.match_id == match.id,
        (Rating.rater_id == user.id) | _build_public_predicate(transaction, user.id),
    )
    ratings = (await transaction.session.scalars(statement)).all()
    responses = await _present_ratings(transaction, user, ratings)
    response_by_rater_id = {
        rating.rater_id: response for rating, response in zip(ratings, responses, strict=True)
    }
    partner = await load_user_summary(transaction, match.get_partner_id(user.id))
    given = response_by_rater_id.get(user.id)
    return MatchRatings(
        can_rate=match.state == MatchState.COMPLETED and given is None and not partner.is_deleted,
        given=given,
        received=response_by_rater_id.get(partner.id),
    )


def _build_public_predicate(transaction: Transaction, rated_user_id: UUID) -> ColumnElement[bool]:
    return (Rating.rated_user_id == rated_user_id) & (Rating.visible_at <= transaction.now)


async def _present_ratings(
    transaction: Transaction, viewer: User, ratings: Sequence[Rating]
) -> list[RatingResponse]:
    """Keep the score of a hidden rater, so that blocking a rater does not raise an average."""
    visible_rater_ids = await transaction.session.scalars(
        select(User.id).where(
            User.id.in_([rating.rater_id for rating in ratings]),
            build_trader_visibility_predicate(viewer.id),
        )
    )
    raters = await load_user_summaries(transaction, visible_rater_ids)
    return [
        RatingResponse(
            id=rating.id,
            score=rating.score,
            rater=raters.get(rating.rater_id),
            comment=rating.comment if rating.rater_id in raters else None,
            created_at=rating.created_at,
            visible_at=rating.visible_at,
        )
        for rating in ratings
    ]
