"""Combines the efforts of one activity and date, so that nothing is counted twice."""

import math
import re
from dataclasses import dataclass, field, replace

from chalkline.parsing.cardio.activities import get_limits
from chalkline.parsing.cardio.efforts import CUES, PHASES, Effort
from chalkline.parsing.cardio.figures import Figure, FigureKind, Figures
from chalkline.parsing.cardio.sets import get_distance, get_repeat_count, get_speed
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.context import ParseContext
from chalkline.parsing.text.words import list_words

NUMBERED_SESSION = re.compile(r"(?:run|ride|walk|swim|session|workout) #?[2-4]\b[ :-]+\d")
RESTATEMENT_TOLERANCE = 0.07
MAX_WORDS_BEFORE_LIST_ITEM = 3
# A "total" that is this many times the only effort covers more than one day.
MIN_PERIOD_TOTAL_RATIO = 2.2


@dataclass(eq=False)
class Session:
    """One activity on one date. `activity` is None until it is inferred.

    Attributes:
        efforts: The efforts that become sets.
        last_part: The latest effort that was a part of the last of `efforts`.
        unexplained: An effort that is neither a set nor a part of one.
    """

    activity: str | None
    clauses: list[Clause]
    efforts: list[Effort] = field(default_factory=list)
    last_part: Effort | None = None
    unexplained: Effort | None = None


def build_session(activity: str | None, efforts: list[Effort], context: ParseContext) -> Session:
    session = Session(activity, [effort.clause for effort in efforts])
    for effort in efforts:
        add_effort(session, effort, context)
    split_times = [
        item for item in efforts if item.role == "part" and item.figures.keys() == {"duration"}
    ]
    session.efforts = [
        interval
        for effort in drop_parts(session.efforts)
        for interval in time_intervals(effort, split_times)
    ]
    return session


def time_intervals(effort: Effort, split_times: list[Effort]) -> list[Effort]:
    """Give each interval of "3x1k: 4:10, 4:05, 4:01" its own time."""
    if "repeats" not in effort.figures or get_repeat_count(effort.figures) != len(split_times):
        return [effort]
    figures: Figures = {kind: item for kind, item in effort.figures.items() if kind != "repeats"}
    if not get_distance(figures):
        return [effort]
    return [replace(effort, figures=figures | split.figures) for split in split_times]


def add_effort(session: Session, effort: Effort, context: ParseContext) -> None:
    """Add `effort` as a set, a detail of the last set, a part of it or the total of all."""
    last = session.efforts[-1] if session.efforts else None
    if effort.role == "possible_time":
        if last and get_distance(last.figures) and is_detail(effort, last, session, context):
            last.figures = merge_figures(last.figures, effort.figures)
    elif (
        effort.role == "part"
        or continues_part(effort, session)
        or (last and is_inside(effort, last))
    ):
        session.last_part = effort
    elif last and is_total(effort, session):
        apply_total(session, effort)
    elif last is None or is_separate(effort, last, session):
        session.efforts.append(effort)
        session.last_part = None
    elif is_detail(effort, last, session, context):
        last.figures = merge_figures(last.figures, effort.figures)
    elif any(list_amounts(effort.figures)):
        add_conflicting_effort(session, effort, last)


def is_total(effort: Effort, session: Session) -> bool:
    """Detect a figure that is called a total, follows the cool-down or covers all the intervals."""
    if effort.role == "total":
        return True
    last = session.efforts[-1]
    if (
        effort.role in PHASES
        or "repeats" in effort.figures
        or effort.is_named
        or follows_in_sequence(effort)
    ):
        return False
    distance_m = sum(list_amounts(item.figures)[0] for item in session.efforts)
    is_covering = "repeats" in last.figures and 0 < distance_m <= get_distance(effort.figures)
    is_closing = last.role == "cool_down" and len(session.efforts) > 1 and effort.is_terse
    return is_covering or (is_closing and get_distance(effort.figures) >= max(distance_m, 1))


