"""Tells the clauses that give an exercise's sets from remarks that merely contain numbers."""

import re

from chalkline.parsing.clauses.types import Clause, Segment
from chalkline.parsing.strength.commentary import blank_asides
from chalkline.parsing.strength.notation import has_complete_set, has_set_notation
from chalkline.parsing.strength.wording import has_action, is_echo, is_past_action, list_extra_words
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import is_unknown_word, list_words

FIGURE_WITH_UNIT = re.compile(r"\d ?(?:kgs?|lbs?|kilos|pounds?|plates?|s|secs?|rm|rir)\b|rpe|@")
LIFTED_FIGURE = re.compile(
    r"\b(?:to|with|at|put|loaded|up|used) [\d.]{2,}(?:$| on the bar| for| on (?:these|it|this))"
    r"|\b(?:it for|did|got|managed) \d\d?(?:$| in a row| straight|(?: \w+){0,2} reps)"
)
LEADING_FIGURE = re.compile(r"(?:x ?)?\d")
LIST_ITEM = re.compile(r"\d+ (\w+)")
FIRST_WORD = re.compile(r"[a-z]{3,}(?= )")
NUMBERED_SET = re.compile(r"(?:set|round) \d\d?: \d")
ORDINAL_SET = re.compile(r"(?:first|second|third|fourth|fifth|last|final|next|\d[a-z]{2}) set\b")
REP_LIST = re.compile(r"(?<![\d/.-])(?!5/3/1)\d\d?(?:(?:, ?|[/-])\d\d?){2,}(?![\d/.])")
NEXT_LOAD = re.compile(r"[\d.]+ ?[a-z#]{0,3} next")
MAX_EXTRA_WORDS = 5


def select_set_clauses(segment: Segment) -> list[Clause]:
    selected: list[Clause] = []
    figures = ""
    previous = None
    for clause in segment.reports:
        continued = previous if selected and selected[-1] is previous else None
        if clause is segment.head or gives_sets(clause, segment.head, figures, continued):
            selected.append(clause)
            figures += f"{clause.text}\n" if has_digit(clause.text) else ""
        previous = clause
    return selected


def gives_sets(clause: Clause, head: Clause, figures: str, continued: Clause | None) -> bool:
    """Return whether `clause` adds to `figures`, the selected text so far.

    `continued` is the clause just before `clause`, if that one was selected.
    """
    text = blank_asides(clause.text)
    extra_words = list_extra_words(text)
    if starts_other_exercise(clause, head) or is_afterthought(clause, figures):
        return False
    if NUMBERED_SET.match(text) or REP_LIST.search(text):
        return True
    if has_complete_set(text):
        is_brief = len(extra_words) <= MAX_EXTRA_WORDS
        return text[0].isdigit() or not figures or is_brief or has_action(text)
    paragraph_index = (continued or head).sentence.paragraph_index
    is_same_paragraph = clause.sentence.paragraph_index == paragraph_index
    if (figures and not is_same_paragraph) or clause.date_text == "this morning":
        return not extra_words and has_set_notation(clause.sentence.text)
    if not extra_words:
        return has_digit(text) or continued is not None
    if LEADING_FIGURE.match(text):
        return has_set_notation(text) or bool(FIGURE_WITH_UNIT.search(text)) or ends_list(clause)
    if clause.line_index != head.line_index:
        return False
    if has_set_figure(text) and (has_action(text) or is_past_action(text)):
        return True
    adds_load = clause.sentence is head.sentence and FIGURE_WITH_UNIT.search(text) is not None
    is_plain = not any(map(is_unknown_word, extra_words))
    return is_plain and (adds_load or (has_set_notation(text) and not figures))


def is_afterthought(clause: Clause, figures: str) -> bool:
    """Return whether `clause` is a sentence about the sets before it, or about the next load."""
    if clause.separator != "\n" or not has_digit(clause.text) or ORDINAL_SET.search(clause.text):
        return False
    return is_echo(clause.text, figures) or NEXT_LOAD.fullmatch(clause.text) is not None


def has_set_figure(text: str) -> bool:
    is_load = FIGURE_WITH_UNIT.search(text) or LIFTED_FIGURE.search(text)
    return bool(is_load or ORDINAL_SET.search(text)) or has_set_notation(text)


def starts_other_exercise(clause: Clause, head: Clause) -> bool:
    """Return whether `clause` opens with an unread name, in a log with one exercise a line."""
    first_word = FIRST_WORD.match(clause.text)
    if not first_word or clause.line_index == head.line_index or not has_complete_set(head.text):
        return False
    is_name = first_word[0] not in COMMON_WORDS and bool(list_extra_words(first_word[0]))
    return clause.separator == "\n" and is_name and not has_action(first_word[0])


def ends_list(clause: Clause) -> bool:
    """Return whether `clause` is the last item of "8, 8, 7 elbow a bit sore"."""
    item = LIST_ITEM.match(clause.text)
    is_remark = item is not None and item[1] in COMMON_WORDS and not item[1].endswith("s")
    return is_remark and clause.separator == ", " and len(list_words(clause.text)) > 1
