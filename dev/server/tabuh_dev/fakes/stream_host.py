"""A second MediaMTX on loopback that stands in for IP cameras and YouTube's RTMP ingest."""

from pathlib import Path

from tabuh.live.supervisor import MediaServer
from tabuh_dev.fakes.ports import reserve_port

CAMERA_USERNAME = "admin"
CAMERA_PASSWORD = "p@ss#word"


class StreamHost(MediaServer):
    """Any path accepts a publisher. Reading a path under secure/ needs the camera password."""

    def __init__(self, state_directory: Path) -> None:
        self.rtsp_port, rtmp_port, api_port = (reserve_port() for _ in range(3))
        self.rtsp_url = f"rtsp://127.0.0.1:{self.rtsp_port}"
        self.ingestion_address = f"rtmp://127.0.0.1:{rtmp_port}/live2"
        self.api_url = f"http://127.0.0.1:{api_port}/v3"
        open_permissions = [
            {"action": "publish"},
            {"action": "api"},
            {"action": "read", "path": "~^(open|live2)/"},
        ]
        configuration: dict[str, object] = {
            "logLevel": "error",
            "authInternalUsers": [
                {"user": "any", "permissions": open_permissions},
                {
                    "user": CAMERA_USERNAME,
                    "pass": CAMERA_PASSWORD,
                    "permissions": [{"action": "read"}],
                },
            ],
            "api": True,
            "apiAddress": f"127.0.0.1:{api_port}",
            "rtspAddress": f"127.0.0.1:{self.rtsp_port}",
            "rtspTransports": ["tcp"],
            "rtmpAddress": f"127.0.0.1:{rtmp_port}",
            "hls": False,
            "webrtc": False,
            "srt": False,
            "paths": {"all_others": {}},
        }
        super().__init__(state_directory / "stream-host.yml", configuration)
