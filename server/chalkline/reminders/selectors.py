from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from heapq import merge
from itertools import islice
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.reminders.models import Reminder
from chalkline.reminders.schedule import Schedule

# iOS keeps 64 pending notifications. The others are left for nudges and the rest timer.
MAX_OCCURRENCE_COUNT = 60


@dataclass(frozen=True)
class ReminderDetail:
    """`next_fire_at` is computed on reading, so it is right even while the poll is behind."""

    reminder: Reminder
    schedule: Schedule
    next_fire_at: datetime | None
    condition_metric: Metric | None


@dataclass(frozen=True)
class Occurrence:
    reminder: Reminder
    fire_at: datetime


def get_reminder(user: User, reminder_id: UUID) -> Reminder:
    return get_object_or_404(user.reminders, id=reminder_id)


def list_reminder_details(user: User, reminders: Iterable[Reminder]) -> list[ReminderDetail]:
    """Return the details of `reminders` by time of day, with those that have ended last."""
    now, schedules = timezone.now(), {reminder: reminder.schedule for reminder in reminders}
    metrics = resolve_metrics(user, filter(None, (row.condition_metric_key for row in schedules)))
    details = [
        ReminderDetail(
            row, schedule, schedule.find_next(now), metrics.get(row.condition_metric_key or "")
        )
        for row, schedule in schedules.items()
    ]
    return sorted(
        details, key=lambda item: (not item.next_fire_at, item.schedule.times, item.reminder.id)
    )


def list_upcoming_occurrences(user: User, now: datetime) -> list[Occurrence]:
    """Return the earliest occurrences of the user's active reminders."""

    def iterate_occurrences(reminder: Reminder) -> Iterator[Occurrence]:
        return (Occurrence(reminder, item) for item in reminder.schedule.iterate_occurrences(now))

    series = map(iterate_occurrences, user.reminders.filter(active=True))
    return list(islice(merge(*series, key=lambda item: item.fire_at), MAX_OCCURRENCE_COUNT))
