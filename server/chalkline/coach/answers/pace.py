"""Answers about the pace of a run or another cardio exercise."""

from collections.abc import Sequence

from chalkline.analytics.history import list_latest_entries
from chalkline.analytics.metrics.units import DISTANCE_UNITS, convert_unit
from chalkline.coach.answers.entry_rows import (
    MAX_ROW_COUNT,
    build_entry_cards,
)
from chalkline.coach.answers.periods import describe_searched_period, resolve_period
from chalkline.coach.answers.records import list_exercise_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    emphasize_text,
    format_distance,
    format_duration,
    format_full_day,
)
from chalkline.coach.reply import Reply
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.parsing.commands.questions import QueryPace

# The distance that a watch records for a "5k" is within this share of 5,000 m.
DISTANCE_TOLERANCE = 0.02


def handle_query_pace(command: QueryPace, context: CommandContext) -> Reply:
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    sets = filter_working_sets(context.user).filter(
        build_date_filter(date_range),
        exercise=command.exercise,
        distance_m__gt=0,
        duration_sec__gt=0,
    )
    subject = command.exercise
    if distance_m := command.distance_m:
        margin_m = distance_m * DISTANCE_TOLERANCE
        sets = sets.filter(distance_m__range=(distance_m - margin_m, distance_m + margin_m))
        subject = f"{format_distance(distance_m, context.units)} {subject}"
    efforts = select_efforts(list(sets.order_by("occurred_at")), command.operation)
    if not efforts:
        return Reply([f"You’ve logged no timed {subject} session {period}."])

    entry_rows = sets.filter(entry_id__in=[effort.entry_id for effort in efforts[-MAX_ROW_COUNT:]])
    entries = list_latest_entries(context.user, entry_rows, MAX_ROW_COUNT)
    name = f"{command.operation} {subject} pace {period}"
    name = f"{subject} pace" if date_range.day_count == 1 else name
    sentence = f"Your {name} was {describe_efforts(efforts, context)}."
    return Reply(
        [sentence],
        build_entry_cards(entries, context),
        follow_ups=list_exercise_follow_ups(command.exercise),
    )


def select_efforts(efforts: list[WorkoutSet], operation: str) -> list[WorkoutSet]:
    if operation in ("fastest", "slowest"):
        efforts = sorted(
            efforts, key=lambda item: (item.duration_sec or 0) / (item.distance_m or 1)
        )
    return {"fastest": efforts[:1], "average": efforts}.get(operation, efforts[-1:])


def describe_efforts(efforts: Sequence[WorkoutSet], context: CommandContext) -> str:
    distance_m = sum(effort.distance_m or 0 for effort in efforts) / len(efforts)
    duration_sec = sum(effort.duration_sec or 0 for effort in efforts) / len(efforts)
    unit = DISTANCE_UNITS[context.units]
    minutes, seconds = divmod(round(duration_sec / convert_unit(distance_m, "m", unit)), 60)
    duration = emphasize_text(format_duration(duration_sec))
    result = f"{format_distance(distance_m, context.units)} in {duration}"
    scope = format_full_day(efforts[0].local_date, context.today)
    if len(efforts) > 1:
        scope = f"on average over {len(efforts)} sessions"
    return f"{emphasize_text(f'{minutes}:{seconds:02} per {unit}')}: {result} {scope}"
