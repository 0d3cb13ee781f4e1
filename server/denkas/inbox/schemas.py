from pydantic import Field

from denkas.auctions.schemas import OwnAuction
from denkas.schemas import Schema


class Inbox(Schema):
    """What waits for the user on the Messages page."""

    request_count: int = Field(description="Pending direct requests to the user.")
    auction_offer_count: int = Field(description="Pending offers on the user's auctions.")
    unread_chat_count: int = Field(description="Chats with unread messages, or never opened.")
    sent_count: int = Field(description="Pending requests and offers from the user.")
    active_auction_count: int = Field(description="The user's auctions that have not expired.")
    auctions: list[OwnAuction] = Field(description="Those with offers, earliest end first.")
