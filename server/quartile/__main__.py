"""The operator's command line: `python -m quartile`."""

import json

import typer

from quartile.content.cli import content_app
from quartile.main import build_api
from quartile.reports.cli import reports_app

cli = typer.Typer(
    help="Operate the Quartile server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(content_app, name="content")
cli.add_typer(reports_app, name="reports")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(build_api().openapi(), indent=2))


if __name__ == "__main__":
    cli()
