from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from chalkline.training.progression.rule import compute_target
from chalkline.training.progression.types import PastSession, Prescription, SetValues

START = datetime(2027, 1, 1, tzinfo=UTC)
PRESCRIPTION = Prescription(
    set_count=3,
    amount=5,
    measure="reps",
    load=None,
    load_kind="barbell",
    unit="kg",
    prescribed_at=START,
)


def build_session(load, amounts):
    return PastSession(START.date(), START, [SetValues(load, amount) for amount in amounts])


def get_target(history, **changes):
    return compute_target(replace(PRESCRIPTION, **changes), history)


MADE = build_session(100, [5, 5, 5])
MISSED = build_session(100, [5, 5, 4])
SINGLE_SET = build_session(100, [5])
MISSED_LIGHTER = build_session(90, [5, 5, 4])
SETS_OF_TEN = build_session(75, [10, 10, 10])


@pytest.mark.parametrize(
    ("history", "load", "reason"),
    [
        pytest.param([], 20, "first", id="starts with the empty bar"),
        pytest.param([MADE], 102.5, "progressed", id="steps up when every rep was made"),
        pytest.param([MISSED], 100, "missed", id="holds after a missed rep"),
        pytest.param([MISSED] * 2, 100, "missed", id="holds after two failed sessions"),
        pytest.param([MISSED] * 3, 90, "deloaded", id="drops 10% after three failed sessions"),
        pytest.param([MISSED] * 3 + [MISSED_LIGHTER], 90, "missed", id="recounts after a drop"),
        pytest.param([SINGLE_SET] * 3, 100, "incomplete", id="fewer sets are not a failure"),
        pytest.param([MADE, SETS_OF_TEN], 102.5, "progressed", id="ignores another rep range"),
        pytest.param([SETS_OF_TEN], 85, "estimated", id="estimates from the only rep range"),
    ],
)
def test_load_target(history, load, reason):
    target = get_target(history)

    assert (target.load, target.reason) == (load, reason)


@pytest.mark.parametrize(
    ("load_kind", "unit", "load", "expected"),
    [
        ("barbell", "lb", 225, 230),
        ("dumbbell", "kg", 24, 26),
        ("dumbbell", "kg", 22.5, 25),
        ("kettlebell", "kg", 16, 20),
        ("assisted", "kg", 20, 17.5),
    ],
)
def test_increment_follows_the_equipment(load_kind, unit, load, expected):
    history = [build_session(load, [5, 5, 5])]

    assert get_target(history, load_kind=load_kind, unit=unit).load == expected


def test_load_planned_after_the_last_session_is_the_target():
    assert get_target([MADE], load=80, prescribed_at=START + timedelta(days=1)).load == 80


def test_planned_load_that_was_far_too_light_progresses():
    assert get_target([SETS_OF_TEN], load=75).load == 77.5


def test_exercise_without_a_load_gains_a_rep():
    assert get_target([build_session(0, [5, 5, 5])], load_kind="bodyweight").amount == 6


def test_raised_reps_that_were_missed_are_held():
    history = [build_session(0, [5, 5, 5]), build_session(0, [6, 6, 5])]

    assert get_target(history, load_kind="bodyweight").amount == 6


def test_hold_gains_five_seconds():
    history = [build_session(0, [30, 30, 30])]

    assert get_target(history, load_kind="bodyweight", measure="seconds", amount=30).amount == 35
