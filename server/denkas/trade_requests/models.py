from collections.abc import Collection
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record
from denkas.items.models import ItemSnapshot


class RequestState(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    EXPIRED = auto()


class CloseReason(StrEnum):
    DECLINED_BY_OWNER = auto()
    WITHDRAWN_BY_SENDER = auto()
    EXPIRED = auto()
    TARGET_ITEM_MATCHED = auto()
    OFFERED_ITEM_MATCHED = auto()
    ITEM_CHANGED = auto()
    # Also covers a block, a suspension and a deletion, which the other user must not tell apart.
    ITEM_UNAVAILABLE = auto()


_IS_PENDING = text("state = 'pending'")


class TradeRequest(Record):
    """An offer of one item for another, whether the target is in direct or auction mode."""

    __tablename__ = "trade_requests"
    __table_args__ = (
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
        Index(
            "uq_trade_requests_pending_pair",
            "offered_item_id",
            "target_item_id",
            unique=True,
            postgresql_where=_IS_PENDING,
        ),
        Index("ix_trade_requests_offered", "offered_item_id", "state"),
        Index("ix_trade_requests_target", "target_item_id", "state"),
        Index("ix_trade_requests_sender", "from_user_id", "created_at", "id"),
        Index("ix_trade_requests_recipient", "to_user_id", "state", "created_at", "id"),
        Index("ix_trade_requests_expiry", "expires_at", postgresql_where=_IS_PENDING),
    )

    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    offered_item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    target_item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    offered_snapshot: Mapped[ItemSnapshot] = mapped_column(JSONB)
    target_snapshot: Mapped[ItemSnapshot] = mapped_column(JSONB)
    is_auction_offer: Mapped[bool]
    note: Mapped[str | None]

    state: Mapped[RequestState] = mapped_column(default=RequestState.PENDING)
    expires_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    close_reason: Mapped[CloseReason | None]
    match_id: Mapped[UUID | None] = mapped_column(ForeignKey("matches.id"))

    @classmethod
    def is_pending_at(cls, now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
        """Check the expiry by timestamp, because the job that records it may not have run."""
        return (cls.state == RequestState.PENDING) & (cls.expires_at > now)

    @classmethod
    def involves_items(cls, item_ids: Collection[UUID]) -> ColumnElement[bool]:
        return cls.offered_item_id.in_(item_ids) | cls.target_item_id.in_(item_ids)

    @property
    def user_ids(self) -> tuple[UUID, UUID]:
        return self.from_user_id, self.to_user_id

    @property
    def item_ids(self) -> tuple[UUID, UUID]:
        return self.offered_item_id, self.target_item_id

    def is_pending(self, now: datetime) -> bool:
        return self.state == RequestState.PENDING and self.expires_at > now

    def is_overdue(self, now: datetime) -> bool:
        return self.state == RequestState.PENDING and self.expires_at <= now
