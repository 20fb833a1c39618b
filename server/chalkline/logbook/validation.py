"""The rules that every saved entry meets, whether it comes from sync, chat or an import."""

from collections.abc import Iterator
from typing import get_args

from chalkline.core import bounds
from chalkline.core.bounds import Bounds
from chalkline.core.text import normalize_key, normalize_name
from chalkline.core.units import WeightUnit, convert_from_kg, convert_to_kg
from chalkline.logbook.payloads import (
    SLEEP_METRIC_KEY,
    WEIGHT_METRIC_KEY,
    EntryData,
    MealData,
    MealItemData,
    MeasurementData,
    SetData,
)

WEIGHT_UNITS = get_args(WeightUnit)
SLEEP_UNITS = ("", "h", "hr", "hrs", "hour", "hours")


def find_entry_error(entry: EntryData) -> str | None:
    """Return a user-facing message for the first rule that `entry` breaks, if any."""
    return next(check_entry(entry), None)


def check_entry(entry: EntryData) -> Iterator[str]:
    if entry.occurred_at.year not in bounds.YEAR or entry.local_date.year not in bounds.YEAR:
        yield f"The date must be between {bounds.YEAR.minimum} and {bounds.YEAR.maximum}."
    yield from check_text("The note", entry.note, bounds.MAX_NOTE_LENGTH)
    if entry.kind == "workout" and entry.sets:
        yield from check_sets(entry.sets)
    elif entry.kind == "meal" and entry.meal:
        yield from check_meal(entry.meal)
    elif entry.kind == "weight" and entry.measurement:
        yield from check_weight(entry.measurement)
    elif entry.kind == "sleep" and entry.measurement:
        yield from check_sleep(entry.measurement)
    elif entry.kind == "custom" and entry.measurement:
        yield from check_custom_measurement(entry.measurement)
    elif entry.kind == "habit" and entry.habit:
        yield from check_name("The habit’s name", entry.habit.habit_key, bounds.MAX_KEY_LENGTH)
    else:
        yield f"This {entry.kind} entry is empty."


def check_sets(sets: list[SetData]) -> Iterator[str]:
    if len(sets) > bounds.MAX_SETS_PER_ENTRY:
        yield f"An exercise can have up to {bounds.MAX_SETS_PER_ENTRY} sets."
    if len({normalize_name(workout_set.exercise) for workout_set in sets}) > 1:
        yield "Log each exercise as its own entry."
    yield from check_name("The exercise’s name", sets[0].exercise, bounds.MAX_KEY_LENGTH)
    for workout_set in sets:
        yield from check_number("Reps", workout_set.reps, bounds.CONFIRMABLE_REPS)
        yield from check_number("Load", workout_set.load, bounds.CONFIRMABLE_LOAD)
        yield from check_number("RPE", workout_set.rpe, bounds.RPE)
        yield from check_number("Time in seconds", workout_set.duration_sec, bounds.DURATION_SEC)
        yield from check_number("Distance in metres", workout_set.distance_m, bounds.DISTANCE_M)
        if workout_set.load_unit not in WEIGHT_UNITS:
            yield "Load must be in kg or lb."
        if not (workout_set.reps or workout_set.duration_sec or workout_set.distance_m):
            yield "Each set needs reps, a time or a distance."


def check_meal(meal: MealData) -> Iterator[str]:
    if len(meal.items) > bounds.MAX_ITEMS_PER_MEAL:
        yield f"A meal can have up to {bounds.MAX_ITEMS_PER_MEAL} items."
    yield from check_food(meal)
    for item in meal.items:
        yield from check_food(item)
        yield from check_number("The amount", item.quantity, bounds.QUANTITY)
        yield from check_text("The food’s ID", item.food_id or "", bounds.MAX_NAME_LENGTH)
        yield from check_text("The portion", item.unit, bounds.MAX_NAME_LENGTH)
        yield from check_text("The food’s description", item.phrase, bounds.MAX_NOTE_LENGTH)


def check_food(food: MealData | MealItemData) -> Iterator[str]:
    yield from check_name("The name", food.name, bounds.MAX_NAME_LENGTH)
    yield from check_text("The barcode", food.barcode or "", bounds.MAX_KEY_LENGTH)
    yield from check_number("Calories", food.kcal, bounds.KCAL)
    yield from check_number("Grams", food.grams, bounds.GRAMS)
    yield from check_number("Protein", food.protein_g, bounds.GRAMS)
    yield from check_number("Carbs", food.carbs_g, bounds.GRAMS)
    yield from check_number("Fat", food.fat_g, bounds.GRAMS)


def check_weight(weight: MeasurementData) -> Iterator[str]:
    if weight.unit not in WEIGHT_UNITS:
        yield "Body weight must be in kg or lb."
    if convert_to_kg(weight.value, weight.unit) not in bounds.BODY_WEIGHT_KG:
        minimum = convert_from_kg(bounds.BODY_WEIGHT_KG.minimum, weight.unit)
        maximum = convert_from_kg(bounds.BODY_WEIGHT_KG.maximum, weight.unit)
        yield f"Body weight must be between {minimum:.0f} and {maximum:.0f} {weight.unit}."


def check_sleep(sleep: MeasurementData) -> Iterator[str]:
    if sleep.unit.lower() not in SLEEP_UNITS:
        yield "Sleep must be in hours."
    yield from check_number("Hours of sleep", sleep.value, bounds.SLEEP_HOURS)
    if any(time and time.year not in bounds.YEAR for time in (sleep.started_at, sleep.ended_at)):
        yield "Check the dates on which this sleep started and ended."
    if sleep.started_at and sleep.ended_at and sleep.ended_at < sleep.started_at:
        yield "Sleep must end after it starts."


def check_custom_measurement(measurement: MeasurementData) -> Iterator[str]:
    yield from check_metric_key(measurement.metric_key)
    yield from check_number("The value", measurement.value, bounds.CUSTOM_VALUE)
    yield from check_text("The metric’s name", measurement.label, bounds.MAX_KEY_LENGTH)
    yield from check_text("The unit", measurement.unit, bounds.MAX_KEY_LENGTH)


def check_metric_key(key: str) -> Iterator[str]:
    yield from check_name("The metric’s name", key, bounds.MAX_KEY_LENGTH)
    if normalize_key(key) in (WEIGHT_METRIC_KEY, SLEEP_METRIC_KEY):
        yield "That metric is built in. Choose another name."


def check_number(label: str, value: float | None, allowed: Bounds) -> Iterator[str]:
    if value is not None and value not in allowed:
        yield f"{label} must be between {allowed.minimum:,} and {allowed.maximum:,}."


def check_name(label: str, name: str, max_length: int) -> Iterator[str]:
    if not name.strip():
        yield f"{label} is missing."
    yield from check_text(label, name, max_length)


def check_text(label: str, text: str, max_length: int) -> Iterator[str]:
    if len(text) > max_length:
        yield f"{label} can have up to {max_length:,} characters."
    if "\x00" in text:
        yield f"{label} has a character that can’t be saved."
