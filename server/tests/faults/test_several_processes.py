from denkas.messages.service import MESSAGE_RATE_LIMIT
from tests.faults.cluster import route_user
from tests.support.responses import get_body, get_refusal
from tests.support.sockets import open_socket
from tests.support.trades import (
    accept_request,
    complete_trade,
    lock_prices,
    send_message,
    send_request,
)
from tests.support.waiting import wait_until


def test_whole_trade_across_two_apis_and_two_workers_notifies_each_step_once(
    server, cluster, ada, bora, publish_item
):
    first_api, second_api = cluster.start_api(), cluster.start_api()
    cluster.start_worker()
    cluster.start_worker(with_beat=False)
    ada, bora = route_user(ada, first_api), route_user(bora, second_api)
    offered_item, target_item = publish_item(ada), publish_item(bora)
    bora.register_device()

    with open_socket(second_api.url, bora.access_token) as socket:
        request = get_body(send_request(ada, offered_item, target_item))
        match = get_body(accept_request(bora, request))
        get_body(send_message(ada, match, "Selam"))
        match = complete_trade(ada, bora, lock_prices(ada, bora, match))
        wait_until(lambda: len(socket.list_payloads("message:new")) == match["lastSequence"])
    wait_until(lambda: not server.execute_sql("SELECT id FROM pending_pushes"))

    assert match["state"] == "completed"
    assert sorted(cluster.read_push_bodies()) == [
        "Analog camera ⇄ Analog camera",
        "Analog camera ⇄ Analog camera",
        "Entered a new price.",
        "Prices are locked. You can suggest a meeting now.",
        "Selam",
        "The trade is completed.",
    ]


def test_photo_uploaded_to_one_api_is_served_by_another(cluster, ada, publish_item):
    [photo] = publish_item(ada)["photos"]

    response = cluster.start_api().http.get(photo["fullUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


def test_rate_limit_reached_on_one_api_holds_on_another(cluster, clock, ada, match):
    api = cluster.start_api()
    # Keeps the window open by the other process's clock, however long the sends take.
    clock.advance(minutes=10)
    for _ in range(MESSAGE_RATE_LIMIT.max_count):
        get_body(send_message(ada, match, "Selam"))

    response = send_message(route_user(ada, api), match, "Selam")

    assert get_refusal(response) == (429, "rate_limited")
