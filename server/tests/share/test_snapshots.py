import pytest
from sqlmodel import func, select

from ninepocket.catalogue.__main__ import main as run_import_command
from ninepocket.share import binder, snapshots
from ninepocket.share.models import BinderSnapshotLine
from tests.share.conftest import BINDER_PATH
from tests.support.valuation import add_copies, import_prices, write_prices


@pytest.fixture(autouse=True)
def snapshot_small_binders(monkeypatch):
    monkeypatch.setattr(snapshots, "MIN_ENTRY_COUNT", 2)


@pytest.fixture(autouse=True)
def own_two_cards(client, user, tmp_path, share_binder, snapshot_small_binders):
    import_prices(tmp_path, 0, Opt="1.00", Shock="2.00")
    add_copies(client, user, "Opt", 3)
    add_copies(client, user, "Shock", 1)


def count_snapshot_lines(session):
    return session.scalar(select(func.count()).select_from(BinderSnapshotLine))


def share_again(client, user):
    client.delete("/share", headers=user.headers)
    client.post("/share", json={"shareId": "GhIjKl123456"}, headers=user.headers)


def test_push_that_reaches_the_minimum_stores_a_snapshot(session):
    assert count_snapshot_lines(session) == 2


def test_sharing_stores_a_snapshot(client, session, user):
    share_again(client, user)

    assert count_snapshot_lines(session) == 2


def test_binder_below_the_minimum_stores_no_snapshot(client, session, user, monkeypatch):
    monkeypatch.setattr(snapshots, "MIN_ENTRY_COUNT", 3)

    share_again(client, user)

    assert count_snapshot_lines(session) == 0


@pytest.mark.parametrize(
    "query", [{"q": "shock"}, *({"sort": sort} for sort in binder.SORT_KEY_SQL)]
)
def test_snapshot_gives_the_computed_page(client, session, user, query, monkeypatch):
    with monkeypatch.context() as patch:
        patch.delattr(binder, "COMPUTED_LINES_SQL")
        snapshot_page = client.get(BINDER_PATH, params=query).text
    snapshots.delete_snapshot(session, user.id)
    session.commit()

    assert client.get(BINDER_PATH, params=query).text == snapshot_page


@pytest.mark.parametrize("max_changed_count", [0, 1], ids=["stored", "computed"])
@pytest.mark.parametrize(
    ("quantity", "condition", "expected_total"),
    [
        (4, "NM", "8 cards worth $9.00"),
        (-3, "NM", "1 card worth $2.00"),
        (1, "LP", "5 cards worth $6.00"),
    ],
    ids=["addition", "deletion", "second line of a printing"],
)
def test_edit_shows_on_the_next_view(
    client, user, monkeypatch, max_changed_count, quantity, condition, expected_total
):
    monkeypatch.setattr(snapshots, "MAX_CHANGED_ENTRY_COUNT", max_changed_count)

    add_copies(client, user, "Opt", quantity, condition=condition)

    assert expected_total in client.get(BINDER_PATH).text


def test_edit_within_the_limit_keeps_the_snapshot(client, session, user):
    add_copies(client, user, "Opt", 1, condition="LP")

    assert count_snapshot_lines(session) == 2


def test_edits_past_the_limit_are_stored_once(client, session, user, monkeypatch):
    monkeypatch.setattr(snapshots, "MAX_CHANGED_ENTRY_COUNT", 1)

    for condition in ("LP", "MP", "HP"):
        add_copies(client, user, "Opt", 1, condition=condition)

    assert count_snapshot_lines(session) == 4


def test_new_prices_show_before_the_snapshot_is_replaced(client, tmp_path):
    import_prices(tmp_path, 1, Opt="10.00", Shock="2.00")

    assert "4 cards worth $32.00" in client.get(BINDER_PATH).text


def test_import_command_replaces_the_snapshot(session, tmp_path):
    source = write_prices(tmp_path, Opt="10.00", Shock="2.00")

    run_import_command(["--cards", source.cards_location])

    assert session.scalar(select(func.max(BinderSnapshotLine.unit_cents))) == 1000


def test_revocation_deletes_the_snapshot(client, session, user):
    client.delete("/share", headers=user.headers)

    assert count_snapshot_lines(session) == 0


def test_push_after_revocation_stores_no_snapshot(client, session, user):
    client.delete("/share", headers=user.headers)

    add_copies(client, user, "Opt", 1)

    assert count_snapshot_lines(session) == 0
