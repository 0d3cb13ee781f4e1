from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from denkas.database import Record
from denkas.safety import places


class MeetingState(StrEnum):
    PROPOSED = auto()
    ACCEPTED = auto()
    COUNTERED = auto()
    CANCELLED = auto()


CURRENT_MEETING_STATES = (MeetingState.PROPOSED, MeetingState.ACCEPTED)


class MeetingProposal(Record):
    """A place and time for a trade. Its match's row lock guards it."""

    __tablename__ = "meeting_proposals"
    __table_args__ = (
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_pin"),
        Index(
            "uq_meeting_proposals_current",
            "match_id",
            unique=True,
            postgresql_where=text("state IN ('proposed', 'accepted')"),
        ),
    )

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id"), index=True)
    proposer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    place_name: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    starts_at: Mapped[datetime]
    state: Mapped[MeetingState] = mapped_column(default=MeetingState.PROPOSED)

    @property
    def is_private_place(self) -> bool:
        return places.is_private_place(self.place_name)
