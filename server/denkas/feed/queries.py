from sqlalchemy import select

from denkas.feed.schemas import BandScope, FeedQuery
from denkas.items.access import build_visibility_predicate
from denkas.items.bands import BANDS, are_bands_compatible
from denkas.items.models import Item, ItemState
from denkas.items.presenters import list_active_items, present_cards
from denkas.items.schemas import ItemCard
from denkas.pagination import Page, fetch_page
from denkas.runtime import Transaction
from denkas.users.models import User


async def list_feed_items(
    transaction: Transaction, viewer: User, query: FeedQuery
) -> Page[ItemCard]:
    statement = select(Item).where(
        Item.state == ItemState.ACTIVE,
        Item.owner_id != viewer.id,
        Item.band.in_(await _get_bands(transaction, viewer, query)),
        Item.auction_ends_at.is_(None) | (Item.auction_ends_at > transaction.now),
        build_visibility_predicate(viewer.id),
    )
    if query.category_id is not None:
        statement = statement.where(Item.category_id == query.category_id)
    if query.city_code is not None:
        statement = statement.where(Item.city_code == query.city_code)
    if query.mode is not None:
        statement = statement.where(Item.mode == query.mode)
    items, next_cursor = await fetch_page(transaction.session, statement, query, Item.published_at)
    return Page(results=await present_cards(transaction, viewer, items), next_cursor=next_cursor)


async def _get_bands(transaction: Transaction, viewer: User, query: FeedQuery) -> list[int]:
    """A viewer without active items has no range yet, and sees every band."""
    bands = list(BANDS) if query.band is None else [query.band]
    own_items = await list_active_items(transaction, viewer)
    if query.band_scope == BandScope.ALL or not own_items:
        return bands
    return [
        band for band in bands if any(are_bands_compatible(band, own.band) for own in own_items)
    ]
