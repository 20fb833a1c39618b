"""When a reminder fires. All arithmetic is in the wall-clock time of the zone of `start`."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time

from dateutil import rrule

from chalkline.parsing.commands.reminders import LAST, Frequency

SHORTEST_MONTH_DAYS = 28
# Keeps a sparse rule with a large COUNT within the range of `datetime`.
MAX_DATE = date(2999, 12, 31)


@dataclass(frozen=True)
class Schedule:
    """Fires at `minute` past each of `hours`, so never more than hourly.

    Attributes:
        start: No occurrence precedes it, and `interval` counts from it.
        weekdays: Monday is 0.
        week_of_month: With `weekdays`, selects the first to fourth or the `LAST` one of a month.
        months: January is 1. Empty means every month.
        week_start: The weekday on which a week of a weekly `interval` begins.
    """

    start: datetime
    hours: tuple[int, ...]
    minute: int
    frequency: Frequency = "once"
    interval: int = 1
    weekdays: tuple[int, ...] = ()
    month_days: tuple[int, ...] = ()
    week_of_month: int | None = None
    months: tuple[int, ...] = ()
    week_start: int = 0
    until: datetime | None = None

    @property
    def times(self) -> list[time]:
        return [time(hour, self.minute) for hour in self.hours]

    @property
    def start_date(self) -> date:
        return self.start.date()

    @property
    def end_date(self) -> date | None:
        return self.until.astimezone(self.start.tzinfo).date() if self.until else None

    def find_next(self, after: datetime) -> datetime | None:
        return next(self.iterate_occurrences(after), None)

    def iterate_occurrences(self, after: datetime) -> Iterator[datetime]:
        """Yield the instants later than `after`, in UTC.

        A time that a clock change skips fires an hour later, and one that it repeats fires once.
        """
        for local_time in self.iterate_local_times(after):
            instant = local_time.astimezone(UTC)
            if self.until and instant > self.until:
                return
            if instant > after and instant >= self.start:
                after = instant
                yield instant

    def iterate_local_times(self, after: datetime) -> Iterator[datetime]:
        if self.frequency == "once":
            yield self.start
            return
        first_day = datetime.combine(after.astimezone(self.start.tzinfo), time.min)
        for day in self.build_day_rule().xafter(first_day, inc=True):
            yield from (datetime.combine(day, item, self.start.tzinfo) for item in self.times)

    def build_day_rule(self) -> rrule.rrule:
        month_days, position = self.month_days, self.week_of_month
        if len(month_days) == 1 and month_days[0] > SHORTEST_MONTH_DAYS:
            # A month that lacks the day uses its last day, where RFC 5545 would skip the month.
            month_days, position = (*month_days, LAST), 1
        return rrule.rrule(
            getattr(rrule, self.frequency.upper()),
            dtstart=self.start.date(),
            interval=self.interval,
            wkst=self.week_start,
            until=MAX_DATE,
            bymonth=self.months or None,
            byweekday=self.weekdays or None,
            bymonthday=month_days or None,
            bysetpos=position,
        )