def add_conflicting_effort(session: Session, effort: Effort, last: Effort) -> None:
    if completes_hours(effort, last):
        last.figures = sum_amounts([last, effort])
    elif not session.last_part and is_list_item(effort, last):
        session.efforts.append(effort)
    elif not exceeds(effort.figures, last.figures):
        session.last_part = effort
    elif is_complete(effort.figures) and not is_complete(last.figures):
        session.efforts[-1] = effort
    elif effort.is_named or get_distance(effort.figures):
        session.unexplained = effort


def completes_hours(effort: Effort, last: Effort) -> bool:
    """Detect the second clause of "rode 1 hour and 25 minutes on the trainer"."""
    return effort.lead == " and " and last.clause.text.endswith(("hour", "hours"))


def is_complete(figures: Figures) -> bool:
    return bool(get_distance(figures)) and not figures.keys().isdisjoint(("duration", "pace"))


def merge_figures(first: Figures, second: Figures) -> Figures:
    """Combine two descriptions of one effort. A timed distance is more exact than a bare one."""
    units = {item["distance"].unit_m for item in (first, second) if "distance" in item}
    is_more_exact = is_complete(second) and not is_complete(first) and len(units) == 1
    return first | second if is_more_exact else second | first


def continues_part(effort: Effort, session: Session) -> bool:
    """Detect the pace of "10 miles including 4 hard at around 7:00 pace"."""
    is_same_clause = session.last_part is not None and session.last_part.clause is effort.clause
    is_closing_time = effort.figures.keys() == {"duration"} and (
        effort.lead.endswith(" in ") or ")" in effort.lead
    )
    return is_same_clause and effort.role != "total" and not is_closing_time


def list_amounts(figures: Figures) -> tuple[float, float]:
    """Return the stated distance and duration over all repeats, with 0 for a missing one."""
    duration_sec = figures["duration"].value if "duration" in figures else 0
    repeat_count = get_repeat_count(figures)
    return get_distance(figures) * repeat_count, duration_sec * repeat_count


def pair_amounts(first: Figures, second: Figures) -> list[tuple[float, float]]:
    """Return the amounts that both `first` and `second` state."""
    pairs = zip(list_amounts(first), list_amounts(second), strict=True)
    return [pair for pair in pairs if all(pair)]


def agrees_with(first: Figures, second: Figures) -> bool:
    pairs = pair_amounts(first, second)
    return all(math.isclose(*pair, rel_tol=RESTATEMENT_TOLERANCE) for pair in pairs)


def exceeds(first: Figures, second: Figures, ratio: float = 1) -> bool:
    return any(amount > other * ratio for amount, other in pair_amounts(first, second))


def follows_in_sequence(effort: Effort) -> bool:
    return "+" in effort.lead or CUES.has_phrase("sequence", effort.lead)


def is_inside(effort: Effort, last: Effort) -> bool:
    """Detect the start of a breakdown: "8 miles with 3 at tempo", "10k: 2k warm-up, 6x1k"."""
    if last.role in PHASES or follows_in_sequence(effort) or effort.role == "total":
        return False
    is_interval = "repeats" in effort.figures and "repeats" not in last.figures
    is_smaller = not exceeds(effort.figures, last.figures)
    is_same_sentence = effort.clause.sentence is last.clause.sentence
    has_total = any(
        list_amounts(last.figures)
        if is_same_sentence or is_interval
        else pair_amounts(effort.figures, last.figures)
    )
    is_in_parentheses = effort.lead.endswith("(") and not agrees_with(effort.figures, last.figures)
    is_marked = is_interval or is_in_parentheses or effort.role in ("inner", "warm_up")
    return has_total and is_smaller and is_marked


def is_separate(effort: Effort, last: Effort, session: Session) -> bool:
    """Return whether the wording marks `effort` as done besides `last`."""
    if not any(list_amounts(effort.figures)) or effort.role == "elapsed":
        return False
    if follows_in_sequence(effort) and not session.last_part:
        return True
    if effort.follows_other_activity and effort.is_named and effort.is_terse:
        return True  # "5 min walk, 20 min run, 5 min walk"
    if NUMBERED_SESSION.match(effort.clause.text) and effort.clause is not last.clause:
        return True
    has_same_kind = bool(pair_amounts(effort.figures, last.figures))
    if effort.clause is last.clause or not (effort.is_named or has_same_kind):
        return False
    day_part, last_day_part = find_day_part(effort), find_day_part(last)
    if day_part and day_part != last_day_part:
        return bool(last_day_part) or not agrees_with(effort.figures, last.figures)
    is_entry = effort.is_named or effort.clause.sentence is last.clause.sentence
    text = effort.clause.separator + effort.clause.text
    return is_entry and not session.last_part and CUES.has_phrase("repetition", text)


