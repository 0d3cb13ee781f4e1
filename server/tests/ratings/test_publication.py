"""No test here runs a job: a rating becomes public by its timestamp alone."""

from tests.support.ratings import list_ratings, list_scores, rate_trade, read_match_ratings
from tests.support.responses import get_body


def test_single_rating_is_hidden_everywhere(ada, bora, cem, completed_match):
    get_body(rate_trade(ada, completed_match, 1))

    profile = cem.read(f"/traders/{bora.id}")
    assert (profile["ratingAverage"], profile["scoreCounts"]) == (None, [0, 0, 0, 0, 0])
    assert list_scores(bora, bora) == []
    assert read_match_ratings(bora, completed_match) == {
        "canRate": True,
        "given": None,
        "received": None,
    }


def test_second_rating_publishes_both(ada, bora, cem, completed_match):
    get_body(rate_trade(ada, completed_match, 4, comment="On time."))
    ratings = get_body(rate_trade(bora, completed_match, 5))

    [rating] = list_ratings(cem, bora)
    assert (rating["rater"]["displayName"], rating["comment"]) == ("Ada", "On time.")
    assert ratings["received"] == rating
    assert list_scores(cem, ada) == [5]


def test_single_rating_just_before_14_days_is_hidden(clock, ada, bora, cem, completed_match):
    get_body(rate_trade(ada, completed_match))
    clock.advance(days=14, seconds=-1)

    assert list_scores(cem, bora) == []


def test_single_rating_14_days_after_completion_is_public(clock, ada, bora, cem, completed_match):
    clock.advance(days=10)
    get_body(rate_trade(ada, completed_match, 3))
    clock.advance(days=4)

    assert list_scores(cem, bora) == [3]
    assert bora.read("/me")["ratingAverage"] == 3


def test_rating_given_after_14_days_is_public_at_once(clock, ada, bora, cem, completed_match):
    clock.advance(days=15)
    get_body(rate_trade(ada, completed_match, 3))

    assert list_scores(cem, bora) == [3]


def test_late_second_rating_keeps_publication_time_of_first(clock, ada, bora, completed_match):
    first_rating = get_body(rate_trade(ada, completed_match))["given"]
    clock.advance(days=20)

    ratings = get_body(rate_trade(bora, completed_match))

    assert ratings["received"]["visibleAt"] == first_rating["visibleAt"]
