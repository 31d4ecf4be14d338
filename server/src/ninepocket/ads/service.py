import re
from uuid import UUID

from sqlmodel import Session, col, select

from ninepocket.ads.models import Banner
from ninepocket.ads.schemas import BannerResponse
from ninepocket.errors import ApiError
from ninepocket.settings import ApiSettings

MAX_IMAGE_BYTES = 512 * 1024
IMAGE_SIGNATURES = {
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
}


def validate_image(image: bytes) -> str:
    """Return the media type, judged by content so that no HTML or SVG is served as an image."""
    if len(image) > MAX_IMAGE_BYTES:
        message = f"image must be at most {MAX_IMAGE_BYTES // 1024} KiB."
        raise ApiError(413, "image_too_large", message)
    for media_type, signature in IMAGE_SIGNATURES.items():
        if signature.match(image):
            return media_type
    raise ApiError(415, "unsupported_image", "image must be a PNG, JPEG or WebP file.")


def get_banner(session: Session, banner_id: UUID) -> Banner:
    banner = session.get(Banner, banner_id)
    if banner is None:
        raise ApiError(404, "banner_not_found", f"No banner has the id {banner_id}.")
    return banner


def describe_banners(session: Session, settings: ApiSettings) -> list[BannerResponse]:
    """List the banners, oldest first, without loading their images."""
    rows = session.exec(
        select(Banner.id, Banner.target_url, Banner.alt_text).order_by(col(Banner.created_at))
    )
    return [describe_banner(settings, *row) for row in rows]


def describe_banner(
    settings: ApiSettings, banner_id: UUID, target_url: str, alt_text: str
) -> BannerResponse:
    image_url = f"{settings.public_base_url}/ads/banners/{banner_id}/image"
    return BannerResponse(
        id=banner_id, image_url=image_url, target_url=target_url, alt_text=alt_text
    )
