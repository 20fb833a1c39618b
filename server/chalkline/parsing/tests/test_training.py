from datetime import UTC, datetime

import pytest

from chalkline.parsing.commands.training import GenerateWorkoutPlan, StartWorkout
from chalkline.parsing.context import ParseContext
from chalkline.parsing.text.normalize import normalize_text
from chalkline.parsing.training import parse_training_request

CONTEXT = ParseContext(
    now=datetime(2027, 1, 8, tzinfo=UTC), workout_plan_titles=("Upper A", "The Gauntlet")
)


def parse_command(text):
    commands = parse_training_request(normalize_text(text), CONTEXT)
    return commands[0] if commands else None


def parse_steps(text):
    steps = parse_command(f"plan called Legs: {text}").steps
    return [step.model_dump(exclude_defaults=True) for step in steps]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("plan called Legs: squat 3x5", "Legs"),
        ("Can you create a workout named “Lower B” with squat 3x5", "Lower B"),
        ("New routine Leg day\n- squat 3x5", "Leg day"),
        ("make me a legs plan: squat 3x5", "Legs"),
        ("create a workout: squat 3x5", ""),
        ("Save a plan: squat 3x5", ""),
    ],
)
def test_dictated_title(text, expected_title):
    assert parse_command(text).title == expected_title


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("squat 3x5 at 100", {"exercise": "squat", "reps": 5, "load": 100}),
        ("squat 3x5 102,5", {"exercise": "squat", "reps": 5, "load": 102.5}),
        ("squat 225lb 3 x 5", {"exercise": "squat", "reps": 5, "load": 225, "load_unit": "lb"}),
        ("three sets of eight pull ups", {"exercise": "pull-up", "reps": 8}),
        ("RDL 3x8-12 rest 2:30", {"exercise": "romanian deadlift", "reps": 8, "rest_sec": 150}),
        ("leg press, 3 sets, 12 reps", {"exercise": "leg press", "reps": 12}),
        ("plank 3x45s", {"exercise": "plank", "duration_sec": 45}),
        ("1. wobble hop 3x6", {"exercise": "wobble hop", "reps": 6}),
        ("lunges", {"exercise": "lunge", "reps": 10}),
    ],
)
def test_dictated_step(text, expected):
    assert parse_steps(text) == [{"sets": 3, **expected}]


@pytest.mark.parametrize(
    ("text", "expected_rests"),
    [
        ("squat 3x5 at 100, leg curl 3x12, 60s rest", [60, 60]),
        ("squat 3x5, 3 min rest, leg curl 3x12, 1 min rest", [180, 60]),
        ("squat 3x5 (rest 3 min) and leg curl 3x12. Rest 45 seconds between sets", [180, 45]),
    ],
)
def test_dictated_rest(text, expected_rests):
    assert [step["rest_sec"] for step in parse_steps(text)] == expected_rests


def test_dictated_superset():
    steps = parse_steps("curls 3x10 superset with pushdowns 3x12, plank")

    assert ["is_superset_with_next" in step for step in steps] == [True, False, False]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "a 40 minute push workout with dumbbells",
            {"focuses": ["push"], "duration_min": 40, "equipment": ["dumbbell"]},
        ),
        ("Give me a workout", {}),
        ("I want to do a leg workout today", {"focuses": ["legs"]}),
        ("start a 30 minute leg workout", {"focuses": ["legs"], "duration_min": 30}),
        ("I have a kettlebell, what workout can I do?", {"equipment": ["kettlebell"]}),
        ("I have half an hour, build me a leg day", {"focuses": ["legs"], "duration_min": 30}),
        ("can you make me a chest and triceps session?", {"focuses": ["chest", "triceps"]}),
        ("I need a workout with no equipment", {"equipment": ["bodyweight"]}),
        ("suggest a workout without a barbell", {"excluded_equipment": ["barbell"]}),
        ("give me a workout that is easy on my back", {}),
    ],
)
def test_generation_request(text, expected):
    assert parse_command(text) == GenerateWorkoutPlan(**expected)


def test_split_gives_a_plan_for_each_day():
    commands = parse_training_request("build me an upper lower split", CONTEXT)

    assert [command.focuses for command in commands] == [["upper"], ["legs"]]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("start Upper A", "upper a"),
        ("Let’s do the gauntlet!", "gauntlet"),
        ("please begin my legs workout", "legs"),
        ("start leg day", "leg day"),
        ("Start today's workout", None),
    ],
)
def test_start_request(text, expected_title):
    assert parse_command(text) == StartWorkout(plan_title=expected_title)


@pytest.mark.parametrize(
    "text",
    [
        "did a 40 minute push workout",
        "a leg workout felt great",
        "add a workout: bench 3x5 at 100",
        "push workout: bench 3x5 at 100",
        "remind me to start Upper A at 6",
        "make a dashboard for my workouts",
        "give me a workout heatmap",
        "start tracking my waist",
        "make me a meal plan",
        "I plan to squat 3x5 tomorrow",
    ],
)
def test_other_text_is_not_a_training_request(text):
    assert parse_command(text) is None
