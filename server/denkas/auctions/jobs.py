"""Records and announces the deadlines of auctions. No deadline depends on these jobs."""

from collections.abc import AsyncIterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from denkas.auctions import pushes
from denkas.auctions.models import AuctionNotice, AuctionStep
from denkas.database import lock_row
from denkas.items.bands import BANDS
from denkas.items.deadlines import AUCTION_CHOICE_WINDOW, build_expired_auction_predicate
from denkas.items.models import Item, ItemMode, ItemState
from denkas.listings.lifecycle import deactivate_item
from denkas.notifications.service import PushTemplate, queue_pushes
from denkas.runtime import Transaction
from denkas.trade_requests.models import TradeRequest

CHOICE_REMINDER_LEAD_TIME = timedelta(hours=12)
_BATCH_SIZE = 500


async def announce_auction_ends(transaction: Transaction) -> None:
    async for item in _claim_step(transaction, AuctionStep.ENDED, timedelta()):
        bidder_ids = await _list_bidder_ids(transaction, item)
        template = pushes.ENDED_WITH_OFFERS if bidder_ids else pushes.ENDED_WITHOUT_OFFERS
        await _queue_auction_pushes(transaction, {item.owner_id}, template, item)
        await _queue_auction_pushes(transaction, bidder_ids, pushes.ENDED_FOR_BIDDER, item)


async def send_choice_reminders(transaction: Transaction) -> None:
    delay = AUCTION_CHOICE_WINDOW - CHOICE_REMINDER_LEAD_TIME
    async for item in _claim_step(transaction, AuctionStep.CHOICE_REMINDER, delay):
        if await _list_bidder_ids(transaction, item):
            await _queue_auction_pushes(transaction, {item.owner_id}, pushes.CHOICE_REMINDER, item)


async def expire_auctions(transaction: Transaction) -> None:
    is_expired = build_expired_auction_predicate(transaction.now)
    async for item in _lock_each_auction(transaction, is_expired):
        await deactivate_item(transaction, item, ItemState.WITHDRAWN)
        await _queue_auction_pushes(transaction, {item.owner_id}, pushes.EXPIRED, item)


async def _claim_step(
    transaction: Transaction, step: AuctionStep, delay: timedelta
) -> AsyncIterator[Item]:
    """Yield, once per `step`, each unexpired auction that ended at least `delay` ago."""
    is_announced = exists().where(
        AuctionNotice.item_id == Item.id,
        AuctionNotice.auction_ends_at == Item.auction_ends_at,
        AuctionNotice.step == step,
    )
    is_due = (
        (Item.auction_ends_at <= transaction.now - delay)
        & (Item.auction_ends_at > transaction.now - AUCTION_CHOICE_WINDOW)
        & ~is_announced
    )
    async for item in _lock_each_auction(transaction, is_due):
        claimed_item_id = await transaction.session.scalar(
            insert(AuctionNotice)
            .values(item_id=item.id, auction_ends_at=item.auction_ends_at, step=step)
            .on_conflict_do_nothing()
            .returning(AuctionNotice.item_id)
        )
        # Another worker can claim the step while this one waits for the item's lock.
        if claimed_item_id is not None:
            yield item


async def _lock_each_auction(
    transaction: Transaction, condition: ColumnElement[bool]
) -> AsyncIterator[Item]:
    """Yield a batch of active auctions. One commit per item keeps the lock order."""
    # `band` is the first column of the auction index, so naming its values allows a range scan.
    conditions = (
        Item.state == ItemState.ACTIVE,
        Item.mode == ItemMode.AUCTION,
        Item.band.in_(BANDS),
        condition,
    )
    statement = select(Item.id).where(*conditions).order_by(Item.auction_ends_at).limit(_BATCH_SIZE)
    for item_id in (await transaction.session.scalars(statement)).all():
        item = await lock_row(transaction.session, Item, Item.id == item_id, *conditions)
        if item is not None:
            yield item
        await transaction.session.commit()


async def _list_bidder_ids(transaction: Transaction, item: Item) -> set[UUID]:
    statement = select(TradeRequest.from_user_id).where(
        TradeRequest.target_item_id == item.id, TradeRequest.is_pending_at(transaction.now)
    )
    return set(await transaction.session.scalars(statement))


async def _queue_auction_pushes(
    transaction: Transaction, user_ids: set[UUID], template: PushTemplate, item: Item
) -> None:
    await queue_pushes(transaction, user_ids, template, item_id=item.id, title=item.title)
