"""The days on which an exercise's main record rose: its estimated 1RM, or else its reps."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import F, Max, QuerySet

from chalkline.accounts.models import User
from chalkline.core.date_range import DateRange
from chalkline.core.units import convert_from_kg
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.payloads import RecordType
from chalkline.logbook.selectors import build_date_filter, filter_working_sets

BestValues = dict[tuple[str, RecordType], float | None]


@dataclass(frozen=True)
class RecordEvent:
    """Quantities are in the user's units. `improvement` is None for an exercise's first set."""

    exercise: str
    type: RecordType
    date: date
    entry_id: UUID
    value: float
    improvement: float | None
    unit: str
    reps: int
    load: float


def list_record_events(
    user: User, *, exercise: str | None = None, date_range: DateRange | None = None
) -> list[RecordEvent]:
    """Return the records of `exercise`, or of every exercise, newest first."""
    sets = filter_working_sets(user).filter(reps__gt=0)
    if exercise:
        sets = sets.filter(exercise=exercise)
    best_values: BestValues = {}
    if date_range:
        best_values = get_best_values(sets.filter(local_date__lt=date_range.start))
        sets = sets.filter(build_date_filter(date_range))
    events = find_improvements(sets, best_values, user.profile.units)
    return sorted(events, key=lambda event: event.date, reverse=True)


def get_best_values(sets: QuerySet[WorkoutSet]) -> BestValues:
    best_values: BestValues = {}
    rows = sets.values_list("exercise").annotate(Max("estimated_1rm_kg"), Max("reps"))
    for exercise, best_1rm_kg, max_reps in rows:
        best_values |= {(exercise, "1rm_est"): best_1rm_kg, (exercise, "max_reps"): max_reps}
    return best_values


def find_improvements(
    sets: QuerySet[WorkoutSet], best_values: BestValues, units: str
) -> list[RecordEvent]:
    ranking = (F("estimated_1rm_kg").desc(nulls_last=True), "-reps", "occurred_at")
    daily_bests = (
        sets.order_by("exercise", "local_date", *ranking)
        .distinct("exercise", "local_date")
        .values_list(
            "exercise", "local_date", "entry__client_id", "estimated_1rm_kg", "reps", "load_kg"
        )
    )
    events = []
    for exercise, day, entry_id, estimate_kg, reps, load_kg in daily_bests:
        record_type: RecordType = "1rm_est" if estimate_kg else "max_reps"
        value, previous = estimate_kg or reps or 0, best_values.get((exercise, record_type))
        is_main_type = estimate_kg or not best_values.get((exercise, "1rm_est"))
        if not is_main_type or value <= (previous or 0):
            continue
        best_values[exercise, record_type] = value
        unit = units if estimate_kg else "reps"
        events.append(
            RecordEvent(
                exercise=exercise,
                type=record_type,
                date=day,
                entry_id=entry_id,
                value=convert_from_kg(value, unit),
                improvement=convert_from_kg(value - previous, unit) if previous else None,
                unit=unit,
                reps=reps or 0,
                load=convert_from_kg(load_kg, units),
            )
        )
    return events
