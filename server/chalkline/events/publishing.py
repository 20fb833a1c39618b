"""Events tell a user's connected devices what changed. The devices then fetch it."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis.exceptions import RedisError

PUBLISH_TIMEOUT_SEC = 0.5

logger = logging.getLogger(__name__)


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(user_id: UUID, event_type: str) -> None:
    """After the current transaction commits, send `event_type`: the changed resource's API tag."""
    transaction.on_commit(lambda: async_to_sync(send_event)(user_id, event_type), robust=True)


async def send_event(user_id: UUID, event_type: str) -> None:
    message = {"type": "forward.event", "event_type": event_type}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SEC):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), message)
    except (RedisError, OSError) as error:
        # Devices also fetch when they reconnect, so a dropped event loses no data.
        logger.warning("Dropped event %r after %s", event_type, type(error).__name__)
