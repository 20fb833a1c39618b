import pytest

from chalkline.parsing.commands.questions import DeclineQuestion
from chalkline.parsing.tests.questions.helpers import (
    parse_command,
)


@pytest.mark.parametrize(
    "text",
    [
        "How many calories did I eat at work?",
        "How many steps did I take at night?",
        "What did I snack on this morning?",
        "How many days did I hit both protein and calories?",
        "How many calories over was I this week in total?",
        "Did I lift more than 100 kg last week?",
        "What were my average calories on weekends excluding Christmas?",
        "What's my second best bench?",
        "How many calories did I eat on holiday?",
        "How many calories did I eat on days over 10,000 steps?",
        "How many calories did I eat on the first Monday of December?",
        "How many calories did I eat on 31 February?",
        "How many squat sets over 100?",
        "How much sugar did I eat?",
        "How much fat have I lost?",
        "How many push workouts have I done?",
        "How many good nights did I have?",
        "How do I squat?",
        "What was I supposed to bench on Tuesday?",
        "What should I do about my back?",
        "What was my previous weight?",
        "What is 225 lb in kg?",
        "What did my wife eat?",
        "How much does my mate bench?",
        "How many reps per set on bench?",
        "How many sets of 5 on bench last week?",
        "How many drop sets did I do?",
        "How many calories did I drink yesterday?",
        "How many times did I fail bench?",
        "How far over my calories was I last week?",
        "When did my weight go up?",
        "What's my longest workout?",
        "How many steps this morning?",
        "How many days did I not miss my protein goal?",
        "How far from 78 kg was I in November?",
        "What have I not trained this week?",
        "What should I eat to hit my carbs?",
        "Why did my bench stall in August?",
        "How do my calories last Monday compare with this Monday?",
        "What was my average sleep when I said tired?",
        "How many days did I sleep well?",
        "How often do I train hard?",
        "How many nights did I sleep exactly 7 hours?",
        "How many days did I only run?",
        "How many days did I run and lift?",
        "How many days did I train twice?",
        "What's the total distance of my last 4 runs?",
        "What was my load last week?",
        "What should I eat under 300 calories?",
        "What should I eat tomorrow?",
        "How much protein do you eat?",
        "Can I squat every day?",
        "Did I eat healthy yesterday?",
        "What did I eat on my birthday?",
    ],
)
def test_question_with_an_unused_qualifier_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)


@pytest.mark.parametrize(
    "text",
    [
        "Can I add bench press?",
        "Did I only bench on Tuesday?",
        "When did I set my protein goal?",
        "Did I complete all my reps on bench?",
        "Does protein help me?",
        "How many hours did I work last week?",
        "How was my period last month?",
    ],
)
def test_question_with_a_word_that_no_other_term_absorbs_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)


@pytest.mark.parametrize(
    "text",
    [
        "What were my average calories every day but Sunday?",
        "How many days between bench sessions?",
        "Where was my last run?",
        "What do I eat with salmon?",
        "What did I weigh at the end of each month?",
        "Am I fat?",
    ],
)
def test_question_with_a_word_whose_position_changes_its_meaning_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)


@pytest.mark.parametrize(
    "text", ["When did I eat lunch today?", "What did I eat too much of?", "Why do I squat?"]
)
def test_question_word_that_no_reply_answers_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)


@pytest.mark.parametrize("text", ["What are macros?", "Is squatting hard?", "How does sleep work?"])
def test_general_knowledge_question_is_declined(text):
    assert isinstance(parse_command(text), DeclineQuestion)
