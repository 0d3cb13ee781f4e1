from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index(
            "ix_photos_purgeable",
            "detached_at",
            postgresql_where=text("detached_at IS NOT NULL AND NOT in_match_snapshot"),
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Not a foreign key: photos are uploaded before their item exists.
    item_id: Mapped[UUID] = mapped_column(index=True)
    perceptual_hash: Mapped[int] = mapped_column(BigInteger, index=True)
    approved: Mapped[bool] = mapped_column(default=False)
    # Null while the item's `photo_keys` contains this photo.
    detached_at: Mapped[datetime | None]
    in_match_snapshot: Mapped[bool] = mapped_column(default=False)
