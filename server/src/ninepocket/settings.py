"""Configuration, read from environment variables named after the fields."""

from functools import cache
from typing import Annotated, Literal, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import AfterValidator, BaseModel, EmailStr, Field, FilePath, SecretStr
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


class SmtpSettings(BaseModel):
    """The SMTP_* variables."""

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr


class AppleSettings(BaseModel):
    """The APPLE_* variables."""

    issuer_url: BaseUrl
    team_id: str
    key_id: str
    private_key_path: FilePath
    bundle_id: str
    services_id: str | None = None


class ApiSettings(Settings):
    """What only the API needs."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    secret_key: SecretStr = Field(min_length=32)
    public_base_url: BaseUrl
    admin_token: SecretStr | None = Field(default=None, min_length=32)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
    contact_email: EmailStr | None = None
    smtp: SmtpSettings | None = None
    apple: AppleSettings | None = None


@cache
def get_settings() -> Settings:
    return Settings()


async def get_api_settings(connection: HTTPConnection) -> ApiSettings:
    return cast(ApiSettings, connection.app.state.settings)


CurrentSettings = Annotated[ApiSettings, Depends(get_api_settings)]
