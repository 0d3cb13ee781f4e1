from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record


class SignInChallenge(Record):
    """The current code of an identifier, and its failures, which outlive a resent code."""

    __tablename__ = "sign_in_challenges"

    identifier: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    code_sent_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class SignInSession(Record):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "sign_in_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_used_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
