import uuid
from datetime import datetime
from typing import Literal

from django.db import models
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.core.choices import build_choices
from chalkline.core.units import WeightUnit
from chalkline.parsing.exercises.names import Equipment, LoadType, get_exercise, get_load_type
from chalkline.training.progression.types import ExerciseTargets

# A session that the server creates is `idle` until a phone takes it up.
SessionState = Literal["idle", "active", "resting", "completed", "abandoned"]

OPEN_STATES = ("idle", "active", "resting")
MAX_TITLE_LENGTH = 80
MAX_PLAN_COUNT = 100


class WorkoutPlan(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="workout_plans")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    created_at = models.DateTimeField(default=now)

    @property
    def last_completed_at(self) -> datetime | None:
        """Read the annotation of `list_workout_plans`. A plan that was just created has none."""
        return getattr(self, "latest_session_end", None)


class WorkoutPlanStep(models.Model):
    plan = models.ForeignKey(WorkoutPlan, models.CASCADE, related_name="steps")
    index = models.PositiveSmallIntegerField()
    exercise = models.CharField()
    sets = models.PositiveSmallIntegerField()
    reps = models.PositiveSmallIntegerField(null=True)
    duration_sec = models.PositiveIntegerField(null=True)
    load = models.FloatField(null=True)
    load_unit = models.CharField(choices=build_choices(WeightUnit))
    rest_sec = models.PositiveSmallIntegerField()
    is_superset_with_next = models.BooleanField(default=False)
    # When the reps, duration or load were last set. Only later sessions progress them.
    prescribed_at = models.DateTimeField(default=now)
    # Not stored: `progression.targets.attach_targets` sets it.
    targets: ExerciseTargets

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["plan", "index"], name="unique_plan_step_index"),
            models.CheckConstraint(
                condition=models.Q(reps__isnull=True) ^ models.Q(duration_sec__isnull=True),
                name="plan_step_has_reps_or_duration",
            ),
        ]

    @property
    def load_type(self) -> LoadType:
        return get_load_type(self.exercise)

    @property
    def equipment(self) -> Equipment:
        exercise = get_exercise(self.exercise)
        return exercise.equipment if exercise else "other"


class WorkoutSession(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="workout_sessions")
    client_id = models.UUIDField(default=uuid.uuid4)
    plan = models.ForeignKey(WorkoutPlan, models.SET_NULL, null=True, related_name="sessions")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    state = models.CharField(choices=build_choices(SessionState), default="idle")
    current_step = models.PositiveSmallIntegerField(default=0)
    current_set = models.PositiveSmallIntegerField(default=0)
    started_at = models.DateTimeField(default=now)
    ended_at = models.DateTimeField(null=True)
    # The time of the user's last action.
    updated_at = models.DateTimeField(default=now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="unique_workout_session_id"),
        ]
