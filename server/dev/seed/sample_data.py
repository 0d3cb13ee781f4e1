"""Traders and their listings, in every state. Each signs in as `<name>@example.com`."""

import random
from dataclasses import replace
from datetime import timedelta

from denkas.items.models import RejectReason
from denkas.listings.lifecycle import withdraw_item
from denkas.moderation.item_review import approve_item, reject_item
from denkas.moderation.schemas import ItemRejection
from denkas.runtime import Transaction
from denkas.users.models import User
from dev.seed.accounts import create_user
from dev.seed.listings import load_listings, submit_listing
from dev.seed.marketplace import Marketplace
from dev.seed.trades import seed_trades

_NAME_AND_DISTRICT_BY_USER = {
    "deniz": ("Deniz", "Kadıköy"),
    "elif": ("Elif", "Kadıköy"),
    "mert": ("Mert", "Şişli"),
    "can": ("Can", "Üsküdar"),
    "zeynep": ("Zeynep", "Beşiktaş"),
    "selin": ("Selin", "Bakırköy"),
    "burak": ("Burak", "Maltepe"),
    "irem": ("İrem", "Ataşehir"),
    "onur": ("Onur", "Beyoğlu"),
}
_SECURE_TRADERS = ("deniz", "elif", "can")
_UNAPPROVED_LISTINGS = {"orchid", "cable", "instamatic", "canvas_shoes", "lion"}
# Longer than all the steps together, so that none of them lies in the future.
_HISTORY_DURATION = timedelta(hours=26)


async def seed_sample_data(transaction: Transaction, moderator: User) -> None:
    market = Marketplace(replace(transaction, now=transaction.now - _HISTORY_DURATION))
    for name, (display_name, district) in _NAME_AND_DISTRICT_BY_USER.items():
        user = await create_user(
            market.advance_clock(), f"{name}@example.com", display_name, district
        )
        user.secure_trader = name in _SECURE_TRADERS
        market.users[name] = user
    await _seed_listings(market, moderator)
    await seed_trades(market)


async def _seed_listings(market: Marketplace, moderator: User) -> None:
    listings = list(load_listings().items())
    random.Random(0).shuffle(listings)
    for name, listing in listings:
        owner = market.users[listing.owner]
        item = await submit_listing(market.advance_clock(minutes=30), owner, listing)
        market.items[name] = item
        if name not in _UNAPPROVED_LISTINGS:
            await approve_item(market.advance_clock(), moderator, item.id, item.revision)

    cable = market.items["cable"]
    rejection = ItemRejection(
        revision=cable.revision,
        reason=RejectReason.UNCLEAR_PHOTOS,
        note="Kablonun tamamını ve iki ucunu göster.",
    )
    await reject_item(market.advance_clock(), moderator, cable.id, rejection)
    await withdraw_item(market.advance_clock(), market.users["deniz"], market.items["jump_rope"].id)
