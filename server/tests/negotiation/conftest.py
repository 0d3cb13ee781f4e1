import pytest

from tests.support.responses import get_body
from tests.support.trades import set_price


@pytest.fixture
def priced_match(ada, bora, match):
    """Ada asks 3,000 TL and Bora 2,200 TL; nobody has agreed."""
    get_body(set_price(bora, match, 2200))
    return get_body(set_price(ada, match, 3000))
