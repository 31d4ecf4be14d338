import json
import subprocess
import sys

import httpx
import pytest
from fastapi.testclient import TestClient

from ninepocket.main import create_app
from ninepocket.production import ProductionSettings, main
from tests.support.sockets import reserve_closed_port


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("SMTP_HOST", "smtp.example.com")
    monkeypatch.setenv("SMTP_SENDER", "no-reply@example.com")


@pytest.mark.parametrize(
    ("variable", "value", "expected_name"),
    [
        ("SECRET_KEY", "", "SECRET_KEY"),
        ("SECRET_KEY", "too short", "SECRET_KEY"),
        ("ADMIN_TOKEN", "too short", "ADMIN_TOKEN"),
        ("PUBLIC_BASE_URL", "http://ninepocket.example", "PUBLIC_BASE_URL"),
        ("SMTP_HOST", "", "SMTP_HOST"),
        ("APPLE_TEAM_ID", "TEAMID1234", "APPLE_ISSUER_URL"),
    ],
)
def test_start_is_refused_with_an_invalid_setting(monkeypatch, variable, value, expected_name):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit, match=expected_name):
        main()


def test_settings_error_does_not_print_secrets(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "a-short-secret")

    with pytest.raises(SystemExit) as raised:
        main()

    assert "a-short-secret" not in str(raised.value)


@pytest.mark.parametrize("path", ["/dev/accounts", "/dev/mail", "/admin/banners", "/docs"])
def test_production_has_no_development_route(path):
    client = TestClient(create_app(ProductionSettings()))

    assert client.get(path).status_code == 404


def test_running_api_logs_a_request_without_its_url(monkeypatch):
    with reserve_closed_port() as port:
        monkeypatch.setenv("API_PORT", str(port))
    monkeypatch.setenv("API_PROCESS_COUNT", "1")
    command = [sys.executable, "-m", "ninepocket.production"]
    # The transport retries until the process listens.
    client = httpx.Client(transport=httpx.HTTPTransport(retries=8))

    with client, subprocess.Popen(command, stderr=subprocess.PIPE, text=True) as process:
        try:
            client.get(f"http://127.0.0.1:{port}/reset-password?token=mailed-secret")
        finally:
            process.terminate()
        log = process.stderr.read()

    assert "/reset-password" in [json.loads(line).get("route") for line in log.splitlines()]
    assert "mailed-secret" not in log
