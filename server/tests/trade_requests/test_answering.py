import pytest

from tests.support.items import get_item_state
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    accept_request,
    decline_request,
    list_messages,
    read_request,
    read_request_outcome,
    send_request,
)


def test_accept_marks_both_items_matched(ada, bora, pending_request):
    get_body(accept_request(bora, pending_request))

    assert get_item_state(ada, pending_request["offeredItem"]) == "matched"
    assert get_item_state(bora, pending_request["targetItem"]) == "matched"


def test_accept_links_request_to_match(ada, bora, pending_request):
    match = get_body(accept_request(bora, pending_request))

    request = read_request(ada, pending_request)
    assert (request["state"], request["matchId"]) == ("accepted", match["id"])


def test_accept_makes_note_first_message(ada, bora, publish_item):
    request = get_body(send_request(ada, publish_item(ada), publish_item(bora), note="Merhaba"))

    match = get_body(accept_request(bora, request))

    [message] = list_messages(bora, match)
    assert (message["senderId"], message["body"]) == (ada.id, "Merhaba")


@pytest.mark.parametrize("answer_request", [accept_request, decline_request])
def test_answer_by_sender_is_refused(ada, pending_request, answer_request):
    assert get_refusal(answer_request(ada, pending_request)) == (403, "forbidden")


@pytest.mark.parametrize("answer_request", [accept_request, decline_request])
def test_answer_by_unrelated_user_is_not_found(cem, pending_request, answer_request):
    assert get_refusal(answer_request(cem, pending_request)) == (404, "not_found")


def test_accept_after_decline_is_refused(bora, pending_request):
    get_body(decline_request(bora, pending_request))

    assert get_refusal(accept_request(bora, pending_request)) == (409, "request_not_pending")


def test_accept_checks_bands_again(server, bora, pending_request):
    item_id = pending_request["offeredItem"]["id"]
    server.execute_sql("UPDATE items SET band = 5 WHERE id = %s", [item_id])

    assert get_refusal(accept_request(bora, pending_request)) == (409, "band_incompatible")


@pytest.mark.parametrize("item_name", ["offeredItem", "targetItem"])
def test_accept_declines_other_requests_for_either_item(
    bora, cem, publish_item, pending_request, item_name
):
    other_request = get_body(send_request(cem, publish_item(cem), pending_request[item_name]))

    get_body(accept_request(bora, pending_request))

    assert read_request_outcome(cem, other_request) == ("declined", "target_item_matched")


def test_accept_declines_requests_that_offer_target_item(bora, cem, publish_item, pending_request):
    other_request = get_body(send_request(bora, pending_request["targetItem"], publish_item(cem)))

    get_body(accept_request(bora, pending_request))

    assert read_request_outcome(cem, other_request) == ("declined", "offered_item_matched")


class TestItemTradedElsewhere:
    @pytest.fixture
    def other_request(self, ada, bora, cem, publish_item, pending_request):
        request = get_body(send_request(ada, pending_request["offeredItem"], publish_item(cem)))
        get_body(accept_request(bora, pending_request))
        return request

    def test_other_request_is_declined(self, cem, other_request):
        assert read_request_outcome(cem, other_request) == ("declined", "offered_item_matched")

    def test_accept_of_other_request_is_refused(self, cem, other_request):
        assert get_refusal(accept_request(cem, other_request)) == (409, "request_not_pending")
