"""gunicorn settings: gunicorn -c python:tabuh.gunicorn_config tabuh.wsgi:app."""

from tabuh.box.identity import load_identity
from tabuh.settings import Settings

_settings = Settings()
_identity = load_identity(_settings.data_directory)

bind = f"{_settings.bind_host}:{_settings.port}"
certfile = str(_identity.certificate_path)
keyfile = str(_identity.private_key_path)
# Socket.IO keeps connection state in process memory, so there is exactly one worker.
workers = 1
worker_class = "gthread"
threads = _settings.thread_count
keepalive = 75
# Open sockets never finish, so a long graceful shutdown only delays a restart.
graceful_timeout = 2
control_socket_disable = True
