"""Driven by the OpenAPI document, so that a new endpoint is private unless it is listed here."""

import re
from uuid import uuid4

import pytest

from dev.settings import create_dev_settings
from ninepocket.main import create_app
from tests.support.accounts import delete_account

PUBLIC_OPERATION_IDS = {
    "get_health",
    "get_liveness",
    "sign_up",
    "log_in",
    "log_in_with_apple",
    "request_password_reset",
    "get_ad",
    "get_banner_image",
}


def pytest_generate_tests(metafunc):
    paths = create_app(create_dev_settings()).openapi()["paths"]
    operations = [
        pytest.param(method, re.sub(r"\{\w+\}", str(uuid4()), path), id=operation["operationId"])
        for path, operations_by_method in paths.items()
        for method, operation in operations_by_method.items()
        if operation["operationId"] not in PUBLIC_OPERATION_IDS
    ]
    metafunc.parametrize(("method", "url"), operations)


def test_request_without_a_token_is_refused(client, method, url):
    response = client.request(method, url)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_revoked_token_is_refused(client, user, method, url):
    client.post("/auth/logout", headers=user.headers)

    assert client.request(method, url, headers=user.headers).status_code == 401


def test_token_of_a_deleted_account_is_refused(client, user, method, url):
    delete_account(client, user)

    assert client.request(method, url, headers=user.headers).status_code == 401
