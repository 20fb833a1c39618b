from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from chalkline.accounts.models import User
from chalkline.analytics.errors import GoalLimitError
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import rename_exercise_in_key, resolve_metric
from chalkline.analytics.metrics.units import convert_unit, get_conversion_factor
from chalkline.analytics.models import MAX_GOAL_COUNT, Goal
from chalkline.core import bounds
from chalkline.core.date_range import DAYS_PER_WEEK
from chalkline.core.locks import acquire_transaction_lock
from chalkline.events.publishing import publish_event

GOALS_TAG = "goals"
TARGET_BOUNDS = bounds.Bounds(0.01, 1_000_000)


@transaction.atomic
def set_goal(
    *, user: User, metric: str, period: str, unit: str = "", active: bool = True, **fields: Any
) -> Goal:
    """Create a goal, or replace the active one for `metric` and `period`, so retries are safe."""
    lock_goals(user)
    active_goal = user.goals.filter(metric=metric, period=period, active=True).first()
    new_goal = Goal(user=user, metric=metric, period=period)
    goal = active_goal if active and active_goal else new_goal
    return save_goal(goal, {"unit": unit, "active": active, **fields})


@transaction.atomic
def update_goal(*, goal: Goal, **fields: Any) -> Goal:
    """Change `fields`. A `target` without a `unit` is in the unit that the user now sees."""
    lock_goals(goal.user)
    # Another request can have changed or deleted `goal` since it was read.
    goal = get_object_or_404(goal.user.goals.select_for_update(), id=goal.id)
    has_new_quantity = "target" in fields or fields.get("metric", goal.metric) != goal.metric
    return save_goal(goal, {"unit": "", **fields} if has_new_quantity else fields)


def delete_goal(*, goal: Goal) -> None:
    goal.delete()
    publish_event(goal.user_id, GOALS_TAG)


@transaction.atomic
def rename_exercise_in_goals(*, user: User, old_name: str, new_name: str) -> None:
    lock_goals(user)
    for goal in user.goals.filter(metric__endswith=f":{old_name}"):
        goal.metric = rename_exercise_in_key(goal.metric, old_name, new_name)
        pause_conflicting_goal(goal)
        goal.save(update_fields=["metric"])


def lock_goals(user: User) -> None:
    acquire_transaction_lock(f"goals:{user.id}")


def save_goal(goal: Goal, fields: dict[str, Any]) -> Goal:
    user = goal.user
    if user.goals.exclude(id=goal.id).count() >= MAX_GOAL_COUNT:
        raise GoalLimitError
    previous_target = (goal.metric, goal.target)
    for name, value in fields.items():
        setattr(goal, name, value)
    if (goal.metric, goal.target) != previous_target:
        goal.start_date = user.profile.get_local_date()
    metric = resolve_metric(user, goal.metric)
    goal.unit = goal.unit or metric.unit
    if message := find_target_error(goal, metric):
        raise ValidationError({"target": message})
    pause_conflicting_goal(goal)
    goal.save()
    publish_event(user.id, GOALS_TAG)
    return goal


def pause_conflicting_goal(goal: Goal) -> None:
    if goal.active:
        conflicts = goal.user.goals.filter(metric=goal.metric, period=goal.period)
        conflicts.exclude(id=goal.id).update(active=False)


def find_target_error(goal: Goal, metric: Metric) -> str | None:
    day_count = DAYS_PER_WEEK if goal.period == "week" else 1
    if goal.target not in TARGET_BOUNDS:
        return "Enter a target above 0 and up to a million."
    if metric.unit and get_conversion_factor(goal.unit, metric.unit) is None:
        return f"{metric.label} is measured in {metric.unit}."
    if metric.is_day_count and goal.target > day_count:
        return "This counts days, so the most is 1 a day or 7 a week."
    if metric.entry_kind == "weight":
        is_valid = convert_unit(goal.target, goal.unit, "kg") in bounds.BODY_WEIGHT_KG
        return None if is_valid else "Choose a weight from 20 to 400 kg (45 to 881 lb)."
    if metric.entry_kind == "sleep":
        is_valid = convert_unit(goal.target, goal.unit, "h") / day_count in bounds.SLEEP_HOURS
        return None if is_valid else "A day has 24 hours."
    return None
