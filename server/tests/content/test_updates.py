import asyncio

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from quartile.content.router import run_in_background
from quartile.content.updates import LISTENER_APPLICATION_NAME, ContentVersionListener


@pytest.fixture
def websocket(client):
    """A subscriber that has received the current version."""
    with client.websocket_connect("/content/updates") as websocket:
        websocket.receive_json()
        yield websocket


def get_listener_process_ids(engine):
    statement = text(
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with engine.connect() as connection:
        return set(connection.scalars(statement, {"name": LISTENER_APPLICATION_NAME}))


def terminate_listener_connections(engine):
    with engine.connect() as connection:
        for process_id in get_listener_process_ids(engine):
            connection.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})


async def read_first_version(listener):
    async with run_in_background(listener.listen_forever()), asyncio.timeout(30):
        return await anext(listener.iterate_versions())


def test_current_version_is_sent_on_connect(app, publish_directory):
    publish_directory()

    with TestClient(app) as client, client.websocket_connect("/content/updates") as websocket:
        assert websocket.receive_json() == {"contentVersion": 1}


def test_publish_on_another_connection_is_announced(websocket, publish_directory):
    publish_directory()

    assert websocket.receive_json() == {"contentVersion": 1}


def test_publish_without_changes_is_not_announced(websocket, directory, publish_directory):
    publish_directory()
    websocket.receive_json()

    publish_directory()
    directory.write_tip("Edited.")
    publish_directory()

    assert websocket.receive_json() == {"contentVersion": 2}


def test_subscribers_share_one_database_connection(client, websocket, engine, publish_directory):
    with client.websocket_connect("/content/updates") as second_websocket:
        second_websocket.receive_json()

        publish_directory()

        assert websocket.receive_json() == second_websocket.receive_json()
        assert len(get_listener_process_ids(engine)) == 1


def test_publish_during_a_disconnection_is_announced(websocket, engine, publish_directory):
    terminate_listener_connections(engine)

    publish_directory()

    assert websocket.receive_json() == {"contentVersion": 1}


def test_client_messages_are_ignored(websocket, publish_directory):
    websocket.send_text("ping")
    websocket.send_bytes(b"\0")

    publish_directory()

    assert websocket.receive_json() == {"contentVersion": 1}


def test_listener_accepts_a_database_url_with_an_unescaped_percent_sign(database_url):
    separator = "&" if "?" in database_url else "?"
    listener = ContentVersionListener(f"{database_url}{separator}application_name=100%zz")

    assert asyncio.run(read_first_version(listener)) == 0
