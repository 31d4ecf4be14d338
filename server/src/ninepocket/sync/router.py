from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Response, WebSocket

from ninepocket.auth.dependencies import CurrentUser
from ninepocket.database import DatabaseSession
from ninepocket.settings import CurrentSettings
from ninepocket.share.service import find_active_link
from ninepocket.share.snapshots import commit_snapshot_update
from ninepocket.sync.data_loss import verify_known_version
from ninepocket.sync.live_updates import serve_live_updates
from ninepocket.sync.mutations import MAX_TIMESTAMP
from ninepocket.sync.pull import pull_rows
from ninepocket.sync.push import push_mutations
from ninepocket.sync.schemas import MAX_PAGE_SIZE, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("", dependencies=[Depends(verify_known_version)])
def pull_changes(
    user: CurrentUser,
    session: DatabaseSession,
    response: Response,
    since: Annotated[int, Query(ge=0, le=MAX_TIMESTAMP)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 1000,
) -> PullResponse:
    # A phone's HTTP cache would keep the rows after a sign-out.
    response.headers["Cache-Control"] = "no-store"
    return pull_rows(session, user, since, limit)


@router.post("", dependencies=[Depends(verify_known_version)])
def push_changes(
    body: PushRequest,
    user: CurrentUser,
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> PushResponse:
    response = push_mutations(session, user.id, body.mutations)
    if response.rows.entries and find_active_link(session, user.id):
        background_tasks.add_task(commit_snapshot_update, user.id)
    return response


@router.websocket("/live")
async def open_live_updates(socket: WebSocket, settings: CurrentSettings) -> None:
    await serve_live_updates(socket, settings)
