from uuid import UUID

from pydantic import Field

from denkas.complaints.models import ComplaintReason, ComplaintState
from denkas.schemas import MultilineText, Schema


class NewComplaint(Schema):
    """The optional ids narrow the subject from the target user to something of that user."""

    target_user_id: UUID
    item_id: UUID | None = None
    match_id: UUID | None = None
    trade_request_id: UUID | None = None
    rating_id: UUID | None = None
    reason: ComplaintReason
    text: MultilineText = Field(default="", max_length=500)


class ComplaintReceipt(Schema):
    id: UUID
    state: ComplaintState
