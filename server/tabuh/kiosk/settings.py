"""Configuration of the kiosk process, read from TABUH_* environment variables."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict


class KioskSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TABUH_")

    data_directory: Path = Path("/var/lib/tabuh")
    # True on a box that runs only the kiosk and shows another box's page.
    follower: bool = False
    # The server's port on the main box, and the loopback gateway's port on a follower.
    port: int = 8443
    chromium_executable: str = "chromium"
    # Additional Chromium flags, as a JSON array.
    chromium_flags: list[str] = []
