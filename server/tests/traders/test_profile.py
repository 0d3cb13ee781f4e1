from uuid import uuid4

import pytest

from tests.support.items import submit_item, withdraw_item
from tests.support.moderation import grant_badge, suspend_user
from tests.support.ratings import rate_trade
from tests.support.responses import get_body, get_refusal
from tests.support.trades import complete_trade, lock_prices
from tests.support.users import ApiUser, create_trader


@pytest.fixture
def exchange_ratings(create_match):
    """Return a function that completes a trade in which `rater` gives `trader` a score."""

    def trade_and_rate_trader(rater, trader, score):
        match = complete_trade(
            rater, trader, lock_prices(rater, trader, create_match(rater, trader))
        )
        get_body(rate_trade(rater, match, score))
        get_body(rate_trade(trader, match))

    return trade_and_rate_trader


def test_get_trader_returns_only_public_fields(server, ada, moderator):
    minor = create_trader(server, "Ece", isMinor=True, district="Kadıköy")
    get_body(grant_badge(moderator, minor))

    assert ada.read(f"/traders/{minor.id}") == {
        "id": minor.id,
        "displayName": "Ece",
        "secureTrader": True,
        "isDeleted": False,
        "cityCode": 34,
        "createdAt": minor.read("/me")["createdAt"],
        "completedTrades": 0,
        "activeItemCount": 0,
        "ratingAverage": None,
        "ratingCount": 0,
        "scoreCounts": [0, 0, 0, 0, 0],
    }


def test_get_trader_with_ratings_summarizes_scores(ada, bora, cem, exchange_ratings):
    exchange_ratings(bora, ada, 5)
    exchange_ratings(cem, ada, 2)

    profile = cem.read(f"/traders/{ada.id}")

    assert (profile["ratingAverage"], profile["scoreCounts"]) == (3.5, [0, 1, 0, 0, 1])
    assert profile["completedTrades"] == 2


def test_list_ratings_pages_newest_first(ada, bora, cem, exchange_ratings):
    exchange_ratings(bora, ada, 5)
    exchange_ratings(cem, ada, 2)

    first_page = cem.read(f"/traders/{ada.id}/ratings", limit=1)
    second_page = cem.read(f"/traders/{ada.id}/ratings", cursor=first_page["nextCursor"])

    assert [rating["score"] for rating in first_page["results"] + second_page["results"]] == [2, 5]


def test_list_items_returns_only_active_items(ada, bora, cem, match, publish_item):
    older_item, newer_item = publish_item(ada), publish_item(ada)
    submit_item(ada)
    publish_item(bora)
    get_body(withdraw_item(ada, publish_item(ada)))

    cards = cem.read_results(f"/traders/{ada.id}/items")

    assert [card["id"] for card in cards] == [newer_item["id"], older_item["id"]]
    assert cem.read(f"/traders/{ada.id}")["activeItemCount"] == 2


def test_list_items_after_auction_end_omits_auction(clock, ada, bora, publish_item):
    publish_item(ada, auctionEndsAt=clock.format_future_time(days=2))
    clock.advance(days=2)

    assert bora.read_results(f"/traders/{ada.id}/items") == []


@pytest.mark.parametrize("suffix", ["", "/items", "/ratings"])
def test_trader_routes_for_hidden_user_are_not_found(ada, bora, hide_user, suffix):
    hide_user(ada, viewer=bora)

    assert get_refusal(bora.get(f"/traders/{ada.id}{suffix}")) == (404, "not_found")


def test_get_trader_before_onboarding_is_not_found(server, ada):
    user = ApiUser(server, f"{uuid4().hex}@example.com")

    assert get_refusal(ada.get(f"/traders/{user.id}")) == (404, "not_found")


def test_get_suspended_trader_as_moderator_succeeds(ada, bora, moderator):
    suspend_user(moderator, bora, ada)

    assert moderator.read(f"/traders/{ada.id}")["displayName"] == "Ada"
