"""Word normalization shared by the meal parser and the food catalog."""

import re
import unicodedata
from functools import lru_cache

WORD_PATTERN = re.compile(r"[^\W_]+")
# Combining accents and apostrophes.
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’]")
IRREGULAR_STEMS = {"halves": "half", "leaves": "leaf", "loaves": "loaf", "fries": "fries"}
MIN_PLURAL_LENGTH = 4


def fold_text(text: str) -> str:
    """Return `text` in lowercase, without accents and apostrophes."""
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFD", text.lower()))


def is_plural(word: str) -> bool:
    return len(word) >= MIN_PLURAL_LENGTH and word.endswith("s") and not word.endswith(("ss", "us"))


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    """Return one form for the singular and plural of `word`: "cookie(s)" gives "cooky"."""
    if word in IRREGULAR_STEMS:
        return IRREGULAR_STEMS[word]
    singular = word[:-1] if is_plural(word) else word
    if len(singular) < MIN_PLURAL_LENGTH:
        return singular
    if singular.endswith("ie"):
        return f"{singular[:-2]}y"
    return singular[:-1] if singular.endswith(("oe", "che", "she", "sse", "xe")) else singular


def split_words(text: str) -> list[str]:
    """Return the stems of the words in `text`."""
    return [stem_word(word) for word in WORD_PATTERN.findall(fold_text(text))]


def build_food_key(text: str) -> str:
    """Return the form in which two spellings of a food's name are compared."""
    return " ".join(split_words(text))
