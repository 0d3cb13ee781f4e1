"""The notifications of a 10-day auction."""

import pytest

from denkas.auctions.jobs import announce_auction_ends, expire_auctions, send_choice_reminders
from tests.support.items import relist_item
from tests.support.responses import get_body
from tests.support.trades import accept_request


@pytest.fixture
def run_jobs(server, ada, bora):
    """Return a function that runs the auction jobs and returns each user's new push titles."""
    name_by_token = {ada.register_device(): "ada", bora.register_device(): "bora"}

    def run_and_read_titles():
        server.execute_sql("DELETE FROM pending_pushes")
        for job in (announce_auction_ends, send_choice_reminders, expire_auctions):
            server.run_job(job)
        return sorted((name_by_token[push.token], push.title) for push in server.deliver_pushes())

    return run_and_read_titles


def relist_auction(clock, owner, auction):
    return get_body(relist_item(owner, auction, auctionEndsAt=clock.format_future_time(days=2)))


def test_jobs_before_end_send_nothing(clock, offer, run_jobs):
    clock.advance(days=10, seconds=-1)

    assert run_jobs() == []


def test_jobs_at_end_notify_owner_and_bidder(clock, offer, run_jobs):
    clock.advance(days=10)

    assert run_jobs() == [("ada", "The auction has ended"), ("bora", "Your auction has ended")]


def test_jobs_at_end_without_offers_notify_owner(clock, auction, run_jobs):
    clock.advance(days=10)

    assert run_jobs() == [("bora", "Your auction ended without offers")]


def test_jobs_12_hours_before_expiry_remind_owner(clock, offer, run_jobs):
    clock.advance(days=10)
    run_jobs()
    clock.advance(hours=36)

    assert run_jobs() == [("bora", "Your offers expire soon")]


def test_jobs_12_hours_before_expiry_without_offers_send_nothing(clock, auction, run_jobs):
    clock.advance(days=10)
    run_jobs()
    clock.advance(hours=36)

    assert run_jobs() == []


def test_jobs_at_expiry_notify_owner_and_bidder(clock, offer, run_jobs):
    clock.advance(days=12)

    assert run_jobs() == [("ada", "Your offer has expired"), ("bora", "Your auction has closed")]


def test_jobs_at_expiry_store_states_and_choose_nothing(server, clock, auction, offer, run_jobs):
    clock.advance(days=12)

    run_jobs()

    assert server.execute_sql(
        "SELECT items.state AS item_state, trade_requests.state AS offer_state"
        " FROM trade_requests JOIN items ON items.id = target_item_id"
    ) == [{"item_state": "withdrawn", "offer_state": "expired"}]


@pytest.mark.parametrize("day_count", [10, 11.5, 12])
def test_repeated_jobs_send_nothing(clock, offer, run_jobs, day_count):
    clock.advance(days=day_count)
    run_jobs()

    assert run_jobs() == []


def test_jobs_after_early_choice_send_nothing(clock, bora, offer, run_jobs):
    get_body(accept_request(bora, offer))
    clock.advance(days=10)

    assert run_jobs() == []


def test_jobs_announce_end_of_relisted_auction_again(clock, bora, auction, run_jobs):
    clock.advance(days=10)
    run_jobs()
    clock.advance(days=2)
    relist_auction(clock, bora, auction)
    clock.advance(days=2)

    assert run_jobs() == [("bora", "Your auction ended without offers")]


def test_relisting_notifies_bidder_whose_offer_expired(
    server, clock, bora, auction, offer, run_jobs
):
    clock.advance(days=12)
    run_jobs()

    relist_auction(clock, bora, auction)

    assert [push.title for push in server.deliver_pushes()] == ["The auction is live again"]
