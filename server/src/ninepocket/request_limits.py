"""Refuses requests that no handler should see."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ninepocket.errors import ApiError

MEBIBYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = 2 * MEBIBYTE
MAX_BODY_BYTES_BY_PATH = {"/sync": 16 * MEBIBYTE}


class BodyTooLargeError(ApiError):
    def __init__(self, max_body_bytes: int) -> None:
        message = f"The request body is larger than {max_body_bytes // MEBIBYTE} MiB."
        super().__init__(413, "body_too_large", message)


class RequestLimitMiddleware:
    """Limits the body size and refuses NUL in the URL, which PostgreSQL cannot compare.

    Starlette's own body limit answers in plain text instead of our error body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_body_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        error = find_request_error(scope, max_body_bytes)
        if error is not None:
            await error.to_response()(scope, receive, send)
            return

        received_bytes = 0

        # A chunked body declares no length.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_body_bytes:
                raise BodyTooLargeError(max_body_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def find_request_error(scope: Scope, max_body_bytes: int) -> ApiError | None:
    if int(Headers(scope=scope).get("content-length", "0")) > max_body_bytes:
        return BodyTooLargeError(max_body_bytes)
    if "\x00" in scope["path"] or b"%00" in scope["query_string"]:
        return ApiError(422, "invalid_request", "The URL must not contain NUL.")
    return None
