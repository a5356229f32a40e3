"""Error reporting that the commands of `python -m quartile` share."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from quartile.database import open_session
from quartile.errors import summarize_error


def exit_with_error(*lines: str) -> NoReturn:
    typer.echo("\n".join(lines), err=True)
    raise typer.Exit(1)


@contextmanager
def open_command_session() -> Iterator[Session]:
    """Open a session on DATABASE_URL. A database error exits with its cause, not a traceback."""
    try:
        with open_session() as session:
            yield session
    except DBAPIError as error:
        exit_with_error(
            summarize_error(error), "Check DATABASE_URL, and that `alembic upgrade head` has run."
        )
