from typing import get_args

import pytest

from chalkline.parsing.exercises.names import (
    Equipment,
    LoadType,
    list_exercises,
    resolve_exercise_name,
)
from chalkline.parsing.tests.helpers import parse_command


def test_every_name_and_alias_resolves_to_its_exercise():
    expected = {
        phrase: exercise.name
        for exercise in list_exercises()
        for phrase in (exercise.name, *exercise.aliases)
    }

    assert {phrase: resolve_exercise_name(phrase) for phrase in expected} == expected


def test_reads_squash_as_a_sport_when_it_is_played():
    assert parse_command("played squash for 25 min").exercise == "squash game"


def test_every_exercise_has_a_known_load_type_and_equipment():
    assert {exercise.load_type for exercise in list_exercises()} == set(get_args(LoadType))
    assert {exercise.equipment for exercise in list_exercises()} == set(get_args(Equipment))


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Bench Press (Barbell)", "bench press"),
        ("Bench Press (Dumbbell)", "dumbbell bench press"),
        ("Pull Up (Assisted)", "assisted pull-up"),
        ("Squat (Smith Machine)", "smith machine squat"),
        ("Overhead Press (Dumbbell)", "dumbbell shoulder press"),
        ("Seated Overhead Press (Dumbbell)", "seated dumbbell shoulder press"),
        ("Chest Dip", "dip"),
        ("Triceps Dip", "triceps dip"),
        ("Decline Bench Press", "decline bench press"),
        ("Triceps Pushdown (Cable - Straight Bar)", "triceps pushdown"),
        ("Lat Pulldown (Cable)", "lat pulldown"),
        ("Lat Pulldown (Machine)", "lat pulldown (machine)"),
        ("Bench Press 30°", "bench press 30°"),
        ("Squat сумо", "squat сумо"),
        ("  Mace   Swing ", "mace swing"),
    ],
)
def test_resolves_a_whole_name(name, expected):
    assert resolve_exercise_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("BP", "bench press"),
        ("benched", "bench press"),
        ("benhc", "bench press"),
        ("RDLs", "romanian deadlift"),
        ("incl dumbel press", "incline dumbbell bench press"),
        ("lat pull downs", "lat pulldown"),
        ("T-bar row", "t-bar row"),
        ("one arm db rows", "dumbbell row"),
        ("clean & jerk", "clean and jerk"),
        ("BBB squats", "squat"),
        ("seated hammer curls", "seated hammer curl"),
        ("katana extensions", "katana extensions"),
        ("incline bench cable flyes", "incline cable fly"),
        ("flat bench leg raises", "leg raise"),
        ("incline leg press", "incline leg press"),
        ("dumbbell cheat rows", "cheat dumbbell row"),
        ("single leg curl", "single-leg curl"),
        ("swiss bar press", "swiss bar press"),
        ("lateral bounds", "lateral bound"),
        ("squat to press", "squat to press"),
        ("half squats", "half squat"),
        ("Frog pumps", "frog pumps"),
    ],
)
def test_finds_the_exercise_in_a_note(name, expected):
    assert parse_command(f"{name} 3x8 @ 40").exercise == expected


def test_alias_of_the_user_replaces_the_usual_reading():
    command = parse_command("rows 3x8 @ 40", exercise_aliases={"row": "seated cable row"})

    assert command.exercise == "seated cable row"
