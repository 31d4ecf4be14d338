from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from ninepocket.schemas import STORABLE_TEXT, ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_DISPLAY_NAME_LENGTH = 40

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT
]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    STORABLE_TEXT,
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName


class LogInRequest(ApiModel):
    email: Email
    password: Password


class AppleCredential(ApiModel):
    identity_token: Annotated[str, Field(min_length=1, max_length=8192), STORABLE_TEXT]
    authorization_code: Annotated[str, Field(min_length=1, max_length=1024), STORABLE_TEXT]
    nonce: Annotated[str, Field(min_length=1, max_length=256), STORABLE_TEXT]
    full_name: Annotated[str, Field(max_length=1024), STORABLE_TEXT] | None = None


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class SessionResponse(ApiModel):
    token: str
    expires_at: int = Field(description="Epoch milliseconds. Renew the token before this time.")
    user_id: UUID
    email: str | None
    has_password: bool = Field(description="False for an account that signs in with Apple.")
