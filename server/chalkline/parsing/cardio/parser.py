"""Reads a note's cardio sessions, whose figures can be spread over its sentences and lines."""

import re
from collections.abc import Container, Iterator
from itertools import groupby

from chalkline.parsing.cardio.activities import (
    Mention,
    find_mentions,
    find_nearest_mention,
    get_limits,
    list_implied_activities,
)
from chalkline.parsing.cardio.doubts import find_session_doubt
from chalkline.parsing.cardio.efforts import CUES, Effort, list_efforts, resolve_figures
from chalkline.parsing.cardio.sessions import PHASES, Session, add_effort, drop_parts, is_sum
from chalkline.parsing.cardio.sets import build_sets, get_distance, get_speed
from chalkline.parsing.clauses.types import Clause, SegmentResult
from chalkline.parsing.commands.entries import LogWorkout
from chalkline.parsing.context import ParseContext
from chalkline.parsing.measurements.labels import find_labels
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import has_only_words, list_words
from chalkline.parsing.vocabulary import read_words

CARDIO_WORDS = read_words("cardio_words.txt")
FIGURE_HINT = re.compile(r"\d|hour|mile|marathon|park ?run|century")
MAX_SET_COUNT = 50
MAX_WORDS_TO_DURATION = 8
MIN_UNNAMED_DISTANCE_M = 400
# Tried in order, for a session with a speed and no other evidence.
USUAL_ACTIVITIES = ("running", "cycling", "walking")
MIN_UNNAMED_RUNNING_SPEED_M_PER_SEC = 1.85


def parse_cardio(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> list[SegmentResult]:
    results = []
    for _, group in groupby(clauses, key=lambda clause: clause.local_date):
        mentions = {
            clause: [] if clause in read_clauses else list(find_mentions(clause, context))
            for clause in group
        }
        for session in collect_sessions(mentions, read_clauses, context):
            session.activity = session.activity or infer_activity(session, clauses, context)
            results += build_results(session, mentions, context)
    return results


def collect_sessions(
    mentions: dict[Clause, list[Mention]], read_clauses: Container[Clause], context: ParseContext
) -> list[Session]:
    """Return the sessions in the clauses of one date, which are the keys of `mentions`."""
    sessions: dict[str | None, Session] = {}
    is_continued = False
    labels = find_labels(list(mentions))
    for clause, subject in assign_subjects(mentions, read_clauses):
        if mentions[clause] or any(topic.kind != "metric" for topic in clause.topics):
            is_continued = any(item.role != "circumstance" for item in mentions[clause])
        if not clause.is_report or clause in read_clauses or not FIGURE_HINT.search(clause.text):
            continue
        efforts = list_efforts(clause, labels[clause])
        for effort in efforts:
            mention = find_nearest_mention(mentions[clause], effort)
            activity = choose_activity(mention, subject, mentions)
            effort.figures = resolve_figures(effort, activity, context)
            session = sessions.setdefault(activity, Session(activity))
            if not has_evidence(effort, efforts, mention, is_continued=is_continued):
                continue
            is_continued = True
            counted_efforts = [item for other in sessions.values() for item in other.efforts]
            if (
                not mention
                and len(counted_efforts) > len(session.efforts)
                and len(counted_efforts) > 1
                and is_sum(effort, counted_efforts)
            ):
                session.clauses.append(clause)  # "bike 20 min, run 10 min, 30 min in all"
            else:
                add_effort(session, effort, bool(mention and not mention.role), context)
    return [session for session in sessions.values() if session.efforts]


def assign_subjects(
    mentions: dict[Clause, list[Mention]], read_clauses: Container[Clause]
) -> Iterator[tuple[Clause, str | None]]:
    """Yield each clause with the activity last named, or before any, with the first one."""
    subjects = {
        clause: min(items, key=lambda item: item.is_generic).name
        for clause, items in mentions.items()
        if items
    }
    reported = {clause: item for clause, item in subjects.items() if clause.is_report} or subjects
    subject = next(iter(reported.values()), None)
    for clause in mentions:
        if clause in read_clauses and clause.has_topic("strength"):
            subject = None
        subject = reported.get(clause, subject)
        yield clause, subject


def choose_activity(
    mention: Mention | None, subject: str | None, mentions: dict[Clause, list[Mention]]
) -> str | None:
    if mention is None:
        return subject
    if mention.is_generic and mention.name == "running":
        names = {item.name for items in mentions.values() for item in items if not item.is_generic}
        return "walking" if names == {"walking"} else "running"  # Either, on a treadmill.
    return mention.name


def has_evidence(
    effort: Effort, clause_efforts: list[Effort], mention: Mention | None, *, is_continued: bool
) -> bool:
    """Return whether `effort` describes cardio. A time needs more evidence than a distance.

    `is_continued` means that no other kind of topic has come since the last cardio.
    """
    clause = effort.clause
    if not effort.figures or effort.role == "unrelated":
        return False
    kinds = {kind for item in clause_efforts if item.role != "unrelated" for kind in item.figures}
    if effort.figures.keys() == {"named_distance"}:
        is_timed = re.search(r"\d:\d\d|\d ?(?:min|h)", clause.sentence.text) is not None
        return is_timed or CUES.find_phrase("completion", clause.text) is not None
    if effort.figures.keys() - {"duration", "repeats"}:
        return mention is not None or not clause.has_topic("strength")
    if not kinds.isdisjoint(("distance", "named_distance", "lengths")):
        return True
    if mention:
        gap = clause.text[min(mention.end, effort.end) : max(mention.start, effort.start)]
        return effort.role == "elapsed" or len(list_words(gap)) <= MAX_WORDS_TO_DURATION
    is_terse = has_only_words(effort.lead + clause.text, CARDIO_WORDS)
    return is_continued and (effort.role in (*PHASES, "elapsed") or is_terse)


def infer_activity(session: Session, clauses: list[Clause], context: ParseContext) -> str | None:
    """Return the activity that the note's jargon and the session's speed imply, if any."""
    figures = max((effort.figures for effort in session.efforts), key=get_distance)
    if get_distance(figures) < MIN_UNNAMED_DISTANCE_M and "pace" not in figures:
        return None
    implied_activities = list_implied_activities(" ".join(clause.text for clause in clauses))
    for activity in (*implied_activities, *USUAL_ACTIVITIES):
        speed = get_speed(figures, activity, context)
        if speed is None:
            if activity in implied_activities:
                return activity
        elif get_limits(activity).is_usual_speed(speed) and (
            activity != "running" or speed >= MIN_UNNAMED_RUNNING_SPEED_M_PER_SEC
        ):
            return activity
    return None


def build_results(
    session: Session, mentions: dict[Clause, list[Mention]], context: ParseContext
) -> list[SegmentResult]:
    activity = session.activity
    if activity is None:
        return []
    efforts = drop_parts(session.efforts)
    sets = [item for effort in efforts for item in build_sets(effort.figures, activity, context)]
    if not 0 < len(sets) <= MAX_SET_COUNT:
        return []
    command = LogWorkout(
        exercise=activity,
        sets=sets,
        local_date=efforts[0].clause.local_date,
        doubt=find_session_doubt(session, sets),
    )
    headings = [
        clause
        for clause, items in mentions.items()
        if clause.is_report
        and not has_digit(clause.text)
        and any(item.name == activity and item.role != "circumstance" for item in items)
        and all(topic.kind == "cardio" for topic in clause.topics)
    ]
    return [SegmentResult([command], [*headings, *session.clauses, efforts[0].clause])]
