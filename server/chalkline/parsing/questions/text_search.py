"""Questions that search for words: 'when did I write "felt strong"?'."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.questions.lexicon import clean_text
from chalkline.parsing.questions.periods import extract_periods
from chalkline.parsing.questions.question import Term
from chalkline.parsing.questions.terms import read_terms
from chalkline.parsing.text.phrases import remove_span

QUOTED_TEXT = re.compile(r'"([^"]+)"')
REPORTED_TEXT = re.compile(
    r"\b(?:mention(?:s|ed|ing)?|(?:workouts|sessions|entries) with"
    r"|notes? (?:about|with|saying|containing|that say)"
    r"|(?:write|wrote|noted?|say|said)(?: about| that)?|search(?: my \w+)?(?: for)?)"
    r" (?:my )?([^|\s][^|]*?)(?: in my (?:notes|log\w*))?(?=(?: in| on| from)? *\||[.?!]*$)"
)


def read_text_search(text: str, context: ParseContext) -> list[Term]:
    """Return the `search_text` term of `text` with the terms around it, or none without one."""
    periods, text = extract_periods(text, context.today)
    match = QUOTED_TEXT.search(text) or REPORTED_TEXT.search(text)
    if match is None:
        return []
    remainder = clean_text(remove_span(text, *match.span()), context)
    return [*periods, Term("search_text", match[1].strip(" '")), *read_terms(remainder, context)]
