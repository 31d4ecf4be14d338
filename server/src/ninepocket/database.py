"""The PostgreSQL engine and the transaction of a request or a job."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine, make_url, text
from sqlmodel import Session, create_engine

from ninepocket.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
# For work outside a request's transaction, such as authenticating a WebSocket.
OVERFLOW_CONNECTION_COUNT = 5
PLANNER_SETTINGS_SQL = "SET LOCAL work_mem = '32MB'; SET LOCAL jit = off"


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=OVERFLOW_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        # No prepared statements: a plan cached while a table was small scans it for each id of a
        # sync batch, until the next automatic ANALYZE.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "prepare_threshold": None},
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def configure_collection_planner(session: Session) -> None:
    """Prepare the transaction for a statement over all entries of one user.

    With the defaults, a large collection spills to disk and pays for JIT compilation.
    """
    session.connection().execute(text(PLANNER_SETTINGS_SQL))


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Wait for a pool connection on the event loop.

    If requests waited in worker threads instead, a burst would occupy every thread and
    deadlock the requests that already hold a connection.
    """
    async with request.app.state.connection_semaphore:
        yield


def get_session(
    _: Annotated[None, Depends(reserve_connection, scope="function")],
) -> Iterator[Session]:
    with open_session() as session:
        yield session


# The function scope commits before the response is sent and before background tasks run.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
