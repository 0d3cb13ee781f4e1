import pytest

from tests.support.blocks import block_user
from tests.support.races import run_race
from tests.support.ratings import list_ratings, list_scores, rate_trade, read_match_ratings
from tests.support.responses import get_body, get_refusal
from tests.support.trades import cancel_trade, mark_completed
from tests.support.users import delete_account


def test_rate_completed_trade_returns_given_rating(ada, completed_match):
    ratings = get_body(rate_trade(ada, completed_match, 4, comment="  On time <b>.\n"))

    assert (ratings["given"]["score"], ratings["given"]["comment"]) == (4, "On time <b>.")
    assert ratings["canRate"] is False


def test_rate_with_blank_comment_stores_no_comment(ada, completed_match):
    assert get_body(rate_trade(ada, completed_match, comment=" "))["given"]["comment"] is None


def test_rate_with_300_code_points_is_accepted(ada, completed_match):
    ratings = get_body(rate_trade(ada, completed_match, comment="🙂" * 300))

    assert ratings["given"]["comment"] == "🙂" * 300


@pytest.mark.parametrize(
    "fields", [{"score": 0}, {"score": 6}, {"score": 4.5}, {"score": "5"}, {"comment": "a" * 301}]
)
def test_rate_with_invalid_field_is_refused(ada, completed_match, fields):
    assert get_refusal(rate_trade(ada, completed_match, **fields)) == (422, "validation_failed")


def test_rate_after_only_one_completion_is_refused(ada, locked_match):
    get_body(mark_completed(ada, locked_match))

    assert read_match_ratings(ada, locked_match)["canRate"] is False
    assert get_refusal(rate_trade(ada, locked_match)) == (409, "match_not_completed")


def test_rate_cancelled_trade_is_refused(ada, match):
    get_body(cancel_trade(ada, match))

    assert get_refusal(rate_trade(ada, match)) == (409, "match_not_completed")


def test_rate_twice_keeps_first_score(ada, completed_match):
    get_body(rate_trade(ada, completed_match, 5))

    assert get_refusal(rate_trade(ada, completed_match, 1)) == (409, "already_rated")
    assert read_match_ratings(ada, completed_match)["given"]["score"] == 5


def test_rating_routes_for_outsider_are_not_found(cem, completed_match):
    assert get_refusal(rate_trade(cem, completed_match)) == (404, "not_found")
    assert get_refusal(cem.get(f"/matches/{completed_match['id']}/rating")) == (404, "not_found")


def test_rate_deleted_partner_is_refused(ada, bora, completed_match):
    delete_account(bora)

    assert read_match_ratings(ada, completed_match)["canRate"] is False
    assert get_refusal(rate_trade(ada, completed_match)) == (404, "not_found")


def test_rate_after_partner_blocks_rater_counts(clock, ada, bora, cem, completed_match):
    get_body(block_user(bora, ada))
    get_body(rate_trade(ada, completed_match, 1))
    clock.advance(days=14)

    assert list_scores(cem, bora) == [1]


def test_rate_notifies_partner_without_score(server, ada, bora, completed_match):
    bora.register_device()
    get_body(rate_trade(ada, completed_match, 1))

    [push] = server.deliver_pushes()
    assert (push.title, push.body) == ("Ada", "Rated your trade.")
    assert push.data == {"path": f"chats/{completed_match['id']}"}


def test_rate_across_block_sends_no_push(server, ada, bora, completed_match):
    get_body(block_user(bora, ada))
    bora.register_device()
    get_body(rate_trade(ada, completed_match))

    assert server.deliver_pushes() == []


def test_rate_racing_own_rating_stores_one(server, ada, completed_match):
    _, second_response = run_race(
        server, lambda: rate_trade(ada, completed_match), lambda: rate_trade(ada, completed_match)
    )

    assert get_refusal(second_response) == (409, "already_rated")


def test_rate_racing_partner_rating_publishes_both(server, ada, bora, cem, completed_match):
    run_race(
        server, lambda: rate_trade(ada, completed_match), lambda: rate_trade(bora, completed_match)
    )

    assert (list_scores(cem, ada), list_scores(cem, bora)) == ([5], [5])


def test_list_ratings_of_hidden_rater_shows_only_score(ada, bora, cem, completed_match, hide_user):
    get_body(rate_trade(ada, completed_match, 2, comment="Late."))
    get_body(rate_trade(bora, completed_match))

    hide_user(ada, viewer=cem)

    [rating] = list_ratings(cem, bora)
    assert (rating["score"], rating["rater"], rating["comment"]) == (2, None, None)
