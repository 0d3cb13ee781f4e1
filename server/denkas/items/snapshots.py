from uuid import UUID

from denkas.items.models import ItemSnapshot
from denkas.items.schemas import ItemSummary
from denkas.photos.storage import PhotoSize
from denkas.photos.urls import build_public_url


def present_snapshot(
    item_id: UUID, snapshot: ItemSnapshot, *, is_owner_deleted: bool = False
) -> ItemSummary:
    cover_url = build_public_url(snapshot["cover_key"], PhotoSize.THUMBNAIL)
    return ItemSummary(
        id=item_id,
        title=snapshot["title"],
        band=snapshot["band"],
        category_id=snapshot["category_id"],
        thumbnail_url=None if is_owner_deleted else cover_url,
    )
