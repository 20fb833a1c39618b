"""Recognizes an exercise that is in no vocabulary by the sets written next to it."""

import re
from itertools import dropwhile

from chalkline.parsing.clauses.types import Clause, Topic
from chalkline.parsing.context import ParseContext
from chalkline.parsing.exercises.names import MODIFIERS, TOKENIZER, resolve_exercise_name
from chalkline.parsing.meals import is_food_text
from chalkline.parsing.strength.notation import SET_WORDS, has_complete_set, has_set_notation
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import is_unknown_word

NAME_WORD = re.compile(r"[^\W\d_]+(?:'[a-z]+)?")
LEADING_TEXT = re.compile(r"[^\d(@]*")
TRAILING_TEXT = re.compile(
    r"\d(?:\w*| (?:kgs?|lbs?|reps?)) (?:o[fn] )?([a-z' -]{3,}?)(?= at | with |$| ?[@(\d])"
)
GENERIC_NAME = re.compile(r"press(?:es)?|(?:row|curl|extension|kickback|swing)s?|fl(?:ye?s?|ies)")
EQUIPMENT_PLURAL = re.compile(r"(?:dumbbell|db|kettlebell|kb|band|cable|ring|pin|block)s")
LINE_LABEL = re.compile(r"(?!belt)([a-z]+(?: [a-z]+)?):? \d")
MAX_NAME_WORDS = 5
# With more words around it, an unknown word is part of a remark.
MAX_SURROUNDING_WORDS = 5


def find_unknown_exercise(
    clause: Clause, next_clause: Clause | None, is_within_exercise: bool, context: ParseContext
) -> Topic | None:
    """Return the name in `clause`. Within another exercise, words after sets are often remarks."""
    text = clause.text
    if not has_digit(text):
        heads_sets = next_clause and not next_clause.topics and starts_with_sets(next_clause.text)
        topic = read_name(text, 0, len(text), context) if heads_sets else None
        is_whole_line = topic and clause.separator == "\n" and topic.name == text.strip(" :-")
        return topic if is_whole_line or not is_within_exercise else None
    if not has_set_notation(text):
        return None
    leading_text = LEADING_TEXT.match(text)
    if leading_text and (topic := read_name(text, *leading_text.span(), context)):
        return topic
    for trailing_text in TRAILING_TEXT.finditer(text):
        topic = read_name(text, *trailing_text.span(1), context)
        is_plural = topic and topic.start == trailing_text.start(1) and topic.name.endswith("s")
        if topic and (is_plural or not is_within_exercise):
            return topic
    return None


def find_shortened_name(clause: Clause, previous_exercise: str) -> Topic | None:
    """Read the start of a line such as "front 2x3" or "lats 3x10" as another exercise."""
    label = LINE_LABEL.match(clause.text)
    if not label or clause.separator != "\n" or not has_complete_set(clause.text):
        return None
    words = label[1].split()
    if not SET_WORDS.isdisjoint(words) or any(
        word in COMMON_WORDS and word not in TOKENIZER for word in words
    ):
        return None
    is_variation = all(word in MODIFIERS or word in ("front", "wide", "close") for word in words)
    name = resolve_exercise_name(f"{label[1]} {previous_exercise}") if is_variation else label[1]
    return Topic("strength", name, *label.span(1))


def extend_generic_name(topic: Topic, text: str) -> Topic:
    """Keep "katana extension" as written, where "extension" alone would be a leg extension."""
    is_generic = topic.kind == "strength" and GENERIC_NAME.fullmatch(text, topic.start, topic.end)
    words = list(dropwhile(COMMON_WORDS.__contains__, text[: topic.start].split()))
    is_name = all(word.isalpha() and is_unknown_word(word) for word in words)
    if not (is_generic and is_name and 0 < len(words) <= 2):
        return topic
    start = text.rindex(" ".join(words), 0, topic.start)
    return Topic("strength", text[start : topic.end], start, topic.end)


def starts_with_sets(text: str) -> bool:
    return has_set_notation(text) and re.match(r"\d|set\b|bw", text) is not None


def read_name(text: str, start: int, end: int, context: ParseContext) -> Topic | None:
    def is_filler(word: re.Match[str]) -> bool:
        return not is_unknown_word(word[0]) and word[0] not in TOKENIZER

    all_words = list(NAME_WORD.finditer(text, start, end))
    words = list(dropwhile(is_filler, all_words))
    words = list(dropwhile(is_filler, reversed(words)))[::-1]
    if len(all_words) - len(words) > MAX_SURROUNDING_WORDS:
        return None
    has_name = any(is_unknown_word(word[0]) or is_plural_noun(word[0]) for word in words)
    if not has_name or len(words) > MAX_NAME_WORDS or sum(map(is_filler, words)) > 1:
        return None
    name = text[words[0].start() : words[-1].end()]
    if is_food_text(name, context):
        return None
    return Topic("strength", name, words[0].start(), words[-1].end())


def is_plural_noun(word: str) -> bool:
    return word.endswith("s") and word not in COMMON_WORDS and not EQUIPMENT_PLURAL.fullmatch(word)
