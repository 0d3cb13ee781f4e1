"""What suspension and account deletion have in common."""

from denkas.database import lock_rows
from denkas.items.models import Item, ItemState
from denkas.listings.lifecycle import deactivate_item
from denkas.matches.access import lock_user_matches
from denkas.matches.models import OPEN_MATCH_STATES, CancelReason, Match
from denkas.matches.presenters import publish_match_update
from denkas.negotiation.ending import cancel_match
from denkas.notifications.service import queue_push
from denkas.offboarding import pushes
from denkas.realtime.events import disconnect_room, get_user_room
from denkas.runtime import Transaction
from denkas.trade_requests.closing import close_requests
from denkas.trade_requests.models import CloseReason, TradeRequest
from denkas.users.models import User

_LISTED_STATES = (ItemState.PENDING_REVIEW, ItemState.ACTIVE)


async def remove_from_marketplace(transaction: Transaction, user: User) -> None:
    """Cancel the user's matches, close their requests and sockets, and withdraw their items.

    The caller holds the lock of `user` and has already changed `user.status`, so that the events
    which partners receive describe the account as it is after this transaction.
    """
    user.secure_trader = False
    matches = await lock_user_matches(transaction, user.id)
    open_matches = [match for match in matches if match.state in OPEN_MATCH_STATES]
    # One statement locks the partners' items too, which keeps the ascending lock order.
    matched_item_ids = [item_id for match in open_matches for item_id in match.item_ids]
    items = await lock_rows(
        transaction.session, Item, (Item.owner_id == user.id) | Item.id.in_(matched_item_ids)
    )
    await close_requests(
        transaction,
        (TradeRequest.from_user_id == user.id) | (TradeRequest.to_user_id == user.id),
        CloseReason.ITEM_UNAVAILABLE,
    )
    for match in matches:
        if match.state in OPEN_MATCH_STATES:
            await _cancel_match(transaction, user, match)
        else:
            await publish_match_update(transaction, match)
    for item in items:
        if item.owner_id == user.id and item.state in _LISTED_STATES:
            await deactivate_item(transaction, item, ItemState.WITHDRAWN)
    await disconnect_room(transaction, get_user_room(user.id))


async def _cancel_match(transaction: Transaction, user: User, match: Match) -> None:
    await cancel_match(
        transaction, match, user.id, CancelReason.ITEM_UNAVAILABLE, withdraw_actor_item=True
    )
    partner = match.get_side(match.get_partner_id(user.id))
    await queue_push(
        transaction,
        partner.user_id,
        pushes.TRADE_ENDED,
        match_id=match.id,
        title=partner.snapshot["title"],
    )
