import logging
import os
import re
import socket
from uuid import uuid4

import pytest
from celery.contrib.testing.worker import start_worker
from pydantic import RedisDsn

from quartile.mail.mailer import MailMessage
from quartile.mail.queue import CeleryMailer, create_celery_app
from tests.api_client import confirm_password_reset, request_password_reset

MESSAGE = MailMessage("name@example.com", "Subject", "Confidential body")


@pytest.fixture
def mailer(mail_settings, caplog):
    """The production mailer, with a worker that consumes a Redis queue of its own."""
    if not os.environ.get("REDIS_URL"):
        pytest.skip("REDIS_URL is not set")
    # The worker reads the log level once, when it starts.
    caplog.set_level(logging.DEBUG, logger="celery")
    with create_celery_app(mail_settings) as celery_app:
        queue_name = celery_app.conf.task_default_queue = f"quartile-test-{uuid4()}"
        celery_app.conf.worker_hijack_root_logger = False
        with start_worker(celery_app, perform_ping_check=False):
            yield CeleryMailer(celery_app)
        with celery_app.connection_for_write() as connection:
            queue = celery_app.amqp.queues[queue_name](connection)
            queue.declare()
            queue.delete()


def test_code_mailed_by_the_worker_resets_the_password(client, user, smtp_handler):
    request_password_reset(client)
    code = re.search(r"\d{6}", smtp_handler.wait_for_message().get_content())[0]

    assert confirm_password_reset(client, code).status_code == 200


def test_worker_retries_after_a_temporary_failure(mailer, smtp_handler):
    smtp_handler.remaining_failure_count = 1

    mailer.send_message(MESSAGE)

    assert smtp_handler.wait_for_message()["To"] == MESSAGE.recipient


def test_worker_logs_hold_no_message_body(mailer, smtp_handler, caplog):
    smtp_handler.remaining_failure_count = 1

    mailer.send_message(MESSAGE)
    smtp_handler.wait_for_message()

    logged_data = str([vars(record) for record in caplog.records if "celery" in record.name])
    assert "quartile.send_mail" in logged_data
    assert MESSAGE.body not in logged_data


def test_redis_outage_is_logged(mail_settings, caplog):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        mail_settings.redis_url = RedisDsn(f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")

        CeleryMailer(create_celery_app(mail_settings)).send_message(MESSAGE)

    assert "Redis is unavailable" in caplog.text


def test_unresponsive_redis_times_out(mail_settings, caplog, monkeypatch):
    monkeypatch.setattr("quartile.mail.queue.REDIS_TIMEOUT_SECONDS", 0.05)
    # The kernel completes each connection to a listening socket, but nothing replies.
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        mail_settings.redis_url = RedisDsn(f"redis://127.0.0.1:{server_socket.getsockname()[1]}")

        CeleryMailer(create_celery_app(mail_settings)).send_message(MESSAGE)

    assert "Redis is unavailable: Timeout" in caplog.text
