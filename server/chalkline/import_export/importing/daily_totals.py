"""A daily total repeats the meals of its day, so a day keeps one or the other."""

from collections.abc import Iterable
from datetime import date

from chalkline.import_export.formats.cronometer import DAILY_TOTAL_NAME
from chalkline.logbook.payloads import EntryData


def is_daily_total(entry: EntryData) -> bool:
    return bool(entry.meal and entry.meal.name == DAILY_TOTAL_NAME and entry.source == "import")


def collect_meal_dates(entries: Iterable[EntryData]) -> set[date]:
    return {entry.local_date for entry in entries if entry.meal and not is_daily_total(entry)}


def filter_daily_totals(entries: Iterable[EntryData], dates: set[date]) -> list[EntryData]:
    return [entry for entry in entries if is_daily_total(entry) and entry.local_date in dates]
