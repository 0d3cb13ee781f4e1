import pytest

from denkas.photos.storage import PhotoSize
from tests.support.items import edit_item, reject_item, submit_item, upload_photo
from tests.support.responses import get_body


def get_unsigned_status(server, key, size=PhotoSize.FULL):
    return server.http.get(f"/photos/{key}/{size}").status_code


def test_get_photo_approved_is_public_and_cacheable(server, ada, publish_item):
    response = server.http.get(publish_item(ada)["thumbnailUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "public, max-age=86400, immutable"


@pytest.mark.parametrize("size", PhotoSize)
def test_get_photo_in_review_without_signature_is_not_found(server, ada, size):
    assert get_unsigned_status(server, submit_item(ada)["photoKeys"][0], size) == 404


def test_get_photo_in_review_with_signature_is_cached_privately(server, ada):
    response = server.http.get(submit_item(ada)["thumbnailUrl"])

    assert response.headers["Cache-Control"] == "private, max-age=1800"


def test_get_photo_in_review_is_reachable_for_moderator(server, ada, moderator):
    [photo] = moderator.read(f"/items/{submit_item(ada)['id']}")["photos"]

    assert server.http.get(photo["fullUrl"]).status_code == 200


def test_get_photo_expired_signature_is_not_found(server, clock, ada):
    url = submit_item(ada)["thumbnailUrl"]

    clock.advance(hours=1)

    assert server.http.get(url).status_code == 404


def test_get_photo_extended_expiry_is_not_found(server, ada):
    url = submit_item(ada)["thumbnailUrl"].replace("expires=", "expires=1")

    assert server.http.get(url).status_code == 404


def test_get_photo_signature_of_another_photo_is_not_found(server, ada):
    item = submit_item(ada, photo_count=2)

    url = item["thumbnailUrl"].replace(*item["photoKeys"])

    assert server.http.get(url).status_code == 404


def test_get_photo_of_rejected_live_item_is_not_found(server, ada, moderator, publish_item):
    item = publish_item(ada)

    get_body(reject_item(moderator, item))

    assert get_unsigned_status(server, item["photoKeys"][0]) == 404


def test_get_photo_added_to_approved_item_is_not_found(server, ada, publish_item):
    item = publish_item(ada)
    new_key = upload_photo(ada, item["id"])

    get_body(edit_item(ada, item, photoKeys=[*item["photoKeys"], new_key]))

    assert get_unsigned_status(server, new_key) == 404
