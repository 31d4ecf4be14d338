from alembic import command
from sqlalchemy import inspect

from dev.databases import get_alembic_config, migrate_database
from ninepocket.database import get_engine
from tests.support.valuation import add_copies, import_prices


def test_migrations_match_the_models():
    command.check(get_alembic_config())


def test_downgrade_removes_every_table():
    try:
        command.downgrade(get_alembic_config(), "base")
        assert inspect(get_engine()).get_table_names() == ["alembic_version"]
    finally:
        migrate_database()
        get_engine().dispose()


def test_binder_shared_in_version_1_0_is_complete_after_the_upgrade(client, user, tmp_path):
    import_prices(tmp_path, 0, Opt="1.50")
    add_copies(client, user, "Opt", 2)
    client.post("/share", json={"shareId": "AbCdEf123456"}, headers=user.headers)
    command.downgrade(get_alembic_config(), "0005_binder_snapshots")

    migrate_database()

    assert "2 cards worth $3.00" in client.get("/b/AbCdEf123456").text
