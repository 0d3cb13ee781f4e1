from datetime import datetime

from pydantic import Field

from denkas.users.schemas import UserSummary


class TraderProfile(UserSummary):
    city_code: int | None
    created_at: datetime
    active_item_count: int
    score_counts: list[int] = Field(description="The number of ratings with each score, 1 to 5.")
