"""Sign in with Apple: identity token verification, code exchange and revocation."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from typing import Any

import httpx
import jwt

from ninepocket.auth.credentials import InvalidCredentialsError
from ninepocket.auth.schemas import AppleCredential
from ninepocket.clock import get_current_time
from ninepocket.errors import ApiError
from ninepocket.settings import AppleSettings

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/auth/apple/callback"
REQUEST_TIMEOUT_SECONDS = 8
CLOCK_SKEW = timedelta(seconds=30)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleRejectedError(InvalidCredentialsError):
    def __init__(self) -> None:
        super().__init__("Apple couldn't confirm this sign-in. Try again.")


class AppleUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "apple_unavailable", "Couldn't reach Apple. Try again in a moment.")


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None
    client_id: str
    refresh_token: str


class AppleClient:
    def __init__(self, settings: AppleSettings, public_base_url: str) -> None:
        self.settings = settings
        self.redirect_uri = public_base_url + CALLBACK_PATH
        self.private_key = jwt.Key.load(settings.private_key_path.read_bytes(), "ES256")
        self.key_client = jwt.PyJWKClient(
            f"{settings.issuer_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS
        )

    def verify_credential(self, credential: AppleCredential) -> AppleIdentity:
        """Apple accepts each authorization code once, so a credential cannot be replayed."""
        claims = self.decode_identity_token(credential.identity_token)
        if claims.get("nonce") != sha256(credential.nonce.encode()).hexdigest():
            raise AppleRejectedError

        tokens = self.exchange_code(claims["aud"], credential.authorization_code)
        if self.decode_identity_token(tokens["id_token"])["sub"] != claims["sub"]:
            raise AppleRejectedError

        # Apple sends this claim as a boolean or as a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        email = claims.get("email") if is_email_verified else None
        return AppleIdentity(
            subject=claims["sub"],
            verified_email=email.lower() if email else None,
            client_id=claims["aud"],
            refresh_token=tokens["refresh_token"],
        )

    def revoke_token(self, client_id: str, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        response = self.post_form("/auth/revoke", client_id, form)
        if not is_invalid_grant(response):
            require_success(response)

    def decode_identity_token(self, token: str) -> dict[str, Any]:
        client_ids = [self.settings.bundle_id, self.settings.services_id]
        try:
            return jwt.decode(
                token,
                self.key_client.get_signing_key_from_jwt(token),
                ["RS256"],
                issuer=self.settings.issuer_url,
                audience=[client_id for client_id in client_ids if client_id],
                leeway=CLOCK_SKEW,
                options={"require": ["sub", "exp"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            logger.exception("Fetching Apple's signing keys failed")
            raise AppleUnavailableError from error
        except jwt.PyJWTError as error:
            raise AppleRejectedError from error

    def exchange_code(self, client_id: str, authorization_code: str) -> dict[str, str]:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        # Only the web flow, which Android uses, has a redirect URI.
        if client_id == self.settings.services_id:
            form["redirect_uri"] = self.redirect_uri
        response = self.post_form("/auth/token", client_id, form)
        if is_invalid_grant(response):
            raise AppleRejectedError
        require_success(response)
        tokens: dict[str, str] = response.json()
        return tokens

    def post_form(self, path: str, client_id: str, form: dict[str, str]) -> httpx.Response:
        client = {"client_id": client_id, "client_secret": self.create_client_secret(client_id)}
        try:
            return httpx.post(
                self.settings.issuer_url + path, data=client | form, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except httpx.TransportError as error:
            logger.exception("Request to Apple's %s failed", path)
            raise AppleUnavailableError from error

    def create_client_secret(self, client_id: str) -> str:
        now = get_current_time()
        claims = {
            "iss": self.settings.team_id,
            "sub": client_id,
            "aud": self.settings.issuer_url,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, "ES256", {"kid": self.settings.key_id})


def is_invalid_grant(response: httpx.Response) -> bool:
    return response.status_code == 400 and "invalid_grant" in response.text


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        logger.error("Apple answered %s with status %d", response.url.path, response.status_code)
        raise AppleUnavailableError
