from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, validates

from denkas.database import Record
from denkas.items.search import build_title_prefixes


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


_IS_ACTIVE = text("state = 'active'")
_IS_ACTIVE_AUCTION = text("state = 'active' AND mode = 'auction'")

# A list reads one ordered index range per band. The columns after `id` do not narrow that range;
# they reject an entry without a read of its table row.
_FEED_KEY = ("band", "published_at", "id", "condition")
_AUCTION_KEY = ("band", "auction_ends_at", "id", "condition")
_FEED_INDEXES = {
    "ix_items_feed": _FEED_KEY,
    "ix_items_feed_category": ("category_id", *_FEED_KEY),
    "ix_items_feed_city": ("city_code", *_FEED_KEY),
    "ix_items_feed_city_category": ("city_code", "category_id", *_FEED_KEY),
    "ix_items_feed_district": ("city_code", "district", *_FEED_KEY),
    "ix_items_feed_district_category": ("city_code", "district", "category_id", *_FEED_KEY),
}
_AUCTION_INDEXES = {
    "ix_items_auctions": _AUCTION_KEY,
    "ix_items_auctions_category": ("category_id", *_AUCTION_KEY),
    "ix_items_auctions_city": ("city_code", *_AUCTION_KEY, "category_id", "district"),
}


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
        *(Index(name, *key, postgresql_where=_IS_ACTIVE) for name, key in _FEED_INDEXES.items()),
        *(
            Index(name, *key, postgresql_where=_IS_ACTIVE_AUCTION)
            for name, key in _AUCTION_INDEXES.items()
        ),
        Index(
            "ix_items_title_prefixes",
            "title_prefixes",
            postgresql_using="gin",
            postgresql_where=_IS_ACTIVE,
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    title_prefixes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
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

    @validates("title")
    def _update_title_prefixes(self, _attribute_name: str, title: str) -> str:
        self.title_prefixes = build_title_prefixes(title)
        return title

    def take_snapshot(self) -> ItemSnapshot:
        return ItemSnapshot(
            title=self.title,
            band=self.band,
            category_id=self.category_id,
            cover_key=self.photo_keys[0],
        )
