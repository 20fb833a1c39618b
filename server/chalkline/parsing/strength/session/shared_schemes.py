"""A scheme that is written once, as in "5x5: squat 100, bench 80", for exercises with no reps."""

import re
from itertools import takewhile

from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import Clause, Segment
from chalkline.parsing.strength.notation import LOAD_WITH_UNIT, SET_WORDS, has_set_notation
from chalkline.parsing.strength.session.topics import get_exercise_topic, is_loaded
from chalkline.parsing.strength.wording import has_action, is_sentence, list_extra_words
from chalkline.parsing.text.numbers import find_numbers, has_digit
from chalkline.parsing.text.phrases import remove_span
from chalkline.parsing.text.words import has_only_words

SCHEME_NOTATIONS = (
    r"(?:\d|10) ?x ?\d\d?",  # 3x10
    r"\d sets,? (?:each )?(?:of |x ?)?\d\d?",  # 3 sets of 10
    r"\d\d?(?:-\d\d?){2,}",  # 21-15-9
    r"\d\d?(?= reps| each of)",  # 10 reps
)
NOT_A_LOAD = r"(?![\d.]| ?(?:x|kg|lb|pound|#))"
SCHEME = re.compile(rf"(?<![\d.x])(?:{'|'.join(SCHEME_NOTATIONS)})(?: reps)?{NOT_A_LOAD}")
# The end of "squat 100 bench 70 all 5x5" and of "squat 100, bench 70 (5x5 each)"
CLOSING_SCHEME = re.compile(rf"\b(?:all|both) ({SCHEME.pattern})\)?$|\(({SCHEME.pattern}) each\)$")
UNIVERSAL_WORD = re.compile(
    r"\b(?:all|both|every|everything|following|each(?! (?:leg|arm|side|hand)))\b"
)
LEADING_COUNT = re.compile(r"\d+ (?!on |for )")
MAX_EXTRA_WORDS = 1
MAX_HEADING_WORDS = 4


def share_schemes(segments: list[Segment]) -> None:
    for index, segment in enumerate(segments):
        share_leading_scheme(segment, segments[index + 1 :])
        if match := CLOSING_SCHEME.search(segment.head.text):
            append_scheme(list_targets(segments[:index][::-1], segment.head), match[1] or match[2])
        for clause in segment.reports:
            if not clause.topics and (scheme := find_lone_scheme(clause.text)):
                share_lone_scheme(scheme, clause, segments, index)


def share_lone_scheme(scheme: str, clause: Clause, segments: list[Segment], index: int) -> None:
    """Move `scheme` from `clause`, in `segments[index]`, to the exercises before or after it."""
    is_universal = UNIVERSAL_WORD.search(clause.text) is not None
    is_heading = is_universal or clause.text.endswith(":") or not segments[index].head.topics
    targets = list_targets(segments[index::-1], clause) if is_universal else []
    if len(targets) < 2:
        targets = list_targets(segments[index + 1 :], clause) if is_heading else []
    # Above bare names, "5x5" may only be the name of a programme.
    is_explicit = is_universal or "x" not in scheme
    if targets and (is_explicit or any(has_digit(item.head.text) for item in targets)):
        clause.text = ""
        append_scheme(targets, scheme)


def find_lone_scheme(text: str) -> str | None:
    """Return the scheme in `text`, if it is the only figure and there is little prose."""
    match = SCHEME.search(text)
    if not match or has_digit(remove_span(text, *match.span())):
        return None
    return match[0] if len(list_extra_words(text)) <= MAX_HEADING_WORDS else None


def share_leading_scheme(segment: Segment, later_segments: list[Segment]) -> None:
    """Extend the scheme of "3 sets of 10 squats, lunges and dips" through its sentence."""
    head, topic = segment.head, get_exercise_topic(segment)
    match = SCHEME.search(head.text, 0, topic.start) if topic and head.is_report else None
    if match:
        targets = list_targets(later_segments, head)
        # After "5x5 squats at 100", a bare name is only another thing that was done.
        needs_load = "-" not in match[0] and has_digit(head.text[match.end() :])
        targets = [item for item in targets if has_digit(item.head.text) or not needs_load]
        append_scheme([item for item in targets if is_listed_after(item.head, head)], match[0])


def is_listed_after(clause: Clause, first: Clause) -> bool:
    is_list_item = clause.separator.strip(", ") in ("", "and", "&", "/") and not has_action(
        clause.text
    )
    return clause.sentence is first.sentence and is_list_item and "some " not in clause.text


def list_targets(segments: list[Segment], source: Clause) -> list[Segment]:
    """Return the first of `segments`, up to one that needs no scheme from `source`."""
    return list(takewhile(lambda segment: lacks_reps(segment, source), segments))


def lacks_reps(segment: Segment, source: Clause) -> bool:
    """Return whether `segment`, apart from `source`, is only an exercise and at most its load."""
    head, topic = segment.head, get_exercise_topic(segment)
    clauses = [clause for clause in segment.reports if clause is not source]
    if not topic or not head.is_report or any(has_set_notation(item.text) for item in clauses):
        return False
    if len(list_extra_words(head.text[topic.end :])) > MAX_EXTRA_WORDS:
        return False
    details = [clause for clause in clauses if clause is not head and is_detail(clause, head)]
    text = f"{remove_span(head.text, topic.start, topic.end)} {join_clauses(details)}"
    if not has_digit(text):
        return not is_sentence(head.text)
    is_bare_load = is_loaded(segment) and not LEADING_COUNT.match(head.text)
    return len(find_numbers(text)) == 1 and (is_bare_load or bool(LOAD_WITH_UNIT.search(text)))


def is_detail(clause: Clause, head: Clause) -> bool:
    return clause.sentence is head.sentence or has_only_words(clause.text, SET_WORDS)


def append_scheme(segments: list[Segment], scheme: str) -> None:
    for segment in segments:
        segment.head.text += f" for {scheme}"
