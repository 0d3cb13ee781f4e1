import pytest

from tests.support.blocks import block_user
from tests.support.meetings import accept_meeting, cancel_meeting, propose_meeting, schedule_meeting
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import cancel_trade, complete_trade, list_messages, read_match


@pytest.fixture
def proposal(ada, locked_match):
    """Ada's open proposal."""
    return get_body(propose_meeting(ada, locked_match))


@pytest.fixture
def meeting(bora, proposal):
    return get_body(accept_meeting(bora, proposal))


def list_recorded_states(user, match):
    messages = [message for message in list_messages(user, match) if message["kind"] == "meeting"]
    return [message["data"]["meeting"]["state"] for message in messages]


def test_propose_meeting_shows_place_and_pin_to_partner(ada, bora, locked_match):
    get_body(propose_meeting(ada, locked_match, placeName=" Moda  Sahili ", lat=40.98, lng=29))

    meeting = read_match(bora, locked_match)["meeting"]
    assert (meeting["placeName"], meeting["lat"], meeting["lng"]) == ("Moda Sahili", 40.98, 29)


@pytest.mark.parametrize(
    "starts_at",
    ["2027-03-13T00:30:00+03:00", "2027-03-12T13:30:00-08:00", "2027-03-13T06:30:00+09:00"],
)
def test_propose_meeting_with_any_offset_returns_utc(ada, bora, locked_match, starts_at):
    proposal = get_body(propose_meeting(ada, locked_match, startsAt=starts_at))

    assert proposal["startsAt"] == "2027-03-12T21:30:00Z"
    assert read_match(bora, locked_match)["meeting"] == proposal


def test_propose_meeting_pushes_istanbul_time_to_partner(server, ada, bora, locked_match):
    ada.register_device()
    token = bora.register_device()

    get_body(propose_meeting(ada, locked_match, placeName="{x}", startsAt="2027-03-12T21:30:00Z"))

    [push] = server.deliver_pushes()
    assert (push.token, push.title) == (token, "Ada suggested a meeting")
    assert push.body == "13.03.2027 00:30 · {x}"


def test_propose_meeting_emits_meeting_to_partner(ada, bora, locked_match, connect_socket):
    socket = connect_socket(bora)

    proposal = get_body(propose_meeting(ada, locked_match))

    assert socket.wait_for_event("meeting:update") == proposal
    assert socket.wait_for_event("match:update")["meeting"] == proposal


def test_propose_meeting_at_home_flags_place_for_partner(ada, bora, locked_match):
    get_body(propose_meeting(ada, locked_match, placeName="Benim evim"))

    assert read_match(bora, locked_match)["meeting"]["isPrivatePlace"]


def test_propose_meeting_before_lock_is_refused(ada, match):
    assert get_refusal(propose_meeting(ada, match)) == (409, "match_not_locked")


def test_propose_meeting_after_completion_is_refused(ada, completed_match):
    assert get_refusal(propose_meeting(ada, completed_match)) == (409, "match_not_locked")


def test_propose_meeting_after_block_is_refused(ada, bora, locked_match):
    get_body(block_user(bora, ada))

    assert get_refusal(propose_meeting(ada, locked_match)) == (409, "chat_read_only")


def test_propose_meeting_by_unrelated_user_is_refused(cem, locked_match):
    assert get_refusal(propose_meeting(cem, locked_match)) == (404, "not_found")


def test_propose_meeting_in_past_is_refused(clock, ada, locked_match):
    response = propose_meeting(ada, locked_match, startsAt=clock.now.isoformat())

    assert get_refusal(response) == (409, "meeting_time_passed")


@pytest.mark.parametrize(
    "fields",
    [
        {"placeName": " a "},
        {"placeName": "a" * 81},
        {"lat": 41.0},
        {"lat": 91, "lng": 29},
        {"lat": True, "lng": 29},
        {"startsAt": "2027-03-06T14:30:00"},
        {"startsAt": "2027-05-31T14:30:00Z"},
        {"startsAt": "9999-12-31T23:59:59-12:00"},
    ],
)
def test_propose_meeting_with_invalid_field_is_refused(ada, locked_match, fields):
    assert get_refusal(propose_meeting(ada, locked_match, **fields)) == (422, "validation_failed")


def test_propose_meeting_repeated_returns_open_proposal(ada, locked_match, proposal):
    assert get_body(propose_meeting(ada, locked_match)) == proposal
    assert list_recorded_states(ada, locked_match) == ["proposed"]


def test_propose_meeting_supersedes_open_proposal(ada, bora, locked_match, proposal):
    counterproposal = get_body(propose_meeting(bora, locked_match, placeName="Akasya AVM"))

    assert read_match(ada, locked_match)["meeting"] == counterproposal
    assert get_refusal(accept_meeting(bora, proposal)) == (409, "meeting_not_open")


