"""Writes to workout plans."""

from collections.abc import Sequence

from django.db import transaction

from chalkline.accounts.models import User
from chalkline.core.locks import acquire_transaction_lock
from chalkline.events.publishing import publish_event
from chalkline.parsing.commands.training import PlanStepValues
from chalkline.parsing.exercises.names import resolve_exercise_name
from chalkline.training.errors import PlanLimitError
from chalkline.training.models import MAX_PLAN_COUNT, WorkoutPlan, WorkoutPlanStep
from chalkline.training.selectors import get_workout_plan
from chalkline.training.validation import validate_steps, validate_title

PLANS_TAG = "workoutPlans"


def lock_training(user: User) -> None:
    acquire_transaction_lock(f"training:{user.id}")


def get_prescription(step: WorkoutPlanStep) -> tuple[object, ...]:
    load_unit = None if step.load is None else step.load_unit
    return step.exercise, step.reps, step.duration_sec, step.load, load_unit


def replace_steps(plan: WorkoutPlan, steps: Sequence[PlanStepValues]) -> None:
    """Store `steps`. One whose prescription is unchanged keeps its progression."""
    previous_steps = WorkoutPlanStep.objects.filter(plan=plan)
    prescription_times = {get_prescription(step): step.prescribed_at for step in previous_steps}
    new_steps = []
    for index, values in enumerate(steps):
        step = WorkoutPlanStep(plan=plan, index=index, **values.model_dump())
        step.exercise = resolve_exercise_name(values.exercise)
        step.load_unit = values.load_unit or plan.user.profile.units
        step.prescribed_at = prescription_times.get(get_prescription(step), step.prescribed_at)
        new_steps.append(step)
    new_steps[-1].is_superset_with_next = False
    previous_steps.delete()
    WorkoutPlanStep.objects.bulk_create(new_steps)


@transaction.atomic
def create_workout_plan(*, user: User, title: str, steps: Sequence[PlanStepValues]) -> WorkoutPlan:
    validate_title(title)
    validate_steps(steps)
    lock_training(user)
    if user.workout_plans.count() >= MAX_PLAN_COUNT:
        raise PlanLimitError
    plan = user.workout_plans.create(title=title)
    replace_steps(plan, steps)
    publish_event(user.id, PLANS_TAG)
    return get_workout_plan(user, plan.id)


@transaction.atomic
def update_workout_plan(
    *, plan: WorkoutPlan, title: str | None = None, steps: Sequence[PlanStepValues] | None = None
) -> WorkoutPlan:
    """Change the fields that are given. `steps` replaces the whole ordered list."""
    lock_training(plan.user)
    if title is not None:
        validate_title(title)
        plan.title = title
        plan.save(update_fields=["title"])
    if steps is not None:
        validate_steps(steps)
        replace_steps(plan, steps)
    publish_event(plan.user_id, PLANS_TAG)
    return get_workout_plan(plan.user, plan.id)


def delete_workout_plan(*, plan: WorkoutPlan) -> None:
    plan.delete()
    publish_event(plan.user_id, PLANS_TAG)


def rename_exercise_in_plans(*, user: User, old_name: str, new_name: str) -> None:
    WorkoutPlanStep.objects.filter(plan__user=user, exercise=old_name).update(exercise=new_name)
    publish_event(user.id, PLANS_TAG)
