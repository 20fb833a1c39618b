import pytest

from chalkline.parsing.commands.questions import SuggestLift
from chalkline.parsing.tests.questions.helpers import parse_command


@pytest.mark.parametrize(
    "text",
    [
        "next workout",
        "What am I supposed to do today?",
        "Which day am I on?",
        "What muscle should I hit today?",
        "What body part is due?",
        "What should I lift on Monday?",
    ],
)
def test_next_session(text):
    assert parse_command(text) == SuggestLift()


@pytest.mark.parametrize(
    "text",
    [
        "next squat weight",
        "What's a good weight for my next squat session?",
        "Can I go up on squats?",
        "How much do I add to my squat?",
        "Do I go up or stay the same on squats?",
        "Should I drop the weight on squats?",
        "What should I squat on Wednesday?",
    ],
)
def test_next_load(text):
    assert parse_command(text) == SuggestLift(exercise="squat")


def test_next_lifts_for_a_muscle():
    assert parse_command("What should I do for legs today?") == SuggestLift(muscle="legs")
