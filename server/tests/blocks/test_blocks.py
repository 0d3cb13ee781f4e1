from uuid import uuid4

from tests.support.blocks import block_user, unblock_user
from tests.support.items import list_feed_ids
from tests.support.meetings import cancel_meeting, propose_meeting, schedule_meeting
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    accept_request,
    agree_to_prices,
    cancel_trade,
    complete_trade,
    list_messages,
    read_match,
    read_request,
    send_message,
    send_request,
    set_price,
)

READ_ONLY_REFUSAL = (409, "chat_read_only")


def list_blocked_ids(user):
    return [block["user"]["id"] for block in user.read_results("/blocks")]


def test_check_11_blocked_user_does_not_see_blocker_items(ada, bora, publish_item):
    item = publish_item(ada)
    assert list_feed_ids(bora) == [item["id"]]

    get_body(block_user(ada, bora))

    assert list_feed_ids(bora) == []


def test_block_user_hides_items_in_both_directions(ada, bora, cem, publish_item):
    item_ids = [publish_item(owner)["id"] for owner in (ada, bora, cem)]

    get_body(block_user(ada, bora))

    assert list_feed_ids(ada) == list_feed_ids(bora) == [item_ids[2]]


def test_block_user_hides_item_detail(ada, bora, publish_item):
    item = publish_item(ada)

    get_body(block_user(ada, bora))

    assert get_refusal(bora.get(f"/items/{item['id']}")) == (404, "not_found")


def test_block_user_closes_requests_in_both_directions_as_unavailable(ada, bora, publish_item):
    requests = [
        get_body(send_request(sender, publish_item(sender), publish_item(recipient)))
        for sender, recipient in [(ada, bora), (bora, ada)]
    ]

    get_body(block_user(ada, bora))

    close_reasons = [read_request(bora, request)["closeReason"] for request in requests]
    assert close_reasons == ["item_unavailable", "item_unavailable"]


def test_block_user_keeps_requests_with_other_users(ada, cem, pending_request):
    get_body(block_user(ada, cem))

    assert read_request(ada, pending_request)["state"] == "pending"


def test_send_message_after_block_is_refused_for_both_users(ada, bora, match):
    get_body(block_user(ada, bora))

    assert get_refusal(send_message(ada, match, "Merhaba")) == READ_ONLY_REFUSAL
    assert get_refusal(send_message(bora, match, "Merhaba")) == READ_ONLY_REFUSAL


def test_block_user_freezes_prices(ada, bora, match):
    get_body(set_price(ada, match, 3000))
    get_body(set_price(bora, match, 2200))

    get_body(block_user(ada, bora))

    assert get_refusal(set_price(bora, match, 2500)) == READ_ONLY_REFUSAL
    assert get_refusal(agree_to_prices(bora, match)) == READ_ONLY_REFUSAL


def test_block_user_emits_read_only_match(ada, bora, match, connect_socket):
    socket = connect_socket(bora)

    get_body(block_user(ada, bora))

    assert socket.wait_for_event("match:update")["readOnly"]


def test_block_user_cancels_meeting(ada, bora, locked_match):
    schedule_meeting(ada, bora, locked_match)

    get_body(block_user(ada, bora))

    assert read_match(bora, locked_match)["meeting"] is None


def test_block_user_sends_same_notice_and_push_as_cancel_meeting(server, ada, bora, locked_match):
    bora.register_device()

    def record_cancellation(cancel):
        meeting = schedule_meeting(ada, bora, locked_match)
        server.deliver_pushes()
        get_body(cancel(meeting))
        notice = list_messages(bora, locked_match)[-1]
        [push] = server.deliver_pushes()
        return notice["senderId"], notice["data"]["meeting"]["state"], push

    after_cancel = record_cancellation(lambda meeting: cancel_meeting(ada, meeting))
    after_block = record_cancellation(lambda _: block_user(ada, bora))

    assert after_block == after_cancel


def test_block_user_keeps_meeting_of_completed_trade(ada, bora, locked_match):
    meeting = schedule_meeting(ada, bora, locked_match)
    complete_trade(ada, bora, locked_match)

    get_body(block_user(ada, bora))

    assert read_match(bora, locked_match)["meeting"] == meeting


def test_cancel_trade_after_block_succeeds(ada, bora, match):
    get_body(block_user(ada, bora))

    assert get_body(cancel_trade(bora, match))["state"] == "cancelled"


def test_mark_completed_after_block_succeeds(ada, bora, locked_match):
    get_body(block_user(ada, bora))

    assert complete_trade(ada, bora, locked_match)["state"] == "completed"


def test_block_user_repeated_stores_one_block(ada, bora):
    get_body(block_user(ada, bora))
    get_body(block_user(ada, bora))

    assert list_blocked_ids(ada) == [bora.id]


def test_block_user_with_own_id_is_refused(ada):
    assert get_refusal(block_user(ada, ada)) == (403, "forbidden")


def test_block_user_with_unknown_id_is_refused(ada):
    assert get_refusal(ada.put(f"/blocks/{uuid4()}")) == (404, "not_found")


def test_list_blocked_users_returns_newest_first(ada, bora, cem):
    get_body(block_user(ada, bora))
    get_body(block_user(ada, cem))

    assert list_blocked_ids(ada) == [cem.id, bora.id]


def test_list_blocked_users_omits_blocks_by_other_users(ada, bora):
    get_body(block_user(ada, bora))

    assert list_blocked_ids(bora) == []


def test_unblock_user_shows_items_again(ada, bora, publish_item):
    item = publish_item(ada)
    get_body(block_user(ada, bora))

    get_body(unblock_user(ada, bora))

    assert list_feed_ids(bora) == [item["id"]]


def test_unblock_user_emits_writable_match(ada, bora, match, connect_socket):
    get_body(block_user(ada, bora))
    socket = connect_socket(bora)

    get_body(unblock_user(ada, bora))

    assert not socket.wait_for_event("match:update")["readOnly"]


def test_unblock_user_restores_no_request(ada, bora, pending_request):
    get_body(block_user(bora, ada))

    get_body(unblock_user(bora, ada))

    assert read_request(ada, pending_request)["state"] == "declined"


def test_unblock_user_keeps_block_by_other_user(ada, bora, match):
    get_body(block_user(ada, bora))

    get_body(unblock_user(bora, ada))

    assert read_match(bora, match)["readOnly"]


def test_accept_racing_block_is_refused(server, ada, bora, pending_request):
    _, accept_response = run_race(
        server, lambda: block_user(ada, bora), lambda: accept_request(bora, pending_request)
    )

    assert get_refusal(accept_response) == (409, "request_not_pending")
    assert ada.read_results("/chats") == []


def test_block_racing_accept_publishes_new_match_as_read_only(server, ada, bora, pending_request):
    accept_response, _ = run_race(
        server, lambda: accept_request(bora, pending_request), lambda: block_user(ada, bora)
    )

    created_match = get_body(accept_response)
    current_match = read_match(bora, created_match)
    assert current_match["readOnly"]
    assert current_match["revision"] > created_match["revision"]


def test_block_racing_proposal_cancels_new_meeting(server, ada, bora, locked_match):
    proposal_response, _ = run_race(
        server, lambda: propose_meeting(bora, locked_match), lambda: block_user(ada, bora)
    )

    assert proposal_response.is_success
    assert read_match(bora, locked_match)["meeting"] is None
