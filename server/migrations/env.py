"""Runs migrations on the caller's `database_url` attribute, or else on DATABASE_URL."""

from alembic import context

import quartile.main  # noqa: F401 (registers every model on Base.metadata)
from quartile.database import Base, open_session

with open_session(context.config.attributes.get("database_url")) as session:
    context.configure(
        connection=session.connection(), target_metadata=Base.metadata, compare_server_default=True
    )
    context.run_migrations()
    session.commit()
