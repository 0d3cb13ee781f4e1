from collections.abc import Callable

from pydantic import PostgresDsn
from sqlalchemy.ext.asyncio import AsyncEngine

from denkas.photos.storage import PhotoStorage
from denkas.runtime import Runtime
from denkas.settings import Settings, SmtpSettings
from denkas.smtp import SmtpEmailSender


def create_production_runtime(create_engine: Callable[[PostgresDsn], AsyncEngine]) -> Runtime:
    """Without an SMS sender the app offers e-mail only; without a push sender none is queued."""
    settings = Settings()
    return Runtime(
        settings=settings,
        engine=create_engine(settings.database_url),
        photo_storage=PhotoStorage(settings.photo_directory),
        email_sender=SmtpEmailSender(SmtpSettings()),
        sms_sender=None,
        push_sender=None,
    )
