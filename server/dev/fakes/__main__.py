"""Run the fake external services until interrupted."""

import signal
from contextlib import suppress

from dev import settings
from dev.fakes.llm import FakeLlmServer
from dev.fakes.smtp import FakeSmtpServer

# Each server runs in a daemon thread.
FakeSmtpServer(settings.FAKE_SMTP_PORT, settings.FAKE_MAIL_DIRECTORY).start()
FakeLlmServer(settings.FAKE_HTTP_PORT).start()
with suppress(KeyboardInterrupt):
    signal.pause()
