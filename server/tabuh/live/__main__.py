"""Entry point: python -m tabuh.live."""

from tabuh.live.supervisor import run_supervisor
from tabuh.wsgi import app

if __name__ == "__main__":
    run_supervisor(app)
