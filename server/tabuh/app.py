"""The application factory."""

from flask import Flask

from tabuh.api.errors import register_error_handlers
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


def create_app(settings: Settings, clients: ExternalClients) -> Flask:
    app = Flask("tabuh", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    app.extensions["settings"] = settings
    app.extensions["clients"] = clients
    app.extensions["identity"] = load_identity(settings.data_directory)

    for kind in ("models", "tasks", "handlers"):
        import_domain_modules(kind)
    for module in [*import_domain_modules("routes"), *import_domain_modules("commands")]:
        app.register_blueprint(module.blueprint)

    init_database(app, settings)
    init_celery(app, settings)
    init_sockets(app, settings)
    limiter.init_app(app)
    register_access_checks(app)
    register_error_handlers(app)
    register_change_recording()
    return app
