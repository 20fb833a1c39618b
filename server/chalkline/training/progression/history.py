"""Loads the past sessions that targets are computed from."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime
from itertools import groupby
from typing import NamedTuple

from django.db.models import OuterRef, QuerySet, Subquery

from chalkline.accounts.models import User
from chalkline.core.units import WeightUnit
from chalkline.logbook.models import WorkoutSet
from chalkline.logbook.selectors import filter_working_sets
from chalkline.training.progression.loads import convert_load
from chalkline.training.progression.types import Measure, PastSession, SetValues
from chalkline.training.selectors import RECENT_HISTORY


class SetRow(NamedTuple):
    exercise: str
    local_date: date
    occurred_at: datetime
    reps: int | None
    duration_sec: int | None
    load: float
    load_unit: str


def load_recent_sets(user: User) -> dict[str, list[SetRow]]:
    """Return the sets of `RECENT_HISTORY` by exercise, oldest first."""
    return group_by_exercise(filter_recent_sets(user))


def load_exercise_sets(user: User, exercises: Collection[str]) -> dict[str, list[SetRow]]:
    """Return the recent sets of `exercises`, or the last session of one that has none."""
    recent_sets = group_by_exercise(filter_recent_sets(user).filter(exercise__in=exercises))
    sets = filter_counted_sets(user)
    dates = sets.filter(exercise=OuterRef("exercise")).order_by("-local_date").values("local_date")
    older_sets = sets.filter(
        exercise__in=set(exercises).difference(recent_sets), local_date=Subquery(dates[:1])
    )
    return recent_sets | group_by_exercise(older_sets)


def filter_counted_sets(user: User) -> QuerySet[WorkoutSet]:
    return filter_working_sets(user).exclude(set_type="drop")


def filter_recent_sets(user: User) -> QuerySet[WorkoutSet]:
    first_date = user.profile.get_local_date() - RECENT_HISTORY
    return filter_counted_sets(user).filter(local_date__gte=first_date)


def group_by_exercise(sets: QuerySet[WorkoutSet]) -> dict[str, list[SetRow]]:
    ordered_sets = sets.order_by("local_date", "occurred_at", "set_index")
    rows_by_exercise = defaultdict(list)
    for row in map(SetRow._make, ordered_sets.values_list(*SetRow._fields)):
        rows_by_exercise[row.exercise].append(row)
    return dict(rows_by_exercise)


def list_past_sessions(
    rows: Sequence[SetRow], measure: Measure, unit: WeightUnit
) -> list[PastSession]:
    """Group those of one exercise's `rows` that are counted in `measure` into a session a day."""
    measured_rows = (row for row in rows if get_amount(row, measure))
    sessions = []
    for local_date, group in groupby(measured_rows, key=lambda row: row.local_date):
        day_rows = list(group)
        sets = [
            SetValues(convert_load(row.load, row.load_unit, unit), get_amount(row, measure))
            for row in day_rows
        ]
        sessions.append(PastSession(local_date, day_rows[-1].occurred_at, sets))
    return sessions


def get_amount(row: SetRow, measure: Measure) -> int:
    return (row.reps if measure == "reps" else row.duration_sec) or 0
