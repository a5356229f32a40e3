"""The mail worker's entry point: `celery --app quartile.mail.worker worker`."""

from quartile.config import MailSettings, load_settings
from quartile.mail.queue import create_celery_app

app = create_celery_app(load_settings(MailSettings))
