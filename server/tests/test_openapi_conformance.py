"""Schemathesis sends valid and invalid requests to every operation, in process."""

from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from dev.mail import MailOutbox
from dev.sample_catalogue.feed import import_sample_catalogue
from dev.settings import ADMIN_TOKEN, create_dev_settings
from ninepocket.main import create_app
from tests.support.accounts import sign_up
from tests.support.tables import delete_all_rows

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


schema = schemathesis.openapi.from_asgi(
    "/openapi.json", create_app(create_dev_settings(), MailOutbox())
)


@pytest.fixture(scope="module", autouse=True)
def empty_tables(database):
    """Overrides the per-test fixture, so that the catalogue is imported once."""
    delete_all_rows()
    import_sample_catalogue(create_dev_settings().public_base_url)


@pytest.fixture
def user(client):
    return sign_up(client, f"{uuid4().hex}@example.com")


@schema.parametrize()
@hypothesis_settings(
    max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_no_response_is_a_server_error_or_outside_the_schema(case, user):
    token = ADMIN_TOKEN if case.path.startswith("/admin") else user.token

    case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
