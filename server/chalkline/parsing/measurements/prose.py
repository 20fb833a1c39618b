"""Tells a sentence about an event from a general statement with the same figures."""

import re

from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.text.words import has_past_verb, list_words
from chalkline.parsing.vocabulary import read_words

EVENT_WORDS = read_words("event_words.txt")
CLAUSE_WORD = re.compile(
    r"\b(?:i|you|we|s?he|they|it|is|are|do|does|have|has|get|can|to|that|who|when|if|my|your)\b"
)
MIN_LEAD_IN_WORDS = 4


def find_prose_doubt(clause: Clause) -> Doubt | None:
    """Detect a figure that follows prose with no past tense, date or word such as "now"."""
    lead_in = re.split(r"\d", clause.text)[0].rpartition(":")[2]
    is_prose = len(list_words(lead_in)) >= MIN_LEAD_IN_WORDS and CLAUSE_WORD.search(lead_in)
    if not is_prose or clause.date_text:
        return None
    text = clause.sentence.text.rpartition(clause.text)[0] + clause.text
    is_event = has_past_verb(text) or not EVENT_WORDS.isdisjoint(list_words(text))
    return None if is_event else Doubt(kind="narrative", text=clause.text)
