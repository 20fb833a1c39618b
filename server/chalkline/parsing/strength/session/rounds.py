"""The number of rounds of a circuit or superset, which is written once for its exercises."""

import re
from itertools import groupby

from chalkline.parsing.clauses.types import Clause, Segment
from chalkline.parsing.strength.notation import has_complete_set
from chalkline.parsing.strength.session.remarks import get_exercise_topic
from chalkline.parsing.text.numbers import has_digit

COUNT = r"(?<![\d.])(?<!\dx)(?<!\d x )(\d\d?)"
CIRCUIT = r"(?:circuit|super[ -]?set|giant set|tri-?set|complex)"
ROUNDS = re.compile(
    rf"{COUNT} ?(?:rounds|rds|rnds|rft|times through|(?:x |sets of (?:a |this )?)?{CIRCUIT}s?)\b"
    rf"|{CIRCUIT}(?: [a-d1-4])?[ :(-]*(?:x ?(\d)|(\d) ?(?:x|sets|times))\b(?! ?(?:of )?\d)"
    rf"|\brepeat(?:ed)?(?: [a-z]+){{0,2}} (?:x ?)?{COUNT} ?(?:x|times)?$"
    rf"|{COUNT}[ -]?min\w* emom|emom (?:for |x ?)?{COUNT}(?: ?min\w*|(?=:|$))"
    rf"|e\dmom x ?{COUNT}|every minute (?:on the minute )?for {COUNT} min\w*"
)
# A whole line, or the text before a list: "3 sets of:", "x3", "3 x (".
BARE_ROUNDS = re.compile(
    rf"(?:(?:then|did|all|i) )*\(?(?:x ?{COUNT}|{COUNT} ?(?:x|times|sets))\)?"
    r"(?: (?:of|each|the|following|these|this|all))* ?(?::|$|(?=\(\d+ [a-z]))"
)


def assign_rounds(segments: list[Segment]) -> None:
    """Apply "3 rounds" to the rest of its paragraph, or to the start if it closes the paragraph."""
    carried_count = 1
    for _, group in groupby(segments, key=lambda segment: segment.head.sentence.paragraph_index):
        paragraph = list(group)
        round_count, last_source = carried_count, None
        for segment in paragraph:
            if last_source and ends_inline_circuit(last_source, segment.head):
                round_count, last_source = 1, None
            for clause in segment.clauses:
                if count := extract_round_count(clause, segment, paragraph, segments[-1]):
                    round_count, last_source = count, clause
                if clause is segment.head:
                    segment.round_count = round_count
        last = paragraph[-1]
        if last_source and is_heading(last_source, last):
            carried_count = round_count
        elif last_source or len(paragraph) > 1:
            carried_count = 1
            is_closing = all(segment.round_count == 1 for segment in paragraph[:-1])
            is_opening = last_source is last.head and opens_with_rounds(last.head)
            if last_source and is_closing and not is_opening:
                for segment in paragraph:
                    segment.round_count = round_count


def ends_inline_circuit(source: Clause, head: Clause) -> bool:
    """Return whether `head` is a lift of its own below a line such as "3 rounds of 10 dips"."""
    is_later_line = head.line_index > source.line_index
    return bool(source.topics) and is_later_line and has_complete_set(head.text)


def is_heading(clause: Clause, segment: Segment) -> bool:
    """Return whether `clause` stands apart from the exercise of `segment`."""
    is_apart = clause.sentence.paragraph_index > segment.head.sentence.paragraph_index
    return clause is segment.clauses[-1] and (is_apart or not get_exercise_topic(segment))


def opens_with_rounds(clause: Clause) -> bool:
    return ROUNDS.match(clause.text) is not None or clause.text.startswith(" ")


def extract_round_count(
    clause: Clause, segment: Segment, paragraph: list[Segment], last_segment: Segment
) -> int | None:
    """Return the round count in `clause`, and blank it unless the set grammar reads it too."""
    is_exercise = get_exercise_topic(segment) is not None
    if segment is last_segment and not is_exercise:
        return None
    match = ROUNDS.search(clause.text)
    if not match and can_be_bare_count(clause, segment, paragraph, segment is last_segment):
        match = BARE_ROUNDS.match(clause.text)
    if not match:
        return None
    if "rounds" not in match[0] and (is_exercise or not segment.head.topics):
        clause.text = clause.text.replace(match[0], " " * len(match[0]), 1).rstrip(" :")
    return int(next(filter(None, match.groups())))


def can_be_bare_count(
    clause: Clause, segment: Segment, paragraph: list[Segment], is_last_segment: bool
) -> bool:
    """Return whether "3 sets" at the start of `clause` counts more than its own exercise."""
    if clause is segment.head and clause.topics:
        return segment is not paragraph[-1] and has_digit(clause.text[2:])
    if clause is not segment.clauses[-1] or not BARE_ROUNDS.fullmatch(clause.text):
        return False
    if is_heading(clause, segment) or clause.text.endswith(":"):
        return not is_last_segment
    exercises = [item for item in paragraph if get_exercise_topic(item)]
    is_list = len(exercises) > 1 and not any(has_complete_set(item.head.text) for item in exercises)
    is_list = is_list and all(len(item.clauses) == 1 for item in exercises[:-1])
    return is_list and segment is paragraph[-1] and clause.separator == "\n"
