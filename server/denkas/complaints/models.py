from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record


class ComplaintReason(StrEnum):
    FAKE = auto()
    ABUSIVE = auto()
    NO_SHOW = auto()
    SCAM = auto()
    OTHER = auto()


class ComplaintState(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class ComplaintOutcome(StrEnum):
    DISMISSED = auto()
    WARNED = auto()
    SUSPENDED = auto()


UPHELD_OUTCOMES = (ComplaintOutcome.WARNED, ComplaintOutcome.SUSPENDED)


class Complaint(Record):
    """A report about a user, or about one item, match, request or rating of that user."""

    __tablename__ = "complaints"
    __table_args__ = (
        Index(
            "uq_complaints_open_subject",
            "reporter_id",
            "target_user_id",
            "item_id",
            "match_id",
            "trade_request_id",
            "rating_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("state = 'open'"),
        ),
        Index(
            "ix_complaints_review_queue",
            text("(NOT reporter_is_minor)"),
            "created_at",
            "id",
            postgresql_where=text("state = 'open'"),
        ),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reporter_is_minor: Mapped[bool]
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"))
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"))
    trade_request_id: Mapped[UUID | None] = mapped_column(ForeignKey("trade_requests.id"))
    rating_id: Mapped[UUID | None] = mapped_column(ForeignKey("ratings.id"))
    reason: Mapped[ComplaintReason]
    text: Mapped[str]
    # A copy of the listing, request note or rating comment at the time of the complaint.
    reported_text: Mapped[str | None]

    state: Mapped[ComplaintState] = mapped_column(default=ComplaintState.OPEN)
    outcome: Mapped[ComplaintOutcome | None]
    resolved_at: Mapped[datetime | None]
