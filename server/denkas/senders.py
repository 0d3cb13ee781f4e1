"""The interfaces through which the server reaches a user outside the app."""

from typing import Protocol


class DeliveryError(Exception):
    """A sender could not hand its message over."""


class EmailSender(Protocol):
    async def send(self, address: str, subject: str, body: str) -> None:
        """Send a plain-text e-mail, or raise `DeliveryError`."""


class SmsSender(Protocol):
    async def send(self, phone: str, body: str) -> None:
        """Send a text message to an E.164 number, or raise `DeliveryError`."""


class PushSender(Protocol):
    async def send(self, token: str, title: str, body: str, data: dict[str, str]) -> None:
        """Send a notification to a native device token, or raise `DeliveryError`."""
