import os
from email import message_from_bytes, policy
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

from dev.ports import find_free_port
from quartile.config import MailSettings


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = Queue()
        self.envelope_recipients = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Temporary failure"
        self.envelope_recipients += envelope.rcpt_tos
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_message(self):
        return self.messages.get(timeout=30)


@pytest.fixture
def smtp_handler():
    return RecordingSmtpHandler()


@pytest.fixture
def mail_settings(smtp_handler):
    """Settings whose SMTP_URL is a local server, without SMTPUTF8, that runs for the test."""
    controller = Controller(
        smtp_handler, hostname="127.0.0.1", port=find_free_port(), enable_SMTPUTF8=False
    )
    controller.start()
    yield MailSettings(
        _env_file=None,
        redis_url=os.environ.get("REDIS_URL") or "redis://unused.invalid",
        smtp_url=f"smtp://127.0.0.1:{controller.port}",
        mail_from="Quartile <no-reply@example.com>",
    )
    controller.stop()
