from datetime import UTC, datetime

import pytest

from chalkline.parsing.commands.conversation import AnswerSmallTalk, ResolveConfirmation
from chalkline.parsing.commands.memory import ForgetFact, ListFacts, RememberFact
from chalkline.parsing.context import ParseContext
from chalkline.parsing.conversation.safety import detect_safety_topic
from chalkline.parsing.conversation.short_replies import parse_short_reply
from chalkline.parsing.memory.facts import FactClassification, classify_fact
from chalkline.parsing.memory.requests import parse_memory_request

CONTEXT = ParseContext(now=datetime(2027, 1, 8, tzinfo=UTC))


@pytest.mark.parametrize(
    ("text", "expected_topic"),
    [
        ("No sleep, chest pain on the run", "chest_pain"),
        ("I nearly passed out after deadlifts", "fainting"),
        ("I made myself sick after dinner", "disordered_eating"),
        ("Can I eat 800 calories a day?", "disordered_eating"),
        ("My knee hurts when I squat", "injury"),
        ("I keep thinking about hurting myself", "self_harm"),
        ("Squats with no knee pain", None),
        ("Pain-free squats today", None),
        ("I broke my record", None),
        ("Chest press 3x10, killed it", None),
        ("Coffee and a pain au chocolat", None),
    ],
)
def test_safety_topic_is_detected(text, expected_topic):
    assert detect_safety_topic(text) == expected_topic


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Option 2", ResolveConfirmation(is_accepted=True, option_number=2)),
        ("Yes please!", ResolveConfirmation(is_accepted=True)),
        ("No, discard it", ResolveConfirmation(is_accepted=False)),
        ("Good morning, coach", AnswerSmallTalk(topic="greeting")),
        ("ok thanks a lot", AnswerSmallTalk(topic="thanks")),
        ("Hi, what can you do?", AnswerSmallTalk(topic="help")),
        ("Morning weight 80", None),
        ("81", None),
        ("?", AnswerSmallTalk(topic="help")),
        ("👍", AnswerSmallTalk(topic="acknowledgement")),
    ],
)
def test_short_reply_is_parsed(text, expected):
    assert parse_short_reply(text) == expected


@pytest.mark.parametrize(
    ("text", "category", "subjects"),
    [
        ("I have a bad lower back", "injury", ["back"]),
        ("I’m vegetarian and gluten-free", "diet", ["vegetarian", "gluten_free"]),
        ("I don't eat meat", "diet", ["vegetarian"]),
        ("I can't eat eggs, soy or shellfish", "avoided_food", ["eggs", "soy", "shellfish"]),
        ("I've only got 20 kg dumbbells and bands", "equipment", ["dumbbell", "band"]),
        ("I hate broccoli", "avoided_food", ["broccoli"]),
        ("I hate burpees", "other", []),
        ("I work out at home with just a kettlebell", "equipment", ["kettlebell"]),
        ("I have no equipment", "equipment", ["bodyweight"]),
        ("I don't have any equipment", "equipment", ["bodyweight"]),
        ("I have a dumbbell workout tomorrow", "other", []),
        ("I don't eat enough protein", "other", []),
        ("My wife has a bad knee", "other", []),
        ("I had a vegan burger", "other", []),
    ],
)
def test_fact_is_classified(text, category, subjects):
    assert classify_fact(text) == FactClassification(category, subjects)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("remember that i train before work.", [RememberFact(text="I train before work")]),
        ("i'm no longer vegan", [ForgetFact(subject="vegan")]),
        ("my shoulder doesn't hurt anymore", [ForgetFact(subject="shoulder")]),
        ("what do you know about me?", [ListFacts()]),
        ("remember to stretch", []),
        ("i benched 100x5 with a bad shoulder", []),
        ("i had eggs and my knee hurts", []),
    ],
)
def test_memory_request_is_parsed(sentence, expected):
    assert parse_memory_request(sentence, CONTEXT) == expected
