"""Exclusions that a command can express. Any other stays in the text, and is declined."""

import re
from datetime import date

from chalkline.parsing.questions.periods import PeriodMention, extract_periods
from chalkline.parsing.questions.question import Term
from chalkline.parsing.temporal.calendar import ONE_DAY

COMPLEMENTS_BY_NOUN = {
    "weekend": Term("selected_days", "weekdays"),
    "weekday": Term("selected_days", "weekends"),
    "rest day": Term("selected_days", "training_days"),
    "training day": Term("selected_days", "rest_days"),
    **dict.fromkeys(("cardio", "running", "run"), Term("no_cardio")),
}
EXCLUSION = (
    r"\b(?:exclud(?:e|ing)|except(?: for| on)?|not (?:count|includ)ing|ignoring|without|minus"
    r"|apart from|other than|leaving out) (?:the |my )?"
)
# "Days without cardio" include rest days, so they are not the days with lifting.
EXCLUDED_NOUN = re.compile(
    rf"(?!without (?:my )?(?:cardio|run)){EXCLUSION}({'|'.join(COMPLEMENTS_BY_NOUN)})s?\b"
)
EXCLUDED_TODAY = re.compile(rf"{EXCLUSION}today\b")


def extract_complements(text: str) -> tuple[list[Term], str]:
    """Read "except weekends" as weekdays, and "not counting cardio" as lifting."""
    terms = [COMPLEMENTS_BY_NOUN[match[1]] for match in EXCLUDED_NOUN.finditer(text)]
    return terms, EXCLUDED_NOUN.sub(" | ", text)


def extract_included_periods(text: str, today: date) -> tuple[list[Term], str]:
    """Like `extract_periods`, but "excluding today" ends each period yesterday at the latest."""
    if not EXCLUDED_TODAY.search(text):
        return extract_periods(text, today)
    terms, remainder = extract_periods(EXCLUDED_TODAY.sub(" | ", text), today)
    terms = terms or [Term("period", PeriodMention(None, today))]
    return [exclude_today(term, today) for term in terms], remainder


def exclude_today(term: Term, today: date) -> Term:
    if term.kind != "period" or term.value.end < today:
        return term
    if term.value.start and term.value.start >= today:
        return Term("unsupported")
    return Term("period", PeriodMention(term.value.start, today - ONE_DAY))
