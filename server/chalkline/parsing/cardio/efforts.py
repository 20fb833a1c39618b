"""Groups the figures of a clause that describe one effort, as "5k in 25:00" does."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from chalkline.core.units import METERS_PER_MILE, SECONDS_PER_MINUTE
from chalkline.parsing.cardio.figures import Figure, Figures, parse_all_figures
from chalkline.parsing.cardio.sets import get_default_unit, get_distance
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.context import ParseContext
from chalkline.parsing.measurements.figure_cues import FigureCues
from chalkline.parsing.temporal.durations import parse_stopwatch_time

CUES = FigureCues("cardio_cues.toml")
PHASES = ("warm_up", "cool_down")
LINK = re.compile(
    r"(?:[^\w,+]|\b(?:in|on|at|of|for|was|were|an?|the|about|around|just|under|over|each)\b)*"
)
SPLIT_LIST = re.compile(r"(?:\b\d\d?:\d\d(?:\.\d)?(?:,? and |, ?| ?[|/;] ?| - )){2,}\d\d?:\d\d")
RATIO_PART = re.compile(r"(?:running|jogging|walking) (?:for )?\d\d? (?:min|sec)\w*")
RUN_WALK_RATIO = re.compile(rf"{RATIO_PART.pattern},? (?:and |then )*{RATIO_PART.pattern}")
SHORT_DISTANCES = re.compile(r"swim|sprint|shuttle|stride|dash")
NUMBER_END = re.compile(r"$| ?[@(,]| (?:in|at|on|with|w/|easy|before|after|and|for|around)\b")
MAX_MINUTES_WRITTEN_AS_M = 99
MAX_UNITLESS_DISTANCE = 27
MIN_UNITLESS_METERS = 200
QUARTER_HOUR_MINUTES = 15


@dataclass
class Effort:
    """Linked figures, with their `role` from cardio_cues.toml.

    Attributes:
        lead: The text since the previous effort of the clause, or else since the previous clause.
        start: With `end`, the span of the figures in the clause.
    """

    clause: Clause
    figures: Figures
    role: str | None
    lead: str
    start: int
    end: int


def list_efforts(clause: Clause, label: str = "") -> list[Effort]:
    """Return the efforts of `clause`. A figure takes the role of the one that it is linked to."""
    text = clause.text
    efforts: list[Effort] = []
    previous_end = 0
    for figure in parse_all_figures(text):
        last = efforts[-1] if efforts else None
        role = revise_role(CUES.find_role(text, figure, previous_end, label), figure, clause)
        lead = (
            text[last.end : figure.start]
            if last
            else clause.separator + label + text[: figure.start]
        )
        if last and is_linked(last, figure, lead) and role != "unrelated":
            last.figures[figure.kind] = figure
            last.role = last.role or (None if figure.kind == "number" else role)
            last.end = figure.end
        else:
            efforts.append(
                Effort(clause, {figure.kind: figure}, role, lead, figure.start, figure.end)
            )
        previous_end = previous_end if figure.kind == "number" else figure.end
    return efforts


def revise_role(role: str | None, figure: Figure, clause: Clause) -> str | None:
    """Apply the evidence that is outside `clause`, or that depends on the kind of `figure`."""
    text, sentence = clause.text[figure.start : figure.end], clause.sentence.text
    if figure.could_be_hours and any(text in times for times in SPLIT_LIST.findall(sentence)):
        return "part"
    if f"day's {text}" in sentence and not clause.date_text.endswith("day's"):
        return "unrelated"  # "stiff after sunday's 20k"
    if (
        clause.separator != "\n"
        and RUN_WALK_RATIO.search(sentence)
        and RATIO_PART.match(clause.text)
    ):
        return "part"
    return None if role == "inner" and figure.kind in ("pace", "speed") else role


def is_linked(effort: Effort, figure: Figure, gap: str) -> bool:
    return figure.kind not in effort.figures and LINK.fullmatch(gap) is not None


def resolve_figures(effort: Effort, activity: str | None, context: ParseContext) -> Figures:
    """Return the figures of `effort`, with those that depend on `activity` read or dropped."""
    resolved: Figures = {}
    # A figure with a unit takes precedence over a bare number that is read as the same kind.
    for figure in sorted(effort.figures.values(), key=lambda item: item.kind == "number"):
        for reading in read_figure(figure, effort, activity, context):
            resolved.setdefault(reading.kind, reading)
    if re.match(r" each way", effort.clause.text[effort.end :]):
        for kind in resolved.keys() & {"distance", "duration"}:
            resolved[kind] = replace(resolved[kind], value=2 * resolved[kind].value)
    return resolved


def read_figure(
    figure: Figure, effort: Effort, activity: str | None, context: ParseContext
) -> Iterator[Figure]:
    text = effort.clause.text[figure.start : figure.end]
    if figure.kind == "number":
        is_time = effort.role == "elapsed" or (
            get_distance(effort.figures) and figure.end == effort.end
        )
        is_last = figure.end == len(effort.clause.text)
        if (is_time or (is_last and effort.lead.startswith(" - "))) and re.fullmatch(
            r"\d\d\.[0-5]\d", text
        ):
            yield Figure("duration", parse_stopwatch_time(text.replace(".", ":")))
        elif is_last and effort.lead.endswith(" for ") and " min" in effort.clause.sentence.text:
            yield Figure("duration", figure.value * SECONDS_PER_MINUTE)
        elif unit_m := find_omitted_unit(figure, effort, activity, context):
            yield Figure("distance", figure.value * unit_m, unit_m)
    elif figure.kind == "clock":
        if is_pace(figure, effort):
            yield replace(figure, kind="pace")
    elif figure.kind == "distance" and text.endswith("m"):
        yield read_letter_m(figure, effort, activity)
    elif effort.figures.keys() == {"pace"} and effort.role == "distance" and text.endswith(" mile"):
        yield from (figure, Figure("distance", METERS_PER_MILE))  # "ran a 7 minute mile"
    else:
        yield figure


def find_omitted_unit(
    figure: Figure, effort: Effort, activity: str | None, context: ParseContext
) -> float | None:
    """Return the unit of "ran 5", "6x800" or "swam 1500", in metres."""
    is_round = figure.value % 25 == 0
    if "repeats" in effort.figures:
        return 1 if is_round and figure.start >= effort.figures["repeats"].end else None
    if not NUMBER_END.match(effort.clause.text, figure.end):
        return None
    if activity in ("swimming", "rowing"):
        follows_name = re.search(r"(?:sw[iau]m|row|erg|total)\w*\W*$", effort.lead) is not None
        return 1 if follows_name and is_round and figure.value >= MIN_UNITLESS_METERS else None
    if figure.start != effort.start:
        return None
    follows_verb = re.search(r"\b(?:walked|hiked|biked|rode|running) $", effort.lead) is not None
    # A multiple of 5 could as well be minutes.
    is_distance = (
        effort.role == "distance"
        or "pace" in effort.figures
        or (follows_verb and figure.value % 5 > 0)
    )
    is_usual = figure.value <= MAX_UNITLESS_DISTANCE or "dist" in effort.lead
    return get_default_unit(context) if is_distance and is_usual else None


def is_pace(figure: Figure, effort: Effort) -> bool:
    """Tell the pace of "6 miles at 7:40" from the time of day of "5k at 6:30"."""
    distance = effort.figures.get("distance")
    text = f"{effort.clause.text[figure.end :]} {effort.clause.date_text}"
    if distance is None or distance.start > figure.start:
        return False
    is_round = figure.value % QUARTER_HOUR_MINUTES == 0
    is_in_miles = distance.unit_m == METERS_PER_MILE
    return not is_round or (is_in_miles and not CUES.find_phrase("day_part", text))


def read_letter_m(figure: Figure, effort: Effort, activity: str | None) -> Figure:
    """Read the "m" of "400m" as metres, of "30m run" as minutes and of "8m in 62:00" as miles."""
    is_short = SHORT_DISTANCES.search(f"{activity} {effort.clause.text}")
    is_counted = not {"repeats", "lengths"}.isdisjoint(effort.figures)
    if figure.unit_m != 1 or figure.value > MAX_MINUTES_WRITTEN_AS_M or is_short or is_counted:
        return figure
    is_timed = not {"duration", "pace", "clock"}.isdisjoint(effort.figures)
    is_run = activity in ("running", None) and figure.value <= MAX_UNITLESS_DISTANCE
    has_other_distance = re.search(r"\d ?(?:k|mi(?!n))", effort.clause.sentence.text)
    if is_timed or (not has_other_distance and figure.value % (5 if is_run else 1)):
        return Figure("distance", figure.value * METERS_PER_MILE, METERS_PER_MILE)
    return Figure("duration", figure.value * SECONDS_PER_MINUTE)
