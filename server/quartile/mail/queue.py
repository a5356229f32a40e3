"""The Celery task that delivers mail with retries, and the mailer that enqueues it."""

import logging
from dataclasses import asdict

from aiosmtplib import SMTPException
from celery import Celery
from celery.exceptions import OperationalError

from quartile.config import MailSettings
from quartile.mail.mailer import MailMessage
from quartile.mail.smtp import deliver_message

logger = logging.getLogger(__name__)

SEND_MAIL_TASK = "quartile.send_mail"
# Delays of up to 2, 4, ... 256 seconds keep the last attempt within a reset code's lifetime.
RETRY_BACKOFF_SECONDS = 2
MAX_RETRIES = 8
# The API enqueues from its request threads, which an unresponsive Redis must not exhaust.
REDIS_TIMEOUT_SECONDS = 3
# Celery logs this in place of the arguments, which hold a reset code.
REDACTED_KWARGS = "<redacted>"


def create_celery_app(settings: MailSettings) -> Celery:
    celery_app = Celery("quartile", broker=str(settings.redis_url))
    celery_app.conf.task_default_queue = "quartile-mail"
    celery_app.conf.broker_transport_options = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    # At the DEBUG level, this logger prints the raw message of each task.
    logging.getLogger("celery.pool").setLevel(logging.INFO)

    @celery_app.task(
        name=SEND_MAIL_TASK,
        shared=False,
        acks_late=True,
        autoretry_for=(SMTPException, OSError),
        retry_backoff=RETRY_BACKOFF_SECONDS,
        retry_kwargs={"max_retries": MAX_RETRIES, "kwargsrepr": REDACTED_KWARGS},
    )
    def send_mail(recipient: str, subject: str, body: str) -> None:
        deliver_message(settings, MailMessage(recipient, subject, body))

    return celery_app


class CeleryMailer:
    def __init__(self, celery_app: Celery) -> None:
        self.celery_app = celery_app

    def send_message(self, message: MailMessage) -> None:
        try:
            self.celery_app.send_task(
                SEND_MAIL_TASK, kwargs=asdict(message), kwargsrepr=REDACTED_KWARGS
            )
        except OperationalError as error:
            logger.error("Mail was not queued because Redis is unavailable: %s", error)
