"""The production entry point: `uvicorn --factory ninepocket.production:create_production_app`."""

from fastapi import FastAPI
from pydantic import field_validator

from ninepocket.logs import configure_logging
from ninepocket.main import create_app
from ninepocket.settings import ApiSettings, SmtpSettings


class ProductionSettings(ApiSettings):
    smtp: SmtpSettings

    @field_validator("public_base_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        if not url.startswith("https://"):
            raise ValueError("PUBLIC_BASE_URL must start with https://")
        return url


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging(settings.log_level)
    return create_app(settings)
