"""The steps of a trade. Each returns the response, so that a test can assert a refusal."""

from uuid import uuid4

from tests.support.responses import get_body


def send_request(sender, offered_item, target_item, **fields):
    body = {"offeredItemId": offered_item["id"], "targetItemId": target_item["id"], **fields}
    return sender.post("/trade-requests", body)


def accept_request(recipient, request):
    return recipient.post(f"/trade-requests/{request['id']}/accept")


def read_request(user, request):
    return user.read(f"/trade-requests/{request['id']}")


def read_match(user, match):
    return user.read(f"/matches/{match['id']}")


def list_messages(user, match, **query):
    return user.read_results(f"/matches/{match['id']}/messages", **query)


def send_message(sender, match, text, client_message_id=None):
    body = {"clientMessageId": str(client_message_id or uuid4()), "body": text}
    return sender.post(f"/matches/{match['id']}/messages", body)


def mark_read(user, match, sequence):
    get_body(user.put(f"/matches/{match['id']}/read-position", {"sequence": sequence}))


def set_price(user, match, price):
    return user.put(f"/matches/{match['id']}/price", {"price": price})


def agree_to_prices(user, match, price_version=None):
    if price_version is None:
        price_version = read_match(user, match)["priceVersion"]
    return user.post(f"/matches/{match['id']}/agreement", {"priceVersion": price_version})


def undo_agreement(user, match):
    return user.delete(f"/matches/{match['id']}/agreement")


def mark_completed(user, match):
    return user.post(f"/matches/{match['id']}/completion")


def cancel_trade(user, match, **fields):
    body = {"reason": "no_longer_interested", **fields}
    return user.post(f"/matches/{match['id']}/cancellation", body)


def lock_prices(first_user, second_user, match):
    """Lock 3,000 TL for the first user's item and 2,200 TL for the second user's."""
    get_body(set_price(first_user, match, 3000))
    get_body(set_price(second_user, match, 2200))
    get_body(agree_to_prices(second_user, match))
    return get_body(agree_to_prices(first_user, match))


def complete_trade(first_user, second_user, locked_match):
    get_body(mark_completed(second_user, locked_match))
    return get_body(mark_completed(first_user, locked_match))


def decline_request(recipient, request):
    return recipient.post(f"/trade-requests/{request['id']}/decline")


def withdraw_request(sender, request):
    return sender.post(f"/trade-requests/{request['id']}/withdraw")


def read_request_outcome(user, request):
    request = read_request(user, request)
    return request["state"], request["closeReason"]
