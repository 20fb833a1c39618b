from chalkline.core.entry_types import SetType
from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.workouts import (
    WorkoutRow,
    build_workout_entries,
    read_set,
    read_workout_row,
)
from chalkline.import_export.reading.rows import Row

SET_TYPES: dict[str, SetType] = {"warmup": "warmup", "dropset": "drop", "failure": "failure"}


def read_hevy_row(row: Row) -> WorkoutRow:
    set_type = SET_TYPES.get(row.get_text("set_type").lower(), "working")
    return read_workout_row(row, read_set(row, set_type))


HEVY = CsvFormat(
    name="hevy",
    required={
        "date": ["start_time"],
        "exercise": ["exercise_title"],
        "load": ["weight"],
        "reps": ["reps"],
    },
    optional={
        "set_type": ["set_type"],
        "rpe": ["rpe"],
        "distance": ["distance"],
        "duration": ["duration_seconds"],
        "note": ["exercise_notes"],
        "workout_note": ["description"],
    },
    read_row=read_hevy_row,
    build_entries=build_workout_entries,
)
