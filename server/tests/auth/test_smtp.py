"""Sign-in through the real `SmtpEmailSender`, against aiosmtpd on a loopback port."""

import email.policy
import re
import socket
import ssl
import subprocess
from contextlib import contextmanager

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from denkas.settings import SmtpSettings
from denkas.smtp import SmtpEmailSender
from tests.support.codes import EMAIL, post_code_request, post_verification
from tests.support.responses import get_body, get_refusal

HOST = "127.0.0.1"
DELIVERY_FAILED = (503, "code_delivery_failed")


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes"
        f" -subj /CN={HOST} -addext subjectAltName=IP:{HOST} -keyout key.pem -out {path.name}"
    )
    subprocess.run(command.split(), cwd=path.parent, check=True, capture_output=True)
    return path


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    """The SMTP server's context, with a certificate that the sender trusts."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, certificate_path.with_name("key.pem"))
    return context


@pytest.fixture
def port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(port, **options):
    handler = RecordingHandler()
    controller = Controller(handler, HOST, port, ready_timeout=20, **options)
    controller.start()
    try:
        yield handler.messages
    finally:
        controller.stop()


def use_smtp_sender(server, port, **fields):
    settings = SmtpSettings(
        smtp_host=HOST, smtp_port=port, smtp_sender="Denkas <kod@example.com>", **fields
    )
    server.replace_runtime(email_sender=SmtpEmailSender(settings))


@pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_request_code_over_tls_delivers_working_code(
    server, port, tls_context, security, context_option
):
    use_smtp_sender(server, port, smtp_security=security)

    with run_smtp_server(port, **{context_option: tls_context}) as messages:
        get_body(post_code_request(server))

    [message] = messages
    [code] = re.findall(r"\d{6}", message.get_content())
    assert message["To"] == EMAIL
    assert post_verification(server, code).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_text"), [("tr", "kimseyle paylaşma"), ("en", "Never share it")]
)
def test_request_code_writes_requested_language(server, port, tls_context, language, expected_text):
    use_smtp_sender(server, port)

    with run_smtp_server(port, tls_context=tls_context) as messages:
        get_body(post_code_request(server, language=language))

    assert expected_text in messages[0].get_content()


@pytest.mark.parametrize(("password", "expected_status"), [("correct", 202), ("wrong", 503)])
def test_request_code_logs_in_with_credentials(
    server, port, tls_context, password, expected_status
):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"denkas", b"correct"), handled=False)

    use_smtp_sender(server, port, smtp_username="denkas", smtp_password=password)

    with run_smtp_server(
        port, tls_context=tls_context, auth_required=True, authenticator=check_credentials
    ):
        assert post_code_request(server).status_code == expected_status


def test_request_code_server_without_tls_receives_nothing(server, port):
    use_smtp_sender(server, port)

    with run_smtp_server(port) as messages:
        assert get_refusal(post_code_request(server)) == DELIVERY_FAILED

    assert messages == []


def test_request_code_untrusted_certificate_receives_nothing(
    server, port, tls_context, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")
    use_smtp_sender(server, port)

    with run_smtp_server(port, tls_context=tls_context) as messages:
        assert get_refusal(post_code_request(server)) == DELIVERY_FAILED

    assert messages == []


def test_request_code_after_outage_succeeds_without_delay_or_quota(server, port, tls_context):
    use_smtp_sender(server, port)
    quota = server.runtime.settings.hourly_code_quota_per_identifier
    for _ in range(quota + 1):
        assert get_refusal(post_code_request(server)) == DELIVERY_FAILED

    with run_smtp_server(port, tls_context=tls_context) as messages:
        get_body(post_code_request(server))

    assert len(messages) == 1
