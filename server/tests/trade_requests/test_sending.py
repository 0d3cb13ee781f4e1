import pytest

from tests.support.blocks import block_user
from tests.support.items import submit_item
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    decline_request,
    read_request,
    read_request_outcome,
    send_request,
    withdraw_request,
)
from tests.support.users import create_trader


def send_again(sender, request):
    return send_request(sender, request["offeredItem"], request["targetItem"])


def test_send_lists_request_as_incoming_for_owner(bora, pending_request):
    [request] = bora.read_results("/trade-requests", direction="incoming")

    assert request["id"] == pending_request["id"]


def test_pending_request_names_senders_city(server, bora, publish_item):
    sender = create_trader(server, "Ece", cityCode=35)

    request = get_body(send_request(sender, publish_item(sender), publish_item(bora)))

    assert read_request(bora, request)["fromCityCode"] == 35


def test_closed_request_omits_senders_city(ada, bora, pending_request):
    get_body(block_user(ada, bora))

    assert read_request(bora, pending_request)["fromCityCode"] is None


def test_send_pushes_to_owner_in_owners_language(server, ada, bora, publish_item):
    items = publish_item(ada), publish_item(bora)
    get_body(bora.patch("/me", {"language": "tr"}))
    bora.register_device()

    get_body(send_request(ada, *items))

    [push] = server.deliver_pushes()
    assert (push.title, push.data) == ("Ada takas teklif ediyor", {"path": "messages"})


def test_send_for_own_item_is_refused(ada, publish_item):
    response = send_request(ada, publish_item(ada), publish_item(ada))

    assert get_refusal(response) == (409, "own_item")


def test_send_of_another_users_item_is_refused(ada, bora, cem, publish_item):
    response = send_request(ada, publish_item(cem), publish_item(bora))

    assert get_refusal(response) == (404, "not_found")


def test_send_of_item_in_review_is_refused(ada, bora, publish_item):
    response = send_request(ada, submit_item(ada), publish_item(bora))

    assert get_refusal(response) == (409, "item_unavailable")


def test_send_to_blocker_reports_only_unavailable_item(ada, bora, publish_item):
    get_body(block_user(bora, ada))

    response = send_request(ada, publish_item(ada), publish_item(bora))

    assert get_refusal(response) == (409, "item_unavailable")


def test_send_of_pending_pair_is_refused(ada, pending_request):
    assert get_refusal(send_again(ada, pending_request)) == (409, "request_duplicate")


def test_send_of_reversed_pending_pair_is_refused(bora, pending_request):
    response = send_request(bora, pending_request["targetItem"], pending_request["offeredItem"])

    assert get_refusal(response) == (409, "request_reverse_pending")


class TestItemInThreePendingRequests:
    @pytest.fixture
    def requests(self, ada, bora, publish_item):
        item = publish_item(ada)
        return [get_body(send_request(ada, item, publish_item(bora))) for _ in range(3)]

    def test_fourth_send_is_refused(self, ada, bora, publish_item, requests):
        response = send_request(ada, requests[0]["offeredItem"], publish_item(bora))

        assert get_refusal(response) == (409, "request_limit_reached")

    def test_send_after_withdrawal_succeeds(self, ada, bora, publish_item, requests):
        get_body(withdraw_request(ada, requests[0]))

        assert send_request(ada, requests[0]["offeredItem"], publish_item(bora)).is_success

    def test_send_of_another_item_succeeds(self, ada, publish_item, requests):
        assert send_request(ada, publish_item(ada), requests[0]["targetItem"]).is_success


def test_send_within_7_days_of_decline_is_refused(clock, ada, bora, pending_request):
    get_body(decline_request(bora, pending_request))
    clock.advance(days=7, seconds=-1)

    assert get_refusal(send_again(ada, pending_request)) == (409, "request_recently_declined")


def test_send_7_days_after_decline_succeeds(clock, ada, bora, pending_request):
    get_body(decline_request(bora, pending_request))
    clock.advance(days=7)

    assert send_again(ada, pending_request).is_success


def test_send_of_withdrawn_pair_succeeds(ada, pending_request):
    get_body(withdraw_request(ada, pending_request))

    assert send_again(ada, pending_request).is_success


def test_send_of_expired_pair_succeeds_without_job(clock, ada, pending_request):
    clock.advance(days=7)

    assert send_again(ada, pending_request).is_success


@pytest.mark.parametrize(("length", "expected_status"), [(200, 200), (201, 422)])
def test_send_limits_note_to_200_code_points(ada, bora, publish_item, length, expected_status):
    response = send_request(ada, publish_item(ada), publish_item(bora), note="🚲" * length)

    assert response.status_code == expected_status


def test_withdraw_closes_request(ada, bora, pending_request):
    get_body(withdraw_request(ada, pending_request))

    assert read_request_outcome(bora, pending_request) == ("withdrawn", "withdrawn_by_sender")


def test_withdraw_by_recipient_is_refused(bora, pending_request):
    assert get_refusal(withdraw_request(bora, pending_request)) == (403, "forbidden")


def test_sent_list_keeps_closed_request_with_reason(ada, bora, pending_request):
    get_body(decline_request(bora, pending_request))

    [request] = ada.read_results("/trade-requests", direction="sent")

    assert request["closeReason"] == "declined_by_owner"
