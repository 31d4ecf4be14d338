"""A loopback fake of Apple's key, token and revocation endpoints, from Apple's documentation."""

import json
import secrets
import time
from hashlib import sha256
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread
from urllib.parse import parse_qsl

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from ninepocket.auth.schemas import AppleCredential
from ninepocket.settings import AppleSettings

BUNDLE_ID = "example.ninepocket"
SERVICES_ID = "example.ninepocket.web"
TEAM_ID = "TEAMID1234"
KEY_ID = "fake-key"
TOKEN_LIFETIME_SECONDS = 600
POLL_INTERVAL_SECONDS = 0.05

Reply = tuple[int, object]


class FakeAppleServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), FakeAppleHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.developer_key = ec.generate_private_key(ec.SECP256R1())
        self.key_directory = TemporaryDirectory()
        self.identity_tokens_by_code: dict[str, str] = {}
        self.issued_refresh_tokens: list[str] = []
        self.revoked_refresh_tokens: list[str] = []
        self.is_available = True

    def start(self) -> AppleSettings:
        """Serve in a daemon thread, and return the settings that point the API here."""
        Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
        key_path = Path(self.key_directory.name) / "developer-key.p8"
        key_path.write_bytes(
            self.developer_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        return AppleSettings(
            issuer_url=self.url,
            team_id=TEAM_ID,
            key_id=KEY_ID,
            private_key_path=key_path,
            bundle_id=BUNDLE_ID,
            services_id=SERVICES_ID,
        )

    def stop(self) -> None:
        self.shutdown()
        self.server_close()
        self.key_directory.cleanup()

    def create_credential(self, full_name: str | None, **claims: object) -> AppleCredential:
        """Return what a phone gets from Apple. `claims` override the identity token's own."""
        nonce, code = secrets.token_urlsafe(), secrets.token_urlsafe()
        default_claims = {
            "iss": self.url,
            "aud": BUNDLE_ID,
            "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
            "nonce": sha256(nonce.encode()).hexdigest(),
        }
        key = jwt.Key.load(self.signing_key, "RS256")
        token = jwt.encode(default_claims | claims, key, "RS256", {"kid": KEY_ID})
        self.identity_tokens_by_code[code] = token
        return AppleCredential(
            identity_token=token, authorization_code=code, nonce=nonce, full_name=full_name
        )

    def list_keys(self) -> Reply:
        key = RSAAlgorithm.to_jwk(self.signing_key.public_key(), as_dict=True)
        return 200, {"keys": [key | {"kid": KEY_ID, "use": "sig", "alg": "RS256"}]}

    def handle_form(self, path: str, form: dict[str, str]) -> Reply:
        if not self.is_valid_client(form):
            return 400, {"error": "invalid_client"}
        if path == "/auth/revoke":
            self.revoked_refresh_tokens.append(form["token"])
            return 200, {}
        identity_token = self.identity_tokens_by_code.pop(form["code"], None)
        is_web_flow = form["client_id"] == SERVICES_ID
        if identity_token is None or is_web_flow != ("redirect_uri" in form):
            return 400, {"error": "invalid_grant"}
        self.issued_refresh_tokens.append(secrets.token_urlsafe())
        return 200, {"id_token": identity_token, "refresh_token": self.issued_refresh_tokens[-1]}

    def is_valid_client(self, form: dict[str, str]) -> bool:
        try:
            jwt.decode(
                form["client_secret"],
                jwt.Key.load(self.developer_key.public_key(), "ES256"),
                ["ES256"],
                audience=self.url,
                issuer=TEAM_ID,
                subject=form["client_id"],
            )
        except jwt.InvalidTokenError:
            return False
        return True


class FakeAppleHandler(BaseHTTPRequestHandler):
    server: FakeAppleServer

    def do_GET(self) -> None:
        self.send_reply(self.server.list_keys())

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.server.is_available:
            self.send_reply(self.server.handle_form(self.path, dict(parse_qsl(body))))
        else:
            self.send_reply((503, {}))

    def send_reply(self, reply: Reply) -> None:
        status_code, body = reply
        self.send_response_only(status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
