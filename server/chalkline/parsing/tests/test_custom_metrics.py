import pytest

from chalkline.parsing.context import MetricDefinition
from chalkline.parsing.tests.helpers import list_log_commands, parse_command, parse_text


def list_values(text):
    return [(command.metric_key, command.value) for command in list_log_commands(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("neck 38", {"neck": 38}),
        ("walked 11,250 steps", {"steps": 11250}),
        ("steps 10 432", {"steps": 10432}),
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


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("measured my waist and it was 88 cm", [("waist", 88)]),
        ("my glucose was a bit higher again at 6.1", [("blood_glucose", 6.1)]),
        ("waist at the narrowest part: 80", [("waist", 80)]),
        ("mood (1-10): 7", [("mood", 7)]),
        ("waist 90 -> 87", [("waist", 87)]),
        ("hips: 102/99 (-3)", [("hips", 99)]),
        ("waist: was 91, now 88", [("waist", 88)]),
        ("body fat is down 2% to 24%", [("body_fat", 24)]),
    ],
)
def test_finds_the_value_in_prose(text, expected):
    assert list_values(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("blood sugar 95 fasting, 140 after lunch", [("blood_sugar", 95), ("blood_sugar", 140)]),
        (
            "116/74 mmHg, 62 bpm",
            [
                ("blood_pressure_systolic", 116),
                ("blood_pressure_diastolic", 74),
                ("heart_rate", 62),
            ],
        ),
        ("woke up at 98 mg/dl", [("blood_glucose", 98)]),
    ],
)
def test_reads_a_value_with_no_name(text, expected):
    assert list_values(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "lost 5 cm off my waist",
        "walked 70,000 steps this week",
        "temp 38, sunny",
        "my heart rate got up to 175 on the hills",
        "normal blood pressure is 120/80",
    ],
)
def test_logs_no_metric(text):
    assert list_log_commands(text) == []
