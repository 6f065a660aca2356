"""The production services with fake external clients: python -m tabuh_dev.serve [SERVICE]."""

from tabuh.serve.cli import run_command_line
from tabuh.serve.services import SERVICES, ClientFactory, run_live
from tabuh.settings import Settings
from tabuh_dev.clients import create_fake_clients
from tabuh_dev.fakes.stream_host import StreamHost
from tabuh_dev.fakes.youtube_state import edit_youtube_state


def run_live_with_stream_host(create_clients: ClientFactory) -> None:
    state_directory = Settings().data_directory / "fakes"
    state_directory.mkdir(parents=True, exist_ok=True)
    stream_host = StreamHost(state_directory)
    with edit_youtube_state(state_directory) as state:
        state.ingestion_address = stream_host.ingestion_address
    stream_host.start()
    try:
        run_live(create_clients)
    finally:
        stream_host.stop()


if __name__ == "__main__":
    run_command_line(
        {**SERVICES, "live": run_live_with_stream_host},
        lambda: create_fake_clients(Settings().data_directory),
    )
