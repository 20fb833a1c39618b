import pytest

from chalkline.parsing.commands.questions import DeclineQuestion, Period
from chalkline.parsing.tests.questions.helpers import parse_command


@pytest.mark.parametrize(
    "activity", ["bench", "weigh in", "hit my protein", "have salmon", "meditate"]
)
def test_expected_count_is_answered_by_the_actual_count(activity):
    expected = parse_command(f"How many times did I {activity} last week?")

    assert parse_command(f"Did I {activity} twice last week?") == expected


@pytest.mark.parametrize(
    ("text", "standard_text"),
    [
        ("How long did I spend running in December?", "How long did I run in December?"),
        ("What's my waist size?", "What's my waist?"),
        ("What's my calorie goal set to?", "What's my calorie goal?"),
        ("Show only my squat sessions", "Show my squat sessions"),
        ("Can I have my weekly review?", "Weekly review"),
        ("Sorry, but what's my squat max?", "What's my squat max?"),
    ],
)
def test_redundant_word_does_not_change_the_command(text, standard_text):
    assert parse_command(text) == parse_command(standard_text)


def test_change_since_a_period_has_that_period_as_its_baseline():
    command = parse_command("Has my protein gone up since last month?")

    assert command.periods == [
        Period(start="2027-01-01"),
        Period(start="2026-12-01", end="2026-12-31"),
    ]


def test_period_that_excludes_today_ends_yesterday():
    command = parse_command("Average calories this week, not counting today?")

    assert command.periods == [Period(start="2027-01-04", end="2027-01-07")]


def test_workouts_that_exclude_cardio_are_lifting_days():
    command = parse_command("How many workouts this month, excluding runs?")

    assert command.metric_key == "lifting_days"


@pytest.mark.parametrize(
    "text", ["How many km excluding runs?", "How many calories today, excluding today?"]
)
def test_exclusion_that_no_command_expresses_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)
