from datetime import UTC, datetime
from typing import Annotated

import typer

from quartile.cli import open_command_session
from quartile.reports.models import QuestionReport
from quartile.reports.service import list_reports
from quartile.schemas import format_timestamp

reports_app = typer.Typer(help="Read candidates' reports of questions.", no_args_is_help=True)


def format_report(report: QuestionReport) -> str:
    # repr escapes line breaks and terminal control characters in the user's text.
    comment = repr(report.comment) if report.comment else ""
    return "\t".join(
        [format_timestamp(report.reported_at), report.question.source_id, report.reason, comment]
    )


@reports_app.command("list")
def print_reports(
    since: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="List only reports from this UTC date onward."),
    ] = None,
) -> None:
    """Print each report's time, question id, reason and comment, newest first."""
    with open_command_session() as session:
        reports = list_reports(session, since.replace(tzinfo=UTC) if since else None)
    if not reports:
        typer.echo("No reports.", err=True)
    for report in reports:
        typer.echo(format_report(report))
