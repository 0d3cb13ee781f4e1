"""Sends a sign-in code by e-mail or SMS."""

from denkas.auth.identifiers import is_email
from denkas.errors import ApiError, ErrorCode
from denkas.runtime import Runtime
from denkas.users.models import Language

_SUBJECTS = {
    Language.TR: "Denkas kodun: {code}",
    Language.EN: "Your Denkas code: {code}",
}
_BODIES = {
    Language.TR: "Denkas kodun {code}. 10 dakika geçerli. Bu kodu kimseyle paylaşma.",
    Language.EN: "Your Denkas code is {code}. It is valid for 10 minutes. Never share it.",
}


def check_deliverable(runtime: Runtime, identifier: str) -> None:
    if not is_email(identifier) and runtime.sms_sender is None:
        raise ApiError(ErrorCode.PHONE_SIGN_IN_UNAVAILABLE, "The server has no SMS sender.")


async def deliver_code(runtime: Runtime, identifier: str, code: str, language: Language) -> None:
    body = _BODIES[language].format(code=code)
    if is_email(identifier):
        await runtime.email_sender.send(identifier, _SUBJECTS[language].format(code=code), body)
    else:
        assert runtime.sms_sender is not None, "check_deliverable must come first."
        await runtime.sms_sender.send(identifier, body)
