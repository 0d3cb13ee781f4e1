from uuid import UUID

from denkas.database import lock_row
from denkas.errors import NotFoundError
from denkas.moderation.access import check_uninvolved
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction
from denkas.ratings.models import Rating
from denkas.runtime import Transaction
from denkas.users.models import User


async def remove_rating_comment(transaction: Transaction, moderator: User, rating_id: UUID) -> None:
    """Erase the comment and keep the score."""
    rating = await lock_row(transaction.session, Rating, Rating.id == rating_id)
    if rating is None:
        raise NotFoundError("Rating", rating_id)
    check_uninvolved(moderator, f"Rating {rating_id}", rating.rater_id, rating.rated_user_id)
    if rating.comment is not None:
        rating.comment = None
        record_action(
            transaction,
            moderator,
            AuditAction.RATING_COMMENT_REMOVED,
            target_user_id=rating.rater_id,
        )
