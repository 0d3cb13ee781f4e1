import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from denkas.errors import ApiError, ErrorCode
from denkas.photos.processing import MAX_BYTE_COUNT, process_photo
from tests.support.images import (
    RED,
    WHITE,
    build_display_p3_profile,
    build_orientation_exif,
    build_png_claiming_size,
    build_scene,
    encode_image,
    get_center_pixel,
)


def process_bytes(data):
    return process_photo(io.BytesIO(data))


def process_image(image, image_format, **options):
    """Return the decoded full-size result for `image` saved as `image_format`."""
    photo = process_bytes(encode_image(image, image_format, **options))
    return Image.open(io.BytesIO(photo.full))


def get_error_code(data):
    with pytest.raises(ApiError) as raised:
        process_bytes(data)
    return raised.value.code


def test_process_photo_large_source_fits_both_sizes():
    photo = process_bytes(encode_image(Image.new("RGB", (4000, 3000)), "JPEG"))

    assert Image.open(io.BytesIO(photo.full)).size == (1600, 1200)
    assert Image.open(io.BytesIO(photo.thumbnail)).size == (600, 450)


def test_process_photo_small_source_is_not_enlarged():
    assert process_image(build_scene(), "JPEG").size == (400, 300)


def test_process_photo_extreme_aspect_ratio_keeps_one_row():
    assert process_image(Image.new("RGBA", (9000, 1)), "PNG").size == (1600, 1)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_process_photo_exif_orientation_is_applied(orientation):
    jpeg = encode_image(build_scene(), "JPEG", exif=build_orientation_exif(orientation))
    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(jpeg)))

    result = Image.open(io.BytesIO(process_bytes(jpeg).full))

    assert result.size == expected.size
    assert list(result.reduce(100).tobytes()) == pytest.approx(
        list(expected.reduce(100).tobytes()), abs=3
    )


def test_process_photo_heic_orientation_is_applied_once():
    result = process_image(build_scene(), "HEIF", exif=build_orientation_exif(6).tobytes())

    assert result.size == (300, 400)


def test_process_photo_unreadable_exif_is_ignored():
    assert process_image(build_scene(), "PNG", exif=b"not a TIFF header").size == (400, 300)


def test_process_photo_metadata_is_removed_from_both_sizes():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 1.0, 2.0)}
    metadata = {"xmp": b"<x>home</x>", "comment": "home", "icc_profile": build_display_p3_profile()}

    photo = process_bytes(encode_image(build_scene(), "JPEG", exif=exif, **metadata))

    for jpeg in (photo.full, photo.thumbnail):
        assert [segment for segment, _ in Image.open(io.BytesIO(jpeg)).applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF"])
def test_process_photo_accepted_format_keeps_its_colour(image_format):
    result = process_image(Image.new("RGB", (101, 75), RED), image_format)

    assert result.format == "JPEG"
    assert get_center_pixel(result) == pytest.approx(RED, abs=4)


def test_process_photo_mpo_uses_the_first_frame():
    first, second = Image.new("RGB", (64, 64), RED), Image.new("RGB", (64, 64), "blue")

    result = process_image(first, "MPO", save_all=True, append_images=[second])

    assert get_center_pixel(result) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("RGBA", "PNG", {}),
        ("LA", "PNG", {}),
        ("P", "PNG", {"transparency": 0}),
        ("RGB", "PNG", {"transparency": (0, 0, 0)}),
        ("RGBA", "WEBP", {}),
        ("RGBA", "HEIF", {}),
    ],
)
def test_process_photo_transparency_becomes_white(mode, image_format, options):
    result = process_image(Image.new(mode, (64, 64)), image_format, **options)

    assert get_center_pixel(result) == WHITE


def test_process_photo_large_png_with_alpha_has_no_seams():
    result = process_image(Image.new("RGBA", (3301, 333), (128, 128, 128, 255)), "PNG")

    assert result.convert("L").getextrema() == (128, 128)


