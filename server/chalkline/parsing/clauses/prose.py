"""Tells a sentence about an event from a general statement with the same figures."""

import re

from chalkline.parsing.clauses.tense import REPORT_VERBS, is_past_tense
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.exercises.names import TOKENIZER
from chalkline.parsing.text.english import is_third_person_verb
from chalkline.parsing.text.words import PAST_VERB, list_words

PARENTHESES = re.compile(r"\([^()]*\)?")
FIRST_FIGURE = re.compile(r"(?<!week )(?<!phase )\d")
# A log entry has no verb, or a past one. These are the signs of any other kind of sentence.
FUNCTION_WORD = re.compile(
    r"\b(?:i|you|we|they|it|is|are|do|does|have|has|get|can|that|who|when|your"
    r"|(?<!up )(?<!down )to(?! \w+ $))\b"
)
GERUND = r"(?!morning|evening|\w+thing|(?:walk|stand|ly|alternat|work)ing [a-z])[a-z]{2,}ing\b"
PRESENT_VERB = re.compile(
    rf"\b(?:are|means|seems|sounds|makes|takes|gives|puts|beats|gets|goes|(?:about|on|at) {GERUND}"
    r"|(?:thought|idea|prospect|fear|habit) of|i (?:figure|believe|know|love|hate|like|prefer))\b"
    r"|\bi'?m (?:so |really )?(?:nervous|excited|scared|worried|dreading|\w+ing (?:up )?to)"
    r"|^(?:a|an|any\w*) .* is\b"
)
FIGURE_AS_SUBJECT = re.compile(
    r"(?:\w+ly )?(?:an? |[a-z]+ing )?\d\S*(?: \w+){1,3} "
    r"(?:is|are|has|does|makes|helps|takes|seems|sounds) "
    r"(?!done|in\b|all\b|complete|(?:an? |my )?(?:new|p[br]|personal))|it'?s an? (?:[a-z]+ )?\d"
)
OPENING_VERB = re.compile(rf"(?:then |just )?(?:{PAST_VERB}|ground|gave|put)")
VERB_POSITION = re.compile(r"(?<=\w )([a-z]+[^s]s) (?:an?|the|me|you|of|to|with an?)\b")
MIN_LEAD_IN_WORDS = 4


def find_prose_doubt(clause: Clause) -> Doubt | None:
    """Detect a figure in prose that has no past verb and no date."""
    text = clause.sentence.text.rpartition(clause.text)[0] + clause.text
    has_verb = not REPORT_VERBS.isdisjoint(list_words(text)) or OPENING_VERB.match(text)
    if clause.date_text or has_verb or is_past_tense(text):
        return None
    lead_in = FIRST_FIGURE.split(PARENTHESES.sub("", clause.text))[0].rpartition(":")[2]
    is_long = len(list_words(lead_in)) >= MIN_LEAD_IN_WORDS
    is_prose = (
        PRESENT_VERB.search(lead_in)
        or (is_long and FUNCTION_WORD.search(lead_in))
        or has_third_person_verb(lead_in)
        or FIGURE_AS_SUBJECT.match(clause.text)
    )
    return Doubt(kind="narrative", text=clause.text) if is_prose else None


def has_third_person_verb(text: str) -> bool:
    words = VERB_POSITION.findall(text)
    return any(word not in TOKENIZER and is_third_person_verb(word) for word in words)
