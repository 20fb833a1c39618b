"""Streaks, and training days against the weekly plan."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange

CONSISTENCY_WINDOW_DAYS = 14
MIN_CONSISTENT_RATIO = 0.5


@dataclass(frozen=True)
class Streaks:
    current_length: int
    longest_length: int
    longest_end: date | None


@dataclass(frozen=True)
class Consistency:
    completed_count: int
    planned_count: float

    @property
    def ratio(self) -> float:
        return self.completed_count / self.planned_count

    @property
    def is_inconsistent(self) -> bool:
        return self.ratio < MIN_CONSISTENT_RATIO


def compute_streaks(days: Collection[date], current_day: date, step_days: int = 1) -> Streaks:
    """Return the runs of `days` that are `step_days` apart.

    `current_day` is not over, so its absence does not end the current streak.
    """
    step = timedelta(days=step_days)
    lengths: dict[date, int] = {}
    for day in sorted(days):
        lengths[day] = lengths.get(day - step, 0) + 1
    return Streaks(
        current_length=lengths.get(current_day, lengths.get(current_day - step, 0)),
        longest_length=max(lengths.values(), default=0),
        longest_end=max(reversed(lengths), key=lengths.__getitem__, default=None),
    )


def compute_consistency(
    training_days: Collection[date], weekly_target: float, date_range: DateRange
) -> Consistency:
    return Consistency(
        completed_count=sum(day in date_range for day in training_days),
        planned_count=weekly_target * date_range.day_count / DAYS_PER_WEEK,
    )
