"""Conversion between a `Schedule` and the subset of RFC 5545's RRULE that the API accepts.

dateutil's parser also accepts rules that never match, whose expansion runs to the year 9999.
"""

import re
from dataclasses import replace
from datetime import datetime, time, timedelta
from itertools import islice
from typing import cast

from dateutil.parser import isoparse

from chalkline.core.units import HOURS_PER_DAY
from chalkline.parsing.commands.reminders import Frequency
from chalkline.reminders.errors import InvalidRuleError, TooFrequentError
from chalkline.reminders.schedule import Schedule

WEEKDAY_CODES = ("MO", "TU", "WE", "TH", "FR", "SA", "SU")

WEEKDAY = f"(?:{'|'.join(WEEKDAY_CODES)})"
HOUR = r"(?:[01]?\d|2[0-3])"
MONTH_DAY = r"(?:-1|0?[1-9]|[12]\d|3[01])"
VALUE_PATTERNS = {
    "FREQ": "HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY",
    "INTERVAL": r"[1-9]\d?",
    "BYDAY": f"{WEEKDAY}(?:,{WEEKDAY})*|(?:-1|[1-4]){WEEKDAY}",
    "BYMONTHDAY": f"{MONTH_DAY}(?:,{MONTH_DAY})*",
    "BYHOUR": f"{HOUR}(?:,{HOUR})*",
    "BYMINUTE": r"[0-5]?\d",
    "BYSECOND": "0",
    "COUNT": r"[1-9]\d{0,2}",
    "UNTIL": r"2\d{7}(?:T\d{6}Z?)?",
    "WKST": "MO",
}


def parse_rule(rule: str | None, start: datetime) -> Schedule:
    """Return the schedule of `rule`. Whatever it omits is taken from the local time `start`."""
    if not rule:
        return Schedule(start, (start.hour,), start.minute)
    parts = split_rule(rule)
    position = re.match(r"-?\d", parts.get("BYDAY", ""))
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
        until=parse_until(parts["UNTIL"], start) if "UNTIL" in parts else None,
    )
    if parts["FREQ"] == "HOURLY":
        schedule = expand_hourly_interval(schedule)
    validate_day_filters(schedule)
    schedule = apply_defaults(schedule)
    return limit_count(schedule, int(parts["COUNT"])) if "COUNT" in parts else schedule


def format_rule(schedule: Schedule) -> str | None:
    if schedule.frequency == "once":
        return None
    position = schedule.week_of_month or ""
    parts = {
        "FREQ": schedule.frequency.upper(),
        "INTERVAL": str(schedule.interval) if schedule.interval > 1 else "",
        "BYDAY": ",".join(f"{position}{WEEKDAY_CODES[index]}" for index in schedule.weekdays),
        "BYMONTHDAY": ",".join(map(str, schedule.month_days)),
        "BYHOUR": ",".join(map(str, schedule.hours)),
        "BYMINUTE": str(schedule.minute),
        "UNTIL": f"{schedule.end_date:%Y%m%d}" if schedule.end_date else "",
    }
    return ";".join(f"{name}={value}" for name, value in parts.items() if value)


def split_rule(rule: str) -> dict[str, str]:
    if re.search(r"MINUTELY|SECONDLY|BY(?:MINUTE|SECOND)=\d+,", rule):
        raise TooFrequentError
    parts = {}
    for part in rule.split(";"):
        name, _, value = part.partition("=")
        pattern = VALUE_PATTERNS.get(name)
        if name in parts or not pattern or not re.fullmatch(pattern, value, re.ASCII):
            raise InvalidRuleError
        parts[name] = value
    if "FREQ" not in parts:
        raise InvalidRuleError
    return parts


def parse_numbers(text: str) -> tuple[int, ...]:
    return tuple(sorted({int(item) for item in text.split(",") if item}))


def parse_until(text: str, start: datetime) -> datetime:
    try:
        until = isoparse(text)
    except ValueError:
        raise InvalidRuleError from None
    end_time = until.time() if "T" in text else time.max
    return datetime.combine(until, end_time, until.tzinfo or start.tzinfo)


def expand_hourly_interval(schedule: Schedule) -> Schedule:
    """Only an interval that divides a day keeps the same wall-clock times every day."""
    steps = range(schedule.start.hour % schedule.interval, HOURS_PER_DAY, schedule.interval)
    hours = tuple(hour for hour in schedule.hours or steps if hour in steps)
    if HOURS_PER_DAY % schedule.interval or not hours:
        raise InvalidRuleError
    return replace(schedule, hours=hours, interval=1)


def validate_day_filters(schedule: Schedule) -> None:
    if schedule.frequency == "monthly":
        is_valid = not schedule.month_days if schedule.week_of_month else not schedule.weekdays
    else:
        is_every_day = (schedule.frequency, schedule.interval) == ("daily", 1)
        is_valid = not (schedule.month_days or schedule.week_of_month) and (
            not schedule.weekdays or is_every_day or schedule.frequency == "weekly"
        )
    if not is_valid:
        raise InvalidRuleError


def apply_defaults(schedule: Schedule) -> Schedule:
    start = schedule.start
    schedule = replace(schedule, hours=schedule.hours or (start.hour,))
    if schedule.week_of_month:
        return schedule
    if schedule.frequency == "monthly":
        return replace(schedule, month_days=schedule.month_days or (start.day,))
    if schedule.frequency == "weekly" or schedule.weekdays:
        weekdays = schedule.weekdays or (start.weekday(),)
        return replace(schedule, frequency="weekly", weekdays=weekdays)
    return schedule


def limit_count(schedule: Schedule, count: int) -> Schedule:
    occurrences = schedule.iterate_occurrences(schedule.start - timedelta(days=1))
    return replace(schedule, until=max(islice(occurrences, count), default=schedule.until))
