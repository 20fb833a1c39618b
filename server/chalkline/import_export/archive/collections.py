"""The lists of an archive that an import restores, each through its own app's service."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.db.models import Model, QuerySet

from chalkline.accounts.models import User
from chalkline.analytics.goals.services import set_goal, update_goal
from chalkline.analytics.models import Goal
from chalkline.coach.models import UserFact
from chalkline.coach.serializers import UserFactTextSerializer
from chalkline.coach.services.facts import create_user_fact
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.dashboards.services import create_dashboard
from chalkline.import_export.archive.serializers import (
    ArchivedDashboardSerializer,
    ArchivedGoalSerializer,
    ArchivedPlanSerializer,
)
from chalkline.import_export.types import JsonObject
from chalkline.reminders.serializers import ReminderInputSerializer
from chalkline.reminders.services import create_reminder
from chalkline.training.services import create_workout_plan


@dataclass(frozen=True, kw_only=True)
class Collection:
    serializer: type[CamelCaseSerializer]
    list_rows: Callable[[User], QuerySet[Any]]
    create_row: Callable[..., Model]
    # An item that equals one of the user's in these JSON fields is not restored.
    key_fields: tuple[str, ...]

    def serialize_rows(self, user: User) -> list[JsonObject]:
        return list(self.serializer(self.list_rows(user), many=True).data)


def restore_goal(*, user: User, start_date: date, **fields: Any) -> Goal:
    goal = set_goal(user=user, **fields)
    return update_goal(goal=goal, start_date=min(start_date, goal.start_date))


# A name is the list's key in the archive, and the API tag that its events carry.
COLLECTIONS = {
    "goals": Collection(
        serializer=ArchivedGoalSerializer,
        list_rows=lambda user: user.goals.all(),
        create_row=restore_goal,
        key_fields=("metric", "period", "active"),
    ),
    "workoutPlans": Collection(
        serializer=ArchivedPlanSerializer,
        list_rows=lambda user: user.workout_plans.prefetch_related("steps").order_by("created_at"),
        create_row=create_workout_plan,
        key_fields=("title", "steps"),
    ),
    "reminders": Collection(
        serializer=ReminderInputSerializer,
        list_rows=lambda user: user.reminders.order_by("starts_at", "text"),
        create_row=create_reminder,
        key_fields=("text", "rrule", "nextFireAt"),
    ),
    "dashboards": Collection(
        serializer=ArchivedDashboardSerializer,
        list_rows=lambda user: user.dashboards.prefetch_related("widgets"),
        create_row=create_dashboard,
        key_fields=("title", "widgets"),
    ),
    "facts": Collection(
        serializer=UserFactTextSerializer,
        list_rows=lambda user: UserFact.objects.filter(user=user).order_by("created_at"),
        create_row=create_user_fact,
        key_fields=("text",),
    ),
}
