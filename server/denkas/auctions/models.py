from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Base


class AuctionStep(StrEnum):
    ENDED = auto()
    CHOICE_REMINDER = auto()


class AuctionNotice(Base):
    """Records that a job has announced one step, so that a repeated job sends nothing."""

    __tablename__ = "auction_notices"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    # A relisted auction has a new end, and so announces each step again.
    auction_ends_at: Mapped[datetime] = mapped_column(primary_key=True)
    step: Mapped[AuctionStep] = mapped_column(primary_key=True)
