"""Makes the catalogue endpoints fail or stall for one user, in this API process."""

from typing import Literal

import jwt
from anyio import sleep
from fastapi import APIRouter
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from ninepocket.auth.dependencies import CurrentUser
from ninepocket.errors import ApiError
from ninepocket.schemas import ApiModel

FaultMode = Literal["none", "429", "500", "delay"]

# Longer than the app's timeout for the download manifest.
DELAY_SECONDS = 12
ERRORS = {
    "429": ApiError(429, "rate_limited", "Too many requests. Try again in a moment."),
    "500": ApiError(500, "internal_error", "Something went wrong on our side."),
}

modes_by_user_id: dict[str, FaultMode] = {}
router = APIRouter()


class FaultRequest(ApiModel):
    mode: FaultMode


@router.post("/catalogue-fault", status_code=204)
def set_catalogue_fault(body: FaultRequest, user: CurrentUser) -> None:
    modes_by_user_id[str(user.id)] = body.mode


def get_fault_mode(scope: Scope) -> FaultMode:
    """The token is only read here; the endpoint verifies it."""
    if scope["type"] != "http" or not scope["path"].startswith("/catalogue/"):
        return "none"
    token = Headers(scope=scope).get("Authorization", "").removeprefix("Bearer ")
    try:
        claims = jwt.decode(token, options={"verify_signature": False})
    except jwt.InvalidTokenError:
        return "none"
    return modes_by_user_id.get(str(claims.get("sub")), "none")


class CatalogueFaultMiddleware:
    """A middleware, so that a delayed request holds no database connection."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        mode = get_fault_mode(scope)
        if mode == "delay":
            await sleep(DELAY_SECONDS)
        handler = ERRORS[mode].to_response() if mode in ERRORS else self.app
        await handler(scope, receive, send)
