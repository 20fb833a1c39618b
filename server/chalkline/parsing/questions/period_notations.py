"""The ways to name one period: "last week", "the past 30 days", "December", "the 3rd"."""

import re
from collections.abc import Callable
from datetime import date, timedelta

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.temporal.calendar import (
    UNIT_LENGTHS,
    get_calendar_range,
    get_latest_weekend,
    get_rolling_range,
)
from chalkline.parsing.temporal.dates import MONTHS, WEEKDAYS

Match = re.Match[str]

COUNT_WORDS = {"a": 1, "couple": 2, "few": 3}
HOLIDAYS = {
    "christmas eve": (12, 24),
    "christmas day": (12, 25),
    "christmas": (12, 25),
    "boxing day": (12, 26),
    "new year eve": (12, 31),
    "new year day": (1, 1),
    "new year": (1, 1),
    "halloween": (10, 31),
}
MONTH_NUMBERS = {"sept": 9} | {
    name: number for number, month in enumerate(MONTHS, 1) for name in (month, month[:3])
}
MONTH_NAME = "|".join(MONTH_NUMBERS)

UNIT = rf"(?P<unit>{'|'.join(UNIT_LENGTHS)})"
CALENDAR_UNIT = "(?P<unit>week|month|year)"
COUNT = r"(?:a )?(?P<count>[1-9]\d{0,2}|couple|few)(?: of)?"
MONTH = rf"(?:last |the month of )?(?P<month>{MONTH_NAME})(?! i\b)(?: (?P<year>20\d\d))?"
WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAYS)})"
EDGE = r"(?:the )?(?P<edge>start|beginning|end|(?:first|last) week|(?:first|second) half) of"
RELATIVE = r"(?P<relative>this|current|the|last|previous|prior)"


def get_count(match: Match) -> int:
    count = match.groupdict().get("count") or "a"
    return COUNT_WORDS.get(count) or int(count)


def resolve_rolling(match: Match, today: date) -> DateRange:
    return get_rolling_range(match["unit"], get_count(match), today)


def resolve_calendar(match: Match, today: date) -> DateRange:
    offset = 0 if match.groupdict().get("relative") in (None, "this", "current", "the") else 1
    return get_calendar_range(match["unit"], today - UNIT_LENGTHS[match["unit"]] * offset)


def resolve_before_last(match: Match, today: date) -> DateRange:
    return get_calendar_range(match["unit"], today - UNIT_LENGTHS[match["unit"]] * 2)


def resolve_ago(match: Match, today: date) -> DateRange:
    return DateRange.from_start(today - UNIT_LENGTHS[match["unit"]] * get_count(match), 1)


def resolve_weekend(match: Match, today: date) -> DateRange:
    return get_latest_weekend(today - timedelta(days=2) if "last" in match[0] else today)


def resolve_weekday(match: Match, today: date) -> DateRange:
    offset = timedelta(days=WEEKDAYS.index(match["weekday"]))
    return DateRange.from_start(resolve_calendar(match, today).start + offset, 1)


def resolve_month(match: Match, today: date) -> DateRange:
    month = MONTH_NUMBERS[match["month"]]
    is_last_year = month > today.month or (month == today.month and match[0].startswith("last"))
    year = int(match["year"] or today.year - is_last_year)
    return get_calendar_range("month", date(year, month, 1))


def resolve_year(match: Match, today: date) -> DateRange:
    return get_calendar_range("year", date(int(match["year"] or today.year), 1, 1))


def resolve_edge(match: Match, today: date) -> DateRange:
    resolve_whole = resolve_month if "month" in match.groupdict() else resolve_calendar
    whole_range = resolve_whole(match, today)
    first_half_days = whole_range.day_count // 2
    day_counts = {
        "first half": first_half_days,
        "second half": whole_range.day_count - first_half_days,
    }
    day_count = day_counts.get(match["edge"], DAYS_PER_WEEK if "week" in match["edge"] else 1)
    if match["edge"] in ("end", "last week", "second half"):
        return DateRange.from_end(whole_range.end, day_count)
    return DateRange.from_start(whole_range.start, day_count)


