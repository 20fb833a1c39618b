"""Text preparation for the keyword rules of conversation and memory."""

import re

NEGATION_PATTERN = re.compile(r"\b(no|not|never|without|didnt|dont|doesnt|wasnt)( \w+){0,2} $")


def simplify_text(text: str) -> str:
    """Return the lowercase words of `text`, without apostrophes or punctuation."""
    return " ".join(re.findall(r"\w+", re.sub(r"['’]", "", text.lower())))


def has_affirmed_match(pattern: re.Pattern[str], phrase: str) -> bool:
    """Return whether `pattern` matches somewhere in `phrase` with no negation just before it."""
    return any(
        not NEGATION_PATTERN.search(phrase, max(match.start() - 40, 0), match.start())
        for match in pattern.finditer(phrase)
    )
