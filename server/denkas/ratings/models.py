from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record

SCORES = range(1, 6)


class Rating(Record):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("match_id", "rater_id"),
        CheckConstraint("score BETWEEN 1 AND 5", name="score_range"),
        Index("ix_ratings_rated_user", "rated_user_id", "visible_at", "id"),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    rater_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    rated_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    score: Mapped[int]
    comment: Mapped[str | None]
    visible_at: Mapped[datetime]
