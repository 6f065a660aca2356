from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict


class BackupSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TABUH_BACKUP_")

    # The USB drive's mount point. The drive counts as present while this is writable.
    usb_directory: Path = Path("/media/tabuh")
