import runpy

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from tests.support.responses import get_body, get_refusal

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://denkas:database-password@127.0.0.1/denkas",
    "SECRET_KEY": "a-secret-key-of-at-least-32-characters",
    "PHOTO_DIRECTORY": "photos",
    "SUPPORT_EMAIL": "destek@example.com",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "kod@example.com",
}


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def load_entry(name):
    return runpy.run_module(f"denkas.production.{name}")["app"]


@pytest.mark.parametrize("entry_name", ["api", "worker"])
@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_start_without_variable_fails_and_names_it(monkeypatch, entry_name, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(ValidationError, match=variable_name.lower()):
        load_entry(entry_name)


def test_start_with_short_secret_key_fails_without_printing_it(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError, match="secret_key") as failure:
        load_entry("api")

    assert "hunter2" not in str(failure.value)


def test_production_api_has_no_sign_in_code_route():
    response = TestClient(load_entry("api")).get("/dev/sign-in-code")

    # The development entry answers 422 here, because `identifier` is missing.
    assert get_refusal(response) == (404, "not_found")


def test_production_api_offers_email_sign_in_only():
    assert get_body(TestClient(load_entry("api")).get("/auth/methods")) == {"phone": False}
