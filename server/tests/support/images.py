"""Builds test images."""

import io
import struct
import zlib

from PIL import ExifTags, Image, ImageCms

RED = (200, 30, 30)
WHITE = (255, 255, 255)


def encode_image(image, image_format, **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def get_center_pixel(image):
    return image.getpixel((image.width // 2, image.height // 2))


def build_scene(size=(400, 300)):
    """Return an image that no rotation or reflection maps to itself."""
    scene = Image.effect_mandelbrot(size, (-2, -0.6, 0.8, 1.2), 30).convert("RGB")
    scene.paste(RED, (0, 0, size[0] // 4, size[1] // 4))
    return scene


def build_orientation_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def build_png_claiming_size(width, height):
    png = encode_image(Image.new("L", (1, 1)), "PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def build_display_p3_profile():
    """Return the sRGB profile with the primaries of Display P3, whose tone curve is the same."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    primaries = {
        b"rXYZ": (0.5151, 0.2412, -0.0011),
        b"gXYZ": (0.2920, 0.6922, 0.0419),
        b"bXYZ": (0.1571, 0.0666, 0.7841),
    }
    for tag, xyz in primaries.items():
        (offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)
