import uuid
from typing import Literal

from django.db import models
from django.db.models import Q
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.core.choices import build_choices

MAX_GOAL_COUNT = 50

GoalDirection = Literal["atLeast", "atMost", "toward"]
GoalPeriod = Literal["day", "week"]


class Goal(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="goals")
    metric = models.CharField()
    target = models.FloatField()
    # The unit that `target` was given in, so that switching units never rounds it.
    unit = models.CharField(blank=True)
    direction = models.CharField(choices=build_choices(GoalDirection))
    period = models.CharField(choices=build_choices(GoalPeriod))
    active = models.BooleanField(default=True)
    # Progress toward a level, such as a target weight, is measured from this local date.
    start_date = models.DateField()
    created_at = models.DateTimeField(default=now)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "metric", "period"],
                condition=Q(active=True),
                name="goal_active_unique",
            ),
            models.CheckConstraint(condition=Q(target__gt=0), name="goal_target_positive"),
        ]
