from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import build_alembic_config, create_temporary_database
from quartile.database import Base, open_session


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(
        session.connection(), opts={"compare_server_default": True}
    )

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database("quartile_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with open_session(database_url) as session:
            assert inspect(session.connection()).get_table_names() == ["alembic_version"]
