import asyncio

import pytest
from fastapi.testclient import TestClient
from httpx import ASGITransport, AsyncClient
from sqlmodel import create_engine, select

from ninepocket import database
from ninepocket.auth.models import User
from ninepocket.database import DatabaseSession
from ninepocket.request_limits import DEFAULT_MAX_BODY_BYTES
from tests.support.sockets import reserve_closed_port

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [bytes(DEFAULT_MAX_BODY_BYTES + 1), iter([bytes(DEFAULT_MAX_BODY_BYTES), b" "])],
    ids=["declared length", "chunked"],
)
def test_oversized_body_is_refused(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("url", ["/b/a%00b", "/b/AbCdEf123456?q=%00"])
def test_nul_in_the_url_is_refused(client, url):
    assert client.get(url).json()["message"] == "The URL must not contain NUL."


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=len)
def test_malformed_json_is_a_client_error(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json().keys() == {"code", "message"}


def test_unknown_path_has_the_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_database_outage_is_a_503_and_not_a_sign_out(client, user, monkeypatch):
    with reserve_closed_port() as port:
        engine = create_engine(f"postgresql+psycopg://127.0.0.1:{port}/unreachable")
        monkeypatch.setattr(database, "get_engine", lambda: engine)

        assert client.get("/account", headers=user.headers).status_code == 503
        assert '<p class="muted">Ninepocket is unavailable' in client.get("/b/AbCdEf123456").text
        assert client.get("/health").status_code == 503
        assert client.get("/health/live").status_code == 200


def test_failed_commit_is_not_acknowledged(app, session):
    @app.post("/conflicting-rows")
    def add_conflicting_rows(session: DatabaseSession) -> None:
        session.add_all([User(email="same@example.com"), User(email="same@example.com")])

    response = TestClient(app, raise_server_exceptions=False).post("/conflicting-rows")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert session.exec(select(User)).all() == []


def test_more_requests_than_threads_and_connections_all_succeed(app, user):
    async def send_requests():
        async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
            requests = [client.get("/share", headers=user.headers) for _ in range(120)]
            return await asyncio.gather(*requests)

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}
