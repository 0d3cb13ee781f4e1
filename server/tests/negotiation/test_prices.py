import pytest

from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    agree_to_prices,
    list_messages,
    read_match,
    set_price,
    undo_agreement,
)


@pytest.mark.parametrize("price", ["5.000", "5000", True, 12.5, 0, -1, 10_000_001, None])
def test_set_price_invalid_value_is_refused(ada, match, price):
    assert get_refusal(set_price(ada, match, price)) == (422, "validation_failed")


@pytest.mark.parametrize("price", [1, 10_000_000])
def test_set_price_at_limit_is_stored_although_outside_band(ada, match, price):
    assert get_body(set_price(ada, match, price))["own"]["price"] == price


def test_set_price_without_partner_price_has_no_difference(ada, match):
    assert get_body(set_price(ada, match, 3000))["priceDifference"] is None


def test_set_price_equal_to_partner_price_is_even_trade(ada, priced_match):
    assert get_body(set_price(ada, priced_match, 2200))["priceDifference"] == 0


def test_set_price_increments_price_version(ada, priced_match):
    changed_match = get_body(set_price(ada, priced_match, 2900))

    assert changed_match["priceVersion"] == priced_match["priceVersion"] + 1


def test_set_price_records_previous_and_new_price_in_chat(ada, bora, priced_match):
    get_body(set_price(ada, priced_match, 2900))

    message = list_messages(bora, priced_match)[-1]

    assert message["kind"] == "price"
    assert message["data"] == {"type": "price_changed", "previousPrice": 3000, "price": 2900}


def test_set_price_unchanged_changes_nothing(ada, priced_match):
    agreed_match = get_body(agree_to_prices(ada, priced_match))

    assert get_body(set_price(ada, priced_match, 3000)) == agreed_match


def test_agree_without_both_prices_is_refused(ada, match):
    get_body(set_price(ada, match, 3000))

    assert get_refusal(agree_to_prices(ada, match)) == (409, "prices_missing")


def test_agree_to_stale_version_agrees_to_nothing(ada, bora, priced_match):
    get_body(set_price(bora, priced_match, 2900))

    response = agree_to_prices(ada, priced_match, priced_match["priceVersion"])

    assert get_refusal(response) == (409, "price_version_stale")
    assert not read_match(ada, priced_match)["own"]["agreed"]


def test_agree_by_one_user_does_not_lock(ada, priced_match):
    assert get_body(agree_to_prices(ada, priced_match))["lockedAt"] is None


def test_agree_by_both_users_stamps_lock(locked_match):
    assert locked_match["state"] == "locked"
    assert locked_match["lockedAt"] is not None


def test_agree_repeated_after_lock_changes_nothing(ada, locked_match):
    assert get_body(agree_to_prices(ada, locked_match)) == locked_match


def test_undo_agreement_before_lock_clears_flag(ada, priced_match):
    get_body(agree_to_prices(ada, priced_match))

    assert not get_body(undo_agreement(ada, priced_match))["own"]["agreed"]


def test_undo_agreement_after_lock_is_refused(ada, locked_match):
    assert get_refusal(undo_agreement(ada, locked_match)) == (409, "prices_locked")
