"""Decides which of a clause's topics its figures belong to."""

import re
from typing import get_args

from chalkline.parsing.cardio.figures import parse_figures
from chalkline.parsing.clauses.types import Clause, Topic, TopicKind
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import is_food_text
from chalkline.parsing.strength.notation import SET_WORDS, has_set_notation
from chalkline.parsing.strength.written_names import has_movement
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.phrases import remove_span
from chalkline.parsing.text.words import has_only_words

CIRCUMSTANCE = re.compile(
    r"\b(?:after|before|post|pre|during|from|followed|replaced)[ -](?:my |the |a )?(?:\w+ing )?$"
)
NOT_FOOD = re.compile(r"\b(?:(?:after|before|at|during|over|while|on my) .*|bar\b|plates?)")
EQUIPMENT_LINK = re.compile(
    r" \(?(?:[a-z]+ )?(?:with |w/ ?|on |onto |off |to a |in |using |between )(?:[a-z]+ ){0,3}"
)
CARDIO_INTERVALS = re.compile(
    r"x ?(?:[27]50|500|\d[05]00)(?![\d.]| ?(?:k|lb|#|x))|[05] (?:butter)?fly\b"
)
COUNTED_WORD = re.compile(r"\d ?[a-z]")
FOOD_NAMES = ("dip", "crunch", "curl", "jerk")
MAX_CANDIDATES = 5


def rank_topics(clause: Clause, context: ParseContext) -> list[Topic]:
    """Return the topics that could explain `clause`, the likeliest first."""
    text = clause.text
    if not clause.topics and context.last_exercise and has_set_notation(text):
        is_continued = text[0].isdigit() or has_only_words(text, SET_WORDS)
        return [Topic("strength", context.last_exercise, 0, 0)] if is_continued else []
    # In "stretched 10 min after my run", the figures are not the run's.
    topics = [
        topic
        for topic in clause.topics[:MAX_CANDIDATES]
        if not CIRCUMSTANCE.search(text[: topic.start])
        or (len(clause.topics) == 1 and has_set_notation(text))
    ]
    topics = [topic for topic in topics if not is_equipment(topic, topics[0], text)]
    topics = [topic for topic in topics if not is_heading(topic, topics[-1], text)]
    if is_exercise_doubtful(text, topics, context):
        topics = [topic for topic in topics if topic.kind != "strength"]

    def get_rank(topic: Topic) -> tuple[int, int]:
        # In "swapped bench for dips 3x8", the name nearest to the figures wins.
        distance = topic.start if has_digit(text[: topic.start]) else -topic.start
        is_generic = topic.name == "cardio"  # "cardio on the bike"
        precedence = get_args(TopicKind).index(topic.kind)
        return precedence, distance if topic.kind == "strength" else is_generic

    return sorted(topics, key=get_rank)


def is_heading(topic: Topic, last: Topic, text: str) -> bool:
    """Return whether `topic` only introduces the exercise `last`: "biceps: chins 10"."""
    is_label = text[topic.end : last.start] == ": "
    return is_label and topic.kind == "metric" and last.kind == "strength"


def is_equipment(topic: Topic, first: Topic, text: str) -> bool:
    """Return whether `topic` only qualifies `first`: "shrugs on the calf machine"."""
    is_qualifier = EQUIPMENT_LINK.fullmatch(text[first.end : topic.start]) is not None
    # "Lunges (squat stance)", but not "triceps (skull crushers)".
    is_gloss = "(" in text[first.end : topic.start] and has_movement(text[first.start : first.end])
    return (is_qualifier or is_gloss) and first.kind == topic.kind == "strength"


def is_exercise_doubtful(text: str, topics: list[Topic], context: ParseContext) -> bool:
    """Detect "the hike wrecked my calves" and "2 crunch bars"."""
    exercises = [topic for topic in topics if topic.kind == "strength"]
    if CARDIO_INTERVALS.search(text) and any(topic.kind == "cardio" for topic in topics):
        return True
    if not exercises or has_set_notation(text):
        return False
    start, end = exercises[0].start, exercises[0].end
    if any(topic.kind == "cardio" for topic in topics):
        return bool(parse_figures(text))
    remainder = remove_span(text, start, end)
    if not (COUNTED_WORD.search(remainder) or text[start:end].removesuffix("s") in FOOD_NAMES):
        return False
    return is_food_text(NOT_FOOD.sub("", remainder), context)
