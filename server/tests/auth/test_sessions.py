import pytest

from denkas.auth.sessions import delete_expired_sessions
from tests.support.codes import EMAIL
from tests.support.responses import get_body, get_refusal
from tests.support.users import sign_in

UNAUTHENTICATED = (401, "unauthenticated")


@pytest.fixture
def tokens(server):
    return sign_in(server, EMAIL)


def refresh_tokens(server, tokens):
    return server.http.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def log_out(server, tokens):
    return server.http.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


def get_me(server, tokens):
    return server.http.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


@pytest.mark.parametrize(("seconds", "expected_status"), [(899, 200), (900, 401)])
def test_access_token_lasts_fifteen_minutes(server, clock, tokens, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert get_me(server, tokens).status_code == expected_status


def test_refresh_after_access_token_expiry_returns_working_pair(server, clock, tokens):
    clock.advance(hours=1)

    new_tokens = get_body(refresh_tokens(server, tokens))

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert get_me(server, new_tokens).status_code == 200


def test_refresh_repeated_after_lost_response_keeps_session(server, tokens):
    get_body(refresh_tokens(server, tokens))

    new_tokens = get_body(refresh_tokens(server, tokens))

    assert refresh_tokens(server, new_tokens).status_code == 200


def test_refresh_reused_after_successor_revokes_session(server, tokens):
    newest_tokens = get_body(refresh_tokens(server, get_body(refresh_tokens(server, tokens))))

    assert get_refusal(refresh_tokens(server, tokens)) == UNAUTHENTICATED
    assert get_refusal(refresh_tokens(server, newest_tokens)) == UNAUTHENTICATED
    assert get_refusal(get_me(server, newest_tokens)) == UNAUTHENTICATED


def test_refresh_after_ninety_idle_days_is_refused(server, clock, tokens):
    clock.advance(days=90)

    assert get_refusal(refresh_tokens(server, tokens)) == UNAUTHENTICATED


def test_tokens_used_in_each_others_role_are_refused(server, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert get_refusal(get_me(server, swapped)) == UNAUTHENTICATED
    assert get_refusal(refresh_tokens(server, swapped)) == UNAUTHENTICATED


def test_refresh_malformed_token_is_refused(server):
    assert get_refusal(refresh_tokens(server, {"refreshToken": "şifre"})) == UNAUTHENTICATED


def test_log_out_revokes_both_tokens(server, tokens):
    get_body(log_out(server, tokens))

    assert get_refusal(get_me(server, tokens)) == UNAUTHENTICATED
    assert get_refusal(refresh_tokens(server, tokens)) == UNAUTHENTICATED


def test_log_out_keeps_other_device_signed_in(server, tokens):
    other_tokens = sign_in(server, EMAIL)

    get_body(log_out(server, tokens))

    assert get_me(server, other_tokens).status_code == 200


def test_log_out_deletes_device_token(server, ada):
    ada.register_device()

    get_body(log_out(server, {"refreshToken": ada.refresh_token}))

    assert server.execute_sql("SELECT * FROM device_tokens") == []


def test_delete_expired_sessions_keeps_refreshed_session(server, clock, tokens):
    sign_in(server, "idle@example.com")
    clock.advance(days=60)
    new_tokens = get_body(refresh_tokens(server, tokens))
    clock.advance(days=31)

    server.run_job(delete_expired_sessions)

    assert len(server.execute_sql("SELECT 1 FROM sign_in_sessions")) == 1
    assert refresh_tokens(server, new_tokens).status_code == 200
