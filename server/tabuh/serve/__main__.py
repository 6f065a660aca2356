"""The production entry point: python -m tabuh.serve [SERVICE]."""

from tabuh.clients import create_clients
from tabuh.serve.cli import run_command_line
from tabuh.serve.services import SERVICES

if __name__ == "__main__":
    run_command_line(SERVICES, create_clients)
