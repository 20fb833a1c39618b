"""Numbers in normalized text, where number words are already digits."""

import re

NUMBER = r"\d+(?:\.\d+)?"
NUMBER_PATTERN = re.compile(NUMBER)
DIGIT = re.compile(r"\d")


def parse_number(text: str) -> float:
    """Return the value of `text`, whose decimal separator is a point or a comma."""
    return float(text.replace(",", "."))


def find_numbers(text: str) -> tuple[float, ...]:
    return tuple(map(float, NUMBER_PATTERN.findall(text)))


def has_digit(text: str) -> bool:
    return DIGIT.search(text) is not None
