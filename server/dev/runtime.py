from collections.abc import Callable
from pathlib import Path

from pydantic import EmailStr, PostgresDsn, SecretStr
from sqlalchemy.ext.asyncio import AsyncEngine

from denkas.photos.storage import PhotoStorage
from denkas.runtime import Runtime
from denkas.settings import Settings
from dev.senders import CodeInbox, FakeEmailSender, FakePushSender, FakeSmsSender

SERVER_DIRECTORY = Path(__file__).parents[1]
DATA_DIRECTORY = SERVER_DIRECTORY / "var"


class DevelopmentSettings(Settings):
    database_url: PostgresDsn = PostgresDsn(
        "postgresql://postgres:postgres@localhost:5432/denkas_dev"
    )
    secret_key: SecretStr = SecretStr("development-key-that-protects-nothing")
    photo_directory: Path = DATA_DIRECTORY / "photos"
    support_email: EmailStr = "destek@example.com"
    hourly_code_quota_per_identifier: int = 10_000
    hourly_code_quota_per_address: int = 100_000


def create_development_runtime(
    settings: Settings, create_engine: Callable[[PostgresDsn], AsyncEngine], inbox: CodeInbox
) -> Runtime:
    return Runtime(
        settings=settings,
        engine=create_engine(settings.database_url),
        photo_storage=PhotoStorage(settings.photo_directory),
        email_sender=FakeEmailSender(inbox),
        sms_sender=FakeSmsSender(inbox),
        push_sender=FakePushSender(),
    )
