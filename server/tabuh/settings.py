"""Configuration, read from TABUH_* environment variables."""

from enum import StrEnum
from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class ConnectionMode(StrEnum):
    LOCAL = "local"
    CLOUD = "cloud"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TABUH_", populate_by_name=True)

    database_url: str = Field(validation_alias="DATABASE_URL")
    # How long a statement waits for a PostgreSQL lock. 0 waits indefinitely, as a job must.
    lock_timeout_ms: int = 0
    redis_url: str = Field("redis://127.0.0.1:6379/0", validation_alias="REDIS_URL")
    redis_prefix: str = "tabuh"
    data_directory: Path = Path("/var/lib/tabuh")
    tv_directory: Path = SERVER_DIRECTORY.parent / "tv" / "dist"
    # Set for each gunicorn worker, from the port that it serves.
    mode: ConnectionMode = ConnectionMode.LOCAL
    bind_host: str = "0.0.0.0"
    port: int = 8443
    # The loopback port of the process that runs in cloud mode.
    cloud_port: int = 8444
    # The host in invitations. None selects the box's LAN address.
    advertised_host: str | None = None
    mdns_name: str = "tabuh.local"
    thread_count: int = 128
    # Each socket occupies a thread, so this stays well below thread_count.
    max_socket_count: int = 80


def get_settings() -> Settings:
    # Imported here because the mDNS announcer needs Settings without Flask.
    from flask import current_app

    settings: Settings = current_app.extensions["settings"]
    return settings
