import pytest

from tests.support.items import edit_item
from tests.support.moderation import (
    list_audit_actions,
    open_complaint,
    read_complaint,
    resolve_complaint,
    warn_user,
)
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import send_message
from tests.support.users import create_moderator, create_trader


def request_chat(moderator, complaint):
    return moderator.get(f"/moderation/complaints/{complaint['id']}/messages")


def test_list_complaints_pages_minors_first_then_oldest_first(server, ada, bora, cem, moderator):
    minor = create_trader(server, "Ece", isMinor=True)
    adult_complaints = [open_complaint(ada, bora), open_complaint(ada, cem)]
    minor_complaints = [open_complaint(minor, bora), open_complaint(minor, cem)]

    pages = [moderator.read("/moderation/complaints", limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(moderator.read("/moderation/complaints", limit=1, cursor=cursor))

    assert [page["results"][0]["id"] for page in pages] == [
        complaint["id"] for complaint in minor_complaints + adult_complaints
    ]


def test_list_complaints_omits_resolved_complaint(ada, bora, moderator):
    warn_user(moderator, ada, bora)

    assert moderator.read_results("/moderation/complaints") == []


def test_list_complaints_omits_those_involving_moderator(ada, moderator):
    open_complaint(ada, moderator)
    open_complaint(moderator, ada)

    assert moderator.read_results("/moderation/complaints") == []


def test_read_complaint_about_moderator_is_refused(ada, moderator):
    response = moderator.get(f"/moderation/complaints/{open_complaint(ada, moderator)['id']}")

    assert get_refusal(response) == (403, "conflict_of_interest")


@pytest.mark.parametrize("decision", ["dismiss", "warn", "suspend"])
def test_resolve_complaint_filed_by_moderator_is_refused(ada, moderator, decision):
    response = resolve_complaint(moderator, open_complaint(moderator, ada), decision)

    assert get_refusal(response) == (403, "conflict_of_interest")


def test_read_complaint_shows_reported_copy_beside_edited_item(ada, bora, moderator, publish_item):
    item = publish_item(bora, title="Original watch")
    complaint = open_complaint(ada, bora, itemId=item["id"])
    get_body(edit_item(bora, item, title="Plain watch"))

    detail = read_complaint(moderator, complaint)

    assert "Original watch" in detail["reportedText"]
    assert (detail["subjectKind"], detail["item"]["title"]) == ("item", "Plain watch")


def test_read_complaint_lists_other_complaints_about_target(ada, bora, cem, moderator):
    warn_user(moderator, cem, bora)

    detail = read_complaint(moderator, open_complaint(ada, bora))

    assert [other["outcome"] for other in detail["otherComplaints"]] == ["warned"]


def test_read_chat_through_complaint_about_match_shows_signals(ada, bora, moderator, match):
    get_body(send_message(bora, match, "Önce kapora gönder"))
    complaint = open_complaint(ada, bora, matchId=match["id"])

    [message] = get_body(request_chat(moderator, complaint))["results"]

    assert (message["body"], message["safetySignal"]) == ("Önce kapora gönder", "advance_payment")


@pytest.mark.usefixtures("match")
def test_read_chat_through_complaint_about_user_is_refused(ada, bora, moderator):
    assert get_refusal(request_chat(moderator, open_complaint(ada, bora))) == (404, "not_found")


def test_read_chat_through_resolved_complaint_is_refused(ada, bora, moderator, match):
    complaint = open_complaint(ada, bora, matchId=match["id"])
    get_body(resolve_complaint(moderator, complaint, "dismiss"))

    assert get_refusal(request_chat(moderator, complaint)) == (409, "complaint_resolved")


@pytest.mark.parametrize(
    ("decision", "expected_outcome", "expected_action", "expected_upheld_count"),
    [
        ("dismiss", "dismissed", "complaint_dismissed", 0),
        ("warn", "warned", "user_warned", 1),
        ("suspend", "suspended", "user_suspended", 1),
    ],
)
def test_resolve_complaint_records_outcome(
    ada, bora, moderator, decision, expected_outcome, expected_action, expected_upheld_count
):
    complaint = open_complaint(ada, bora)

    get_body(resolve_complaint(moderator, complaint, decision))

    detail = read_complaint(moderator, complaint)
    assert (detail["state"], detail["outcome"]) == ("resolved", expected_outcome)
    assert detail["targetHistory"]["upheldComplaintCount"] == expected_upheld_count
    assert list_audit_actions(moderator) == [expected_action]


def test_dismiss_complaint_leaves_target_unchanged(ada, bora, moderator):
    account_before = bora.read("/me")

    get_body(resolve_complaint(moderator, open_complaint(ada, bora), "dismiss"))

    assert bora.read("/me") == account_before


def test_suspend_racing_dismiss_keeps_first_decision(server, ada, bora, moderator):
    complaint, other_moderator = open_complaint(ada, bora), create_moderator(server)

    _, second_response = run_race(
        server,
        lambda: resolve_complaint(moderator, complaint, "dismiss"),
        lambda: resolve_complaint(other_moderator, complaint, "suspend"),
    )

    assert get_refusal(second_response) == (409, "complaint_resolved")
    assert bora.read("/me")["status"] == "active"
