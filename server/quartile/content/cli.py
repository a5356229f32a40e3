"""The publisher's commands: `python -m quartile content`."""

from pathlib import Path
from typing import Annotated

import typer

from quartile.cli import exit_with_error, open_command_session
from quartile.content.publishing import format_refusal, publish_content
from quartile.content.source.checker import check_bank, load_bank
from quartile.content.source.problems import InvalidContentError
from quartile.content.summary import format_summary

ContentDirectory = Annotated[
    Path, typer.Argument(exists=True, file_okay=False, help="The directory with subjects.yaml.")
]

content_app = typer.Typer(no_args_is_help=True, help="Check and publish questions and tips.")


@content_app.command("check")
def check_directory(directory: ContentDirectory) -> None:
    """Print the counts and every problem of a content directory. Needs no database."""
    bank, problems = check_bank(directory)
    typer.echo(format_summary(bank))
    if problems:
        exit_with_error(*map(str, problems), f"Problems: {len(problems)}.")
    typer.echo("No problems found.")


@content_app.command("publish")
def publish_directory(directory: ContentDirectory) -> None:
    """Check a content directory and publish its changes to DATABASE_URL, all or nothing."""
    try:
        bank = load_bank(directory)
        with open_command_session() as session:
            result = publish_content(session, bank)
    except InvalidContentError as error:
        exit_with_error(format_refusal(error))
    if result.added_count or result.updated_count:
        typer.echo(
            f"Published content version {result.content_version}: "
            f"{result.added_count} added, {result.updated_count} updated."
        )
    else:
        typer.echo(f"No changes. The content version is still {result.content_version}.")
