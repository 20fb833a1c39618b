from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.meals import MACRO_HEADERS, read_meal_row
from chalkline.import_export.formats.measurements import read_measurement_row
from chalkline.import_export.reading.numbers import split_quantity
from chalkline.import_export.reading.rows import Row
from chalkline.logbook.payloads import EntryData

DAILY_TOTAL_NAME = "Daily total"


def read_serving_row(row: Row) -> EntryData:
    # The amount is free text, so it is kept as the note. "150.00 g" also gives the grams.
    _, unit = split_quantity(row.get_text("note"))
    grams = row.read_number("note", "g") if unit == "g" else None
    return read_meal_row(row, row.get_text("food"), grams)


CRONOMETER_SERVINGS = CsvFormat(
    name="cronometer",
    required={"date": ["Day", "Date"], "food": ["Food Name"], "kcal": ["Energy"]},
    optional={"time": ["Time"], "meal": ["Group"], "note": ["Amount"], **MACRO_HEADERS},
    read_row=read_serving_row,
)

CRONOMETER_DAILY_SUMMARY = CsvFormat(
    name="cronometer",
    required={"date": ["Date"], "kcal": ["Energy"]},
    optional=MACRO_HEADERS,
    # A summary that is split by diary group repeats each day's energy in a total row.
    excluded_words=("group",),
    read_row=lambda row: read_meal_row(row, DAILY_TOTAL_NAME),
)

CRONOMETER_BIOMETRICS = CsvFormat(
    name="cronometer",
    required={"date": ["Day", "Date"], "metric": ["Metric"], "value": ["Amount"]},
    optional={"time": ["Time"], "value_unit": ["Unit"]},
    read_row=read_measurement_row,
)
