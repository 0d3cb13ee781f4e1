from tests.support.races import disable_rate_limit, run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import accept_request, send_request


def test_accept_racing_accept_of_shared_item_creates_one_match(
    server, ada, bora, cem, publish_item
):
    shared_item = publish_item(ada)
    request_to_bora = get_body(send_request(ada, shared_item, publish_item(bora)))
    request_to_cem = get_body(send_request(ada, shared_item, publish_item(cem)))

    _, second_response = run_race(
        server,
        lambda: accept_request(bora, request_to_bora),
        lambda: accept_request(cem, request_to_cem),
    )

    assert get_refusal(second_response) == (409, "request_not_pending")
    assert len(ada.read_results("/chats")) == 1


def test_send_racing_identical_send_creates_one_request(
    server, ada, bora, publish_item, monkeypatch
):
    disable_rate_limit(monkeypatch, "denkas.trade_requests.sending")
    items = publish_item(ada), publish_item(bora)

    _, second_response = run_race(
        server, lambda: send_request(ada, *items), lambda: send_request(ada, *items)
    )

    assert get_refusal(second_response) == (409, "request_duplicate")
    assert len(bora.read_results("/trade-requests", direction="incoming")) == 1


def test_send_racing_reversed_send_is_refused(server, ada, bora, publish_item):
    ada_item, bora_item = publish_item(ada), publish_item(bora)

    _, second_response = run_race(
        server,
        lambda: send_request(ada, ada_item, bora_item),
        lambda: send_request(bora, bora_item, ada_item),
    )

    assert get_refusal(second_response) == (409, "request_reverse_pending")


def test_send_racing_accept_of_its_target_is_refused(
    server, bora, cem, publish_item, pending_request
):
    cem_item = publish_item(cem)

    _, send_response = run_race(
        server,
        lambda: accept_request(bora, pending_request),
        lambda: send_request(cem, cem_item, pending_request["targetItem"]),
    )

    assert get_refusal(send_response) == (409, "item_unavailable")
