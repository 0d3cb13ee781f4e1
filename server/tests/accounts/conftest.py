import pytest

from tests.support.items import submit_item, upload_photo
from tests.support.meetings import propose_meeting
from tests.support.moderation import open_complaint, warn_user
from tests.support.responses import get_body
from tests.support.safety import block_user
from tests.support.trades import complete_trade, lock_prices, send_message, send_request
from tests.support.users import create_trader, request_code


@pytest.fixture
def zeynep(server, ada, bora, cem, moderator, publish_item, create_match):
    """A user with a record of every kind. Each text that deletion must erase has her name."""
    user = create_trader(server, "Zeynep", district="Kadıköy")
    for trader in (user, ada, bora):
        trader.register_device()

    completed_match = complete_trade(user, ada, lock_prices(user, ada, create_match(user, ada)))
    rating_path = f"/matches/{completed_match['id']}/rating"
    get_body(user.post(rating_path, {"score": 5, "comment": "Thanks from Zeynep"}))
    get_body(ada.post(rating_path, {"score": 4, "comment": "Zeynep was punctual"}))

    open_match = lock_prices(user, bora, create_match(user, bora))
    get_body(send_message(user, open_match, "Merhaba"))
    get_body(send_message(bora, open_match, "Selam"))
    get_body(propose_meeting(user, open_match))

    item, other_item = publish_item(user, description="Ask for Zeynep"), publish_item(ada)
    get_body(send_request(user, item, other_item, note="Zeynep here"))
    get_body(send_request(bora, publish_item(bora), item))
    upload_photo(user, submit_item(user)["id"])

    get_body(user.put(f"/me/saved-items/{other_item['id']}"))
    get_body(user.post("/me/saved-searches", {"query": "Zeynep"}))
    get_body(block_user(user, cem))
    open_complaint(user, cem, text="Asked for a deposit")
    warn_user(moderator, ada, user, note="Be polite, Zeynep")
    request_code(server, user.identifier)
    return user
