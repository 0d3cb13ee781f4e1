from tests.support.responses import get_body
from tests.support.trades import cancel_trade


def test_trade_history_separates_completed_from_cancelled(ada, cem, completed_match, create_match):
    cancelled_match = get_body(cancel_trade(ada, create_match(ada, cem)))
    create_match(ada, cem)

    assert ada.read_results("/me/trades", state="completed") == [completed_match]
    assert ada.read_results("/me/trades", state="cancelled") == [cancelled_match]


def test_trade_history_excludes_other_users_trades(cem, completed_match):
    assert cem.read_results("/me/trades", state="completed") == []


def test_trade_history_pages_by_most_recent_close(ada, bora, create_match):
    older_match, newer_match = create_match(ada, bora), create_match(ada, bora)
    get_body(cancel_trade(ada, newer_match))
    get_body(cancel_trade(ada, older_match))

    page = ada.read("/me/trades", state="cancelled", limit=1)
    next_results = ada.read_results("/me/trades", state="cancelled", cursor=page["nextCursor"])

    ids = [match["id"] for match in page["results"] + next_results]
    assert ids == [older_match["id"], newer_match["id"]]
