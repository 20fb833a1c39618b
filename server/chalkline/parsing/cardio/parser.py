import re
from itertools import pairwise

from chalkline.core.units import METERS_PER_KM, METERS_PER_MILE, SECONDS_PER_MINUTE
from chalkline.parsing.cardio.doubts import MAX_SPEEDS_M_PER_SEC, find_session_doubt
from chalkline.parsing.cardio.figures import Figure, FigureKind, parse_figures
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.entries import LogWorkout, SetValues
from chalkline.parsing.context import ParseContext
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import has_only_words, has_past_verb
from chalkline.parsing.vocabulary import read_words

Effort = dict[FigureKind, Figure]

CARDIO_WORDS = read_words("cardio_words.txt")
NEXT_EFFORT = re.compile(r"\n|then|\+|and|warm|cool|tempo|steady")
SHORT_DISTANCES = re.compile(r"swim|sprint|shuttle|stride|dash")
RUNNING_WORD = re.compile(r"\b(?:easy|tempo|warm ?up|long|track|5k|10k)\b")
PACE_UNITS_M = {"rowing": 500, "ski erg": 500, "swimming": 100}
DEFAULT_MAX_SPEED_M_PER_SEC = 11
RUNNING_SPEEDS_M_PER_SEC = (1.7, 6.5)
MAX_MINUTES_WRITTEN_AS_M = 99
MAX_REPEATS = 50


def parse_cardio(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    clauses = [clause for clause in segment.reports if describes_session(clause, segment)]
    if not any(
        has_digit(clause.text) or has_past_verb(clause.text) or "hour" in clause.text
        for clause in clauses
    ):
        return SegmentResult()
    efforts = collect_efforts(clauses, topic.name)
    sets = [values for effort in efforts for values in build_sets(effort, topic.name, context)]
    if not 0 < len(sets) <= MAX_REPEATS:
        return SegmentResult()
    doubt = find_session_doubt(topic.name, sets)
    command = LogWorkout(exercise=topic.name, sets=sets, local_date=segment.local_date, doubt=doubt)
    return SegmentResult([command], clauses)


def parse_unnamed_run(segment: Segment, context: ParseContext) -> SegmentResult:
    """Read a distance with no activity, such as "8k in 44:10", as a run if its speed fits."""
    if not has_only_words(segment.head.text, CARDIO_WORDS) or not parse_figures(segment.head.text):
        return SegmentResult()
    result = parse_cardio(segment, Topic("cardio", "running", 0, 0), context)
    sets = [
        item
        for command in result.commands
        if isinstance(command, LogWorkout)
        for item in command.sets
    ]
    if not sets or not sets[0].distance_m:
        return SegmentResult()
    if sets[0].duration_sec:
        min_speed, max_speed = RUNNING_SPEEDS_M_PER_SEC
        is_run = min_speed <= sets[0].distance_m / sets[0].duration_sec <= max_speed
    else:
        is_run = RUNNING_WORD.search(segment.head.text) is not None
    return result if is_run else SegmentResult()


def describes_session(clause: Clause, segment: Segment) -> bool:
    head = segment.head
    if clause is head:
        return True
    if clause.sentence.paragraph_index != head.sentence.paragraph_index:
        return False
    if has_only_words(clause.text, CARDIO_WORDS):
        return True
    figures = parse_figures(clause.text) if clause.line_index == head.line_index else []
    return head.is_report and any(figure.kind == "distance" for figure in figures)


def collect_efforts(clauses: list[Clause], exercise: str) -> list[Effort]:
    """Group the figures of `clauses`. A repeated kind is a new effort, or else a split time."""
    efforts: list[Effort] = [{}]
    for clause in clauses:
        figures = parse_figures(clause.text)
        has_time = any(figure.kind in ("duration", "repeats", "lengths") for figure in figures)
        if not has_time and not SHORT_DISTANCES.search(f"{exercise} {clause.text}"):
            figures = [read_m_as_minutes(figure) for figure in figures]
        if any(figure.kind in efforts[-1] for figure in figures[:2]):
            if figures[0].could_be_hours or not NEXT_EFFORT.search(clause.separator + clause.text):
                continue
            efforts.append({})
        for figure in drop_inner_intervals(figures):
            efforts[-1].setdefault(figure.kind, figure)
    return efforts


def drop_inner_intervals(figures: list[Figure]) -> list[Figure]:
    """Keep only the total of "8 miles including 6x400m"."""
    for index, (figure, next_figure) in enumerate(pairwise(figures)):
        if figure.kind == "repeats":
            is_inner = any(earlier.kind == next_figure.kind for earlier in figures[:index])
            return figures[:index] if is_inner else figures
    return figures


def read_m_as_minutes(figure: Figure) -> Figure:
    """Read the "30m" of "30m run" as a time."""
    is_meters = figure.kind == "distance" and figure.unit_m == 1
    if is_meters and figure.value <= MAX_MINUTES_WRITTEN_AS_M:
        return Figure("duration", figure.value * SECONDS_PER_MINUTE)
    return figure


def build_sets(effort: Effort, exercise: str, context: ParseContext) -> list[SetValues]:
    distance_m = round(get_distance(effort), 1)
    duration_sec = round(get_duration(effort, distance_m, exercise, context))
    if not distance_m and not duration_sec:
        return []
    values = SetValues(
        distance_m=distance_m or None, duration_sec=duration_sec or None, load_unit=context.units
    )
    return [values] * (int(effort["repeats"].value) if "repeats" in effort else 1)


def get_distance(effort: Effort) -> float:
    if "distance" in effort:
        return effort["distance"].value
    if "lengths" in effort and "pool" in effort:
        return effort["lengths"].value * effort["pool"].value
    return effort["named_distance"].value if "named_distance" in effort else 0


def get_duration(effort: Effort, distance_m: float, exercise: str, context: ParseContext) -> float:
    if duration := effort.get("duration"):
        # Nobody runs a marathon in 3 minutes 45 seconds.
        max_speed = MAX_SPEEDS_M_PER_SEC.get(exercise, DEFAULT_MAX_SPEED_M_PER_SEC)
        is_hours = duration.could_be_hours and distance_m > duration.value * max_speed
        return duration.value * (SECONDS_PER_MINUTE if is_hours else 1)
    if pace := effort.get("pace"):
        return pace.value * distance_m / (pace.unit_m or get_pace_unit(effort, exercise, context))
    speed = effort.get("speed")
    return distance_m / speed.value if speed and speed.value else 0


def get_pace_unit(effort: Effort, exercise: str, context: ParseContext) -> float:
    written_unit_m = effort["distance"].unit_m if "distance" in effort else None
    if exercise in PACE_UNITS_M:
        return PACE_UNITS_M[exercise]
    if written_unit_m and written_unit_m >= METERS_PER_KM:
        return written_unit_m
    return METERS_PER_MILE if context.units == "lb" else METERS_PER_KM
