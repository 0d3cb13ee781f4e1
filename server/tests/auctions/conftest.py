import pytest

from tests.support.responses import get_body
from tests.support.trades import send_request


@pytest.fixture
def auction(clock, bora, publish_item):
    """Bora's auction, which ends in 10 days."""
    return publish_item(bora, title="Sofa", auctionEndsAt=clock.format_future_time(days=10))


@pytest.fixture
def make_offer(auction, publish_item):
    """Return a function that offers a new item of `bidder` on the auction."""
    return lambda bidder: get_body(send_request(bidder, publish_item(bidder), auction))


@pytest.fixture
def offer(ada, make_offer):
    return make_offer(ada)
