"""Numbers in normalized text, where number words are already digits."""

import re

NUMBER = r"\d+(?:\.\d+)?"
_NUMBER = re.compile(NUMBER)
_DIGIT = re.compile(r"\d")


def parse_number(text: str) -> float:
    """Return the value of `text`, whose decimal separator is a point or a comma."""
    return float(text.replace(",", "."))


def find_numbers(text: str) -> tuple[float, ...]:
    return tuple(map(float, _NUMBER.findall(text)))


def has_digit(text: str) -> bool:
    return _DIGIT.search(text) is not None
