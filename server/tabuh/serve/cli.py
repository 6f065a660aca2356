import argparse
import logging
from collections.abc import Mapping
from functools import partial

from tabuh.app import import_application
from tabuh.serve.process_manager import run_processes
from tabuh.serve.services import ClientFactory, Service


def run_command_line(services: Mapping[str, Service], create_clients: ClientFactory) -> None:
    parser = argparse.ArgumentParser(description="Run every service, each in its own process.")
    parser.add_argument("service", nargs="?", choices=services, help="Run only this service.")
    service_name = parser.parse_args().service
    logging.basicConfig(format="%(processName)s %(levelname)s %(name)s: %(message)s")
    # Forked processes share these pages, so the box holds the code in memory once.
    import_application()
    if service_name:
        services[service_name](create_clients)
    else:
        run_processes({name: partial(run, create_clients) for name, run in services.items()})
