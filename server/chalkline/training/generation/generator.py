"""Designs a workout from a focus, a duration and what is known about the user. Pure functions."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, zip_longest
from typing import NamedTuple

from chalkline.parsing.commands.training import PlanStepValues, WorkoutFocus
from chalkline.parsing.exercises.names import Exercise, get_exercise
from chalkline.training.duration import estimate_duration_min
from chalkline.training.generation.movements import MOVEMENTS_BY_FOCUS, Movement


class SetScheme(NamedTuple):
    sets: int
    reps: int
    rest_sec: int


# For the first exercise, for other compound exercises, and for isolation exercises.
SCHEMES_BY_GOAL = {
    "strength": (SetScheme(4, 5, 180), SetScheme(3, 8, 120), SetScheme(2, 10, 60)),
    "build_muscle": (SetScheme(4, 8, 120), SetScheme(3, 10, 90), SetScheme(3, 12, 60)),
    "lose_fat": (SetScheme(3, 10, 90), SetScheme(3, 12, 60), SetScheme(3, 15, 45)),
    "health": (SetScheme(3, 10, 90), SetScheme(3, 10, 90), SetScheme(2, 12, 60)),
}
MINUTES_PER_EXERCISE = 8
MIN_EXERCISE_COUNT = 2
MIN_SET_COUNT = 2
MAX_SET_COUNT = 5
HOLD_DURATION_SEC = 30


@dataclass(frozen=True)
class PlanCriteria:
    focuses: Sequence[WorkoutFocus]
    duration_min: int
    goal_type: str
    equipment: Collection[str]
    injured_areas: Collection[str]
    # The number of recent sessions of each exercise.
    session_counts: Mapping[str, int]


def list_movements(focuses: Sequence[WorkoutFocus]) -> list[Movement]:
    """Return the movements of `focuses`, interleaved so that a short workout covers each."""
    rounds = zip_longest(*(MOVEMENTS_BY_FOCUS[focus] for focus in dict.fromkeys(focuses)))
    return [movement for movement in chain.from_iterable(rounds) if movement]


def list_avoided_areas(criteria: PlanCriteria) -> list[str]:
    """Return the injured areas for which a movement is left out."""
    loaded_areas = {area for item in list_movements(criteria.focuses) for area in item.loaded_areas}
    return sorted(loaded_areas.intersection(criteria.injured_areas))


def choose_exercise(
    movement: Movement, criteria: PlanCriteria, chosen: Collection[Exercise]
) -> Exercise | None:
    """Prefer what the user trains most. A body-weight exercise fills a gap in the equipment."""
    unused = [item for item in map(get_exercise, movement.exercises) if item and item not in chosen]
    candidates = [item for item in unused if item.equipment in criteria.equipment] or [
        item for item in unused if item.equipment == "bodyweight"
    ]
    return max(candidates, key=lambda item: criteria.session_counts.get(item.name, 0), default=None)


def choose_exercises(criteria: PlanCriteria) -> list[Exercise]:
    chosen: list[Exercise] = []
    for movement in list_movements(criteria.focuses):
        is_safe = movement.loaded_areas.isdisjoint(criteria.injured_areas)
        if is_safe and (exercise := choose_exercise(movement, criteria, chosen)):
            chosen.append(exercise)
    exercise_count = max(MIN_EXERCISE_COUNT, round(criteria.duration_min / MINUTES_PER_EXERCISE))
    return sorted(chosen[:exercise_count], key=lambda exercise: not exercise.is_compound)


def build_step(exercise: Exercise, goal_type: str, *, is_first: bool) -> PlanStepValues:
    first_scheme, compound_scheme, scheme = SCHEMES_BY_GOAL[goal_type]
    if exercise.is_compound:
        scheme = first_scheme if is_first and exercise.load_type == "external" else compound_scheme
    is_timed = exercise.load_type == "timed"
    return PlanStepValues(
        exercise=exercise.name,
        sets=scheme.sets,
        reps=None if is_timed else scheme.reps,
        duration_sec=HOLD_DURATION_SEC if is_timed else None,
        rest_sec=scheme.rest_sec,
    )


def fit_to_duration(steps: list[PlanStepValues], duration_min: int) -> list[PlanStepValues]:
    """Add sets from the first step on, or remove them from the last, while that fits better.

    A workout that is still too long loses its last exercise.
    """

    def measure_error(candidate: list[PlanStepValues]) -> float:
        return abs(estimate_duration_min(candidate) - duration_min)

    change = 1 if estimate_duration_min(steps) < duration_min else -1
    for index in list(range(len(steps)))[::change] * MAX_SET_COUNT:
        set_count = min(max(steps[index].sets + change, MIN_SET_COUNT), MAX_SET_COUNT)
        changed_steps = steps.copy()
        changed_steps[index] = steps[index].model_copy(update={"sets": set_count})
        steps = min(steps, changed_steps, key=measure_error)
    if len(steps) > MIN_EXERCISE_COUNT:
        return min(steps, steps[:-1], key=measure_error)
    return steps


def generate_steps(criteria: PlanCriteria) -> list[PlanStepValues]:
    steps = [
        build_step(exercise, criteria.goal_type, is_first=index == 0)
        for index, exercise in enumerate(choose_exercises(criteria))
    ]
    return fit_to_duration(steps, criteria.duration_min)
