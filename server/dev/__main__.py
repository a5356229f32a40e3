"""The development entry point: `python -m dev`."""

from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.app import DevSettings, create_dev_app
from dev.databases import create_database_if_missing, migrate_database
from dev.demo_accounts import load_demo_accounts, seed_demo_accounts
from quartile.config import SERVER_DIRECTORY, load_settings
from quartile.content.publishing import format_refusal, publish_content
from quartile.content.source.checker import load_bank
from quartile.content.source.problems import InvalidContentError
from quartile.database import open_session
from quartile.errors import summarize_error

CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"

cli = typer.Typer(
    help="Run the Quartile server for development.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("prepare")
def prepare_database(
    content_directory: Annotated[
        Path, typer.Option(exists=True, file_okay=False)
    ] = CONTENT_DIRECTORY,
) -> None:
    """Create and migrate the database, publish the content and seed the demo accounts."""
    database_url = load_settings(DevSettings).database_url
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = summarize_error(error).rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL to a server and role that can create databases."
        ) from None
    migrate_database(database_url)

    accounts = load_demo_accounts()
    with open_session(database_url) as session:
        try:
            result = publish_content(session, load_bank(content_directory))
        except InvalidContentError as error:
            raise SystemExit(format_refusal(error)) from None
        seed_demo_accounts(session, accounts)
        session.commit()
    typer.echo(
        f"{make_url(database_url)} is ready with content version {result.content_version}. "
        "The demo logins are in dev/demo-accounts.json."
    )


@cli.command("serve")
def serve_api(port: Annotated[int, typer.Option(min=1, max=65535)] = 8000) -> None:
    """Serve the API on the loopback interface. Mail is printed, not sent."""
    uvicorn.run(create_dev_app(load_settings(DevSettings)), host="127.0.0.1", port=port)


if __name__ == "__main__":
    cli()