def find_day_part(effort: Effort) -> str | None:
    clause = effort.clause
    return CUES.find_phrase("day_part", f"{effort.lead} {clause.text} {clause.date_text}")


def is_detail(effort: Effort, last: Effort, session: Session, context: ParseContext) -> bool:
    """Return whether `effort` restates `last`, or gives its missing distance, time or pace."""
    is_other_phase = effort.role in PHASES or (
        last.role in PHASES and effort.clause is not last.clause and effort.role != "elapsed"
    )
    if is_other_phase or not agrees_with(effort.figures, last.figures):
        return False
    if (
        effort.clause.line_index != last.clause.line_index
        and effort.clause.text == last.clause.text
    ):
        return False  # The same line twice is two sets.
    activity = session.activity or ("running" if session.last_part else None)
    speed = get_speed(effort.figures | last.figures, activity, context)
    has_amounts = any(list_amounts(effort.figures)) and any(list_amounts(last.figures))
    is_stated = effort.role == "elapsed" or not has_amounts
    return is_stated or speed is None or get_limits(activity).is_usual_speed(speed)


def is_list_item(effort: Effort, last: Effort) -> bool:
    if effort.role in PHASES or last.role in PHASES:
        return True
    if effort.clause is last.clause or effort.role == "elapsed":
        return False
    if effort.clause.sentence is last.clause.sentence:
        is_longer = exceeds(effort.figures, last.figures) and not list_words(effort.lead)
        is_interval = "repeats" in effort.figures or is_longer
        return effort.is_named or is_interval or effort.lead.strip() == "and"
    starts_line = effort.clause.line_index != last.clause.line_index
    is_terse = len(list_words(effort.lead)) <= MAX_WORDS_BEFORE_LIST_ITEM
    return starts_line and is_terse and (effort.is_named or bool(get_distance(effort.figures)))


def apply_total(session: Session, total: Effort) -> None:
    last = session.efforts[-1]
    is_whole = len(session.efforts) == 1 and not (last.role in PHASES or "repeats" in last.figures)
    if not any(list_amounts(total.figures)) or (
        is_whole and agrees_with(total.figures, last.figures)
    ):
        last.figures |= total.figures
    elif is_whole and not exceeds(total.figures, last.figures):
        is_continuation = total.lead.endswith((" with ", " with a "))
        session.efforts += [total] if is_continuation else []  # "ran 5k and finished with 1k easy"
    elif not is_whole or not exceeds(total.figures, last.figures, MIN_PERIOD_TOTAL_RATIO):
        total.figures = ({} if is_whole else sum_amounts(session.efforts)) | total.figures
        session.efforts = [total]
        session.last_part = last


def sum_amounts(efforts: list[Effort]) -> Figures:
    """Return the sum of the distances, if every one of `efforts` has one, and so for durations."""
    kinds: tuple[FigureKind, ...] = ("distance", "duration")
    columns = zip(*(list_amounts(effort.figures) for effort in efforts), strict=True)
    has_intervals = any("repeats" in effort.figures for effort in efforts)
    return {
        kind: Figure(kind, sum(column))
        for kind, column in zip(kinds, columns, strict=True)
        if all(column) and not has_intervals
    }


def drop_parts(efforts: list[Effort]) -> list[Effort]:
    """Return only the first or last of `efforts`, if it is the sum of two or more others."""
    if len(efforts) > 2:
        for total, parts in ((efforts[0], efforts[1:]), (efforts[-1], efforts[:-1])):
            if total.role not in PHASES and is_sum(total, parts):
                return [total]
    return efforts


def is_sum(total: Effort, parts: list[Effort]) -> bool:
    sums = map(sum, zip(*(list_amounts(part.figures) for part in parts), strict=True))
    pairs = zip(list_amounts(total.figures), sums, strict=False)
    return any(amount and math.isclose(amount, other, rel_tol=0.02) for amount, other in pairs)
