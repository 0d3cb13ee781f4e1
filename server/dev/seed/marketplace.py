"""The steps of the sample data. Each calls the real service, a little later than the last."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from denkas.items.models import Item
from denkas.matches.models import Match
from denkas.messages.schemas import NewMessage
from denkas.messages.service import mark_read, send_message
from denkas.negotiation.prices import agree_to_prices, set_price
from denkas.runtime import Transaction
from denkas.trade_requests.answering import accept_request
from denkas.trade_requests.models import TradeRequest
from denkas.trade_requests.schemas import NewTradeRequest
from denkas.trade_requests.sending import send_request
from denkas.users.models import User


class Marketplace:
    def __init__(self, transaction: Transaction) -> None:
        self._transaction = transaction
        self.users: dict[str, User] = {}
        self.items: dict[str, Item] = {}

    def advance_clock(self, minutes: int = 2) -> Transaction:
        later_time = self._transaction.now + timedelta(minutes=minutes)
        self._transaction = replace(self._transaction, now=later_time)
        return self._transaction

    def get_owner(self, item_name: str) -> User:
        owner_id = self.items[item_name].owner_id
        return next(user for user in self.users.values() if user.id == owner_id)

    async def send_request(
        self, offered_name: str, target_name: str, note: str | None = None
    ) -> TradeRequest:
        body = NewTradeRequest(
            offered_item_id=self.items[offered_name].id,
            target_item_id=self.items[target_name].id,
            note=note,
        )
        return await send_request(self.advance_clock(), self.get_owner(offered_name), body)

    async def create_match(
        self, offered_name: str, target_name: str, note: str | None = None
    ) -> Match:
        request = await self.send_request(offered_name, target_name, note)
        return await accept_request(self.advance_clock(), self.get_owner(target_name), request.id)

    async def send_message(self, match: Match, user_name: str, text: str) -> None:
        sender = self.users[user_name]
        await mark_read(self.advance_clock(), sender, match.id, match.last_sequence)
        body = NewMessage(client_message_id=uuid4(), body=text)
        await send_message(self.advance_clock(), sender, match.id, body)

    async def set_prices(self, match: Match, price_by_user_name: dict[str, int]) -> None:
        for user_name, price in price_by_user_name.items():
            await set_price(self.advance_clock(), self.users[user_name], match.id, price)

    async def agree_to_prices(self, match: Match, *user_names: str) -> None:
        for user_name in user_names:
            user = self.users[user_name]
            await agree_to_prices(self.advance_clock(), user, match.id, match.price_version)
