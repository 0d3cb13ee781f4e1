from datetime import datetime

from sqlalchemy import select

from denkas.items.models import Item
from denkas.notifications.service import queue_pushes
from denkas.runtime import Transaction
from denkas.trade_requests import pushes
from denkas.trade_requests.models import RequestState, TradeRequest
from denkas.users.access import build_block_predicate


async def notify_expired_bidders(transaction: Transaction, item: Item, since: datetime) -> None:
    """Tell the users whose offers expired after `since` that the auction is live again."""
    bidder_ids = await transaction.session.scalars(
        select(TradeRequest.from_user_id).where(
            TradeRequest.target_item_id == item.id,
            TradeRequest.state == RequestState.EXPIRED,
            TradeRequest.is_auction_offer,
            TradeRequest.expires_at > since,
            ~build_block_predicate(item.owner_id, TradeRequest.from_user_id),
        )
    )
    await queue_pushes(
        transaction, set(bidder_ids), pushes.AUCTION_RELISTED, item_id=item.id, title=item.title
    )
