from tests.support.items import submit_item
from tests.support.responses import get_body
from tests.support.trades import withdraw_request


def read_options(user, item):
    return user.read(f"/items/{item['id']}/offer-options")


def list_pending_ids(user, item):
    return [request["id"] for request in read_options(user, item)["pendingRequests"]]


def test_options_give_reason_for_each_active_item(ada, bora, publish_item):
    target = publish_item(bora, band=2, wantedCategoryIds=["electronics"])
    publish_item(ada, title="Camera")
    publish_item(ada, title="Laptop", band=4)
    publish_item(ada, title="Novel", categoryId="books")
    submit_item(ada, title="In review")

    options = read_options(ada, target)["results"]

    assert {option["item"]["title"]: option["refusalCode"] for option in options} == {
        "Camera": None,
        "Laptop": "band_incompatible",
        "Novel": "category_mismatch",
    }


def test_options_include_sent_request(ada, pending_request):
    assert list_pending_ids(ada, pending_request["targetItem"]) == [pending_request["id"]]


def test_options_include_reverse_request(bora, pending_request):
    assert list_pending_ids(bora, pending_request["offeredItem"]) == [pending_request["id"]]


def test_options_omit_closed_request(ada, pending_request):
    get_body(withdraw_request(ada, pending_request))

    assert list_pending_ids(ada, pending_request["targetItem"]) == []


def test_options_omit_requests_of_other_users(cem, publish_item, pending_request):
    publish_item(cem)

    assert list_pending_ids(cem, pending_request["targetItem"]) == []