def test_propose_meeting_supersedes_accepted_meeting(ada, bora, locked_match, meeting):
    new_proposal = get_body(propose_meeting(ada, locked_match, placeName="Akasya AVM"))

    assert read_match(bora, locked_match)["meeting"] == new_proposal


def test_accept_meeting_records_acceptance_once(ada, bora, locked_match, meeting):
    get_body(accept_meeting(bora, meeting))

    assert read_match(ada, locked_match)["meeting"]["state"] == "accepted"
    assert list_recorded_states(ada, locked_match) == ["proposed", "accepted"]


def test_accept_meeting_pushes_meeting_screen_to_proposer(server, ada, bora, proposal):
    ada.register_device()

    get_body(accept_meeting(bora, proposal))

    [push] = server.deliver_pushes()
    assert push.data == {"path": f"chats/{proposal['matchId']}/meeting"}


def test_accept_meeting_by_proposer_is_refused(ada, proposal):
    assert get_refusal(accept_meeting(ada, proposal)) == (403, "forbidden")


def test_accept_meeting_after_its_time_is_refused(clock, bora, proposal):
    clock.advance(days=6)

    assert get_refusal(accept_meeting(bora, proposal)) == (409, "meeting_time_passed")


def test_accept_meeting_after_completion_is_refused(ada, bora, locked_match, proposal):
    complete_trade(ada, bora, locked_match)

    assert get_refusal(accept_meeting(bora, proposal)) == (409, "match_not_locked")


@pytest.mark.parametrize("answer", [accept_meeting, cancel_meeting])
def test_answer_meeting_by_unrelated_user_is_refused(cem, proposal, answer):
    response = answer(cem, proposal)

    assert get_refusal(response) == (404, "not_found")
    assert proposal["matchId"] not in response.text


def test_accept_racing_new_proposal_is_refused(server, ada, bora, locked_match, proposal):
    _, accept_response = run_race(
        server,
        lambda: propose_meeting(ada, locked_match, placeName="Akasya AVM"),
        lambda: accept_meeting(bora, proposal),
    )

    assert get_refusal(accept_response) == (409, "meeting_not_open")


@pytest.mark.parametrize("user_name", ["ada", "bora"])
def test_cancel_meeting_by_either_user_keeps_trade(request, locked_match, meeting, user_name):
    user = request.getfixturevalue(user_name)

    get_body(cancel_meeting(user, meeting))

    match = read_match(user, locked_match)
    assert (match["state"], match["meeting"]) == ("locked", None)


def test_cancel_meeting_records_cancellation_once(ada, bora, locked_match, proposal):
    get_body(cancel_meeting(ada, proposal))
    get_body(cancel_meeting(bora, proposal))

    assert list_recorded_states(ada, locked_match) == ["proposed", "cancelled"]


def test_cancel_meeting_after_counterproposal_is_refused(ada, bora, locked_match, proposal):
    get_body(propose_meeting(bora, locked_match))

    assert get_refusal(cancel_meeting(ada, proposal)) == (409, "meeting_not_open")


def test_cancel_meeting_after_completion_is_refused(ada, bora, locked_match, meeting):
    complete_trade(ada, bora, locked_match)

    assert get_refusal(cancel_meeting(ada, meeting)) == (409, "match_not_locked")


def test_cancel_trade_cancels_meeting(ada, bora, locked_match, meeting):
    get_body(cancel_trade(ada, locked_match))

    assert list_recorded_states(bora, locked_match)[-1] == "cancelled"


def test_list_upcoming_meetings_returns_accepted_meeting_to_its_users(ada, bora, cem, meeting):
    def list_meetings(user):
        return [match["meeting"] for match in user.read_results("/me/upcoming-meetings")]

    assert [list_meetings(user) for user in (ada, bora, cem)] == [[meeting], [meeting], []]


def test_list_upcoming_meetings_omits_open_proposal(ada, proposal):
    assert ada.read_results("/me/upcoming-meetings") == []


def test_list_upcoming_meetings_omits_past_meeting(clock, ada, meeting):
    clock.advance(days=6)

    assert ada.read_results("/me/upcoming-meetings") == []


def test_list_upcoming_meetings_omits_completed_trade(ada, bora, locked_match):
    schedule_meeting(ada, bora, locked_match)
    complete_trade(ada, bora, locked_match)

    assert ada.read_results("/me/upcoming-meetings") == []


@pytest.mark.parametrize(("place_name", "expected"), [("Bizim evde", True), ("Akasya AVM", False)])
def test_check_meeting_place_classifies_name(ada, place_name, expected):
    check = get_body(ada.post("/meeting-place-checks", {"placeName": place_name}))

    assert check == {"isPrivatePlace": expected}
