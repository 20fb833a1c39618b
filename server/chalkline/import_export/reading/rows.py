"""Typed access to the cells of a row, by the field names of its format."""

import re
from dataclasses import dataclass, field
from datetime import datetime, time

from chalkline.core import bounds
from chalkline.import_export.errors import RowError
from chalkline.import_export.reading.dates import parse_timestamp
from chalkline.import_export.reading.headers import Column
from chalkline.import_export.reading.numbers import parse_quantity
from chalkline.import_export.reading.units import convert_to_meters, normalize_weight
from chalkline.import_export.types import Question, ReadOptions
from chalkline.logbook.payloads import SetData

# A date without a time stays on its day after a time zone change of up to 12 hours.
NOON = time(12)
NULL_TEXTS = {"", "-", "--", "–", "—", "n/a", "na", "nan", "null", "none"}
DURATION_PATTERN = re.compile(r"(?:(\d{1,3}):)?(\d{1,3}):(\d\d)")


@dataclass
class TableContext:
    """What the rows of a table share. `questions` collects the options that they fall back on."""

    columns: dict[str, Column]
    options: ReadOptions
    decimal_mark: str | None
    date_order: str | None
    questions: set[Question] = field(default_factory=set)
    # A training log repeats the same sets, so each distinct one is parsed once.
    sets_by_cells: dict[tuple[str | None, ...], SetData] = field(default_factory=dict)


@dataclass
class Row:
    cells: dict[str, str]
    context: TableContext

    def get_text(self, name: str) -> str:
        return self.cells.get(name, "")

    def read_quantity(self, name: str) -> tuple[float | None, str]:
        """Return a value and its unit: from the cell, the `<name>_unit` field or the header."""
        text = self.get_text(name)
        if text.lower() in NULL_TEXTS:
            return None, ""
        value, unit = parse_quantity(text, self.context.decimal_mark)
        unit = unit or self.get_text(f"{name}_unit") or self.context.columns[name].unit
        return value, unit.lower().rstrip(".")

    def read_number(self, name: str, *allowed_units: str) -> float | None:
        value, unit = self.read_quantity(name)
        if unit and unit not in allowed_units:
            raise RowError(f"“{self.get_text(name)}” has an unexpected unit, “{unit}”.")
        return value

    def read_weight(self, name: str) -> tuple[float, str]:
        value, unit = self.read_quantity(name)
        if value and not unit:
            self.context.questions.add("units")
        return normalize_weight(value or 0, unit or self.context.options.units)

    def read_distance_m(self, name: str) -> float | None:
        value, unit = self.read_quantity(name)
        if not value:
            return None
        if not unit:
            self.context.questions.add("distanceUnit")
        return convert_to_meters(value, unit or self.context.options.distance_unit)

    def read_duration_sec(self, name: str) -> int | None:
        if match := DURATION_PATTERN.fullmatch(self.get_text(name)):
            hours, minutes, seconds = map(int, match.groups("0"))
            return hours * 3600 + minutes * 60 + seconds or None
        return round(self.read_number(name, "s", "sec") or 0) or None

    def read_timestamp(self, default_time: time = NOON) -> datetime:
        """Return the `date` and `time` fields as a moment in the user's time zone."""
        options = self.context.options
        if not self.get_text("date"):
            raise RowError("The date is missing.")
        if self.context.date_order is None:
            self.context.questions.add("dateOrder")
        parts = (self.get_text("date"), self.get_text("time"))
        text = " ".join(part for part in parts if part.lower() not in NULL_TEXTS)
        moment = parse_timestamp(text, self.context.date_order or options.date_order, default_time)
        if moment.year not in bounds.YEAR:
            raise RowError(f"Check the year in “{text}”.")
        if moment.tzinfo:
            return moment.astimezone(options.zone)
        return moment.replace(tzinfo=options.zone)
