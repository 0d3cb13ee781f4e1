from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base, Record


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class NotificationTopic(StrEnum):
    """A group of notifications that a user can mute."""

    REQUESTS = auto()
    MESSAGES = auto()
    TRADES = auto()
    ITEMS = auto()
    SAVED_SEARCHES = auto()


class DeviceToken(Base):
    """A native push token. It is deleted with the sign-in session that registered it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sign_in_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sign_in_sessions.id", ondelete="CASCADE"), index=True
    )


class PendingPush(Record):
    """A row of the push outbox. It is deleted once it is sent or has used all its attempts."""

    __tablename__ = "pending_pushes"

    token: Mapped[str] = mapped_column(
        ForeignKey("device_tokens.token", ondelete="CASCADE"), index=True
    )
    # The user whom the text names. Deleting that account also deletes this row.
    named_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
