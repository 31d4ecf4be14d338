from uuid import UUID

from pydantic import Field

from ninepocket.schemas import ApiModel


class BannerResponse(ApiModel):
    id: UUID
    image_url: str = Field(description="Shown at 320 x 50 points.")
    target_url: str
    alt_text: str


class AdResponse(ApiModel):
    banner: BannerResponse | None = Field(description="Null when the operator has uploaded none.")
