"""Builds the responses that describe items, for one viewer."""

from collections.abc import Sequence

from sqlalchemy import bindparam, func, select

from denkas.items.cards import SELECT_CARDS, build_photo_url, fetch_cards
from denkas.items.fit import OWN_ITEMS, select_mutual_fit_id
from denkas.items.models import Item
from denkas.items.schemas import ItemCard, ItemDetail
from denkas.items.snapshots import present_snapshot
from denkas.items.viewer import bind_viewer
from denkas.photos.schemas import PhotoUrls
from denkas.photos.storage import PhotoSize
from denkas.runtime import Transaction
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User
from denkas.users.queries import load_user_summary

_SELECT_CARDS_BY_ID = SELECT_CARDS.where(Item.id.in_(bindparam("item_ids")))


async def present_cards(
    transaction: Transaction, viewer: User, items: Sequence[Item]
) -> list[ItemCard]:
    """Present items that the viewer may see, in their order, with one SQL statement."""
    item_ids = [item.id for item in items]
    await transaction.session.flush()
    cards = await fetch_cards(transaction, viewer, _SELECT_CARDS_BY_ID, {"item_ids": item_ids})
    card_by_id = {card.id: card for card in cards}
    return [card_by_id[item_id] for item_id in item_ids]


async def present_detail(transaction: Transaction, viewer: User, item: Item) -> ItemDetail:
    [card] = await present_cards(transaction, viewer, [item])
    fit = await _find_mutual_fit(transaction, viewer, item) if card.mutual_fit else None
    is_owner = item.owner_id == viewer.id
    return ItemDetail(
        **card.model_dump(by_alias=False),
        description=item.description,
        revision=item.revision,
        photo_keys=item.photo_keys,
        photos=present_photos(transaction, item),
        owner=await load_user_summary(transaction, item.owner_id),
        created_at=item.created_at,
        mutual_fit_item=present_snapshot(fit.id, fit.take_snapshot()) if fit else None,
        reject_reason=item.reject_reason,
        reject_note=item.reject_note,
        pending_request_count=await _count_pending_requests(transaction, item) if is_owner else 0,
    )


def present_photos(transaction: Transaction, item: Item) -> list[PhotoUrls]:
    return [
        PhotoUrls(
            key=key,
            thumbnail_url=build_photo_url(transaction, item.state, key, PhotoSize.THUMBNAIL),
            full_url=build_photo_url(transaction, item.state, key, PhotoSize.FULL),
        )
        for key in item.photo_keys
    ]


async def _find_mutual_fit(transaction: Transaction, viewer: User, item: Item) -> Item | None:
    statement = select(select_mutual_fit_id(OWN_ITEMS)).where(Item.id == item.id)
    fit_id = await transaction.session.scalar(statement, bind_viewer(transaction, viewer))
    return await transaction.session.get(Item, fit_id) if fit_id else None


async def _count_pending_requests(transaction: Transaction, item: Item) -> int:
    statement = select(func.count()).where(
        TradeRequest.involves_items([item.id]), TradeRequest.is_pending_at(transaction.now)
    )
    return (await transaction.session.scalars(statement)).one()
