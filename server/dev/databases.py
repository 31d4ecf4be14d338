"""Creates, migrates and drops the database that DATABASE_URL names."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from ninepocket.database import get_engine

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def connect_to_maintenance_database() -> psycopg.Connection:
    url = get_engine().url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def get_database_name() -> str:
    name = get_engine().url.database
    if not name:
        raise ValueError("DATABASE_URL must include a database name")
    return name


def create_database_if_absent() -> None:
    name = get_database_name()
    with connect_to_maintenance_database() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    get_engine().dispose()
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database() as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name())))


def get_alembic_config() -> Config:
    return Config(toml_file=PYPROJECT_PATH)


def migrate_database() -> None:
    command.upgrade(get_alembic_config(), "head")
