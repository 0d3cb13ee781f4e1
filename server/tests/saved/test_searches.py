import pytest

from tests.support.items import approve_item, submit_item, withdraw_item
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.saved import list_new_item_counts, list_saved_searches, save_search


def save_numbered_searches(user, search_count):
    return [get_body(save_search(user, query=f"word{index}")) for index in range(search_count)]


def test_save_search_lists_its_filters(ada):
    filters = {
        "query": "Işıklı masa",
        "categoryId": "electronics",
        "cityCode": 34,
        "district": "Kadıköy",
        "band": 0,
        "condition": "new",
    }
    get_body(save_search(ada, **filters))

    assert [search["filters"] for search in list_saved_searches(ada)] == [filters]


def test_save_equivalent_search_returns_existing_one(ada):
    search = get_body(save_search(ada, query="Işıklı masa"))

    assert get_body(save_search(ada, query="MASA,  isikli")) == search


@pytest.mark.parametrize(
    ("filters", "expected_refusal"),
    [
        ({}, (422, "validation_failed")),
        ({"query": " "}, (422, "validation_failed")),
        ({"query": "?!", "cityCode": 34}, (422, "validation_failed")),
        ({"district": "Kadıköy"}, (422, "validation_failed")),
        ({"cityCode": 6, "district": "Kadıköy"}, (422, "district_unknown")),
        ({"categoryId": "unknown"}, (409, "category_unavailable")),
    ],
)
def test_save_search_with_invalid_filters_is_refused(ada, filters, expected_refusal):
    assert get_refusal(save_search(ada, **filters)) == expected_refusal


def test_save_21st_search_is_refused(ada):
    save_numbered_searches(ada, 20)

    assert get_refusal(save_search(ada, query="bike")) == (409, "saved_search_limit_reached")


def test_save_search_after_deleting_one_of_20_succeeds(ada):
    searches = save_numbered_searches(ada, 20)
    get_body(ada.delete(f"/me/saved-searches/{searches[0]['id']}"))

    assert save_search(ada, query="bike").is_success


def test_save_search_racing_20th_search_is_refused(server, ada):
    save_numbered_searches(ada, 19)

    _, second_response = run_race(
        server, lambda: save_search(ada, query="bike"), lambda: save_search(ada, query="tent")
    )

    assert get_refusal(second_response) == (409, "saved_search_limit_reached")


def test_delete_search_of_other_user_keeps_it(ada, bora):
    search = get_body(save_search(ada, query="camera"))

    bora.delete(f"/me/saved-searches/{search['id']}")

    assert list_saved_searches(ada) == [search]


def test_open_search_of_other_user_is_not_found(ada, bora):
    search = get_body(save_search(ada, query="camera"))

    assert get_refusal(bora.post(f"/me/saved-searches/{search['id']}/open")) == (404, "not_found")


def test_count_excludes_item_in_review(ada, bora):
    get_body(save_search(ada, query="camera"))

    submit_item(bora)

    assert list_new_item_counts(ada) == [0]


def test_count_includes_item_submitted_before_saving_once_approved(ada, bora, moderator):
    item = submit_item(bora)
    get_body(save_search(ada, query="camera"))

    get_body(approve_item(moderator, item))

    assert list_new_item_counts(ada) == [1]


def test_count_excludes_items_from_before_saving(ada, bora, publish_item):
    publish_item(bora)
    get_body(save_search(ada, query="camera"))

    assert list_new_item_counts(ada) == [0]


def test_count_after_opening_restarts(ada, bora, publish_item):
    search = get_body(save_search(ada, query="camera"))
    publish_item(bora)
    publish_item(bora)

    get_body(ada.post(f"/me/saved-searches/{search['id']}/open"))
    publish_item(bora)

    assert list_new_item_counts(ada) == [1]


def test_count_excludes_own_item(ada, publish_item):
    get_body(save_search(ada, query="camera"))

    publish_item(ada)

    assert list_new_item_counts(ada) == [0]


def test_count_excludes_withdrawn_item(ada, bora, publish_item):
    get_body(save_search(ada, query="camera"))

    get_body(withdraw_item(bora, publish_item(bora)))

    assert list_new_item_counts(ada) == [0]


def test_count_after_auction_end_excludes_auction(clock, ada, bora, publish_item):
    get_body(save_search(ada, query="camera"))
    publish_item(bora, auctionEndsAt=clock.format_future_time(days=2))
    clock.advance(days=2)

    assert list_new_item_counts(ada) == [0]


def test_count_excludes_items_of_hidden_owner(ada, bora, publish_item, hide_user):
    get_body(save_search(ada, query="camera"))
    publish_item(bora)

    hide_user(bora, viewer=ada)

    assert list_new_item_counts(ada) == [0]
