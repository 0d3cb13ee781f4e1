import pytest

from tests.support.items import get_item_state, submit_item
from tests.support.moderation import (
    grant_badge,
    lift_suspension,
    list_audit_actions,
    open_complaint,
    resolve_complaint,
    suspend_user,
    warn_user,
)
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import accept_request, read_match, read_request
from tests.support.users import create_moderator, delete_account


def acknowledge_warning(user, warning):
    return user.post(f"/me/warnings/{warning['id']}/acknowledgement")


def test_warn_emits_reason_and_note_to_target(ada, bora, moderator, connect_socket):
    socket = connect_socket(bora)

    warn_user(moderator, ada, bora, reason="abusive", note="Be polite.")

    warning = socket.wait_for_event("user:update")["warning"]
    assert (warning["reason"], warning["note"]) == ("abusive", "Be polite.")


@pytest.mark.parametrize("decision", ["warn", "suspend"])
def test_sanction_reveals_nothing_of_complaint_to_target(ada, bora, moderator, decision):
    complaint = open_complaint(ada, bora, text="We met in Moda")

    get_body(resolve_complaint(moderator, complaint, decision))

    account = bora.get("/me").text
    assert not any(secret in account for secret in (ada.id, complaint["id"], "Ada", "Moda"))


def test_acknowledge_warning_clears_it(ada, bora, moderator):
    warn_user(moderator, ada, bora)

    get_body(acknowledge_warning(bora, bora.read("/me")["warning"]))

    assert bora.read("/me")["warning"] is None


def test_acknowledge_first_warning_shows_second(ada, bora, moderator):
    warn_user(moderator, ada, bora, note="First")
    warn_user(moderator, ada, bora, note="Second")

    account = get_body(acknowledge_warning(bora, bora.read("/me")["warning"]))

    assert account["warning"]["note"] == "Second"


def test_suspend_refuses_next_request(ada, bora, moderator):
    suspend_user(moderator, ada, bora)

    assert get_refusal(bora.get("/items")) == (403, "account_suspended")


def test_suspend_leaves_reason_readable(ada, bora, moderator):
    suspend_user(moderator, ada, bora, reason="fake", note="Counterfeit goods.")

    suspension = bora.read("/me")["suspension"]

    assert (suspension["reason"], suspension["note"]) == ("fake", "Counterfeit goods.")


def test_suspend_emits_account(ada, bora, moderator, connect_socket):
    socket = connect_socket(bora)

    suspend_user(moderator, ada, bora)

    assert socket.wait_for_event("user:update")["status"] == "suspended"


def test_suspend_closes_socket(ada, bora, moderator, connect_socket):
    socket = connect_socket(bora)

    suspend_user(moderator, ada, bora)

    socket.wait_for_disconnect()
    assert not socket.client.connected


def test_suspend_cancels_match(ada, bora, moderator, locked_match):
    suspend_user(moderator, ada, bora)

    assert read_match(ada, locked_match)["state"] == "cancelled"


def test_suspend_reactivates_only_partners_item(ada, bora, moderator, locked_match):
    suspend_user(moderator, ada, bora)

    assert get_item_state(ada, locked_match["own"]["item"]) == "active"
    assert get_item_state(moderator, locked_match["partner"]["item"]) == "withdrawn"


@pytest.mark.usefixtures("match")
def test_suspend_pushes_neutral_cancellation_to_partner(server, ada, bora, moderator):
    ada.register_device()

    suspend_user(moderator, ada, bora)

    assert [push.title for push in server.deliver_pushes()] == ["Trade cancelled"]


def test_suspend_withdraws_live_and_pending_items(ada, bora, moderator, publish_item):
    items = [publish_item(bora), submit_item(bora)]

    suspend_user(moderator, ada, bora)

    assert [get_item_state(moderator, item) for item in items] == ["withdrawn", "withdrawn"]


def test_suspend_closes_pending_requests(ada, bora, moderator, pending_request):
    suspend_user(moderator, ada, bora)

    assert read_request(ada, pending_request)["closeReason"] == "item_unavailable"


def test_suspend_removes_badge(ada, bora, moderator):
    get_body(grant_badge(moderator, bora))

    suspend_user(moderator, ada, bora)

    assert bora.read("/me")["secureTrader"] is False


def test_suspend_racing_suspend_keeps_first_reason(server, ada, bora, cem, moderator):
    first_complaint, second_complaint = open_complaint(ada, bora), open_complaint(cem, bora)
    other_moderator = create_moderator(server)

    _, second_response = run_race(
        server,
        lambda: resolve_complaint(moderator, first_complaint, "suspend", reason="fake"),
        lambda: resolve_complaint(other_moderator, second_complaint, "suspend", reason="scam"),
    )

    assert second_response.status_code == 204
    [entry] = moderator.read_results("/moderation/suspended-users")
    assert entry["suspension"]["reason"] == "fake"


def test_suspend_racing_accept_cancels_new_match(server, ada, bora, moderator, pending_request):
    complaint = open_complaint(bora, ada)

    accept_response, _ = run_race(
        server,
        lambda: accept_request(bora, pending_request),
        lambda: resolve_complaint(moderator, complaint, "suspend"),
    )

    assert read_match(bora, get_body(accept_response))["state"] == "cancelled"


def test_suspend_deleted_user_stores_no_note(ada, bora, moderator):
    complaint = open_complaint(ada, bora)
    delete_account(bora)

    get_body(resolve_complaint(moderator, complaint, "suspend", note="Bora asked for money."))

    [entry] = moderator.read_results("/moderation/suspended-users")
    assert entry["suspension"]["note"] is None


def test_lift_suspension_restores_account(ada, bora, moderator):
    suspend_user(moderator, ada, bora)

    get_body(lift_suspension(moderator, bora))

    account = bora.read("/me")
    assert (account["status"], account["suspension"]) == ("active", None)
    assert moderator.read_results("/moderation/suspended-users") == []


def test_lift_suspension_records_action(ada, bora, moderator):
    suspend_user(moderator, ada, bora)

    get_body(lift_suspension(moderator, bora))

    assert list_audit_actions(moderator)[0] == "suspension_lifted"


def test_lift_suspension_keeps_items_withdrawn(ada, bora, moderator, publish_item):
    item = publish_item(bora)
    suspend_user(moderator, ada, bora)

    get_body(lift_suspension(moderator, bora))

    assert get_item_state(bora, item) == "withdrawn"


def test_lift_suspension_of_active_user_is_refused(ada, moderator):
    assert get_refusal(lift_suspension(moderator, ada)) == (409, "user_not_suspended")


def test_suspend_emits_completed_chat_as_read_only(
    ada, bora, moderator, completed_match, connect_socket
):
    socket = connect_socket(ada)

    suspend_user(moderator, ada, bora)

    assert socket.wait_for_event("match:update")["readOnly"]


def test_lift_suspension_emits_completed_chat_as_writable(
    ada, bora, moderator, completed_match, connect_socket
):
    suspend_user(moderator, ada, bora)
    socket = connect_socket(ada)

    get_body(lift_suspension(moderator, bora))

    assert not socket.wait_for_event("match:update")["readOnly"]
