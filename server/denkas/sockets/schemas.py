from pydantic import Field

from denkas.items.schemas import ItemUpdate
from denkas.matches.schemas import MatchResponse
from denkas.meetings.schemas import MeetingResponse
from denkas.messages.schemas import MessageResponse
from denkas.schemas import Schema
from denkas.trade_requests.schemas import TradeRequestResponse
from denkas.users.schemas import Me


class SocketEvents(Schema):
    """The payload of each Socket.IO event. `resync` has none: refetch everything."""

    message_new: MessageResponse = Field(serialization_alias="message:new")
    match_update: MatchResponse = Field(serialization_alias="match:update")
    meeting_update: MeetingResponse = Field(serialization_alias="meeting:update")
    request_new: TradeRequestResponse = Field(serialization_alias="request:new")
    request_update: TradeRequestResponse = Field(serialization_alias="request:update")
    item_update: ItemUpdate = Field(serialization_alias="item:update")
    user_update: Me = Field(serialization_alias="user:update")
