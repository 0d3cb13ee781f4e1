"""Prices, Agreed and the lock."""

from uuid import UUID

from denkas.errors import ApiError, ErrorCode
from denkas.matches.access import check_writable, lock_match
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import publish_match_update
from denkas.messages.schemas import AgreementChanged, PriceChanged, PricesLocked
from denkas.messages.service import MESSAGE_RATE_LIMIT, append_event
from denkas.negotiation import pushes
from denkas.rate_limits.service import enforce_rate_limit
from denkas.runtime import Transaction
from denkas.users.models import User


async def set_price(transaction: Transaction, user: User, match_id: UUID, price: int) -> Match:
    match = await _lock_writable_match(transaction, user, match_id)
    _check_negotiating(match)
    previous_price = match.get_side(user.id).price
    if price == previous_price:
        return match

    match.set_price(user.id, price)
    match.price_version += 1
    match.agreed_a = match.agreed_b = False
    change = PriceChanged(previous_price=previous_price, price=price)
    await append_event(transaction, match, user.id, change)
    await publish_match_update(transaction, match)
    await pushes.notify_partner(transaction, match, user, pushes.PRICE_CHANGED)
    return match


async def agree_to_prices(
    transaction: Transaction, user: User, match_id: UUID, price_version: int
) -> Match:
    match = await _lock_writable_match(transaction, user, match_id)
    if price_version != match.price_version:
        raise ApiError(
            ErrorCode.PRICE_VERSION_STALE,
            f"priceVersion {price_version} is not the current version {match.price_version}.",
        )
    if match.price_a is None or match.price_b is None:
        raise ApiError(ErrorCode.PRICES_MISSING, "Agreeing requires both prices.")
    if match.get_side(user.id).agreed:
        return match

    match.set_agreed(user.id, agreed=True)
    await append_event(transaction, match, user.id, AgreementChanged(agreed=True))
    if match.agreed_a and match.agreed_b:
        match.state = MatchState.LOCKED
        match.locked_at = transaction.now
        record = PricesLocked(
            user_a_id=match.user_a_id,
            price_a=match.price_a,
            price_b=match.price_b,
            price_difference=match.price_a - match.price_b,
        )
        await append_event(transaction, match, user.id, record)
    await publish_match_update(transaction, match)
    template = pushes.PRICES_LOCKED if match.locked_at else pushes.PARTNER_AGREED
    await pushes.notify_partner(transaction, match, user, template)
    return match


async def undo_agreement(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = await _lock_writable_match(transaction, user, match_id)
    _check_negotiating(match)
    if match.get_side(user.id).agreed:
        match.set_agreed(user.id, agreed=False)
        await append_event(transaction, match, user.id, AgreementChanged(agreed=False))
        await publish_match_update(transaction, match)
    return match


async def _lock_writable_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    await enforce_rate_limit(transaction, MESSAGE_RATE_LIMIT, user.id)
    match = await lock_match(transaction, user, match_id)
    await check_writable(transaction, match)
    return match


def _check_negotiating(match: Match) -> None:
    if match.state != MatchState.NEGOTIATING:
        raise ApiError(ErrorCode.PRICES_LOCKED, f"The prices of match {match.id} are locked.")
