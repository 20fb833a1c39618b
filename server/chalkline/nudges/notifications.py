"""What a phone should show: upcoming reminder occurrences, and recent nudges."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from chalkline.accounts.models import DeviceSession, User
from chalkline.core.entry_types import EntryKind
from chalkline.nudges.adaptive.progress import ReminderProgress
from chalkline.nudges.failures import suppress_and_log_failure
from chalkline.nudges.models import CoachNudge
from chalkline.nudges.rules.context import build_scan_context
from chalkline.reminders.selectors import Occurrence, list_upcoming_occurrences

MAX_NUDGE_AGE = timedelta(hours=24)


@dataclass(frozen=True)
class ReminderNotification:
    reminder_id: UUID
    fire_at: datetime
    text: str
    entry_kind: EntryKind | None = None


def list_recent_nudges(session: DeviceSession) -> list[CoachNudge]:
    """Omit the nudges from before `session` began, so that signing in announces nothing again."""
    start = max(session.created_at, timezone.now() - MAX_NUDGE_AGE)
    nudges = CoachNudge.objects.filter(user_id=session.user_id, sent_at__gte=start)
    return list(nudges.select_related("message").order_by("sent_at"))


def list_reminder_notifications(user: User) -> list[ReminderNotification]:
    """Return the upcoming occurrences. If adapting them fails, they have their stored text."""
    now = timezone.now()
    occurrences = list_upcoming_occurrences(user, now)
    reminders = {occurrence.reminder for occurrence in occurrences}
    progress = ReminderProgress(reminders, build_scan_context(user, now))
    with suppress_and_log_failure("Adapting reminders", user.id):
        adapted = [adapt_occurrence(occurrence, progress) for occurrence in occurrences]
        return list(filter(None, adapted))
    return list(map(build_notification, occurrences))


def build_notification(occurrence: Occurrence) -> ReminderNotification:
    reminder = occurrence.reminder
    return ReminderNotification(reminder.id, occurrence.fire_at, reminder.text)


def adapt_occurrence(
    occurrence: Occurrence, progress: ReminderProgress
) -> ReminderNotification | None:
    """Apply today's figures to an occurrence of today. Return None if its condition drops it."""
    reminder, notification = occurrence.reminder, build_notification(occurrence)
    if metric := progress.find_metric(reminder):
        notification = replace(notification, entry_kind=metric.entry_kind)
    if reminder.user.profile.get_local_date(occurrence.fire_at) != progress.context.today:
        return notification
    if reminder.condition_metric_key and not progress.is_behind(reminder.condition_metric_key):
        return None
    if not reminder.adaptive:
        return notification
    text = progress.build_text(reminder)
    has_current_llm_text = reminder.llm_text and reminder.llm_source_text == text
    return replace(notification, text=reminder.llm_text if has_current_llm_text else text)
