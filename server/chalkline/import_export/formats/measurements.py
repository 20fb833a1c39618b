"""Body weight and other body measurements."""

import re

from chalkline.core.text import normalize_key
from chalkline.core.units import LB_PER_STONE
from chalkline.import_export.errors import RowError
from chalkline.import_export.formats.base import CsvFormat, build_entry, validate_entry
from chalkline.import_export.reading.headers import BRACKET_PATTERN, build_key
from chalkline.import_export.reading.rows import Row
from chalkline.logbook.payloads import WEIGHT_METRIC_KEY, EntryData, MeasurementData

STONE_PATTERN = re.compile(r"(\d{1,2}) ?st(?:one)?:? ?(?:(\d{1,2}(?:\.\d+)?) ?(?:lbs?)?)?")
# Body fat and girths. Other units belong to device streams, such as a heart rate a minute.
BODY_MEASUREMENT_UNITS = {"%", "cm", "in"}

DATE_HEADERS = [
    *("Date", "Day", "Date Time", "Timestamp", "Time of Measurement", "Measurement Date"),
    *("Measurement Time", "Measured At", "Recorded At", "Date Recorded", "Weigh-in Date"),
    *("Start Date", "Datum", "Fecha", "Data", "Time"),
]
WEIGHT_HEADERS = [
    *("Weight", "Body Weight", "Body Mass", "Scale Weight", "Actual Weight", "Weight in"),
    *("Gewicht", "Poids", "Peso", "Vikt", "Waga", "kg", "kgs", "lb", "lbs"),
]
WEIGHT_KEYS = set(map(build_key, WEIGHT_HEADERS))


def read_weight_row(row: Row) -> EntryData:
    occurred_at = row.read_timestamp()
    if stones := STONE_PATTERN.fullmatch(row.get_text("value").lower()):
        value, unit = int(stones[1]) * LB_PER_STONE + float(stones[2] or 0), "lb"
    else:
        value, unit = row.read_weight("value")
    if not value:
        raise RowError("The weight is missing.")
    weight = MeasurementData(metric_key=WEIGHT_METRIC_KEY, value=value, unit=unit)
    note = row.get_text("note")
    return validate_entry(build_entry("weight", occurred_at, note, measurement=weight))


def read_measurement_row(row: Row) -> EntryData:
    """Read a row that names its metric, with an optional source: "Weight (Google Fit)"."""
    label = BRACKET_PATTERN.sub("", row.get_text("metric")).strip()
    if build_key(label) in WEIGHT_KEYS:
        return read_weight_row(row)
    if row.get_text("value_unit").lower() not in BODY_MEASUREMENT_UNITS:
        raise RowError(f"“{label}” isn’t a body measurement.")
    value, unit = row.read_quantity("value")
    if value is None:
        raise RowError("The value is missing.")
    measurement = MeasurementData(metric_key=normalize_key(label), value=value, unit=unit)
    return validate_entry(
        build_entry("custom", row.read_timestamp(), row.get_text("note"), measurement=measurement)
    )


WEIGHT_CSV = CsvFormat(
    name="weight_csv",
    required={"date": DATE_HEADERS, "value": WEIGHT_HEADERS},
    optional={
        "time": ["Time", "Uhrzeit", "Heure", "Hora"],
        "value_unit": ["Weight Unit", "Unit", "Units"],
        "note": ["Note", "Notes", "Comment", "Comments"],
    },
    # In a workout or food log, the weight is not the user's.
    excluded_words=("reps", "repetition", "exercisename", "foodname", "wiederh"),
    read_row=read_weight_row,
)
