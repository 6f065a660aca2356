"""The ffmpeg processes of one broadcast."""

import os
from contextlib import suppress
from dataclasses import dataclass
from typing import IO

from tabuh.live import ffmpeg
from tabuh.live.addresses import check_source_url
from tabuh.live.audio_feed import CHUNK_BYTES, AudioFeed
from tabuh.live.mediamtx import PHONE_PATH, PROGRAM_PATH, PathState, get_rtsp_url
from tabuh.live.models import Destination, ExtraAudio, LiveSession, LiveSource, SourceKind
from tabuh.live.probing import probe_stream
from tabuh.live.processes import ProcessSlot, RestartingProcess

COMMAND_ECHO_PREFIXES = ("Enter command", "Command reply")


@dataclass(frozen=True)
class StreamInput:
    url: str
    # Set for the phone's stream, which MediaMTX serves. Any other url came from a user.
    publisher_id: str | None = None


class AudioDecoder(RestartingProcess):
    def __init__(self, stream: StreamInput, feed: AudioFeed, volume: float) -> None:
        super().__init__("audio decoder")
        self._stream, self._feed = stream, feed
        self._volume = self._applied_volume = volume

    def build_command(self) -> list[str]:
        if self._stream.publisher_id is None:
            check_source_url(self._stream.url)
        self._applied_volume = self._volume
        return ffmpeg.build_audio_decoder_command(self._stream.url, self._applied_volume)

    def read_output(self, output: IO[bytes]) -> None:
        while len(chunk := output.read(CHUNK_BYTES)) == CHUNK_BYTES:
            self._feed.buffer.add_chunk(chunk)
            self.record_progress()

    def set_volume(self, volume: float) -> None:
        self._volume = volume
        # ffmpeg drops a command that arrives before its filter graph exists.
        if volume == self._applied_volume or not self.is_progressing:
            return
        assert self.process is not None and self.process.stdin is not None
        # If the decoder has just exited, its next run starts at this volume.
        with suppress(BrokenPipeError):
            os.write(self.process.stdin.fileno(), ffmpeg.build_volume_command(volume))
        self._applied_volume = volume

    def log_line(self, line: str) -> None:
        if not line.startswith(COMMAND_ECHO_PREFIXES):
            super().log_line(line)


class Mixer(RestartingProcess):
    def __init__(self, stream: StreamInput, feed: AudioFeed) -> None:
        super().__init__("mixer")
        self.inherited_descriptors = (feed.descriptor,)
        self._stream, self._output_url = stream, get_rtsp_url(PROGRAM_PATH)

    def build_command(self) -> list[str]:
        needs_transcoding, has_audio = False, True
        if self._stream.publisher_id is None:
            check_source_url(self._stream.url)
            camera = probe_stream(self._stream.url, SourceKind.CAMERA)
            needs_transcoding = camera.video is not None and camera.video.needs_transcoding
            has_audio = camera.has_audio
        return ffmpeg.build_mixer_command(
            self._stream.url,
            self._output_url,
            needs_transcoding=needs_transcoding,
            has_audio=has_audio,
            extra_audio_descriptor=self.inherited_descriptors[0],
        )


class Forwarder(RestartingProcess):
    def __init__(self, ingest_url: str) -> None:
        super().__init__("forwarder")
        self._command = ffmpeg.build_forwarder_command(get_rtsp_url(PROGRAM_PATH), ingest_url)

    def build_command(self) -> list[str]:
        return self._command


def find_input(source: LiveSource | None, phone: PathState | None) -> StreamInput | None:
    """Return source if there is one, or else the phone's stream while it is published."""
    if source is not None:
        return StreamInput(source.url)
    return StreamInput(get_rtsp_url(PHONE_PATH), phone.source_id) if phone else None


class Pipeline:
    def __init__(self) -> None:
        self.decoder = ProcessSlot[AudioDecoder]()
        self.mixer = ProcessSlot[Mixer]()
        self.forwarder = ProcessSlot[Forwarder]()
        self._feed = AudioFeed()

    def update(self, session: LiveSession, paths: dict[str, PathState]) -> None:
        """Start and stop processes to match session and the paths that are published."""
        self._update_decoder(session, paths.get(PHONE_PATH))
        self._update_mixer(session, paths.get(PHONE_PATH))
        self._update_forwarder(session, paths.get(PROGRAM_PATH))

    def close(self) -> None:
        for slot in (self.forwarder, self.mixer, self.decoder):
            slot.stop()
        self._feed.close()

    def _update_decoder(self, session: LiveSession, phone: PathState | None) -> None:
        stream, volume = find_input(session.audio_source, phone), session.extra_audio_volume
        if stream is None or session.extra_audio is ExtraAudio.NONE:
            self.decoder.stop()
        else:
            decoder = self.decoder.ensure_running(
                stream, lambda: AudioDecoder(stream, self._feed, volume)
            )
            decoder.set_volume(volume)

    def _update_mixer(self, session: LiveSession, phone: PathState | None) -> None:
        stream = find_input(session.camera, phone)
        if stream is None or not session.is_mixed:
            self.mixer.stop()
        else:
            self.mixer.ensure_running(stream, lambda: Mixer(stream, self._feed))

    def _update_forwarder(self, session: LiveSession, program: PathState | None) -> None:
        ingest_url = session.platform_ingest_url
        if not (program and ingest_url and Destination.PLATFORM in session.destinations):
            self.forwarder.stop()
        else:
            # FLV declares the video's dimensions once, so new tracks need a new connection.
            inputs = (ingest_url, program.source_id, program.tracks)
            self.forwarder.ensure_running(inputs, lambda: Forwarder(ingest_url))
