"""The sets, reps, load and rest that one clause of a plan prescribes."""

import re
from typing import Any

from chalkline.core.units import SECONDS_PER_MINUTE
from chalkline.parsing.temporal.durations import DURATION, parse_duration
from chalkline.parsing.text.numbers import NUMBER

TIME = rf"\d+:\d\d|{DURATION}"
# Of a range such as "8-12", the lower end is the first target.
AMOUNT = rf"(?:(?P<duration_sec>{TIME})|(?P<reps>\d+)(?:(?:-| to )\d+)?(?: ?reps?)?)"
UNIT = r" ?(?P<load_unit>kgs?|kilo\w*|lbs?|pounds?)"
LOAD = rf"(?P<load>{NUMBER})"

# Tried in order. Each match is removed from the text before the next pattern is tried.
PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"\b(?:rest(?:ing)?|break)(?: for| of|:)? (?P<rest_sec>{TIME}|\d+)(?: between sets)?",
        rf"(?<![\dx])(?P<rest_sec>{TIME})(?: of)? (?:rests?|breaks?|between)",
        rf"(?P<sets>\b\d\d?)x(?P<reps>\d+)x{LOAD}(?:{UNIT})?",
        rf"(?:\bat |@ ?|\+ ?){LOAD}(?:{UNIT})?",
        rf"{LOAD}{UNIT}\b",
        rf"(?P<sets>\d+) ?(?:x|by|(?:sets?|rounds?)(?: of| x| for)?) ?{AMOUNT}",
        r"(?P<sets>\d+) ?(?:sets?|rounds?)\b",
        r"(?P<reps>\d+) ?reps?\b",
        rf"(?P<duration_sec>{TIME})",
        rf"(?<= ){LOAD} *$",
    )
]


def extract_prescription(clause: str) -> tuple[dict[str, Any], str]:
    """Return the `PlanStepValues` fields that `clause` states, and the rest of its text."""
    fields: dict[str, Any] = {}
    for pattern in PATTERNS:
        if match := pattern.search(clause):
            stated = {name: text for name, text in match.groupdict().items() if text}
            fields = {name: parse_value(name, text) for name, text in stated.items()} | fields
            clause = f"{clause[: match.start()]} {clause[match.end() :]}"
    return fields, clause


def parse_value(field_name: str, text: str) -> float | str:
    if field_name == "load_unit":
        return "kg" if text.startswith("k") else "lb"
    if field_name == "load":
        return float(text)
    if ":" in text:
        minutes, seconds = text.split(":")
        return int(minutes) * SECONDS_PER_MINUTE + int(seconds)
    return int(text) if text.isdigit() else round(parse_duration(text))
