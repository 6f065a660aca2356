import subprocess
import sys

import pytest


@pytest.mark.parametrize("module_name", ["tabuh.box.mdns", "tabuh.kiosk.__main__"])
def test_separate_process_does_not_load_the_database_layer(module_name):
    script = f"import sys, {module_name}; print('sqlalchemy' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"


def test_parent_process_has_no_thread_or_socket_to_pass_to_a_fork():
    script = """
import gc, socket, threading, tabuh.app, tabuh.serve.cli
tabuh.app.import_application()
sockets = [item for item in gc.get_objects() if type(item) is socket.socket and item.fileno() >= 0]
print(threading.active_count(), sockets)
"""

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "1 []\n"
