from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from denkas.photos.processing import MAX_BYTE_COUNT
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
from tests.support.items import build_form, create_jpeg, upload_photo
from tests.support.responses import get_body, get_refusal

RED_IMAGE = Image.new("RGB", (64, 64), RED)


def post_files(owner, item_id, *contents):
    files = [("files", ("a.jpg", content, "image/jpeg")) for content in contents]
    return owner.post(f"/items/{item_id}/photos", files=files)


def fetch_served_images(owner, content):
    """Upload `content` named as a JPEG, and return the served thumbnail and full size."""
    item_id = uuid4()
    form = build_form(photoKeys=[upload_photo(owner, item_id, content)])
    [photo] = get_body(owner.put(f"/items/{item_id}", form))["photos"]
    urls = photo["thumbnailUrl"], photo["fullUrl"]
    return [Image.open(BytesIO(owner.get(url).content)) for url in urls]


def test_upload_photos_large_photo_is_served_in_two_sizes(ada):
    images = fetch_served_images(ada, encode_image(Image.new("RGB", (2400, 1800)), "JPEG"))

    assert [image.size for image in images] == [(600, 450), (1600, 1200)]


def test_upload_photos_exif_orientation_is_served_upright(ada):
    content = encode_image(build_scene((400, 300)), "JPEG", exif=build_orientation_exif(6))

    assert [image.size for image in fetch_served_images(ada, content)] == [(300, 400)] * 2


def test_upload_photos_metadata_is_in_no_served_size(ada):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 1.0, 2.0)}
    content = encode_image(RED_IMAGE, "JPEG", exif=exif, xmp=b"<x>home</x>", comment="home")

    for image in fetch_served_images(ada, content):
        assert [segment for segment, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("image", "image_format", "options", "expected_color"),
    [
        pytest.param(RED_IMAGE, "HEIF", {}, RED, id="HEIC"),
        pytest.param(
            RED_IMAGE, "MPO", {"save_all": True, "append_images": [build_scene()]}, RED, id="MPO"
        ),
        pytest.param(Image.new("RGBA", (64, 64)), "PNG", {}, WHITE, id="transparent PNG"),
        pytest.param(Image.new("I;16", (64, 64), 0x8000), "PNG", {}, (128,) * 3, id="16-bit PNG"),
        pytest.param(RED_IMAGE.convert("CMYK"), "JPEG", {}, RED, id="CMYK"),
        pytest.param(
            Image.new("RGB", (64, 64), (234, 51, 35)),
            "JPEG",
            {"icc_profile": build_display_p3_profile()},
            (255, 0, 0),
            id="Display P3",
        ),
    ],
)
def test_upload_photos_format_keeps_its_color(ada, image, image_format, options, expected_color):
    _, full_image = fetch_served_images(ada, encode_image(image, image_format, **options))

    assert get_center_pixel(full_image) == pytest.approx(expected_color, abs=8)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(
            encode_image(build_scene(), "JPEG")[:2000], "photo_unreadable", id="truncated"
        ),
        pytest.param(encode_image(RED_IMAGE, "PDF"), "photo_unreadable", id="PDF"),
        pytest.param(b"", "photo_unreadable", id="empty"),
        pytest.param(build_png_claiming_size(8001, 8000), "photo_too_many_pixels", id="pixels"),
        pytest.param(bytes(MAX_BYTE_COUNT + 1), "photo_too_large", id="bytes"),
    ],
)
def test_upload_photos_bad_second_file_stores_nothing(server, ada, content, expected_code):
    response = post_files(ada, uuid4(), create_jpeg(), content)

    assert get_refusal(response)[1] == expected_code
    assert server.execute_sql("SELECT key FROM photos") == []


def test_upload_photos_seven_files_are_refused(ada):
    response = post_files(ada, uuid4(), *[create_jpeg()] * 7)

    assert get_refusal(response) == (422, "validation_failed")


def test_upload_photos_for_item_of_another_owner_is_not_found(ada, bora, publish_item):
    response = post_files(bora, publish_item(ada)["id"], create_jpeg())

    assert get_refusal(response) == (404, "not_found")
