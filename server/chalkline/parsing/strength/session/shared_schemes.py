"""A scheme that is written once, as in "5x5: squat 100, bench 80", for exercises with no reps."""

import re

from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import Clause, Segment
from chalkline.parsing.exercises.names import get_load_type
from chalkline.parsing.strength.notation import LOAD_WITH_UNIT, SET_WORDS, has_set_notation
from chalkline.parsing.strength.session.topics import get_exercise_topic
from chalkline.parsing.strength.wording import has_action, is_sentence, list_extra_words
from chalkline.parsing.text.numbers import find_numbers, has_digit
from chalkline.parsing.text.phrases import remove_span
from chalkline.parsing.text.words import has_only_words

SCHEME = re.compile(
    r"(?<![\d.x])(?:(?:\d|10) ?x ?\d\d?|\d sets,? (?:each )?(?:of |x ?)?\d\d?|\d\d?(?:-\d\d?){2,}"
    r"|\d\d?(?= reps| each of))(?: reps)?(?![\d.]| ?(?:x|kg|lb|pound|#))"
)
UNIVERSAL_WORD = re.compile(
    r"\b(?:all|both|every|everything|following|each(?! (?:leg|arm|side|hand)))\b"
)
LEADING_COUNT = re.compile(r"\d+ (?!on |for )")
MAX_EXTRA_WORDS = 1
MAX_HEADING_WORDS = 4


def share_schemes(segments: list[Segment]) -> None:
    for index, segment in enumerate(segments):
        later_segments = segments[index + 1 :]
        share_leading_scheme(segment, later_segments)
        for clause in segment.reports:
            if clause.topics or not (scheme := find_lone_scheme(clause.text)):
                continue
            is_universal = UNIVERSAL_WORD.search(clause.text) is not None
            is_heading = is_universal or clause.text.endswith(":") or not segment.head.topics
            targets = list_targets(segments[index::-1], clause) if is_universal else []
            if len(targets) < 2:
                targets = list_targets(later_segments, clause) if is_heading else []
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
    is_list_item = clause.separator.strip(", ") in ("", "and", "&") and not has_action(clause.text)
    return clause.sentence is first.sentence and is_list_item and "some " not in clause.text


def list_targets(segments: list[Segment], source: Clause) -> list[Segment]:
    """Return the first of `segments`, up to one that needs no scheme from `source`."""
    targets = []
    for segment in segments:
        if not lacks_reps(segment, source):
            break
        targets.append(segment)
    return targets


def lacks_reps(segment: Segment, source: Clause) -> bool:
    head, topic = segment.head, get_exercise_topic(segment)
    if not topic or not head.is_report:
        return False
    remainder = remove_span(head.text, topic.start, topic.end)
    others = [
        clause
        for clause in segment.reports
        if clause not in (head, source)
        if clause.sentence is head.sentence or has_only_words(clause.text, SET_WORDS)
    ]
    text = f"{remainder} {join_clauses(others)}"
    has_sets = any(has_set_notation(item.text) for item in segment.reports if item is not source)
    if has_sets or len(list_extra_words(head.text[topic.end :])) > MAX_EXTRA_WORDS:
        return False
    if is_sentence(head.text) and not has_digit(text):
        return False
    is_bare_load = get_load_type(topic.name) == "external" and not LEADING_COUNT.match(head.text)
    can_have_load = is_bare_load or LOAD_WITH_UNIT.search(text) is not None
    return len(find_numbers(text)) <= can_have_load


def append_scheme(segments: list[Segment], scheme: str) -> None:
    for segment in segments:
        segment.head.text += f" for {scheme}"
