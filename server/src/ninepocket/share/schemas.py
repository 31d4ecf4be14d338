from pydantic import Field

from ninepocket.schemas import ApiModel


class ShareRequest(ApiModel):
    share_id: str = Field(
        pattern=r"^[A-Za-z0-9_-]{12}$", description="Random, and never used before."
    )


class ShareLinkResponse(ApiModel):
    share_id: str
    url: str
    created_at: int


class ShareStatusResponse(ApiModel):
    link: ShareLinkResponse | None = Field(description="Null while sharing is off.")
