import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction

from chalkline.accounts.sessions import start_session
from chalkline.events.publishing import publish_event
from chalkline.logbook.tests.builders import build_weight, create_entries, sync_entries
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


def build_socket(subprotocols):
    return WebsocketCommunicator(application, "/api/v1/events", subprotocols=subprotocols)


@pytest.fixture
async def socket(user):
    tokens = await database_sync_to_async(start_session)(user)
    communicator = build_socket(["bearer", tokens.access_token])
    assert await communicator.connect(timeout=10) == (True, "bearer")
    yield communicator
    await communicator.disconnect()


async def test_saved_entry_is_announced(socket, user):
    await database_sync_to_async(create_entries)(user, build_weight())

    assert await socket.receive_json_from(timeout=10) == {"type": "entries"}


async def test_another_users_event_is_not_delivered(socket, user, other_user):
    await database_sync_to_async(publish_event)(other_user.id, "entries")
    await database_sync_to_async(publish_event)(user.id, "profile")

    assert await socket.receive_json_from(timeout=10) == {"type": "profile"}


async def test_rolled_back_event_is_not_delivered(socket, user):
    @transaction.atomic
    def publish_and_roll_back():
        publish_event(user.id, "entries")
        transaction.set_rollback(True)

    await database_sync_to_async(publish_and_roll_back)()
    await database_sync_to_async(publish_event)(user.id, "profile")

    assert await socket.receive_json_from(timeout=10) == {"type": "profile"}


async def test_signed_out_socket_closes_in_place_of_the_next_event(socket, user):
    await database_sync_to_async(user.device_sessions.all().delete)()

    await database_sync_to_async(publish_event)(user.id, "entries")

    assert await socket.receive_output(timeout=10) == {"type": "websocket.close", "code": 4401}


@pytest.mark.parametrize("subprotocols", [[], ["bearer"], ["bearer", "not-a-token"]])
async def test_socket_without_a_valid_token_is_refused(subprotocols):
    communicator = build_socket(subprotocols)

    is_connected, _ = await communicator.connect(timeout=10)
    await communicator.disconnect()

    assert not is_connected


async def test_socket_on_an_unknown_path_is_refused():
    communicator = WebsocketCommunicator(application, "/unknown")

    is_connected, _ = await communicator.connect(timeout=10)
    await communicator.disconnect()

    assert not is_connected


def test_sync_succeeds_with_redis_down(api_client, settings, unused_tcp_port, caplog):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{unused_tcp_port}"]},
        }
    }

    result = sync_entries(api_client, build_weight())

    assert len(result["entries"]) == 1
    assert "Dropped event 'entries'" in caplog.text
