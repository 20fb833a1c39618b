from dataclasses import replace

import pytest

from chalkline.parsing.commands.questions import ExplainPlateau, QueryMetric
from chalkline.parsing.message import parse_message
from chalkline.parsing.tests.questions.helpers import (
    FRIDAY_CONTEXT,
    LAST_WEEK,
    THIS_WEEK,
    parse_command,
)


@pytest.mark.parametrize(
    "text",
    [
        "On holiday, how much did I sleep?",
        "I was ill in November, how much did I sleep?",
        "I had a cold, how much did I sleep then?",
        "Ignoring squats, what was my volume last week?",
        "Only counting Mondays, what was my average sleep last month?",
    ],
)
def test_remark_that_narrows_a_question_is_not_dropped(text):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert not any(isinstance(command, QueryMetric) for command in commands)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "protein last week and calories this week",
            [("summary", LAST_WEEK), ("summary", THIS_WEEK)],
        ),
        (
            "total protein and average calories last week",
            [("total", LAST_WEEK), ("average", LAST_WEEK)],
        ),
        (
            "average protein and calories last week",
            [("average", LAST_WEEK), ("average", LAST_WEEK)],
        ),
    ],
)
def test_each_of_two_subjects_keeps_its_qualifiers(text, expected):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert [(command.operation, *command.periods) for command in commands] == expected


def test_short_question_continues_the_ones_before_it():
    previous_texts = ["and last week?", "What was my average protein this week?"]
    context = replace(FRIDAY_CONTEXT, list_previous_texts=lambda: previous_texts)

    command = parse_command("What about calories?", context)

    assert command == QueryMetric(metric_key="kcal", operation="average", periods=[LAST_WEEK])


def test_question_takes_its_exercise_from_the_previous_sentence():
    command = parse_command("My squat isn't improving. Why might that be?")

    assert command == ExplainPlateau(exercise="squat")
