"""The numbers in a question, each with its unit and comparator: "over 2,500", "8+ hours"."""

import re
from dataclasses import dataclass

from chalkline.parsing.commands.questions import Comparator
from chalkline.parsing.questions.lexicon import TERMS_BY_PHRASE
from chalkline.parsing.questions.question import Term
from chalkline.parsing.text.numbers import NUMBER

MAX_COUNT = 366

PREFIXES: dict[Comparator, str] = {
    "at_least": "at least|no less than|(?:a )?minimum(?: of)?",
    "at_most": "at most|no more than|not more than|up to|(?:a )?maximum of|a max of",
    "above": "over|above|past|exceed(?:ed)?|(?:more|greater|higher|longer|further|heavier) than",
    "below": "under|below|(?:less|fewer|lower|shorter|lighter) than|sub",
}
SUFFIXES: dict[Comparator, str] = {
    "at_least": r"\+|plus|or (?:more|above|over|higher|better|heavier|longer)|minimum",
    "at_most": "or (?:less|below|under|lower|fewer|worse)",
}
UNITS = {"k": "k", "g": "g", "grams": "g", "min": "min", "x": "", "/10": ""} | {
    phrase: terms[0].value for phrase, terms in TERMS_BY_PHRASE.items() if terms[0].kind == "unit"
}
SUFFIX = "|".join(SUFFIXES.values())
QUANTITY = re.compile(
    rf"(?<![\w.])(?:(?P<prefix>{'|'.join(PREFIXES.values())}) )?(?P<value>{NUMBER})(?P<plus>\+)?"
    rf"(?: ?(?P<unit>{'|'.join(UNITS)}))?"
    rf"(?:(?P<noun> [a-z]+)?? ?(?P<suffix>{SUFFIX}))?(?![\w.:/])"
)
COUNTED_NOUN = re.compile(rf"(?: ?(?:{SUFFIX}))? (?:time|day|night|session|workout|meal)s\b")
REP_COUNT = re.compile(
    r"\b(\d+) ?(?:reps?|(rm))\b|\b(?:sets? of|for|best|heaviest) (\d\d?)(?= *(?:$|\||on\b|in\b))"
)
SUPERLATIVE = "best|worst|heaviest|lightest|highest|lowest|longest|shortest|biggest|fastest"
ITEM_COUNT = re.compile(
    rf"\b(last|latest|first|top|previous|recent|{SUPERLATIVE}) (\d\d?)\b(?! ?(?:k|mi|rep))"
)
LEADING_ITEM_COUNT = re.compile(rf"\b(\d\d?) ({SUPERLATIVE})\b")
SET_SCHEME = re.compile(r"\b\d\d?x\d\d?\b")
SESSIONS_AGO = re.compile(r"\b(\d) (?:sessions|workouts) (?:ago|back)\b")


@dataclass(frozen=True)
class Quantity:
    """The unit `k` is ambiguous: kilometres in "5k run", a thousand in "10k steps".

    `is_count` is set for a number of occasions, which is no value of a metric: "3 times", "4 days".
    """

    value: float
    unit: str
    comparator: Comparator | None
    is_count: bool = False

    def resolve_for(self, metric_key: str) -> tuple[float, str]:
        """Return the value and unit that this means for `metric_key`."""
        if self.unit != "k":
            return self.value, self.unit
        if metric_key.startswith(("e1rm", "top_load", "weight")):
            return self.value, "kg"
        return (self.value, "km") if "distance" in metric_key else (self.value * 1000, "")


def extract_quantities(text: str) -> tuple[list[Term], str]:
    """Return a term for each number in `text`, and the text that remains."""
    terms = [Term("set_scheme", scheme) for scheme in SET_SCHEME.findall(text)]
    text = SET_SCHEME.sub(" | ", text)
    terms += [Term("rep_count", int(match[1] or match[3])) for match in REP_COUNT.finditer(text)]
    text = REP_COUNT.sub(lambda match: " | max " if match[2] else " | ", text)
    text = SESSIONS_AGO.sub(r"last \1 sessions", LEADING_ITEM_COUNT.sub(r"\2 \1", text))
    terms += [Term("item_count", int(match[2])) for match in ITEM_COUNT.finditer(text)]
    text = ITEM_COUNT.sub(r"\1 |", text)
    terms += [Term("quantity", read_quantity(match)) for match in QUANTITY.finditer(text)]
    return terms, QUANTITY.sub(lambda match: f" | {match['noun'] or ''} ", text)


def read_quantity(match: re.Match[str]) -> Quantity:
    comparator = find_comparator(PREFIXES, match["prefix"]) or find_comparator(
        SUFFIXES, match["plus"] or match["suffix"]
    )
    unit = UNITS.get(match["unit"], "")
    value = float(match["value"])
    # In "how many 3,000 days?", the number describes the days.
    is_count = value <= MAX_COUNT and bool(COUNTED_NOUN.match(match.string, match.end("value")))
    return Quantity(value, unit, comparator, is_count)


def find_comparator(patterns: dict[Comparator, str], text: str | None) -> Comparator | None:
    return next((name for name, item in patterns.items() if re.fullmatch(item, text or "")), None)
