from datetime import datetime
from uuid import UUID

from pydantic import Field

from denkas.items.schemas import ItemSummary
from denkas.matches.models import CancelReason, MatchState
from denkas.meetings.schemas import MeetingResponse
from denkas.schemas import Schema
from denkas.users.schemas import UserSummary


class MatchSideResponse(Schema):
    user: UserSummary
    item: ItemSummary
    price: int | None
    agreed: bool
    completed: bool
    read_sequence: int | None = Field(description="Null until the user first opens the chat.")


class MatchResponse(Schema):
    id: UUID
    channel_id: str = Field(description="Identifies the match's chat.")
    revision: int = Field(description="A copy with a lower revision is outdated.")
    state: MatchState
    price_version: int
    price_difference: int | None = Field(
        description="The viewer's price minus the partner's: positive means receiving cash."
    )
    own: MatchSideResponse
    partner: MatchSideResponse
    meeting: MeetingResponse | None = Field(description="The proposed or accepted meeting.")
    read_only: bool = Field(description="True after a cancellation, block or deletion.")
    last_sequence: int
    cancel_reason: CancelReason | None
    created_at: datetime
    locked_at: datetime | None
    closed_at: datetime | None
