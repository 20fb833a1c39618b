"""What makes two entries the same, across files, units and apps."""

from collections import Counter
from dataclasses import replace
from uuid import UUID, uuid5

from chalkline.core.text import normalize_name
from chalkline.core.units import convert_to_kg
from chalkline.logbook.payloads import EntryData, SetData

ENTRY_ID_NAMESPACE = UUID("6f1c0b52-8f0e-4c55-9d0a-3b7e2a41c9d4")
# Loads are compared in quarter kilograms, which absorbs the rounding of a unit conversion.
LOAD_STEPS_PER_KG = 4


def get_subject(entry: EntryData) -> str:
    """Return the exercise, food, habit or metric of `entry`."""
    if entry.meal:
        return normalize_name(entry.meal.name)
    if entry.measurement:
        return entry.measurement.metric_key
    return entry.habit.habit_key if entry.habit else entry.sets[0].exercise


def build_fingerprint(entry: EntryData) -> str:
    """Return the content of `entry`, without its time and note."""
    return f"{entry.kind}|{get_subject(entry)}|{list_values(entry)}"


def list_values(entry: EntryData) -> list[int]:
    if entry.meal:
        return [round(entry.meal.kcal)]
    if entry.measurement:
        return [round(convert_to_kg(entry.measurement.value, entry.measurement.unit) * 10)]
    if entry.habit:
        return [entry.habit.done]
    return [value for workout_set in entry.sets for value in list_set_values(workout_set)]


def list_set_values(workout_set: SetData) -> list[int]:
    return [
        workout_set.reps or 0,
        round(convert_to_kg(workout_set.load, workout_set.load_unit) * LOAD_STEPS_PER_KG),
        workout_set.duration_sec or 0,
        round((workout_set.distance_m or 0) / 100),
    ]


def assign_stable_ids(entries: list[EntryData]) -> list[EntryData]:
    """Derive each ID from the row, so that the row is recognized after its entry is edited."""
    counts: Counter[str] = Counter()
    identified_entries = []
    for entry in entries:
        key = f"{entry.occurred_at:%Y-%m-%d %H:%M}|{build_fingerprint(entry)}"
        counts[key] += 1
        entry_id = uuid5(ENTRY_ID_NAMESPACE, f"{key}|{counts[key]}")
        identified_entries.append(replace(entry, id=entry_id))
    return identified_entries
