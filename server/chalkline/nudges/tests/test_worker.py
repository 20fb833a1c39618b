"""Runs a Celery worker process on the real Redis, under a key prefix of its own."""

import asyncio
import os
import subprocess
import sys
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import redis
from asgiref.sync import async_to_sync
from channels_redis.core import RedisChannelLayer
from django.conf import settings
from django.db import connection
from django.utils import timezone

from chalkline.accounts.tests.builders import set_profile
from chalkline.events.publishing import get_group_name
from chalkline.nudges.tests.builders import create_plateau

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "config.celery"]
WORKER_TIMEOUT_SEC = 120


@pytest.fixture
def fixed_clock():
    """Keep the real clock, which the worker process reads."""


@pytest.fixture
def worker_environment(transactional_db):
    url, prefix = urlsplit(os.environ["DATABASE_URL"]), f"chalkline-test-{uuid4().hex}"
    database_url = f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"
    environment = os.environ | {"DATABASE_URL": database_url, "REDIS_PREFIX": prefix}
    command = [*CELERY_COMMAND, "worker", "--pool", "solo", "--without-mingle", "--without-gossip"]
    with subprocess.Popen(command, env=environment, cwd=settings.BASE_DIR) as worker:
        yield environment
        worker.terminate()
    with redis.Redis.from_url(settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)


def get_evening_zone():
    offset_hours = (20 - timezone.now().hour + 12) % 24 - 12
    # The sign of an Etc zone is the opposite of its offset.
    return f"Etc/GMT{-offset_hours:+d}"


@async_to_sync
async def call_task_and_wait_for_event(task_name, user_id, environment):
    hosts = [{"address": settings.REDIS_URL, "socket_timeout": WORKER_TIMEOUT_SEC}]
    layer = RedisChannelLayer(hosts, prefix=environment["REDIS_PREFIX"])
    channel_name = await layer.new_channel()
    await layer.group_add(get_group_name(user_id), channel_name)
    command = [*CELERY_COMMAND, "call", task_name]
    subprocess.run(command, env=environment, cwd=settings.BASE_DIR, check=True)
    return await asyncio.wait_for(layer.receive(channel_name), WORKER_TIMEOUT_SEC)


def test_worker_runs_the_scheduled_scan_and_tells_the_phone(worker_environment, user):
    set_profile(user, timezone=get_evening_zone())
    create_plateau(user, days_ago=(22, 15, 8, 1))
    task_name = settings.CELERY_BEAT_SCHEDULE["enqueue-due-scans"]["task"]

    event = call_task_and_wait_for_event(task_name, user.id, worker_environment)

    assert event["event_type"] == "notifications"
    assert user.nudges.get().reason == "plateau"
