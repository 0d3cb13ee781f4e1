from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record


class SavedItem(Record):
    __tablename__ = "saved_items"
    __table_args__ = (UniqueConstraint("user_id", "item_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
