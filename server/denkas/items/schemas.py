from datetime import datetime
from uuid import UUID

from pydantic import Field

from denkas.items.models import ItemCondition, ItemMode, ItemState, RejectReason
from denkas.photos.schemas import PhotoUrls
from denkas.schemas import Schema
from denkas.users.schemas import UserSummary


class ItemSummary(Schema):
    id: UUID
    title: str
    band: int
    category_id: str
    thumbnail_url: str | None = Field(description="Null once the owner's account is deleted.")


class ItemCard(ItemSummary):
    condition: ItemCondition
    wanted_category_ids: list[str]
    open_to_all: bool
    mode: ItemMode
    auction_ends_at: datetime | None
    state: ItemState
    city_code: int
    district: str | None
    published_at: datetime | None
    owner_id: UUID
    owner_secure_trader: bool
    mutual_fit: bool
    saved: bool
    offer_count: int = Field(description="Pending offers on an auction; 0 in direct mode.")


class ItemDetail(ItemCard):
    description: str
    revision: int
    photo_keys: list[str]
    photos: list[PhotoUrls]
    owner: UserSummary
    created_at: datetime
    mutual_fit_item: ItemSummary | None = Field(description="The viewer's item that fits.")
    reject_reason: RejectReason | None
    reject_note: str | None
    pending_request_count: int = Field(description="In both directions; 0 unless the owner asks.")


class ItemUpdate(Schema):
    """Tells the owner that an item has changed."""

    id: UUID
    title: str
    state: ItemState
    previous_state: ItemState | None
