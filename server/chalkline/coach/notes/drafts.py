"""The unsaved entry that each log command describes."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from typing import cast

from chalkline.coach.context import CommandContext
from chalkline.core.entry_types import EntryKind
from chalkline.logbook.payloads import (
    SLEEP_METRIC_KEY,
    SLEEP_UNIT,
    WEIGHT_METRIC_KEY,
    EntryData,
    EntrySource,
    HabitData,
    MeasurementData,
    SetData,
)
from chalkline.parsing.commands.base import LogCommand
from chalkline.parsing.commands.entries import (
    LogHabit,
    LogMetric,
    LogSleep,
    LogWeight,
    LogWorkout,
    SetValues,
)
from chalkline.parsing.exercises.names import resolve_exercise_name


def build_entry(command: LogCommand, context: CommandContext, kind: EntryKind) -> EntryData:
    """Return an entry with no payload. On another date, it keeps the message's time of day."""
    local_date = command.local_date or context.today
    return EntryData(
        kind=kind,
        occurred_at=datetime.combine(local_date, context.written_at.timetz()),
        local_date=local_date,
        source=cast(EntrySource, context.source),
        note=command.note,
    )


def build_sets(exercise: str, sets: Sequence[SetValues], context: CommandContext) -> list[SetData]:
    return [
        SetData(
            exercise=resolve_exercise_name(exercise),
            set_index=index,
            load_unit=values.load_unit or context.units,
            **values.model_dump(exclude={"load_unit"}),
        )
        for index, values in enumerate(sets)
    ]


def build_workout_draft(command: LogWorkout, context: CommandContext) -> EntryData:
    sets = build_sets(command.exercise, command.sets, context)
    return replace(build_entry(command, context, "workout"), sets=sets)


def build_weight_draft(command: LogWeight, context: CommandContext) -> EntryData:
    measurement = MeasurementData(
        metric_key=WEIGHT_METRIC_KEY, value=command.value, unit=command.unit or context.units
    )
    return replace(build_entry(command, context, "weight"), measurement=measurement)


def build_sleep_draft(command: LogSleep, context: CommandContext) -> EntryData:
    entry = build_entry(command, context, "sleep")
    measurement = MeasurementData(metric_key=SLEEP_METRIC_KEY, value=command.hours, unit=SLEEP_UNIT)
    if command.start_time and command.end_time:
        started_at, ended_at = (
            datetime.combine(entry.local_date, time, context.written_at.tzinfo)
            for time in (command.start_time, command.end_time)
        )
        started_at -= timedelta(days=1 if started_at >= ended_at else 0)
        # `command.hours` is by the wall clock, which skips or repeats an hour at a clock change.
        elapsed = ended_at.astimezone(UTC) - started_at.astimezone(UTC)
        hours = command.hours + (elapsed - (ended_at - started_at)) / timedelta(hours=1)
        measurement = replace(measurement, value=hours, started_at=started_at, ended_at=ended_at)
    return replace(entry, measurement=measurement)


def build_habit_draft(command: LogHabit, context: CommandContext) -> EntryData:
    habit = HabitData(habit_key=command.habit_key, done=command.done)
    return replace(build_entry(command, context, "habit"), habit=habit)


def build_metric_draft(command: LogMetric, context: CommandContext) -> EntryData:
    measurement = MeasurementData(**command.model_dump(exclude=set(LogCommand.model_fields)))
    return replace(build_entry(command, context, "custom"), measurement=measurement)
