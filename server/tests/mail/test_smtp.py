import logging
from dataclasses import replace

import pytest
from aiosmtplib import SMTPException
from pydantic import AnyUrl

from quartile.mail.mailer import MailMessage
from quartile.mail.smtp import deliver_message

MESSAGE = MailMessage("name@example.com", "Subject", "Voilà: 123456")


def test_message_reaches_the_smtp_server(mail_settings, smtp_handler):
    deliver_message(mail_settings, MESSAGE)

    message = smtp_handler.wait_for_message()
    assert MailMessage(message["To"], message["Subject"], message.get_content().strip()) == MESSAGE


def test_sender_is_the_mail_from_setting(mail_settings, smtp_handler):
    deliver_message(mail_settings, MESSAGE)

    assert smtp_handler.wait_for_message()["From"] == "Quartile <no-reply@example.com>"


def test_international_domain_is_sent_in_its_ascii_form(mail_settings, smtp_handler):
    deliver_message(mail_settings, replace(MESSAGE, recipient="name@bücher.example.com"))

    assert smtp_handler.envelope_recipients == ["name@xn--bcher-kva.example.com"]


def test_recipient_is_not_decoded_as_a_mime_encoded_word(mail_settings, caplog):
    # aiosmtpd decodes the envelope's addresses, so only its log shows the command as sent.
    caplog.set_level(logging.INFO, logger="mail.log")
    recipient = "=?utf-8?q?other?=@example.com"

    deliver_message(mail_settings, replace(MESSAGE, recipient=recipient))

    assert f"RCPT TO:<{recipient}>" in caplog.text


def test_credentials_are_not_sent_to_a_server_without_tls(mail_settings):
    mail_settings.smtp_url = AnyUrl(f"smtp://user:secret@127.0.0.1:{mail_settings.smtp_url.port}")

    with pytest.raises(SMTPException, match="STARTTLS"):
        deliver_message(mail_settings, MESSAGE)
