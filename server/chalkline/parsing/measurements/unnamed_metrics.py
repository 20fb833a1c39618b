"""Metrics with no known name in their clause: further readings, and the user's own inventions."""

import re
from collections.abc import Container

from chalkline.core.text import normalize_key
from chalkline.parsing.clauses.types import Clause, SegmentResult
from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals import is_food_text
from chalkline.parsing.measurements.custom_metrics import (
    BLOOD_PRESSURE,
    CUES,
    NO_NAME,
    build_command,
    is_terse,
    read_clause,
)
from chalkline.parsing.measurements.metric_values import (
    UNITS,
    VALUE,
    Metric,
    find_metric_values,
    get_metric,
)
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import is_unknown_word, list_words

PRESSURE_WORD = re.compile("mmhg|reading|pulse|pressure|cuff")
GLUCOSE_KEYS = ("blood_sugar", "blood_glucose")
GLUCOSE_NOTATION = re.compile(r"mg/dl|mmol|fasting\D{1,25}(?:[6-9]\d|[1-3]\d\d)$")
FAST_NOTATION = re.compile(r"fast(?:ed)?:? \d\d ?h\w*|\d\d[ -]?h\w* fast(?:ed| done)?")
NEW_METRIC = re.compile(
    rf"(?P<verb>(?:track|log|record) )?(?:my )?(?P<label>[a-z][a-z ]{{1,30}}?)[ :=]+{VALUE}"
)


def parse_unnamed_metrics(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> list[SegmentResult]:
    named_keys = {topic.name for clause in clauses for topic in clause.topics}
    results = []
    for clause in clauses:
        if not clause.is_report or clause in read_clauses or not has_digit(clause.text):
            continue
        key = find_implied_key(clause, named_keys)
        commands = read_clause(clause, NO_NAME, get_metric(key, context), context) if key else []
        if commands := commands or read_new_metric(clause, context):
            results.append(SegmentResult(commands, [clause]))
    return results


def find_implied_key(clause: Clause, named_keys: set[str]) -> str | None:
    """Return the metric of "118/76 mmHg", or of "140 after lunch" in a note about blood sugar."""
    text = clause.text
    if BLOOD_PRESSURE.search(text):
        has_own_name = any(
            topic.name == "blood_pressure" or topic.kind == "strength" for topic in clause.topics
        )
        is_pressure = "blood_pressure" in named_keys or PRESSURE_WORD.search(clause.sentence.text)
        return "blood_pressure" if is_pressure and not has_own_name else None
    if FAST_NOTATION.fullmatch(text):
        return "fasting"
    if not is_terse(text):
        return None
    if "bpm" in text and BLOOD_PRESSURE.search(clause.sentence.text):
        return "heart_rate"
    glucose_key = next((key for key in GLUCOSE_KEYS if key in named_keys), None)
    if GLUCOSE_NOTATION.search(text):
        return glucose_key or "blood_glucose"
    return glucose_key if CUES.has_phrase("timing", text) else None


def read_new_metric(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a metric that is in no vocabulary from its score, its unit or a "track ..."."""
    match = NEW_METRIC.fullmatch(clause.text)
    if not match or CUES.has_phrase("change", match["label"]):
        return []
    is_sleep = match["scale"] and match["label"] in ("sleep", "slept")
    label = "sleep quality" if is_sleep else match["label"]
    units = (UNITS.get((name, match["unit"])) for name in ("length", "rate", "concentration"))
    unit = next(filter(None, units), "")
    is_name = is_sleep or is_unknown_word(list_words(label)[-1])
    is_marked = match["scale"] or unit or (match["verb"] and not clause.topics)
    if not (is_name and is_marked) or is_food_text(clause.text, context):
        return []
    metric = Metric(
        normalize_key(label), label.capitalize(), "own", "avg" if match["scale"] else "last", ""
    )
    value = find_metric_values(clause.text)[-1].value
    return [build_command(metric, value, unit or match["unit"] or "", clause)]
