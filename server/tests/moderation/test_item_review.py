import pytest

from tests.support.items import (
    approve_item,
    edit_item,
    get_item_state,
    reject_item,
    submit_item,
)
from tests.support.moderation import list_audit_actions
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import read_request
from tests.support.users import create_moderator


@pytest.mark.parametrize(("decide", "state"), [(approve_item, "active"), (reject_item, "rejected")])
def test_review_item_emits_update_to_owner(ada, moderator, connect_socket, decide, state):
    item = submit_item(ada)
    socket = connect_socket(ada)

    get_body(decide(moderator, item))

    update = socket.wait_for_event("item:update")
    assert (update["state"], update["previousState"]) == (state, "pending_review")


@pytest.mark.parametrize("decide", [approve_item, reject_item])
def test_review_item_pushes_title_as_typed(server, ada, moderator, decide):
    ada.register_device()

    get_body(decide(moderator, submit_item(ada, title="<b>x</b> {{name}}")))

    [push] = server.deliver_pushes()
    assert "<b>x</b> {{name}}" in push.title + push.body


def test_approve_own_item_is_refused(moderator):
    response = approve_item(moderator, submit_item(moderator))

    assert get_refusal(response) == (403, "conflict_of_interest")


def test_approve_after_owner_edit_is_refused(ada, moderator):
    item = submit_item(ada)
    get_body(edit_item(ada, item, title="Another camera"))

    assert get_refusal(approve_item(moderator, item)) == (409, "item_revision_stale")


def test_reject_live_item_closes_its_requests(ada, bora, moderator, pending_request):
    [card] = bora.read_results("/me/items")

    get_body(reject_item(moderator, bora.read(f"/items/{card['id']}")))

    assert read_request(ada, pending_request)["state"] == "declined"


def test_reject_records_moderator_owner_item_and_reason(ada, moderator):
    get_body(reject_item(moderator, submit_item(ada, title="Air rifle")))

    [entry] = moderator.read_results("/moderation/audit-log")

    assert (entry["moderator"]["id"], entry["targetUser"]["id"]) == (moderator.id, ada.id)
    assert (entry["action"], entry["itemTitle"], entry["rejectReason"]) == (
        "item_rejected",
        "Air rifle",
        "prohibited",
    )


def test_reject_racing_approve_keeps_first_decision(server, ada, moderator):
    item, other_moderator = submit_item(ada), create_moderator(server)

    _, second_response = run_race(
        server, lambda: approve_item(moderator, item), lambda: reject_item(other_moderator, item)
    )

    assert get_refusal(second_response) == (409, "item_revision_stale")
    assert get_item_state(ada, item) == "active"
    assert list_audit_actions(moderator) == ["item_approved"]
