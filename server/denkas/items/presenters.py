"""Builds the responses that describe items, for one viewer."""

from collections.abc import Sequence

from sqlalchemy import exists, func, select

from denkas.items.access import PUBLISHED_STATES
from denkas.items.deadlines import get_effective_state
from denkas.items.fit import find_mutual_fit
from denkas.items.models import Item, ItemState
from denkas.items.schemas import ItemCard, ItemDetail
from denkas.items.snapshots import present_snapshot
from denkas.photos.schemas import PhotoUrls
from denkas.photos.storage import PhotoSize
from denkas.photos.urls import build_public_url, build_signed_url
from denkas.runtime import Transaction
from denkas.saved.models import SavedItem
from denkas.trade_requests.models import TradeRequest
from denkas.users.models import User
from denkas.users.queries import load_user_summary


async def list_active_items(transaction: Transaction, owner: User) -> Sequence[Item]:
    statement = select(Item).where(Item.owner_id == owner.id, Item.state == ItemState.ACTIVE)
    return (await transaction.session.scalars(statement.order_by(Item.created_at.desc()))).all()


async def present_cards(
    transaction: Transaction, viewer: User, items: Sequence[Item]
) -> list[ItemCard]:
    """Present items that the viewer may see, in a fixed number of SQL statements."""
    own_items = await list_active_items(transaction, viewer)
    offer_count = select(func.count()).where(
        TradeRequest.target_item_id == Item.id,
        TradeRequest.is_auction_offer,
        TradeRequest.is_pending_at(transaction.now),
    )
    is_saved = exists().where(SavedItem.user_id == viewer.id, SavedItem.item_id == Item.id)
    rows = await transaction.session.execute(
        select(
            Item.id,
            User.secure_trader,
            is_saved.label("saved"),
            offer_count.scalar_subquery().label("offer_count"),
        )
        .join(User)
        .where(Item.id.in_([item.id for item in items]))
    )
    row_by_id = {row.id: row for row in rows}
    return [
        ItemCard(
            id=item.id,
            title=item.title,
            band=item.band,
            category_id=item.category_id,
            thumbnail_url=_build_url(transaction, item, item.photo_keys[0], PhotoSize.THUMBNAIL),
            condition=item.condition,
            wanted_category_ids=item.wanted_category_ids,
            open_to_all=item.open_to_all,
            mode=item.mode,
            auction_ends_at=item.auction_ends_at,
            state=get_effective_state(item, transaction.now),
            city_code=item.city_code,
            district=item.district,
            published_at=item.published_at,
            owner_id=item.owner_id,
            owner_secure_trader=row_by_id[item.id].secure_trader,
            mutual_fit=find_mutual_fit(item, own_items) is not None,
            saved=row_by_id[item.id].saved,
            offer_count=row_by_id[item.id].offer_count,
        )
        for item in items
    ]


async def present_detail(transaction: Transaction, viewer: User, item: Item) -> ItemDetail:
    [card] = await present_cards(transaction, viewer, [item])
    fit = None
    if card.mutual_fit:
        fit = find_mutual_fit(item, await list_active_items(transaction, viewer))
    is_owner = item.owner_id == viewer.id
    return ItemDetail(
        **card.model_dump(by_alias=False),
        description=item.description,
        revision=item.revision,
        photo_keys=item.photo_keys,
        photos=[
            PhotoUrls(
                key=key,
                thumbnail_url=_build_url(transaction, item, key, PhotoSize.THUMBNAIL),
                full_url=_build_url(transaction, item, key, PhotoSize.FULL),
            )
            for key in item.photo_keys
        ],
        owner=await load_user_summary(transaction, item.owner_id),
        created_at=item.created_at,
        mutual_fit_item=present_snapshot(fit.id, fit.take_snapshot()) if fit else None,
        reject_reason=item.reject_reason,
        reject_note=item.reject_note,
        pending_request_count=await _count_pending_requests(transaction, item) if is_owner else 0,
    )


async def _count_pending_requests(transaction: Transaction, item: Item) -> int:
    statement = select(func.count()).where(
        TradeRequest.involves_items([item.id]), TradeRequest.is_pending_at(transaction.now)
    )
    return (await transaction.session.scalars(statement)).one()


def _build_url(transaction: Transaction, item: Item, key: str, size: PhotoSize) -> str:
    if item.state in PUBLISHED_STATES:
        return build_public_url(key, size)
    return build_signed_url(transaction, key, size)
