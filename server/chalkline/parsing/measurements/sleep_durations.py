"""Stated amounts of sleep: "7 hours", "8h10", "slept 7", "a 20 minute nap"."""

import re
from collections.abc import Container, Iterator
from dataclasses import dataclass, replace
from itertools import zip_longest

from chalkline.core.units import MINUTES_PER_HOUR, SECONDS_PER_HOUR
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.measurements.boundaries import PLURAL_NOUN
from chalkline.parsing.measurements.figure_cues import HEDGES, FigureCues
from chalkline.parsing.measurements.labels import find_labels
from chalkline.parsing.measurements.sleep_ranges import CONTINENTAL_RANGE, RANGE_GAP, SLEEP_WORDS
from chalkline.parsing.temporal.dates import is_last_night
from chalkline.parsing.temporal.durations import find_durations
from chalkline.parsing.text.numbers import NUMBER, has_digit, parse_number
from chalkline.parsing.text.rewriting import apply_rewrites, load_rewrites
from chalkline.parsing.text.words import has_only_words

CUES = FigureCues("sleep_duration_cues.toml")
ESTIMATE = re.compile(
    rf"(?<![\d:.])({NUMBER})(?: ?[-/] ?| to | or )({NUMBER})(?= ?(?:hours|hrs|h|min\w*)\b)"
)
REWRITES = load_rewrites("measurements", "sleep_durations")
AMOUNT_LABEL = r"(?:(?:slept|sleep|nap|napped|total|duration|hours|hrs)[ :=~)-]*|^)"
FILLERS = rf"(?:(?:{'|'.join(HEDGES)}|for|got|another) )*"
HOURS = r"(?P<hours>\d\d?(?:[.,]\d\d?)?)(?::(?P<minutes>\d\d))?(?:ish)?(?![\w/%]|[.:,]\d)"
OTHER_UNIT = rf" ?(?:[ap]\.?m|out of|x|o'clock|{PLURAL_NOUN})\b"
RANGE_END = rf"{RANGE_GAP.pattern}(?:\d|noon|mid)"
BARE_HOURS = re.compile(f"{AMOUNT_LABEL}{FILLERS}{HOURS}(?!{OTHER_UNIT}|{RANGE_END})")
COUNT_BEFORE = re.compile(
    r"(?<![\w.:/])(?<!nap )([2-6]) ?(?:x ?|(?:naps|sessions|blocks|lots|chunks) of | )$"
)
AMOUNT_NAME = re.compile("sle|nap")
OBTAINED_HOURS = re.compile(
    r"\b(?:got|had|managed|on) \D{0,20}[\d.]+ ?h[a-z]*(?:$| ?\d| in\b| straight)"
)
USUAL_NIGHT_HOURS = (3, 13)
MAX_CLOCK_FORMAT_HOURS = 16
MIN_NAP_MINUTES = 5


@dataclass(frozen=True)
class SleepAmount:
    """`role` is from sleep_duration_cues.toml."""

    hours: float
    role: str | None
    clause: Clause


def find_unnamed_nights(clauses: list[Clause], *, has_other_entries: bool) -> Iterator[SleepAmount]:
    """Yield each night's worth of hours that stands alone, such as "8h10" or "got 7 hours"."""
    for clause in clauses:
        is_own_entry = clause.separator == "\n" and (clause.line_index == 0 or has_other_entries)
        is_alone = is_own_entry and has_only_words(clause.text, SLEEP_WORDS)
        is_dated = is_last_night(clause.date_text) and states_hours(clause.text)
        if clause.is_report and (is_alone or is_dated or CUES.has_phrase("rest", clause.text)):
            yield from filter(is_usual_night, find_amounts(clause))


def states_hours(text: str) -> bool:
    """Return whether the hours in `text` are of no named activity, as in "I only got 5 hours"."""
    return has_only_words(text, SLEEP_WORDS) or OBTAINED_HOURS.search(text) is not None


def is_usual_night(amount: SleepAmount) -> bool:
    return (
        amount.role != "unrelated" and USUAL_NIGHT_HOURS[0] <= amount.hours <= USUAL_NIGHT_HOURS[1]
    )


