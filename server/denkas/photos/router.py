from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Query, UploadFile
from fastapi.responses import FileResponse

from denkas.auth.dependencies import Trader
from denkas.errors import NotFoundError
from denkas.http.dependencies import CurrentTransaction
from denkas.photos import service, upload, urls
from denkas.photos.schemas import MAX_PHOTOS_PER_ITEM, PHOTO_KEY_PATTERN, UploadedPhotos
from denkas.photos.storage import PhotoSize

router = APIRouter(tags=["photos"])

MAX_UPLOAD_BODY_BYTES = 32 * 1024 * 1024
_PUBLIC_CACHE_CONTROL = "public, max-age=86400, immutable"
_SIGNED_CACHE_CONTROL = f"private, max-age={urls.SIGNED_URL_PERIOD_SECONDS}"


@router.post("/items/{item_id}/photos", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_photos(
    transaction: CurrentTransaction,
    user: Trader,
    item_id: UUID,
    files: Annotated[list[UploadFile], File(min_length=1, max_length=MAX_PHOTOS_PER_ITEM)],
) -> UploadedPhotos:
    keys = await upload.upload_photos(transaction, user, item_id, [file.file for file in files])
    return UploadedPhotos(photo_keys=keys)


@router.get(
    "/photos/{key}/{size}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo(
    transaction: CurrentTransaction,
    key: Annotated[str, Path(pattern=PHOTO_KEY_PATTERN)],
    size: PhotoSize,
    expires: int = 0,
    signature: Annotated[str, Query(pattern=r"^[0-9a-f]{0,64}$")] = "",
) -> FileResponse:
    is_signed = urls.is_signature_valid(transaction, key, expires, signature)
    is_visible = is_signed or await service.is_photo_approved(transaction, key)
    path = transaction.runtime.photo_storage.get_path(key, size)
    if not is_visible or not path.is_file():
        raise NotFoundError("Photo", key)
    cache_control = _SIGNED_CACHE_CONTROL if is_signed else _PUBLIC_CACHE_CONTROL
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": cache_control})
