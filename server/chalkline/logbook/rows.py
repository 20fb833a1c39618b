"""Conversion between entry values and table rows, with at most one query a table."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import fields
from typing import Any

from django.db.models import QuerySet

from chalkline.core.bulk import copy_rows
from chalkline.logbook.models import Entry, Habit, Meal, Measurement, WorkoutSet
from chalkline.logbook.payloads import (
    EntryData,
    HabitData,
    MealData,
    MealItemData,
    MeasurementData,
    SetData,
)
from chalkline.logbook.records import get_estimated_1rm_kg, get_load_kg

PayloadRow = WorkoutSet | Meal | Measurement | Habit

ENTRY_COLUMNS = [
    "kind",
    "occurred_at",
    "local_date",
    "source",
    "note",
    "updated_at",
    "changed_at",
    "deleted",
]
PAYLOAD_COLUMNS: dict[type[PayloadRow], list[str]] = {
    WorkoutSet: [field.name for field in fields(SetData)],
    Meal: [field.name for field in fields(MealData)],
    Measurement: ["metric_key", "value", "unit", "started_at", "ended_at"],
    Habit: [field.name for field in fields(HabitData)],
}
PAYLOAD_MODELS: dict[str, type[PayloadRow]] = {
    "workout": WorkoutSet,
    "meal": Meal,
    "weight": Measurement,
    "sleep": Measurement,
    "custom": Measurement,
    "habit": Habit,
}


def load_entries(queryset: QuerySet[Entry]) -> list[EntryData]:
    """Return the entries of `queryset`, in its order, with their payloads."""
    rows = list(queryset.values("id", "client_id", *ENTRY_COLUMNS))
    payload_rows = defaultdict(list)
    for model, row_ids in group_by_payload_model({row["id"]: row["kind"] for row in rows}).items():
        matches = model.objects.filter(entry_id__in=row_ids).order_by("pk")
        for values in matches.values("entry_id", *PAYLOAD_COLUMNS[model]):
            payload_rows[values.pop("entry_id")].append(values)
    return [
        EntryData(
            id=row.pop("client_id"),
            **build_payload(row["kind"], payload_rows[row.pop("id")]),
            **row,
        )
        for row in rows
        # A concurrent write can change an entry's kind between the queries.
        if row["id"] in payload_rows
    ]


def build_payload(kind: str, rows: list[dict[str, Any]]) -> dict[str, Any]:
    """Return the payload argument of `EntryData` for the payload `rows` of one entry."""
    if kind == "workout":
        return {"sets": [SetData(**row) for row in rows]}
    (row,) = rows
    if kind == "meal":
        items = [MealItemData(**item) for item in row.pop("items")]
        return {"meal": MealData(items=items, **row)}
    if kind == "habit":
        return {"habit": HabitData(**row)}
    return {"measurement": MeasurementData(**row)}


def delete_payload_rows(entry_rows: Sequence[Entry]) -> None:
    for model, row_ids in group_by_payload_model({row.id: row.kind for row in entry_rows}).items():
        model.objects.filter(entry_id__in=row_ids).delete()


def insert_payload_rows(entry_rows: Sequence[Entry], entries: Sequence[EntryData]) -> None:
    rows_by_model = defaultdict(list)
    for entry_row, entry in zip(entry_rows, entries, strict=True):
        model = PAYLOAD_MODELS[entry.kind]
        shared_values = get_values(entry_row, ["user_id", "occurred_at", "local_date", "deleted"])
        for values in list_payload_values(entry):
            rows_by_model[model].append({"entry_id": entry_row.id, **shared_values, **values})
    for model, rows in rows_by_model.items():
        copy_rows(model, rows)


def list_payload_values(entry: EntryData) -> list[dict[str, Any]]:
    """Return the column values of each payload row of `entry`."""
    if entry.meal:
        return [get_meal_values(entry.meal)]
    if entry.measurement:
        return [get_values(entry.measurement, PAYLOAD_COLUMNS[Measurement])]
    if entry.habit:
        return [vars(entry.habit)]
    return [
        {
            **vars(workout_set),
            "load_kg": get_load_kg(workout_set),
            "estimated_1rm_kg": get_estimated_1rm_kg(workout_set),
        }
        for workout_set in entry.sets
    ]


def get_meal_values(meal: MealData) -> dict[str, Any]:
    return {**vars(meal), "items": [vars(item) for item in meal.items]}


def group_by_payload_model(kinds_by_row_id: dict[int, str]) -> dict[type[PayloadRow], list[int]]:
    row_ids = defaultdict(list)
    for row_id, kind in kinds_by_row_id.items():
        row_ids[PAYLOAD_MODELS[kind]].append(row_id)
    return row_ids


def get_values(instance: object, names: Sequence[str]) -> dict[str, Any]:
    return {name: getattr(instance, name) for name in names}
