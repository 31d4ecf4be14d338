"""The WebSocket that reports an account's version.

The device's first message is its token, because a browser cannot set a header on a WebSocket.
"""

from contextlib import suppress

from anyio import create_task_group, move_on_after
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError

from ninepocket.auth.models import User
from ninepocket.auth.sessions import authenticate_token
from ninepocket.database import open_session
from ninepocket.errors import ApiError
from ninepocket.settings import ApiSettings
from ninepocket.sync.notifications import ChangeListener

UNAUTHORIZED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_SECONDS = 10
# Also bounds the delay of an update or a revocation while Redis is down.
HEARTBEAT_INTERVAL_SECONDS = 20


async def receive_token(socket: WebSocket) -> str:
    """Return an empty string, which no session has, unless a text message arrives in time."""
    with move_on_after(TOKEN_TIMEOUT_SECONDS):
        message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return str(message.get("text") or "")
    return ""


async def load_user(socket: WebSocket, settings: ApiSettings, token: str) -> User:
    def authenticate() -> User:
        with open_session() as session:
            return authenticate_token(session, settings, token).user

    async with socket.app.state.connection_semaphore:
        return await run_in_threadpool(authenticate)


async def send_versions(socket: WebSocket, settings: ApiSettings, token: str) -> None:
    listener: ChangeListener = socket.app.state.change_listener
    user = await load_user(socket, settings, token)
    with listener.watch_user(user.id) as changed:
        while True:
            changed.clear()
            user = await load_user(socket, settings, token)
            await socket.send_json({"version": user.sync_version})
            with move_on_after(HEARTBEAT_INTERVAL_SECONDS):
                await changed.wait()


async def send_until_failure(socket: WebSocket, settings: ApiSettings, token: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await send_versions(socket, settings, token)
        except ApiError:
            await socket.close(UNAUTHORIZED_CLOSE_CODE)
        except OperationalError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def serve_live_updates(socket: WebSocket, settings: ApiSettings) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(socket)
        async with create_task_group() as tasks:
            tasks.start_soon(send_until_failure, socket, settings, token)
            # The device sends nothing more, so any further event ends the connection.
            await socket.receive()
            tasks.cancel_scope.cancel()
