"""Hands the preview a credential that the fake Apple server backs."""

from fastapi import APIRouter

from dev.apple_server import FakeAppleServer
from ninepocket.auth.schemas import AppleCredential
from ninepocket.schemas import ApiModel

fake_server = FakeAppleServer()
router = APIRouter()


class CredentialRequest(ApiModel):
    """The same `subject` signs in to the same account."""

    subject: str = "apple-user"


@router.post("/apple/credential")
def create_apple_credential(body: CredentialRequest | None = None) -> AppleCredential:
    subject = (body or CredentialRequest()).subject
    return fake_server.create_credential(
        "Robin Okafor", sub=subject, email=f"{subject}@relay.example.com", email_verified=True
    )
