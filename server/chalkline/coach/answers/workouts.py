"""Answers about past workouts: what was done and when."""

from collections.abc import Sequence
from datetime import date

from django.db.models import QuerySet

from chalkline.analytics.exercises.plateaus import list_trained_exercises
from chalkline.analytics.history import list_latest_entries
from chalkline.analytics.metrics.muscles import is_muscle_trained
from chalkline.coach.answers.entry_rows import (
    build_entry_cards,
    describe_sets,
    list_working_sets,
)
from chalkline.coach.answers.next_lift import handle_suggest_lift
from chalkline.coach.answers.periods import describe_age, describe_searched_period, resolve_period
from chalkline.coach.answers.records import list_exercise_follow_ups
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    capitalize_first,
    emphasize_text,
    format_count,
    format_full_day,
    format_list,
    format_number,
    format_relative_day,
    format_weight,
)
from chalkline.coach.reply import Reply, merge_replies
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.records import get_load_kg
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.parsing.commands.questions import Period, SearchWorkouts, SuggestLift
from chalkline.parsing.exercises.names import get_load_type

MAX_DESCRIBED_DAY_COUNT = 5
MAX_ENTRY_COUNT = 100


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
        absence = Reply([f"You’ve logged no {subject} {period}."])
        is_today = command.period.start == context.today
        return merge_replies([absence, suggest_session(command, context)]) if is_today else absence

    described_days = days[: command.day_count or MAX_DESCRIBED_DAY_COUNT]
    entries = list_latest_entries(
        context.user, sets.filter(local_date__in=described_days), MAX_ENTRY_COUNT
    )
    if command.day_count == 1 or date_range.day_count == 1:
        sentences = describe_session(command, subject, period, entries[::-1], context)
    else:
        count = emphasize_text(format_count(len(days), "day"))
        sentences = [] if command.day_count else [f"You logged {subject} on {count} {period}."]
        sentences += [summarize_day(day, subject, entries[::-1], context) for day in described_days]
    follow_ups = list_exercise_follow_ups(command.exercise)
    return Reply(sentences, build_entry_cards(entries, context), follow_ups=follow_ups)


def suggest_session(command: SearchWorkouts, context: CommandContext) -> Reply:
    """Before any training, "what's today's session?" most likely asks what to do."""
    if command.exercise and get_load_type(command.exercise) == "cardio":
        return Reply()
    suggestion = SuggestLift(exercise=command.exercise, muscle=command.muscle)
    return handle_suggest_lift(suggestion, context)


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
    command: SearchWorkouts,
    subject: str,
    period: str,
    entries: Sequence[EntryData],
    context: CommandContext,
) -> list[str]:
    day, today = entries[0].local_date, context.today
    when, summary = format_full_day(day, today), describe_entries(entries, context)
    opening = f"{capitalize_first(when)} you did {summary}."
    if command.day_count and not command.period.is_one_day:
        order = "first" if command.order == "first" else "last"
        when = emphasize_text(when) + describe_age(day, today)
        scope = "" if command.period == Period() else f" {period}"
        summary = summary.removeprefix(f"{subject}, ")
        opening = f"Your {order} {subject} session{scope} was {when}: {summary}."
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
