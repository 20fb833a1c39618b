from itertools import takewhile

from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.measurements import read_measurement_row
from chalkline.import_export.formats.workouts import (
    build_workout_entries,
    read_set,
    read_workout_row,
)
from chalkline.import_export.reading.headers import Column


def join_exercise_cells(cells: list[str], columns: dict[str, Column]) -> list[str]:
    """Undo the unquoted commas of an exercise name. Each pushes one text cell into the weight's."""
    shifted_cells = cells[columns["load"].index :]
    comma_count = len(list(takewhile(lambda cell: any(map(str.isalpha, cell)), shifted_cells)))
    start = columns["exercise"].index
    end = start + comma_count + 1
    return [*cells[:start], ", ".join(cells[start:end]), *cells[end:]]


FITNOTES_WORKOUTS = CsvFormat(
    name="fitnotes",
    required={
        "date": ["Date"],
        "exercise": ["Exercise"],
        "category": ["Category"],
        "load": ["Weight"],
        "reps": ["Reps"],
    },
    optional={
        "load_unit": ["Weight Unit"],
        "distance": ["Distance"],
        "distance_unit": ["Distance Unit"],
        "duration": ["Time"],
        "note": ["Comment", "Notes"],
    },
    read_row=lambda row: read_workout_row(row, read_set(row)),
    build_entries=build_workout_entries,
    repair_cells=join_exercise_cells,
)

FITNOTES_BODY_TRACKER = CsvFormat(
    name="fitnotes",
    required={"date": ["Date"], "metric": ["Measurement"], "value": ["Value"]},
    optional={"time": ["Time"], "value_unit": ["Unit"], "note": ["Comment"]},
    read_row=read_measurement_row,
)
