"""Combines the efforts of one activity and date, so that nothing is counted twice."""

import math
from dataclasses import dataclass, field

from chalkline.parsing.cardio.activities import get_limits
from chalkline.parsing.cardio.efforts import CUES, PHASES, Effort
from chalkline.parsing.cardio.figures import Figure, FigureKind, Figures
from chalkline.parsing.cardio.sets import get_distance, get_repeat_count, get_speed
from chalkline.parsing.clauses.types import Clause
from chalkline.parsing.context import ParseContext
from chalkline.parsing.text.words import list_words

RESTATEMENT_TOLERANCE = 0.05
MAX_WORDS_BEFORE_LIST_ITEM = 3
# A "total" that is this many times the only effort covers more than one day.
MIN_PERIOD_TOTAL_RATIO = 2.2


@dataclass(eq=False)
class Session:
    """One activity on one date. `activity` is None until it is inferred.

    Attributes:
        efforts: The efforts that become sets.
        has_breakdown: Some figures were parts of the last of `efforts`.
        unexplained: An effort that is neither a set nor a part of one.
    """

    activity: str | None
    clauses: list[Clause] = field(default_factory=list)
    efforts: list[Effort] = field(default_factory=list)
    has_breakdown: bool = False
    unexplained: Effort | None = None


def add_effort(session: Session, effort: Effort, is_named: bool, context: ParseContext) -> None:
    """Add `effort` as a set, a detail of the last set, a part of it or the total of all.

    `is_named` means that its clause introduces the activity, as "ran" does and "the run" does not.
    """
    session.clauses.append(effort.clause)
    last = session.efforts[-1] if session.efforts else None
    if effort.role == "part" or (last and is_inside(effort, last)):
        session.has_breakdown = True
    elif last is None:
        start_effort(session, effort)
    elif effort.role == "total":
        apply_total(session, effort)
    elif is_separate(effort, last, session, is_named):
        start_effort(session, effort)
    elif is_detail(effort, last, session, context):
        last.figures = effort.figures | last.figures
    elif not any(list_amounts(effort.figures)):
        return
    elif not session.has_breakdown and is_list_item(effort, last, is_named):
        session.efforts.append(effort)
    elif exceeds(effort.figures, last.figures):
        session.unexplained = effort
    else:
        session.has_breakdown = True


def start_effort(session: Session, effort: Effort) -> None:
    session.clauses.append(effort.clause)
    session.efforts.append(effort)
    session.has_breakdown = False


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
    return "+" in effort.lead or CUES.find_phrase("sequence", effort.lead) is not None


def is_inside(effort: Effort, last: Effort) -> bool:
    """Detect the start of a breakdown: "8 miles with 3 at tempo", "10k: 2k warm-up, 6x1k"."""
    if last.role in PHASES or follows_in_sequence(effort) or effort.role == "total":
        return False
    is_interval = "repeats" in effort.figures and "repeats" not in last.figures
    is_smaller = not exceeds(effort.figures, last.figures)
    is_same_sentence = effort.clause.sentence is last.clause.sentence
    is_total = any(
        list_amounts(last.figures)
        if is_same_sentence or is_interval
        else pair_amounts(effort.figures, last.figures)
    )
    return is_total and is_smaller and (is_interval or effort.role in ("inner", "warm_up"))


def is_separate(effort: Effort, last: Effort, session: Session, is_named: bool) -> bool:
    """Return whether the wording marks `effort` as done besides `last`."""
    if not any(list_amounts(effort.figures)) or effort.role == "elapsed":
        return False
    if follows_in_sequence(effort) and not session.has_breakdown:
        return True
    if effort.clause is last.clause:
        return False
    if not (is_named or pair_amounts(effort.figures, last.figures)):
        return False
    day_part, last_day_part = (
        CUES.find_phrase("day_part", f"{item.lead} {item.clause.text} {item.clause.date_text}")
        for item in (effort, last)
    )
    return day_part not in (None, last_day_part) or bool(
        CUES.find_phrase("repetition", effort.clause.separator + effort.clause.text)
        and not session.has_breakdown
    )


def is_detail(effort: Effort, last: Effort, session: Session, context: ParseContext) -> bool:
    """Return whether `effort` restates `last`, or gives its missing distance, time or pace."""
    is_other_phase = effort.role in PHASES or (
        last.role in PHASES and effort.clause is not last.clause and effort.role != "elapsed"
    )
    if is_other_phase or not agrees_with(effort.figures, last.figures):
        return False
    if effort.lead.strip(" ") == "\n" and effort.clause.text == last.clause.text:
        return False  # The same line twice is two sets.
    speed = get_speed(effort.figures | last.figures, session.activity, context)
    is_stated = effort.role == "elapsed" or not any(list_amounts(effort.figures))
    return is_stated or speed is None or get_limits(session.activity).is_usual_speed(speed)


def is_list_item(effort: Effort, last: Effort, is_named: bool) -> bool:
    if effort.role in PHASES or last.role in PHASES:
        return True
    if effort.clause is last.clause:
        return False
    if effort.clause.sentence is last.clause.sentence:
        is_interval = "repeats" in effort.figures or exceeds(effort.figures, last.figures)
        return is_named or is_interval or effort.lead.strip() == "and"
    starts_line = effort.clause.line_index != last.clause.line_index
    is_terse = len(list_words(effort.lead)) <= MAX_WORDS_BEFORE_LIST_ITEM
    return starts_line and is_terse and (is_named or bool(get_distance(effort.figures)))


def apply_total(session: Session, total: Effort) -> None:
    last = session.efforts[-1]
    is_whole = len(session.efforts) == 1 and not (last.role in PHASES or "repeats" in last.figures)
    if not any(list_amounts(total.figures)) or (
        is_whole and agrees_with(total.figures, last.figures)
    ):
        last.figures |= total.figures
    elif is_whole and not exceeds(total.figures, last.figures):
        session.efforts.append(total)  # "ran 5k and finished with 1k easy"
    elif not is_whole or not exceeds(total.figures, last.figures, MIN_PERIOD_TOTAL_RATIO):
        total.figures = ({} if is_whole else sum_amounts(session.efforts)) | total.figures
        session.efforts = [total]
        session.has_breakdown = True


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
