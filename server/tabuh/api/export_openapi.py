"""Print the OpenAPI document: python -m tabuh.api.export_openapi. Needs no database."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from tabuh.api.openapi import build_openapi_document
from tabuh.app import create_app
from tabuh.clients import create_clients
from tabuh.settings import Settings

if __name__ == "__main__":
    with TemporaryDirectory() as data_directory:
        settings = Settings(database_url="postgresql://", data_directory=Path(data_directory))
        with create_app(settings, create_clients()).app_context():
            print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
