from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from dev.databases import connect_to_maintenance_database, get_database_name
from tests.api_client import get_error
from tests.factories import build_answer


@contextmanager
def simulate_outage(database_url):
    """Close the test database's connections, and refuse new ones until the block exits."""
    database_name = get_database_name(database_url)
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(database_name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [database_name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(database_name), True))


def test_request_during_an_outage_gets_503(user, database_url):
    with simulate_outage(database_url):
        response = user.send_request("GET", "/me/stats")

    assert get_error(response) == (503, "serviceUnavailable")


def test_first_request_after_an_outage_succeeds(user, database_url):
    with simulate_outage(database_url):
        pass

    assert user.send_request("GET", "/me/stats").status_code == 200


def test_failed_requests_do_not_exhaust_the_pool(user, database_url, settings):
    with simulate_outage(database_url):
        for _ in range(settings.database_pool_size + 1):
            user.send_request("GET", "/me/stats")

    assert user.send_request("GET", "/me/stats").status_code == 200


def test_answers_are_not_acknowledged_when_the_commit_fails(app, user, question_id):
    answer = build_answer(user.create_session([question_id]), question_id)

    @event.listens_for(app.state.engine, "commit")
    def fail_commit(connection):
        raise OperationalError("COMMIT", None, psycopg.OperationalError("connection lost"))

    response = user.send_request("POST", "/answers", json={"answers": [answer]})

    assert get_error(response) == (503, "serviceUnavailable")
