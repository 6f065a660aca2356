from datetime import timedelta

from tabuh.clients import get_clients
from tabuh.settings import get_settings
from tabuh_dev.fakes.youtube_state import InjectedFailure, edit_youtube_state

GOOGLE_CLIENT = {"clientId": "1234.apps.googleusercontent.com", "clientSecret": "client-secret"}


def edit_youtube():
    return edit_youtube_state(get_settings().data_directory / "fakes")


def read_youtube():
    with edit_youtube() as state:
        return state


def inject_failure(operation, **fields):
    with edit_youtube() as state:
        state.failures.append(InjectedFailure(operation=operation, **fields))


def advance_clock(**duration):
    clock = get_clients().clock
    clock.set_time(clock.get_time() + timedelta(**duration))


def poll_channel(admin, after_seconds=6):
    advance_clock(seconds=after_seconds)
    return admin.post("/channel/authorization/poll").json


def start_authorization(admin, poll_errors=()):
    with edit_youtube() as state:
        state.poll_errors = list(poll_errors)
    return admin.post("/channel/authorization", json=GOOGLE_CLIENT)


def connect_channel(admin):
    start_authorization(admin)
    assert poll_channel(admin)["isConnected"]
