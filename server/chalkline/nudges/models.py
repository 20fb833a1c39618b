import uuid
from typing import Literal

from django.contrib.postgres.fields import ArrayField
from django.db import models

from chalkline.accounts.models import User
from chalkline.coach.models import Message
from chalkline.core.choices import build_choices

NudgeReason = Literal["recovery", "new_pr", "plateau", "missed_goal", "inconsistent"]


class CoachNudge(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="nudges", db_index=False)
    reason = models.CharField(choices=build_choices(NudgeReason))
    # The exercise, metric key or records that the nudge is about. Cooldowns compare these.
    subjects = ArrayField(models.CharField(), default=list)
    message = models.OneToOneField(Message, models.CASCADE, related_name="+")
    sent_at = models.DateTimeField()
    local_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "local_date"], name="one_nudge_per_day")
        ]


class NudgeScan(models.Model):
    """A user's latest finished scan, whether or not it sent a nudge."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="nudge_scan")
    local_date = models.DateField()
