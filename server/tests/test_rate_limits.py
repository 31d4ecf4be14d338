from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from ninepocket import rate_limits
from ninepocket.main import create_app
from tests.support.accounts import PASSWORD, delete_account, log_in
from tests.support.sockets import reserve_closed_port

WRONG_LOGIN = {"email": "alex@example.com", "password": "incorrect"}


@pytest.fixture
def settings(settings):
    prefix = f"{settings.redis_key_prefix}:{uuid4()}"
    return settings.model_copy(update={"rate_limit_multiplier": 1, "redis_key_prefix": prefix})


@pytest.fixture
def client_without_redis(settings):
    with reserve_closed_port() as port:
        redis_url = f"redis://127.0.0.1:{port}"
        yield TestClient(create_app(settings.model_copy(update={"redis_url": redis_url})))


def count_allowed_requests(send_request):
    return next(index for index in range(1000) if send_request(index).status_code == 429)


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("POST", "/auth/signup", rate_limits.SIGN_UP_PER_ADDRESS),
        ("POST", "/auth/login", rate_limits.SIGN_IN_PER_ADDRESS),
        ("POST", "/auth/apple", rate_limits.SIGN_IN_PER_ADDRESS),
        ("POST", "/auth/password-reset", rate_limits.MAIL_PER_ADDRESS),
        ("POST", "/delete-account", rate_limits.MAIL_PER_ADDRESS),
        ("GET", "/b/AbCdEf123456", rate_limits.PAGE_PER_ADDRESS),
        ("GET", "/admin/banners", rate_limits.SIGN_IN_PER_ADDRESS),
    ],
)
def test_route_is_limited_per_address(client, method, path, limit):
    assert count_allowed_requests(lambda _: client.request(method, path)) == limit.request_count


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/login", rate_limits.SIGN_IN_PER_EMAIL),
        ("/auth/password-reset", rate_limits.MAIL_PER_EMAIL),
    ],
)
def test_route_is_limited_per_email_across_addresses(app, path, limit):
    def send_request(index):
        return TestClient(app, client=(f"192.0.2.{index}", 1)).post(path, json=WRONG_LOGIN)

    assert count_allowed_requests(send_request) == limit.request_count


def test_ipv6_addresses_of_one_network_share_a_limit(app):
    def send_request(index):
        return TestClient(app, client=(f"2001:db8::{index}", 1)).post("/auth/login")

    assert count_allowed_requests(send_request) == rate_limits.SIGN_IN_PER_ADDRESS.request_count


def test_account_deletion_is_limited_per_user(client, user):
    count = count_allowed_requests(lambda _: delete_account(client, user, password="incorrect"))

    assert count == rate_limits.REAUTHENTICATION_PER_USER.request_count


def test_password_change_is_limited_per_user(client, user):
    body = {"currentPassword": "incorrect", "newPassword": PASSWORD}

    count = count_allowed_requests(
        lambda _: client.post("/auth/password", json=body, headers=user.headers)
    )

    assert count == rate_limits.REAUTHENTICATION_PER_USER.request_count


def test_turning_sharing_on_is_limited_per_user(client, user):
    body = {"shareId": "AbCdEf123456"}

    count = count_allowed_requests(lambda _: client.post("/share", json=body, headers=user.headers))

    assert count == rate_limits.SHARING_PER_USER.request_count


def test_limit_is_shared_between_processes(client, settings):
    count_allowed_requests(lambda _: client.post("/auth/login"))

    response = TestClient(create_app(settings)).post("/auth/login")

    assert response.json()["code"] == "rate_limited"
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_limit_does_not_affect_another_address(app, client, user):
    count_allowed_requests(lambda _: client.post("/auth/login"))

    other_client = TestClient(app, client=("192.0.2.1", 1))

    assert log_in(other_client, user.email, PASSWORD).id == user.id


def test_sign_in_works_without_redis(client_without_redis, user):
    assert log_in(client_without_redis, user.email).id == user.id


def test_limit_holds_without_redis(client_without_redis):
    count = count_allowed_requests(lambda _: client_without_redis.post("/auth/login"))

    assert count == rate_limits.SIGN_IN_PER_ADDRESS.request_count


def test_health_is_degraded_without_redis(client, client_without_redis):
    assert client.get("/health").json() == {"status": "ok"}
    assert client_without_redis.get("/health").json() == {"status": "degraded"}
