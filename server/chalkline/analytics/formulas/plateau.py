"""Detection of an exercise whose estimated 1RM has stopped rising."""

from dataclasses import dataclass
from datetime import date

from chalkline.analytics.formulas.daily_values import DailyValues
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange

MIN_SESSION_COUNT = 4
MIN_SPAN_DAYS = 21
# Absorbs floating-point error, so that equal estimates from different sets tie.
TOLERANCE = 1e-6


@dataclass(frozen=True)
class Plateau:
    """The sessions from the one that first reached `best_value` to the latest."""

    date_range: DateRange
    session_count: int
    best_value: float

    @property
    def week_count(self) -> int:
        return round((self.date_range.day_count - 1) / DAYS_PER_WEEK)


def detect_plateau(session_bests: DailyValues) -> Plateau | None:
    """Return the current plateau in `session_bests`, each session's best estimated 1RM.

    The rule takes the fewest latest sessions that number four and span 21 days, and holds when
    none of them beats the first.
    """
    days, values = list(session_bests), list(session_bests.values())
    window_index = find_window_start(days)
    if window_index is None or max(values[window_index:]) > values[window_index] + TOLERANCE:
        return None
    start_index = find_first_at_level(values, window_index)
    return Plateau(
        date_range=DateRange(days[start_index], days[-1]),
        session_count=len(days) - start_index,
        best_value=values[start_index],
    )


def find_window_start(days: list[date]) -> int | None:
    for index in range(len(days) - MIN_SESSION_COUNT, -1, -1):
        if (days[-1] - days[index]).days >= MIN_SPAN_DAYS:
            return index
    return None


def find_first_at_level(values: list[float], level_index: int) -> int:
    """Return the earliest index that equals `values[level_index]` with nothing higher between."""
    level, first_index = values[level_index], level_index
    for index in range(level_index - 1, -1, -1):
        if values[index] > level + TOLERANCE:
            break
        if values[index] > level - TOLERANCE:
            first_index = index
    return first_index
