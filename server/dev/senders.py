"""Fake senders, which record in memory instead of delivering."""

import re
from dataclasses import dataclass, field

import structlog

logger = structlog.get_logger()


@dataclass
class CodeInbox:
    """The last sign-in code that was sent to each identifier."""

    code_by_identifier: dict[str, str] = field(default_factory=dict)

    def record(self, identifier: str, body: str) -> None:
        [code] = re.findall(r"\d{6}", body)
        self.code_by_identifier[identifier] = code
        logger.info("sign_in_code", identifier=identifier, code=code)


@dataclass
class FakeEmailSender:
    inbox: CodeInbox

    async def send(self, address: str, subject: str, body: str) -> None:
        self.inbox.record(address, body)


@dataclass
class FakeSmsSender:
    inbox: CodeInbox

    async def send(self, phone: str, body: str) -> None:
        self.inbox.record(phone, body)


@dataclass(frozen=True)
class RecordedPush:
    token: str
    title: str
    body: str
    data: dict[str, str]


@dataclass
class FakePushSender:
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(self, token: str, title: str, body: str, data: dict[str, str]) -> None:
        self.pushes.append(RecordedPush(token, title, body, data))
