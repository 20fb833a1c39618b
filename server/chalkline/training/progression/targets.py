"""A user's next targets, for the steps of plans and for exercises outside any plan."""

from collections.abc import Sequence
from typing import cast

from chalkline.accounts.models import User
from chalkline.core.units import WeightUnit
from chalkline.training.models import WorkoutPlan, WorkoutPlanStep
from chalkline.training.progression.history import (
    SetRow,
    list_past_sessions,
    load_exercise_sets,
    load_recent_sets,
)
from chalkline.training.progression.loads import convert_load, get_load_kind
from chalkline.training.progression.rule import (
    compute_following_target,
    compute_target,
    has_similar_amount,
)
from chalkline.training.progression.types import (
    ExerciseTargets,
    Measure,
    PastSession,
    Prescription,
    SetValues,
)
from chalkline.training.selectors import choose_next_plan, list_workout_plans

FOLLOWING_TARGET_COUNT = 3


def attach_targets(user: User, plans: Sequence[WorkoutPlan]) -> None:
    """Set `targets` on each prefetched step of `plans`."""
    steps = [step for plan in plans for step in plan.steps.all()]
    rows = load_exercise_sets(user, {step.exercise for step in steps})
    for step in steps:
        step.targets = build_step_targets(step, rows.get(step.exercise, []), get_unit(user))


def list_recent_exercise_targets(user: User) -> list[ExerciseTargets]:
    return [
        targets
        for rows in load_recent_sets(user).values()
        if (targets := build_unplanned_targets(rows, get_unit(user)))
    ]


def find_exercise_targets(user: User, exercise: str) -> ExerciseTargets | None:
    """Return the targets of `exercise` in the next plan that has it, or else from its history."""
    rows = load_exercise_sets(user, [exercise]).get(exercise, [])
    steps_by_plan = {
        plan: step
        for plan in list_workout_plans(user)
        for step in reversed(plan.steps.all())
        if step.exercise == exercise
    }
    if steps_by_plan:
        step = steps_by_plan[choose_next_plan(list(steps_by_plan))]
        return build_step_targets(step, rows, get_unit(user))
    return build_unplanned_targets(rows, get_unit(user)) if rows else None


def get_unit(user: User) -> WeightUnit:
    return cast(WeightUnit, user.profile.units)


def build_step_targets(
    step: WorkoutPlanStep, rows: Sequence[SetRow], unit: WeightUnit
) -> ExerciseTargets:
    prescription = Prescription(
        set_count=step.sets,
        amount=step.reps or step.duration_sec or 0,
        measure="reps" if step.reps else "seconds",
        load=None if step.load is None else convert_load(step.load, step.load_unit, unit),
        load_kind=get_load_kind(step.exercise),
        unit=unit,
        prescribed_at=step.prescribed_at,
    )
    history = list_past_sessions(rows, prescription.measure, unit)
    return build_targets(step.exercise, prescription, history)


def build_unplanned_targets(rows: Sequence[SetRow], unit: WeightUnit) -> ExerciseTargets | None:
    """Take the last session in `rows` as the prescription. A distance alone gives no target."""
    exercise = rows[-1].exercise
    measure: Measure = "reps" if rows[-1].reps else "seconds"
    if not (history := list_past_sessions(rows, measure, unit)):
        return None
    prescription = Prescription(
        # Two sessions count, so that one cut short does not pass as complete.
        set_count=max(session.set_count for session in history[-2:]),
        amount=max(history[-1].sets).amount,
        measure=measure,
        load=None,
        load_kind=get_load_kind(exercise),
        unit=unit,
        prescribed_at=history[-1].occurred_at,
    )
    return build_targets(exercise, prescription, history)


def build_targets(
    exercise: str, prescription: Prescription, history: Sequence[PastSession]
) -> ExerciseTargets:
    targets = [compute_target(prescription, history)]
    # The user chooses the load of a first session, so nothing follows from its target.
    if targets[0].reason != "first":
        for _ in range(FOLLOWING_TARGET_COUNT):
            targets.append(compute_following_target(prescription, targets[-1]))
    return ExerciseTargets(
        exercise,
        prescription,
        target=targets[0],
        following_targets=targets[1:],
        last_session=history[-1] if history else None,
        previous_sets=list_previous_sets(history, targets[0].amount),
    )


def list_previous_sets(history: Sequence[PastSession], amount: int) -> list[SetValues]:
    for session in reversed(history):
        if any(has_similar_amount(item, amount) for item in session.sets):
            return session.sets
    return history[-1].sets if history else []
