"""Word normalization shared by the meal parser and the food catalog."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from chalkline.parsing.vocabulary import read_rows, split_cell

WORD_PATTERN = re.compile(r"[^\W_]+")
# Combining accents and apostrophes.
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’]")
IRREGULAR_STEMS = {"halves": "half", "leaves": "leaf", "loaves": "loaf", "fries": "fries"}
MIN_PLURAL_LENGTH = 4


class Word(NamedTuple):
    text: str
    key: str


SYNONYMS = {
    variant: row["word"]
    for row in read_rows("food_synonyms.csv")
    for variant in split_cell(row["variants"])
}


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Return `text` in lowercase, without accents and apostrophes, and with "%" as letters."""
    decomposed_text = unicodedata.normalize("NFD", text.lower())
    return IGNORED_CHARACTERS.sub("", decomposed_text).replace("%", "pct")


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


def normalize_words(texts: Iterable[str]) -> list[Word]:
    """Return each of `texts` with its key. Two words that form one synonym become one word."""
    words: list[Word] = []
    for text in texts:
        stem = stem_word(fold_text(text))
        if words and (key := SYNONYMS.get(f"{words[-1].key} {stem}")):
            words[-1] = Word(f"{words[-1].text} {text}", key)
        else:
            words.append(Word(text, SYNONYMS.get(stem, stem)))
    return words


def split_words(text: str) -> list[str]:
    """Return the keys of the words in `text`."""
    return [word.key for word in normalize_words(WORD_PATTERN.findall(fold_text(text)))]


@lru_cache(maxsize=20_000)
def build_food_key(text: str) -> str:
    """Return the form in which two spellings of a food's name are compared."""
    return " ".join(split_words(text))


def build_search_text(text: str) -> str:
    """Return the lexemes of `text`: its keys, and its words as written for prefix matching."""
    return " ".join({*split_words(text), *WORD_PATTERN.findall(fold_text(text))})
