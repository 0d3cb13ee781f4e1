from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.complaints.models import ComplaintReason
from denkas.database import Record
from denkas.items.models import RejectReason


class SanctionKind(StrEnum):
    WARNING = auto()
    SUSPENSION = auto()


_IS_CURRENT_SUSPENSION = text("kind = 'suspension' AND ended_at IS NULL")


class Sanction(Record):
    """A warning or suspension as its user sees it, so it refers to no complaint or reporter."""

    __tablename__ = "sanctions"
    __table_args__ = (
        Index(
            "uq_sanctions_current_suspension",
            "user_id",
            unique=True,
            postgresql_where=_IS_CURRENT_SUSPENSION,
        ),
        Index(
            "ix_sanctions_suspended", "created_at", "id", postgresql_where=_IS_CURRENT_SUSPENSION
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[SanctionKind]
    reason: Mapped[ComplaintReason]
    note: Mapped[str | None]
    # When the user acknowledged the warning, or a moderator lifted the suspension.
    ended_at: Mapped[datetime | None]

    @classmethod
    def is_current_suspension(cls) -> ColumnElement[bool]:
        return (cls.kind == SanctionKind.SUSPENSION) & cls.ended_at.is_(None)


class AuditAction(StrEnum):
    ITEM_APPROVED = auto()
    ITEM_REJECTED = auto()
    COMPLAINT_DISMISSED = auto()
    USER_WARNED = auto()
    USER_SUSPENDED = auto()
    SUSPENSION_LIFTED = auto()
    BADGE_GRANTED = auto()
    BADGE_REMOVED = auto()
    RATING_COMMENT_REMOVED = auto()
    CATEGORY_ADDED = auto()
    CATEGORY_EDITED = auto()
    CATEGORY_ACTIVATED = auto()
    CATEGORY_DEACTIVATED = auto()
    CATEGORIES_REORDERED = auto()


class AuditEntry(Record):
    """One action of a moderator. It holds no text, so account deletion has nothing to erase."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index("ix_audit_entries_time", "created_at", "id"),
        Index("ix_audit_entries_target", "target_user_id", "action"),
    )

    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    action: Mapped[AuditAction]
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"))
    reject_reason: Mapped[RejectReason | None]
    complaint_id: Mapped[UUID | None] = mapped_column(ForeignKey("complaints.id"))
    category_id: Mapped[str | None] = mapped_column(ForeignKey("categories.id"))
