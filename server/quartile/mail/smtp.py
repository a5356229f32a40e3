"""Delivers one message to the server at SMTP_URL."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from email_validator import validate_email

from quartile.config import MailSettings
from quartile.mail.mailer import MailMessage

SMTP_TIMEOUT_SECONDS = 30


def encode_recipient(email: str) -> str:
    """Return the ASCII form of `email` if it has one, because not every server has SMTPUTF8."""
    return validate_email(email, check_deliverability=False).ascii_email or email


def deliver_message(settings: MailSettings, message: MailMessage) -> None:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    recipient = encode_recipient(message.recipient)
    email_message = EmailMessage()
    email_message["From"] = sender
    email_message["To"] = recipient
    email_message["Subject"] = message.subject
    email_message["Date"] = formatdate(usegmt=True)
    email_message["Message-ID"] = make_msgid(domain=sender.domain)
    email_message.set_content(message.body)

    url = settings.smtp_url
    uses_implicit_tls = url.scheme == "smtps"
    aiosmtplib.send_sync(
        email_message,
        # The default is the parsed To header, which decodes a local part like `=?utf-8?q?x?=`.
        recipients=[recipient],
        hostname=url.host,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        # True requires STARTTLS, so credentials are always encrypted. None uses it if offered.
        start_tls=True if url.username and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
