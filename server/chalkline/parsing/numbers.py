"""Numbers in normalized text, where number words are already digits."""

import re

NUMBER = r"\d+(?:\.\d+)?"
_DIGIT = re.compile(r"\d")


def parse_number(text: str) -> float:
    """Return the value of `text`, whose decimal separator is a point or a comma."""
    return float(text.replace(",", "."))


def has_digit(text: str) -> bool:
    return _DIGIT.search(text) is not None
