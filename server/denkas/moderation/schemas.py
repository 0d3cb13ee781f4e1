from pydantic import Field, StrictInt

from denkas.items.models import RejectReason
from denkas.schemas import MultilineText, Schema


class ItemApproval(Schema):
    revision: StrictInt


class ItemRejection(ItemApproval):
    reason: RejectReason
    note: MultilineText | None = Field(default=None, max_length=300)
