"""Tells a sentence about an event from a general statement with the same figures."""

import re

from chalkline.parsing.clauses.cue_phrases import read_phrase_sets
from chalkline.parsing.clauses.tense import REPORT_VERBS, is_past_tense
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.text.words import PAST_VERB, list_words

PHRASES = read_phrase_sets("prose_phrases.toml")
PARENTHESES = re.compile(r"\([^()]*\)?")
OPENING_VERB = re.compile(rf"(?:then |just )?(?:{PAST_VERB}|ground|gave|put)")
MIN_LEAD_IN_WORDS = 4


def find_prose_doubt(clause: Clause) -> Doubt | None:
    """Detect a figure in prose that has no past verb and no date."""
    if is_event(clause) or not is_statement(clause.text):
        return None
    return Doubt(kind="narrative", text=clause.text)


def is_event(clause: Clause) -> bool:
    text = clause.sentence.text.rpartition(clause.text)[0] + clause.text
    has_verb = not REPORT_VERBS.isdisjoint(list_words(text)) or OPENING_VERB.match(text)
    return bool(clause.date_text or has_verb) or is_past_tense(text)


def is_statement(text: str) -> bool:
    before_figure = re.split(r"\d", PARENTHESES.sub("", text))[0]
    lead_in = before_figure.rpartition(":")[2]
    if len(list_words(lead_in)) >= MIN_LEAD_IN_WORDS and PHRASES["function_word"].search(lead_in):
        return True
    return bool(
        PHRASES["present_verb"].search(lead_in) or PHRASES["figure_as_subject"].search(text)
    )
