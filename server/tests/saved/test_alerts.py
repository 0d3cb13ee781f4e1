import pytest

from tests.support.blocks import block_user
from tests.support.items import approve_item, edit_item, list_feed_ids, submit_item, upload_photo
from tests.support.moderation import suspend_user
from tests.support.races import run_race
from tests.support.responses import get_body
from tests.support.saved import deliver_search_alerts, list_new_item_counts, save_search
from tests.support.users import create_trader


@pytest.fixture
def subscriber(ada):
    """Ada, with a device and a saved search for cameras."""
    ada.register_device()
    get_body(save_search(ada, query="camera"))
    return ada


def test_approval_alerts_each_subscriber(server, subscriber, bora, cem, publish_item):
    cem.register_device()
    get_body(save_search(cem, categoryId="electronics"))

    publish_item(bora, title="Camera {0}")

    alerts = deliver_search_alerts(server)
    assert [alert.body for alert in alerts] == ["Camera {0}", "Camera {0}"]
    assert alerts[0].token != alerts[1].token


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"query": "ISIKLI"}, 1),
        ({"query": "lam ışık"}, 1),
        ({"query": "levi's"}, 1),
        ({"query": "ışıklı koltuk"}, 0),
        ({"query": "amba"}, 0),
        ({"query": "34"}, 0),
        ({"categoryId": "electronics"}, 1),
        ({"categoryId": "books"}, 0),
        ({"cityCode": 34, "district": "Kadıköy"}, 1),
        ({"cityCode": 34, "district": "Beşiktaş"}, 0),
        ({"query": "lamba", "cityCode": 6}, 0),
        ({"query": "lamba", "band": 0}, 0),
        ({"band": 2, "condition": "good"}, 1),
        ({"band": 2, "condition": "new"}, 0),
    ],
)
def test_alert_count_and_feed_agree_on_filters(server, ada, publish_item, filters, expected_count):
    ada.register_device()
    get_body(save_search(ada, **filters))

    publish_item(create_trader(server, "Ece", district="Kadıköy"), title="Işıklı Levi's lambası")

    assert len(deliver_search_alerts(server)) == expected_count
    assert list_new_item_counts(ada) == [expected_count]
    assert len(list_feed_ids(ada, **filters)) == expected_count


def test_approval_within_an_hour_counts_without_alert(
    server, clock, subscriber, bora, publish_item
):
    publish_item(bora)
    clock.advance(hours=1, seconds=-1)
    publish_item(bora)

    assert len(deliver_search_alerts(server)) == 1
    assert list_new_item_counts(subscriber) == [2]


def test_approval_after_an_hour_alerts_again(server, clock, subscriber, bora, publish_item):
    publish_item(bora)
    clock.advance(hours=1)
    publish_item(bora)

    assert len(deliver_search_alerts(server)) == 2


def test_alert_interval_applies_to_each_search(server, subscriber, bora, publish_item):
    get_body(save_search(subscriber, query="tent"))
    publish_item(bora, title="Old camera")
    publish_item(bora, title="Small tent")

    assert len(deliver_search_alerts(server)) == 2


def test_approval_matching_two_searches_alerts_once(server, subscriber, bora, publish_item):
    get_body(save_search(subscriber, query="analog"))
    publish_item(bora)

    assert len(deliver_search_alerts(server)) == 1


def test_approval_racing_approval_alerts_once(server, subscriber, bora, cem, moderator):
    first_item, second_item = submit_item(bora), submit_item(cem)

    responses = run_race(
        server,
        lambda: approve_item(moderator, first_item),
        lambda: approve_item(moderator, second_item),
    )

    assert all(response.is_success for response in responses)
    assert len(deliver_search_alerts(server)) == 1


def test_approval_of_edited_photos_sends_no_alert(server, ada, bora, moderator, publish_item):
    item = publish_item(bora)
    ada.register_device()
    get_body(save_search(ada, query="camera"))

    edited_item = get_body(edit_item(bora, item, photoKeys=[upload_photo(bora, item["id"])]))
    get_body(approve_item(moderator, edited_item))

    assert deliver_search_alerts(server) == []


def test_approval_of_own_item_sends_no_alert(server, subscriber, publish_item):
    publish_item(subscriber)

    assert deliver_search_alerts(server) == []


def test_approval_across_block_sends_no_alert(server, subscriber, bora, cem, publish_item):
    get_body(block_user(subscriber, bora))
    get_body(block_user(cem, subscriber))
    publish_item(bora)
    publish_item(cem)

    assert deliver_search_alerts(server) == []


def test_approval_sends_no_alert_to_suspended_user(
    server, subscriber, bora, moderator, publish_item
):
    suspend_user(moderator, bora, subscriber)
    publish_item(bora)

    assert deliver_search_alerts(server) == []


def test_approval_with_muted_topic_counts_without_alert(server, subscriber, bora, publish_item):
    get_body(subscriber.patch("/me", {"mutedNotificationTopics": ["saved_searches"]}))
    publish_item(bora)

    assert deliver_search_alerts(server) == []
    assert list_new_item_counts(subscriber) == [1]
