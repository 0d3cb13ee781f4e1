from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from denkas.complaints.models import ComplaintOutcome, ComplaintReason, ComplaintState
from denkas.items.models import ItemCondition, ItemMode, RejectReason
from denkas.items.schemas import ItemDetail
from denkas.moderation.models import AuditAction
from denkas.photos.schemas import PhotoUrls
from denkas.safety.signals import SafetySignal
from denkas.schemas import MultilineText, Schema
from denkas.users.schemas import SanctionResponse, UserSummary

MAX_REPORTED_COUNT = 1000

ModeratorNote = Annotated[MultilineText, Field(max_length=300)]


class ItemApproval(Schema):
    revision: StrictInt


class ItemRejection(ItemApproval):
    reason: RejectReason
    note: ModeratorNote | None = None


class NewSanction(Schema):
    """The sanctioned user sees both fields."""

    reason: ComplaintReason
    note: ModeratorNote | None = None


class Backlog(Schema):
    count: int = Field(description=f"Counting stops at {MAX_REPORTED_COUNT}.")
    oldest_at: datetime | None


class ModerationSummary(Schema):
    """What waits for this moderator."""

    items: Backlog
    complaints: Backlog


class UserHistory(Schema):
    user: UserSummary
    joined_at: datetime
    is_suspended: bool
    approved_item_count: int
    rejected_item_count: int
    open_complaint_count: int
    upheld_complaint_count: int


class DuplicatePhoto(Schema):
    """A photo that another user also uploaded."""

    photo_index: int
    other_item_id: UUID | None = Field(description="Null when the other copy is on no item.")


class SubmittedListing(Schema):
    id: UUID
    revision: int
    title: str
    description: str
    category_id: str
    condition: ItemCondition
    band: int
    wanted_category_ids: list[str]
    open_to_all: bool
    mode: ItemMode
    city_code: int
    district: str | None
    submitted_at: datetime


class ReviewItem(SubmittedListing):
    photos: list[PhotoUrls]
    duplicate_photos: list[DuplicatePhoto]
    safety_signal: SafetySignal | None = Field(description="Raised by the title or description.")
    owner: UserHistory


class ComplaintSubjectKind(StrEnum):
    USER = auto()
    ITEM = auto()
    MATCH = auto()
    TRADE_REQUEST = auto()
    RATING = auto()


class ComplaintStatus(Schema):
    id: UUID
    reason: ComplaintReason
    state: ComplaintState
    outcome: ComplaintOutcome | None
    created_at: datetime


class ComplaintSummary(ComplaintStatus):
    """A complaint for a moderator. It does not name the reporter."""

    text: str
    subject_kind: ComplaintSubjectKind
    is_priority: bool = Field(description="True when the reporter is under 18.")
    target: UserSummary


class ReportedRating(Schema):
    id: UUID
    score: int
    comment: str | None


class ComplaintDetail(ComplaintSummary):
    reported_text: str | None = Field(description="A copy from the time of the complaint.")
    item: ItemDetail | None
    rating: ReportedRating | None
    has_readable_chat: bool
    target_history: UserHistory
    other_complaints: list[ComplaintStatus] = Field(description="The newest about the target.")


class SuspendedUser(Schema):
    user: UserSummary
    suspension: SanctionResponse


class AuditEntryResponse(Schema):
    id: UUID
    action: AuditAction
    created_at: datetime
    moderator: UserSummary
    target_user: UserSummary | None
    item_id: UUID | None
    item_title: str | None
    reject_reason: RejectReason | None
    complaint_id: UUID | None
    category_id: str | None
