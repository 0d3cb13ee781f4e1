from typing import Annotated

from pydantic import Field

from denkas.schemas import Schema

MAX_PHOTOS_PER_ITEM = 6
PHOTO_KEY_PATTERN = r"^[0-9a-f]{32}$"

PhotoKey = Annotated[str, Field(pattern=PHOTO_KEY_PATTERN)]


class UploadedPhotos(Schema):
    photo_keys: list[str]


class PhotoUrls(Schema):
    """Each URL is a path relative to the API's address."""

    key: str
    thumbnail_url: str
    full_url: str
