"""The canonical form of an entry, in which one exercise, habit or metric has one name."""

from dataclasses import replace
from datetime import UTC

from chalkline.core.entry_types import EntryKind
from chalkline.core.text import normalize_key
from chalkline.logbook.payloads import (
    SLEEP_METRIC_KEY,
    SLEEP_UNIT,
    WEIGHT_METRIC_KEY,
    EntryData,
    MeasurementData,
    SetData,
)
from chalkline.parsing.exercises.names import resolve_exercise_name


def normalize_entry(entry: EntryData) -> EntryData:
    entry = replace(entry, occurred_at=entry.occurred_at.astimezone(UTC))
    if entry.sets:
        return replace(entry, sets=normalize_sets(entry.sets))
    if entry.measurement:
        return replace(entry, measurement=normalize_measurement(entry.kind, entry.measurement))
    if entry.habit:
        habit_key = normalize_key(entry.habit.habit_key)
        return replace(entry, habit=replace(entry.habit, habit_key=habit_key))
    return entry


def normalize_sets(sets: list[SetData]) -> list[SetData]:
    """Number `sets` from zero. Sets with equal indexes keep their order."""
    exercise = resolve_exercise_name(sets[0].exercise)
    ordered_sets = sorted(sets, key=lambda workout_set: workout_set.set_index)
    return [
        replace(workout_set, exercise=exercise, set_index=index)
        for index, workout_set in enumerate(ordered_sets)
    ]


def normalize_measurement(kind: EntryKind, measurement: MeasurementData) -> MeasurementData:
    if kind == "sleep":
        return replace(measurement, metric_key=SLEEP_METRIC_KEY, unit=SLEEP_UNIT)
    metric_key = WEIGHT_METRIC_KEY if kind == "weight" else normalize_key(measurement.metric_key)
    return replace(measurement, metric_key=metric_key, started_at=None, ended_at=None)
