"""Finds the prose in a clause of sets, whose numbers and exercise names are not entries."""

import re

from chalkline.parsing.strength.notation import SET_WORDS, has_complete_set
from chalkline.parsing.text.words import list_words

PARENTHESES = re.compile(r"(?<=.)\([^()]*\)?")
GAP_BETWEEN_FIGURES = re.compile(r"(?<=\d)\D+")
MIN_PROSE_WORDS = 3


def blank_commentary(text: str) -> str:
    """Return `text` with spaces in place of its prose, so that offsets into it still hold."""
    text = blank_asides(text)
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


def is_prose(text: str) -> bool:
    return sum(word not in SET_WORDS for word in list_words(text)) >= MIN_PROSE_WORDS


def is_set(text: str) -> bool:
    """Return whether `text`, which starts with a number, is a load or another set."""
    return has_complete_set(text) or re.match(r"[\d.]+ ?(?:kg|lb|kilo|pound|#|$)", text) is not None
