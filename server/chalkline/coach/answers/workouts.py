"""Answers about past workouts: what was done and when, and how fast."""

from collections.abc import Sequence
from datetime import date

from django.db.models import QuerySet

from chalkline.analytics.exercises.plateaus import list_trained_exercises
from chalkline.analytics.history import list_latest_entries
from chalkline.analytics.metrics.muscles import is_muscle_trained
from chalkline.analytics.metrics.units import DISTANCE_UNITS, convert_unit
from chalkline.coach.answers.entry_rows import (
    MAX_ROW_COUNT,
    build_entry_cards,
    describe_sets,
    list_working_sets,
)
from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.answers.periods import describe_age, describe_searched_period, resolve_period
from chalkline.coach.answers.records import list_exercise_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_count,
    format_distance,
    format_duration,
    format_full_day,
    format_list,
    format_number,
    format_relative_day,
    format_weight,
)
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.records import get_load_kg
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.parsing.commands.questions import QueryPace, SearchWorkouts
from chalkline.parsing.exercises.names import get_load_type

MAX_DESCRIBED_DAY_COUNT = 5
MAX_ENTRY_COUNT = 100
# A watch records a "5k" as anything within this share of 5,000 m.
DISTANCE_TOLERANCE = 0.02


def handle_search_workouts(command: SearchWorkouts, context: CommandContext) -> Reply:
    date_range = resolve_period(command.period, context)
    period = describe_searched_period(command.period, date_range, context.today)
    subject = (
        command.exercise or command.muscle or ("lifting" if command.is_lifting else "training")
    )
    sets = filter_sets(command, date_range, context)
    ordering = "local_date" if command.order == "first" else "-local_date"
    days = list(
        sets.values_list("local_date", flat=True).distinct().order_by(ordering)[: command.day_count]
    )
    if not days:
        return Reply([f"You’ve logged no {subject} {period}."])

    described_days = days[: command.day_count or MAX_DESCRIBED_DAY_COUNT]
    entries = list_latest_entries(
        context.user, sets.filter(local_date__in=described_days), MAX_ENTRY_COUNT
    )
    if command.day_count == 1 or date_range.day_count == 1:
        sentences = describe_session(command, subject, entries[::-1], context)
    else:
        count = emphasize_text(format_count(len(days), "day"))
        sentences = [] if command.day_count else [f"You logged {subject} on {count} {period}."]
        sentences += [summarize_day(day, subject, entries[::-1], context) for day in described_days]
    follow_ups = build_follow_ups("What should I train next?")
    if command.exercise:
        follow_ups = list_exercise_follow_ups(command.exercise)
    return Reply(sentences, build_entry_cards(entries, context), follow_ups=follow_ups)


def filter_sets(
    command: SearchWorkouts, date_range: DateRange, context: CommandContext
) -> QuerySet[WorkoutSet]:
    sets = filter_working_sets(context.user).filter(build_date_filter(date_range))
    if command.exercise:
        return sets.filter(exercise=command.exercise)
    if command.muscle:
        names = list_trained_exercises(context.user, date_range)
        return sets.filter(
            exercise__in=[name for name in names if is_muscle_trained(command.muscle, name)]
        )
    return sets.filter(reps__gt=0) if command.is_lifting else sets


def describe_session(
    command: SearchWorkouts, subject: str, entries: Sequence[EntryData], context: CommandContext
) -> list[str]:
    day, today = entries[0].local_date, context.today
    when, summary = format_full_day(day, today), describe_entries(entries, context)
    opening = f"{capitalize_first(when)} you did {summary}."
    if command.day_count:
        order = "first" if command.order == "first" else "last"
        when = emphasize_text(when) + describe_age(day, today)
        opening = (
            f"Your {order} {subject} session was {when}: {summary.removeprefix(f'{subject}, ')}."
        )
    return [opening, *describe_totals(entries, context)]


def describe_totals(entries: Sequence[EntryData], context: CommandContext) -> list[str]:
    sets = [item for entry in entries for item in list_working_sets(entry)]
    rep_count = sum(item.reps or 0 for item in sets)
    lifted_sets = [item for item in sets if get_load_type(item.exercise) != "assisted"]
    volume_kg = sum(get_load_kg(item) * (item.reps or 0) for item in lifted_sets)
    exercise_count = len({item.exercise for item in sets})
    rpes = [format_number(item.rpe) for item in sets if item.rpe and exercise_count == 1]
    totals = [
        format_count(exercise_count, "exercise") if exercise_count > 1 else "",
        format_count(len(sets), "working set"),
        format_count(rep_count, "rep"),
        f"{format_weight(volume_kg, context.units, 0)} of volume" if volume_kg else "",
    ]
    effort = f", at RPE {format_list(rpes)}" if rpes else ""
    return [f"That’s {format_list(list(filter(None, totals)))}{effort}."] if rep_count else []


def describe_entries(entries: Sequence[EntryData], context: CommandContext) -> str:
    """Give the sets of one exercise, or the names of several, whose sets are in the evidence."""
    names = list(dict.fromkeys(entry.sets[0].exercise for entry in entries))
    if len(names) > 1:
        return format_list(names)
    sets = [item for entry in entries for item in list_working_sets(entry)]
    return f"{names[0]}, {emphasize_text(describe_sets(sets, context.units))}"


def summarize_day(
    day: date, subject: str, entries: Sequence[EntryData], context: CommandContext
) -> str:
    day_entries = [entry for entry in entries if entry.local_date == day]
    summary = describe_entries(day_entries, context).removeprefix(f"{subject}, ")
    return f"{capitalize_first(format_relative_day(day, context.today))}: {summary}."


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
