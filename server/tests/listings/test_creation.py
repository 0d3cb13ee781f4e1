from uuid import uuid4

import pytest

from denkas.listings.lifecycle import MAX_ITEMS_IN_REVIEW
from tests.support.items import build_form, edit_item, submit_item, upload_photo
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.users import create_trader


def prepare_save(owner, **fields):
    """Upload a photo for a new item, and return a function that sends its PUT."""
    item_id = uuid4()
    form = build_form(**{"photoKeys": [upload_photo(owner, item_id)], **fields})
    return lambda: owner.put(f"/items/{item_id}", form)


def save_new_item(owner, **fields):
    return prepare_save(owner, **fields)()


def test_save_item_new_takes_location_from_owner(server):
    owner = create_trader(server, "Ada", cityCode=35, district="Konak")

    item = submit_item(owner)

    assert (item["state"], item["cityCode"], item["district"]) == ("pending_review", 35, "Konak")


def test_save_item_repeated_changes_nothing(ada):
    send_form = prepare_save(ada)

    first_item, second_item = get_body(send_form()), get_body(send_form())

    assert second_item == first_item
    assert len(ada.read_results("/me/items")) == 1


def test_save_item_twice_at_once_creates_one_item(server, ada):
    send_form = prepare_save(ada)

    responses = run_race(server, send_form, send_form)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(ada.read_results("/me/items")) == 1


def test_upload_photos_without_save_creates_no_item(ada):
    item_id = uuid4()

    upload_photo(ada, item_id)

    assert get_refusal(ada.get(f"/items/{item_id}")) == (404, "not_found")


def test_save_item_photo_of_another_item_is_refused(ada):
    other_key = upload_photo(ada, uuid4())

    assert get_refusal(save_new_item(ada, photoKeys=[other_key])) == (409, "photo_not_found")


def test_save_item_photo_of_another_uploader_is_refused(ada, bora):
    item_id = uuid4()
    form = build_form(photoKeys=[upload_photo(bora, item_id)])

    assert get_refusal(ada.put(f"/items/{item_id}", form)) == (409, "photo_not_found")


def test_save_item_of_another_owner_is_not_found(ada, bora, publish_item):
    assert get_refusal(edit_item(bora, publish_item(ada), title="Mine")) == (404, "not_found")


def test_save_item_six_photos_keeps_their_order(ada):
    item_id = uuid4()
    keys = [upload_photo(ada, item_id) for _ in range(6)][::-1]

    item = get_body(ada.put(f"/items/{item_id}", build_form(photoKeys=keys)))

    assert [photo["key"] for photo in item["photos"]] == keys


@pytest.mark.parametrize(
    "title",
    ["abc", "a" * 59 + "🚲", "<b>x</b>", "{{name}}", "İkinci El Işıklı Ayna"],
    ids=["shortest", "60 code points", "html", "template", "turkish"],
)
def test_save_item_valid_title_is_stored_as_typed(ada, title):
    assert submit_item(ada, title=title)["title"] == title


def test_save_item_pasted_whitespace_is_normalized_only_in_title(ada):
    item = submit_item(ada, title="  Analog\n camera ", description=" Works.\r\n\r\nNo box. ")

    assert (item["title"], item["description"]) == ("Analog camera", "Works.\n\nNo box.")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": " ab "}, id="short title"),
        pytest.param({"title": "a" * 60 + "🚲"}, id="61 code points"),
        pytest.param({"title": "abc\0"}, id="NUL in title"),
        pytest.param({"description": "a\0b"}, id="NUL in description"),
        pytest.param({"categoryId": "books\0"}, id="NUL in categoryId"),
        pytest.param({"wantedCategoryIds": ["books\0"]}, id="NUL in wantedCategoryIds"),
        pytest.param({"photoKeys": ["\0"]}, id="NUL in photoKeys"),
        pytest.param({"description": "a" * 501}, id="long description"),
        pytest.param({"band": 6}, id="band out of range"),
        pytest.param({"band": "2"}, id="band as text"),
        pytest.param({"condition": "broken"}, id="unknown condition"),
        pytest.param({"openToAll": False}, id="no wanted category"),
        pytest.param({"openToAll": True, "wantedCategoryIds": ["books"]}, id="open and wanted"),
        pytest.param({"wantedCategoryIds": ["books", "books"]}, id="repeated category"),
        pytest.param({"photoKeys": []}, id="no photo"),
        pytest.param({"photoKeys": [f"{index:032x}" for index in range(7)]}, id="seven photos"),
        pytest.param({"mode": "auction"}, id="auction without end"),
        pytest.param({"mode": "direct", "auctionEndsAt": "2027-03-05T09:00Z"}, id="direct end"),
        pytest.param({"auctionEndsAt": "2027-03-05T09:00:00"}, id="end without offset"),
    ],
)
def test_save_item_malformed_form_is_refused(ada, fields):
    assert get_refusal(save_new_item(ada, **fields)) == (422, "validation_failed")
    assert ada.read_results("/me/items") == []


@pytest.mark.parametrize("day_count", [1, 14])
def test_save_item_auction_end_at_limit_is_accepted(ada, clock, day_count):
    item = submit_item(ada, auctionEndsAt=clock.format_future_time(days=day_count))

    assert item["mode"] == "auction"


@pytest.mark.parametrize("hour_count", [-1, 23, 14 * 24 + 1])
def test_save_item_auction_end_out_of_range_is_refused(ada, clock, hour_count):
    response = save_new_item(ada, auctionEndsAt=clock.format_future_time(hours=hour_count))

    assert get_refusal(response)[1] == "auction_end_invalid"


@pytest.mark.parametrize(
    "fields", [{"categoryId": "books"}, {"wantedCategoryIds": ["books"]}, {"categoryId": "unknown"}]
)
def test_save_item_unavailable_category_is_refused(server, ada, fields):
    server.execute_sql("UPDATE categories SET active = false WHERE id = 'books'")

    assert get_refusal(save_new_item(ada, **fields)) == (409, "category_unavailable")


def test_save_item_two_for_last_review_slot_refuses_second(server, ada):
    for _ in range(MAX_ITEMS_IN_REVIEW - 1):
        submit_item(ada)

    first_response, second_response = run_race(server, prepare_save(ada), prepare_save(ada))

    assert first_response.is_success
    assert get_refusal(second_response) == (409, "review_limit_reached")
