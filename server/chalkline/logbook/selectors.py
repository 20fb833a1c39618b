from collections.abc import Iterable
from uuid import UUID

from django.db import connection
from django.db.models import Q, QuerySet

from chalkline.accounts.models import User
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import CustomMetricDef, Entry, Habit, PersonalRecord, WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries

# A loose index scan, which reads one row for each value. DISTINCT reads every row of the user.
DISTINCT_VALUES_SQL = """
    WITH RECURSIVE found(value) AS (
        SELECT ''::text
        UNION ALL
        SELECT (
            SELECT {column} FROM {table}
            WHERE user_id = %s AND NOT deleted AND {column} > found.value
            ORDER BY {column} LIMIT 1
        )
        FROM found WHERE value IS NOT NULL
    )
    SELECT value FROM found WHERE value <> ''
"""


def get_entries(user: User, entry_ids: Iterable[UUID]) -> list[EntryData]:
    """Return the entries with `entry_ids`, in that order, deleted ones included."""
    ids = list(entry_ids)
    if not ids:
        return []
    entries = load_entries(Entry.objects.filter(user=user, client_id__in=ids))
    entries_by_id = {entry.id: entry for entry in entries}
    return [entries_by_id[entry_id] for entry_id in ids if entry_id in entries_by_id]


def list_personal_records(user: User) -> QuerySet[PersonalRecord]:
    records = PersonalRecord.objects.filter(user=user).select_related("entry")
    return records.order_by("exercise", "type")


def list_custom_metrics(user: User) -> QuerySet[CustomMetricDef]:
    return CustomMetricDef.objects.filter(user=user).order_by("key")


def list_logged_exercises(user: User) -> list[str]:
    return list_distinct_values(user, WorkoutSet, "exercise")


def list_logged_habit_keys(user: User) -> list[str]:
    return list_distinct_values(user, Habit, "habit_key")


def list_distinct_values(user: User, model: type[WorkoutSet | Habit], column: str) -> list[str]:
    statement = DISTINCT_VALUES_SQL.format(table=model._meta.db_table, column=column)
    with connection.cursor() as cursor:
        cursor.execute(statement, [user.id])
        return sorted(value for (value,) in cursor.fetchall())


def build_date_filter(date_range: DateRange) -> Q:
    return Q(local_date__range=(date_range.start, date_range.end))


def filter_working_sets(user: User) -> QuerySet[WorkoutSet]:
    return WorkoutSet.objects.filter_live(user).exclude(set_type="warmup")
