from datetime import timedelta
from itertools import islice

from asgiref.sync import async_to_sync, sync_to_async
from celery import shared_task
from django.db.models import F
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.nudges.failures import suppress_and_log_failure
from chalkline.nudges.selectors import iterate_due_user_ids
from chalkline.nudges.services import run_daily_scan
from chalkline.reminders.models import Reminder

SCAN_BATCH_SIZE = 100
# A phone needs time to fetch the new text before it shows the notification.
TEXT_LEAD_TIME = timedelta(hours=1)


@shared_task
def enqueue_due_scans() -> None:
    user_ids = map(str, iterate_due_user_ids(timezone.now()))
    while batch := list(islice(user_ids, SCAN_BATCH_SIZE)):
        scan_users.delay(batch)


@shared_task
def scan_users(user_ids: list[str]) -> None:
    # Under one event loop, every event that the batch publishes shares one Redis connection.
    async_to_sync(sync_to_async(run_daily_scans))(user_ids)


def run_daily_scans(user_ids: list[str]) -> None:
    """A scan that fails stays due, so the next poll repeats it."""
    for user in User.objects.filter(id__in=user_ids, is_active=True).select_related("profile"):
        with suppress_and_log_failure("Nudge scan", user.id):
            run_daily_scan(user)


@shared_task
def enqueue_adaptive_texts() -> None:
    reminders = Reminder.objects.filter(
        active=True, adaptive=True, next_fire_at__lte=timezone.now() + TEXT_LEAD_TIME
    ).exclude(refreshed_for=F("next_fire_at"))
    for reminder_id in reminders.values_list("id", flat=True).iterator():
        generate_adaptive_text.delay(str(reminder_id))


@shared_task
def generate_adaptive_text(reminder_id: str) -> None:
    # The model client is large, so only the task that needs it imports it.
    from chalkline.nudges.adaptive.rewording import refresh_adaptive_text

    refresh_adaptive_text(reminder_id)
