from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from chalkline.accounts.tests.builders import create_api_client, create_user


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
