"""Outgoing mail. It is off unless TABUH_MAIL_HOST is set."""

import smtplib
import ssl
from typing import Literal

from flask import current_app
from flask_mail import Connection, Mail, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 8


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TABUH_MAIL_")

    host: str = ""
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    # Defaults to username.
    sender: str = ""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings, context = self._settings, ssl.create_default_context()
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class MailClient:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def is_configured(self) -> bool:
        return bool(self._settings.host)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Raise OSError, the base of smtplib's and ssl's errors, on failure."""
        mail = Mail(current_app)
        sender = self._settings.sender or self._settings.username or recipient
        with VerifiedConnection(mail, self._settings) as connection:
            connection.send(Message(subject, [recipient], body, sender=sender))
