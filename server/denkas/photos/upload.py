"""Stores uploaded photos. They stay detached and hidden until an item lists them."""

import asyncio
import secrets
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

import structlog

from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.items.models import Item
from denkas.photos.models import Photo
from denkas.photos.processing import ProcessedPhoto, process_photo
from denkas.photos.storage import PhotoSize, PhotoStorage
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User

logger = structlog.get_logger()

UPLOAD_RATE_LIMIT = RateLimit("photo_upload", 200, timedelta(hours=1))

# One photo at a time, because a decoded 48-megapixel PNG or HEIC takes about 230 MB.
_processing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo")


async def upload_photos(
    transaction: Transaction, owner: User, item_id: UUID, files: Sequence[BinaryIO]
) -> list[str]:
    await enforce_rate_limit(transaction, UPLOAD_RATE_LIMIT, owner.id, len(files))
    item = await transaction.session.get(Item, item_id)
    if item is not None and item.owner_id != owner.id:
        raise NotFoundError("Item", item_id)
    # Commit first, so that waiting for a processing thread holds no database connection.
    await transaction.session.commit()

    loop = asyncio.get_running_loop()
    photos = {
        secrets.token_hex(16): await loop.run_in_executor(_processing_executor, process_photo, file)
        for file in files
    }
    await lock_users(transaction, owner)
    await asyncio.to_thread(_write_files, transaction.runtime.photo_storage, photos)
    transaction.session.add_all(
        Photo(
            key=key,
            owner_id=owner.id,
            item_id=item_id,
            perceptual_hash=photo.perceptual_hash,
            detached_at=transaction.now,
        )
        for key, photo in photos.items()
    )
    return list(photos)


def _write_files(storage: PhotoStorage, photos: dict[str, ProcessedPhoto]) -> None:
    try:
        for key, photo in photos.items():
            storage.write(key, PhotoSize.THUMBNAIL, photo.thumbnail)
            storage.write(key, PhotoSize.FULL, photo.full)
    except OSError as error:
        logger.error("photo_storage_failed", exc_info=error)
        raise ApiError(
            ErrorCode.PHOTO_STORAGE_UNAVAILABLE, "The photo directory is not writable."
        ) from error
