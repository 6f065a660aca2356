"""The development entry point of the live supervisor: python -m tabuh_dev.live."""

from tabuh.app import create_base_app
from tabuh.live.supervisor import run_supervisor
from tabuh.settings import Settings
from tabuh_dev.clients import create_fake_clients
from tabuh_dev.fakes.stream_host import StreamHost
from tabuh_dev.fakes.youtube_state import edit_youtube_state

if __name__ == "__main__":
    settings = Settings()
    app = create_base_app(settings, create_fake_clients(settings.data_directory))
    state_directory = settings.data_directory / "fakes"
    stream_host = StreamHost(state_directory)
    with edit_youtube_state(state_directory) as state:
        state.ingestion_address = stream_host.ingestion_address
    stream_host.start()
    try:
        run_supervisor(app)
    finally:
        stream_host.stop()
