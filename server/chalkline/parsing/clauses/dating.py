"""Gives each clause its date, and removes the date's words from its text."""

import re
from datetime import date
from itertools import groupby

from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.temporal.dates import DateMatch, find_dates
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.phrases import remove_span

# In "sore from yesterday" and "last night's leftovers", the date is not the entry's.
REFERENCE_BEFORE = re.compile(
    r"\b(?:from(?: lunch| dinner)?|after|as|like|until|till|before|by|despite|of) $"
)
SOURCE_BEFORE = re.compile(r"(?:^|\b(?:workout|session|log|numbers|notes|lifts|this|run) )from $")
REFERENCE_AFTER = re.compile(r" leftover")
NIGHT = re.compile(r"\b(?:sle[ep]+t?|asleep|bed|woke|kip)\b|^(?:\w+ ){0,3}[\d.]+ ?h\w*$")
AFTERTHOUGHT = re.compile(r"(?:(?:all |oh )?(?:that|this|it|these|those) (?:was|were)(?: all)?)?")
LOOKBEHIND_LENGTH = 20


def assign_dates(clauses: list[Clause], today: date) -> None:
    """Date `clauses`. A date holds until the next, and the first covers its whole sentence."""
    current_date = today
    for _, group in groupby(clauses, key=lambda clause: id(clause.sentence)):
        sentence = list(group)
        dates = [extract_date(clause, today) for clause in sentence]
        first_date = next(filter(None, dates), None)
        if first_date and not is_remark(sentence[dates.index(first_date)]):
            current_date = first_date
        for clause, stated_date in zip(sentence, dates, strict=True):
            clause.local_date = current_date = stated_date or current_date
        if any(
            clause.date_text.startswith("last ni") and clause.text[-1:] != ":"
            for clause in sentence
        ):
            current_date = today if any(has_digit(item.text) for item in sentence) else current_date
    apply_afterthought(clauses)


def extract_date(clause: Clause, today: date) -> date | None:
    if clause.modality not in ("report", "negation"):
        return None
    matches = find_dates(clause.text, today)
    own_matches = [match for match in matches if not is_reference(clause.text, match)]
    if own_matches:
        clause.date_text = clause.text[own_matches[-1].start : own_matches[-1].end]
    starts_clause = bool(own_matches) and own_matches[0].start == 0
    for match in reversed(matches):
        clause.text = remove_span(clause.text, match.start, match.end).lstrip(": ")
    if not own_matches or not (clause.is_report or starts_clause or "missed" in clause.text):
        return None
    # Sleep belongs to the wake date.
    is_sleep = clause.date_text.startswith("last ni") and NIGHT.search(clause.text)
    return today if is_sleep else own_matches[-1].value


def is_reference(text: str, match: DateMatch) -> bool:
    before = text[max(0, match.start - LOOKBEHIND_LENGTH) : match.start]
    if REFERENCE_BEFORE.search(before) and not SOURCE_BEFORE.search(before):
        return True
    return REFERENCE_AFTER.match(text, match.end) is not None


def is_remark(clause: Clause) -> bool:
    """Return whether `clause` describes another day: "ran 5k, yesterday was a rest day"."""
    return clause.text.startswith("was ") or "but" in clause.separator


def apply_afterthought(clauses: list[Clause]) -> None:
    """Apply a closing "that was yesterday" to a note with no other date."""
    dated_clauses = [clause for clause in clauses if clause.date_text]
    if dated_clauses and dated_clauses == clauses[-1:] and AFTERTHOUGHT.fullmatch(clauses[-1].text):
        for clause in clauses:
            clause.local_date = clauses[-1].local_date
