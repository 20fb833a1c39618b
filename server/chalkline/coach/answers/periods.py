"""The dates of a question's period, and the words that name them in its answer."""

from datetime import date, timedelta

from chalkline.analytics.history import get_first_entry_date
from chalkline.coach.context import CommandContext
from chalkline.coach.errors import FuturePeriodError
from chalkline.coach.formatting import (
    format_count,
    format_date,
    format_full_day,
    format_month,
)
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import Period
from chalkline.parsing.temporal.calendar import get_calendar_range

MAX_ROLLING_LABEL_DAYS = 90
MAX_YEAR_DAYS = 366
MONTHS_PER_YEAR = 12
MEAN_MONTH_DAYS = 365.25 / MONTHS_PER_YEAR


def build_recent_period(day_count: int, today: date) -> Period:
    return Period(start=DateRange.from_end(today, day_count).start)


def resolve_period(period: Period, context: CommandContext) -> DateRange:
    """Return the elapsed part of `period`. With no start, it begins at the user's first entry."""
    end = min(period.end or context.today, context.today)
    if period.start is None:
        return DateRange(min(get_first_entry_date(context.user) or end, end), end)
    if period.start > end:
        raise FuturePeriodError
    return DateRange(period.start, end)


def limit_to_history(date_range: DateRange, context: CommandContext) -> DateRange:
    """Drop the weeks before the user's first entry, which would count as rest or missed days."""
    if date_range.day_count <= DAYS_PER_WEEK:
        return date_range
    first_day = get_first_entry_date(context.user) or date_range.start
    starts_early = first_day in date_range and (first_day - date_range.start).days >= DAYS_PER_WEEK
    return DateRange(first_day, date_range.end) if starts_early else date_range


def limit_to_last_year(date_range: DateRange) -> DateRange:
    return DateRange.from_end(date_range.end, min(date_range.day_count, MAX_YEAR_DAYS))


def describe_age(day: date, today: date) -> str:
    """Return the text that follows a date further back than yesterday: `, 5 days ago`."""
    age_days = (today - day).days
    return f", {age_days} days ago" if age_days > 1 else ""


def describe_period(date_range: DateRange, today: date) -> str:
    """Return an adverbial that leaves no doubt about the dates, such as `in December 2026`."""
    start, end, day_count = date_range.start, date_range.end, date_range.day_count
    if day_count == 1:
        return format_full_day(start, today)
    if end == today:
        return describe_open_period(date_range)
    if date_range == get_calendar_range("month", start):
        return f"in {format_month(end, today)}"
    if date_range == get_calendar_range("year", start):
        return f"in {start.year}"
    dates = f"{format_date(start, today)} to {format_date(end, today)}"
    is_last_week = date_range == get_calendar_range("week", today - timedelta(days=DAYS_PER_WEEK))
    return f"last week ({dates})" if is_last_week else f"from {dates}"


def describe_open_period(date_range: DateRange) -> str:
    today, day_count = date_range.end, date_range.day_count
    if date_range.start == get_calendar_range("week", today).start:
        return "this week"
    if date_range.start == today.replace(day=1) and today.month > 1:
        return "this month"
    is_round = day_count % DAYS_PER_WEEK == 0 or day_count % 10 == 0
    if is_round and day_count <= MAX_ROLLING_LABEL_DAYS and date_range.start.day != 1:
        return f"in the last {day_count} days"
    return f"since {format_date(date_range.start, today)}"


def describe_searched_period(period: Period, date_range: DateRange, today: date) -> str:
    """Like `describe_period`, but `so far` for the whole history."""
    return "so far" if period == Period() else describe_period(date_range, today)


def get_range_label(date_range: DateRange, today: date) -> str:
    """Return the short form of a period that heads a chart."""
    if date_range.end == today:
        return get_open_range_label(date_range)
    start, end = date_range.start, date_range.end
    return f"{start.day} {start:%b} to {end.day} {end:%b}"


def get_open_range_label(date_range: DateRange) -> str:
    """Label a long range in months if it is within a week of whole ones, else by its start."""
    start, day_count = date_range.start, date_range.day_count
    if day_count <= MAX_ROLLING_LABEL_DAYS:
        return f"{day_count} days" if day_count > 1 else "Today"
    month_count = round(day_count / MEAN_MONTH_DAYS)
    if abs(day_count - month_count * MEAN_MONTH_DAYS) > DAYS_PER_WEEK:
        is_over_a_year = day_count > MAX_YEAR_DAYS
        return f"Since {start:%b %Y}" if is_over_a_year else f"Since {start.day} {start:%b}"
    year_count, extra_month_count = divmod(month_count, MONTHS_PER_YEAR)
    return f"{month_count} months" if extra_month_count else format_count(year_count, "year")
