"""A mail client that appends each message to a JSON Lines file."""

import json
from pathlib import Path

from tabuh.health.smtp import MailClient


class FakeMailClient(MailClient):
    def __init__(self, state_directory: Path) -> None:
        self._outbox_path = state_directory / "outbox.jsonl"
        self._outbox_path.touch()

    def is_configured(self) -> bool:
        return True

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        with self._outbox_path.open("a") as outbox:
            print(json.dumps({"to": recipient, "subject": subject, "body": body}), file=outbox)

    def list_messages(self) -> list[dict[str, str]]:
        return [json.loads(line) for line in self._outbox_path.read_text().splitlines()]
