"""Saves items and searches through the API."""


def save_item(user, item):
    return user.put(f"/me/saved-items/{item['id']}")


def list_saved_items(user, **query):
    return user.read_results("/me/saved-items", **query)


def save_search(user, **filters):
    return user.post("/me/saved-searches", filters)


def list_saved_searches(user):
    return user.read_results("/me/saved-searches")


def list_new_item_counts(user):
    return [search["newItemCount"] for search in list_saved_searches(user)]


def deliver_search_alerts(server):
    """Drain the outbox, and return the pushes that open the saved screen."""
    return [push for push in server.deliver_pushes() if push.data["path"] == "saved"]
