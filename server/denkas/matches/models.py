from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record
from denkas.items.models import ItemSnapshot


class MatchState(StrEnum):
    NEGOTIATING = auto()
    LOCKED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


OPEN_MATCH_STATES = (MatchState.NEGOTIATING, MatchState.LOCKED)


class CancelReason(StrEnum):
    NO_LONGER_INTERESTED = auto()
    NO_PRICE_AGREEMENT = auto()
    ITEM_NOT_AS_DESCRIBED = auto()
    ITEM_UNAVAILABLE = auto()
    COULD_NOT_MEET = auto()
    OTHER = auto()


@dataclass(frozen=True)
class MatchSide:
    """A read-only view of one user's columns."""

    user_id: UUID
    item_id: UUID
    snapshot: ItemSnapshot
    price: int | None
    agreed: bool
    completed: bool
    read_sequence: int | None


class Match(Record):
    """A trade between user A, who sent the request, and user B, who accepted it."""

    __tablename__ = "matches"
    __table_args__ = (
        CheckConstraint(
            "locked_at IS NULL"
            " OR (agreed_a AND agreed_b AND price_a IS NOT NULL AND price_b IS NOT NULL)",
            name="lock_requires_agreement",
        ),
        CheckConstraint(
            "price_a BETWEEN 1 AND 10000000 AND price_b BETWEEN 1 AND 10000000", name="price_range"
        ),
        Index("ix_matches_user_a", "user_a_id"),
        Index("ix_matches_user_b", "user_b_id"),
    )

    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    item_a_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    snapshot_a: Mapped[ItemSnapshot] = mapped_column(JSONB)
    price_a: Mapped[int | None]
    agreed_a: Mapped[bool] = mapped_column(default=False)
    completed_a: Mapped[bool] = mapped_column(default=False)
    # Null until the user first opens the chat.
    read_sequence_a: Mapped[int | None]

    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    item_b_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    snapshot_b: Mapped[ItemSnapshot] = mapped_column(JSONB)
    price_b: Mapped[int | None]
    agreed_b: Mapped[bool] = mapped_column(default=False)
    completed_b: Mapped[bool] = mapped_column(default=False)
    read_sequence_b: Mapped[int | None]

    state: Mapped[MatchState] = mapped_column(default=MatchState.NEGOTIATING)
    # Incremented with every published update, so that the app can discard an older copy.
    revision: Mapped[int] = mapped_column(default=0)
    price_version: Mapped[int] = mapped_column(default=0)
    locked_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    cancel_reason: Mapped[CancelReason | None]
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime]

    @property
    def user_ids(self) -> tuple[UUID, UUID]:
        return self.user_a_id, self.user_b_id

    @property
    def item_ids(self) -> tuple[UUID, UUID]:
        return self.item_a_id, self.item_b_id

    def get_partner_id(self, user_id: UUID) -> UUID:
        return self.user_b_id if user_id == self.user_a_id else self.user_a_id

    def get_side(self, user_id: UUID) -> MatchSide:
        if user_id == self.user_a_id:
            return MatchSide(
                self.user_a_id,
                self.item_a_id,
                self.snapshot_a,
                self.price_a,
                self.agreed_a,
                self.completed_a,
                self.read_sequence_a,
            )
        return MatchSide(
            self.user_b_id,
            self.item_b_id,
            self.snapshot_b,
            self.price_b,
            self.agreed_b,
            self.completed_b,
            self.read_sequence_b,
        )

    def set_price(self, user_id: UUID, price: int) -> None:
        if user_id == self.user_a_id:
            self.price_a = price
        else:
            self.price_b = price

    def set_agreed(self, user_id: UUID, *, agreed: bool) -> None:
        if user_id == self.user_a_id:
            self.agreed_a = agreed
        else:
            self.agreed_b = agreed

    def set_completed(self, user_id: UUID) -> None:
        if user_id == self.user_a_id:
            self.completed_a = True
        else:
            self.completed_b = True

    def set_read_sequence(self, user_id: UUID, sequence: int) -> None:
        if user_id == self.user_a_id:
            self.read_sequence_a = sequence
        else:
            self.read_sequence_b = sequence
