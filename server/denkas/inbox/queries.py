from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from denkas.auctions.queries import build_own_auction_predicate, present_auctions
from denkas.auctions.schemas import OwnAuction
from denkas.inbox.schemas import Inbox
from denkas.items.deadlines import build_state_predicate
from denkas.items.models import Item, ItemState
from denkas.matches.access import build_participant_predicate
from denkas.matches.models import Match
from denkas.messages.queries import build_read_sequence, build_unread_count
from denkas.runtime import Transaction
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User


async def load_inbox(transaction: Transaction, user: User) -> Inbox:
    is_pending = TradeRequest.is_pending_at(transaction.now)
    is_incoming = is_pending & (TradeRequest.to_user_id == user.id)
    is_incoming_offer = is_incoming & TradeRequest.is_auction_offer
    is_active = build_state_predicate(ItemState.ACTIVE, transaction.now)
    is_active_auction = build_own_auction_predicate(user) & is_active
    statement = select(
        _count_rows(is_incoming & ~TradeRequest.is_auction_offer).label("request_count"),
        _count_rows(is_incoming_offer).label("auction_offer_count"),
        _count_rows(_build_unread_chat_predicate(user.id)).label("unread_chat_count"),
        _count_rows(is_pending & (TradeRequest.from_user_id == user.id)).label("sent_count"),
        _count_rows(is_active_auction).label("active_auction_count"),
    )
    counts = (await transaction.session.execute(statement)).mappings().one()

    auctions: list[OwnAuction] = []
    if counts["auction_offer_count"]:
        items = await transaction.session.scalars(
            select(Item)
            .where(Item.id.in_(select(TradeRequest.target_item_id).where(is_incoming_offer)))
            .order_by(Item.auction_ends_at)
        )
        auctions = await present_auctions(transaction, user, items.all())
    return Inbox(**counts, auctions=auctions)


def _count_rows(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


def _build_unread_chat_predicate(user_id: UUID) -> ColumnElement[bool]:
    read_sequence = build_read_sequence(user_id)
    # The sequence comparison skips the subquery for every chat that is read to its end.
    has_unread_message = (read_sequence < Match.last_sequence) & (build_unread_count(user_id) > 0)
    return build_participant_predicate(user_id) & (read_sequence.is_(None) | has_unread_message)
