import pytest

from tests.support.moderation import (
    grant_badge,
    list_audit_actions,
    open_complaint,
    resolve_complaint,
    suspend_user,
    warn_user,
)
from tests.support.responses import get_body, get_refusal
from tests.support.trades import complete_trade, lock_prices
from tests.support.users import create_trader


@pytest.fixture
def complete_five_trades(server, create_match):
    """Return a function that completes five trades of a user with `partner_count` partners."""

    def complete_five_trades(user, partner_count):
        partners = [create_trader(server, "Partner") for _ in range(partner_count)]
        for index in range(5):
            partner = partners[index % partner_count]
            # Alternates the user between side A and side B of the match.
            match = create_match(user, partner) if index % 2 else create_match(partner, user)
            complete_trade(user, partner, lock_prices(user, partner, match))

    return complete_five_trades


def remove_badge(moderator, user):
    return moderator.delete(f"/moderation/users/{user.id}/badge")


def list_candidate_ids(moderator):
    return [entry["user"]["id"] for entry in moderator.read_results("/moderation/badge-candidates")]


def test_list_candidates_includes_five_partners_despite_dismissed_complaint(
    ada, bora, moderator, complete_five_trades
):
    complete_five_trades(ada, partner_count=5)
    get_body(resolve_complaint(moderator, open_complaint(bora, ada), "dismiss"))

    assert list_candidate_ids(moderator) == [ada.id]


def test_list_candidates_omits_repeated_partner(ada, moderator, complete_five_trades):
    complete_five_trades(ada, partner_count=4)

    assert list_candidate_ids(moderator) == []


def test_list_candidates_omits_upheld_complaint(ada, bora, moderator, complete_five_trades):
    complete_five_trades(ada, partner_count=5)
    warn_user(moderator, bora, ada)

    assert list_candidate_ids(moderator) == []


def test_list_candidates_omits_badge_holder(ada, moderator, complete_five_trades):
    complete_five_trades(ada, partner_count=5)
    get_body(grant_badge(moderator, ada))

    assert list_candidate_ids(moderator) == []


def test_grant_badge_emits_account_to_user(ada, moderator, connect_socket):
    socket = connect_socket(ada)

    get_body(grant_badge(moderator, ada))

    assert socket.wait_for_event("user:update")["secureTrader"] is True


def test_grant_badge_twice_records_one_action(ada, moderator):
    get_body(grant_badge(moderator, ada))
    get_body(grant_badge(moderator, ada))

    assert list_audit_actions(moderator) == ["badge_granted"]


def test_grant_badge_to_self_is_refused(moderator):
    assert get_refusal(grant_badge(moderator, moderator)) == (403, "conflict_of_interest")


def test_grant_badge_to_suspended_user_is_refused(ada, bora, moderator):
    suspend_user(moderator, ada, bora)

    assert get_refusal(grant_badge(moderator, bora)) == (409, "user_not_active")


def test_remove_badge_clears_it(ada, moderator):
    get_body(grant_badge(moderator, ada))

    get_body(remove_badge(moderator, ada))

    assert ada.read("/me")["secureTrader"] is False


def test_remove_badge_records_action(ada, moderator):
    get_body(grant_badge(moderator, ada))

    get_body(remove_badge(moderator, ada))

    assert list_audit_actions(moderator)[0] == "badge_removed"
