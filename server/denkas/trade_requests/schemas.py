from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from denkas.errors import ErrorCode
from denkas.items.schemas import ItemSummary
from denkas.pagination import Page, PageQuery
from denkas.safety.signals import SafetySignal
from denkas.schemas import MultilineText, Schema
from denkas.trade_requests.models import CloseReason, RequestState
from denkas.users.schemas import UserSummary


class NewTradeRequest(Schema):
    offered_item_id: UUID
    target_item_id: UUID
    note: MultilineText | None = Field(default=None, max_length=200)


class TradeRequestResponse(Schema):
    id: UUID
    state: RequestState
    close_reason: CloseReason | None
    from_user: UserSummary
    from_city_code: int | None = Field(description="The sender's city; null unless pending.")
    to_user: UserSummary
    offered_item: ItemSummary
    target_item: ItemSummary
    is_auction_offer: bool
    note: str | None
    safety_signal: SafetySignal | None = Field(description="Of the note; null for its sender.")
    match_id: UUID | None
    created_at: datetime
    expires_at: datetime


class RequestDirection(StrEnum):
    INCOMING = auto()
    SENT = auto()


class TradeRequestsQuery(PageQuery):
    direction: RequestDirection = Field(
        description="incoming: pending direct requests. sent: requests and offers in any state."
    )


class OfferOption(Schema):
    """One of the viewer's active items, and whether it can be offered for a target item."""

    item: ItemSummary
    refusal_code: ErrorCode | None


class OfferOptions(Page[OfferOption]):
    pending_requests: list[TradeRequestResponse] = Field(
        description="Between the target item and the viewer's items, in both directions."
    )
