"""The operator's routes. They exist only when ADMIN_TOKEN is set."""

import secrets
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import HttpUrl, UrlConstraints

from ninepocket.ads.models import Banner
from ninepocket.ads.schemas import BannerResponse
from ninepocket.ads.service import describe_banner, describe_banners, get_banner, validate_image
from ninepocket.auth.sessions import BEARER_CHALLENGE
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError
from ninepocket.rate_limits import SIGN_IN_PER_ADDRESS, limit_by_address
from ninepocket.schemas import StorableText
from ninepocket.settings import CurrentSettings

admin_scheme = HTTPBearer(scheme_name="AdminToken", auto_error=False)

HttpsUrl = Annotated[HttpUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]


async def require_admin_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(admin_scheme)],
    settings: CurrentSettings,
) -> None:
    if not (
        credentials
        and settings.admin_token
        and secrets.compare_digest(
            credentials.credentials.encode(), settings.admin_token.get_secret_value().encode()
        )
    ):
        message = "Send ADMIN_TOKEN as the bearer token."
        raise ApiError(401, "not_authenticated", message, BEARER_CHALLENGE)


router = APIRouter(
    prefix="/admin/banners",
    tags=["admin"],
    dependencies=[limit_by_address(SIGN_IN_PER_ADDRESS), Depends(require_admin_token)],
)


@router.get("")
def list_banners(session: DatabaseSession, settings: CurrentSettings) -> list[BannerResponse]:
    return describe_banners(session, settings)


@router.post("", status_code=201)
def upload_banner(
    image: UploadFile,
    target_url: Annotated[HttpsUrl, Form(alias="targetUrl")],
    alt_text: Annotated[StorableText, Form(alias="altText", min_length=1, max_length=200)],
    session: DatabaseSession,
    settings: CurrentSettings,
) -> BannerResponse:
    content = image.file.read()
    banner = Banner(
        alt_text=alt_text,
        target_url=str(target_url),
        media_type=validate_image(content),
        image=content,
    )
    session.add(banner)
    return describe_banner(settings, banner.id, banner.target_url, banner.alt_text)


@router.delete("/{banner_id}", status_code=204)
def delete_banner(banner_id: UUID, session: DatabaseSession) -> None:
    session.delete(get_banner(session, banner_id))
