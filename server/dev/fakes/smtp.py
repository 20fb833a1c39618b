"""A local SMTP server that keeps the latest message of each recipient and prints its subject."""

import hashlib
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class FakeSmtpServer:
    def __init__(self, port: int, mail_directory: Path) -> None:
        self.mail_directory = mail_directory
        self.controller = Controller(
            self, hostname="127.0.0.1", port=port, server_hostname="localhost", ready_timeout=30
        )

    def start(self) -> None:
        self.mail_directory.mkdir(exist_ok=True)
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        for recipient in envelope.rcpt_tos:
            path = get_message_path(self.mail_directory, recipient)
            path.write_bytes(envelope.original_content or b"")
            subject = read_latest_subject(self.mail_directory, recipient)
            print(f"Mail to {recipient}: {subject}", flush=True)
        return "250 OK"


def get_message_path(mail_directory: Path, recipient: str) -> Path:
    return mail_directory / f"{hashlib.sha256(recipient.lower().encode()).hexdigest()}.eml"


def read_latest_subject(mail_directory: Path, recipient: str) -> str | None:
    path = get_message_path(mail_directory, recipient)
    if not path.exists():
        return None
    return str(message_from_bytes(path.read_bytes(), policy=policy.default)["Subject"])
