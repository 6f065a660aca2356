"""The production entry point for the flask command."""

from tabuh.app import create_app
from tabuh.clients import create_clients
from tabuh.settings import Settings

app = create_app(Settings(), create_clients())
