"""The one fact from the user's history that a logging reply adds."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from datetime import timedelta

from django.db.models import Subquery, Sum

from chalkline.analytics.formulas.consistency import compute_streaks
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import (
    format_day_name,
    format_distance,
    format_quantity,
    format_relative_day,
    format_weight,
    lowercase_first,
)
from chalkline.coach.notes.descriptions import describe_measurement, describe_sets, get_entry_name
from chalkline.coach.notes.records import RecordValues
from chalkline.core.units import convert_from_kg, convert_to_kg
from chalkline.logbook.models import Habit, Meal, Measurement, WorkoutSet
from chalkline.logbook.payloads import SLEEP_METRIC_KEY, EntryData, SetData
from chalkline.logbook.records import get_estimated_1rm_kg, get_load_kg
from chalkline.logbook.selectors import filter_working_sets
from chalkline.parsing.exercises.names import get_load_type

MAX_STREAK = timedelta(days=1000)
MIN_NIGHTS_FOR_AVERAGE = 3
# After several entries, a sentence with one of these prefixes has to name its entry.
SUBJECTLESS_PREFIXES = ("That’s", "No change")
SET_FIELDS = ("exercise", "reps", "load", "load_unit", "duration_sec", "distance_m")


def find_insight(
    entries: Sequence[EntryData], previous_records: RecordValues, context: CommandContext
) -> str | None:
    """Return a new record among the saved `entries`, or else a fact about the first of a kind."""
    for entry in entries:
        if entry.sets and (sentence := describe_record(entry, previous_records, context)):
            return sentence
    for kind, describe_history in DESCRIBERS:
        first_entry = next((entry for entry in entries if entry.kind == kind), None)
        if first_entry and (sentence := describe_history(first_entry, context)):
            if len(entries) > 1 and sentence.startswith(SUBJECTLESS_PREFIXES):
                return f"For {get_entry_name(first_entry)}, {lowercase_first(sentence)}"
            return sentence
    return None


def describe_record(
    entry: EntryData, previous_records: RecordValues, context: CommandContext
) -> str | None:
    exercise = entry.sets[0].exercise
    sets = [item for item in entry.sets if item.set_type != "warmup"]

    def get_gain(record_type: str, get_value: Callable[[SetData], float | None]) -> float:
        best = max((get_value(item) or 0 for item in sets), default=0)
        return max(0, round(best - previous_records.get((exercise, record_type), best), 2))

    if (gain_kg := get_gain("1rm_est", get_estimated_1rm_kg)) >= 0.1:
        gain = format_weight(gain_kg, context.units)
        return f"That {exercise} is your best yet, up {gain} on your estimated max."
    if (gain_kg := get_gain("max_load", get_load_kg)) >= 0.1:
        return f"That’s your heaviest {exercise} yet, by {format_weight(gain_kg, context.units)}."
    is_unloaded = (exercise, "1rm_est") not in previous_records
    if is_unloaded and (rep_gain := get_gain("max_reps", lambda item: item.reps)):
        return f"That’s your best {exercise} set yet, by {rep_gain:.0f}."
    return None


def describe_last_session(entry: EntryData, context: CommandContext) -> str | None:
    earlier_sets = filter_working_sets(context.user).filter(
        exercise=entry.sets[0].exercise, local_date__lt=entry.local_date
    )
    last_date = Subquery(earlier_sets.order_by("-local_date").values("local_date")[:1])
    rows = earlier_sets.filter(local_date=last_date).order_by("occurred_at", "set_index")
    sets = [SetData(**values) for values in rows.values(*SET_FIELDS)]
    if not sets:
        return None
    exercise = sets[0].exercise
    gain_kg = max(map(get_load_kg, entry.sets)) - max(map(get_load_kg, sets))
    if gain_kg >= 0.1 and get_load_type(exercise) != "assisted":
        return f"That’s {format_weight(gain_kg, context.units)} more than your last {exercise}."
    unit = entry.sets[0].load_unit
    converted_sets = [
        replace(item, load=round(convert_from_kg(get_load_kg(item), unit), 1), load_unit=unit)
        if item.load_unit != unit
        else item
        for item in sets
    ]
    return f"Your last {exercise} was {describe_sets(converted_sets, context.units)}."


def describe_weekly_distance(entry: EntryData, context: CommandContext) -> str | None:
    distance_m = sum(item.distance_m or 0 for item in entry.sets)
    if not distance_m:
        return None
    sets = WorkoutSet.objects.filter_live(context.user).filter(
        exercise=entry.sets[0].exercise, local_date__gt=context.today - timedelta(weeks=1)
    )
    total_m = sets.aggregate(total=Sum("distance_m", default=0))["total"]
    if total_m <= distance_m:
        return None
    return f"That makes {format_distance(total_m, context.units)} in the last 7 days."


def describe_intake(entry: EntryData, context: CommandContext) -> str | None:
    meals = Meal.objects.filter_live(context.user).filter(local_date=entry.local_date)
    totals = meals.aggregate(kcal=Sum("kcal"), protein_g=Sum("protein_g", default=0))
    goals = context.user.goals.filter(active=True, period="day")
    targets = (
        dict(goals.values_list("metric", "target")) if entry.local_date == context.today else {}
    )
    if "protein_g" in targets:
        remaining_g = round(targets["protein_g"] - totals["protein_g"])
        if remaining_g <= 0:
            return "You’ve reached today’s protein goal."
        return f"You have {format_quantity(remaining_g, 'g')} of protein to go today."
    if (remaining_kcal := round(targets.get("kcal", 0) - totals["kcal"])) > 0:
        return f"You have {format_quantity(remaining_kcal, 'kcal')} left today."
    if entry.meal and totals["kcal"] > entry.meal.kcal:
        day = format_relative_day(entry.local_date, context.today)
        return f"That makes {format_quantity(totals['kcal'], 'kcal', 0)} {day}."
    return None


def describe_change(entry: EntryData, context: CommandContext) -> str | None:
    if (measurement := entry.measurement) is None:
        return None
    previous = (
        Measurement.objects.filter_live(context.user)
        .filter(metric_key=measurement.metric_key, local_date__lt=entry.local_date)
        .order_by("-local_date", "-occurred_at")
        .first()
    )
    # One of a day's several drinks or walks cannot be compared with another day's.
    if previous is None or measurement.aggregation == "sum":
        return None
    if entry.kind != "weight" and previous.unit != measurement.unit:
        return None
    previous_value = convert_from_kg(convert_to_kg(previous.value, previous.unit), measurement.unit)
    change = round(measurement.value - previous_value, 1)
    day = format_day_name(previous.local_date, context.today)
    if not change:
        return f"No change since {day}."
    amount = describe_measurement(measurement, abs(change))
    return f"That’s {'up' if change > 0 else 'down'} {amount} since {day}."


def describe_sleep_average(entry: EntryData, context: CommandContext) -> str | None:
    rows = Measurement.objects.filter_live(context.user).filter(
        metric_key=SLEEP_METRIC_KEY, local_date__gt=context.today - timedelta(weeks=1)
    )
    nights = rows.values("local_date").annotate(hours=Sum("value")).values_list("hours", flat=True)
    if entry.measurement is None or len(nights) < MIN_NIGHTS_FOR_AVERAGE:
        return None
    average = describe_measurement(entry.measurement, sum(nights) / len(nights))
    return f"You’ve averaged {average} over your last {len(nights)} nights."


def describe_streak(entry: EntryData, context: CommandContext) -> str | None:
    if entry.habit is None or not entry.habit.done:
        return None
    rows = Habit.objects.filter_live(context.user).filter(
        habit_key=entry.habit.habit_key, done=True, local_date__gte=context.today - MAX_STREAK
    )
    days = set(rows.values_list("local_date", flat=True))
    streak = compute_streaks(days, context.today).current_length
    return f"That’s {streak} days in a row." if streak > 1 else None


DESCRIBERS: tuple[tuple[str, Callable[[EntryData, CommandContext], str | None]], ...] = (
    ("workout", describe_weekly_distance),
    ("workout", describe_last_session),
    ("meal", describe_intake),
    ("weight", describe_change),
    ("sleep", describe_sleep_average),
    ("habit", describe_streak),
    ("custom", describe_change),
)
