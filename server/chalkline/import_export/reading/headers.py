import re
import unicodedata
from dataclasses import dataclass

from inflection import underscore

WORD_PATTERN = re.compile(r"[^\W_]+")
BRACKET_PATTERN = re.compile(r"[(\[]([^()\[\]]*)[)\]]")
UNIT_SUFFIXES = {"kg", "kgs", "lb", "lbs", "km", "mi", "miles", "meters"}
MAX_HEADER_LENGTH = 100


@dataclass(frozen=True)
class Column:
    index: int
    key: str
    unit: str


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))


def build_key(text: str) -> str:
    """Return only the letters and digits of `text`, folded: "Set Order" gives "setorder"."""
    return "".join(WORD_PATTERN.findall(fold_text(text)))


def parse_column(index: int, header: str) -> Column:
    """Split `header`, such as "Weight (kg)" or "weight_kg", into its key and unit."""
    header = unicodedata.normalize("NFKC", header[:MAX_HEADER_LENGTH])
    if bracket := BRACKET_PATTERN.search(header):
        return Column(index, build_key(header.replace(bracket[0], "")), bracket[1].strip().lower())
    words = WORD_PATTERN.findall(fold_text(underscore(header)))
    if words and words[-1] in UNIT_SUFFIXES:
        return Column(index, "".join(words[:-1]) or words[-1], words[-1])
    return Column(index, "".join(words), "")
