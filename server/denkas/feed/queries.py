from denkas.feed.filters import get_column_filters
from denkas.feed.schemas import FeedQuery
from denkas.feed.statement import FeedShape, build_feed_statement
from denkas.items.cards import fetch_cards
from denkas.items.models import ItemMode
from denkas.items.schemas import ItemCard
from denkas.items.search import build_title_query
from denkas.pagination import Page, decode_cursor, encode_cursor
from denkas.runtime import Transaction
from denkas.users.models import User


async def list_feed_items(
    transaction: Transaction, viewer: User, query: FeedQuery
) -> Page[ItemCard]:
    statement = build_feed_statement(_get_shape(query))
    cards = await fetch_cards(transaction, viewer, statement, _get_parameters(query))
    results = cards[: query.limit]
    next_cursor = _encode_card_cursor(results[-1], query) if len(cards) > query.limit else None
    return Page[ItemCard](results=results, next_cursor=next_cursor)


def _get_shape(query: FeedQuery) -> FeedShape:
    return FeedShape(
        column_filter_names=tuple(get_column_filters(query)),
        mode=query.mode,
        band_scope=query.band_scope,
        has_offered_item=query.offered_item_id is not None,
        requires_mutual_fit=query.mutual_fit,
        has_title_query=bool(query.query),
        has_cursor=bool(query.cursor),
        # The extra row tells whether a next page exists.
        row_count=query.limit + 1,
    )


def _get_parameters(query: FeedQuery) -> dict[str, object]:
    parameters = get_column_filters(query)
    if query.offered_item_id is not None:
        parameters["offered_item_id"] = query.offered_item_id
    if query.query:
        parameters["title_query"] = build_title_query(query.query)
    if query.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(query.cursor)
    return parameters


def _encode_card_cursor(card: ItemCard, query: FeedQuery) -> str:
    sort_time = card.auction_ends_at if query.mode == ItemMode.AUCTION else card.published_at
    if sort_time is None:
        raise ValueError(f"Listed item {card.id} has no sort time.")
    return encode_cursor(sort_time, card.id)
