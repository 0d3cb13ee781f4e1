from tests.support.items import edit_item, get_item_state
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    cancel_trade,
    list_messages,
    mark_completed,
    read_match,
    send_message,
    set_price,
)


def get_item_states(ada, bora, match):
    return get_item_state(ada, match["own"]["item"]), get_item_state(bora, match["partner"]["item"])


def test_mark_completed_before_lock_is_refused(ada, match):
    assert get_refusal(mark_completed(ada, match)) == (409, "match_not_locked")


def test_mark_completed_by_one_user_waits_for_partner(ada, locked_match):
    waiting_match = get_body(mark_completed(ada, locked_match))

    assert (waiting_match["state"], waiting_match["own"]["completed"]) == ("locked", True)


def test_mark_completed_by_both_users_trades_both_items(ada, bora, completed_match):
    assert get_item_states(ada, bora, completed_match) == ("traded", "traded")


def test_mark_completed_repeated_counts_trade_once(ada, bora, completed_match):
    get_body(mark_completed(ada, completed_match))

    assert [user.read("/me")["completedTrades"] for user in (ada, bora)] == [1, 1]


def test_send_message_after_completion_is_accepted(ada, completed_match):
    assert get_body(send_message(ada, completed_match, "Teşekkürler"))["body"] == "Teşekkürler"


def test_cancel_after_lock_reactivates_both_items(ada, bora, locked_match):
    get_body(cancel_trade(bora, locked_match))

    assert get_item_states(ada, bora, locked_match) == ("active", "active")


def test_cancel_with_withdraw_own_item_withdraws_only_that_item(ada, bora, match):
    get_body(cancel_trade(ada, match, withdrawOwnItem=True))

    assert get_item_states(ada, bora, match) == ("withdrawn", "active")


def test_cancel_records_reason_in_chat(ada, bora, match):
    get_body(cancel_trade(ada, match, reason="could_not_meet"))

    [message] = list_messages(bora, match)

    assert message["data"] == {"type": "trade_cancelled", "reason": "could_not_meet"}


def test_cancel_after_completion_is_refused(ada, completed_match):
    assert get_refusal(cancel_trade(ada, completed_match)) == (409, "match_closed")


def test_send_message_after_cancellation_is_refused(ada, bora, match):
    get_body(cancel_trade(ada, match))

    assert get_refusal(send_message(bora, match, "Neden?")) == (409, "chat_read_only")


def test_set_price_after_cancellation_is_refused(ada, bora, match):
    get_body(cancel_trade(ada, match))

    assert get_refusal(set_price(bora, match, 100)) == (409, "chat_read_only")


def test_edit_item_after_cancellation_keeps_match_snapshot(ada, bora, match):
    get_body(cancel_trade(ada, match))
    item = ada.read(f"/items/{match['own']['item']['id']}")

    get_body(edit_item(ada, item, title="Something else"))

    assert read_match(bora, match)["partner"]["item"] == match["own"]["item"]