def test_process_photo_16_bit_grey_is_scaled_not_clipped():
    result = process_image(Image.new("I;16", (64, 64), 0x8000), "PNG")

    assert get_center_pixel(result) == pytest.approx((128, 128, 128), abs=2)


def test_process_photo_cmyk_becomes_rgb():
    result = process_image(Image.new("CMYK", (64, 64), (0, 255, 255, 0)), "JPEG")

    assert get_center_pixel(result) == pytest.approx((255, 0, 0), abs=4)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_process_photo_display_p3_becomes_srgb(image_format):
    srgb_red_in_p3 = Image.new("RGB", (64, 64), (234, 51, 35))

    result = process_image(srgb_red_in_p3, image_format, icc_profile=build_display_p3_profile())

    assert get_center_pixel(result) == pytest.approx((255, 0, 0), abs=10)


def test_process_photo_corrupt_icc_profile_is_ignored():
    result = process_image(Image.new("RGB", (64, 64), RED), "JPEG", icc_profile=b"corrupt")

    assert get_center_pixel(result) == pytest.approx(RED, abs=4)


def test_process_photo_recompressed_copy_has_the_same_hash():
    scene = Image.radial_gradient("L").resize((2000, 1500))

    original = process_bytes(encode_image(scene, "PNG"))
    copy = process_bytes(encode_image(scene.reduce(2), "JPEG", quality=60))

    assert copy.perceptual_hash == original.perceptual_hash


def test_process_photo_different_photo_has_a_different_hash():
    first = process_bytes(encode_image(build_scene(), "PNG"))
    second = process_bytes(encode_image(Image.radial_gradient("L"), "PNG"))

    assert first.perceptual_hash != second.perceptual_hash


def test_process_photo_hash_with_all_bits_set_is_negative():
    brighter_to_the_right = Image.linear_gradient("L").rotate(90)

    assert process_bytes(encode_image(brighter_to_the_right, "PNG")).perceptual_hash == -1


def test_process_photo_over_the_byte_limit_is_refused():
    assert get_error_code(bytes(MAX_BYTE_COUNT + 1)) == ErrorCode.PHOTO_TOO_LARGE


@pytest.mark.parametrize("size", [(8001, 8000), (60_000, 60_000)])
def test_process_photo_over_the_pixel_limit_is_refused_from_its_header(size):
    assert get_error_code(build_png_claiming_size(*size)) == ErrorCode.PHOTO_TOO_MANY_PIXELS


@pytest.mark.parametrize(
    ("image_format", "options"), [("WEBP", {"method": 0}), ("AVIF", {"speed": 10})]
)
def test_process_photo_webp_or_avif_over_16_megapixels_is_refused(image_format, options):
    data = encode_image(Image.new("RGB", (4001, 4000)), image_format, **options)

    assert get_error_code(data) == ErrorCode.PHOTO_TOO_MANY_PIXELS


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF"])
def test_process_photo_truncated_file_is_refused(image_format):
    data = encode_image(build_scene(), image_format)

    assert get_error_code(data[: len(data) * 2 // 3]) == ErrorCode.PHOTO_UNREADABLE


@pytest.mark.parametrize("file_format", ["PDF", "TIFF", "BMP", "EPS"])
def test_process_photo_other_format_is_refused(file_format):
    assert get_error_code(encode_image(build_scene(), file_format)) == ErrorCode.PHOTO_UNREADABLE


@settings(max_examples=50)
@given(
    signature=st.sampled_from([b"", b"\xff\xd8\xff", b"\x89PNG\r\n\x1a\n", b"\0\0\0\x18ftypheic"]),
    body=st.binary(max_size=64),
)
def test_process_photo_arbitrary_bytes_are_refused(signature, body):
    assert get_error_code(signature + body) == ErrorCode.PHOTO_UNREADABLE
