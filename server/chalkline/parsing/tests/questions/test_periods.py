import pytest

from chalkline.parsing.commands.questions import Period
from chalkline.parsing.tests.questions.helpers import (
    parse_command,
)


@pytest.mark.parametrize(
    ("phrase", "expected_start", "expected_end"),
    [
        ("yesterday", "2027-01-07", "2027-01-07"),
        ("on Tuesday", "2027-01-05", "2027-01-05"),
        ("on Tuesday last week", "2026-12-29", "2026-12-29"),
        ("on the 20th", "2026-12-20", "2026-12-20"),
        ("on Dec 3rd", "2026-12-03", "2026-12-03"),
        ("on December first", "2026-12-01", "2026-12-01"),
        ("on the twenty third of December", "2026-12-23", "2026-12-23"),
        ("on 15/12", "2026-12-15", "2026-12-15"),
        ("on Christmas day", "2026-12-25", "2026-12-25"),
        ("last week", "2026-12-28", "2027-01-03"),
        ("in the last week", "2027-01-02", "2027-01-08"),
        ("over the past three weeks", "2026-12-19", "2027-01-08"),
        ("two weeks ago", "2026-12-21", "2026-12-27"),
        ("last weekend", "2027-01-02", "2027-01-03"),
        ("for the weekend", "2027-01-02", "2027-01-03"),
        ("in November", "2026-11-01", "2026-11-30"),
        ("in the second half of November", "2026-11-16", "2026-11-30"),
        ("since November", "2026-11-01", "2027-01-08"),
        ("before November", None, "2026-10-31"),
        ("between 1 and 15 December", "2026-12-01", "2026-12-15"),
        ("from October to December", "2026-10-01", "2026-12-31"),
        ("the week before Christmas", "2026-12-18", "2026-12-24"),
        ("the day after Christmas", "2026-12-26", "2026-12-26"),
        ("in the two weeks after November", "2026-12-01", "2026-12-14"),
        ("in the month after November", "2026-12-01", "2026-12-31"),
        ("3 days before Christmas", "2026-12-22", "2026-12-22"),
        ("in 2026", "2026-01-01", "2026-12-31"),
    ],
)
def test_period(phrase, expected_start, expected_end):
    command = parse_command(f"How much protein did I eat {phrase}?")

    assert command.periods == [Period(start=expected_start, end=expected_end)]


def test_last_night_is_the_sleep_of_today():
    expected = [Period(start="2027-01-08", end="2027-01-08")]

    assert parse_command("How long did I sleep last night?").periods == expected


@pytest.mark.parametrize("phrase", ["Friday night", "on Friday evening"])
def test_night_of_the_current_weekday_is_a_week_ago(phrase):
    expected = Period(start="2027-01-01", end="2027-01-01")

    assert parse_command(f"What did I eat {phrase}?").period == expected


def test_sleep_on_the_night_of_the_current_weekday_ends_six_days_ago():
    expected = [Period(start="2027-01-02", end="2027-01-02")]

    assert parse_command("How did I sleep Friday night?").periods == expected
