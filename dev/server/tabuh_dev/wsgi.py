"""The development entry point: the production app with fake external clients."""

from tabuh.app import create_app
from tabuh.settings import Settings
from tabuh_dev.clients import create_fake_clients

settings = Settings()
app = create_app(settings, create_fake_clients(settings.data_directory))
