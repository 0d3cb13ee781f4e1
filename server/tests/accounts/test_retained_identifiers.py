import pytest

from tests.support.codes import post_verification
from tests.support.moderation import (
    lift_suspension,
    open_complaint,
    read_complaint,
    resolve_complaint,
    suspend_user,
)
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.users import ApiUser, delete_account, request_code


@pytest.fixture
def complaint(ada, bora):
    """An open complaint about Ada, who has deleted her account since."""
    complaint = open_complaint(bora, ada)
    delete_account(ada)
    return complaint


def count_hashes(server):
    return len(server.execute_sql("SELECT 1 FROM retained_identifiers"))


def attempt_sign_in(server, user):
    return post_verification(server, request_code(server, user.identifier), user.identifier)


def test_delete_in_good_standing_keeps_no_hash(server, ada):
    delete_account(ada)

    assert count_hashes(server) == 0


def test_delete_while_suspended_refuses_identifier(server, ada, bora, moderator):
    suspend_user(moderator, bora, ada)

    delete_account(ada)

    assert get_refusal(attempt_sign_in(server, ada)) == (403, "account_suspended")


def test_delete_racing_suspension_refuses_identifier(server, ada, bora, moderator):
    complaint = open_complaint(bora, ada)

    run_race(
        server,
        lambda: resolve_complaint(moderator, complaint, "suspend"),
        lambda: ada.delete("/me"),
    )

    assert get_refusal(attempt_sign_in(server, ada)) == (403, "account_suspended")


def test_lift_suspension_of_deleted_user_releases_identifier(server, ada, bora, moderator):
    suspend_user(moderator, bora, ada)
    delete_account(ada)

    get_body(lift_suspension(moderator, ada))

    assert count_hashes(server) == 0
    assert attempt_sign_in(server, ada).status_code == 200


def test_delete_with_open_complaint_keeps_hash(server, complaint):
    assert count_hashes(server) == 1


def test_delete_with_open_complaint_allows_new_account(server, ada, complaint):
    assert attempt_sign_in(server, ada).status_code == 200


@pytest.mark.parametrize("decision", ["dismiss", "warn"])
def test_resolve_last_complaint_releases_hash(server, moderator, complaint, decision):
    get_body(resolve_complaint(moderator, complaint, decision))

    assert count_hashes(server) == 0


def test_resolve_one_of_two_complaints_keeps_hash(server, ada, bora, cem, moderator):
    first_complaint = open_complaint(bora, ada)
    open_complaint(cem, ada)
    delete_account(ada)

    get_body(resolve_complaint(moderator, first_complaint, "dismiss"))

    assert count_hashes(server) == 1


def test_suspend_after_deletion_refuses_identifier(server, ada, moderator, complaint):
    get_body(resolve_complaint(moderator, complaint, "suspend"))

    assert get_refusal(attempt_sign_in(server, ada)) == (403, "account_suspended")


def test_suspend_after_deletion_reaches_new_account(server, ada, moderator, complaint):
    new_account = ApiUser(server, ada.identifier)

    get_body(resolve_complaint(moderator, complaint, "suspend"))

    assert new_account.read("/me")["status"] == "suspended"


def test_delete_keeps_complaint_copy_of_listing(ada, bora, moderator, publish_item):
    item = publish_item(ada, description="Send a deposit")
    complaint = open_complaint(bora, ada, itemId=item["id"])

    delete_account(ada)

    assert "Send a deposit" in read_complaint(moderator, complaint)["reportedText"]
