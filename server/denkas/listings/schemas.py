from typing import Annotated, Self

from pydantic import AwareDatetime, Field, Strict, StrictBool, model_validator

from denkas.categories.schemas import CategoryId
from denkas.items.bands import Band
from denkas.items.models import ItemCondition, ItemMode, ItemState
from denkas.pagination import PageQuery
from denkas.photos.schemas import MAX_PHOTOS_PER_ITEM, PhotoKey
from denkas.schemas import MultilineText, Schema, SingleLineText


class ItemForm(Schema):
    """Every field has the name of the `Item` column that it sets."""

    title: SingleLineText = Field(min_length=3, max_length=60)
    description: MultilineText = Field(default="", max_length=500)
    category_id: CategoryId
    condition: ItemCondition
    band: Annotated[Band, Strict()]
    wanted_category_ids: list[CategoryId] = Field(default=[], max_length=50)
    open_to_all: StrictBool
    mode: ItemMode
    auction_ends_at: AwareDatetime | None = None
    photo_keys: list[PhotoKey] = Field(min_length=1, max_length=MAX_PHOTOS_PER_ITEM)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.open_to_all == bool(self.wanted_category_ids):
            raise ValueError("Exactly one of openToAll and wantedCategoryIds is required")
        if (self.mode == ItemMode.AUCTION) != (self.auction_ends_at is not None):
            raise ValueError("auctionEndsAt is required in auction mode and refused in direct mode")
        for values in (self.photo_keys, self.wanted_category_ids):
            if len(set(values)) < len(values):
                raise ValueError("photoKeys and wantedCategoryIds must not contain duplicates")
        return self


class Relisting(Schema):
    auction_ends_at: AwareDatetime | None = Field(
        default=None, description="Required for an auction; ignored in direct mode."
    )


class OwnItemsQuery(PageQuery):
    state: ItemState | None = None


class ItemCounts(Schema):
    """Every field but `total` has the name of the `ItemState` that it counts."""

    total: int
    pending_review: int
    active: int
    rejected: int
    matched: int
    traded: int
    withdrawn: int


class EditImpact(Schema):
    """What saving a form would do besides changing the item's fields."""

    closed_request_count: int
    leaves_feed: bool = Field(description="An active item would go back to review.")
