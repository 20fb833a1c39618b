from typing import get_args

import pytest

from chalkline.parsing.exercises.names import Equipment, get_exercise, list_exercises
from chalkline.training.duration import estimate_duration_min
from chalkline.training.generation.generator import SCHEMES_BY_GOAL, PlanCriteria, generate_steps
from chalkline.training.generation.movements import MOVEMENTS_BY_FOCUS


def generate_plan(**criteria):
    defaults = {
        "focuses": ["full_body"],
        "duration_min": 45,
        "goal_type": "build_muscle",
        "equipment": get_args(Equipment),
        "injured_areas": [],
        "session_counts": {},
    }
    return generate_steps(PlanCriteria(**defaults | criteria))


def list_names(steps):
    return [step.exercise for step in steps]


def test_every_movement_names_catalog_exercises():
    movements = [movement for group in MOVEMENTS_BY_FOCUS.values() for movement in group]
    names = {name for movement in movements for name in movement.exercises}

    assert names - {exercise.name for exercise in list_exercises()} == set()


@pytest.mark.parametrize("goal_type", SCHEMES_BY_GOAL)
@pytest.mark.parametrize("duration_min", [15, 40, 60])
def test_plan_fits_the_duration(goal_type, duration_min):
    steps = generate_plan(goal_type=goal_type, duration_min=duration_min)

    assert estimate_duration_min(steps) == pytest.approx(duration_min, abs=2)


@pytest.mark.parametrize("focus", MOVEMENTS_BY_FOCUS)
def test_dumbbell_plan_needs_no_other_equipment(focus):
    steps = generate_plan(focuses=[focus], equipment=["dumbbell"])

    assert len(steps) >= 2
    assert {get_exercise(step.exercise).equipment for step in steps} <= {"dumbbell", "bodyweight"}


def test_most_trained_exercise_is_preferred():
    steps = generate_plan(focuses=["legs"], session_counts={"squat": 1, "front squat": 8})

    assert steps[0].exercise == "front squat"


def test_injured_area_is_not_loaded():
    steps = generate_plan(focuses=["legs"], injured_areas=["knee"])

    assert list_names(steps) == ["romanian deadlift", "hip thrust", "calf raise"]


def test_short_plan_covers_each_focus():
    steps = generate_plan(focuses=["chest", "biceps"], duration_min=15)

    assert list_names(steps) == ["bench press", "dumbbell curl"]


def test_strength_goal_gives_fewer_reps_than_fat_loss():
    assert generate_plan(goal_type="strength")[0].reps < generate_plan(goal_type="lose_fat")[0].reps


@pytest.mark.parametrize("duration_min", [15, 30, 45])
def test_no_exercise_gets_a_single_set(duration_min):
    steps = generate_plan(goal_type="strength", duration_min=duration_min)

    assert min(step.sets for step in steps) >= 2