def resolve_middle(match: Match, today: date) -> DateRange:
    return DateRange.from_start(resolve_month(match, today).start.replace(day=12), DAYS_PER_WEEK)


def resolve_holiday(match: Match, today: date) -> DateRange:
    month_and_day = HOLIDAYS[match["holiday"]]
    year = today.year - (month_and_day > (today.month, today.day))
    day, margin = date(year, *month_and_day), timedelta(days=match[0].startswith("over"))
    return DateRange(day - margin, day + margin)


def resolve_day_of_month(match: Match, today: date) -> DateRange:
    day = int(match["day"])
    month = today if day <= today.day else today - UNIT_LENGTHS["month"]
    return DateRange.from_start(month.replace(day=day), 1)


def resolve_numeric_date(match: Match, today: date) -> DateRange:
    """Of the day-first and the month-first reading, return the more recent."""
    first, second = int(match["first"]), int(match["second"])
    readings = [
        date(
            int(match["year"] or today.year - ((month, day) > (today.month, today.day))), month, day
        )
        for day, month in ((first, second), (second, first))
        if month <= len(MONTHS)
    ]
    return DateRange.from_start(max(day for day in readings if day <= today), 1)


NOTATION_SOURCES: tuple[tuple[str, Callable[[Match, date], DateRange]], ...] = (
    (rf"{EDGE} {MONTH}", resolve_edge),
    (rf"(?:mid|the middle of) {MONTH}", resolve_middle),
    (rf"{EDGE} {RELATIVE} {CALENDAR_UNIT}", resolve_edge),
    (rf"{WEEKDAY} (?:of )?{RELATIVE} (?P<unit>week)", resolve_weekday),
    (rf"{RELATIVE} (?P<unit>week) (?:on )?{WEEKDAY}", resolve_weekday),
    (rf"(?:the )?{CALENDAR_UNIT} before last", resolve_before_last),
    (rf"(?:{COUNT}|a) (?P<unit>week|fortnight|month|year)s? (?:ago|back)", resolve_ago),
    (
        r"(?<!top )(?<!best )(?<!worst )(?<!first )"
        rf"(?:(?:the |these )?(?:last|past|previous) )?{COUNT} ?{UNIT}s?"
        r"\b(?! (?:ago|back|before|after|in a row|straight|(?:a|per|each|every) (?:week|month)))",
        resolve_rolling,
    ),
    (
        r"(?:(?:the )?(?:last|past) )?(?P<count>[1-9]\d{0,2})d",
        lambda match, today: DateRange.from_end(today, get_count(match)),
    ),
    (rf"(?:the last|(?:the |this )?past|my) {CALENDAR_UNIT}", resolve_rolling),
    (r"(?:the |this )?(?:last |past )?(?P<unit>fortnight)", resolve_rolling),
    (
        rf"(?:the )?(?P<relative>this|current|last|previous|prior) {CALENDAR_UNIT}",
        resolve_calendar,
    ),
    (
        rf"(?:for|of) the {CALENDAR_UNIT}(?<!day of the week)(?<!days of the week)(?! before| of)",
        resolve_calendar,
    ),
    (rf"{CALENDAR_UNIT} to date", resolve_calendar),
    (r"(?:this past|this|last|(?:over|for|from) the) weekend", resolve_weekend),
    (MONTH, resolve_month),
    (
        r"ytd|(?:(?<=in |of )|(?<=for )|(?<=since )|(?<=during ))(?P<year>20[1-9]\d)(?! ?k?cal)",
        resolve_year,
    ),
    (rf"(?:over )?(?:the )?(?P<holiday>{'|'.join(HOLIDAYS)})", resolve_holiday),
    (r"the (?P<day>\d\d?)(?:st|nd|rd|th)", resolve_day_of_month),
    (
        r"(?:(?<=on )|(?<=since ))(?P<first>\d\d?)/(?P<second>\d\d?)(?:/(?P<year>20\d\d))?",
        resolve_numeric_date,
    ),
)
NOTATIONS = [
    (re.compile(rf"(?<![\w.])(?:{pattern})\b"), resolve) for pattern, resolve in NOTATION_SOURCES
]
