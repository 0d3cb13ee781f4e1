from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictInt

from denkas.ratings.models import SCORES
from denkas.schemas import MultilineText, Schema
from denkas.users.schemas import UserSummary


class NewRating(Schema):
    score: StrictInt = Field(ge=SCORES[0], le=SCORES[-1])
    comment: MultilineText = Field(default="", max_length=300)


class RatingResponse(Schema):
    id: UUID
    score: int
    rater: UserSummary | None = Field(description="Null if hidden from the viewer.")
    comment: str | None = Field(description="Null if absent, removed, or `rater` is null.")
    created_at: datetime
    visible_at: datetime


class MatchRatings(Schema):
    """The two ratings of a match, as one of its users sees them."""

    can_rate: bool
    given: RatingResponse | None
    received: RatingResponse | None = Field(description="Null until it is public.")
