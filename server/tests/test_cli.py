import pytest
from typer.testing import CliRunner

from denkas.cli import cli
from tests.support.users import ApiUser


@pytest.fixture
def run_command(server):
    runner = CliRunner(env={"DATABASE_URL": str(server.runtime.settings.database_url)})
    return lambda *arguments: runner.invoke(cli, arguments)


def test_grant_moderator_any_spelling_changes_only_that_user(server, ada, run_command):
    user = ApiUser(server, "+905012345678")

    result = run_command("grant-moderator", "0501 234 56 78")

    assert result.exit_code == 0
    assert (user.read("/me")["role"], ada.read("/me")["role"]) == ("moderator", "trader")


def test_revoke_moderator_applies_to_existing_session(moderator, run_command):
    run_command("revoke-moderator", moderator.identifier)

    assert moderator.read("/me")["role"] == "trader"


@pytest.mark.parametrize(
    ("identifier", "expected_text"), [("a@example.com", "has no account"), ("123", "10-digit")]
)
def test_grant_moderator_bad_identifier_fails_with_cause(run_command, identifier, expected_text):
    result = run_command("grant-moderator", identifier)

    assert result.exit_code == 2
    assert expected_text in result.output
