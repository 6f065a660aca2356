import pytest

from tabuh_dev.relay import LoopbackRelay


@pytest.fixture
def relay(tmp_path):
    relay = LoopbackRelay(tmp_path)
    relay.start()
    yield relay
    relay.stop()
