import pytest
from sqlmodel import func, select

from ninepocket.share import binder, snapshots
from ninepocket.share.models import BinderSnapshotLine
from tests.share.conftest import BINDER_PATH
from tests.support.valuation import add_copies, import_prices


@pytest.fixture(autouse=True)
def snapshot_small_binders(monkeypatch):
    monkeypatch.setattr(binder, "MIN_SNAPSHOT_LINE_COUNT", 2)


@pytest.fixture(autouse=True)
def own_two_cards(client, user, tmp_path, share_binder):
    import_prices(tmp_path, 0, Opt="1.00", Shock="2.00")
    add_copies(client, user, "Opt", 3)
    add_copies(client, user, "Shock", 1)


def count_snapshot_lines(session):
    return session.scalar(select(func.count()).select_from(BinderSnapshotLine))


def test_first_view_stores_a_snapshot(client, session):
    client.get(BINDER_PATH)

    assert count_snapshot_lines(session) == 2


def test_binder_below_the_minimum_stores_no_snapshot(client, session, monkeypatch):
    monkeypatch.setattr(binder, "MIN_SNAPSHOT_LINE_COUNT", 3)

    client.get(BINDER_PATH)

    assert count_snapshot_lines(session) == 0


@pytest.mark.parametrize(
    "query", [{"q": "shock"}, *({"sort": sort} for sort in binder.SORT_KEY_SQL)]
)
def test_snapshot_gives_the_same_page_without_the_entries(client, query, monkeypatch):
    computed_page = client.get(BINDER_PATH, params=query).text
    monkeypatch.delattr(binder, "COMPUTED_LINES_SQL")

    assert client.get(BINDER_PATH, params=query).text == computed_page


def test_edit_shows_on_the_next_view(client, user):
    client.get(BINDER_PATH)

    add_copies(client, user, "Opt", 4)

    assert "8 cards worth $9.00" in client.get(BINDER_PATH).text


def test_deleted_entry_is_absent_from_the_next_view(client, user):
    client.get(BINDER_PATH)

    add_copies(client, user, "Opt", -3)

    assert "1 card worth $2.00" in client.get(BINDER_PATH).text


def test_edit_keeps_the_other_lines_of_its_printing(client, user):
    client.get(BINDER_PATH)

    add_copies(client, user, "Opt", 1, condition="LP")

    assert "5 cards worth $6.00" in client.get(BINDER_PATH).text


def test_edit_within_the_limit_keeps_the_snapshot(client, session, user):
    client.get(BINDER_PATH)
    add_copies(client, user, "Opt", 1, condition="LP")

    client.get(BINDER_PATH)

    assert count_snapshot_lines(session) == 2


def test_edits_past_the_limit_replace_the_snapshot(client, session, user, monkeypatch):
    monkeypatch.setattr(snapshots, "MAX_CHANGED_ENTRY_COUNT", 1)
    client.get(BINDER_PATH)
    add_copies(client, user, "Opt", 1, condition="LP")
    add_copies(client, user, "Opt", 1, condition="MP")

    client.get(BINDER_PATH)

    assert count_snapshot_lines(session) == 4


def test_price_import_shows_on_the_next_view(client, tmp_path):
    client.get(BINDER_PATH)

    import_prices(tmp_path, 1, Opt="10.00", Shock="2.00")

    assert "4 cards worth $32.00" in client.get(BINDER_PATH).text


def test_price_import_replaces_the_snapshot(client, session, tmp_path):
    client.get(BINDER_PATH)
    import_prices(tmp_path, 1, Opt="10.00", Shock="2.00")

    client.get(BINDER_PATH)

    assert session.scalar(select(func.max(BinderSnapshotLine.unit_cents))) == 1000


def test_revocation_deletes_the_snapshot(client, session, user):
    client.get(BINDER_PATH)

    client.delete("/share", headers=user.headers)

    assert count_snapshot_lines(session) == 0
