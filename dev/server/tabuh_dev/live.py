"""The development entry point of the live supervisor: python -m tabuh_dev.live."""

from tabuh.live.supervisor import run_supervisor
from tabuh_dev.fakes.stream_host import StreamHost
from tabuh_dev.fakes.youtube_state import edit_youtube_state
from tabuh_dev.wsgi import app, settings

if __name__ == "__main__":
    state_directory = settings.data_directory / "fakes"
    stream_host = StreamHost(state_directory)
    with edit_youtube_state(state_directory) as state:
        state.ingestion_address = stream_host.ingestion_address
    stream_host.start()
    try:
        run_supervisor(app)
    finally:
        stream_host.stop()
