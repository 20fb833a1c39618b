"""The limits of a plan, which hold for the REST routes and for chat commands."""

from collections.abc import Sequence

from chalkline.core.bounds import LOAD, MAX_KEY_LENGTH, REPS, Bounds
from chalkline.parsing.commands.training import PlanStepValues
from chalkline.training.errors import InvalidPlanError
from chalkline.training.models import MAX_TITLE_LENGTH

MAX_STEP_COUNT = 30
SETS = Bounds(1, 20)
SET_DURATION_SEC = Bounds(1, 7_200)
REST_SEC = Bounds(0, 900)


def validate_step(step: PlanStepValues) -> None:
    if not 0 < len(step.exercise.strip()) <= MAX_KEY_LENGTH:
        raise InvalidPlanError(f"Give each exercise a name of up to {MAX_KEY_LENGTH} characters.")
    if (step.reps is None) == (step.duration_sec is None):
        raise InvalidPlanError(f"Give either reps or seconds for {step.exercise}.")
    for label, value, limits in (
        ("Sets", step.sets, SETS),
        ("Reps", step.reps, REPS),
        ("Seconds", step.duration_sec, SET_DURATION_SEC),
        ("The load", step.load, LOAD),
        ("Seconds of rest", step.rest_sec, REST_SEC),
    ):
        if value is not None and value not in limits:
            raise InvalidPlanError(
                f"{label} for {step.exercise} must be from {limits.minimum} to {limits.maximum:,}."
            )


def validate_title(title: str) -> None:
    if not 0 < len(title) <= MAX_TITLE_LENGTH:
        raise InvalidPlanError(f"Give the plan a name of up to {MAX_TITLE_LENGTH} characters.")


def validate_steps(steps: Sequence[PlanStepValues]) -> None:
    if not 0 < len(steps) <= MAX_STEP_COUNT:
        raise InvalidPlanError(f"A plan needs from 1 to {MAX_STEP_COUNT} exercises.")
    for step in steps:
        validate_step(step)
