from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    agree_to_prices,
    cancel_trade,
    mark_completed,
    read_match,
    set_price,
)


def test_agree_racing_price_change_is_stale(server, ada, bora, priced_match):
    _, agreement = run_race(
        server,
        lambda: set_price(bora, priced_match, 2900),
        lambda: agree_to_prices(ada, priced_match, priced_match["priceVersion"]),
    )

    assert get_refusal(agreement) == (409, "price_version_stale")


def test_price_change_racing_locking_agreement_is_refused(server, ada, bora, priced_match):
    get_body(agree_to_prices(bora, priced_match))

    _, price_change = run_race(
        server,
        lambda: agree_to_prices(ada, priced_match, priced_match["priceVersion"]),
        lambda: set_price(bora, priced_match, 2900),
    )

    assert get_refusal(price_change) == (409, "prices_locked")


def test_agree_racing_partner_agreement_locks_prices(server, ada, bora, priced_match):
    version = priced_match["priceVersion"]

    run_race(
        server,
        lambda: agree_to_prices(ada, priced_match, version),
        lambda: agree_to_prices(bora, priced_match, version),
    )

    assert read_match(ada, priced_match)["state"] == "locked"


def test_completion_racing_partner_completion_completes_trade(server, ada, bora, locked_match):
    run_race(
        server,
        lambda: mark_completed(ada, locked_match),
        lambda: mark_completed(bora, locked_match),
    )

    assert read_match(ada, locked_match)["state"] == "completed"


def test_completion_racing_its_duplicate_counts_trade_once(server, ada, bora, locked_match):
    get_body(mark_completed(bora, locked_match))

    _, duplicate = run_race(
        server, lambda: mark_completed(ada, locked_match), lambda: mark_completed(ada, locked_match)
    )

    assert get_body(duplicate)["own"]["user"]["completedTrades"] == 1


def test_cancellation_racing_final_completion_is_refused(server, ada, bora, locked_match):
    get_body(mark_completed(bora, locked_match))

    _, cancellation = run_race(
        server, lambda: mark_completed(ada, locked_match), lambda: cancel_trade(bora, locked_match)
    )

    assert get_refusal(cancellation) == (409, "match_closed")


def test_final_completion_racing_cancellation_is_refused(server, ada, bora, locked_match):
    get_body(mark_completed(bora, locked_match))

    _, completion = run_race(
        server, lambda: cancel_trade(bora, locked_match), lambda: mark_completed(ada, locked_match)
    )

    assert get_refusal(completion) == (409, "match_not_locked")
