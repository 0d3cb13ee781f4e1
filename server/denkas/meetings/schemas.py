from datetime import datetime
from uuid import UUID

from denkas.meetings.models import MeetingState
from denkas.schemas import Schema


class MeetingResponse(Schema):
    id: UUID
    match_id: UUID
    proposer_id: UUID
    place_name: str
    lat: float | None
    lng: float | None
    starts_at: datetime
    state: MeetingState
