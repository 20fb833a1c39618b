"""Confidence rules for every kind of entry. Strength and meals have more of their own."""

import re
from collections import Counter
from collections.abc import Container, Set

from chalkline.parsing.cardio.parser import CARDIO_WORDS
from chalkline.parsing.clauses.tense import REPORT_VERBS
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult
from chalkline.parsing.commands.base import Command, Doubt, LogCommand
from chalkline.parsing.commands.entries import LogMetric, LogWeight
from chalkline.parsing.exercises.names import TOKENIZER
from chalkline.parsing.measurements.sleep import SLEEP_WORDS
from chalkline.parsing.strength.commentary import blank_asides
from chalkline.parsing.strength.notation import SET_WORDS, has_set_notation
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.spelling import COMMON_WORDS
from chalkline.parsing.text.words import has_only_words, list_words

FIGURE_WORDS = {"strength": SET_WORDS, "cardio": CARDIO_WORDS, "sleep": SLEEP_WORDS}
MAX_WORDS_BESIDE_SETS = 3
MIN_LEAD_IN_WORDS = 4


def find_segment_doubt(
    segment: Segment, parsed: SegmentResult, read_clauses: Container[Clause]
) -> Doubt | None:
    """Return a doubt about `parsed`. `read_clauses` are those that any entry accounts for."""
    return (
        find_unread_figure(segment, read_clauses)
        or find_unreported_entry(segment, parsed)
        or find_possible_load(segment, parsed)
    )


def find_unread_figure(segment: Segment, read_clauses: Container[Clause]) -> Doubt | None:
    """Detect a clause of figures, with no prose, that is part of no entry."""
    topics = segment.head.topics
    vocabulary = FIGURE_WORDS.get(topics[0].kind) if topics else None
    if vocabulary is None:
        return None
    for clause in segment.reports:
        if clause not in read_clauses and is_figure(clause.text, vocabulary):
            return Doubt(kind="unread_text", text=clause.text)
    return None


def is_figure(text: str, vocabulary: Set[str]) -> bool:
    is_short_set = has_set_notation(text) and len(list_words(text)) <= MAX_WORDS_BESIDE_SETS
    return is_short_set or (has_digit(text) and has_only_words(text, vocabulary))


def find_unreported_entry(segment: Segment, parsed: SegmentResult) -> Doubt | None:
    """Detect an entry that follows prose with no verb such as "did" or "ran"."""
    if isinstance(parsed.commands[0], LogWeight | LogMetric):
        return None  # A measurement needs no such verb: "my weight is down to 80".
    figure_clauses = {clause for clause in parsed.used_clauses if has_digit(clause.text)}
    clause = next((item for item in segment.clauses if item in figure_clauses), segment.head)
    lead_in = re.split(r"\d", blank_asides(clause.text))[0].rpartition(":")[2]
    words = [word for word in list_words(lead_in) if word in COMMON_WORDS and word not in TOKENIZER]
    if len(words) < MIN_LEAD_IN_WORDS:
        return None
    preceding_text = clause.sentence.text.rpartition(clause.text)[0]
    is_reported = not REPORT_VERBS.isdisjoint(list_words(preceding_text + clause.text))
    return None if is_reported else Doubt(kind="narrative", text=clause.text)


def find_possible_load(segment: Segment, parsed: SegmentResult) -> Doubt | None:
    """Detect a body weight in a clause that names a lift: "my weight on bench was 80"."""
    names_lift = any(topic.kind == "strength" for topic in segment.head.topics)
    is_weight = isinstance(parsed.commands[0], LogWeight)
    return Doubt(kind="narrative", text=segment.head.text) if is_weight and names_lift else None


def mark_conflicting_weights(commands: list[Command]) -> list[Command]:
    """Return `commands` with a doubt on each body weight that shares its date with another."""
    counts = Counter(command.local_date for command in commands if isinstance(command, LogWeight))
    return [
        attach_doubt(command, Doubt(kind="conflicting_weights"))
        if isinstance(command, LogWeight) and counts[command.local_date] > 1
        else command
        for command in commands
    ]


def attach_doubt(command: Command, doubt: Doubt) -> Command:
    """Return `command` with `doubt`, unless it already has one."""
    is_certain = isinstance(command, LogCommand) and command.doubt is None
    return command.model_copy(update={"doubt": doubt}) if is_certain else command
