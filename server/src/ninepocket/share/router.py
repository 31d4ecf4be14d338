from fastapi import APIRouter

from ninepocket.auth.dependencies import CurrentUser
from ninepocket.clock import to_epoch_milliseconds
from ninepocket.database import DatabaseSession
from ninepocket.rate_limits import SHARING_PER_USER, CurrentRateLimiter
from ninepocket.settings import ApiSettings, CurrentSettings
from ninepocket.share.models import ShareLink
from ninepocket.share.schemas import ShareLinkResponse, ShareRequest, ShareStatusResponse
from ninepocket.share.service import activate_link, find_active_link, get_binder_url, revoke_link

router = APIRouter(prefix="/share", tags=["share"])


@router.get("")
def get_share_status(
    user: CurrentUser, session: DatabaseSession, settings: CurrentSettings
) -> ShareStatusResponse:
    return to_status_response(settings, find_active_link(session, user.id))


@router.post("")
def enable_sharing(
    body: ShareRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    rate_limiter: CurrentRateLimiter,
) -> ShareStatusResponse:
    """Turns sharing on. If it is on already, the existing link is returned unchanged."""
    rate_limiter.enforce_limit(SHARING_PER_USER, str(user.id))
    return to_status_response(settings, activate_link(session, user.id, body.share_id))


@router.delete("", status_code=204)
def disable_sharing(user: CurrentUser, session: DatabaseSession) -> None:
    revoke_link(session, user.id)


def to_status_response(settings: ApiSettings, link: ShareLink | None) -> ShareStatusResponse:
    if link is None:
        return ShareStatusResponse(link=None)
    return ShareStatusResponse(
        link=ShareLinkResponse(
            share_id=link.share_id,
            url=get_binder_url(settings, link.share_id),
            created_at=to_epoch_milliseconds(link.created_at),
        )
    )
