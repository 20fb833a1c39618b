"""What the nutrition formats share."""

from datetime import time

from chalkline.core.bounds import MAX_NAME_LENGTH
from chalkline.import_export.errors import RowError
from chalkline.import_export.formats.base import FieldHeaders, build_entry, validate_entry
from chalkline.import_export.reading.rows import NOON, Row
from chalkline.logbook.payloads import EntryData, MealData

# These order the meals of a day in a file that has no times.
DEFAULT_MEAL_TIMES = {
    "breakfast": time(8),
    "lunch": time(13),
    "snacks": time(16),
    "dinner": time(19),
}
MACRO_HEADERS: FieldHeaders = {
    "protein": ["Protein"],
    "carbs": ["Carbohydrates", "Carbs"],
    "fat": ["Fat"],
}


def read_meal_row(row: Row, name: str, grams: float | None = None) -> EntryData:
    occurred_at = row.read_timestamp(DEFAULT_MEAL_TIMES.get(row.get_text("meal").lower(), NOON))
    kcal = row.read_number("kcal", "kcal", "cal")
    if not kcal:
        raise RowError("This row has no calories.")
    meal = MealData(
        name=name[:MAX_NAME_LENGTH],
        grams=grams,
        kcal=kcal,
        protein_g=row.read_number("protein", "g"),
        carbs_g=row.read_number("carbs", "g"),
        fat_g=row.read_number("fat", "g"),
    )
    return validate_entry(build_entry("meal", occurred_at, row.get_text("note"), meal=meal))
