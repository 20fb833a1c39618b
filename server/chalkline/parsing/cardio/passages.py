"""What the rest of a note tells about each clause, and whether its figures are cardio."""

import re
from collections.abc import Container, Iterator
from dataclasses import dataclass

from chalkline.parsing.cardio.activities import (
    Mention,
    find_mentions,
    find_nearest_mention,
    get_gap,
    is_within_words,
)
from chalkline.parsing.cardio.efforts import CUES, PHASES, Effort
from chalkline.parsing.cardio.figures import parse_figures
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.context import ParseContext
from chalkline.parsing.measurements.labels import find_labels
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import has_only_words, list_words
from chalkline.parsing.vocabulary import read_words

CARDIO_WORDS = read_words("cardio_words.txt")
OTHER_ACTION = re.compile(
    r"\b(?!(?:do|play|morn|even|dur|includ|amaz|relax|bor|last|train|go|tak|mov|rid|teach)ing)"
    r"[a-z]{2,}ing\b|\d ?min|^ for (?:the|my) $"
)
OWN_PACE = re.compile(
    r"\b(?:av(?:g|e|erag\w+)?|overall|pace was"
    r"|kept|maintain\w*|all|out (?:at|to)|for an?|that's|which)\b"
)
TIMED_SUBJECT = re.compile(r"(\D*?)\b(?:took|lasted|needed|taking)\b")
DETAIL_WORD = re.compile("sprint|stair|climb")
MAX_HEADING_WORDS = 3
MAX_WORDS_TO_DURATION = 8


@dataclass(frozen=True)
class Passage:
    """A clause in its context.

    Attributes:
        subject: The activity last named or, before any is, the first one.
        is_continued: No other kind of topic has come between the subject and the clause.
    """

    clause: Clause
    label: str
    mentions: list[Mention]
    subject: str | None
    is_continued: bool


def list_passages(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> Iterator[Passage]:
    """Yield the unread reports among `clauses`, which share a date."""
    mentions = collect_mentions(clauses, read_clauses, context)
    subjects = find_subjects(mentions)
    first_clause, subject = next(iter(subjects.items()), (None, None))
    if first_clause and "+" in first_clause.separator:
        subject = None  # "8km at 5:30 pace + 1500m swim"
    labels = find_labels(clauses)
    is_continued = subject is None
    for previous, clause in zip([None, *clauses], clauses, strict=False):
        if clause in read_clauses and clause.has_topic("strength"):
            subject = None
        subject = subjects.get(clause, subject)
        has_other_label = not has_only_words(labels[clause], CARDIO_WORDS) and not (
            previous and mentions[previous]
        )
        if mentions[clause] or has_other_label or has_other_topic(clause):
            is_continued = any(item.role != "circumstance" for item in mentions[clause])
        elif first_clause and clause.sentence is first_clause.sentence:
            is_continued = is_continued or clause.separator == "\n"
        if CUES.has_phrase("period", clause.text):
            is_continued = False
        if clause.is_report and clause not in read_clauses:
            yield Passage(clause, labels[clause], mentions[clause], subject, is_continued)


def collect_mentions(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> dict[Clause, list[Mention]]:
    """Return the mentions of each clause. After a figure, "sprints" or "stairs" is a detail."""
    mentions = {}
    line_with_figure = None
    for clause in clauses:
        found = [] if clause in read_clauses else list(find_mentions(clause, context))
        if clause.line_index == line_with_figure:
            found = [item for item in found if not is_detail(item, clause)]
        mentions[clause] = found
        line_with_figure = clause.line_index if has_digit(clause.text) else line_with_figure
    return mentions


def is_detail(mention: Mention, clause: Clause) -> bool:
    is_included = re.search(r"\b(?:with|including|some|few)\b", clause.text[: mention.start])
    return bool(is_included) and DETAIL_WORD.search(clause.text, mention.start, mention.end) is not None


def find_subjects(mentions: dict[Clause, list[Mention]]) -> dict[Clause, str]:
    """Return the activity of each clause that introduces one. Plans count if nothing else does."""
    named_clauses = [clause for clause, items in mentions.items() if items]
    candidates = [clause for clause in named_clauses if clause.is_report] or named_clauses
    return {
        clause: min(mentions[clause], key=lambda item: (bool(item.role), item.is_generic)).name
        for clause in candidates
        if clause is candidates[0] or changes_subject(clause)
    }


def changes_subject(clause: Clause) -> bool:
    """Tell "then I went for a swim" from the passing mention in "I had to walk a bit"."""
    if has_digit(clause.text):
        return bool(parse_figures(clause.text))
    text = f"{clause.separator}{clause.text} {clause.date_text}"
    is_heading = (
        clause.separator in ("\n", " - ") and len(list_words(clause.text)) <= MAX_HEADING_WORDS
    )
    return is_heading or any(
        CUES.has_phrase(name, text) for name in ("sequence", "day_part", "outing")
    )


def has_other_topic(clause: Clause) -> bool:
    is_night = clause.date_text.startswith("last ni")
    return is_night or any(topic.kind != "metric" for topic in clause.topics)


def has_evidence(effort: Effort, passage: Passage, *, is_beside_distance: bool) -> bool:
    """Return whether `effort` describes cardio. A time needs more evidence than a distance."""
    clause = passage.clause
    if not effort.figures or effort.role == "unrelated":
        return False
    if effort.figures.keys() == {"named_distance"}:
        is_timed = re.search(r"\d[:.]\d\d|\d ?(?:min|h)", clause.sentence.text) is not None
        return (is_timed and not has_digit(clause.text[: effort.start])) or CUES.has_phrase(
            "completion", effort.lead + clause.text[effort.start :]
        )
    if effort.figures.keys() <= {"pace", "speed"} and not (is_beside_distance or passage.mentions):
        return effort.is_terse or OWN_PACE.search(clause.text) is not None
    if effort.figures.keys() - {"duration", "repeats"}:
        return bool(passage.mentions) or not clause.has_topic("strength")
    return is_beside_distance or is_session_time(effort, passage)


def is_session_time(effort: Effort, passage: Passage) -> bool:
    text = passage.clause.text
    if mention := find_nearest_mention(passage.mentions, effort):
        gap = get_gap(text, mention, effort)
        is_near = is_within_words(gap, MAX_WORDS_TO_DURATION) and not OTHER_ACTION.search(gap)
        return is_near or effort.role == "elapsed"
    is_terse = has_only_words(re.split(r" (?:incl|count|with|\()", text)[0], CARDIO_WORDS)
    if effort.role == "landmark" or ("took" in effort.lead and effort.role == "warm_up"):
        return False
    if (subject := TIMED_SUBJECT.match(text)) and not has_only_words(subject[1], CARDIO_WORDS):
        return False  # "dinner took an hour"
    if not passage.is_continued:
        return is_terse and effort.role in ("elapsed", "total") and "time" in text
    is_finish_time = effort.lead.endswith(" in ") and ":" in text[effort.start : effort.end]
    return is_terse or is_finish_time or effort.role in (*PHASES, "elapsed")
