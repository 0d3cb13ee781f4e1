from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base, Record

# Completed trades with this many distinct partners make a user a badge candidate.
BADGE_PARTNER_COUNT = 5


class Role(StrEnum):
    TRADER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class Language(StrEnum):
    TR = auto()
    EN = auto()


class User(Record):
    """An account. Profile fields are null before onboarding and after deletion."""

    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_badge_candidates",
            "created_at",
            "id",
            postgresql_where=text(
                "status = 'active' AND NOT secure_trader"
                f" AND completed_trades >= {BADGE_PARTNER_COUNT}"
            ),
        ),
    )

    identifier: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    city_code: Mapped[int | None]
    district: Mapped[str | None]
    is_minor: Mapped[bool] = mapped_column(default=False)
    language: Mapped[Language] = mapped_column(default=Language.TR)
    muted_notification_topics: Mapped[list[str]] = mapped_column(default=list)
    rules_accepted_at: Mapped[datetime | None]

    role: Mapped[Role] = mapped_column(default=Role.TRADER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    secure_trader: Mapped[bool] = mapped_column(default=False)
    completed_trades: Mapped[int] = mapped_column(default=0)

    @property
    def is_onboarded(self) -> bool:
        return self.rules_accepted_at is not None


class RetainedIdentifier(Base):
    """The keyed hash of a deleted user's identifier, while moderation needs it."""

    __tablename__ = "retained_identifiers"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    identifier_hash: Mapped[str] = mapped_column(index=True)
    is_suspended: Mapped[bool]
    # The newest account that was created with the same identifier.
    successor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
