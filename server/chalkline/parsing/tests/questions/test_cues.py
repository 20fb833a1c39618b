import pytest

from chalkline.parsing.message import parse_message
from chalkline.parsing.requests import WRITE_COMMAND_TYPES
from chalkline.parsing.tests.questions.helpers import FRIDAY_CONTEXT, parse_command


@pytest.mark.parametrize(
    "text",
    [
        "meditated today",
        "did my stretches",
        "steps today 8000",
        "bench pr 100x5",
        "R thigh: 58 cm",
        "Sleep last night\n7 hours",
    ],
)
def test_note_is_not_read_as_a_question(text):
    assert type(parse_command(text)).__name__.startswith("Log")


@pytest.mark.parametrize(
    "text",
    [
        "did I delete my last entry",
        "is a goal of 2000 calories ok",
        "my protein goal is 160, right?",
        "trying to remember if I benched 100",
        "wanna know if I got 8 hours sleep",
        "do I have a dashboard for sleep",
        "longest time since I meditated properly",
        "average sleep over 8 hours",
        "did I bench 100x5 and what is my squat pr",
    ],
)
def test_question_changes_no_data(text):
    commands = parse_message(text, FRIDAY_CONTEXT).commands

    assert not any(isinstance(command, WRITE_COMMAND_TYPES) for command in commands)


@pytest.mark.parametrize(
    ("text", "standard_text"),
    [
        ("how many calories i can still eat", "How many calories can I still eat?"),
        ("when i will reach 78 kg", "When will I reach 78 kg?"),
        ("when i did squats the last time", "When did I last squat?"),
        ("when i was in gym last time", "When did I last go to the gym?"),
        ("i slept more in november or december", "Did I sleep more in November or December?"),
    ],
)
def test_question_in_statement_order_has_the_same_command(text, standard_text):
    assert parse_command(text) == parse_command(standard_text)


def test_idiom_with_the_name_of_an_exercise_is_not_about_it():
    assert parse_command("Run me through last week") == parse_command("How was last week?")
