"""Memory-bounded downscaling and colour conversion of photos."""

import io
import math
from collections.abc import Callable
from typing import BinaryIO

import pillow_heif
from PIL import Image, ImageCms

_STRIP_HEIGHT = 32
_SRGB_PROFILE = ImageCms.createProfile("sRGB")


def fit_size(size: tuple[int, int], max_side: int) -> tuple[int, int]:
    """Scale `size` down, never up, so that neither side exceeds `max_side`."""
    width, height = size
    scale = min(1, max_side / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def resize_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Return a copy of `image` at `size`. Hamming downscales as sharply as bicubic, but faster."""
    return image.resize(size, Image.Resampling.HAMMING, reducing_gap=1.25)


def decode_downscaled(image: Image.Image, max_side: int) -> Image.Image:
    """Decode `image` into a new opaque L, RGB or CMYK image that fits in `max_side`."""
    size = fit_size(image.size, max_side)
    image.draft(None, size)  # JPEG decodes directly at 1/2, 1/4 or 1/8 scale.
    image.load()
    if image.mode in ("L", "RGB", "CMYK") and not image.has_transparency_data:
        return resize_image(image, size)

    def read_strip(top: int, bottom: int) -> Image.Image:
        return image.crop((0, top, image.width, bottom))

    return _downscale_in_strips(read_strip, image.size, image.mode, max_side)


def decode_heif_downscaled(source: BinaryIO, max_side: int) -> Image.Image:
    """`decode_downscaled` for HEIF, without the full-size copy that the Pillow plugin makes."""
    heif = pillow_heif.open_heif(source, remove_stride=False)
    pixels = memoryview(heif.data)

    def read_strip(top: int, bottom: int) -> Image.Image:
        rows = pixels[top * heif.stride : bottom * heif.stride]
        size = heif.size[0], bottom - top
        return Image.frombytes(heif.mode, size, rows, "raw", heif.mode, heif.stride)

    return _downscale_in_strips(read_strip, heif.size, heif.mode, max_side)


def _downscale_in_strips(
    read_strip: Callable[[int, int], Image.Image], size: tuple[int, int], mode: str, max_side: int
) -> Image.Image:
    """Flatten and reduce a few rows at a time, so that no second full-size image exists."""
    width, height = size
    factor = max(1, max(size) // max_side)
    reduced = Image.new(
        "L" if Image.getmodebase(mode) == "L" else "RGB",
        (math.ceil(width / factor), math.ceil(height / factor)),
    )
    row_count = _STRIP_HEIGHT * factor
    for top in range(0, height, row_count):
        strip = read_strip(top, min(top + row_count, height))
        reduced.paste(_flatten_on_white(strip).reduce(factor), (0, top // factor))
    return resize_image(reduced, fit_size(size, max_side))


def _flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples to 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return `image` as sRGB, in place if it is RGB. An unusable `icc_profile` is ignored."""
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), _SRGB_PROFILE, image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        return image.convert("RGB")
    return transform.apply_in_place(image) if image.mode == "RGB" else transform.apply(image)
