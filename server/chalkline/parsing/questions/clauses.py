"""Sentences that hold more than one question, or a question and a remark."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.questions.cues import STATISTIC_OPENING
from chalkline.parsing.questions.lexicon import clean_text
from chalkline.parsing.questions.question import MEASURE_KINDS, SUBJECT_KINDS, Question, Term
from chalkline.parsing.questions.terms import read_terms

LEADING_REMARK = re.compile(r"(?!what|how|which|why).+? (?=(?:what|how|which|why|when (?!i\b))\b)")
TRAILING_REMARK = re.compile(
    r" (?:because|cause|cos|cuz|so (?:that )?i|asking"
    r"|(?<!when )(?<!days )i (?:forg[eo]t|can not remember|lost track|feel like|think|swear))\b.*"
)
RESTRICTION = re.compile(
    r"^(?:on|in|at|for|with|during|while|when|if|after|before|since|using)\b"
    r"|\b(?:only|without|except|apart|aside|besides|minus|other than|assuming|leav\w+ out"
    r"|(?:ignor|count|includ|exclud)(?:e|ing)?)\b"
)
BACK_REFERENCE = re.compile(r"\b(?:then|there)$")
# Without a digit, the first sentence holds no set to log.
REMARK_THEN_QUESTION = re.compile(r"(?P<remark>[^\d.!?]+)[.!] (?P<question>[^\d.!?]+)\??")


def read_independent_clauses(cleaned_text: str, context: ParseContext) -> list[list[Term]]:
    """Return the terms of both sides of "weight today and average sleep".

    Return none for "average calories and protein today", whose subjects share their qualifiers.
    """
    first_text, _, second_text = cleaned_text.rpartition(" and ")
    if not first_text:
        return []
    first_terms, second_terms = read_terms(first_text, context), read_terms(second_text, context)
    first, second = Question(first_terms, context), Question(second_terms, context)
    if not all(clause.has(*SUBJECT_KINDS, *MEASURE_KINDS) for clause in (first, second)):
        return []
    if first.has("period") and second.has("period") and not first.has("compare"):
        return [first_terms, second_terms]
    if not STATISTIC_OPENING.match(second_text) or first.has("chart", "compare", "pattern"):
        return []
    return [first_terms + [term for term in second_terms if term.kind == "period"], second_terms]


def read_main_clause(cleaned_text: str, context: ParseContext) -> list[Term]:
    """Return the terms of the question in "my mate asked what my bench max is".

    Return none if there is no remark, or if it may narrow the question.
    """
    leading = LEADING_REMARK.match(cleaned_text)
    start = leading.end() if leading else 0
    trailing = TRAILING_REMARK.search(cleaned_text, start)
    end = trailing.start() if trailing else len(cleaned_text)
    main_text = cleaned_text[start:end]
    remark_text = f"{cleaned_text[:start]} | {cleaned_text[end:]}"
    if (
        main_text == cleaned_text
        or RESTRICTION.search(remark_text)
        or BACK_REFERENCE.search(main_text)
    ):
        return []
    terms, remark_terms = read_terms(main_text, context), read_terms(remark_text, context)
    question, remark = Question(terms, context), Question(remark_terms, context)
    if is_narrowed_by(question, remark):
        return []
    if question.has(*SUBJECT_KINDS, "workout", "volume"):
        return terms
    # In "I'm about to squat, what did I do last time?", the remark holds the subject.
    return terms + [term for term in remark_terms if term.kind in SUBJECT_KINDS]


def read_joined_sentences(text: str, context: ParseContext) -> list[Term]:
    """Return the terms of "Squats today. How heavy?", whose only subject is in the remark."""
    if not (match := REMARK_THEN_QUESTION.fullmatch(text)):
        return []
    remark_terms, terms = (
        read_terms(clean_text(sentence, context), context) for sentence in match.groups()
    )
    subject_kinds = {term.kind for term in remark_terms}.intersection(SUBJECT_KINDS)
    question = Question(terms, context)
    needs_subject = question.has("why", "weight", "how_much") and not question.has(*SUBJECT_KINDS)
    return remark_terms + terms if needs_subject and subject_kinds == {"exercise"} else []


def is_narrowed_by(question: Question, remark: Question) -> bool:
    """Return true for "I was ill in May, how did I sleep?"."""
    # "No squats today, what should I lift?"
    rules_out_lift = remark.has("negation", "missed") and remark.has("exercise", "muscle")
    if remark.has("selected_days") or (rules_out_lift and question.has("lift", "workout")):
        return True
    if question.has("period", "latest", "remaining", "should"):
        return False
    has_past_period = any(item.end < question.context.today for item in remark.get_values("period"))
    return has_past_period or (remark.has("period", "condition") and not question.has("record"))
