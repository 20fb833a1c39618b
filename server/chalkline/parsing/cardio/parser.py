"""Reads a note's cardio sessions, whose figures can be spread over its sentences and lines."""

import re
from collections.abc import Container

from chalkline.parsing.cardio.activities import (
    Mention,
    find_mentions,
    find_nearest_mention,
    get_limits,
    list_implied_activities,
)
from chalkline.parsing.cardio.doubts import find_session_doubt
from chalkline.parsing.cardio.efforts import CUES, Effort, list_efforts, resolve_figures
from chalkline.parsing.cardio.passages import CARDIO_WORDS, Passage, has_evidence, list_passages
from chalkline.parsing.cardio.sessions import Session, add_effort, drop_parts, is_sum, start_effort
from chalkline.parsing.cardio.sets import build_sets, get_distance, get_speed
from chalkline.parsing.clauses.types import Clause, SegmentResult
from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.commands.entries import LogWorkout
from chalkline.parsing.context import ParseContext
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import has_only_words, list_words

FIGURE_HINT = re.compile(r"\d|hour|mile|marathon|park ?run|century")
MAX_SET_COUNT = 50
MAX_WORDS_IN_LIST_ITEM = 4
MIN_UNNAMED_DISTANCE_M = 400
USUAL_RUN_DISTANCES_M = (1500, 35_000)
# Tried in order, for a session with a speed and no other evidence.
USUAL_ACTIVITIES = ("running", "cycling", "walking")
MIN_UNNAMED_RUNNING_SPEED_M_PER_SEC = 1.85


def parse_cardio(
    clauses: list[Clause], read_clauses: Container[Clause], context: ParseContext
) -> list[SegmentResult]:
    results = []
    for day in dict.fromkeys(clause.local_date for clause in clauses):
        day_clauses = [clause for clause in clauses if clause.local_date == day]
        passages = list(list_passages(day_clauses, read_clauses, context))
        for session in collect_sessions(passages, context):
            session.activity = session.activity or infer_activity(session, clauses, context)
            results += build_results(session, passages, context)
    return results


def collect_sessions(passages: list[Passage], context: ParseContext) -> list[Session]:
    names = {item.name for passage in passages for item in passage.mentions if not item.is_generic}
    sessions: dict[str | None, Session] = {}
    previous_session = None
    for passage in passages:
        has_figures = FIGURE_HINT.search(passage.clause.text) is not None
        efforts = list_efforts(passage.clause, passage.label) if has_figures else []
        for effort in efforts:
            mention = find_nearest_mention(passage.mentions, effort)
            activity = resolve_mention(mention, names) if mention else passage.subject
            effort.figures = resolve_figures(effort, activity, context)
            if not has_evidence(effort, efforts, passage):
                continue
            session = sessions.setdefault(activity, Session(activity))
            is_named = mention is not None and mention.role is None
            is_switch = previous_session not in (None, session)
            if (is_switch and effort.role == "inner") or (
                not mention and is_grand_total(effort, sessions)
            ):
                session.clauses.append(passage.clause)
            elif is_switch and is_named and resumes_list(session, effort):
                start_effort(session, effort)
            else:
                add_effort(session, effort, is_named, context)
            previous_session = session if session.efforts else previous_session
    return [session for session in sessions.values() if session.efforts]


def resolve_mention(mention: Mention, specific_names: set[str]) -> str:
    """Return the activity of `mention`. A treadmill is for walking if the note names only that."""
    is_treadmill = mention.is_generic and mention.name == "running"
    return "walking" if is_treadmill and specific_names == {"walking"} else mention.name


def resumes_list(session: Session, effort: Effort) -> bool:
    """Detect the last item of "5 min walk, 20 min run, 5 min walk"."""
    is_terse = len(list_words(effort.clause.text)) <= MAX_WORDS_IN_LIST_ITEM
    return bool(session.efforts) and is_terse and effort.role not in ("total", "part")


def is_grand_total(effort: Effort, sessions: dict[str | None, Session]) -> bool:
    """Detect the last figure of "bike 20 min, run 10 min, 30 min in all"."""
    efforts = [item for session in sessions.values() for item in session.efforts]
    return len(sessions) > 1 and len(efforts) > 1 and is_sum(effort, efforts)


def infer_activity(session: Session, clauses: list[Clause], context: ParseContext) -> str | None:
    """Return the activity that the note's jargon and the session's speed imply, if any."""
    figures = max((effort.figures for effort in session.efforts), key=get_distance)
    if get_distance(figures) < MIN_UNNAMED_DISTANCE_M and figures.keys().isdisjoint(
        ("pace", "lengths")
    ):
        return None
    implied_activities = [
        *list_implied_activities(" ".join(clause.text for clause in session.clauses)),
        *(
            mention.name
            for clause in clauses
            if not has_digit(clause.text)
            for mention in find_mentions(clause, context)
        ),
        *list_implied_activities(" ".join(clause.text for clause in clauses)),
    ]
    for activity in (*implied_activities, *USUAL_ACTIVITIES):
        speed = get_speed(figures, activity, context)
        if speed is None:
            if (
                activity in implied_activities
                and get_distance(figures) <= get_limits(activity).max_distance_m
            ):
                return activity
        elif get_limits(activity).is_usual_speed(speed) and (
            activity != "running" or speed >= MIN_UNNAMED_RUNNING_SPEED_M_PER_SEC
        ):
            return activity
    return None


def could_be_run(session: Session) -> bool:
    """Detect a distance with no activity, such as "did 6 miles", which the coach asks about."""
    effort = session.efforts[0]
    min_m, max_m = USUAL_RUN_DISTANCES_M
    is_terse = has_only_words(effort.clause.text, CARDIO_WORDS) and effort.clause.separator == "\n"
    return is_terse and effort.role != "total" and min_m <= get_distance(effort.figures) <= max_m


def build_results(
    session: Session, passages: list[Passage], context: ParseContext
) -> list[SegmentResult]:
    activity = session.activity or "running"
    clause = session.efforts[0].clause
    if session.activity is None and not could_be_run(session):
        return []
    efforts = drop_parts(session.efforts)
    sets = [item for effort in efforts for item in build_sets(effort.figures, activity, context)]
    if not 0 < len(sets) <= MAX_SET_COUNT:
        return []
    command = LogWorkout(
        exercise=activity,
        sets=sets,
        local_date=efforts[0].clause.local_date,
        doubt=find_session_doubt(session, sets)
        if session.activity
        else Doubt(kind="narrative", text=clause.text),
    )
    accessories = [passage.clause for passage in passages if is_accessory(passage, activity)]
    return [SegmentResult([command], [*accessories, *session.clauses, efforts[0].clause])]


def is_accessory(passage: Passage, activity: str) -> bool:
    """Detect a heading such as "went for a run", or a figure such as "300 calories"."""
    clause = passage.clause
    if has_digit(clause.text):
        is_own = passage.is_continued and passage.subject == activity
        return (
            is_own
            and has_only_words(clause.text.partition(" on the ")[0], CARDIO_WORDS)
            and CUES.find_phrase("accessory", clause.text) is not None
        )
    is_named = any(
        item.name == activity and item.role != "circumstance" for item in passage.mentions
    )
    return is_named and all(topic.kind == "cardio" for topic in clause.topics)
