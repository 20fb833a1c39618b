"""Reads a note's ambiguous figures in the way that its other exercises show."""

import re

from chalkline.parsing.clauses.split import join_clauses
from chalkline.parsing.clauses.types import Segment
from chalkline.parsing.exercises.names import Exercise, get_exercise, get_load_type
from chalkline.parsing.strength.notation import HEAVY_LOAD
from chalkline.parsing.strength.session.topics import get_exercise_topic
from chalkline.parsing.text.numbers import find_numbers, has_digit

START = r"(?<![\d.x/])(?<!x )"
END = r"(?![\d./]| ?x| ?sets)"
TIMES = " ?x ?"
LOAD = r"(\d\d+(?:\.\d+)?(?: ?(?:kgs?|lbs?|s|#))?)"
REPS_FIRST = re.compile(rf"{START}[12]?\d(?:{TIMES}|/){HEAVY_LOAD}{END}")
LOAD_FIRST = re.compile(rf"{START}{HEAVY_LOAD}(?: ?(?:kgs?|lbs?|s|#))?{TIMES}\d")
LIGHT_PAIR = re.compile(rf"{START}([6-9]|1\d|20)(?:{TIMES}|/)([12]\d|30){END}(?! ?(?:reps|s\b))")
SETS_BEFORE_REPS = re.compile(rf"{START}{LOAD}{TIMES}[2-5]{TIMES}[12]\d{END}")
REPS_BEFORE_SETS = re.compile(rf"{START}{LOAD}{TIMES}(?:[6-9]|[12]\d){TIMES}[1-5]{END}")
TRIPLE = re.compile(rf"{START}{LOAD}{TIMES}(\d){TIMES}(\d|10){END}")
REPS_BY_SETS = re.compile(rf"{START}(?:1[1-9]|[23]\d){TIMES}[2-5]{END} ?(?:@|at |with )")
SETS_BY_REPS = re.compile(rf"{START}[1-5]{TIMES}(?:[6-9]|\d\d){END}")
SHORT_SCHEME = re.compile(rf"{START}([6-9]|10){TIMES}([2-5]){END}")
# "(weight x sets x reps)"
ROLE = r"(weight|load|lbs|kg|sets|reps)"
LEGEND = re.compile(rf"\b{ROLE} ?[x/] ?{ROLE}(?: ?[x/] ?{ROLE})?(?![a-z])")
FACTORS = {"sets": r"(1?\d)", "reps": r"(\d\d?)"}
MANY_SETS_TRIPLE = re.compile(rf"{START}{LOAD}{TIMES}([2-5]){TIMES}([6-9]){END}")
ADDED_LOAD_PAIR = re.compile(rf"{START}(?<!\+)(?<!\+ )(25|35|[4-9]\d){TIMES}([1-5]){END}")
SPEED_WORK = re.compile(r"\b(?:speed|dynamic|de)\b")
LONE_COUNT = re.compile(r"[ :-]+(\d+)")
MAX_COUNT_RATIO = 2


def label_ambiguous_products(segments: list[Segment]) -> None:
    whole_text = "\n".join(join_clauses(segment.reports) for segment in segments)
    legend = LEGEND.search(whole_text)
    is_sets_second = REPS_BY_SETS.search(whole_text) and not SETS_BY_REPS.search(whole_text)
    for segment in filter(get_exercise_topic, segments):
        if legend:
            apply_legend(segment, list(filter(None, legend.groups())))
        elif is_sets_second:
            rewrite_sets(segment, SHORT_SCHEME, r"\2 sets x \1 reps")
    label_loaded_products(segments)
    is_load_first = LOAD_FIRST.search(whole_text) is not None
    for segment in segments:
        topic = get_exercise_topic(segment)
        if topic and (exercise := get_exercise(topic.name)):
            label_by_exercise(segment, exercise, is_load_first)


def label_by_exercise(segment: Segment, exercise: Exercise, is_load_first: bool) -> None:
    """Choose the reading that suits `exercise`, where the default one would be unusual for it."""
    text = join_clauses(segment.reports)
    is_lone_pair = is_load_first and len(find_numbers(text)) == 2
    if exercise.equipment == "bar" and exercise.is_compound and is_load_first:
        rewrite_sets(segment, ADDED_LOAD_PAIR, r"+\1 x \2")
    elif SPEED_WORK.search(segment.head.text):
        rewrite_sets(segment, MANY_SETS_TRIPLE, r"\1 x \2 reps x \3 sets")
    elif exercise.load_type == "external" and not exercise.is_compound:
        rewrite_sets(segment, MANY_SETS_TRIPLE, r"\1 x \2 sets x \3 reps")
        if is_lone_pair:
            rewrite_sets(segment, LIGHT_PAIR, r"\2 reps at \1")


def apply_legend(segment: Segment, roles: list[str]) -> None:
    factors = (FACTORS.get(role, r"([\d.]+)") for role in roles)
    pattern = re.compile(START + " ?[x/] ?".join(factors) + END)
    labels = {role: rf"\{index}" for index, role in enumerate(roles, start=1)}
    counts = [f"{labels.pop(role)} {role}" for role in ("sets", "reps") if role in labels]
    rewrite_sets(segment, pattern, " at ".join([" x ".join(counts), *labels.values()]) + ";")


def label_loaded_products(segments: list[Segment]) -> None:
    loaded_segments = list(filter(is_loaded, segments))
    text = "\n".join(join_clauses(segment.reports) for segment in loaded_segments)
    is_reps_first = REPS_FIRST.search(text) and not LOAD_FIRST.search(text)
    is_sets_first, is_sets_last = SETS_BEFORE_REPS.search(text), REPS_BEFORE_SETS.search(text)
    for segment in loaded_segments:
        if is_reps_first and not has_digit(LIGHT_PAIR.sub("", join_clauses(segment.reports))):
            rewrite_sets(segment, LIGHT_PAIR, r"\1 reps at \2")
        elif is_sets_first and not is_sets_last:
            rewrite_sets(segment, TRIPLE, r"\1 x \2 sets x \3 reps")
        elif is_sets_last and not is_sets_first:
            rewrite_sets(segment, TRIPLE, r"\1 x \2 reps x \3 sets")


def label_lone_counts(segments: list[Segment]) -> None:
    """Read the 20 of "push-ups 15, squats 20" as reps, like the count beside it."""
    counts = {
        segment.head: int(match[1])
        for segment in segments
        if (topic := get_exercise_topic(segment))
        and (match := LONE_COUNT.fullmatch(join_clauses(segment.reports), topic.end))
    }
    unloaded_counts = [counts.get(item.head, 0) for item in segments if not is_loaded(item)]
    max_count = MAX_COUNT_RATIO * max(unloaded_counts, default=0)
    for segment in filter(is_loaded, segments):
        if 0 < counts.get(segment.head, 0) <= max_count:
            segment.reports[-1].text += " reps"


def is_loaded(segment: Segment) -> bool:
    topic = get_exercise_topic(segment)
    return topic is not None and get_load_type(topic.name) == "external"


def rewrite_sets(segment: Segment, pattern: re.Pattern[str], replacement: str) -> None:
    """Rewrite only the text after each clause's topics, whose offsets must still hold."""
    for clause in segment.reports:
        start = max((topic.end for topic in clause.topics), default=0)
        clause.text = clause.text[:start] + pattern.sub(replacement, clause.text[start:])
