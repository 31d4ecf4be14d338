from uuid import UUID

from pydantic import Field

from ninepocket.auth.schemas import AppleCredential, Password
from ninepocket.schemas import ApiModel


class AccountResponse(ApiModel):
    user_id: UUID
    email: str | None
    has_password: bool = Field(description="False for an account that signs in with Apple.")
    created_at: int


class AccountDeletionRequest(ApiModel):
    """The password, or for an account without one a fresh Apple credential."""

    password: Password | None = None
    apple_credential: AppleCredential | None = None
