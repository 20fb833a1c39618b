"""Replaces the shorthand of food diaries with words that the tokenizer knows."""

from chalkline.parsing.text.rewriting import apply_rewrites, load_rewrites

REWRITES = load_rewrites(
    "meals",
    "other_numbers",
    "headings",
    "abbreviations",
    "amounts",
    "calories",
    "descriptions",
    "implied_foods",
)


def expand_shorthand(line: str) -> str:
    return apply_rewrites(line, REWRITES)
