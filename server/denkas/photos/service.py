"""The life cycle of a stored photo: attached to its item, approved, and finally deleted."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select, update

from denkas.errors import ApiError, ErrorCode
from denkas.items.models import Item
from denkas.photos.models import Photo
from denkas.runtime import Transaction

DETACHED_PHOTO_LIFETIME = timedelta(hours=24)


async def attach_photos(transaction: Transaction, item: Item) -> None:
    """Attach the photos in `item.photo_keys`, and detach the item's other photos."""
    is_item_photo = (Photo.item_id == item.id) & (Photo.owner_id == item.owner_id)
    is_listed = Photo.key.in_(item.photo_keys)
    attached_keys = await transaction.session.scalars(
        update(Photo).where(is_item_photo, is_listed).values(detached_at=None).returning(Photo.key)
    )
    if missing_keys := set(item.photo_keys) - set(attached_keys):
        raise ApiError(
            ErrorCode.PHOTO_NOT_FOUND,
            f"photoKeys {sorted(missing_keys)} were not uploaded for item {item.id} or expired.",
        )
    await transaction.session.execute(
        update(Photo)
        .where(is_item_photo, ~is_listed, Photo.detached_at.is_(None))
        .values(detached_at=transaction.now)
    )


async def approve_photos(transaction: Transaction, item: Item) -> None:
    await transaction.session.execute(
        update(Photo).where(Photo.key.in_(item.photo_keys)).values(approved=True)
    )


async def hide_photos(transaction: Transaction, item: Item) -> None:
    await transaction.session.execute(
        update(Photo).where(Photo.item_id == item.id).values(approved=False)
    )


async def retain_snapshot_photos(transaction: Transaction, keys: Sequence[str]) -> None:
    await transaction.session.execute(
        update(Photo).where(Photo.key.in_(keys)).values(in_match_snapshot=True)
    )


async def is_photo_approved(transaction: Transaction, key: str) -> bool:
    return bool(await transaction.session.scalar(select(Photo.approved).where(Photo.key == key)))


async def delete_photos(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows and then the files, so that a storage failure rolls the rows back."""
    keys = await transaction.session.scalars(delete(Photo).where(*conditions).returning(Photo.key))
    for key in keys:
        transaction.runtime.photo_storage.delete(key)


async def purge_detached_photos(transaction: Transaction) -> None:
    await delete_photos(
        transaction,
        Photo.detached_at <= transaction.now - DETACHED_PHOTO_LIFETIME,
        ~Photo.in_match_snapshot,
    )
