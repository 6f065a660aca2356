from pathlib import Path

import httpx

from tabuh.clients import ExternalClients
from tabuh_dev.fakes.clock import FakeSystemClock
from tabuh_dev.fakes.esolat import create_esolat_transport
from tabuh_dev.fakes.mail import FakeMailClient
from tabuh_dev.fakes.youtube import create_youtube_transport


def create_fake_clients(data_directory: Path) -> ExternalClients:
    """The fakes keep their state in <data_directory>/fakes, which all processes share."""
    state_directory = data_directory / "fakes"
    state_directory.mkdir(parents=True, exist_ok=True)
    return ExternalClients(
        clock=FakeSystemClock(state_directory),
        esolat=httpx.Client(transport=create_esolat_transport(state_directory)),
        youtube=httpx.Client(transport=create_youtube_transport(state_directory)),
        mail=FakeMailClient(state_directory),
    )
