"""One value a day, and the ways to combine those values."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import date
from operator import itemgetter
from statistics import fmean
from typing import Literal

from chalkline.core.date_range import DateRange, get_week_start

# Keys are in ascending order. A date without a key is unknown, not zero.
DailyValues = dict[date, float]
Aggregation = Literal["sum", "avg", "last", "max"]

AGGREGATORS: dict[str, Callable[[Sequence[float]], float]] = {
    "sum": sum,
    "avg": fmean,
    "first": itemgetter(0),
    "last": itemgetter(-1),
    "max": max,
    "min": min,
}


def slice_values(values: DailyValues, date_range: DateRange) -> DailyValues:
    start, end = date_range.start, date_range.end
    return {day: value for day, value in values.items() if start <= day <= end}


def aggregate_values(values: DailyValues, aggregation: str) -> float | None:
    """Return `values` combined by `aggregation`, or None when no day is known."""
    return AGGREGATORS[aggregation](list(values.values())) if values else None


def group_by_week(values: DailyValues, aggregation: str) -> DailyValues:
    """Return one value for each week that has a known day, keyed by its Monday."""
    return group_values(values, aggregation, get_week_start)


def group_values(
    values: DailyValues, aggregation: str, get_group_start: Callable[[date], date]
) -> DailyValues:
    groups: dict[date, list[float]] = defaultdict(list)
    for day, value in values.items():
        groups[get_group_start(day)].append(value)
    return {start: AGGREGATORS[aggregation](group) for start, group in groups.items()}


def get_span_days(values: DailyValues) -> int:
    """Return the number of days between the first and the last known day."""
    return (max(values) - min(values)).days if values else 0


def get_net_change(values: DailyValues) -> float:
    """Return the last of the non-empty `values` minus the first."""
    return values[max(values)] - values[min(values)]
