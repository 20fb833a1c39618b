"""The demo account's reminders, and the nudge that its logbook earned yesterday."""

from datetime import datetime, timedelta

from django.db.models import Max

from chalkline.accounts.models import User
from chalkline.coach.models import Message
from chalkline.nudges.selectors import SCAN_TIME
from chalkline.nudges.services import send_nudge
from chalkline.reminders.services import create_reminder


def seed_reminders(user: User) -> None:
    cardio_rule = "FREQ=WEEKLY;BYDAY=MO,WE,FR;BYHOUR=7;BYMINUTE=0"
    create_reminder(user=user, text="Do cardio", rrule=cardio_rule)
    protein_rule = "FREQ=DAILY;BYHOUR=18;BYMINUTE=30"
    create_reminder(user=user, text="Check your protein", rrule=protein_rule, adaptive=True)
    weigh_in_rule = "FREQ=WEEKLY;BYDAY=SU;BYHOUR=8;BYMINUTE=0"
    create_reminder(user=user, text="Weigh in", rrule=weigh_in_rule, active=False)


def seed_nudge(user: User) -> None:
    messages = Message.objects.filter(user=user)
    yesterday = user.profile.get_local_date() - timedelta(days=1)
    scan_time = datetime.combine(yesterday, SCAN_TIME, user.profile.zone)
    # The thread is ordered by insertion, so the nudge must not predate the seeded messages.
    sent_at = max(scan_time, messages.aggregate(time=Max("created_at", default=scan_time))["time"])
    if nudge := send_nudge(user=user, now=sent_at):
        messages.filter(id=nudge.message_id).update(created_at=sent_at)
