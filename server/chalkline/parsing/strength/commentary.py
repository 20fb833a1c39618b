"""Finds the prose in a clause of sets, whose numbers and exercise names are not entries."""

import re

from chalkline.parsing.strength.notation import SET_WORDS, has_complete_set
from chalkline.parsing.strength.wording import list_extra_words
from chalkline.parsing.text.numbers import find_numbers
from chalkline.parsing.text.words import list_words

PARENTHESES = re.compile(r"(?<=.)\([^()]*\)?")
GAP_BETWEEN_FIGURES = re.compile(r"(?<=\d)\D+")
TYPED_FIGURE = re.compile(r"\d ?(?:kg|lb|kilo|pound|#|s\b|sets|rir)|rpe|rir|@|got \d")
TARGET_WORD = re.compile(r"\b(?:min|max|pr|pb)\b")
MIN_PROSE_WORDS = 3


def blank_commentary(text: str) -> str:
    """Return `text` with spaces in place of its prose, so that offsets into it still hold."""
    text = PARENTHESES.sub(blank_numeric_aside, blank_asides(text))
    for gap in GAP_BETWEEN_FIGURES.finditer(text):
        if is_prose(gap[0]):
            ends_sets = has_complete_set(text[: gap.end()]) and not is_set(text[gap.end() :])
            return text[: gap.end()].ljust(len(text)) if ends_sets else text
    return text


def blank_asides(text: str) -> str:
    """Like `blank_commentary`, for the prose in parentheses only."""
    return PARENTHESES.sub(
        lambda match: " " * len(match[0]) if is_prose(match[0]) else match[0], text
    )


def blank_numeric_aside(match: re.Match[str]) -> str:
    """Blank "(needed 5)", where a word shows that the only number is not a set."""
    aside = match[0]
    has_bare_number = len(find_numbers(aside)) == 1 and not TYPED_FIGURE.search(aside)
    is_comment = list_extra_words(aside) or TARGET_WORD.search(aside)
    return " " * len(aside) if has_bare_number and is_comment else aside


def is_prose(text: str) -> bool:
    return sum(word not in SET_WORDS for word in list_words(text)) >= MIN_PROSE_WORDS


def is_set(text: str) -> bool:
    """Return whether `text`, which starts with a number, is a load or another set."""
    return has_complete_set(text) or re.match(r"[\d.]+ ?(?:kg|lb|kilo|pound|#|$)", text) is not None
