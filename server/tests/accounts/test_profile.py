import pytest

from tests.support.codes import EMAIL
from tests.support.items import list_feed_ids
from tests.support.responses import get_body, get_refusal
from tests.support.users import ONBOARDING, ApiUser, create_trader

IZMIR = 35


@pytest.fixture
def new_user(server):
    return ApiUser(server, EMAIL)


def submit_onboarding(user, **fields):
    return user.post("/me/onboarding", {**ONBOARDING, "displayName": "İrem", **fields})


def test_trading_before_onboarding_is_refused(new_user):
    assert get_refusal(new_user.get("/items")) == (403, "onboarding_required")


def test_onboarding_stores_profile(new_user):
    me = get_body(submit_onboarding(new_user, district="Kadıköy", isMinor=True))

    assert (me["displayName"], me["district"], me["isMinor"]) == ("İrem", "Kadıköy", True)
    assert me["isOnboarded"]


def test_onboarding_repeated_keeps_first_acceptance_time(server, clock, new_user):
    get_body(submit_onboarding(new_user))
    first_rows = server.execute_sql("SELECT rules_accepted_at FROM users")
    clock.advance(minutes=1)

    get_body(submit_onboarding(new_user))

    assert server.execute_sql("SELECT rules_accepted_at FROM users") == first_rows


@pytest.mark.parametrize("name", ["Adem", "Yetkin", "<b>x</b>", "{{name}}", "a" * 29 + "🚲"])
def test_onboarding_valid_name_is_stored_as_typed(new_user, name):
    assert get_body(submit_onboarding(new_user, displayName=name))["displayName"] == name


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"displayName": " A "}, "validation_failed"),
        ({"displayName": "a" * 31}, "validation_failed"),
        ({"displayName": "\u200b\u200b"}, "validation_failed"),
        ({"displayName": "Destek"}, "display_name_reserved"),
        ({"cityCode": 82}, "validation_failed"),
        ({"district": "Konak"}, "district_unknown"),
        ({"acceptsRules": False}, "validation_failed"),
    ],
)
def test_onboarding_bad_field_changes_nothing(new_user, fields, expected_code):
    me = new_user.read("/me")

    assert get_refusal(submit_onboarding(new_user, **fields)) == (422, expected_code)
    assert new_user.read("/me") == me


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "Adem"},
        {"language": "tr"},
        {"isMinor": True},
        {"mutedNotificationTopics": ["items", "messages"]},
    ],
)
def test_update_profile_changes_only_given_field(ada, fields):
    me = ada.read("/me")

    assert get_body(ada.patch("/me", fields)) == me | fields


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"displayName": "Moderatör"}, "display_name_reserved"),
        ({"district": "Kadıköy"}, "validation_failed"),
    ],
)
def test_update_profile_bad_field_is_refused(ada, fields, expected_code):
    assert get_refusal(ada.patch("/me", fields)) == (422, expected_code)


def test_update_profile_city_moves_items(ada, bora, publish_item):
    item = publish_item(ada)

    get_body(ada.patch("/me", {"cityCode": IZMIR, "district": "Konak"}))

    assert list_feed_ids(bora, cityCode=IZMIR) == [item["id"]]


def test_item_detail_hides_owner_identifier_and_age(server, bora, publish_item):
    owner = create_trader(server, "İrem", isMinor=True)

    response = bora.get(f"/items/{publish_item(owner)['id']}")

    assert owner.identifier not in response.text
    assert "isMinor" not in response.text


def test_get_support_contact_returns_configured_address(server):
    assert get_body(server.http.get("/support")) == {"email": "destek@example.com"}


def test_api_ignores_role_in_profile_bodies(ada):
    get_body(ada.post("/me/onboarding", {**ONBOARDING, "displayName": "Ada", "role": "moderator"}))
    get_body(ada.patch("/me", {"role": "moderator"}))

    assert ada.read("/me")["role"] == "trader"
