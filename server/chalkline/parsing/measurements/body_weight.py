"""Body weight: the current one, among a note's starting weights, goals and changes."""

import math
import re
from collections.abc import Container, Iterator
from dataclasses import dataclass

from chalkline.core.units import WeightUnit, convert_to_kg
from chalkline.parsing.clauses.types import Clause, SegmentResult
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.entries import LogWeight
from chalkline.parsing.context import ParseContext
from chalkline.parsing.measurements.figure_cues import FigureCues
from chalkline.parsing.measurements.labels import INDEX, find_labels
from chalkline.parsing.measurements.progressions import blank_earlier_values, is_signed_or_index
from chalkline.parsing.measurements.weight_values import (
    COUNTED_NOUN,
    WeightValue,
    find_weight_values,
)
from chalkline.parsing.strength.notation import has_set_notation
from chalkline.parsing.text.words import has_only_words
from chalkline.parsing.vocabulary import read_words

CUES = FigureCues("weight_cues.toml")
WEIGHT_WORDS = read_words("weight_words.txt")
CIRCUMSTANCE = re.compile(
    r" \(.*| (?:after|before|post|pre|(?:up)?on|at the|fully|as of|which|when|for the"
    r"|(?:with|without|no|in) (?:my )?(?:clothes|shoes|underwear))\b.*"
)
WEIGHED_OBJECT = re.compile(
    r"\b(?:it|which|that|(?:the|my|a|an|our|each)(?: (?!i\b|morning|gym)\w+){1,2})"
    r" weigh(?:ed|s|ing)\b(?! me| myself)"
)
ATTRIBUTE = re.compile(r"a [\d.]+[ -](?:pound|kilo) [a-z]")  # "a 200 pound man"
RANGE = re.compile(r"\d\d-\d\d")
SERIES_LABEL = re.compile(r"(?:week|wk|day|month) ?#?\d|\d\d?/\d\d?\b")
LABEL = re.compile(r"(?:\w+ ){0,2}(?:weight|wt)\W*(?:\d|$)")
MIN_UNITLESS_VALUE = 15
USUAL_RANGE_KG = (35, 200)
POSSIBLE_RANGE_KG = (30, 320)
CONVERSION_TOLERANCE = 0.012


@dataclass(frozen=True)
class NoteSubject:
    """What the whole note says about the meaning of its numbers."""

    is_weigh_in: bool
    is_first_weigh_in: bool
    is_lifting: bool
    unit: WeightUnit


@dataclass(frozen=True)
class WeighIn:
    """A possible body weight. `is_named` means that its clause has a word such as "scale"."""

    value: float
    unit: WeightUnit
    clause: Clause
    is_named: bool

    @property
    def value_kg(self) -> float:
        return convert_to_kg(self.value, self.unit)

    @property
    def is_possible(self) -> bool:
        return POSSIBLE_RANGE_KG[0] <= self.value_kg <= POSSIBLE_RANGE_KG[1]


