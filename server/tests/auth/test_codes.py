import secrets

import pytest

from denkas.auth.codes import delete_expired_codes, release_lockouts
from denkas.rate_limits.service import delete_expired_counters
from tests.support.codes import EMAIL, derive_wrong_code, post_code_request, post_verification
from tests.support.races import run_race
from tests.support.responses import get_body, get_refusal
from tests.support.users import ApiUser, request_code


@pytest.fixture
def code(server):
    return request_code(server, EMAIL)


def submit_wrong_codes(server, code, count, identifier=EMAIL):
    return [post_verification(server, derive_wrong_code(code), identifier) for _ in range(count)]


def test_verify_correct_code_creates_account_without_onboarding(server):
    me = ApiUser(server, EMAIL).read("/me")

    assert (me["identifier"], me["isOnboarded"], me["role"]) == (EMAIL, False, "trader")


@pytest.mark.parametrize(
    "spellings",
    [
        ["ILKER@Mail.Example.com ", "ilker@mail.example.com"],
        ["501 234 56 78", "05012345678", "+90 (501) 234-56-78"],
    ],
)
def test_verify_spellings_of_one_identifier_share_account(server, spellings):
    assert len({ApiUser(server, spelling).id for spelling in spellings}) == 1


def test_verify_code_with_leading_zeros_signs_in(server, monkeypatch):
    monkeypatch.setattr(secrets, "randbelow", lambda _: 4217)

    assert request_code(server, EMAIL) == "004217"
    assert post_verification(server, "004217").status_code == 200


def test_verify_used_code_is_refused(server, code):
    get_body(post_verification(server, code))

    assert get_refusal(post_verification(server, code)) == (401, "code_expired")


def test_verify_racing_verify_accepts_code_once(server, code):
    def submit_code():
        return post_verification(server, code)

    responses = run_race(server, submit_code, submit_code)

    assert [response.status_code for response in responses] == [200, 401]


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
def test_verify_code_is_valid_for_ten_minutes(server, clock, code, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert post_verification(server, code).status_code == expected_status


def test_verify_fifth_wrong_code_locks_for_fifteen_minutes(server, code):
    responses = submit_wrong_codes(server, code, 5)

    assert [get_refusal(response) for response in responses] == [
        *[(401, "code_invalid")] * 4,
        (429, "identifier_locked"),
    ]
    assert responses[-1].headers["Retry-After"] == "900"


def test_verify_spellings_of_one_identifier_share_failure_count(server, code):
    submit_wrong_codes(server, code, 4, "ILKER@Mail.Example.com ")

    assert get_refusal(*submit_wrong_codes(server, code, 1)) == (429, "identifier_locked")


def test_verify_racing_wrong_codes_counts_both(server, code):
    def submit_code():
        return post_verification(server, derive_wrong_code(code))

    run_race(server, submit_code, submit_code)

    assert server.execute_sql("SELECT failure_count FROM sign_in_challenges") == [
        {"failure_count": 2}
    ]


def test_lockout_refuses_correct_code(server, clock, code):
    submit_wrong_codes(server, code, 5)
    clock.advance(minutes=5)

    assert get_refusal(post_verification(server, code)) == (429, "identifier_locked")


def test_lockout_refuses_code_request(server, clock, code):
    submit_wrong_codes(server, code, 5)
    clock.advance(minutes=5)

    assert get_refusal(post_code_request(server)) == (429, "identifier_locked")


def test_lockout_ends_by_timestamp_without_job(server, clock, code):
    submit_wrong_codes(server, code, 5)
    clock.advance(minutes=15)

    assert post_verification(server, request_code(server, EMAIL)).status_code == 200


def test_lockout_leaves_signed_in_device_alone(server, ada):
    submit_wrong_codes(server, request_code(server, ada.identifier), 5, ada.identifier)

    assert ada.get("/me").status_code == 200


def test_request_code_known_and_unknown_identifiers_get_same_answer(server, ada):
    for email in (ada.identifier, EMAIL):
        response = post_code_request(server, email)

        assert response.status_code == 202
        assert response.json() == {"identifier": email, "resendAfterSeconds": 60}


def test_request_code_stores_only_hash(server, code):
    [challenge] = server.execute_sql("SELECT code_hash FROM sign_in_challenges")

    assert challenge["code_hash"].startswith("$pbkdf2-sha256$")
    assert code not in challenge["code_hash"]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"phone": "0212 000 00 00"}, "phone_not_mobile"),
        ({"email": "ilker"}, "email_invalid"),
        ({"email": "ilker\x00@example.com"}, "validation_failed"),
        ({"email": EMAIL, "phone": "05012345678"}, "validation_failed"),
        ({}, "validation_failed"),
    ],
)
def test_request_code_bad_identifier_sends_nothing(server, body, expected_code):
    assert get_refusal(server.http.post("/auth/code", json=body)) == (422, expected_code)
    assert server.inbox.code_by_identifier == {}


