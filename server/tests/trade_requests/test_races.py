from tests.support.races import run_race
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
