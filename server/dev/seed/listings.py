"""Submits the listings of `listings.toml`, with photos from the demo-photos npm package."""

import tomllib
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image
from pydantic import BaseModel

from denkas.items.models import Item, ItemCondition, ItemMode
from denkas.listings.saving import save_item
from denkas.listings.schemas import ItemForm
from denkas.photos.upload import upload_photos
from denkas.runtime import Transaction
from denkas.users.models import User
from dev.runtime import SERVER_DIRECTORY

_PHOTO_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules/demo-photos/assets/images"


class Listing(BaseModel):
    owner: str
    photo: str
    title: str
    description: str
    category_id: str
    condition: ItemCondition
    band: int
    wanted: list[str] = []
    auction_days: int | None = None


def load_listings() -> dict[str, Listing]:
    tables = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return {name: Listing(**table) for name, table in tables.items()}


async def submit_listing(transaction: Transaction, owner: User, listing: Listing) -> Item:
    item_id = uuid4()
    photo_keys = await upload_photos(transaction, owner, item_id, _load_photos(listing.photo))
    days = listing.auction_days
    form = ItemForm(
        title=listing.title,
        description=listing.description,
        category_id=listing.category_id,
        condition=listing.condition,
        band=listing.band,
        wanted_category_ids=listing.wanted,
        open_to_all=not listing.wanted,
        mode=ItemMode.AUCTION if days else ItemMode.DIRECT,
        auction_ends_at=transaction.now + timedelta(days=days) if days else None,
        photo_keys=photo_keys,
    )
    return await save_item(transaction, owner, item_id, form)


def _load_photos(file_name_prefix: str) -> list[BytesIO]:
    """Return the photo and a close-up of its centre."""
    [path] = _PHOTO_DIRECTORY.glob(f"{file_name_prefix}*")
    close_up = BytesIO()
    with Image.open(path) as image:
        width, height = image.size
        image.crop((width // 5, height // 5, width * 4 // 5, height * 4 // 5)).save(
            close_up, "JPEG"
        )
    return [BytesIO(path.read_bytes()), close_up]
