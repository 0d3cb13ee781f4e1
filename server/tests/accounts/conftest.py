import pytest

from tests.support.blocks import block_user
from tests.support.items import submit_item, upload_photo
from tests.support.meetings import propose_meeting
from tests.support.moderation import open_complaint, warn_user
from tests.support.ratings import rate_trade
from tests.support.responses import get_body
from tests.support.saved import save_item, save_search
from tests.support.trades import complete_trade, lock_prices, send_message, send_request
from tests.support.users import create_trader, request_code


@pytest.fixture
def zeynep(server, ada, bora, cem, moderator, publish_item, create_match):
    """A user with a record of every kind. Each text that deletion must erase has her name."""
    user = create_trader(server, "Zeynep", district="Kadıköy")
    for trader in (user, ada, bora):
        trader.register_device()

    completed_match = complete_trade(user, ada, lock_prices(user, ada, create_match(user, ada)))
    get_body(rate_trade(user, completed_match, 5, comment="Thanks from Zeynep"))
    get_body(rate_trade(ada, completed_match, 4, comment="Zeynep was punctual"))

    open_match = lock_prices(user, bora, create_match(user, bora))
    get_body(send_message(user, open_match, "Merhaba"))
    get_body(send_message(bora, open_match, "Selam"))
    get_body(propose_meeting(user, open_match))

    item, other_item = publish_item(user, description="Ask for Zeynep"), publish_item(ada)
    get_body(send_request(user, item, other_item, note="Zeynep here"))
    get_body(send_request(bora, publish_item(bora), item))
    upload_photo(user, submit_item(user)["id"])

    get_body(save_item(user, other_item))
    get_body(save_search(user, query="Zeynep"))
    get_body(block_user(user, cem))
    open_complaint(user, cem, text="Asked for a deposit")
    warn_user(moderator, ada, user, note="Be polite, Zeynep")
    request_code(server, user.identifier)
    return user
