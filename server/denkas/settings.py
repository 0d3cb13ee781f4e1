"""Configuration, read from environment variables with the upper-case field names."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class _EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the other variables' values, which are secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True)


class DatabaseSettings(_EnvironmentSettings):
    """All that migrations and server commands need."""

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    photo_directory: Path
    support_email: EmailStr
    # The legal entity that the terms and the privacy notice name.
    operator_name: str = "Denkas"
    hourly_code_quota_per_identifier: int = 5
    hourly_code_quota_per_address: int = 100


class SmtpSettings(_EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
