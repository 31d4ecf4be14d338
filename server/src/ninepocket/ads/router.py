"""What the app's banner reads. It takes no token, so an impression identifies nobody."""

import random
from uuid import UUID

from fastapi import APIRouter, Response

from ninepocket.ads.schemas import AdResponse
from ninepocket.ads.service import IMAGE_SIGNATURES, describe_banners, get_banner
from ninepocket.database import DatabaseSession
from ninepocket.settings import CurrentSettings

IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/ads", tags=["ads"])


@router.get("/banner")
def get_ad(session: DatabaseSession, settings: CurrentSettings) -> AdResponse:
    """Returns one of the operator's banners at random."""
    banners = describe_banners(session, settings)
    return AdResponse(banner=random.choice(banners) if banners else None)


@router.get(
    "/banners/{banner_id}/image",
    response_class=Response,
    responses={200: {"content": {media_type: {} for media_type in IMAGE_SIGNATURES}}},
)
def get_banner_image(banner_id: UUID, session: DatabaseSession) -> Response:
    banner = get_banner(session, banner_id)
    return Response(banner.image, media_type=banner.media_type, headers=IMAGE_HEADERS)
