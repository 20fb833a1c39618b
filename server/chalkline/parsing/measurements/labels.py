"""Labels that are a clause of their own: "Start weight - 84", "Nap 2 | 14:00-14:20"."""

import re
from collections import defaultdict
from itertools import pairwise

from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import list_words

INDEX = re.compile(r"\b(nap|core|day|week|night|run|ride|session) #?\d\d?(?=$|:(?!\d)| \()")
LABEL_SEPARATOR = re.compile(r"[-|]|\.\.")
MAX_LABEL_WORDS = 5


def find_labels(clauses: list[Clause]) -> dict[Clause, str]:
    """Return the label of each clause, with a closing ": ". Most clauses have an empty one."""
    labels: dict[Clause, str] = defaultdict(str)
    for previous, clause in pairwise(clauses):
        text = labels[previous] + INDEX.sub(r"\1", previous.text).rstrip(":")
        is_value_line = clause.line_index != previous.line_index and has_digit(clause.text[:1])
        is_short = len(list_words(text)) <= MAX_LABEL_WORDS and not has_digit(text)
        if is_short and (is_value_line or LABEL_SEPARATOR.search(clause.separator)):
            labels[clause] = f"{text}: "
    return labels
