"""The declarative base, the engine and the per-request session."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import Annotated, Any

import anyio
import psycopg
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, event, make_url
from sqlalchemy.orm import DeclarativeBase, Session, registry

from quartile.config import DatabaseSettings, load_settings
from quartile.errors import ApiError, ErrorCode

CONNECT_TIMEOUT_SECONDS = 5
TCP_USER_TIMEOUT_MS = 10_000
SESSION_QUEUE_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text},
    )


def build_connection_parameters(database_url: str) -> dict[str, Any]:
    """Convert an ordinary `postgresql://` address to the keyword arguments of `psycopg.connect`."""
    url = make_url(database_url)
    return {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "tcp_user_timeout": TCP_USER_TIMEOUT_MS,
        **url.translate_connect_args(username="user", database="dbname"),
        **url.query,
    }


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    engine = create_engine(
        "postgresql+psycopg://",
        pool_size=pool_size,
        # Replaces the connections that a database restart has closed.
        pool_pre_ping=True,
        # Keeps emails and password hashes out of exception messages, and so out of logs.
        hide_parameters=True,
        connect_args=build_connection_parameters(database_url),
    )
    event.listen(engine, "connect", set_idle_transaction_timeout)
    return engine


def set_idle_transaction_timeout(connection: psycopg.Connection, _: object) -> None:
    """Make PostgreSQL release the row locks of a host that fails during a transaction."""
    connection.execute("SET idle_in_transaction_session_timeout = '60s'")
    connection.commit()


@contextmanager
def open_session(database_url: str | None = None) -> Iterator[Session]:
    """Open a session outside a request. `database_url` defaults to the DATABASE_URL setting."""
    engine = create_database_engine(database_url or load_settings(DatabaseSettings).database_url)
    try:
        with Session(engine, expire_on_commit=False) as session:
            yield session
    finally:
        engine.dispose()


def begin_snapshot(session: Session) -> None:
    """Replace the session's transaction with one whose queries all read the same snapshot."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session. A route that writes commits before it returns.

    Requests queue on a semaphore of the pool's size, in the event loop. If they queued on the pool
    itself, they would occupy every worker thread and deadlock the requests that hold a connection.
    """
    semaphore: anyio.Semaphore = request.app.state.session_semaphore
    try:
        with anyio.fail_after(SESSION_QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The server is busy. Retry later.") from None
    session = Session(request.app.state.engine, expire_on_commit=False)
    try:
        yield session
    finally:
        try:
            await run_in_threadpool(session.close)
        finally:
            semaphore.release()


# The function scope frees the connection before the response is sent to a possibly slow client.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
