from dataclasses import dataclass
from uuid import UUID

PASSWORD = "correct horse battery"


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    @classmethod
    def from_response(cls, response):
        assert response.is_success, response.text
        body = response.json()
        return cls(UUID(body["userId"]), body["email"], body["token"])


def sign_up(client, email, display_name="Alex"):
    body = {"email": email, "password": PASSWORD, "displayName": display_name}
    return SignedInUser.from_response(client.post("/auth/signup", json=body))


def log_in(client, email, password=PASSWORD):
    body = {"email": email, "password": password}
    return SignedInUser.from_response(client.post("/auth/login", json=body))


def get_token_error(client, user):
    """Return the error code that the user's token meets, or None while it is valid."""
    return client.get("/account", headers=user.headers).json().get("code")


def delete_account(client, user, **body):
    json = body or {"password": PASSWORD}
    return client.request("DELETE", "/account", json=json, headers=user.headers)
