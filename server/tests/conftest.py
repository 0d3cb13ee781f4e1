"""Tests call the real API over HTTP, on a migrated database that each pytest process creates."""

from contextlib import ExitStack
from uuid import uuid4

import hypothesis
import pytest
import structlog

from denkas.settings import Settings
from dev.databases import create_database, drop_database, replace_database_name
from dev.runtime import DevelopmentSettings
from tests.support.blocks import block_user
from tests.support.items import approve_item, submit_item
from tests.support.moderation import suspend_user
from tests.support.responses import get_body
from tests.support.server import ApiServer
from tests.support.sockets import open_socket
from tests.support.trades import accept_request, complete_trade, lock_prices, send_request
from tests.support.users import create_moderator, create_trader, delete_account

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis.settings.load_profile("seeded")
# The default formatter renders every local variable, which blocks the API's event loop for seconds.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)


@pytest.fixture(scope="session")
def _running_server(tmp_path_factory):
    database_url = replace_database_name(
        DevelopmentSettings().database_url, f"denkas_test_{uuid4().hex}"
    )
    create_database(database_url)
    settings = Settings(
        database_url=database_url,
        secret_key=uuid4().hex,
        photo_directory=tmp_path_factory.mktemp("photos"),
        support_email="destek@example.com",
    )
    with ApiServer(settings).run() as running_server:
        yield running_server
    drop_database(database_url)


@pytest.fixture
def server(_running_server):
    _running_server.reset()
    return _running_server


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def ada(server):
    return create_trader(server, "Ada")


@pytest.fixture
def bora(server):
    return create_trader(server, "Bora")


@pytest.fixture
def cem(server):
    return create_trader(server, "Cem")


@pytest.fixture
def moderator(server):
    return create_moderator(server)


@pytest.fixture
def publish_item(moderator):
    """Return a function that lists an item and has it approved."""

    def publish(owner, **fields):
        return get_body(approve_item(moderator, submit_item(owner, **fields)))

    return publish


@pytest.fixture
def create_match(publish_item):
    """Return a function that matches a new item of `sender` with a new item of `recipient`."""

    def create(sender, recipient):
        request = get_body(send_request(sender, publish_item(sender), publish_item(recipient)))
        return get_body(accept_request(recipient, request))

    return create


@pytest.fixture
def pending_request(ada, bora, publish_item):
    """Ada's request for an item of Bora."""
    return get_body(send_request(ada, publish_item(ada), publish_item(bora)))


@pytest.fixture
def match(ada, bora, create_match):
    """A new match, as Ada sees it."""
    return get_body(ada.get(f"/matches/{create_match(ada, bora)['id']}"))


@pytest.fixture
def locked_match(ada, bora, match):
    """Ada's item is locked at 3,000 TL and Bora's at 2,200 TL."""
    return lock_prices(ada, bora, match)


@pytest.fixture
def completed_match(ada, bora, locked_match):
    return complete_trade(ada, bora, locked_match)


@pytest.fixture(params=["blocked by viewer", "blocks viewer", "suspended", "deleted"])
def hide_user(request, moderator):
    """Return a function that hides `user` from `viewer`. The test runs once for each way."""

    def hide(user, viewer):
        match request.param:
            case "blocked by viewer":
                get_body(block_user(viewer, user))
            case "blocks viewer":
                get_body(block_user(user, viewer))
            case "suspended":
                suspend_user(moderator, viewer, user)
            case "deleted":
                delete_account(user)

    return hide


@pytest.fixture
def connect_socket(server):
    """Return a function that opens a user's socket for the rest of the test."""
    with ExitStack() as stack:
        yield lambda user: stack.enter_context(open_socket(server.url, user.access_token))
