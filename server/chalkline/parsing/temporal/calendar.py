"""Calendar arithmetic on the units in which people name periods."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from chalkline.core.date_range import DateRange, get_week_start

ONE_DAY = timedelta(days=1)
SATURDAY = 5
UNIT_LENGTHS = {
    "day": relativedelta(days=1),
    "night": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "fortnight": relativedelta(weeks=2),
    "month": relativedelta(months=1),
    "year": relativedelta(years=1),
}


def get_calendar_range(unit: str, day: date) -> DateRange:
    """Return the week, month or year that contains `day`. For any other unit, `day` alone."""
    starts = {
        "week": get_week_start(day),
        "month": day.replace(day=1),
        "year": day.replace(month=1, day=1),
    }
    if unit not in starts:
        return DateRange(day, day)
    return DateRange(starts[unit], starts[unit] + UNIT_LENGTHS[unit] - ONE_DAY)


def get_rolling_range(unit: str, count: int, today: date) -> DateRange:
    if (unit, count) == ("month", 1):
        return DateRange.from_end(today, 30)
    return DateRange(today - UNIT_LENGTHS[unit] * count + ONE_DAY, today)


def get_latest_weekend(day: date) -> DateRange:
    return DateRange.from_start(day - timedelta(days=(day.weekday() - SATURDAY) % 7), 2)


def get_previous_range(date_range: DateRange, today: date) -> DateRange:
    """Return the calendar week, month or year before `date_range` if it is one, so far or in
    full, and otherwise the same number of days."""
    for unit in ("week", "month", "year"):
        whole_range = get_calendar_range(unit, date_range.start)
        elapsed_range = DateRange(whole_range.start, min(whole_range.end, today))
        if date_range.day_count > 1 and date_range in (whole_range, elapsed_range):
            return get_calendar_range(unit, date_range.start - ONE_DAY)
    return date_range.get_preceding()
