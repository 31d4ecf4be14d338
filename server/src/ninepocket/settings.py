"""Configuration, read from environment variables named after the fields."""

from functools import cache
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://[^/\s]+"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    """What every process needs: the API, the worker and the commands."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: str
    redis_key_prefix: str = "ninepocket"
    log_level: str = "INFO"
    catalogue_feed: str | None = None
    catalogue_index: str | None = None
    catalogue_sets: str | None = None


class ApiSettings(Settings):
    """What only the API needs."""

    secret_key: SecretStr = Field(min_length=32)
    public_base_url: BaseUrl
    admin_token: SecretStr | None = Field(default=None, min_length=32)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)


@cache
def get_settings() -> Settings:
    return Settings()


async def get_api_settings(connection: HTTPConnection) -> ApiSettings:
    return cast(ApiSettings, connection.app.state.settings)


CurrentSettings = Annotated[ApiSettings, Depends(get_api_settings)]
