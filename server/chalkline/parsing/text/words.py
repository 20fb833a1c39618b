"""Tests on the words of a clause."""

import re
from collections.abc import Set

from chalkline.parsing.exercises.names import TOKENIZER
from chalkline.parsing.text.spelling import COMMON_WORDS

WORD = re.compile(r"(?<![\w'])[^\W\d_]+(?:'[a-z]+)?")
PAST_VERB = (
    r"(?:did|done|got|had|hit|ran|swam|rode|ate|drank|slept|woke|took|went|made|felt"
    r"|(?!need|speed|tired|boiled|fried|grilled|baked|scrambled|weighted|seated"
    r"|paused)[a-z]{2,}ed)\b"
)
PAST_VERB_PATTERN = re.compile(rf"\b{PAST_VERB}")


def list_words(text: str) -> list[str]:
    """Return the words of `text`, without the units that are attached to numbers."""
    return WORD.findall(text)


def has_only_words(text: str, vocabulary: Set[str]) -> bool:
    return all(word in vocabulary for word in list_words(text))


def has_past_verb(text: str) -> bool:
    return PAST_VERB_PATTERN.search(text) is not None


def is_unknown_word(word: str) -> bool:
    """Return whether `word` can be a name that the parser has no vocabulary for."""
    is_inflected = word.endswith(("ed", "ly"))
    return len(word) > 2 and not (is_inflected or word in COMMON_WORDS or word in TOKENIZER)
