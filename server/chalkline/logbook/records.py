"""Personal records, recomputed from the stored sets whenever an exercise's sets change."""

from collections.abc import Collection
from typing import Any

from django.db import connection

from chalkline.accounts.models import User
from chalkline.core.units import convert_to_kg
from chalkline.logbook.models import PersonalRecord, WorkoutSet
from chalkline.logbook.payloads import SetData
from chalkline.parsing.exercises.names import get_load_type

# Rounding makes equal results tie, such as 100 kg × 6 and 90 kg × 10, despite float error.
KG_DECIMAL_COUNT = 6

BEST_SET_SQL = """(
    SELECT '{record_type}' AS type, {column} AS value, workout_set.*
    FROM logbook_workoutset AS workout_set
    WHERE user_id = %(user_id)s AND exercise = changed.name
        AND NOT deleted AND set_type <> 'warmup' AND {column} > 0
    ORDER BY {column} DESC, occurred_at, entry_id, set_index
    LIMIT 1
)"""

# The ORM has no lateral join, which reads one index row a record for any number of exercises.
INSERT_RECORDS_SQL = f"""
    INSERT INTO logbook_personalrecord
        (user_id, exercise, type, value, entry_id, achieved_at, local_date, reps, load, load_unit)
    SELECT user_id, exercise, type, value, entry_id, occurred_at, local_date, reps, load, load_unit
    FROM unnest(%(exercises)s::text[], %(load_types)s::text[]) AS changed(name, load_type)
    CROSS JOIN LATERAL (
        {BEST_SET_SQL.format(record_type="1rm_est", column="estimated_1rm_kg")}
        UNION ALL {BEST_SET_SQL.format(record_type="max_load", column="load_kg")}
        UNION ALL {BEST_SET_SQL.format(record_type="max_reps", column="reps")}
    ) AS best_set
    WHERE load_type <> 'assisted' OR type = 'max_reps'
"""


def get_epley_factor(reps: int) -> float:
    return 1 + reps / 30


def estimate_one_rep_max(load: float, reps: int) -> float:
    """Return the Epley estimate for `reps` repetitions at `load`, in the unit of `load`."""
    return round(load * get_epley_factor(reps), KG_DECIMAL_COUNT)


def get_load_kg(workout_set: SetData | WorkoutSet) -> float:
    return round(convert_to_kg(workout_set.load, workout_set.load_unit), KG_DECIMAL_COUNT)


def get_estimated_1rm_kg(workout_set: SetData) -> float | None:
    """Return None for a warm-up, and when the load is not the whole weight that was moved."""
    if workout_set.set_type == "warmup" or not workout_set.reps or not workout_set.load:
        return None
    if get_load_type(workout_set.exercise) in ("bodyweight", "assisted"):
        return None
    return estimate_one_rep_max(get_load_kg(workout_set), workout_set.reps)


def recompute_records(user: User, exercises: Collection[str]) -> None:
    if not exercises:
        return
    PersonalRecord.objects.filter(user=user, exercise__in=exercises).delete()
    parameters: dict[str, Any] = {
        "user_id": user.id,
        "exercises": list(exercises),
        "load_types": [get_load_type(exercise) for exercise in exercises],
    }
    with connection.cursor() as cursor:
        cursor.execute(INSERT_RECORDS_SQL, parameters)
