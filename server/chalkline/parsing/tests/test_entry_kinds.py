from datetime import time

import pytest

from chalkline.parsing.context import MetricDefinition
from chalkline.parsing.tests.helpers import parse_command, parse_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7k in 38:20", ("running", 7000, 2300)),
        ("ran 12k in 1 hr 5 min", ("running", 12000, 3900)),
        ("ran 3 1/4 km", ("running", 3250, None)),
        ("6 miles easy, 55 min", ("running", 9656.1, 3300)),
        ("jog 2 mi @ 10:00 pace", ("running", 3218.7, 1200)),
        ("ran 12km at 5:30/km", ("running", 12000, 3960)),
        ("ran 4k at 6:30am in 22 min", ("running", 4000, 1320)),
        ("run: 5.2 km, 28:10, avg hr 150", ("running", 5200, 1690)),
        ("Run\nDistance: 9 km\nTime: 47:00\nPace: 5:13/km", ("running", 9000, 2820)),
        ("marathon 3:50", ("running", 42195, 13800)),
        ("ran 9 easy km including 5x200m", ("running", 9000, None)),
        ("25m run", ("running", None, 1500)),
        ("row 2500m 10:15", ("rowing", 2500, 615)),
        ("row 5k 21'15\"", ("rowing", 5000, 1275)),
        ("50 min bike 400 cal", ("cycling", None, 3000)),
        ("hiked 2 hours, 600m elevation", ("hiking", None, 7200)),
        ("walked the dog for half an hour", ("walking", None, 1800)),
        ("swam 30 lengths of the 25m pool", ("swimming", 750, None)),
    ],
)
def test_reads_cardio(text, expected):
    command = parse_command(text)

    assert [(command.exercise, item.distance_m, item.duration_sec) for item in command.sets] == [
        expected
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weight 66.3", (66.3, "kg")),
        ("66,3 kg", (66.3, "kg")),
        ("bw 149 lbs", (149, "lb")),
        ("13st 2", (184, "lb")),
        ("down from 72 to 70", (70, "kg")),
        ("lost 1kg, weighed 69", (69, "kg")),
        ("scale says 69.9 (was 70.4 yesterday)", (69.9, "kg")),
        ("67.2kg with shoes on", (67.2, "kg")),
        ("68 this morning", (68, "kg")),
    ],
)
def test_reads_body_weight(text, expected):
    command = parse_command(text)

    assert (command.value, command.unit) == expected


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("7h45", 7.75),
        ("sleep: 6:30", 6.5),
        ("slept 10:30 to 6", 7.5),
        ("Bed: 22:30\nWake: 06:15", 7.75),
        ("got to bed around midnight and was up by 7", 7),
        ("didn't sleep well, maybe 5 hours", 5),
        ("in bed 10pm-7am, asleep for 8 hours", 8),
        ("woke up 3 times, slept 6 hours total", 6),
        ("slept 6-7 hours", 6.5),
        ("slept 6 3/4 hours", 6.75),
        ("slept 8 1/2 hrs", 8.5),
        ("slept 7 hr 15 min", 7.25),
        ("nap 2-3pm", 1),
        ("30 minute nap", 0.5),
    ],
)
def test_reads_sleep(text, expected_hours):
    assert parse_command(text).hours == expected_hours


def test_sleep_range_starts_in_the_evening():
    command = parse_command("slept 11 to 7")

    assert (command.start_time, command.end_time) == (time(23), time(7))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("meditated 10 min", {"meditation": True}),
        ("took creatine and fish oil", {"creatine": True, "fish_oil": True}),
        ("sauna done, 4 day streak", {"sauna": True}),
        ("[x] floss [ ] yoga", {"floss": True, "yoga": False}),
        ("stretching ✅ reading ❌", {"stretching": True, "reading": False}),
        ("mark piano as done", {"piano": True}),
        ("stretched 10 min after my run", {"stretching": True}),
    ],
)
def test_reads_habits(text, expected):
    assert {item.habit_key: item.done for item in parse_text(text).commands} == expected


@pytest.mark.parametrize(("text", "key"), [("did my meditation", "meditate"), ("piano", "piano")])
def test_reuses_the_key_of_an_existing_habit(text, key):
    assert parse_command(text, habit_keys=frozenset({key})).habit_key == key


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("neck 38", {"neck": 38}),
        ("walked 11,250 steps", {"steps": 11250}),
        ("steps: 8.5k", {"steps": 8500}),
        ("mood 6/10, HRV 48", {"mood": 6, "hrv": 48}),
        ("BP 121/77", {"blood_pressure_systolic": 121, "blood_pressure_diastolic": 77}),
        ("drank 2.5L of water", {"water": 2.5}),
        ("screen time 3h 30m", {"screen_time": 3.5}),
        ("tinnitus 4/10", {"tinnitus": 4}),
    ],
)
def test_reads_custom_metrics(text, expected):
    assert {item.metric_key: item.value for item in parse_text(text).commands} == expected


def test_reads_a_metric_that_the_user_defined():
    metric = MetricDefinition(key="pef", label="Peak flow", unit="l/min")

    command = parse_command("peak flow was 540", custom_metrics=(metric,))

    assert (command.metric_key, command.value, command.unit) == ("pef", 540, "l/min")
