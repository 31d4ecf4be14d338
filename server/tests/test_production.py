import pytest
from fastapi.testclient import TestClient

from ninepocket.main import create_app
from ninepocket.production import ProductionSettings, main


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
