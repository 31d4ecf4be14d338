"""The production entry point: `python -m ninepocket.production`."""

import gc
import logging
import sys

import uvicorn
from fastapi import FastAPI
from pydantic import Field, ValidationError, field_validator

from ninepocket.logs import configure_logging
from ninepocket.main import create_app
from ninepocket.settings import ApiSettings, SmtpSettings

# The only message that a device sends is its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 16 * 1024
# With the default of 5, a busy machine kills each process before its imports finish.
PROCESS_HEALTH_TIMEOUT_SECONDS = 60


class ProductionSettings(ApiSettings):
    # Validating an empty default names each missing SMTP_* variable in the error.
    smtp: SmtpSettings = Field(default={}, validate_default=True)
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_process_count: int = Field(default=2, ge=1)

    @field_validator("public_base_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        if not url.startswith("https://"):
            raise ValueError("must start with https://")
        return url


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging(settings.log_level)
    app = create_app(settings)
    # Otherwise each full garbage collection visits every imported object, which stalls a request.
    gc.freeze()
    return app


def describe_settings_error(error: ValidationError) -> str:
    lines = [
        f"  {'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
        for detail in error.errors()
    ]
    return "\n".join(["The API did not start, because of these settings:", *lines])


def main() -> None:
    # Checked before the processes start, because uvicorn restarts a failing one forever.
    try:
        settings = ProductionSettings()
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    configure_logging(settings.log_level)
    # The supervisor serves no request, and reports process restarts at INFO.
    logging.getLogger("uvicorn.error").setLevel(logging.INFO)
    uvicorn.run(
        "ninepocket.production:create_production_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_process_count,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_SECONDS,
        log_config=None,
    )


if __name__ == "__main__":
    main()