def test_request_code_without_sms_sender_refuses_phone_every_time(server):
    server.replace_runtime(sms_sender=None)

    responses = [server.http.post("/auth/code", json={"phone": "05012345678"}) for _ in range(2)]

    assert {get_refusal(response) for response in responses} == {(409, "phone_sign_in_unavailable")}


def test_get_sign_in_methods_without_sms_sender_excludes_phone(server):
    server.replace_runtime(sms_sender=None)

    assert get_body(server.http.get("/auth/methods")) == {"phone": False}


def test_resend_within_sixty_seconds_is_refused_with_remaining_time(server, clock, code):
    clock.advance(seconds=45)

    response = post_code_request(server)

    assert get_refusal(response) == (429, "code_resend_too_soon")
    assert response.headers["Retry-After"] == "15"


def test_resend_invalidates_previous_code(server, clock, code, monkeypatch):
    monkeypatch.setattr(secrets, "randbelow", lambda _: int(derive_wrong_code(code)))
    clock.advance(seconds=60)
    request_code(server, EMAIL)

    assert get_refusal(post_verification(server, code)) == (401, "code_invalid")


def test_resend_keeps_failure_count(server, clock, code):
    submit_wrong_codes(server, code, 4)
    clock.advance(seconds=60)

    [response] = submit_wrong_codes(server, request_code(server, EMAIL), 1)

    assert get_refusal(response) == (429, "identifier_locked")


def test_request_code_identifier_quota_is_five_per_hour(server, clock):
    statuses = []
    for minutes in (0, 1, 1, 1, 1, 1, 55):
        clock.advance(minutes=minutes)
        statuses.append(post_code_request(server).status_code)

    assert statuses == [202, 202, 202, 202, 202, 429, 202]


def test_request_code_address_quota_is_hundred_per_hour(server):
    for index in range(100):
        get_body(post_code_request(server, f"trader{index}@example.com"))

    assert get_refusal(post_code_request(server)) == (429, "rate_limited")


def test_delete_expired_codes_keeps_recent_challenge(server, clock, code):
    clock.advance(hours=1)
    request_code(server, "recent@example.com")

    server.run_job(delete_expired_codes)

    assert server.execute_sql("SELECT identifier FROM sign_in_challenges") == [
        {"identifier": "recent@example.com"}
    ]


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 1), (15, 0)])
def test_release_lockouts_clears_only_ended_lockout(server, clock, code, minutes, expected_count):
    submit_wrong_codes(server, code, 5)
    clock.advance(minutes=minutes)

    server.run_job(release_lockouts)

    rows = server.execute_sql("SELECT 1 FROM sign_in_challenges WHERE locked_until IS NOT NULL")
    assert len(rows) == expected_count


def test_delete_expired_counters_removes_client_address(server, clock, code):
    clock.advance(hours=1)

    server.run_job(delete_expired_counters)

    assert server.execute_sql("SELECT * FROM rate_limit_counters") == []
