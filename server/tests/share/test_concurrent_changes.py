"""A change that commits during a view of a binder is either absent from the page or whole."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from ninepocket.auth.models import User
from ninepocket.database import get_engine, open_session
from ninepocket.share import binder, snapshots
from ninepocket.share.service import revoke_link
from tests.share.conftest import BINDER_PATH
from tests.support.accounts import delete_account
from tests.support.valuation import add_copies, import_prices


@pytest.fixture(autouse=True)
def own_two_cards(client, user, tmp_path, share_binder, monkeypatch):
    """With a snapshot, and an edit after it."""
    monkeypatch.setattr(snapshots, "MIN_ENTRY_COUNT", 1)
    import_prices(tmp_path, 0, Opt="1.00", Shock="2.00")
    add_copies(client, user, "Opt", 3)
    add_copies(client, user, "Shock", 1)


@pytest.fixture
def get_page_during(client, monkeypatch):
    """Commit a change after the view has chosen its snapshot, and before it reads any line."""
    list_changed_card_ids = binder.list_changed_card_ids

    def get_page(commit_change):
        def list_ids_and_commit_change(*arguments):
            card_ids = list_changed_card_ids(*arguments)
            commit_change()
            return card_ids

        monkeypatch.setattr(binder, "list_changed_card_ids", list_ids_and_commit_change)
        return client.get(BINDER_PATH).text

    return get_page


def test_price_import_mixes_no_prices_of_two_days(get_page_during, tmp_path):
    page = get_page_during(lambda: import_prices(tmp_path, 1, Opt="10.00", Shock="20.00"))

    assert "4 cards worth $5.00" in page


def test_import_of_an_owned_printing_does_not_fail_the_view(
    client, user, get_page_during, tmp_path
):
    add_copies(client, user, "Duress", 1)

    page = get_page_during(lambda: import_prices(tmp_path, 1, Duress="1.00"))

    assert "4 cards worth $5.00" in page


def test_revocation_drops_no_line(client, user, get_page_during):
    page = get_page_during(lambda: client.delete("/share", headers=user.headers))

    assert "4 cards worth $5.00" in page


def test_account_deletion_does_not_fail_the_view(client, user, get_page_during):
    assert "4 cards worth $5.00" in get_page_during(lambda: delete_account(client, user))


def test_revocation_locks_the_user_as_account_deletion_does(session, user):
    revoke_link(session, user.id)

    with open_session() as other_session, pytest.raises(OperationalError, match="obtain lock"):
        other_session.exec(select(User).with_for_update(nowait=True))


def test_view_returns_its_connection_with_the_default_isolation_level(client, session):
    get_engine().dispose()

    client.get(BINDER_PATH)

    assert session.scalar(text("SHOW transaction_isolation")) == "read committed"
