"""Turns an uploaded file into the upright, metadata-free sRGB JPEGs that the API serves."""

import io
import struct
from dataclasses import dataclass
from typing import BinaryIO

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from denkas.errors import ApiError, ErrorCode
from denkas.photos.pixels import (
    convert_to_srgb,
    decode_downscaled,
    decode_heif_downscaled,
    fit_size,
    resize_image,
)

MAX_BYTE_COUNT = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
# These decoders hold several full-size copies of the pixels at once.
_MAX_PIXEL_COUNT_BY_FORMAT: dict[str | None, int] = {"WEBP": 16_000_000, "AVIF": 16_000_000}
FULL_SIDE = 1600
THUMBNAIL_SIDE = 600
JPEG_QUALITY = 82

# Pillow's JPEG plugin also opens MPO, the format that it reports for iPhone JPEGs.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF")

# Pillow's plugins have no common exception type for malformed data.
_DECODE_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)

_TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class ProcessedPhoto:
    full: bytes
    thumbnail: bytes
    perceptual_hash: int
    """A difference hash in the range of a signed 64-bit integer."""


def process_photo(source: BinaryIO) -> ProcessedPhoto:
    """Process the seekable file `source`. This is CPU-bound: call it off the event loop.

    Raises `ApiError` if `source` exceeds a limit or is not a readable photo.
    """
    _check_byte_count(source)
    try:
        full = _decode_photo(source)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise _build_pixel_count_error(MAX_PIXEL_COUNT) from error
    except _DECODE_ERRORS as error:
        raise ApiError(
            ErrorCode.PHOTO_UNREADABLE,
            f"The file is truncated, corrupt or not one of: {', '.join(ACCEPTED_FORMATS)}.",
        ) from error
    thumbnail = resize_image(full, fit_size(full.size, THUMBNAIL_SIDE))
    return ProcessedPhoto(
        full=_encode_jpeg(full),
        thumbnail=_encode_jpeg(thumbnail),
        perceptual_hash=_compute_perceptual_hash(thumbnail),
    )


def _check_byte_count(source: BinaryIO) -> None:
    byte_count = source.seek(0, io.SEEK_END)
    source.seek(0)
    if byte_count > MAX_BYTE_COUNT:
        raise ApiError(
            ErrorCode.PHOTO_TOO_LARGE,
            f"The file has {byte_count} bytes; the limit is {MAX_BYTE_COUNT}.",
        )


def _build_pixel_count_error(max_pixel_count: int) -> ApiError:
    return ApiError(
        ErrorCode.PHOTO_TOO_MANY_PIXELS, f"The photo has more than {max_pixel_count} pixels."
    )


def _decode_photo(source: BinaryIO) -> Image.Image:
    with Image.open(source, formats=ACCEPTED_FORMATS) as original:
        max_pixel_count = _MAX_PIXEL_COUNT_BY_FORMAT.get(original.format, MAX_PIXEL_COUNT)
        if original.width * original.height > max_pixel_count:
            raise _build_pixel_count_error(max_pixel_count)
        if original.format == "HEIF":
            photo = decode_heif_downscaled(source, FULL_SIDE)
        else:
            photo = decode_downscaled(original, FULL_SIDE)
        transpose = _read_transpose(original)
        icc_profile = original.info.get("icc_profile")
    if transpose is not None:
        photo = photo.transpose(transpose)
    photo = convert_to_srgb(photo, icc_profile)
    photo.info.clear()
    return photo


def _read_transpose(image: Image.Image) -> Image.Transpose | None:
    """Return the operation that makes `image` upright. Unreadable EXIF counts as upright."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except _DECODE_ERRORS:
        return None
    return _TRANSPOSE_BY_ORIENTATION.get(orientation)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _compute_perceptual_hash(image: Image.Image) -> int:
    # ImageHash imports NumPy, which only a process that handles uploads should load.
    import imagehash

    return int.from_bytes(bytes.fromhex(str(imagehash.dhash(image))), signed=True)
