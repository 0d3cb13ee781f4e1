from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select

from denkas.moderation.models import Sanction, SanctionKind
from denkas.ratings.models import Rating
from denkas.runtime import Transaction
from denkas.users.models import User, UserStatus
from denkas.users.schemas import Me, UserSummary

_SELECT_SUMMARIES = (
    select(
        User.id,
        User.display_name,
        User.secure_trader,
        User.completed_trades,
        func.round(func.avg(Rating.score), 1).label("rating_average"),
        func.count(Rating.id).label("rating_count"),
        (User.status == UserStatus.DELETED).label("is_deleted"),
    )
    .outerjoin(Rating, and_(Rating.rated_user_id == User.id, Rating.visible_at <= bindparam("now")))
    .where(User.id.in_(bindparam("user_ids")))
    .group_by(User.id)
)


async def load_user_summaries(
    transaction: Transaction, user_ids: Iterable[UUID]
) -> dict[UUID, UserSummary]:
    rows = await transaction.session.execute(
        _SELECT_SUMMARIES, {"user_ids": list(set(user_ids)), "now": transaction.now}
    )
    return {row.id: UserSummary.model_validate(row) for row in rows}


async def load_user_summary(transaction: Transaction, user_id: UUID) -> UserSummary:
    return (await load_user_summaries(transaction, [user_id]))[user_id]


async def present_me(transaction: Transaction, user: User) -> Me:
    summary = await load_user_summary(transaction, user.id)
    sanctions = await transaction.session.scalars(
        select(Sanction)
        .where(Sanction.user_id == user.id, Sanction.ended_at.is_(None))
        .order_by(Sanction.created_at.desc())
    )
    oldest_sanction_by_kind = {sanction.kind: sanction for sanction in sanctions}
    return Me(
        **summary.model_dump(by_alias=False),
        identifier=user.identifier,
        city_code=user.city_code,
        district=user.district,
        is_minor=user.is_minor,
        language=user.language,
        muted_notification_topics=user.muted_notification_topics,
        is_onboarded=user.is_onboarded,
        role=user.role,
        status=user.status,
        warning=oldest_sanction_by_kind.get(SanctionKind.WARNING),
        suspension=oldest_sanction_by_kind.get(SanctionKind.SUSPENSION),
        created_at=user.created_at,
    )
