"""JSON logs that contain no token, password, email or share id."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("ninepocket.access")

# At INFO these loggers print whole URLs.
URL_LOGGER_NAMES = ["uvicorn", "uvicorn.access", "uvicorn.error", "httpx"]


class JsonFormatter(logging.Formatter):
    """One JSON object a line. Pass structured values as `extra={"fields": {...}}`."""

    def __init__(self, *, include_exception_messages: bool) -> None:
        super().__init__()
        self.include_exception_messages = include_exception_messages

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = self.describe_exception(record.exc_info[1])
        return json.dumps(entry)

    def describe_exception(self, error: BaseException) -> dict[str, object]:
        frames = traceback.extract_tb(error.__traceback__)
        description: dict[str, object] = {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        }
        if self.include_exception_messages:
            description["message"] = str(error)
        if error.__cause__ is not None:
            description["cause"] = self.describe_exception(error.__cause__)
        return description


def configure_logging(level: str, *, include_exception_messages: bool = False) -> None:
    """The API omits exception messages: SQL and SMTP errors quote the values that failed."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(include_exception_messages=include_exception_messages))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in URL_LOGGER_NAMES:
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs the route's template, never the URL, which can hold a share id or a mailed token."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            access_logger.info("request", extra={"fields": fields})
