"""Figures that are written once for several exercises."""

import re
from itertools import groupby

from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import Segment
from chalkline.parsing.strength.notation import has_complete_set
from chalkline.parsing.text.numbers import has_digit

ROUNDS = re.compile(
    r"(?<![\d.])(\d\d?) ?(?:rounds|rds|circuits|times through)\b|(?:circuit|superset) ?x ?(\d)\b"
)
SHARED_SCHEME = re.compile(r".{0,10}\d.{0,30} (?:each|both)")


def share_figures(segments: list[Segment]) -> None:
    """Give the figures after a list of exercises to each exercise in the list."""
    for _, group in groupby(segments, key=lambda segment: id(segment.head.sentence)):
        *earlier_segments, last = group
        listed_segments = list(filter(is_exercise_without_figures, earlier_segments))
        name_end = max((topic.end for topic in last.head.topics), default=0)
        figures = join_clauses(last.clauses)[name_end:]
        if SHARED_SCHEME.fullmatch(figures):  # "pull-ups and dips 3x10 each"
            for segment in listed_segments:
                segment.head.text += figures
        elif listed_segments and all(map(is_bare_name, listed_segments)):
            distribute_sets(listed_segments, last, name_end)


def is_exercise_without_figures(segment: Segment) -> bool:
    is_exercise = any(topic.kind == "strength" for topic in segment.head.topics)
    return is_exercise and not has_digit(join_clauses(segment.clauses))


def is_bare_name(segment: Segment) -> bool:
    topic = segment.head.topics[0]
    return (topic.start, topic.end) == (0, len(segment.head.text))


def distribute_sets(listed_segments: list[Segment], last: Segment, name_end: int) -> None:
    """Pair the names and sets of "squat, bench: 140x1, 100x1" in order, if their counts agree."""
    head = last.head
    others = [
        clause
        for clause in last.reports
        if clause is not head and clause.sentence is head.sentence and has_complete_set(clause.text)
    ]
    if len(others) != len(listed_segments) or not has_complete_set(head.text):
        if head.text[name_end:].startswith(":") and others:
            head.topics = []  # Leaves the sentence unparsed, since any pairing would be a guess.
        return
    texts = [head.text[name_end:], *(clause.text for clause in others)]
    head.text = head.text[:name_end]
    for segment, text in zip([*listed_segments, last], texts, strict=True):
        segment.head.text += f" {text}"
    for clause in others:
        clause.text = ""


def assign_rounds(segments: list[Segment]) -> None:
    """Apply "3 rounds" to the rest of its paragraph, or to the start if it closes the paragraph."""
    for _, group in groupby(segments, key=lambda segment: segment.head.sentence.paragraph_index):
        paragraph = list(group)
        round_count = 1
        for segment in paragraph:
            for clause in segment.clauses:
                if match := ROUNDS.search(clause.text):
                    round_count = int(match[1] or match[2])
                if clause is segment.head:
                    segment.round_count = round_count
        is_closing = all(segment.round_count == 1 for segment in paragraph[:-1])
        if is_closing and not ROUNDS.match(paragraph[-1].head.text):
            for segment in paragraph:
                segment.round_count = round_count
