"""What the workout formats share: one row a set, grouped into one entry an exercise."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from chalkline.core.bounds import MAX_SETS_PER_ENTRY
from chalkline.core.entry_types import SetType
from chalkline.core.text import normalize_name
from chalkline.import_export.errors import RowError
from chalkline.import_export.formats.base import build_entry
from chalkline.import_export.reading.rows import Row
from chalkline.logbook.payloads import EntryData, SetData
from chalkline.logbook.validation import check_sets
from chalkline.parsing.exercises.names import get_load_type

# The exercises of a workout share its start time. This offset keeps them in order.
EXERCISE_OFFSET = timedelta(milliseconds=1)
# Every field that `parse_set` reads.
SET_FIELDS = (
    "exercise",
    "load",
    "load_unit",
    "reps",
    "rpe",
    "duration",
    "distance",
    "distance_unit",
)


@dataclass(frozen=True)
class WorkoutRow:
    started_at: datetime
    exercise: str
    note: str
    workout_note: str
    # None for a row that holds only a note or a rest timer.
    workout_set: SetData | None


def read_exercise(row: Row) -> str:
    return normalize_name(row.get_text("exercise")).replace("’", "'").replace("–", "-")


def read_set(row: Row, set_type: SetType = "working") -> SetData:
    key = (set_type, *map(row.cells.get, SET_FIELDS))
    if key not in row.context.sets_by_cells:
        row.context.sets_by_cells[key] = parse_set(row, set_type)
    return row.context.sets_by_cells[key]


def parse_set(row: Row, set_type: SetType) -> SetData:
    exercise = read_exercise(row)
    load, load_unit = row.read_weight("load")
    reps = row.read_number("reps", "reps") or 0.0
    if not reps.is_integer():
        raise RowError("Reps must be a whole number.")
    workout_set = SetData(
        exercise=exercise,
        set_type=set_type,
        reps=int(reps) or None,
        load=-load if load < 0 and get_load_type(exercise) == "assisted" else load,
        load_unit=load_unit,
        rpe=row.read_number("rpe") or None,
        duration_sec=row.read_duration_sec("duration"),
        distance_m=row.read_distance_m("distance"),
    )
    if message := next(check_sets([workout_set]), None):
        raise RowError(message)
    return workout_set


def read_workout_row(row: Row, workout_set: SetData | None) -> WorkoutRow:
    return WorkoutRow(
        started_at=row.read_timestamp(),
        exercise=workout_set.exercise if workout_set else read_exercise(row),
        note=row.get_text("note"),
        workout_note=row.get_text("workout_note"),
        workout_set=workout_set,
    )


def build_workout_entries(rows: list[WorkoutRow]) -> list[EntryData]:
    workouts = defaultdict(list)
    for row in rows:
        workouts[row.started_at].append(row)
    return [entry for workout in workouts.values() for entry in split_by_exercise(workout)]


def split_by_exercise(workout: list[WorkoutRow]) -> Iterator[EntryData]:
    """Yield the entries of one workout. The first also gets the workout's own note."""
    exercises = defaultdict(list)
    for row in workout:
        exercises[row.exercise].append(row)
    occurred_at = workout[0].started_at
    workout_notes = [row.workout_note for row in workout]
    for rows in exercises.values():
        sets = [row.workout_set for row in rows if row.workout_set]
        note = join_notes([*(row.note for row in rows), *workout_notes]) if sets else ""
        for start in range(0, len(sets), MAX_SETS_PER_ENTRY):
            entry_sets = sets[start : start + MAX_SETS_PER_ENTRY]
            yield build_entry("workout", occurred_at, note, sets=entry_sets)
            occurred_at += EXERCISE_OFFSET
            workout_notes = []


def join_notes(notes: Iterable[str]) -> str:
    # Some exports write a line break as a backslash and an "n".
    return "\n".join(filter(None, dict.fromkeys(notes))).replace("\\n", "\n")
