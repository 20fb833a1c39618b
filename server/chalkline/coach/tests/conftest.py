import pytest

from chalkline.accounts.tests.builders import set_profile
from chalkline.coach.llm.endpoints import LlmRole
from dev.fakes.llm import FakeLlmServer


@pytest.fixture
def llm_server(settings, user):
    """Point every role at a fake server, with the consent of `user`."""
    server = FakeLlmServer(port=0)
    server.start()
    settings.LLM_ENDPOINTS = {
        role: {"model": f"fake-{role}", "base_url": server.base_url, "api_key": ""}
        for role in LlmRole
    }
    settings.LLM_MEDIA_CONFIRMATION_REASON = None
    set_profile(user, llm_consent=True)
    yield server
    server.stop()
