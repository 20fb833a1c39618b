from datetime import UTC, datetime
from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from chalkline.accounts.tests.builders import create_api_client, create_user, set_profile
from chalkline.coach.llm.endpoints import LlmRole
from dev.fakes.llm import FakeLlmServer

FRIDAY_AFTERNOON = datetime(2027, 1, 8, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def in_memory_channel_layer(settings):
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path_factory):
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / f"media-{uuid4().hex}"
    return settings.MEDIA_ROOT


@pytest.fixture
def user(db):
    return create_user("user@example.com")


@pytest.fixture
def other_user(db):
    return create_user("other@example.com")


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def other_api_client(other_user):
    return create_api_client(other_user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(FRIDAY_AFTERNOON)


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
