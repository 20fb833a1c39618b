"""Custom metrics: "hips 96", "7400 steps", "mood 8/10", "BP 118/76"."""

import re
from dataclasses import dataclass
from typing import cast

from chalkline.core.entry_types import DailyAggregation
from chalkline.core.text import normalize_key
from chalkline.core.units import SECONDS_PER_HOUR
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.entries import LogMetric
from chalkline.parsing.context import ParseContext
from chalkline.parsing.strength.notation import has_set_notation
from chalkline.parsing.temporal.durations import find_durations
from chalkline.parsing.text.numbers import has_digit, parse_number
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import has_only_words, is_unknown_word, list_words
from chalkline.parsing.vocabulary import read_rows, split_cell

METRICS = {row["key"]: row for row in read_rows("metrics.csv")}
UNIT_ROWS = read_rows("metric_units.csv")
UNITS = {
    (row["dimension"], spelling): row["unit"]
    for row in UNIT_ROWS
    for spelling in split_cell(row["spellings"])
}
DEFAULT_UNITS = {"percent": "%", "rate": "bpm", "interval": "ms", "hours": "h"}
SPELLINGS = "|".join(sorted({re.escape(spelling) for _, spelling in UNITS}, key=len, reverse=True))
VALUE = (
    r"(?<![\w.:/])(?P<value>\d+(?:[.,]\d+)?)(?P<thousands> ?k\b)?(?:ish|\+)?"
    rf"(?: ?(?:/|out of) ?(?:5|10|100)\b| ?(?P<unit>{SPELLINGS})(?! the\b))?(?![\w/]|[.:,]\d)"
)
LINK_WORDS = (
    "is|was|at|of|a|an|about|around|now|says|said|like|only|just|still|measured|measures|came|in"
    "|measurement|reading|level|levels|score|count|rating|total|down to|up to|dropped to|hit|maybe"
    "|sitting|solid|percentage|circumference|flexed|relaxed|for|the|day|so far|are|were|roughly"
    r"|(?:down |up |went )?from [\d.]+ ?\w* to"
)
VALUE_AFTER = re.compile(rf"(?:[ :=~,(%\n-]|'s|\b(?:{LINK_WORDS})\b)*{VALUE}")
VALUE_BEFORE = re.compile(rf"{VALUE} ?(?:of |total |for |on )?$")
BLOOD_PRESSURE = re.compile(
    r"(?<![\d/])([12]\d\d|[7-9]\d) ?(?:/|over) ?(1[0-4]\d|[4-9]\d)(?![\d/])"
)
NEW_METRIC = re.compile(
    rf"(?P<verb>(?:track|log|record) )?(?:my )?(?P<label>[a-z][a-z ]{{1,30}}?)[ :=]+{VALUE}"
)
MIN_UNITLESS_LENGTH = 9


@dataclass(frozen=True)
class Metric:
    label: str
    dimension: str
    aggregation: DailyAggregation
    default_unit: str


def parse_metric(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    head = segment.head
    if not head.is_report or not segment.reports:
        return SegmentResult()
    before, after = head.text[: topic.start], head.text[topic.end :]
    clauses = [head]
    if head not in segment.clauses or not has_digit(before + after):
        clauses += [clause for clause in segment.reports if clause is not head][:1]
        before, after = "", clauses[-1].text
        if not has_only_words(re.sub(VALUE, "", after), COMMON_WORDS):
            return SegmentResult()
    if topic.name == "blood_pressure":
        return SegmentResult(read_blood_pressure(before + after, segment), clauses)
    metric = get_metric(topic.name, context)
    reading = None if has_set_notation(before + after) else read_value(before, after, metric)
    if reading is None:
        return SegmentResult()
    command = LogMetric(
        metric_key=topic.name,
        value=reading[0],
        unit=reading[1],
        label=metric.label,
        aggregation=metric.aggregation,
        local_date=segment.local_date,
    )
    return SegmentResult([command], clauses)


def parse_new_metric(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a metric that is in no vocabulary from its score, its unit or a "track ..."."""
    match = NEW_METRIC.fullmatch(clause.text)
    if not match or not is_unknown_word(list_words(match["label"])[-1]):
        return []
    is_score = re.search(r"/|out of", clause.text) is not None
    label = "sleep quality" if match["label"] in ("sleep", "slept") else match["label"]
    units = (UNITS.get((name, match["unit"])) for name in ("length", "rate", "concentration"))
    unit = next(filter(None, units), "")
    if not (is_score or unit or match["verb"]):
        return []
    command = LogMetric(
        metric_key=normalize_key(label),
        value=parse_number(match["value"]),
        unit=unit or match["unit"] or "",
        label=label.capitalize(),
        aggregation="avg" if is_score else "last",
        local_date=clause.local_date,
    )
    return [command]


def get_metric(key: str, context: ParseContext) -> Metric:
    row = METRICS.get(key)
    dimension = row["dimension"] if row else "own"
    if own := next((metric for metric in context.custom_metrics if metric.key == key), None):
        return Metric(own.label, dimension, own.aggregation, own.unit)
    profile_units = {"length": "in" if context.units == "lb" else "cm", "mass": context.units}
    default_unit = (DEFAULT_UNITS | profile_units).get(dimension, "")
    aggregation = cast(DailyAggregation, METRICS[key]["aggregation"])
    return Metric(METRICS[key]["label"], dimension, aggregation, default_unit)


def read_value(before: str, after: str, metric: Metric) -> tuple[float, str] | None:
    """Return the value and unit that are written next to the metric's name."""
    if metric.dimension == "hours" and (durations := find_durations(f"{before} {after}")):
        return round(durations[0].seconds / SECONDS_PER_HOUR, 2), "h"
    leading_match = VALUE_BEFORE.search(before[-40:])
    is_counted = metric.dimension in ("count", "own")
    is_marked = leading_match and (leading_match["unit"] or re.search("/|out of", leading_match[0]))
    match = (
        leading_match if leading_match and (is_counted or is_marked) else VALUE_AFTER.match(after)
    )
    if not match or is_part_of_food(match is leading_match, before.removesuffix(match[0]), metric):
        return None
    value = parse_number(match["value"]) * (1000 if match["thousands"] else 1)
    if metric.dimension == "count" and re.fullmatch(r"\d+\.\d{3}", match["value"]):
        value = round(value * 1000)
    if not match["unit"]:
        is_too_small = metric.dimension == "length" and value < MIN_UNITLESS_LENGTH
        return None if is_too_small else (value, metric.default_unit)
    if metric.dimension == "own":
        return value, metric.default_unit
    unit = UNITS.get((metric.dimension, match["unit"]))
    return None if unit is None else (value, unit)


def is_part_of_food(is_leading: bool, before: str, metric: Metric) -> bool:
    """Return whether the water is an ingredient: "oats with 200ml water", "coconut water 1l"."""
    is_mixed = re.search(r"\b(?:with|in|w/) $", before) is not None and is_leading
    return metric.dimension == "volume" and (is_mixed or not has_only_words(before, COMMON_WORDS))


def read_blood_pressure(text: str, segment: Segment) -> list[Command]:
    match = BLOOD_PRESSURE.search(text)
    if not match or re.search(r"x ?\d|\d ?x", text):
        return []
    return [
        LogMetric(
            metric_key=f"blood_pressure_{name}",
            value=float(value),
            unit="mmHg",
            label=f"{name.capitalize()} pressure",
            aggregation="avg",
            local_date=segment.local_date,
        )
        for name, value in zip(("systolic", "diastolic"), match.groups(), strict=True)
    ]
