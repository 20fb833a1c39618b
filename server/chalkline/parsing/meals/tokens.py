"""Splits one line of normalized text into tagged tokens."""

import re
from dataclasses import dataclass, replace
from statistics import fmean

from chalkline.parsing.meals import vocabulary
from chalkline.parsing.meals.common_foods import COMMON_FOODS, COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import (
    WORD_PATTERN,
    Word,
    build_food_key,
    fold_text,
    is_plural,
    normalize_words,
)
from chalkline.parsing.numbers import NUMBER
from chalkline.parsing.spelling import COMMON_WORDS, correct_word
from chalkline.parsing.vocabulary import read_words

MAX_PHRASE_WORD_COUNT = 6

_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        # List markers, clock times, prices and numbered headings carry no amount.
        (r"^\W*\d+[.)] |^[^\w(]+", ""),
        (r"\b\d\d?:\d\d ?(?:[ap]m)?\b|\b\d\d?(?:\.\d\d)? ?[ap]m\b|[$£€][\d.]+", " "),
        (r"\b(?:m|(meal|snack) ?#?)\d(?= ?[:)-]|$)", r"\1"),
        (r"(?:^|(?<=[,;.|/] ))bf? ?[:=-] ", "breakfast: "),
        (r"(?:^|(?<=[,;.|/] ))l ?[:=-] ", "lunch: "),
        (r"(?:^|(?<=[,;.|/] ))d ?[:=-] |^tea: ", "dinner: "),
        (r"(?:^|(?<=[,;.|/] ))s\d? ?[:=-] ", "snack: "),
        (r"\bfor tea\b", "for dinner"),
        (r"\bw/o(?:ut)?\b", " without "),
        (r"\bw/", " with "),
        (r"\b(?:9\d/(?:\d|10)|9\d ?%(?= lean)|5 ?%(?: fat)?(?= (?:beef|mince)))", " lean "),
        (r"\b[78]\d/[123]\d\b", " "),
        (r"(?<=\d) ?%(?: fat)?", "%"),
        (r'(?<=\d)"', " inch "),
        (r"(?<=\w)-(?=[^\W\d])", " "),
        (r"(?<=\d) (?:or|to) (?=\d)", "-"),
        (r"&", " and "),
        (r"\bon toast\b", "on 2 toast"),
        # Normalization turns "coke zero" and "zero sugar" into digits.
        (r"(?<=[a-z] )0(?![\d.]*\d| ?(?:%|k?cal|[gpcf]\b))|\b0(?= sugar)", "zero"),
    )
]
_AMOUNT = rf"(?:\d+ )?\d/[2-8](?!\d)|{NUMBER}(?:-{NUMBER})?"
_AMOUNT_PATTERN = re.compile(_AMOUNT)
_TOKEN_PATTERN = re.compile(rf"{NUMBER}%|{_AMOUNT}|[^\W\d_]+(?:'[a-z]+)?|[-,:=/|•+.;!?()\[\]@]")

_KINDS_BY_KEY = {
    **dict.fromkeys("-,:=/|•", "COMMA"),
    **dict.fromkeys(".;!?", "STOP"),
    **{"+": "AND", "@": "ASIDE", "(": "OPEN", "[": "OPEN", ")": "CLOSE", "]": "CLOSE"},
    **{key: role.upper() for key, role in vocabulary.ROLES.items()},
    **dict.fromkeys(COMMON_FOODS_BY_KEY, "FOOD"),
    **dict.fromkeys(vocabulary.UNITS, "UNIT"),
    **dict.fromkeys(vocabulary.FACTORS, "FACTOR"),
    **dict.fromkeys(vocabulary.SIZES, "SIZE"),
    **dict.fromkeys(vocabulary.MEAL_TYPES, "MEAL"),
}
_KNOWN_KEYS = frozenset(word for key in _KINDS_BY_KEY for word in key.split())
_PLAIN_KEYS = frozenset(map(build_food_key, COMMON_WORDS | read_words("non_food_words.txt")))
_SPELLINGS = frozenset(
    WORD_PATTERN.findall(fold_text(" ".join(name for food in COMMON_FOODS for name in food.names)))
).union(vocabulary.UNITS, vocabulary.MEAL_TYPES.values(), ["calories"])


@dataclass(frozen=True)
class Token:
    """`kind` is a vocabulary role in upper case, or FOOD, NUMBER, PLAIN or UNKNOWN."""

    kind: str
    text: str
    key: str


def parse_amount(text: str) -> float:
    """Return the value of a NUMBER token: "2", "1 1/2", or the middle of "2-3"."""
    if "/" not in text:
        return fmean(map(float, text.split("-")))
    *whole, numerator, denominator = map(int, re.split("[ /]", text))
    return sum(whole) + numerator / denominator


def tokenize_line(
    line: str, food_names: frozenset[str] = frozenset(), food_words: frozenset[str] = frozenset()
) -> list[Token]:
    """Tag `line`. `food_names` are the user's foods, and `food_words` are never corrected."""
    for pattern, replacement in _REWRITES:
        line = pattern.sub(replacement, line)
    user_words = {word for name in food_names for word in name.split()}
    texts = [
        text if (key := build_food_key(text)) in food_words or key in user_words else _correct(text)
        for text in _TOKEN_PATTERN.findall(line)
    ]
    tokens = _match_phrases(normalize_words(texts), food_names)
    return _tag_nutrients([token for token in tokens if token.kind != "FILLER"])


def _correct(text: str) -> str:
    key = build_food_key(text)
    if key in _KNOWN_KEYS or key in _PLAIN_KEYS or key in vocabulary.NUTRIENTS:
        return text
    if is_plural(text) and (singular := correct_word(text[:-1], _SPELLINGS)) != text[:-1]:
        return singular if singular.endswith("s") else f"{singular}s"
    return correct_word(text, _SPELLINGS)


def _match_phrases(words: list[Word], food_names: frozenset[str]) -> list[Token]:
    """Take the longest known phrase from the right, since a name ends with its head noun."""
    tokens = []
    end = len(words)
    while end:
        for start in range(max(0, end - MAX_PHRASE_WORD_COUNT), end):
            key = " ".join(word.key for word in words[start:end])
            if kind := "FOOD" if key in food_names else _KINDS_BY_KEY.get(key):
                break
        text = " ".join(word.text for word in words[start:end])
        tokens.append(Token(kind or _classify_word(text, key), text, key))
        end = start
    return tokens[::-1]


def _classify_word(text: str, key: str) -> str:
    if text.endswith("%"):
        return "DESCRIPTOR"
    if _AMOUNT_PATTERN.fullmatch(text):
        return "NUMBER"
    return "PLAIN" if key in _PLAIN_KEYS or len(key) < 3 else "UNKNOWN"


def _tag_nutrients(tokens: list[Token]) -> list[Token]:
    """Tag "protein", "c" and the like as nutrients where they label a number."""
    has_macro_letters = any(token.key in ("p", "f") for token in tokens)
    tagged_tokens = []
    for index, token in enumerate(tokens):
        previous = [other for other in tokens[max(0, index - 2) : index] if other.key != "g"]
        following = [other for other in tokens[index + 1 : index + 3] if other.text not in ":=-"]
        is_nutrient = (
            token.key in vocabulary.NUTRIENTS
            and any(
                other.kind == "NUMBER" or other.key == "gram"
                for other in previous[-1:] + following[:1]
            )
            and (token.kind != "UNIT" or has_macro_letters)
        )
        tagged_tokens.append(replace(token, kind="NUTRIENT") if is_nutrient else token)
    return tagged_tokens
