from datetime import datetime
from typing import Annotated, ClassVar, Literal
from uuid import UUID

from pydantic import Field, Strict

from denkas.matches.models import CancelReason
from denkas.matches.schemas import MatchResponse
from denkas.meetings.schemas import MeetingResponse
from denkas.messages.models import MessageKind
from denkas.pagination import DEFAULT_PAGE_SIZE, PageSize
from denkas.safety.signals import SafetySignal
from denkas.schemas import MultilineText, Schema

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class PriceChanged(Schema):
    kind: ClassVar = MessageKind.PRICE
    type: Literal["price_changed"] = "price_changed"
    previous_price: int | None
    price: int


class AgreementChanged(Schema):
    kind: ClassVar = MessageKind.AGREED
    type: Literal["agreement_changed"] = "agreement_changed"
    agreed: bool


class PricesLocked(Schema):
    kind: ClassVar = MessageKind.SYSTEM
    type: Literal["prices_locked"] = "prices_locked"
    user_a_id: UUID
    price_a: int
    price_b: int
    price_difference: int = Field(description="priceA minus priceB.")


class MeetingChanged(Schema):
    kind: ClassVar = MessageKind.MEETING
    type: Literal["meeting_changed"] = "meeting_changed"
    meeting: MeetingResponse = Field(description="The proposal as it was after this change.")


class CompletionMarked(Schema):
    kind: ClassVar = MessageKind.SYSTEM
    type: Literal["completion_marked"] = "completion_marked"
    trade_completed: bool = Field(description="True for the second of the two marks.")


class TradeCancelled(Schema):
    kind: ClassVar = MessageKind.SYSTEM
    type: Literal["trade_cancelled"] = "trade_cancelled"
    reason: CancelReason


MessageData = Annotated[
    PriceChanged
    | AgreementChanged
    | PricesLocked
    | MeetingChanged
    | CompletionMarked
    | TradeCancelled,
    Field(discriminator="type"),
]


class MessageResponse(Schema):
    id: UUID
    match_id: UUID
    sequence: int
    sender_id: UUID | None
    client_message_id: UUID | None
    kind: MessageKind
    body: str = Field(description="Empty unless kind is text.")
    data: MessageData | None = Field(description="Null when kind is text.")
    safety_signal: SafetySignal | None = Field(description="Null in the sender's copy.")
    created_at: datetime


class NewMessage(Schema):
    client_message_id: UUID
    body: MultilineText = Field(min_length=1, max_length=1000)


class MessagesQuery(Schema):
    """Without `afterSequence`, the page holds the newest matching messages."""

    after_sequence: SequenceNumber | None = None
    before_sequence: SequenceNumber | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


class ReadPosition(Schema):
    sequence: Annotated[SequenceNumber, Strict()]


class Chat(Schema):
    """A row of the Messages page."""

    match: MatchResponse
    last_message: MessageResponse | None
    unread_count: int
