import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from ninepocket.main import create_app
from ninepocket.production import ProductionSettings, create_production_app


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("SMTP_HOST", "smtp.example.com")
    monkeypatch.setenv("SMTP_SENDER", "no-reply@example.com")


@pytest.mark.parametrize(
    ("variable", "value", "expected_field"),
    [
        ("SECRET_KEY", "", "secret_key"),
        ("SECRET_KEY", "too short", "secret_key"),
        ("ADMIN_TOKEN", "too short", "admin_token"),
        ("PUBLIC_BASE_URL", "http://ninepocket.example", "public_base_url"),
        ("SMTP_HOST", "", "smtp.host"),
        ("APPLE_TEAM_ID", "TEAMID1234", "apple.issuer_url"),
    ],
)
def test_start_is_refused_with_an_invalid_setting(monkeypatch, variable, value, expected_field):
    monkeypatch.setenv(variable, value)

    with pytest.raises(ValidationError, match=expected_field):
        create_production_app()


def test_settings_error_does_not_print_secrets(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "a-short-secret")

    with pytest.raises(ValidationError) as raised:
        create_production_app()

    assert "a-short-secret" not in str(raised.value)


@pytest.mark.parametrize("path", ["/dev/accounts", "/dev/mail", "/admin/banners", "/docs"])
def test_production_has_no_development_route(path):
    client = TestClient(create_app(ProductionSettings()))

    assert client.get(path).status_code == 404
