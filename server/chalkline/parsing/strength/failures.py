"""Sets that are marked as failed: "140 x f", "140x1 (miss)", "3x5 at 100, but bailed"."""

import re

FIGURE = r"\d[\d.]*(?: ?(?:kgs?|lbs?|k))?"  # 140kg
NEXT_FIGURE = rf" ?(?:x|for|@) ?{FIGURE}"  # x 1
NOT_BEFORE_PRODUCT = r"(?![\d.]+ ?\w{0,3} ?x)"
SCHEME = rf"\d ?x ?\d\d? (?:at )?{NOT_BEFORE_PRODUCT}"  # 3x5 at
SET = rf"(?<![\w.])(?:{SCHEME})?{FIGURE}(?:{NEXT_FIGURE}){{0,2}}"

# "Fail on the last rep" and "missed my lunch" are not failed sets.
FAILURE_NOUN = r"(?:fail|miss|no lift)\b(?! (?:on|at|the|last|rep))"
PHRASE_END = r"(?= ?(?:$|[,.;)!]))"
FAILURE_VERB = rf"(?:failed|missed|bailed|\[missed\])(?: it| attempt)?{PHRASE_END}"
SEPARATOR = r"[ ,:(x-]{1,4}(?:but |and )?"
FAILURE_MARK = rf" ?x ?f\b|{SEPARATOR}(?:{FAILURE_NOUN}|{FAILURE_VERB})"

FAILED_SET = re.compile(rf"{SET}(?:{FAILURE_MARK})\)?")


def remove_failed_sets(text: str) -> str:
    return FAILED_SET.sub("", text)
