"""The metric that a reminder's text or condition is about."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.questions.terms import read_terms

# Tasks that imply a metric without naming it.
TASK_PATTERNS = {
    "weight": r"weigh(?:ed|ing|t)?|scales?",
    "sleep_hours": r"bed(?:time)?|wind down|lights out",
    "cardio_days": r"cardio|run(?:ning)?|jog(?:ged)?|swim|cycled?",
    "training_days": r"train(?:ed|ing)?|work(?:ed)? ?outs?|gym|lift(?:ed)?|exercised?",
    "kcal": r"eat(?:en)?|food|meals?|breakfast|lunch|dinner|macros",
}


def find_metric_key(text: str, context: ParseContext) -> str | None:
    terms = read_terms(re.sub(r"[^a-z]+", " ", text), context)
    named_keys = [term.value for term in terms if term.kind == "metric"]
    implied_keys = [
        key for key, pattern in TASK_PATTERNS.items() if re.search(rf"\b(?:{pattern})\b", text)
    ]
    exercise_keys = ["training_days" for term in terms if term.kind == "exercise"]
    return next(iter(named_keys + implied_keys + exercise_keys), None)
