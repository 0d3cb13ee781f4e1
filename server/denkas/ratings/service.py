"""Rates a completed trade. Neither user sees the other's rating while it could sway their own."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.matches.access import get_match, lock_match
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import publish_match_update
from denkas.notifications.service import queue_push
from denkas.ratings import pushes
from denkas.ratings.models import Rating
from denkas.ratings.schemas import NewRating
from denkas.runtime import Transaction
from denkas.users.access import has_block_between, lock_users
from denkas.users.models import User, UserStatus

# Measured from the completion of the trade.
RATING_PUBLICATION_DELAY = timedelta(days=14)


async def rate_trade(
    transaction: Transaction, rater: User, match_id: UUID, body: NewRating
) -> Match:
    """Allow a rating across a block: otherwise blocking would prevent a low score."""
    partner_id = (await get_match(transaction, rater, match_id)).get_partner_id(rater.id)
    users = await lock_users(transaction, rater, partner_id)
    match = await lock_match(transaction, rater, match_id)
    if match.state != MatchState.COMPLETED or match.closed_at is None:
        raise ApiError(ErrorCode.MATCH_NOT_COMPLETED, f"Match {match.id} is {match.state}.")
    if users[partner_id].status == UserStatus.DELETED:
        raise NotFoundError("User", partner_id)
    ratings = await transaction.session.scalars(select(Rating).where(Rating.match_id == match.id))
    rating_by_rater_id = {rating.rater_id: rating for rating in ratings}
    if rater.id in rating_by_rater_id:
        raise ApiError(ErrorCode.ALREADY_RATED, f"The user has already rated match {match.id}.")

    visible_at = max(match.closed_at + RATING_PUBLICATION_DELAY, transaction.now)
    if partner_rating := rating_by_rater_id.get(partner_id):
        visible_at = transaction.now
        partner_rating.visible_at = min(partner_rating.visible_at, transaction.now)
    transaction.session.add(
        Rating(
            match_id=match.id,
            rater_id=rater.id,
            rated_user_id=partner_id,
            score=body.score,
            comment=body.comment or None,
            created_at=transaction.now,
            visible_at=visible_at,
        )
    )
    await publish_match_update(transaction, match)
    if not await has_block_between(transaction, rater.id, partner_id):
        await queue_push(
            transaction,
            partner_id,
            pushes.RATING_RECEIVED,
            match_id=match.id,
            named_user=rater,
        )
    return match
