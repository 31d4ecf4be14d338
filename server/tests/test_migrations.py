from alembic import command
from sqlalchemy import inspect

from dev.databases import get_alembic_config, migrate_database
from ninepocket.database import get_engine


def test_migrations_match_the_models():
    command.check(get_alembic_config())


def test_downgrade_removes_every_table():
    try:
        command.downgrade(get_alembic_config(), "base")
        assert inspect(get_engine()).get_table_names() == ["alembic_version"]
    finally:
        migrate_database()
        get_engine().dispose()
