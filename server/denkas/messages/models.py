from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record
from denkas.safety.signals import SafetySignal


class MessageKind(StrEnum):
    TEXT = auto()
    PRICE = auto()
    AGREED = auto()
    MEETING = auto()
    SYSTEM = auto()


class Message(Record):
    """Typed text in `body`, or a trade event in `data`. A message is never edited."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("match_id", "sequence"),
        UniqueConstraint("sender_id", "match_id", "client_message_id"),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"))
    sequence: Mapped[int]
    # Null for a notice that names neither user.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    body: Mapped[str] = mapped_column(default="")
    data: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    safety_signal: Mapped[SafetySignal | None]