def collect_amounts(
    clauses: list[Clause], range_clauses: Container[Clause]
) -> Iterator[SleepAmount]:
    """Yield the amounts of sleep in `clauses`, of which at least one is about sleep."""
    head = next(clause for clause in clauses if clause.has_topic("sleep"))
    labels = find_labels(clauses)
    previous = None
    for clause, next_clause in zip_longest(clauses, clauses[1:]):
        head = clause if clause.has_topic("sleep") else head
        is_terse = has_only_words(clause.text, SLEEP_WORDS)
        is_direct = clause is head or (is_terse and head is previous)
        amounts = list(find_amounts(clause, labels[clause])) if clause.is_report else []
        for amount in amounts:
            if role := resolve_role(amount, head, is_direct=is_direct):
                yield replace(amount, role=role)
        is_label = bool(labels[next_clause])  # "nap 2 | 14:00-14:20"
        is_taken = bool(amounts) or clause in range_clauses or is_label
        awaits_amount = AMOUNT_NAME.search(head.text) and (
            clause is head or not has_digit(head.text)
        )
        if clause.is_report and is_direct and awaits_amount and not is_taken:
            yield from find_bare_amounts(clause, is_nap=is_about_nap(head))
        previous = clause


def is_about_nap(clause: Clause) -> bool:
    return any(topic.name == "nap" for topic in clause.topics)


def resolve_role(amount: SleepAmount, head: Clause, *, is_direct: bool) -> str | None:
    """Return what `amount` measures, if it is sleep. `head` is the last clause about sleep.

    `is_direct` means that `amount` is in `head`, or stands alone directly after it.
    """
    text = amount.clause.text
    is_terse = has_only_words(text, SLEEP_WORDS)
    if amount.role == "total":
        return "total" if is_direct or is_terse or is_usual_night(amount) else None
    if amount.role is not None:
        return None if amount.role == "unrelated" else amount.role
    is_list_item = is_terse and amount.clause.line_index != head.line_index
    is_earlier = amount.clause.local_date < head.local_date
    if is_earlier and not (is_list_item or is_last_night(amount.clause.date_text)):
        return None
    if is_about_nap(head) and (is_direct or is_terse):
        return "nap"
    is_obtained = states_hours(text) or CUES.has_phrase("rest", text)
    is_short_night = is_direct and is_terse and amount.hours >= 1
    return "asleep" if is_short_night or (is_usual_night(amount) and is_obtained) else None


def find_amounts(clause: Clause, label: str = "") -> Iterator[SleepAmount]:
    """Yield the durations with a unit in `clause`, whatever they measure."""
    text = apply_rewrites(CONTINENTAL_RANGE.sub("", clause.text), REWRITES)
    text = ESTIMATE.sub(replace_estimate, text)
    durations = [] if CUES.has_phrase("several_nights", text) else find_durations(text)
    for duration, role in zip(durations, CUES.list_roles(text, durations, label), strict=True):
        count = COUNT_BEFORE.search(text, max(0, duration.start - 20), duration.start)
        repeat_count = int(count[1]) if count else 1
        yield SleepAmount(duration.seconds / SECONDS_PER_HOUR * repeat_count, role, clause)


def replace_estimate(match: re.Match[str]) -> str:
    return str((float(match[1]) + float(match[2])) / 2)


def find_bare_amounts(clause: Clause, *, is_nap: bool) -> Iterator[SleepAmount]:
    """Yield the amount of "slept 7", "sleep: 6:30" or "nap 20"."""
    if match := BARE_HOURS.search(apply_rewrites(clause.text, REWRITES)):
        value = parse_number(match["hours"]) + int(match["minutes"] or 0) / MINUTES_PER_HOUR
        hours = value / MINUTES_PER_HOUR if is_nap and value >= MIN_NAP_MINUTES else value
        is_bedtime = match["minutes"] and hours > MAX_CLOCK_FORMAT_HOURS  # "sleep: 23:30"
        if not is_bedtime:
            yield SleepAmount(hours, "nap" if is_nap else "asleep", clause)
