from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record


class ItemState(StrEnum):
    PENDING_REVIEW = auto()
    ACTIVE = auto()
    REJECTED = auto()
    MATCHED = auto()
    TRADED = auto()
    WITHDRAWN = auto()


class ItemMode(StrEnum):
    DIRECT = auto()
    AUCTION = auto()


class ItemCondition(StrEnum):
    NEW = auto()
    LIKE_NEW = auto()
    GOOD = auto()
    WORN = auto()


class RejectReason(StrEnum):
    PROHIBITED = auto()
    UNCLEAR_PHOTOS = auto()
    NOT_OWN_PHOTOS = auto()
    INAPPROPRIATE = auto()
    CONTACT_DETAILS = auto()
    WRONG_CATEGORY = auto()
    WRONG_BAND = auto()
    DUPLICATE = auto()
    OTHER = auto()


class ItemSnapshot(TypedDict):
    """An item as it was offered. Requests and matches store it, so later edits do not show."""

    title: str
    band: int
    category_id: str
    cover_key: str


class Item(Record):
    __tablename__ = "items"
    __table_args__ = (
        CheckConstraint("band BETWEEN 0 AND 5", name="band_range"),
        CheckConstraint("open_to_all = (cardinality(wanted_category_ids) = 0)", name="wanted"),
        CheckConstraint("(mode = 'auction') = (auction_ends_at IS NOT NULL)", name="auction_end"),
        Index("ix_items_owner", "owner_id", "created_at", "id"),
        Index(
            "ix_items_review_queue",
            "submitted_at",
            "id",
            postgresql_where=text("state = 'pending_review'"),
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str]
    category_id: Mapped[str] = mapped_column(ForeignKey("categories.id"))
    condition: Mapped[ItemCondition]
    band: Mapped[int]
    wanted_category_ids: Mapped[list[str]]
    open_to_all: Mapped[bool]
    mode: Mapped[ItemMode]
    auction_ends_at: Mapped[datetime | None]
    photo_keys: Mapped[list[str]]
    city_code: Mapped[int]
    district: Mapped[str | None]

    state: Mapped[ItemState]
    # Incremented by every edit and state change. A moderator's decision names the one it saw.
    revision: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime]
    published_at: Mapped[datetime | None]
    relists_without_review: Mapped[bool] = mapped_column(default=False)
    reject_reason: Mapped[RejectReason | None]
    reject_note: Mapped[str | None]

    def take_snapshot(self) -> ItemSnapshot:
        return ItemSnapshot(
            title=self.title,
            band=self.band,
            category_id=self.category_id,
            cover_key=self.photo_keys[0],
        )
