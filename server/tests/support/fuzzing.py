"""Hypothesis strategies that damage valid input, and a guard that keeps it off the network."""

import os
import socket
import subprocess
from contextlib import contextmanager

import pytest
from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st

from tabuh.live.settings import get_live_settings
from tabuh_dev.fakes.ports import reserve_port

EXAMPLE_COUNT = int(os.environ.get("TABUH_FUZZ_EXAMPLES", "3"))
NETWORK_PROGRAMS = {"ssh", "restic", "ffprobe", "ffmpeg"}
# A route may answer these by design, when a process or a host that it needs is absent.
UNAVAILABLE_STATUSES = {502, 503}
BOUNDARY_BYTES = [bytes(4), b"\xff" * 4, b"\x7f\xff\xff\xff", b"\x00\x01", b"\x80"]
BOUNDARY_TEXTS = ["", "\x00", "\r\n", "\u202e", "²", "٣", "9" * 30, "-1", *"\"'%@:/?#[]<>&\\ "]


def is_server_error(response):
    return response.status_code >= 500 and response.status_code not in UNAVAILABLE_STATUSES


def limit_examples(multiplier=1):
    """Shrinking is off, because each example is a request that can change the database."""
    return settings(
        max_examples=EXAMPLE_COUNT * multiplier,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


@st.composite
def mutate_content(draw, original):
    """Overwrite, insert or delete a few short runs of original, which is bytes or text."""
    if isinstance(original, bytes):
        fragments = st.sampled_from(BOUNDARY_BYTES) | st.binary(max_size=4)
    else:
        fragments = st.sampled_from(BOUNDARY_TEXTS) | st.text(max_size=4)
    # Hypothesis favors small integers, which would leave most of a file untouched.
    random = draw(st.randoms(use_true_random=True))
    result = original
    for fragment in draw(st.lists(fragments, min_size=1, max_size=4)):
        # Headers hold most of a format's structure.
        start = random.randint(0, min(len(result), random.choice([400, len(result)])))
        removed_length = random.choice([len(fragment)] * 6 + [0, 1, 20, len(result)])
        result = result[:start] + fragment + result[start + removed_length :]
    return result


@contextmanager
def isolate_network():
    """Keep a generated address from being resolved or passed to a program that would dial it."""
    resolve_address, start_process = socket.getaddrinfo, subprocess.Popen

    def resolve_loopback_only(host, *args, **kwargs):
        if host not in ("127.0.0.1", "localhost"):
            kwargs["flags"] = socket.AI_NUMERICHOST
        return resolve_address(host, *args, **kwargs)

    def start_offline_process(command, **kwargs):
        return start_process(["false"] if command[0] in NETWORK_PROGRAMS else command, **kwargs)

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(socket, "getaddrinfo", resolve_loopback_only)
        patch.setattr(subprocess, "Popen", start_offline_process)
        # A development box's MediaMTX may be listening on the default ports.
        for name in ("api_port", "signaling_port"):
            patch.setattr(get_live_settings(), name, reserve_port())
        yield
