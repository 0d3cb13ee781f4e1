from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from denkas.senders import DeliveryError
from denkas.settings import SmtpSettings

_TIMEOUT_SECONDS = 10


class SmtpEmailSender:
    """Sends e-mail over SMTP. Both security modes require TLS."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, address: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_host)
        message.set_content(body)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(
                f"SMTP delivery through {settings.smtp_host} failed with {type(error).__name__}."
            ) from error
