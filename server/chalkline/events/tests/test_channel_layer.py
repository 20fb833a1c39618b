"""The production channel layer, on a real Redis."""

import asyncio

import pytest
from channels.layers import get_channel_layer

from config.settings import jobs

# Covers connecting, the handshake and the first blocking read.
LOOP_ITERATION_COUNTS = range(60)


@pytest.fixture
async def redis_layer(settings):
    settings.CHANNEL_LAYERS = jobs.CHANNEL_LAYERS
    layer = get_channel_layer()
    yield layer
    await layer.close_pools()


async def test_receive_ends_whenever_it_is_canceled(redis_layer):
    # A consumer cancels this task when its socket closes, and cannot exit until the task ends.
    for iteration_count in LOOP_ITERATION_COUNTS:
        task = asyncio.create_task(redis_layer.receive(await redis_layer.new_channel()))
        for _ in range(iteration_count):
            await asyncio.sleep(0)

        task.cancel()
        _, pending_tasks = await asyncio.wait([task], timeout=3)
        # A task that survived would otherwise block the event loop's teardown.
        while task.cancel():
            await asyncio.sleep(0)

        assert not pending_tasks, f"Cancellation was lost after {iteration_count} loop iterations"
