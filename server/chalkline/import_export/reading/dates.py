"""Dates and times as apps and spreadsheets write them, in many languages."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache

from babel.dates import get_month_names

from chalkline.import_export.errors import RowError
from chalkline.import_export.reading.headers import build_key, fold_text
from chalkline.import_export.types import DateOrder

MONTH_LOCALES = "en en_GB fr de de_AT es pt it nl sv da nb fi pl cs hu ro tr ru uk el id"
MONTH_COUNT = 12
SPREADSHEET_EPOCH = datetime.fromisoformat("1899-12-30")
MAX_DATE_LENGTH = 80

TIME_PATTERN = re.compile(
    r"(?:(?<=\d)t)?(?P<hour>\d{1,2}):(?P<minute>\d\d)(?::(?P<second>\d\d)(?:[.,]\d+)?)?"
    r"\s*(?:(?P<meridiem>[ap])\.? ?m\b\.?)?"
    r"\s*(?P<utc>z\b|utc|gmt)?(?P<offset>[-+]\d\d(?::?\d\d)?)?"
)
YEAR_LAST_PATTERN = re.compile(r"(?<![\d/-])(\d{1,2}) ?[/ -] ?(\d{1,2}) ?[/ -] ?\d{2,4}(?![\d:])")
# "25-03-07" can also start with its year.
SHORT_DASHED_PATTERN = re.compile(r"\d\d-\d\d?-\d\d\b")
UNIX_TIME_PATTERN = re.compile(r"(1\d{9})(\d{3})?")
SPREADSHEET_SERIAL_PATTERN = re.compile(r"[34]\d{4}([.,]\d+)?")


@cache
def load_month_numbers() -> dict[str, int]:
    return {
        build_key(name): number
        for locale in reversed(MONTH_LOCALES.split())
        for names in (
            get_month_names("wide", "format", locale),
            get_month_names("abbreviated", "format", locale),
            get_month_names("abbreviated", "stand-alone", locale),
        )
        for number, name in names.items()
    } | {"mrz": 3}


def list_date_orders(text: str) -> list[DateOrder]:
    """Return the orders in which `text` is valid, or none if its meaning depends on neither."""
    match = YEAR_LAST_PATTERN.search(text)
    if match is None or int(match[1]) == int(match[2]):
        return []
    months: dict[DateOrder, int] = {"mdy": int(match[1]), "dmy": int(match[2])}
    return [order for order, month in months.items() if month <= MONTH_COUNT]


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order of a file with the dates `texts`, or None if the user has to choose it."""
    candidates = [list_date_orders(text) for text in texts]
    proven_orders = {orders[0] for orders in candidates if len(orders) == 1}
    if len(proven_orders) == 1:
        return proven_orders.pop()
    return None if any(len(orders) > 1 for orders in candidates) else "dmy"


@lru_cache(maxsize=4096)
def parse_timestamp(text: str, date_order: str, default_time: time) -> datetime:
    """Return a naive datetime, unless `text` states its offset."""
    try:
        if len(text) > MAX_DATE_LENGTH:
            raise ValueError(f"text is longer than {MAX_DATE_LENGTH} characters")
        return build_timestamp(fold_text(text), date_order, default_time)
    except (ValueError, OverflowError) as error:
        raise RowError(f"“{text}” isn’t a date. Write it like 2025-03-07.") from error


def build_timestamp(text: str, date_order: str, default_time: time) -> datetime:
    time_match = TIME_PATTERN.search(text)
    clock_time = build_time(time_match) if time_match else default_time
    text = TIME_PATTERN.sub(" ", text).strip()
    if match := UNIX_TIME_PATTERN.fullmatch(text):
        return datetime.fromtimestamp(int(match[1]), UTC)
    if match := SPREADSHEET_SERIAL_PATTERN.fullmatch(text):
        elapsed = timedelta(days=float(text.replace(",", ".")))
        moment = SPREADSHEET_EPOCH + timedelta(seconds=round(elapsed.total_seconds()))
        return moment if match[1] else datetime.combine(moment, clock_time)
    return datetime.combine(build_date(text, date_order), clock_time)


def build_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    offset = match["offset"] or ("Z" if match["utc"] else "")
    return time.fromisoformat(f"{hour:02}:{match['minute']}:{match['second'] or '00'}{offset}")


def build_date(text: str, date_order: str) -> date:
    if text.isdigit():
        return date.fromisoformat(text)
    if SHORT_DASHED_PATTERN.match(text):
        raise ValueError("text has no identifiable year")
    numbers = re.findall(r"\d+", text)
    if month := find_month(text):
        first, last = numbers
        day, year = (last, first) if len(first) == 4 else (first, last)
        return date(expand_year(year), month, int(day))
    first, second, last = numbers
    if len(first) == 4:
        return date(int(first), int(second), int(last))
    # A dotted date has no candidate orders, and is day first wherever it is used.
    orders = list_date_orders(text)
    if orders == ["mdy"] or (len(orders) > 1 and date_order == "mdy"):
        first, second = second, first
    return date(expand_year(last), int(second), int(first))


def find_month(text: str) -> int | None:
    # The last match wins, because a leading weekday can spell a month: "mar. 4 févr. 2025".
    words = reversed(re.findall(r"[^\W\d_]+", text))
    return next(filter(None, (load_month_numbers().get(word) for word in words)), None)


def expand_year(digits: str) -> int:
    year = int(digits)
    return year + (1900 if year >= 70 else 2000) if len(digits) == 2 else year
