"""One query for each kind of entry. Each returns rows in date order for `series` to combine."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from typing import Any

from django.db.models import Count, F, FloatField, Max, QuerySet, Subquery, Sum, Value
from django.db.models.functions import Coalesce

from chalkline.accounts.models import User
from chalkline.analytics.metrics.definitions import Metric
from chalkline.core.date_range import DateRange
from chalkline.core.entry_types import EntryKind
from chalkline.logbook.models import Habit, Meal, Measurement
from chalkline.logbook.payloads import SLEEP_METRIC_KEY, WEIGHT_METRIC_KEY
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.parsing.exercises.names import get_load_type

# After this many days, a weigh-in's share of the trend is under 0.01%.
TREND_WARM_UP_DAYS = 90
# Workout columns that `add_derived_columns` does not use, so each can be selected alone.
DIRECT_AGGREGATES = {
    "set_count": Count("*"),
    "rep_count": Sum("reps"),
    "max_reps": Max("reps"),
    "best_1rm_kg": Max("estimated_1rm_kg"),
}
ALL_AGGREGATES = {
    **DIRECT_AGGREGATES,
    "volume_kg": Sum(F("load_kg") * F("reps"), output_field=FloatField()),
    "top_load_kg": Max("load_kg"),
    "total_distance_m": Sum("distance_m"),
    "total_duration_sec": Sum("duration_sec"),
}

Row = dict[str, Any]
RowLoader = Callable[[User, Sequence[Metric], DateRange], Sequence[Any]]


def load_workout_rows(user: User, metrics: Sequence[Metric], date_range: DateRange) -> list[Any]:
    sets = filter_working_sets(user).filter(build_date_filter(date_range))
    if all(metric.key == "training_days" for metric in metrics):
        # Streaks read the whole history, and need none of the totals for each exercise.
        days = sets.values_list("local_date", flat=True).distinct().order_by("local_date")
        return [{"local_date": day, "is_done": 1} for day in days]
    if all(metric.group == "exercise" for metric in metrics):
        sets = sets.filter(exercise__in={metric.subject for metric in metrics})
    rows = sets.values("local_date", subject=F("exercise")).order_by("local_date")
    columns = {metric.column for metric in metrics}
    if columns <= DIRECT_AGGREGATES.keys():
        return list(rows.annotate(**{column: DIRECT_AGGREGATES[column] for column in columns}))
    return [add_derived_columns(dict(row)) for row in rows.annotate(**ALL_AGGREGATES)]


def add_derived_columns(row: Row) -> Row:
    load_type = get_load_type(row["subject"])
    # The load of an assisted exercise is the assistance, which nobody lifted.
    if load_type == "assisted" or not row["top_load_kg"]:
        row["volume_kg"] = row["top_load_kg"] = None
    is_cardio = load_type == "cardio" or (row["total_distance_m"] and not row["top_load_kg"])
    row["cardio_distance_m"] = row["total_distance_m"] if is_cardio else None
    row["cardio_duration_sec"] = row["total_duration_sec"] if is_cardio else None
    row["is_cardio"], row["is_lifting"] = (1, None) if is_cardio else (None, 1)
    row["is_done"] = 1
    return row


def load_meal_rows(user: User, metrics: Sequence[Metric], date_range: DateRange) -> list[Any]:
    meals = Meal.objects.filter_live(user).filter(build_date_filter(date_range))
    rows = meals.values("local_date").annotate(
        total_kcal=Sum("kcal"), protein=Sum("protein_g"), carbs=Sum("carbs_g"), fat=Sum("fat_g")
    )
    return list(rows.order_by("local_date"))


def load_weight_rows(user: User, metrics: Sequence[Metric], date_range: DateRange) -> list[Any]:
    """For the trend, include the weigh-ins on both sides of `date_range` that it depends on."""
    weigh_ins = Measurement.objects.filter_live(user).filter(metric_key=WEIGHT_METRIC_KEY)
    if all(metric.key != "weight_trend" for metric in metrics):
        return list_measurement_rows(weigh_ins.filter(build_date_filter(date_range)))
    warm_up_start = date_range.start - timedelta(days=TREND_WARM_UP_DAYS)
    earlier_dates = weigh_ins.filter(local_date__lte=warm_up_start).order_by("-local_date")
    start = Coalesce(Subquery(earlier_dates.values("local_date")[:1]), Value(warm_up_start))
    return list_measurement_rows(weigh_ins.filter(local_date__gte=start))


def load_measurement_rows(
    user: User, metrics: Sequence[Metric], date_range: DateRange
) -> list[Any]:
    keys = {metric.subject or SLEEP_METRIC_KEY for metric in metrics}
    measurements = Measurement.objects.filter_live(user).filter(metric_key__in=keys)
    return list_measurement_rows(measurements.filter(build_date_filter(date_range)))


def list_measurement_rows(measurements: QuerySet[Measurement]) -> list[Any]:
    rows = measurements.values("local_date", "value", "unit", subject=F("metric_key"))
    return list(rows.order_by("local_date", "occurred_at", "entry_id"))


def load_habit_rows(user: User, metrics: Sequence[Metric], date_range: DateRange) -> list[Any]:
    habits = Habit.objects.filter_live(user).filter(
        build_date_filter(date_range), habit_key__in={metric.subject for metric in metrics}
    )
    rows = habits.values("local_date", subject=F("habit_key"), is_done=F("done"))
    return list(rows.order_by("local_date"))


ROW_LOADERS: dict[EntryKind, RowLoader] = {
    "workout": load_workout_rows,
    "meal": load_meal_rows,
    "weight": load_weight_rows,
    "sleep": load_measurement_rows,
    "custom": load_measurement_rows,
    "habit": load_habit_rows,
}
