from datetime import datetime

from pydantic import Field

from denkas.items.schemas import ItemCard
from denkas.schemas import Schema


class OwnAuction(Schema):
    """An auction as its owner sees it."""

    item: ItemCard
    ends_at: datetime
    choice_ends_at: datetime = Field(description="The offers expire unless one is chosen by then.")
