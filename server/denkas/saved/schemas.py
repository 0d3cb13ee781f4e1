from datetime import datetime
from uuid import UUID

from pydantic import Field

from denkas.feed.schemas import SearchFilters
from denkas.items.schemas import ItemCard
from denkas.schemas import Schema

MAX_NEW_ITEM_COUNT = 100


class SavedItemResponse(Schema):
    item_id: UUID
    created_at: datetime
    item: ItemCard | None = Field(description="Null if the item or its owner is hidden.")


class NewSavedSearch(SearchFilters):
    """At least one filter must be set."""


class SavedSearchResponse(Schema):
    id: UUID
    filters: SearchFilters
    new_item_count: int = Field(
        description=f"Items published since the search was opened, at most {MAX_NEW_ITEM_COUNT}."
    )
