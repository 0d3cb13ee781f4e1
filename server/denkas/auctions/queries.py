"""Reads a user's own auctions and their offers. Other users see only the offer count."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from denkas.auctions.schemas import OwnAuction
from denkas.errors import NotFoundError
from denkas.items.deadlines import AUCTION_CHOICE_WINDOW
from denkas.items.models import Item, ItemMode
from denkas.items.presenters import present_cards
from denkas.matches.models import Match, MatchState
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction
from denkas.trade_requests.models import TradeRequest
from denkas.trade_requests.presenters import present_requests
from denkas.trade_requests.schemas import TradeRequestResponse
from denkas.users.access import build_block_predicate
from denkas.users.models import User, UserStatus


def build_own_auction_predicate(owner: User) -> ColumnElement[bool]:
    return (Item.owner_id == owner.id) & (Item.mode == ItemMode.AUCTION)


async def get_own_auction(transaction: Transaction, owner: User, item_id: UUID) -> Item:
    statement = select(Item).where(Item.id == item_id, build_own_auction_predicate(owner))
    item = await transaction.session.scalar(statement)
    if item is None:
        raise NotFoundError("Auction", item_id)
    return item


async def list_own_auctions(
    transaction: Transaction, owner: User, query: PageQuery
) -> Page[OwnAuction]:
    statement = select(Item).where(build_own_auction_predicate(owner))
    items, next_cursor = await fetch_page(transaction.session, statement, query, Item.created_at)
    return Page(results=await present_auctions(transaction, owner, items), next_cursor=next_cursor)


async def list_offers(
    transaction: Transaction, owner: User, item_id: UUID, query: PageQuery
) -> Page[TradeRequestResponse]:
    """List the pending offers or, after a choice, the chosen one and those that it declined."""
    item = await get_own_auction(transaction, owner, item_id)
    is_offer = (TradeRequest.target_item_id == item.id) & TradeRequest.is_auction_offer
    chosen_at = await transaction.session.scalar(
        select(TradeRequest.closed_at)
        .join(Match)
        .where(is_offer, Match.state != MatchState.CANCELLED)
    )
    statement = (
        select(TradeRequest)
        .join(User, User.id == TradeRequest.from_user_id)
        .where(
            is_offer,
            TradeRequest.is_pending_at(transaction.now)
            if chosen_at is None
            else TradeRequest.closed_at == chosen_at,
            User.status == UserStatus.ACTIVE,
            ~build_block_predicate(owner.id, User.id),
        )
    )
    offers, next_cursor = await fetch_page(
        transaction.session, statement, query, TradeRequest.created_at
    )
    results = await present_requests(transaction, owner.id, offers)
    return Page(results=results, next_cursor=next_cursor)


async def present_auctions(
    transaction: Transaction, owner: User, items: Sequence[Item]
) -> list[OwnAuction]:
    return [
        OwnAuction(
            item=card,
            ends_at=card.auction_ends_at,
            choice_ends_at=card.auction_ends_at + AUCTION_CHOICE_WINDOW,
        )
        for card in await present_cards(transaction, owner, items)
        if card.auction_ends_at is not None
    ]
