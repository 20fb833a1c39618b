"""Custom metrics: "hips 96", "7400 steps", "mood 8/10", "BP 118/76"."""

import re
from collections.abc import Container, Iterator

from chalkline.core.text import normalize_key
from chalkline.core.units import SECONDS_PER_HOUR
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.entries import LogMetric
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import is_food_text
from chalkline.parsing.measurements.figure_cues import FigureCues
from chalkline.parsing.measurements.metric_values import (
    UNITS,
    VALUE,
    Metric,
    MetricValue,
    convert_value,
    find_metric_values,
    get_metric,
)
from chalkline.parsing.measurements.progressions import blank_earlier_values, is_signed
from chalkline.parsing.measurements.prose import find_prose_doubt
from chalkline.parsing.measurements.weight_values import COUNTED_NOUN
from chalkline.parsing.strength.notation import has_set_notation
from chalkline.parsing.temporal.durations import find_durations
from chalkline.parsing.text.numbers import parse_number
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import has_only_words, is_unknown_word, list_words
from chalkline.parsing.vocabulary import read_words

CUES = FigureCues("metric_cues.toml")
METRIC_WORDS = read_words("metric_words.txt")
GAP_BEFORE_NAME = re.compile(r" ?(?:(?:of|total|for|on|plain|around|at|my|the|daily) )*\(?")
ASIDE = re.compile(r"\([^()]*\)|\b(?:1|0)-10\b")
BLOOD_PRESSURE = re.compile(
    r"(?<![\d/])([12]\d\d|[7-9]\d) ?(?:/|over) ?(1[0-4]\d|[4-9]\d)(?:/(1[0-4]\d|[4-9]\d))?(?![\d/])"
)
PRESSURE_KEYS = ("blood_pressure_systolic", "blood_pressure_diastolic", "heart_rate")
KEYS_BY_UNIT = {"mmhg": "blood_pressure", "mg/dl": "blood_glucose", "mmol": "blood_glucose"}
NEW_METRIC = re.compile(
    rf"(?P<verb>(?:track|log|record) )?(?:my )?(?P<label>[a-z][a-z ]{{1,30}}?)[ :=]+{VALUE}"
)
# People take these several times a day, and list the values after one name.
REPEATED_DIMENSIONS = ("pressure", "concentration")
MAX_CLAUSES_TO_VALUE = 3
MAX_WORDS_TO_VALUE = 12


