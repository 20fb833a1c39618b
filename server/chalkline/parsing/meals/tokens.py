"""Splits one line of normalized text into tagged tokens."""

import re
from dataclasses import dataclass, replace
from statistics import fmean

from chalkline.parsing.meals import vocabulary
from chalkline.parsing.meals.common_foods import COMMON_FOODS, COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.rewrites import expand_shorthand
from chalkline.parsing.meals.words import (
    WORD_PATTERN,
    Word,
    build_food_key,
    fold_text,
    is_plural,
    normalize_words,
)
from chalkline.parsing.text.numbers import NUMBER
from chalkline.parsing.text.spelling import COMMON_WORDS, correct_word
from chalkline.parsing.vocabulary import read_words

MAX_PHRASE_WORD_COUNT = 6

AMOUNT = rf"(?:\d+ )?\d/[2-8](?!\d)|{NUMBER}(?:-{NUMBER})?"
PARTICIPLE = re.compile(r"\w{2,}[^e]ed")
AMOUNT_PATTERN = re.compile(AMOUNT)
TOKEN_PATTERN = re.compile(rf"{NUMBER}%|{AMOUNT}|[^\W\d_]+(?:'[a-z]+)?|[-,:=/|•+.;!?()\[\]@]")

KINDS_BY_KEY = {
    **dict.fromkeys(",/|•", "COMMA"),
    **dict.fromkeys(":=-", "COLON"),
    **dict.fromkeys(".;!?", "STOP"),
    **{"+": "AND", "@": "ASIDE", "(": "OPEN", "[": "OPEN", ")": "CLOSE", "]": "CLOSE"},
    **{key: role.upper() for key, role in vocabulary.ROLES.items()},
    **dict.fromkeys(COMMON_FOODS_BY_KEY, "FOOD"),
    **dict.fromkeys(vocabulary.UNITS, "UNIT"),
    **dict.fromkeys(vocabulary.FACTORS, "FACTOR"),
    **dict.fromkeys(vocabulary.SIZES, "SIZE"),
    **dict.fromkeys(vocabulary.MEAL_TYPES, "MEAL"),
}
KNOWN_KEYS = frozenset(word for key in KINDS_BY_KEY for word in key.split())
PLAIN_KEYS = frozenset(
    map(build_food_key, COMMON_WORDS | read_words("people.txt") | read_words("non_food_words.txt"))
)
SPELLINGS = frozenset(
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
    user_words = {word for name in food_names for word in name.split()}
    texts = [
        text if (key := build_food_key(text)) in food_words or key in user_words else correct(text)
        for text in TOKEN_PATTERN.findall(expand_shorthand(line))
    ]
    tokens = match_phrases(normalize_words(texts), food_names)
    tokens = [token for token in tokens if token.kind != "FILLER"]
    return tag_nutrients(drop_stray_words(tokens))


def drop_stray_words(tokens: list[Token]) -> list[Token]:
    """Drop the unknown word of "2 wonky slices of bread", "wolfed a bun" and "jam swirled in"."""
    kinds = [token.kind for token in tokens]

    def is_stray(index: int) -> bool:
        following = kinds[index + 1 : index + 3]
        is_verb_position = following[:1] in (["FACTOR"], ["NUMBER"]) or kinds[
            index - 1 : index
        ] == ["FOOD"]
        is_verb = is_verb_position and PARTICIPLE.fullmatch(tokens[index].text) is not None
        return kinds[index] == "UNKNOWN" and (is_verb or following == ["UNIT", "FOOD"])

    return [token for index, token in enumerate(tokens) if not is_stray(index)]


def correct(text: str) -> str:
    key = build_food_key(text)
    if key in KNOWN_KEYS or key in PLAIN_KEYS or key in vocabulary.NUTRIENTS:
        return text
    if is_plural(text) and (singular := correct_word(text[:-1], SPELLINGS)) != text[:-1]:
        return singular if singular.endswith("s") else f"{singular}s"
    return correct_word(text, SPELLINGS)


def match_phrases(words: list[Word], food_names: frozenset[str]) -> list[Token]:
    """Take the longest known phrase from the right, since a name ends with its head noun."""
    tokens = []
    end = len(words)
    while end:
        for start in range(max(0, end - MAX_PHRASE_WORD_COUNT), end):
            key = " ".join(word.key for word in words[start:end])
            if kind := "FOOD" if key in food_names else KINDS_BY_KEY.get(key):
                break
        text = " ".join(word.text for word in words[start:end])
        tokens.append(Token(kind or classify_word(text, key), text, key))
        end = start
    return tokens[::-1]


def classify_word(text: str, key: str) -> str:
    if text.endswith("%"):
        return "DESCRIPTOR"
    if AMOUNT_PATTERN.fullmatch(text):
        return "NUMBER"
    return "PLAIN" if key in PLAIN_KEYS or len(key) < 3 else "UNKNOWN"


def tag_nutrients(tokens: list[Token]) -> list[Token]:
    """Tag "protein", "kcal" and the like as nutrients where they label a number."""
    keys = {token.key for token in tokens}
    # On their own, "1 c" is a cup and "5 g sugar" is a food.
    labels = keys & vocabulary.NUTRIENTS.keys()
    if not keys & {"p", "f"}:
        labels.discard("c")
    if not keys & {"carb", "fat", "fiber", "fibre"}:
        labels.discard("sugar")
    return [
        replace(token, kind="NUTRIENT")
        if token.key in labels and is_beside_number(tokens, index)
        else token
        for index, token in enumerate(tokens)
    ]


def is_beside_number(tokens: list[Token], index: int) -> bool:
    before = [
        token for token in tokens[max(0, index - 2) : index] if token.key not in ("g", "gram")
    ]
    after = [token for token in tokens[index + 1 : index + 3] if token.text not in (":", "=", "-")]
    return any(token.kind == "NUMBER" for token in before[-1:] + after[:1])
