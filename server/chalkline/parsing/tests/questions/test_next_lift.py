import pytest

from chalkline.parsing.commands.questions import SuggestLift
from chalkline.parsing.commands.strength_questions import EstimateLoad
from chalkline.parsing.message import parse_message
from chalkline.parsing.tests.questions.helpers import FRIDAY_CONTEXT, parse_command


@pytest.mark.parametrize(
    "text",
    [
        "next workout",
        "What am I supposed to do today?",
        "Which day am I on?",
        "What muscle should I hit today?",
        "What body part is due?",
        "What should I lift on Monday?",
        "What goes on the bar today?",
        "Off to the gym, what's my workout?",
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
        "What do I load for squats?",
        "Tell me what to squat",
        "What would you have me squat?",
        "Pick a weight for my squat",
        "Go heavier on squats?",
        "Am I good to move up on squats?",
        "What's my squat target today?",
        "What's a sensible squat weight for me?",
        "which weight i need for squats",
        "Should I squat 3x5 or 5x5?",
        "Squats today. How heavy?",
    ],
)
def test_next_load(text):
    assert parse_command(text) == SuggestLift(exercise="squat")


def test_next_lifts_for_a_muscle():
    assert parse_command("What should I do for legs today?") == SuggestLift(muscle="legs")


def test_next_lifts_for_a_split_cover_its_muscles():
    commands = parse_message("What should I do for pull day?", FRIDAY_CONTEXT).commands

    assert commands == [SuggestLift(muscle="back"), SuggestLift(muscle="biceps")]


def test_next_load_for_a_rep_count_is_estimated():
    command = parse_command("What should I squat for 8 reps?")

    assert command == EstimateLoad(exercise="squat", reps=8)


@pytest.mark.parametrize(
    "text",
    [
        "What load did I use on squats?",
        "Did I hit my squat target today?",
        "How much am I squatting these days?",
        "What muscles do I use for squats?",
        "No squats today, what should I lift?",
    ],
)
def test_other_question_about_a_lift_gets_no_target(text):
    assert SuggestLift(exercise="squat") not in parse_message(text, FRIDAY_CONTEXT).commands
