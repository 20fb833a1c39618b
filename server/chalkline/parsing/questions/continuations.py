"""Questions that only make sense after another: "and last week?", "what about squats?"."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.questions import cues
from chalkline.parsing.questions.lexicon import clean_text
from chalkline.parsing.questions.question import (
    MEASURE_KINDS,
    OPTIONAL_KINDS,
    SUBJECT_KINDS,
    Question,
    Term,
)
from chalkline.parsing.questions.terms import read_terms
from chalkline.parsing.text.normalize import normalize_text

# A new term replaces the earlier question's terms of the same group.
KIND_GROUPS = (
    {"period", "day_part", "all_time", "recent"},
    {"selected_days"},
    {"preceding"},
    {"unit"},
    {*SUBJECT_KINDS, "weight", "meal_time"},
)
OPENING = re.compile(r"(?:and|what about|how about|in(?= \w+$))\b")
DATE_REQUEST = re.compile(r"(?:and )?when was (?:that|it)")
PRONOUN = re.compile(r"\b(?:it|that)\b")


def is_continuation(cleaned_text: str, terms: list[Term]) -> bool:
    if DATE_REQUEST.fullmatch(cleaned_text):
        return True
    kinds = {term.kind for term in terms} - OPTIONAL_KINDS
    return bool(OPENING.match(cleaned_text) and kinds and kinds <= set().union(*KIND_GROUPS))


def merge_with_previous(terms: list[Term], context: ParseContext) -> list[Term]:
    """Return `terms` with the rest of the question that they continue, or none if there is none."""
    merged = merge_terms([], terms, skipped_kinds=OPTIONAL_KINDS)
    for text in map(normalize_text, context.list_previous_texts()):
        cleaned_text = clean_text(text[: cues.MAX_SENTENCE_LENGTH], context)
        earlier_terms = read_terms(cleaned_text, context)
        if is_continuation(cleaned_text, earlier_terms):
            merged = merge_terms(merged, earlier_terms, skipped_kinds=OPTIONAL_KINDS)
            continue
        question = Question(earlier_terms, context)
        if question.has("chart") and needs_subject(cleaned_text, question):
            continue
        is_query = cues.is_asked(text, cleaned_text) or cues.is_keyword_query(
            cleaned_text, question
        )
        # A forecast has no version for "and last week?".
        is_query &= not (question.has("future") and Question(terms, context).has("period"))
        return merge_terms(merged, earlier_terms, skipped_kinds=frozenset()) if is_query else []
    return []


def resolve_pronoun(cleaned_text: str, terms: list[Term], context: ParseContext) -> list[Term]:
    """Add the subject of "chart it" and of "how does that compare to last time?" to `terms`."""
    question = Question(terms, context)
    if not needs_subject(cleaned_text, question):
        return terms
    if question.has("chart", "dashboard"):
        kinds = (*SUBJECT_KINDS, *MEASURE_KINDS)
        return terms + [term for term in merge_with_previous([], context) if term.kind in kinds]
    if question.has("compare") and context.last_exercise:
        return [*terms, Term("exercise", context.last_exercise)]
    return terms


def needs_subject(cleaned_text: str, question: Question) -> bool:
    return bool(PRONOUN.search(cleaned_text)) and not question.has(*SUBJECT_KINDS, *MEASURE_KINDS)


def merge_terms(
    newer_terms: list[Term], earlier_terms: list[Term], skipped_kinds: frozenset[str]
) -> list[Term]:
    newer_kinds = {term.kind for term in newer_terms}
    skipped_kinds = skipped_kinds.union(*(group for group in KIND_GROUPS if group & newer_kinds))
    return newer_terms + [term for term in earlier_terms if term.kind not in skipped_kinds]
