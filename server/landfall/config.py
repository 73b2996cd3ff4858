"""Settings, read from the environment."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and the command line need."""

    database_url: str


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    tracker_api_key: SecretStr = Field(min_length=16)
    # The number that a fisher phones when a notice cannot be sent in time.
    contact_phone: str = Field(min_length=3)
