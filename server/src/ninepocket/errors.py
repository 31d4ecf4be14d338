"""Every API error has the body `{code, message}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

logger = logging.getLogger(__name__)


class ApiError(HTTPException):
    """An expected failure. Clients branch on `code`; `message` is a sentence for people."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.message = message

    def to_response(self) -> JSONResponse:
        body = {"code": self.code, "message": self.message}
        return JSONResponse(body, self.status_code, self.headers)


def report_database_outage(error: OperationalError) -> ApiError:
    # Only the lines after the first can quote a row.
    logger.error("Database operation failed: %s", str(error.orig).partition("\n")[0])
    return ApiError(503, "service_unavailable", "Ninepocket is unavailable. Try again in a moment.")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        reason = first_error["msg"].removeprefix("Value error, ")
        # The location and the reason can quote the input, which need not be valid UTF-8.
        message = f"{location}: {reason}".encode(errors="replace").decode()
        return ApiError(422, "invalid_request", message).to_response()

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: OperationalError) -> JSONResponse:
        return report_database_outage(error).to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "Something went wrong on our side.").to_response()
