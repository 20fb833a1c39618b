"""Matching of a typed or spoken phrase to the titles of a user's plans."""

import re
from collections.abc import Iterable

from rapidfuzz import fuzz

from chalkline.parsing.text.normalize import normalize_text

MIN_WORD_SIMILARITY = 80
IGNORED_WORDS = frozenset({"day", "workout"})


def split_words(text: str) -> list[str]:
    words = re.findall(r"\w+", normalize_text(text))
    return [word for word in words if word not in IGNORED_WORDS] or words


def contains_words(words: list[str], searched_words: list[str]) -> bool:
    return all(
        any(fuzz.ratio(searched_word, word) >= MIN_WORD_SIMILARITY for word in words)
        for searched_word in searched_words
    )


def find_matching_titles(phrase: str, titles: Iterable[str]) -> list[str]:
    """Return the `titles` equal to `phrase`, or else those that contain each of its words."""
    phrase_words = split_words(phrase)
    words_by_title = {title: split_words(title) for title in titles}
    return [title for title, words in words_by_title.items() if words == phrase_words] or [
        title
        for title, words in words_by_title.items()
        if phrase_words and contains_words(words, phrase_words)
    ]
