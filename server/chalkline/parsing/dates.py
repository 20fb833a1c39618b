"""References to today or a past day, such as "yesterday", "on Friday" and "3 Jan"."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, timedelta

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTHS = (
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
)

_WEEKDAY = "|".join((*WEEKDAYS, "tues?", "weds", "thurs?", "thu", "fri"))
# "sat", "sun", "wed" and "mon" are also ordinary words, so they need a preposition or a label.
_SHORT_WEEKDAY = r"(?:(?<=on )|(?<=last ))(?:mon|wed|sat|sun)|^(?:mon|wed|(?:sat|sun)(?= ?[:-]|$))"
_MONTH = "|".join((*MONTHS, "sept", *(month[:3] for month in MONTHS)))
_DAY = r"(?P<day>[0-3]?\d)(?:st|nd|rd|th)?"
_YEAR = r"(?:,? (?P<year>20\d\d))?"
_WEEKDAY_PREFIX = rf"(?:on )?(?:(?:{_WEEKDAY}|mon|wed|sat|sun),? )?(?:the )?"


@dataclass(frozen=True)
class DateMatch:
    value: date
    start: int
    end: int


def _find_by_prefix(names: tuple[str, ...], text: str) -> int:
    return next(index for index, name in enumerate(names) if name.startswith(text[:3]))


def _resolve_days_ago(match: re.Match[str], today: date) -> date:
    count = int(match["count"]) if match["count"].isdigit() else 1 + ("couple" in match["count"])
    return today - timedelta(days=count * (7 if match["unit"] == "week" else 1))


def _resolve_weekday(match: re.Match[str], today: date) -> date:
    days_ago = (today.weekday() - _find_by_prefix(WEEKDAYS, match["weekday"])) % 7
    return today - timedelta(days=days_ago or (7 if "last" in match[0] else 0))


def _resolve_calendar_date(match: re.Match[str], today: date) -> date:
    month_text, day = match["month"], int(match["day"])
    month = int(month_text) if month_text.isdigit() else _find_by_prefix(MONTHS, month_text) + 1
    latest_year = today.year - ((month, day) > (today.month, today.day))
    return date(int(match["year"] or latest_year), month, day)


def _resolve_numeric_date(match: re.Match[str], today: date) -> date:
    """Read "7/1/27" in whichever order of day and month is closer to `today`."""
    first, second = int(match["first"]), int(match["second"])
    candidates = [
        date(2000 + int(match["year"]), month, day)
        for month, day in ((first, second), (second, first))
        if month <= len(MONTHS) and int(match["year"]) in (today.year % 100, today.year % 100 - 1)
    ]
    return min(candidates, key=lambda candidate: abs(today - candidate))


_Resolver = Callable[[re.Match[str], date], date]
_NOTATIONS: tuple[tuple[str, _Resolver], ...] = (
    (r"(?:the )?(?:day before yesterday|night before last)", lambda _, day: day - timedelta(2)),
    (r"yesterday|yesturday|yday|yest|last (?:night|nite)", lambda _, day: day - timedelta(1)),
    (r"today|tonight|this (?:morning|afternoon|evening|am)", lambda _, day: day),
    (
        r"(?P<count>\d{1,3}|(?:a )?couple(?: of)?|a) (?P<unit>day|night|week)s? (?:ago|back)",
        _resolve_days_ago,
    ),
    (r"^(?P<first>\d\d?)[/.](?P<second>\d\d?)[/.](?:20)?(?P<year>\d\d)", _resolve_numeric_date),
    (r"(?P<year>20\d\d)[-/](?P<month>\d\d)[-/](?P<day>\d\d)", _resolve_calendar_date),
    (rf"{_WEEKDAY_PREFIX}{_DAY} (?:of )?(?P<month>{_MONTH}){_YEAR}", _resolve_calendar_date),
    (rf"{_WEEKDAY_PREFIX}(?P<month>{_MONTH}) {_DAY}{_YEAR}(?! ?x|\.\d)", _resolve_calendar_date),
    (
        rf"(?:on )?(?:last |this past |this )?(?P<weekday>{_WEEKDAY}|{_SHORT_WEEKDAY})",
        _resolve_weekday,
    ),
)
_PATTERNS = [
    (re.compile(rf"(?<![\w.])(?<!pec )(?:{pattern})(?:'s|(?<=terday)s|(?<=today)s)?\b"), resolver)
    for pattern, resolver in _NOTATIONS
]


def find_dates(text: str, today: date) -> list[DateMatch]:
    """Return the days that normalized `text` refers to, in order of appearance."""
    matches: list[DateMatch] = []
    for match in sorted(_match_notations(text, today), key=lambda item: (item.start, -item.end)):
        if not matches or match.start >= matches[-1].end:
            matches.append(match)
    return matches


def find_date(text: str, today: date) -> DateMatch | None:
    return next(iter(find_dates(text, today)), None)


def _match_notations(text: str, today: date) -> Iterator[DateMatch]:
    for pattern, resolve_date in _PATTERNS:
        for match in pattern.finditer(text):
            try:
                yield DateMatch(resolve_date(match, today), *match.span())
            except ValueError:
                continue  # No such day, as in "31 feb" or the reps "12/10/10".
