from celery import shared_task
from django.utils import timezone

from chalkline.reminders.models import Reminder
from chalkline.reminders.services import advance_reminder


@shared_task
def advance_due_reminders() -> None:
    due_reminders = Reminder.objects.filter(next_fire_at__lte=timezone.now())
    for reminder in due_reminders.select_related("user__profile").iterator():
        advance_reminder(reminder)
