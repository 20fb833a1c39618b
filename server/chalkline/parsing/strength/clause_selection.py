"""Tells the clauses that give an exercise's sets from remarks that merely contain numbers."""

import re

from chalkline.parsing.clauses.types import Clause, Segment
from chalkline.parsing.exercises.names import MODIFIERS
from chalkline.parsing.strength.commentary import blank_asides
from chalkline.parsing.strength.notation import SET_WORDS, has_complete_set, has_set_notation
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import is_unknown_word, list_words

FIGURE_WITH_UNIT = re.compile(r"\d ?(?:kgs?|lbs?|kilos|pounds|plates?|s|secs?|rm|rir)\b|rpe|@")
LEADING_FIGURE = re.compile(r"(?:x ?)?\d")
LIST_ITEM = re.compile(r"\d+ (\w+)")
FIRST_WORD = re.compile(r"[a-z]{3,}(?= )")
NUMBERED_SET = re.compile(r"(?:set|round) \d\d?: \d")
MAX_EXTRA_WORDS = 5


def select_set_clauses(segment: Segment) -> list[Clause]:
    selected: list[Clause] = []
    has_figures = False
    previous = None
    for clause in segment.reports:
        continued = previous if selected and selected[-1] is previous else None
        if clause is segment.head or gives_sets(clause, segment.head, has_figures, continued):
            selected.append(clause)
            has_figures = has_figures or has_digit(clause.text)
        previous = clause
    return selected


def gives_sets(clause: Clause, head: Clause, has_figures: bool, continued: Clause | None) -> bool:
    """`continued` is the clause just before `clause`, if that one was selected."""
    text = blank_asides(clause.text)
    extra_words = [word for word in list_words(text) if word not in SET_WORDS]
    if starts_other_exercise(clause, head):
        return False
    if NUMBERED_SET.match(text):
        return True
    if has_complete_set(text):
        return text[0].isdigit() or not has_figures or len(extra_words) <= MAX_EXTRA_WORDS
    paragraph_index = (continued or head).sentence.paragraph_index
    is_same_paragraph = clause.sentence.paragraph_index == paragraph_index
    if (has_figures and not is_same_paragraph) or clause.date_text == "this morning":
        return not extra_words and has_set_notation(text)
    if not extra_words:
        return has_digit(text) or continued is not None
    if LEADING_FIGURE.match(text):
        return has_set_notation(text) or bool(FIGURE_WITH_UNIT.search(text)) or ends_list(clause)
    if clause.line_index != head.line_index or any(map(is_unknown_word, extra_words)):
        return False
    adds_load = clause.sentence is head.sentence and FIGURE_WITH_UNIT.search(text) is not None
    return adds_load or (has_set_notation(text) and not has_figures)


def starts_other_exercise(clause: Clause, head: Clause) -> bool:
    """Return whether `clause` opens with an unread name, in a log with one exercise a line."""
    first_word = FIRST_WORD.match(clause.text)
    if not first_word or clause.line_index == head.line_index or not has_complete_set(head.text):
        return False
    return clause.separator == "\n" and first_word[0] not in COMMON_WORDS | SET_WORDS | MODIFIERS


def ends_list(clause: Clause) -> bool:
    """Return whether `clause` is the last item of "8, 8, 7 elbow a bit sore"."""
    item = LIST_ITEM.match(clause.text)
    is_remark = item is not None and item[1] in COMMON_WORDS and not item[1].endswith("s")
    return is_remark and clause.separator == ", " and len(list_words(clause.text)) > 1
