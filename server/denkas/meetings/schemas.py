from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictFloat, model_validator

from denkas.meetings.models import MeetingState
from denkas.schemas import Schema, SingleLineText

PlaceName = Annotated[SingleLineText, Field(min_length=3, max_length=80)]


class MeetingResponse(Schema):
    id: UUID
    match_id: UUID
    proposer_id: UUID
    place_name: str
    is_private_place: bool = Field(description="The name suggests a home or an isolated place.")
    lat: float | None
    lng: float | None
    starts_at: datetime
    state: MeetingState


class NewMeeting(Schema):
    """Every field has the name of the `MeetingProposal` column that it sets."""

    place_name: PlaceName
    lat: StrictFloat | None = Field(default=None, ge=-90, le=90)
    lng: StrictFloat | None = Field(default=None, ge=-180, le=180)
    starts_at: AwareDatetime = Field(description="In the future, and at most 90 days ahead.")

    @model_validator(mode="after")
    def check_pin(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng are required together")
        return self


class PlaceQuery(Schema):
    place_name: PlaceName


class PlaceCheck(Schema):
    is_private_place: bool
