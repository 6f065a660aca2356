"""The application factories."""

from functools import cache

from flask import Flask
from sqlalchemy.orm import configure_mappers

from tabuh.api.error_responses import register_error_handlers
from tabuh.api.rate_limits import limiter
from tabuh.api.routing import MAX_JSON_BYTES, register_access_checks
from tabuh.box.identity import load_identity
from tabuh.changes.recording import register_change_recording
from tabuh.clients import ExternalClients
from tabuh.domains import import_domain_modules
from tabuh.engine import init_database
from tabuh.jobs.celery_app import init_celery
from tabuh.realtime.connections import init_sockets
from tabuh.settings import Settings


@cache
def import_application() -> None:
    """Load the code of every domain, without opening a connection or starting a thread."""
    for kind in ("models", "handlers", "tasks", "routes", "commands"):
        import_domain_modules(kind)
    configure_mappers()


def create_base_app(settings: Settings, clients: ExternalClients) -> Flask:
    """Return an application that can write, emit and enqueue, but has no routes."""
    # Socket handlers must be declared before init_sockets runs.
    import_application()
    app = Flask("tabuh", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["clients"] = clients
    app.extensions["identity"] = load_identity(settings.data_directory)
    init_database(app, settings)
    init_celery(app, settings)
    init_sockets(app, settings)
    register_change_recording()
    return app


def create_app(settings: Settings, clients: ExternalClients) -> Flask:
    app = create_base_app(settings, clients)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    for module in [*import_domain_modules("routes"), *import_domain_modules("commands")]:
        app.register_blueprint(module.blueprint)
    limiter.init_app(app)
    register_access_checks(app)
    register_error_handlers(app)
    return app
