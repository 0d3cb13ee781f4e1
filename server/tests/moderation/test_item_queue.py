from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.items import (
    approve_item,
    build_form,
    create_jpeg,
    edit_item,
    get_item_state,
    reject_item,
    submit_item,
    upload_photo,
)
from tests.support.moderation import list_audit_actions, open_complaint, warn_user
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import read_request
from tests.support.users import create_moderator


def submit_photos(owner, *contents):
    item_id = uuid4()
    photo_keys = [upload_photo(owner, item_id, content) for content in contents]
    return get_body(owner.put(f"/items/{item_id}", build_form(photoKeys=photo_keys)))


def create_uniform_jpeg(color):
    output = BytesIO()
    Image.new("RGB", (64, 48), color).save(output, "JPEG")
    return output.getvalue()


def list_queue(moderator):
    return moderator.read_results("/moderation/items")


def test_list_queue_pages_oldest_first(ada, bora, moderator):
    expected_ids = [submit_item(owner)["id"] for owner in (ada, bora, ada)]

    first_page = moderator.read("/moderation/items", limit=2)
    second_page = moderator.read("/moderation/items", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["results"] + second_page["results"]] == expected_ids


def test_list_queue_omits_own_and_decided_items(ada, moderator, publish_item):
    publish_item(ada)
    submit_item(moderator)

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


def test_approve_own_item_is_refused(moderator):
    response = approve_item(moderator, submit_item(moderator))

    assert get_refusal(response) == (403, "conflict_of_interest")


def test_approve_after_owner_edit_is_refused(ada, moderator):
    item = submit_item(ada)
    get_body(edit_item(ada, item, title="Another camera"))

    assert get_refusal(approve_item(moderator, item)) == (409, "item_revision_stale")


def test_reject_live_item_closes_its_requests(ada, bora, moderator, pending_request):
    [card] = bora.read_results("/me/items")

    get_body(reject_item(moderator, bora.read(f"/items/{card['id']}")))

    assert read_request(ada, pending_request)["state"] == "declined"


def test_reject_records_moderator_owner_item_and_reason(ada, moderator):
    get_body(reject_item(moderator, submit_item(ada, title="Air rifle")))

    [entry] = moderator.read_results("/moderation/audit-log")

    assert (entry["moderator"]["id"], entry["targetUser"]["id"]) == (moderator.id, ada.id)
    assert (entry["action"], entry["itemTitle"], entry["rejectReason"]) == (
        "item_rejected",
        "Air rifle",
        "prohibited",
    )


def test_reject_racing_approve_keeps_first_decision(server, ada, moderator):
    item, other_moderator = submit_item(ada), create_moderator(server)

    _, second_response = run_race(
        server, lambda: approve_item(moderator, item), lambda: reject_item(other_moderator, item)
    )

    assert get_refusal(second_response) == (409, "item_revision_stale")
    assert get_item_state(ada, item) == "active"
    assert list_audit_actions(moderator) == ["item_approved"]
