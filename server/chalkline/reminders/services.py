from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.analytics.errors import UnknownMetricError
from chalkline.analytics.metrics.registry import is_metric_key
from chalkline.core.locks import acquire_transaction_lock
from chalkline.events.publishing import publish_event
from chalkline.reminders.errors import MAX_REMINDER_COUNT, PastScheduleError, ReminderLimitError
from chalkline.reminders.models import Reminder

REMINDERS_TAG = "reminders"


@transaction.atomic
def create_reminder(*, user: User, starts_at: datetime | None = None, **fields: Any) -> Reminder:
    acquire_transaction_lock(f"reminders:{user.id}")
    if user.reminders.count() >= MAX_REMINDER_COUNT:
        deleted_count, _ = user.reminders.filter(next_fire_at=None).delete()
        if not deleted_count:
            raise ReminderLimitError
    starts_at = starts_at or timezone.now().replace(second=0, microsecond=0)
    return update_reminder(reminder=Reminder(user=user), starts_at=starts_at, **fields)


def update_reminder(*, reminder: Reminder, **changes: Any) -> Reminder:
    if is_current_schedule(reminder, changes):
        del changes["starts_at"]
    for name, value in changes.items():
        setattr(reminder, name, value)
    if reminder.condition_metric_key and not is_metric_key(reminder.condition_metric_key):
        raise UnknownMetricError
    reminder.updated_at = timezone.now()
    reminder.next_fire_at = reminder.schedule.find_next(reminder.updated_at)
    must_fire = changes.get("active") or changes.keys() & {"rrule", "starts_at"}
    if must_fire and reminder.next_fire_at is None:
        raise PastScheduleError
    reminder.save()
    publish_event(reminder.user_id, REMINDERS_TAG)
    return reminder


def is_current_schedule(reminder: Reminder, changes: dict[str, Any]) -> bool:
    """Return whether `changes` echoes the rule and next occurrence, so COUNT must not restart."""
    if not (reminder.rrule and changes.get("starts_at")):
        return False
    is_same_rule: bool = changes.get("rrule", reminder.rrule) == reminder.rrule
    return is_same_rule and changes["starts_at"] == reminder.schedule.find_next(timezone.now())


def delete_reminder(*, reminder: Reminder) -> None:
    reminder.delete()
    publish_event(reminder.user_id, REMINDERS_TAG)


def move_reminders_to_profile_zone(*, user: User, previous_zone: ZoneInfo) -> None:
    """Give each reminder the same wall-clock time in the profile's zone as in `previous_zone`."""
    now = timezone.now()
    reminders = list(user.reminders.exclude(next_fire_at=None))
    for reminder in reminders:
        moved_start = reminder.starts_at.astimezone(previous_zone).replace(tzinfo=user.profile.zone)
        # A one-time reminder keeps its instant if the move would skip or repeat it.
        if reminder.rrule or min(moved_start, reminder.starts_at) > now:
            reminder.starts_at = moved_start
        reminder.next_fire_at = reminder.schedule.find_next(now)
    Reminder.objects.bulk_update(reminders, ["starts_at", "next_fire_at"])
    publish_event(user.id, REMINDERS_TAG)


def advance_reminder(reminder: Reminder) -> None:
    """Store the next occurrence of the due `reminder`, unless its row has changed since."""
    next_fire_at = reminder.schedule.find_next(timezone.now())
    unchanged_row = Reminder.objects.filter(
        id=reminder.id, next_fire_at=reminder.next_fire_at, updated_at=reminder.updated_at
    )
    is_active = reminder.active and next_fire_at is not None
    if unchanged_row.update(next_fire_at=next_fire_at, active=is_active):
        publish_event(reminder.user_id, REMINDERS_TAG)
