"""The real resources and the valid request bodies behind `expected_statuses.txt`."""

from uuid import uuid4

from tests.support.items import build_form, create_jpeg, submit_item, withdraw_item
from tests.support.meetings import propose_meeting
from tests.support.moderation import open_complaint, warn_user
from tests.support.ratings import rate_trade
from tests.support.responses import get_body
from tests.support.trades import complete_trade, lock_prices, send_request
from tests.support.users import ONBOARDING


def create_resources(owner, partner, moderator, publish_item, create_match):
    """Return the resources of `owner` and `partner`, by their placeholder in the table."""
    live_item, offered_item = publish_item(owner), publish_item(partner)
    pending_item = submit_item(owner)
    open_match = create_match(owner, partner)
    locked_match = lock_prices(owner, partner, create_match(owner, partner))
    completed_match = complete_trade(
        owner, partner, lock_prices(owner, partner, create_match(owner, partner))
    )
    warn_user(moderator, partner, owner)
    auction_end = owner.server.clock.format_future_time(days=3)
    return {
        "user": {"id": owner.id},
        "category": {"id": "books"},
        "size": {"id": "full"},
        "new_item": {"id": str(uuid4())},
        "live_item": live_item,
        "offered_item": offered_item,
        "pending_item": pending_item,
        "withdrawn_item": get_body(withdraw_item(owner, publish_item(owner))),
        "auction": publish_item(owner, auctionEndsAt=auction_end),
        "approved_photo": {"id": live_item["photoKeys"][0]},
        "unapproved_photo": {"id": pending_item["photoKeys"][0]},
        "request": get_body(send_request(partner, offered_item, live_item)),
        "open_match": open_match,
        "locked_match": locked_match,
        "completed_match": completed_match,
        "meeting": get_body(propose_meeting(owner, locked_match)),
        "rating": get_body(rate_trade(owner, completed_match, comment="Rude"))["given"],
        "saved_search": get_body(owner.post("/me/saved-searches", {"query": "bicycle"})),
        "warning": owner.read("/me")["warning"],
        "chat_complaint": open_complaint(partner, owner, matchId=open_match["id"]),
        "item_complaint": open_complaint(partner, owner, itemId=live_item["id"]),
        "user_complaint": open_complaint(partner, owner),
    }


def build_request_options(resources, category_ids):
    """Return the `httpx` options of each table row that needs a body."""
    live_item = resources["live_item"]
    item_form = build_form(photoKeys=live_item["photoKeys"])
    category_form = {"nameTr": "Kamp", "nameEn": "Camping", "icon": "bonfire", "active": True}
    json_by_row = {
        "POST /auth/code": {"email": "new@example.com"},
        "POST /auth/verify": {"identifier": "other@example.com", "code": "000000"},
        "POST /auth/refresh": {"refreshToken": "unknown"},
        "POST /auth/logout": {"refreshToken": "unknown"},
        "PATCH /me": {"language": "tr"},
        "POST /me/onboarding": {**ONBOARDING, "displayName": "Deniz"},
        "POST /devices": {"token": "device-token", "platform": "ios"},
        "POST /me/saved-searches": {"query": "camera"},
        "POST /complaints": {"targetUserId": resources["user"]["id"], "reason": "other"},
        "POST /meeting-place-checks": {"placeName": "Kadıköy"},
        "PUT /items/{live_item}": item_form,
        "POST /items/{live_item}/edit-impact": item_form,
        "POST /items/{withdrawn_item}/relist": {},
        "POST /trade-requests": {
            "offeredItemId": resources["offered_item"]["id"],
            "targetItemId": resources["auction"]["id"],
        },
        "POST /matches/{open_match}/messages": {"clientMessageId": str(uuid4()), "body": "Selam"},
        "PUT /matches/{open_match}/read-position": {"sequence": 0},
        "PUT /matches/{open_match}/price": {"price": 100},
        "POST /matches/{open_match}/agreement": {"priceVersion": 0},
        "POST /matches/{open_match}/cancellation": {"reason": "other"},
        "POST /matches/{locked_match}/meetings": {
            "placeName": "Kadıköy",
            "startsAt": resources["meeting"]["startsAt"],
        },
        "POST /matches/{completed_match}/rating": {"score": 1},
        "POST /moderation/items/{pending_item}/approve": {
            "revision": resources["pending_item"]["revision"]
        },
        "POST /moderation/items/{live_item}/reject": {
            "revision": live_item["revision"],
            "reason": "other",
        },
        "POST /moderation/complaints/{item_complaint}/warn": {"reason": "fake"},
        "POST /moderation/complaints/{user_complaint}/suspend": {"reason": "scam"},
        "PUT /moderation/category-order": {"categoryIds": category_ids},
        "PUT /moderation/categories/{category}": category_form
        | {"nameTr": "Roman", "nameEn": "Novels"},
        "POST /moderation/categories": category_form,
    }
    upload = {"files": {"files": ("photo.jpg", create_jpeg(), "image/jpeg")}}
    return {
        **{row: {"json": body} for row, body in json_by_row.items()},
        "POST /items/{new_item}/photos": upload,
        "POST /items/{live_item}/photos": upload,
    }
