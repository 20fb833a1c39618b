"""Correction of one misspelled word against a vocabulary."""

from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import OSA

MIN_WORD_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8


def correct_spelling(word: str, vocabulary: Sequence[str]) -> str | None:
    """Return the nearest word of `vocabulary`, or None. A tie goes to the earlier word."""
    if len(word) < MIN_WORD_LENGTH:
        return None
    matches = process.extract(word, vocabulary, scorer=OSA.distance, score_cutoff=2, limit=None)
    return next((match for match, edits, _ in matches if is_likely_typo(word, match, edits)), None)


def is_likely_typo(word: str, intended: str, edit_count: float) -> bool:
    if word[0] != intended[0]:
        return False
    length = max(len(word), len(intended))
    if edit_count > 1:
        return length >= MIN_LENGTH_FOR_TWO_EDITS
    # Replacing a letter of a four-letter word usually gives another real word.
    return length > MIN_WORD_LENGTH or sorted(word) == sorted(intended)
