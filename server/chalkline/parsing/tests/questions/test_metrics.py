import pytest

from chalkline.parsing.commands.questions import Threshold
from chalkline.parsing.tests.questions.helpers import (
    LAST_WEEK,
    THIS_WEEK,
    parse_command,
)


@pytest.mark.parametrize(
    ("text", "expected_key", "expected_operation"),
    [
        ("avg protien last wk", "protein_g", "average"),
        ("Which day did I eat the most last week?", "kcal", "highest"),
        ("Total number of sets last week?", "sets", "total"),
        ("How many sets of chest this week?", "muscle_sets:chest", "summary"),
        ("How much total weight did I move last week?", "volume", "total"),
        ("How many pounds did I move last week?", "volume", "summary"),
        ("How many kg per week?", "weight", "rate"),
        ("cals so far", "kcal", "summary"),
        ("How much did I lift last week?", "volume", "summary"),
        ("How many times did I squat in December?", "sessions:squat", "count_days"),
        ("How far did I run last month?", "distance:running", "summary"),
        ("How much has my bench gone up?", "e1rm:bench press", "change"),
        ("What's my total weight loss?", "weight", "change"),
        ("How many kg a week am I losing?", "weight", "rate"),
        ("When was I lightest?", "weight", "lowest"),
        ("worst night this month", "sleep_hours", "lowest"),
        ("How many days in a row have I meditated?", "habit:meditation", "streak"),
        ("How many rest days did I take?", "training_days", "count_missed_days"),
        ("How many steps do I take a day?", "custom:steps", "average"),
        ("How much have I lost off my waist?", "custom:waist", "change"),
    ],
)
def test_subject_and_operation(text, expected_key, expected_operation):
    command = parse_command(text)

    assert (command.metric_key, command.operation) == (expected_key, expected_operation)


@pytest.mark.parametrize(
    ("text", "comparator", "value", "unit"),
    [
        ("How many days over 2,500 calories?", "above", 2500, ""),
        ("How many nights of 8+ hours?", "at_least", 8, "h"),
        ("How many days did I not hit 10k steps?", "below", 10_000, ""),
        ("When did I first go under 180 lbs?", "below", 180, "lb"),
        ("How many days did I miss my protein goal?", "goal_missed", None, ""),
    ],
)
def test_threshold(text, comparator, value, unit):
    assert parse_command(text).threshold == Threshold(comparator=comparator, value=value, unit=unit)


@pytest.mark.parametrize(
    "text",
    [
        "calories this week vs last week",
        "Am I eating less this week than last?",
        "Did my calories go up from last week to this week?",
        "Were my calories higher this week or last?",
    ],
)
def test_comparison_of_periods(text):
    assert parse_command(text).periods == [THIS_WEEK, LAST_WEEK]


@pytest.mark.parametrize("phrase", ["more often", "less frequently"])
def test_comparison_of_frequency(phrase):
    command = parse_command(f"Did I train {phrase} this week or last week?")

    assert command.periods == [THIS_WEEK, LAST_WEEK]


def test_weekends_are_compared_with_weekdays():
    assert parse_command("Do I eat more on weekends?").days == ["weekends", "weekdays"]


@pytest.mark.parametrize(
    "text", ["Which day of the week do I sleep the least?", "When do I usually work out?"]
)
def test_grouping_by_weekday(text):
    assert parse_command(text).per == "weekday"


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [("excluding the weekend", "weekdays"), ("apart from rest days", "training_days")],
)
def test_excluded_days_select_their_complement(phrase, expected):
    assert parse_command(f"Average calories last week {phrase}").days == [expected]


@pytest.mark.parametrize("text", ["top 3 days for steps", "my 3 heaviest squats", "3 worst nights"])
def test_number_beside_a_superlative_is_a_rank_count(text):
    command = parse_command(text)

    assert (command.rank_count, command.periods) == (3, [])


def test_only_makes_a_number_an_upper_bound():
    command = parse_command("How many nights did I only sleep 6 hours?")

    assert command.threshold.comparator == "at_most"
