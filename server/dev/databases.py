"""Creation and removal of the databases that development, tests and benchmarks use."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from quartile.config import SERVER_DIRECTORY


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL must name a database: postgresql://host/database_name.")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new, migrated database with a unique name, and drop it afterwards.

    It is created on the server of TEST_DATABASE_URL, or else of DATABASE_URL, or else on localhost.
    """
    server_url = (
        os.environ.get("TEST_DATABASE_URL")
        or os.environ.get("DATABASE_URL")
        or "postgresql://localhost"
    )
    database_url = replace_database_name(server_url, f"{name_prefix}_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
