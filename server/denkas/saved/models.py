from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record
from denkas.items.models import ItemCondition


class SavedItem(Record):
    __tablename__ = "saved_items"
    __table_args__ = (
        UniqueConstraint("item_id", "user_id"),
        Index("ix_saved_items_user", "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))


class SavedSearch(Record):
    __tablename__ = "saved_searches"
    __table_args__ = (Index("ix_saved_searches_alerts", "index_term", "next_alert_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    query: Mapped[str | None]
    category_id: Mapped[str | None] = mapped_column(ForeignKey("categories.id"))
    city_code: Mapped[int | None]
    district: Mapped[str | None]
    band: Mapped[int | None]
    condition: Mapped[ItemCondition | None]
    # Items published after this time count as new.
    opened_at: Mapped[datetime]

    # The filters in the form that `denkas.saved.terms` describes, and the most selective of them.
    terms: Mapped[list[str]]
    index_term: Mapped[str]
    next_alert_at: Mapped[datetime]
