"""Applies a follow-up's figures to an entry."""

from dataclasses import replace
from datetime import timedelta

from chalkline.core.units import SECONDS_PER_HOUR, SECONDS_PER_MINUTE
from chalkline.logbook.payloads import EntryData, MeasurementData, SetData
from chalkline.parsing.commands.follow_ups import CorrectEntry, SetChange
from chalkline.parsing.exercises.names import get_load_type, resolve_exercise_name


def change_set(workout_set: SetData, change: SetChange) -> SetData:
    """Return `workout_set` with the figures that `change` gives."""
    load, reps = resolve_value(workout_set, change)
    return replace(
        workout_set,
        load=workout_set.load if load is None else load,
        reps=workout_set.reps if reps is None else reps,
        load_unit=change.unit or workout_set.load_unit,
        rpe=change.rpe or workout_set.rpe,
        duration_sec=resolve_duration(workout_set, change.value),
    )


def correct_entry(entry: EntryData, correction: CorrectEntry) -> EntryData:
    if correction.local_date:
        entry = move_entry(entry, correction.local_date - entry.local_date)
    if entry.sets:
        return replace(entry, sets=correct_sets(entry.sets, correction))
    if entry.measurement:
        return replace(entry, measurement=correct_measurement(entry.measurement, correction))
    return entry


def resolve_value(workout_set: SetData, change: SetChange) -> tuple[float | None, int | None]:
    """Return the new load and reps. A bare number replaces whichever it is closer to, by ratio."""
    value = change.value
    if not value or workout_set.reps is None:
        return change.load, change.reps
    load_ratio, reps_ratio = (
        min(value, figure) / max(value, figure) for figure in (workout_set.load, workout_set.reps)
    )
    is_load = value % 1 or load_ratio > reps_ratio
    return (value, change.reps) if is_load else (change.load, round(value))


def resolve_duration(workout_set: SetData, value: float | None) -> int | None:
    """Read a bare `value` as the seconds of a hold, or the minutes of cardio with no distance."""
    if not value or not workout_set.duration_sec or workout_set.reps or workout_set.distance_m:
        return workout_set.duration_sec
    is_cardio = get_load_type(workout_set.exercise) == "cardio"
    return round(value * (SECONDS_PER_MINUTE if is_cardio else 1))


def correct_sets(sets: list[SetData], correction: CorrectEntry) -> list[SetData]:
    """Correct the set with the wrong figure, by default the last, and those that share it."""
    wrong_set = next(
        (item for item in sets if (correction.replaced_value or -1) in (item.load, item.reps)),
        sets[-1],
    )
    load, reps = resolve_value(wrong_set, correction)
    is_resolved = load is not None or reps is not None
    resolved_fields = {"value": None, "load": load, "reps": reps} if is_resolved else {}
    change = correction.model_copy(update=resolved_fields)

    def correct_set(item: SetData) -> SetData:
        shares_load = item.load == wrong_set.load or not is_resolved
        shares_figures = shares_load and (reps is None or item.reps == wrong_set.reps)
        if not (item is sets[-1] if correction.is_last_set_only else shares_figures):
            return item
        changed_set = change_set(item, change)
        return replace(
            changed_set,
            duration_sec=correction.duration_sec or changed_set.duration_sec,
            distance_m=correction.distance_m or item.distance_m,
        )

    corrected_sets = list(map(correct_set, sets))
    if set_count := correction.set_count:
        corrected_sets = (corrected_sets + corrected_sets[-1:] * set_count)[:set_count]
    exercise = resolve_exercise_name(correction.exercise or sets[0].exercise)
    return [replace(item, exercise=exercise) for item in corrected_sets]


def correct_measurement(measurement: MeasurementData, correction: CorrectEntry) -> MeasurementData:
    value = correction.load if correction.value is None else correction.value
    if correction.duration_sec and measurement.unit == "h":
        value = round(correction.duration_sec / SECONDS_PER_HOUR, 2)
    if correction.unit and measurement.unit in ("kg", "lb"):
        measurement = replace(measurement, unit=correction.unit)
    if value is None:
        return measurement
    return replace(measurement, value=value, started_at=None, ended_at=None)


def move_entry(entry: EntryData, offset: timedelta) -> EntryData:
    sleep = entry.measurement
    if sleep and sleep.started_at and sleep.ended_at:
        sleep = replace(
            sleep, started_at=sleep.started_at + offset, ended_at=sleep.ended_at + offset
        )
    return replace(
        entry,
        local_date=entry.local_date + offset,
        occurred_at=entry.occurred_at + offset,
        measurement=sleep,
    )
