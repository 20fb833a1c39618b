"""Ranges of local dates. This module imports no Django, so `parsing` can use it."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Self

DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class DateRange:
    """The dates from `start` to `end`, both included."""

    start: date
    end: date

    @classmethod
    def from_end(cls, end: date, day_count: int) -> Self:
        return cls(end - timedelta(days=day_count - 1), end)

    @classmethod
    def from_start(cls, start: date, day_count: int) -> Self:
        return cls(start, start + timedelta(days=day_count - 1))

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def get_preceding(self, day_count: int | None = None) -> "DateRange":
        """Return the `day_count` days before `start`; by default, as many as this range has."""
        return DateRange.from_end(self.start - timedelta(days=1), day_count or self.day_count)

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    def __iter__(self) -> Iterator[date]:
        return (self.start + timedelta(days=offset) for offset in range(self.day_count))


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())
