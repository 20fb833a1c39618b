import uuid

from django.db import models
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.parsing.commands.reminders import MAX_REMINDER_LENGTH
from chalkline.reminders.recurrence_rules import parse_rule
from chalkline.reminders.schedule import Schedule


class Reminder(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="reminders")
    text = models.CharField(max_length=MAX_REMINDER_LENGTH)
    rrule = models.CharField(null=True)  # noqa: DJ001 (the API's value is null)
    # The time of a one-time reminder, or the DTSTART of `rrule`.
    starts_at = models.DateTimeField()
    # Null once the schedule has ended.
    next_fire_at = models.DateTimeField(null=True)
    adaptive = models.BooleanField(default=False)
    active = models.BooleanField(default=True)
    # When set, today's occurrences are dropped unless the user is behind on this metric.
    condition_metric_key = models.CharField(null=True)  # noqa: DJ001 (the API's value is null)
    updated_at = models.DateTimeField(default=now)

    # The latest occurrence for which a worker refreshed the adaptive text.
    refreshed_for = models.DateTimeField(null=True)
    # A model's rewording of `llm_source_text`. It is unused once that source is out of date.
    llm_text = models.TextField(blank=True)
    llm_source_text = models.TextField(blank=True)

    class Meta:
        indexes = [models.Index(fields=["next_fire_at"], name="reminder_due_index")]

    @property
    def schedule(self) -> Schedule:
        return parse_rule(self.rrule, self.starts_at.astimezone(self.user.profile.zone))
