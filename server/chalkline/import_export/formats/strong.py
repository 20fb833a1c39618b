from chalkline.core.entry_types import SetType
from chalkline.import_export.errors import RowError
from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.workouts import (
    WorkoutRow,
    build_workout_entries,
    read_set,
    read_workout_row,
)
from chalkline.import_export.reading.rows import Row

SET_TYPES: dict[str, SetType] = {"w": "warmup", "d": "drop", "f": "failure"}


def read_strong_row(row: Row) -> WorkoutRow:
    set_order = row.get_text("set_order")
    if not set_order[:2].isalpha() or len(set_order) == 1:
        return read_workout_row(row, read_set(row, SET_TYPES.get(set_order.lower(), "working")))
    # A word, such as "Rest Timer" or "Note" in any language, marks a row that is not a set.
    if row.read_number("reps"):
        raise RowError(f"“{set_order}” isn’t a set number.")
    return read_workout_row(row, None)


STRONG = CsvFormat(
    name="strong",
    required={
        "date": ["Date", "Datum"],
        "exercise": ["Exercise Name", "Nom de l'exercice", "Name der Übung"],
        "set_order": ["Set Order", "Ordre de la série", "Reihenfolge festlegen"],
        "load": ["Weight", "kg", "lb", "lbs", "Poids", "Gewicht"],
        "reps": ["Reps", "Wiederh."],
    },
    optional={
        "load_unit": ["Weight Unit"],
        "rpe": ["RPE"],
        "distance": ["Distance", "km", "mi", "miles", "Entfernung"],
        "distance_unit": ["Distance Unit"],
        "duration": ["Seconds", "Secondes", "Sekunden"],
        "note": ["Notes", "Notizen"],
        "workout_note": ["Workout Notes", "Notes d'entraînement", "Workout-Notizen"],
    },
    read_row=read_strong_row,
    build_entries=build_workout_entries,
)
