"""Entry point: python -m tabuh.live."""

from tabuh.app import create_base_app
from tabuh.clients import create_clients
from tabuh.live.supervisor import run_supervisor
from tabuh.settings import Settings

if __name__ == "__main__":
    run_supervisor(create_base_app(Settings(), create_clients()))
