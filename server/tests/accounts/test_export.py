import pytest

from tests.support.blocks import block_user
from tests.support.codes import EMAIL
from tests.support.items import submit_item
from tests.support.moderation import open_complaint, resolve_complaint, suspend_user
from tests.support.ratings import rate_trade
from tests.support.responses import get_body, get_refusal
from tests.support.users import ApiUser


def export_records(user):
    return get_body(user.post("/me/export"))["records"]


def test_export_contains_profile(ada):
    assert get_body(ada.post("/me/export"))["profile"] == ada.read("/me")


def test_export_fills_every_section_of_trader(zeynep):
    empty_sections = [name for name, rows in export_records(zeynep).items() if not rows]

    assert empty_sections == ["actionsAsModerator"]


def test_export_contains_only_own_messages(zeynep):
    messages = export_records(zeynep)["sentMessages"]

    assert [message["body"] for message in messages if message["kind"] == "text"] == ["Merhaba"]


def test_export_has_no_identifier_of_another_user(zeynep):
    assert zeynep.post("/me/export").text.count("@example.com") == 1


def test_export_hides_who_blocked_or_reported_user(ada, bora, moderator):
    export = export_records(ada)

    get_body(resolve_complaint(moderator, open_complaint(bora, ada), "dismiss"))
    get_body(block_user(bora, ada))

    assert export_records(ada) == export


@pytest.mark.parametrize(("days", "expected_count"), [(13, 0), (14, 1)])
def test_export_hides_rating_until_public(clock, ada, bora, completed_match, days, expected_count):
    get_body(rate_trade(bora, completed_match, 2))
    clock.advance(days=days)

    assert len(export_records(ada)["receivedRatings"]) == expected_count


def test_export_photo_url_serves_unapproved_photo(server, ada):
    submit_item(ada)

    [photo] = export_records(ada)["photos"]

    assert server.http.get(photo["temporaryUrl"]).headers["Content-Type"] == "image/jpeg"


def test_export_works_while_suspended(ada, bora, moderator):
    suspend_user(moderator, bora, ada)

    assert [row["kind"] for row in export_records(ada)["sanctions"]] == ["suspension"]


def test_export_works_before_onboarding(server):
    assert export_records(ApiUser(server, EMAIL))["items"] == []


def test_export_over_hourly_limit_is_refused(ada):
    for _ in range(10):
        export_records(ada)

    assert get_refusal(ada.post("/me/export")) == (429, "rate_limited")
