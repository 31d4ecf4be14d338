"""Each run has its own database and Redis key prefix, and each test starts with empty tables.

TEST_POSTGRES_URL and TEST_REDIS_URL override the servers' addresses.
"""

import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlmodel import Session

from dev.databases import create_database_if_absent, drop_database, migrate_database
from dev.mail import MailOutbox
from dev.settings import create_dev_settings
from ninepocket.database import get_engine
from ninepocket.main import create_app
from ninepocket.settings import get_settings
from tests.support.accounts import sign_up
from tests.support.tables import delete_all_rows


def pytest_configure():
    run_name = f"ninepocket_test_{uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("TEST_POSTGRES_URL", "postgresql://postgres@127.0.0.1"))
    os.environ.update(
        DATABASE_URL=server_url.set(database=run_name).render_as_string(hide_password=False),
        REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379"),
        REDIS_KEY_PREFIX=run_name,
        PUBLIC_BASE_URL="https://ninepocket.example",
    )
    get_settings.cache_clear()
    get_engine.cache_clear()


@pytest.fixture(scope="session", autouse=True)
def database():
    create_database_if_absent()
    try:
        migrate_database()
        yield
    finally:
        drop_database()


@pytest.fixture(autouse=True)
def empty_tables(database):
    delete_all_rows()


@pytest.fixture
def session():
    """A session for arranging and inspecting rows. Commit before calling the API."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings():
    return create_dev_settings()


@pytest.fixture
def outbox():
    return MailOutbox()


@pytest.fixture
def app(settings, outbox):
    return create_app(settings, outbox)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def user(client):
    return sign_up(client, "alex@example.com", "Alex")


@pytest.fixture
def other_user(client):
    return sign_up(client, "blake@example.com", "Blake")
