"""MyFitnessPal's nutrition summary. Its measurement summary is a plain `WEIGHT_CSV`."""

from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.meals import MACRO_HEADERS, read_meal_row

MYFITNESSPAL = CsvFormat(
    name="myfitnesspal",
    required={"date": ["Date"], "meal": ["Meal"], "kcal": ["Calories"]},
    optional={"time": ["Time"], "note": ["Note"], **MACRO_HEADERS},
    read_row=lambda row: read_meal_row(row, row.get_text("meal") or "Meal"),
)
