"""Random sequences of trade operations, checked against what each user has asked for."""

from collections import Counter
from dataclasses import dataclass, field
from itertools import permutations

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support import trades
from tests.support.items import approve_item, submit_item
from tests.support.responses import get_body
from tests.support.users import create_moderator, create_trader

USER_COUNT = 3
# Random steps alone seldom get as far as a lock, so a run starts from each of these.
STAGES = ["requested", "matched", "priced", "locked", "half_completed", "completed"]
# Selects a request or match, counting back from the newest.
ages = st.integers(0, 2)
side_indexes = st.integers(0, 1)


@dataclass
class Trade:
    match: dict
    users: tuple
    # The pair of prices to which each side last agreed.
    agreed_prices: dict = field(default_factory=dict)

    def read_views(self):
        return [trades.read_match(user, self.match) for user in self.users]


def is_applied(response):
    """A trade rule may refuse any step, but nothing else may go wrong."""
    assert response.status_code in (200, 409), response.text
    return response.is_success


def select_by_age(values, age):
    return values[-1 - age % len(values)]


class TradeMachine(RuleBasedStateMachine):
    def __init__(self, server, first_stage):
        super().__init__()
        server.reset()
        moderator = create_moderator(server)
        self.users = [create_trader(server, f"User {index}") for index in range(USER_COUNT)]
        self.items = [get_body(approve_item(moderator, submit_item(user))) for user in self.users]
        self.requests = []
        self.trades = []
        self._advance_first_trade(first_stage)

    def _advance_first_trade(self, stage):
        steps = [
            lambda: self.send_request((0, 1)),
            lambda: self.accept_request(0),
            lambda: self.set_prices(0, (1, 2)),
            lambda: self.agree_to_prices(0, (0, 1), is_stale=False),
            lambda: self.mark_completed(0, (0,)),
            lambda: self.mark_completed(0, (1,)),
        ]
        self.send_request((0, 2))
        for step in steps[: STAGES.index(stage) + 1]:
            step()

    @rule(indexes=st.sampled_from(list(permutations(range(USER_COUNT), 2))))
    def send_request(self, indexes):
        sender, recipient = (self.users[index] for index in indexes)
        response = trades.send_request(sender, *(self.items[index] for index in indexes))
        if is_applied(response):
            self.requests.append((response.json(), sender, recipient))

    @precondition(lambda self: self.requests)
    @rule(age=ages)
    def accept_request(self, age):
        request, sender, recipient = select_by_age(self.requests, age)
        response = trades.accept_request(recipient, request)
        if is_applied(response):
            self.trades.append(Trade(response.json(), (sender, recipient)))

    @precondition(lambda self: self.trades)
    @rule(age=ages, prices=st.tuples(st.integers(1, 3), st.integers(1, 3)))
    def set_prices(self, age, prices):
        trade = select_by_age(self.trades, age)
        for user, price in zip(trade.users, prices, strict=True):
            is_applied(trades.set_price(user, trade.match, price))

    @precondition(lambda self: self.trades)
    @rule(age=ages, sides=st.sampled_from([(0, 1), (1, 0), (0,), (1,)]), is_stale=st.booleans())
    def agree_to_prices(self, age, sides, is_stale):
        trade = select_by_age(self.trades, age)
        for side in sides:
            view = trade.read_views()[0]
            version = view["priceVersion"] - is_stale
            if is_applied(trades.agree_to_prices(trade.users[side], trade.match, version)):
                assert not is_stale
                trade.agreed_prices[side] = (view["own"]["price"], view["partner"]["price"])

    @precondition(lambda self: self.trades)
    @rule(age=ages, side=side_indexes)
    def undo_agreement(self, age, side):
        trade = select_by_age(self.trades, age)
        if is_applied(trades.undo_agreement(trade.users[side], trade.match)):
            trade.agreed_prices.pop(side, None)

    @precondition(lambda self: self.trades)
    @rule(age=ages, sides=st.sampled_from([(0, 1), (1, 0), (0,), (1,)]))
    def mark_completed(self, age, sides):
        trade = select_by_age(self.trades, age)
        for side in sides:
            is_applied(trades.mark_completed(trade.users[side], trade.match))

    @precondition(lambda self: self.trades)
    @rule(age=ages, side=side_indexes)
    def cancel_trade(self, age, side):
        trade = select_by_age(self.trades, age)
        is_applied(trades.cancel_trade(trade.users[side], trade.match))

    @invariant()
    def check_all_trades(self):
        views_by_trade = [(trade, trade.read_views()) for trade in self.trades]
        views = [view for _, trade_views in views_by_trade for view in trade_views]
        check_item_is_in_at_most_one_open_match(views)
        check_trade_counts_equal_completed_matches(views)
        for trade, trade_views in views_by_trade:
            check_differences_sum_to_zero(trade_views)
            check_lock_holds_agreed_prices(trade, trade_views[0])


def check_item_is_in_at_most_one_open_match(views):
    item_ids = [view["own"]["item"]["id"] for view in views if view["state"] != "cancelled"]
    assert len(item_ids) == len(set(item_ids))


def check_trade_counts_equal_completed_matches(views):
    counts = Counter(view["own"]["user"]["id"] for view in views if view["state"] == "completed")
    for view in views:
        assert view["own"]["user"]["completedTrades"] == counts[view["own"]["user"]["id"]]


def check_differences_sum_to_zero(trade_views):
    first, second = (view["priceDifference"] for view in trade_views)
    assert first is second is None or first + second == 0


def check_lock_holds_agreed_prices(trade, view):
    if view["lockedAt"] is not None:
        prices = (view["own"]["price"], view["partner"]["price"])
        assert trade.agreed_prices == {0: prices, 1: prices}


@pytest.mark.parametrize("first_stage", STAGES)
def test_random_trade_operations_keep_invariants(server, first_stage):
    run_state_machine_as_test(
        lambda: TradeMachine(server, first_stage),
        settings=settings(
            max_examples=6, stateful_step_count=20, suppress_health_check=list(HealthCheck)
        ),
    )
