"""Celery and Channels, both on Redis."""

from config.env import env

REDIS_URL = env.str("REDIS_URL")
REDIS_PREFIX = env.str("REDIS_PREFIX", default="chalkline")

CELERY_BROKER_URL = REDIS_URL
# With Redis down, an enqueue fails at once. Periodic tasks pick up the rows left pending.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_PREFIX}:",
    "max_retries": 0,
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "advance-due-reminders": {
        "task": "chalkline.reminders.tasks.advance_due_reminders",
        "schedule": 60,
    },
    "enqueue-adaptive-texts": {
        "task": "chalkline.nudges.tasks.enqueue_adaptive_texts",
        "schedule": 60,
    },
    "enqueue-due-scans": {
        "task": "chalkline.nudges.tasks.enqueue_due_scans",
        "schedule": 5 * 60,
    },
    "delete-expired-credentials": {
        "task": "chalkline.accounts.tasks.delete_expired_credentials",
        "schedule": 60 * 60,
    },
    "delete-expired-import-previews": {
        "task": "chalkline.import_export.tasks.delete_expired_previews",
        "schedule": 60 * 60,
    },
    "end-lapsed-subscriptions": {
        "task": "chalkline.billing.tasks.end_lapsed_subscriptions",
        "schedule": 5 * 60,
    },
    "enqueue-pending-erasures": {
        "task": "chalkline.workflows.tasks.enqueue_pending_erasures",
        "schedule": 60 * 60,
    },
    "enqueue-pending-imports": {
        "task": "chalkline.import_export.tasks.enqueue_pending_imports",
        "schedule": 30,
    },
    "enqueue-pending-replies": {
        "task": "chalkline.coach.tasks.enqueue_pending_replies",
        "schedule": 30,
    },
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # With a socket_timeout, redis-py writes through asyncio.wait_for, which on Python 3.11
            # can swallow a cancellation, so that a closed WebSocket's consumer never exits.
            # TCP keepalive detects a dead connection instead.
            "hosts": [{"address": REDIS_URL, "socket_timeout": None, "socket_keepalive": True}],
            "prefix": REDIS_PREFIX,
        },
    },
}
