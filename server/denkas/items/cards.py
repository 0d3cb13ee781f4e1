"""The item card of every list: one statement that is built once, and its presenter."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Executable, case, func, select

from denkas.items.access import PUBLISHED_STATES
from denkas.items.deadlines import get_effective_state
from denkas.items.fit import OWN_ITEMS, select_mutual_fit_id
from denkas.items.models import Item, ItemState
from denkas.items.schemas import ItemCard
from denkas.items.viewer import NOW, VIEWER_ID, bind_viewer
from denkas.photos.storage import PhotoSize
from denkas.photos.urls import build_public_url, build_signed_url
from denkas.runtime import Transaction
from denkas.saved.models import SavedItem
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User

_OFFER_COUNT = select(func.count()).where(
    TradeRequest.target_item_id == Item.id,
    TradeRequest.is_auction_offer,
    TradeRequest.is_pending_at(NOW),
)
_SAVED_ITEM = select(SavedItem.id).where(
    SavedItem.user_id == VIEWER_ID, SavedItem.item_id == Item.id
)
_OWNER_SECURE_TRADER = select(User.secure_trader).where(User.id == Item.owner_id)

# A column has the name of its `ItemCard` field. A caller adds the conditions and the order.
SELECT_CARDS = select(
    Item.id,
    Item.title,
    Item.band,
    Item.category_id,
    Item.condition,
    Item.wanted_category_ids,
    Item.open_to_all,
    Item.mode,
    Item.auction_ends_at,
    Item.state,
    Item.city_code,
    Item.district,
    Item.published_at,
    Item.owner_id,
    Item.photo_keys[1].label("cover_key"),
    _OWNER_SECURE_TRADER.scalar_subquery().label("owner_secure_trader"),
    select_mutual_fit_id(OWN_ITEMS).is_not(None).label("mutual_fit"),
    _SAVED_ITEM.exists().label("saved"),
    case((Item.auction_ends_at.is_(None), 0), else_=_OFFER_COUNT.scalar_subquery()).label(
        "offer_count"
    ),
)


async def fetch_cards(
    transaction: Transaction, viewer: User, statement: Executable, parameters: Mapping[str, object]
) -> list[ItemCard]:
    """Run a statement that extends `SELECT_CARDS`. It bypasses the ORM, so it flushes nothing."""
    connection = await transaction.session.connection()
    result = await connection.execute(statement, {**bind_viewer(transaction, viewer), **parameters})
    names = tuple(result.keys())
    return [_present_card(transaction, dict(zip(names, row, strict=True))) for row in result.all()]


def build_photo_url(transaction: Transaction, state: ItemState, key: str, size: PhotoSize) -> str:
    if state in PUBLISHED_STATES:
        return build_public_url(key, size)
    return build_signed_url(transaction, key, size)


def _present_card(transaction: Transaction, columns: dict[str, Any]) -> ItemCard:
    columns["thumbnail_url"] = build_photo_url(
        transaction, columns["state"], columns["cover_key"], PhotoSize.THUMBNAIL
    )
    card = ItemCard.model_validate(columns)
    if card.auction_ends_at is not None:
        card.state = get_effective_state(card, transaction.now)
    return card
