"""Conversion between a `Schedule` and an RRULE."""

import re
from calendar import monthrange
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from itertools import islice
from math import gcd
from typing import cast

from chalkline.core.units import HOURS_PER_DAY
from chalkline.parsing.commands.reminders import LAST, Frequency
from chalkline.reminders.errors import InvalidRuleError
from chalkline.reminders.rule_syntax import WEEKDAY_CODES, parse_timestamp, split_rule
from chalkline.reminders.schedule import MAX_DATE, Schedule

MONTHS_PER_YEAR = 12
LEAP_YEAR = 2000


def parse_rule(rule: str | None, start: datetime) -> Schedule:
    """Return the schedule of `rule`. Whatever it omits is taken from the local time `start`."""
    if not rule:
        return Schedule(start, (start.hour,), start.minute)
    parts = split_rule(rule)
    position = re.match(r"[+-]?\d", parts.get("BYDAY", ""))
    schedule = Schedule(
        start=start,
        hours=parse_numbers(parts.get("BYHOUR", "")),
        minute=int(parts.get("BYMINUTE", start.minute)),
        frequency=cast(Frequency, parts["FREQ"].replace("HOURLY", "DAILY").lower()),
        interval=int(parts.get("INTERVAL", 1)),
        weekdays=tuple(
            index for index, code in enumerate(WEEKDAY_CODES) if code in parts.get("BYDAY", "")
        ),
        month_days=parse_numbers(parts.get("BYMONTHDAY", "")),
        week_of_month=int(position[0]) if position else None,
        months=parse_numbers(parts.get("BYMONTH", "")),
        week_start=WEEKDAY_CODES.index(parts.get("WKST", "MO")),
        until=parse_until(parts["UNTIL"], start) if "UNTIL" in parts else None,
    )
    if parts["FREQ"] == "HOURLY":
        schedule = expand_hourly_interval(schedule)
    schedule = replace(schedule, hours=schedule.hours or (start.hour,))
    if schedule.frequency == "yearly":
        schedule = simplify_yearly_schedule(schedule)
    validate_day_filters(schedule)
    schedule = apply_default_days(schedule)
    if schedule.months and schedule.frequency == "monthly":
        validate_months(schedule)
    return limit_count(schedule, int(parts["COUNT"])) if "COUNT" in parts else schedule


def format_rule(schedule: Schedule) -> str | None:
    if schedule.frequency == "once":
        return None
    position = schedule.week_of_month or ""
    parts = {
        "FREQ": schedule.frequency.upper(),
        "INTERVAL": str(schedule.interval) if schedule.interval > 1 else "",
        "BYMONTH": ",".join(map(str, schedule.months)),
        "BYDAY": ",".join(f"{position}{WEEKDAY_CODES[index]}" for index in schedule.weekdays),
        "BYMONTHDAY": ",".join(map(str, schedule.month_days)),
        "BYHOUR": ",".join(map(str, schedule.hours)),
        "BYMINUTE": str(schedule.minute),
        "UNTIL": f"{schedule.end_date:%Y%m%d}" if schedule.end_date else "",
        "WKST": WEEKDAY_CODES[schedule.week_start] if schedule.week_start else "",
    }
    return ";".join(f"{name}={value}" for name, value in parts.items() if value)


def parse_numbers(text: str) -> tuple[int, ...]:
    return tuple(sorted({int(item) for item in text.split(",") if item}))


def parse_until(text: str, start: datetime) -> datetime:
    until = parse_timestamp(text)
    end_time = until.time() if "T" in text else time.max
    return datetime.combine(until, end_time, until.tzinfo or start.tzinfo)


def expand_hourly_interval(schedule: Schedule) -> Schedule:
    """Only an interval that divides a day keeps the same wall-clock times every day."""
    steps = range(schedule.start.hour % schedule.interval, HOURS_PER_DAY, schedule.interval)
    hours = tuple(hour for hour in schedule.hours or steps if hour in steps)
    if HOURS_PER_DAY % schedule.interval or not hours:
        raise InvalidRuleError
    return replace(schedule, hours=hours, interval=1)


def simplify_yearly_schedule(schedule: Schedule) -> Schedule:
    """Return an equal schedule that is monthly, or yearly on the date of its `start`."""
    start = schedule.start
    if schedule.week_of_month and not schedule.months:
        # Without BYMONTH, the position counts through the whole year.
        raise InvalidRuleError
    months = schedule.months or (() if schedule.weekdays or schedule.month_days else (start.month,))
    days = schedule.month_days or (start.day,)
    if len(months) == len(days) == 1 and LAST not in days and not schedule.weekdays:
        first_date = find_first_yearly_date(schedule, months[0], days[0])
        first_start = max(start, datetime.combine(first_date, time.min, start.tzinfo))
        return replace(schedule, start=first_start, months=(), month_days=())
    if schedule.interval > 1:
        raise InvalidRuleError
    return replace(schedule, frequency="monthly")


def find_first_yearly_date(schedule: Schedule, month: int, day: int) -> date:
    for year in range(schedule.start.year, MAX_DATE.year, schedule.interval):
        if day <= monthrange(year, month)[1] and date(year, month, day) >= schedule.start_date:
            return date(year, month, day)
    raise InvalidRuleError


def validate_day_filters(schedule: Schedule) -> None:
    is_monthly = schedule.frequency == "monthly"
    if schedule.month_days:
        is_valid = is_monthly and not schedule.weekdays
    elif schedule.week_of_month:
        is_valid = is_monthly
    else:
        is_valid = not schedule.weekdays or schedule.interval == 1 or schedule.frequency == "weekly"
    if not is_valid:
        raise InvalidRuleError


def apply_default_days(schedule: Schedule) -> Schedule:
    start = schedule.start
    if schedule.week_of_month:
        return schedule
    if schedule.frequency == "weekly" or schedule.weekdays:
        weekdays = schedule.weekdays or (start.weekday(),)
        return replace(schedule, frequency="weekly", weekdays=weekdays)
    if schedule.frequency == "monthly":
        return replace(schedule, month_days=schedule.month_days or (start.day,))
    return schedule


def validate_months(schedule: Schedule) -> None:
    """Require one of `months` that the monthly `interval` reaches and that has a listed day."""
    step = gcd(schedule.interval, MONTHS_PER_YEAR)
    first_day = min(schedule.month_days, default=1)
    if not any(
        (month - schedule.start.month) % step == 0 and first_day <= monthrange(LEAP_YEAR, month)[1]
        for month in schedule.months
    ):
        raise InvalidRuleError


def limit_count(schedule: Schedule, count: int) -> Schedule:
    occurrences = schedule.iterate_occurrences(schedule.start - timedelta(days=1))
    return replace(schedule, until=max(islice(occurrences, count), default=schedule.until))
