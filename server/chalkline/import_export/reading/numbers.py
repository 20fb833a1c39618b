"""Numbers with either decimal mark, digit grouping and a trailing unit."""

import re
from collections.abc import Iterable
from functools import lru_cache

from chalkline.import_export.errors import RowError
from chalkline.import_export.reading.headers import fold_text

QUANTITY_PATTERN = re.compile(r"([-+]?[\d.,]{1,30}(?:e[-+]?\d{1,2})?)([a-z%]*)\.?")
# Spaces and apostrophes group digits in French and Swiss notation.
IGNORED_PATTERN = re.compile(r"[\s'’]")
AMBIGUOUS_PATTERN = re.compile(r"[-+]?[1-9]\d{0,2}[.,]\d{3}")
NUMBER_PATTERNS = {
    ".": re.compile(r"[-+]?(?=\.?\d)(\d*|\d{1,3}(,\d{3})+)(\.\d*)?(e[-+]?\d+)?"),
    ",": re.compile(r"[-+]?(?=,?\d)(\d*|\d{1,3}(\.\d{3})+)(,\d*)?(e[-+]?\d+)?"),
}


def split_quantity(text: str) -> tuple[str, str]:
    """Return the digits and the unit of `text`. Both are empty if it is not a quantity."""
    match = QUANTITY_PATTERN.fullmatch(IGNORED_PATTERN.sub("", fold_text(text)))
    return (match[1], match[2]) if match else ("", "")


def find_decimal_mark(digits: str) -> str | None:
    """Return the decimal mark that `digits` proves. "1,234" and "80" prove none."""
    mark_index = max(digits.rfind("."), digits.rfind(","))
    return None if mark_index < 0 or AMBIGUOUS_PATTERN.fullmatch(digits) else digits[mark_index]


def detect_decimal_mark(texts: Iterable[str], delimiter: str) -> str | None:
    """Return the decimal mark of a file with the numeric cells `texts`, if it has just one."""
    marks = {find_decimal_mark(split_quantity(text)[0]) for text in texts} - {None}
    if not marks and delimiter == ",":
        return "."
    return marks.pop() if len(marks) == 1 else None


@lru_cache(maxsize=4096)
def parse_quantity(text: str, file_decimal_mark: str | None) -> tuple[float, str]:
    digits, unit = split_quantity(text)
    if file_decimal_mark is None and AMBIGUOUS_PATTERN.fullmatch(digits):
        raise RowError(f"“{text}” could be a decimal or thousands. Use two decimal places or none.")
    mark = find_decimal_mark(digits) or file_decimal_mark or "."
    if not NUMBER_PATTERNS[mark].fullmatch(digits):
        raise RowError(f"“{text}” isn’t a number.")
    group_separator = "," if mark == "." else "."
    return float(digits.replace(group_separator, "").replace(mark, ".")), unit
