"""Clients for systems outside the server. Entry points pass them to create_app."""

from dataclasses import dataclass
from datetime import datetime

import httpx
from flask import current_app

from tabuh.clock.system_clock import SystemClock
from tabuh.health.smtp import MailClient, MailSettings

HTTP_TIMEOUT_SECONDS = 30


@dataclass
class ExternalClients:
    clock: SystemClock
    esolat: httpx.Client
    youtube: httpx.Client
    mail: MailClient


def create_clients() -> ExternalClients:
    return ExternalClients(
        clock=SystemClock(),
        esolat=httpx.Client(timeout=HTTP_TIMEOUT_SECONDS),
        youtube=httpx.Client(timeout=HTTP_TIMEOUT_SECONDS),
        mail=MailClient(MailSettings()),
    )


def get_clients() -> ExternalClients:
    clients: ExternalClients = current_app.extensions["clients"]
    return clients


def get_current_time() -> datetime:
    return get_clients().clock.get_time()
