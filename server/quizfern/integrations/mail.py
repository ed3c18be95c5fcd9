"""Sends email over SMTP."""

import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from quizfern.settings import Settings

DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}
TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Deliver message, or raise OSError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        settings = self._settings
        port = settings.smtp_port or DEFAULT_PORTS[settings.smtp_security]
        if settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                settings.smtp_host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(settings.smtp_host, port, timeout=TIMEOUT_SECONDS)
