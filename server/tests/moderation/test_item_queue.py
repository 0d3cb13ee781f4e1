from uuid import uuid4

from PIL import Image

from tests.support.images import encode_image
from tests.support.items import (
    approve_item,
    build_form,
    create_jpeg,
    reject_item,
    submit_item,
    upload_photo,
)
from tests.support.moderation import open_complaint, warn_user
from tests.support.responses import get_body


def submit_photos(owner, *contents):
    item_id = uuid4()
    photo_keys = [upload_photo(owner, item_id, content) for content in contents]
    return get_body(owner.put(f"/items/{item_id}", build_form(photoKeys=photo_keys)))


def create_uniform_jpeg(color):
    return encode_image(Image.new("RGB", (64, 48), color), "JPEG")


def list_queue(moderator):
    return moderator.read_results("/moderation/items")


def test_list_queue_pages_oldest_first(ada, bora, moderator):
    expected_ids = [submit_item(owner)["id"] for owner in (ada, bora, ada)]

    first_page = moderator.read("/moderation/items", limit=2)
    second_page = moderator.read("/moderation/items", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["results"] + second_page["results"]] == expected_ids


def test_list_queue_omits_own_item(moderator):
    submit_item(moderator)

    assert list_queue(moderator) == []


def test_list_queue_omits_decided_item(ada, moderator, publish_item):
    publish_item(ada)

    assert list_queue(moderator) == []


def test_list_queue_serves_every_unapproved_photo(server, ada, moderator):
    submit_item(ada, photo_count=2)

    [item] = list_queue(moderator)

    assert [server.http.get(photo["fullUrl"]).status_code for photo in item["photos"]] == [200, 200]


def test_list_queue_counts_owner_history(ada, bora, cem, moderator, publish_item):
    publish_item(ada)
    publish_item(ada)
    get_body(reject_item(moderator, submit_item(ada)))
    warn_user(moderator, bora, ada)
    open_complaint(cem, ada)
    submit_item(ada)

    [item] = list_queue(moderator)

    assert {name: value for name, value in item["owner"].items() if name.endswith("Count")} == {
        "approvedItemCount": 2,
        "rejectedItemCount": 1,
        "openComplaintCount": 1,
        "upheldComplaintCount": 1,
    }


def test_list_queue_flags_photo_of_another_users_item(ada, bora, moderator):
    photo = create_jpeg()
    original = get_body(approve_item(moderator, submit_photos(bora, photo)))
    submit_photos(ada, create_jpeg(), photo)

    [item] = list_queue(moderator)

    assert item["duplicatePhotos"] == [{"photoIndex": 1, "otherItemId": original["id"]}]


def test_list_queue_flags_photo_that_another_user_only_uploaded(ada, bora, moderator):
    photo = create_jpeg()
    upload_photo(bora, uuid4(), photo)
    submit_photos(ada, photo)

    [item] = list_queue(moderator)

    assert item["duplicatePhotos"] == [{"photoIndex": 0, "otherItemId": None}]


def test_list_queue_ignores_photo_that_owner_reused(ada, moderator):
    photo = create_jpeg()
    submit_photos(ada, photo)
    submit_photos(ada, photo)

    assert [item["duplicatePhotos"] for item in list_queue(moderator)] == [[], []]


def test_list_queue_ignores_uniform_photos(ada, bora, moderator):
    submit_photos(ada, create_uniform_jpeg("white"))
    submit_photos(bora, create_uniform_jpeg("black"))

    assert [item["duplicatePhotos"] for item in list_queue(moderator)] == [[], []]


def test_list_queue_reports_safety_signal_of_description(ada, moderator):
    submit_item(ada, description="Detay için WhatsApp'tan yaz")

    assert list_queue(moderator)[0]["safetySignal"] == "off_platform_contact"


def test_get_summary_counts_only_what_moderator_may_decide(ada, bora, moderator):
    submit_item(moderator)
    submit_item(ada)
    submit_item(bora)
    open_complaint(ada, moderator)

    assert moderator.read("/moderation/summary") == {
        "items": {"count": 2, "oldestAt": list_queue(moderator)[0]["submittedAt"]},
        "complaints": {"count": 0, "oldestAt": None},
    }
