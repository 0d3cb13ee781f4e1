from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, Strict, StrictBool, model_validator

from denkas.cities.schemas import CityCode
from denkas.complaints.models import ComplaintReason
from denkas.notifications.models import NotificationTopic
from denkas.schemas import Schema, SingleLineText
from denkas.users.models import Language, Role, UserStatus


def _check_legible(display_name: str) -> str:
    if not any(character.isalnum() for character in display_name):
        raise ValueError("displayName must contain a letter or a digit")
    return display_name


DisplayName = Annotated[
    SingleLineText, Field(min_length=2, max_length=30), AfterValidator(_check_legible)
]
District = Annotated[SingleLineText, Field(min_length=1, max_length=40)]


class UserSummary(Schema):
    """What other users may see of a user."""

    id: UUID
    display_name: str | None = Field(description="Null for a deleted user.")
    secure_trader: bool
    completed_trades: int
    rating_average: float | None
    rating_count: int
    is_deleted: bool


class SanctionResponse(Schema):
    id: UUID
    reason: ComplaintReason
    note: str | None
    created_at: datetime


class Me(UserSummary):
    identifier: str
    city_code: int | None
    district: str | None
    is_minor: bool
    language: Language
    muted_notification_topics: list[NotificationTopic]
    is_onboarded: bool
    role: Role
    status: UserStatus
    warning: SanctionResponse | None = Field(description="The oldest unacknowledged warning.")
    suspension: SanctionResponse | None
    created_at: datetime


class Onboarding(Schema):
    display_name: DisplayName
    city_code: Annotated[CityCode, Strict()]
    district: District | None = None
    is_minor: StrictBool
    language: Language
    accepts_rules: Literal[True]


class ProfileUpdate(Schema):
    """An absent or null field keeps its value, except that `cityCode` also sets `district`."""

    display_name: DisplayName | None = None
    city_code: Annotated[CityCode, Strict()] | None = None
    district: District | None = None
    is_minor: StrictBool | None = None
    language: Language | None = None
    muted_notification_topics: set[NotificationTopic] | None = None

    @model_validator(mode="after")
    def check_district_has_city(self) -> Self:
        if self.district is not None and self.city_code is None:
            raise ValueError("district requires cityCode")
        return self
