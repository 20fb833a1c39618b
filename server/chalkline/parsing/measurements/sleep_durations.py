"""Stated amounts of sleep: "7 hours", "8h10", "slept 7", "a 20 minute nap"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from chalkline.core.units import MINUTES_PER_HOUR, SECONDS_PER_HOUR
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.measurements.figure_cues import HEDGES, FigureCues
from chalkline.parsing.measurements.sleep_ranges import CONTINENTAL_RANGE, RANGE_GAP
from chalkline.parsing.temporal.durations import find_durations
from chalkline.parsing.text.numbers import NUMBER, parse_number
from chalkline.parsing.text.rewriting import apply_rewrites, compile_rewrites

CUES = FigureCues("sleep_duration_cues.toml")
ESTIMATE = re.compile(
    rf"(?<![\d:.])({NUMBER})(?: ?[-/] ?| to | or )({NUMBER})(?= ?(?:hours|hrs|h|min\w*)\b)"
)
REWRITES = compile_rewrites(
    (r"\b(\d\d?):(\d\d) ?(?:hours|hrs?|h\b|(?=of sleep|a?sleep$))", r"\1h\2 "),
    (r"(?<![\dh] )\b(\d\d)m\b", r"\1min"),
    # "8 whole hours", "6 or so hours"
    (r"(?<=\d)(?: (?!less|fewer|more|extra|[ap]m|for|times|and)[a-z]+){1,2}(?= hours)", ""),
    (rf"({NUMBER}) more (?=hours)", r"another \1 "),
)
BARE_HOURS = re.compile(
    rf"(?:(?:slept|sleep|nap|napped|total|duration|hours|hrs)[ :=~)-]*|^)"
    rf"(?:(?:{'|'.join(HEDGES)}|for|got|another) )*"
    r"(?P<hours>[1-9]\d?(?:[.,]\d\d?)?)(?::(?P<minutes>\d\d))?(?:ish)?"
    rf"(?![\w/%]|[.:,]\d| ?(?:[ap]\.?m|out of|x|o'clock|[a-z]{{3,}}s)\b"
    rf"|{RANGE_GAP.pattern}(?:\d|noon|mid))"
)
COUNT_BEFORE = re.compile(
    r"(?<![\d.:])([2-6]) ?(?:x ?|(?:naps|sessions|blocks|lots|chunks) of | )$"
)
MIN_NAP_MINUTES = 5


@dataclass(frozen=True)
class SleepAmount:
    """`role` is from sleep_duration_cues.toml."""

    hours: float
    role: str | None
    clause: Clause


def find_amounts(clause: Clause, label: str = "") -> Iterator[SleepAmount]:
    """Yield the durations with a unit in `clause`, whatever they measure."""
    text = apply_rewrites(CONTINENTAL_RANGE.sub("", clause.text), REWRITES)
    text = ESTIMATE.sub(replace_estimate, text)
    durations = [] if CUES.find_phrase("several_nights", text) else find_durations(text)
    for duration, role in zip(durations, CUES.list_roles(text, durations, label), strict=True):
        count = COUNT_BEFORE.search(text[: duration.start])
        is_repeated = count and not re.search(r"(?:nap|day|night) $", text[: count.start()])
        repeat_count = int(count[1]) if count and is_repeated else 1
        yield SleepAmount(duration.seconds / SECONDS_PER_HOUR * repeat_count, role, clause)


def replace_estimate(match: re.Match[str]) -> str:
    return str((float(match[1]) + float(match[2])) / 2)


def find_bare_amount(clause: Clause, *, is_nap: bool) -> SleepAmount | None:
    """Return the amount of "slept 7", "sleep: 6:30" or "nap 20"."""
    match = BARE_HOURS.search(clause.text)
    if match is None:
        return None
    value = parse_number(match["hours"]) + int(match["minutes"] or 0) / MINUTES_PER_HOUR
    if is_nap:
        return SleepAmount(
            value / MINUTES_PER_HOUR if value >= MIN_NAP_MINUTES else value, "nap", clause
        )
    return SleepAmount(value, "asleep", clause)
