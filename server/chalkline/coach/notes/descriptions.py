"""Entries in the coach's words. Replies are built from saved rows, never from the message."""

from collections.abc import Sequence
from itertools import groupby

from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    format_count,
    format_day_name,
    format_duration,
    format_effort,
    format_list,
    format_quantity,
    lowercase_first,
    quote_text,
)
from chalkline.core.text import format_key
from chalkline.logbook.payloads import EntryData, MeasurementData, SetData
from chalkline.logbook.records import get_load_kg

MAX_LISTED_ENTRIES = 4
MAX_LISTED_SETS = 5


def describe_saved_entries(entries: Sequence[EntryData], context: CommandContext) -> str:
    if len(entries) == 1:
        return f"Logged {describe_entry(entries[0], context)}."
    names = [get_entry_name(entry) for entry in entries]
    # A meal's name can be a list itself, and a repeated name would read as a mistake.
    is_listable = len(set(names)) == len(names) <= MAX_LISTED_ENTRIES and "," not in "".join(names)
    subject = format_list(names) if is_listable else format_count(len(entries), "entry", "entries")
    return f"Logged {subject}{describe_dates(entries, context)}."


def get_entry_name(entry: EntryData) -> str:
    if entry.sets:
        return entry.sets[0].exercise
    if entry.meal:
        return lowercase_first(entry.meal.name)
    if entry.habit:
        return format_key(entry.habit.habit_key).lower()
    if entry.measurement and entry.kind == "custom":
        return format_key(entry.measurement.metric_key).lower()
    return entry.kind


def describe_entry(entry: EntryData, context: CommandContext) -> str:
    """Return a phrase such as "bench press for yesterday: 3 sets of 5 at 100 kg"."""
    detail = ""
    if entry.sets:
        detail = describe_sets(entry.sets, context.units)
    elif entry.meal:
        energy = format_quantity(entry.meal.kcal, "kcal", 0)
        detail = f"about {energy}" if entry.meal.estimated else energy
    elif entry.habit:
        detail = "done" if entry.habit.done else "missed"
    elif entry.measurement:
        detail = describe_measurement(entry.measurement, entry.measurement.value)
    return f"{get_entry_name(entry)}{describe_dates([entry], context)}: {detail}"


def describe_dates(entries: Sequence[EntryData], context: CommandContext) -> str:
    dates = sorted({entry.local_date for entry in entries})
    days = [format_day_name(day, context.today) for day in dates]
    return "" if dates == [context.today] else f" for {format_list(days)}"


def describe_measurement(measurement: MeasurementData, value: float) -> str:
    """Return `value` in the unit of `measurement`."""
    if measurement.unit == "h":
        return format_duration(round(value * 60) * 60)
    return format_quantity(value, measurement.unit, 2).replace(" %", "%")


def describe_sets(sets: Sequence[SetData], units: str) -> str:
    top_set = max(sets, key=get_load_kg)
    load = format_quantity(top_set.load, top_set.load_unit, 2)
    if len({item.load for item in sets}) > 1:
        return f"{len(sets)} sets, up to {load} for {describe_effort(top_set, units)}"
    efforts = [effort for effort, _ in groupby(describe_effort(item, units) for item in sets)]
    if len(sets) == 1:
        summary = efforts[0]
    elif len(efforts) == 1:
        summary = f"{len(sets)} sets of {top_set.reps or efforts[0]}"
    elif len(sets) <= MAX_LISTED_SETS and all(item.reps for item in sets):
        summary = f"{format_list([str(item.reps) for item in sets])} reps"
    else:
        summary = f"{len(sets)} sets"
    return f"{summary} at {load}" if top_set.load else summary


def describe_unknown_foods(entries: Sequence[EntryData]) -> list[str]:
    items = (item for entry in entries if entry.meal for item in entry.meal.items)
    names = [quote_text(item.name) for item in items if item.kcal is None]
    if not names:
        return []
    pronoun = "it" if len(names) == 1 else "them"
    return [
        f"I couldn’t find {format_list(names, 'or')}, so the total leaves {pronoun} out.",
        f"Tap Edit to fill {pronoun} in.",
    ]


def describe_effort(workout_set: SetData, units: str) -> str:
    if workout_set.reps:
        return format_count(workout_set.reps, "rep")
    return format_effort(workout_set.distance_m, workout_set.duration_sec, units)
