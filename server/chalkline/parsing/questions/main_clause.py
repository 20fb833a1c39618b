"""Separates a question from the remarks around it: "my mate asked what my bench max is"."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.questions.question import SUBJECT_KINDS, Question, Term
from chalkline.parsing.questions.terms import read_terms

# A remark with one of these may narrow the question: "I was ill in May, how did I sleep?".
QUALIFIER_KINDS = ("period", "selected_days", "condition")

LEADING_REMARK = re.compile(
    r"(?!(?:on|in|at|for|during|while|when|if|after|before|since|apart|except|\w+cluding)\b)"
    r"(?!what|how|which|why).+? (?=(?:what|how|which|why|when (?!i\b))\b)"
)
TRAILING_REMARK = re.compile(
    r" (?:because|cause|cos|cuz|so (?:that )?i|asking"
    r"|(?<!when )(?<!days )i (?:forg[eo]t|can not remember|lost track|feel like|think|swear))\b.*"
)


def read_main_clause(cleaned_text: str, context: ParseContext) -> list[Term]:
    """Return the terms of the question alone, or none if no remark can safely be left out."""
    leading = LEADING_REMARK.match(cleaned_text)
    start = leading.end() if leading else 0
    trailing = TRAILING_REMARK.search(cleaned_text, start)
    end = trailing.start() if trailing else len(cleaned_text)
    remark_terms = read_terms(f"{cleaned_text[:start]} | {cleaned_text[end:]}", context)
    terms = read_terms(cleaned_text[start:end], context)
    question = Question(terms, context)
    is_scoped = question.has("period", "latest", "record", "remaining", "should")
    if Question(remark_terms, context).has(*QUALIFIER_KINDS) and not is_scoped:
        return []
    if question.has(*SUBJECT_KINDS):
        return terms
    # In "I'm about to squat, what did I do last time?", the remark holds the subject.
    return terms + [term for term in remark_terms if term.kind in SUBJECT_KINDS]
