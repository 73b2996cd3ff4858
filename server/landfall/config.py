"""Settings, read from the environment."""

from typing import Literal

from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and the command line need."""

    # A start-up error is logged, and would otherwise quote the secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class CommonSettings(DatabaseSettings):
    # The number that a fisher phones when a notice cannot be sent in time.
    contact_phone: str = Field(min_length=3)


class Settings(CommonSettings):
    """Settings of the API, which needs neither Redis nor SMTP."""

    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    tracker_api_key: SecretStr = Field(min_length=16)


class WorkerSettings(CommonSettings):
    """Settings of the Celery worker and its scheduler."""

    redis_url: str = "redis://localhost:6379/0"
    # Deployments that share a Redis database need different prefixes, or they take each
    # other's tasks.
    redis_key_prefix: str = "landfall:"
    job_interval_seconds: float = Field(default=10, gt=0)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr
