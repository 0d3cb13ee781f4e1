"""Downscaling and colour conversion of decoded photos."""

import io
import math

from PIL import Image, ImageCms

_STRIP_HEIGHT = 32
_SRGB_PROFILE = ImageCms.createProfile("sRGB")


def fit_size(size: tuple[int, int], max_side: int) -> tuple[int, int]:
    """Scale `size` down, never up, so that neither side exceeds `max_side`."""
    width, height = size
    scale = min(1, max_side / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def decode_downscaled(image: Image.Image, max_side: int) -> Image.Image:
    """Decode `image` into a new opaque L, RGB or CMYK image that fits in `max_side`."""
    size = fit_size(image.size, max_side)
    image.draft(None, size)  # JPEG decodes directly at 1/2, 1/4 or 1/8 scale.
    image.load()
    if image.mode not in ("L", "RGB", "CMYK") or image.has_transparency_data:
        image = _flatten_in_strips(image, reduction=max(1, max(image.size) // max_side))
    return image.resize(size, Image.Resampling.BICUBIC, reducing_gap=1.5)


def _flatten_in_strips(image: Image.Image, reduction: int) -> Image.Image:
    """Flatten `image` and divide its sides by `reduction`, without a full-size copy."""
    size = math.ceil(image.width / reduction), math.ceil(image.height / reduction)
    result = Image.new("L" if Image.getmodebase(image.mode) == "L" else "RGB", size)
    source_height = _STRIP_HEIGHT * reduction
    for top in range(0, image.height, source_height):
        strip = image.crop((0, top, image.width, min(top + source_height, image.height)))
        result.paste(_flatten_on_white(strip).reduce(reduction), (0, top // reduction))
    return result


def _flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples to 255 instead of scaling them.
        return image.point(lambda sample: sample / 257).convert("L")
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Return `image` as sRGB. A missing, corrupt or mismatched `icc_profile` is ignored."""
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), _SRGB_PROFILE, image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        return image.convert("RGB")
    return transform.apply(image)