def parse_weights(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> list[SegmentResult]:
    unread_clauses = [clause for clause in clauses if clause not in read_clauses]
    subject = read_subject(clauses, unread_clauses, context)
    labels = find_labels(clauses)
    weigh_ins = [
        weigh_in
        for clause in unread_clauses
        if clause.is_report and not has_set_notation(clause.text)
        for weigh_in in find_weigh_ins(clause, labels[clause], subject)
    ]
    dates = sorted({item.clause.local_date for item in weigh_ins})
    is_chronological = bool(dates) and weigh_ins[-1].clause.local_date == dates[-1]
    return [
        build_result(weigh_in, weigh_ins, unread_clauses)
        for day in dates
        for weigh_in in choose_current(
            [item for item in weigh_ins if item.clause.local_date == day]
        )
        if day == dates[-1] or (is_chronological and is_own_entry(weigh_in.clause))
    ]


def read_subject(
    clauses: list[Clause], unread_clauses: list[Clause], context: ParseContext
) -> NoteSubject:
    is_lifting = any(
        (
            clause.has_topic("strength")
            and (has_set_notation(clause.text) or clause not in unread_clauses)
        )
        or CUES.find_phrase("lifting", clause.text)
        for clause in clauses
    )
    is_weigh_in = any(
        names_body_weight(clause, is_lifting)
        or (not is_lifting and CUES.find_phrase("dieting", clause.text))
        for clause in unread_clauses
    )
    units = {
        value.unit
        for clause in unread_clauses
        for value in find_weight_values(clause.text)
        if value.unit and not is_lifting
    }
    figure_count = sum(
        len(find_weight_values(INDEX.sub("", clause.text))) > 0
        for clause in unread_clauses
        if clause.is_report
    )
    has_history = figure_count > 1 or any(
        CUES.find_phrase("history", clause.text) for clause in clauses
    )
    units |= {unit for unit in ("kg", "lb") if any(f"({unit}" in item.text for item in clauses)}
    unit = units.pop() if len(units) == 1 else context.units
    return NoteSubject(is_weigh_in, not has_history, is_lifting, unit)


def names_body_weight(clause: Clause, is_lifting: bool) -> bool:
    if not clause.has_topic("weight") or WEIGHED_OBJECT.search(clause.text):
        return False
    return not is_lifting or bool(CUES.find_phrase("body", clause.text) or LABEL.match(clause.text))


def find_weigh_ins(clause: Clause, label: str, subject: NoteSubject) -> Iterator[WeighIn]:
    """Yield the first value of `clause` that is a body weight. Any later one restates it."""
    text = blank_earlier_values(clause.text)
    values = find_weight_values(text)
    if not values or WEIGHED_OBJECT.search(text):
        return
    is_named = names_body_weight(clause, subject.is_lifting)
    for value, role in zip(values, CUES.list_roles(text, values, label), strict=True):
        if role == "start" and subject.is_first_weigh_in:
            role = "reading"
        if role not in ("reading", "level", None) or is_other_quantity(value, text):
            continue
        weigh_in = WeighIn(value.value, value.unit or subject.unit, clause, is_named)
        if has_evidence(weigh_in, value, role, subject):
            yield weigh_in
            if weigh_in.is_possible:
                return


def is_other_quantity(value: WeightValue, text: str) -> bool:
    if is_signed_or_index(text, value) or RANGE.search(
        text, max(0, value.start - 4), value.end + 4
    ):
        return True
    if ATTRIBUTE.match(text, max(0, value.start - 2)):
        return True
    is_count = value.value < MIN_UNITLESS_VALUE or COUNTED_NOUN.match(text, value.end)
    return not value.unit and bool(is_count)


def has_evidence(
    weigh_in: WeighIn, value: WeightValue, role: str | None, subject: NoteSubject
) -> bool:
    """`role` is "reading" after words such as "it said", and "level" after a bare "at" or "to"."""
    clause = weigh_in.clause
    is_alone = has_only_words(CIRCUMSTANCE.sub("", clause.text), WEIGHT_WORDS)
    is_precise = bool(value.unit) or value.has_fraction
    if not weigh_in.is_possible:
        # The coach offers a fix for a typo such as "weight 814".
        return weigh_in.is_named and is_alone
    has_cue = CUES.find_phrase("weigh_in", f"{clause.text} {clause.date_text}") is not None
    if weigh_in.is_named:
        return is_alone or is_precise or role is not None
    if subject.is_lifting:
        return (
            (is_alone or role == "reading")
            and (has_cue or subject.is_weigh_in)
            and not clause.has_topic("strength")
        )
    if clause.separator == " and " and value.start == 0 and not value.unit:
        return False  # The end of "between 80 and 82"
    if subject.is_weigh_in:
        return is_alone or role is not None or value.is_scale_reading
    if value.has_fraction and has_cue:
        is_alone = is_alone or has_only_words(clause.text.rpartition(":")[2], WEIGHT_WORDS)
    is_usual = USUAL_RANGE_KG[0] <= weigh_in.value_kg <= USUAL_RANGE_KG[1]
    is_stated = (role == "reading" and bool(value.unit)) or (
        (role is not None or value.is_in_stones) and value.is_scale_reading
    )
    return is_stated or (is_alone and is_usual and (is_precise or has_cue))


def choose_current(weigh_ins: list[WeighIn]) -> list[WeighIn]:
    """Return the distinct values, of one date, that have the most evidence of being current."""

    def get_rank(weigh_in: WeighIn) -> tuple[int, ...]:
        clause = weigh_in.clause
        is_current = CUES.find_phrase("current", clause.text) is not None
        mention_count = sum(is_same_weight(weigh_in, other) for other in weigh_ins)
        return (
            weigh_in.is_possible,
            is_current,
            mention_count,
            bool(clause.date_text) and not clause.date_text.startswith("last"),
            weigh_in.is_named,
        )

    if all(SERIES_LABEL.match(item.clause.sentence.text) for item in weigh_ins):
        return weigh_ins[-1:]
    best_rank = max(map(get_rank, weigh_ins))
    chosen: list[WeighIn] = []
    for weigh_in in weigh_ins:
        is_restated = any(is_same_weight(weigh_in, other) for other in chosen)
        if get_rank(weigh_in) == best_rank and not is_restated:
            chosen.append(weigh_in)
    return chosen


def is_same_weight(first: WeighIn, second: WeighIn) -> bool:
    tolerance = 0 if first.unit == second.unit else CONVERSION_TOLERANCE
    return math.isclose(first.value_kg, second.value_kg, rel_tol=tolerance)


def is_own_entry(clause: Clause) -> bool:
    """Tell the entry "Monday: 81" from the comparison in "I was 81 on Monday and I'm 80 today"."""
    is_possessive = clause.date_text.endswith(("'s", "days"))
    return not is_possessive and not re.search(r"\bwas\b", clause.text)


def build_result(
    weigh_in: WeighIn, weigh_ins: list[WeighIn], clauses: list[Clause]
) -> SegmentResult:
    clause = weigh_in.clause
    could_be_load = clause.has_topic("strength")  # "my weight on bench was 80"
    command = LogWeight(
        value=weigh_in.value,
        unit=weigh_in.unit,
        local_date=clause.local_date,
        doubt=Doubt(kind="narrative", text=clause.text) if could_be_load else None,
    )
    related_clauses = [item.clause for item in weigh_ins] + list(filter(is_about_weight, clauses))
    return SegmentResult([command], [*related_clauses, clause])


def is_about_weight(clause: Clause) -> bool:
    """Return whether `clause` only gives a weigh-in's context, such as its goal or its change."""
    roles = CUES.list_roles(clause.text, find_weight_values(clause.text))
    is_context = clause.has_topic("weight") or not {"change", "reference"}.isdisjoint(roles)
    return clause.is_report and is_context and has_only_words(clause.text, WEIGHT_WORDS)
