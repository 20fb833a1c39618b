"""Entries as sentences and as rows of evidence."""

from collections.abc import Sequence
from itertools import groupby

from chalkline.coach.cards.base import Card
from chalkline.coach.cards.progress import EvidenceRow, build_evidence_cards
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    format_day_name,
    format_effort,
    format_number,
    format_quantity,
    format_weight,
)
from chalkline.core.text import format_key
from chalkline.core.units import convert_to_kg
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.payloads import EntryData, MeasurementData, SetData
from chalkline.logbook.records import get_load_kg

MAX_ROW_COUNT = 6


def build_entry_cards(entries: Sequence[EntryData], context: CommandContext) -> list[Card]:
    return build_evidence_cards([build_row(entry, context) for entry in entries[:MAX_ROW_COUNT]])


def build_row(entry: EntryData, context: CommandContext) -> EvidenceRow:
    title, detail, quantity = summarize_entry(entry, context)
    day = format_day_name(entry.local_date, context.today)
    subtitle = " · ".join(filter(None, [capitalize_first(day), detail]))
    value, _, unit = quantity.partition(" ")
    return EvidenceRow(entry.kind, title, subtitle, value, unit, entry_id=entry.id)


def summarize_entry(entry: EntryData, context: CommandContext) -> tuple[str, str, str]:
    """Return the title, the detail and the main quantity of `entry`."""
    if meal := entry.meal:
        detail = "" if meal.protein_g is None else f"{format_number(meal.protein_g, 0)} g protein"
        return meal.name, detail, f"{format_number(meal.kcal, 0)} kcal"
    if habit := entry.habit:
        return format_key(habit.habit_key), "done" if habit.done else "missed", ""
    if entry.measurement:
        return summarize_measurement(entry.kind, entry.measurement, context)
    sets = list_working_sets(entry)
    top_set = max(sets, key=lambda item: (get_load_kg(item), item.reps or 0))
    quantity = describe_sets([top_set], context.units).split(" × ")[0].split(" in ")[0]
    return format_key(top_set.exercise), describe_sets(sets, context.units), quantity


def summarize_measurement(
    kind: str, measurement: MeasurementData, context: CommandContext
) -> tuple[str, str, str]:
    quantity = format_quantity(measurement.value, measurement.unit)
    if kind == "weight":
        weight_kg = convert_to_kg(measurement.value, measurement.unit)
        return "Body weight", "", format_weight(weight_kg, context.units)
    if kind == "sleep":
        moments = filter(None, [measurement.started_at, measurement.ended_at])
        times = [f"{moment.astimezone(context.user.profile.zone):%H:%M}" for moment in moments]
        return "Sleep", " to ".join(times), quantity
    return format_key(measurement.metric_key), "", quantity


def list_working_sets(entry: EntryData) -> list[SetData]:
    return [item for item in entry.sets if item.set_type != "warmup"] or entry.sets


def describe_sets(sets: Sequence[SetData | WorkoutSet], units: str) -> str:
    """Return `130 kg × 5, 5, 4`, `12, 10 reps` or `5 km in 24 min 30 s`."""
    parts = []
    for load_kg, group in groupby(sets, key=get_load_kg):
        items = list(group)
        amounts = ", ".join(describe_set_amount(item, units) for item in items)
        if load_kg:
            parts.append(f"{format_weight(load_kg, units, 2 if units == 'kg' else 1)} × {amounts}")
        else:
            parts.append(f"{amounts} reps" if items[-1].reps else amounts)
    return "; ".join(parts)


def describe_set_amount(workout_set: SetData | WorkoutSet, units: str) -> str:
    if workout_set.reps:
        return str(workout_set.reps)
    return format_effort(workout_set.distance_m, workout_set.duration_sec, units)
