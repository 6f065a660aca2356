"""Configuration of live broadcasts, read from TABUH_LIVE_* environment variables."""

from functools import cache

from pydantic_settings import BaseSettings, SettingsConfigDict


class LiveSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TABUH_LIVE_")

    # MediaMTX's TCP ports, all on loopback.
    rtsp_port: int = 8554
    signaling_port: int = 8889
    api_port: int = 9997
    # The UDP port for WebRTC media, on TABUH_BIND_HOST.
    media_port: int = 8189
    # Ports on the box itself that a source may name, such as a bridge for a capture card.
    local_source_ports: list[int] = []
    # A broadcast ends after this long without video, before and after its first frame.
    start_timeout_seconds: float = 60
    signal_timeout_seconds: float = 600


@cache
def get_live_settings() -> LiveSettings:
    return LiveSettings()