def parse_metric(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    head = segment.head
    is_threshold = CUES.find_role(head.text, topic) == "threshold"
    if not head.is_report or has_set_notation(head.text) or is_threshold:
        return SegmentResult()
    metric = get_metric(topic.name, context)
    result = SegmentResult(used_clauses=[head])
    for index, clause in enumerate(segment.reports):
        is_expected = (
            metric.dimension in REPEATED_DIMENSIONS
            if result.commands
            else index <= MAX_CLAUSES_TO_VALUE
        )
        if clause is head:
            commands = read_clause(clause, topic, metric, context)
        elif is_expected and continues_metric(clause, head, is_first=not result.commands):
            commands = read_clause(clause, Topic("metric", topic.name, 0, 0), metric, context)
        else:
            continue
        result.commands += commands
        result.used_clauses += [clause] if commands else []
    return result


def continues_metric(clause: Clause, head: Clause, *, is_first: bool) -> bool:
    """Detect the second clause of "measured my waist, it was 84"."""
    text = re.sub(VALUE, "", BLOOD_PRESSURE.sub("", clause.text))
    if has_set_notation(clause.text):
        return False
    if has_only_words(text, METRIC_WORDS):
        return len(list_words(head.text)) <= MAX_WORDS_TO_VALUE
    is_measured = re.search(r"\b(?:measur|tape|check|test|took|taken|did)", head.text) is not None
    return is_first and is_measured and CUES.find_phrase("result", text) is not None


def read_clause(
    clause: Clause, name: Topic, metric: Metric, context: ParseContext
) -> list[Command]:
    if metric.key == "blood_pressure":
        return read_blood_pressure(clause, context)
    if metric.aggregation == "sum" and CUES.find_phrase("other_period", clause.text):
        return []
    reading = next(find_readings(blank_earlier_values(clause.text), name, metric), None)
    return [build_command(metric, *reading, clause)] if reading else []


def find_readings(text: str, name: Topic, metric: Metric) -> Iterator[tuple[float, str]]:
    """Yield each number, with its unit, that `text` gives as the value of `metric`."""
    if metric.dimension == "hours" and (durations := find_durations(text)):
        yield round(durations[0].seconds / SECONDS_PER_HOUR, 2), "h"
    values = [item for item in find_metric_values(text) if not name.start <= item.start < name.end]
    for value, role in zip(values, CUES.list_roles(text, values), strict=True):
        reading = convert_value(value, metric)
        if reading is None or role not in (None, "reading") or is_signed(text, value):
            continue
        if value.start < name.start:
            if leads_name(value, text, name, metric):
                yield reading
        elif follows_name(value, text, name, metric, is_stated=role == "reading"):
            yield reading


def leads_name(value: MetricValue, text: str, name: Topic, metric: Metric) -> bool:
    """Detect "7400 steps" and "18% body fat", but not the ingredient of "oats with 200ml water"."""
    is_counted = metric.dimension in ("count", "own") or value.start == 0 < metric.min_value
    is_mixed = metric.dimension == "volume" and re.search(
        r"\b(?:with|in|w/) $", text[: value.start]
    )
    is_adjacent = GAP_BEFORE_NAME.fullmatch(text, value.end, name.start) is not None
    is_bare_length = metric.dimension == "length" and not value.is_marked
    return is_adjacent and (is_counted or value.is_marked) and not (is_mixed or is_bare_length)


def follows_name(
    value: MetricValue, text: str, name: Topic, metric: Metric, *, is_stated: bool
) -> bool:
    """`is_stated` means that `value` follows a word such as "was" or "at"."""
    if not value.is_marked and metric.dimension != "own" and COUNTED_NOUN.match(text, value.end):
        return text.startswith(f" {metric.key}", value.end)
    if metric.dimension == "volume" and not has_only_words(text[: name.start], COMMON_WORDS):
        return False  # "coconut water 1l"
    if re.match(r"-10\b", text[value.end :]) or text[: value.start].endswith(("1-", "0-")):
        return False  # The scale of "mood (1-10): 7"
    gap = ASIDE.sub("", text[name.end : value.start]).removeprefix("'s")
    if has_only_words(gap, METRIC_WORDS):
        return True
    # Body parts and moods are everyday words, so a distant number needs its unit or scale.
    is_everyday = metric.dimension in ("length", "score", "volume", "hours", "own")
    is_near = len(list_words(gap)) <= MAX_WORDS_TO_VALUE
    return is_near and (value.is_score or (is_stated and (value.is_marked or not is_everyday)))


def read_blood_pressure(clause: Clause, context: ParseContext) -> list[Command]:
    for match in BLOOD_PRESSURE.finditer(clause.text):
        role = CUES.find_role(clause.text, Topic("metric", "blood_pressure", *match.span()))
        if role in (None, "reading") and not re.search(r"x ?\d|\d ?x", clause.text):
            metrics = [get_metric(key, context) for key in PRESSURE_KEYS]
            return [
                build_command(metric, float(value), metric.default_unit, clause)
                for metric, value in zip(metrics, match.groups(), strict=True)
                if value
            ]
    return []


def build_command(metric: Metric, value: float, unit: str, clause: Clause) -> LogMetric:
    return LogMetric(
        metric_key=metric.key,
        value=value,
        unit=unit,
        label=metric.label,
        aggregation=metric.aggregation,
        local_date=clause.local_date,
        # A state needs no past tense: "my waist is down to 84".
        doubt=find_prose_doubt(clause) if metric.aggregation == "sum" else None,
    )


def parse_unnamed_metrics(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> list[SegmentResult]:
    return [
        SegmentResult(commands, [clause])
        for clause in clauses
        if clause.is_report and clause not in read_clauses
        if (commands := read_by_unit(clause, context) or read_new_metric(clause, context))
    ]


def read_by_unit(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a value whose unit identifies its metric: "118/76 mmHg"."""
    key = next((key for unit, key in KEYS_BY_UNIT.items() if unit in clause.text), None)
    if key is None or not has_only_words(re.sub(f"{VALUE}|mmhg", "", clause.text), METRIC_WORDS):
        return []
    return read_clause(clause, Topic("metric", key, 0, 0), get_metric(key, context), context)


def read_new_metric(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a metric that is in no vocabulary from its score, its unit or a "track ..."."""
    match = NEW_METRIC.fullmatch(clause.text)
    if not match:
        return []
    is_sleep = match["label"] in ("sleep", "slept")
    label = "sleep quality" if is_sleep else match["label"]
    units = (UNITS.get((name, match["unit"])) for name in ("length", "rate", "concentration"))
    unit = next(filter(None, units), "")
    is_name = is_sleep or is_unknown_word(list_words(label)[-1])
    if not is_name or not (match["scale"] or unit or match["verb"]):
        return []
    if is_food_text(clause.text, context):
        return []
    metric = Metric(
        normalize_key(label), label.capitalize(), "own", "avg" if match["scale"] else "last", ""
    )
    return [
        build_command(metric, parse_number(match["value"]), unit or match["unit"] or "", clause)
    ]
