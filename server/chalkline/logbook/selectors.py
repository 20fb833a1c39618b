from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from chalkline.accounts.models import User
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import CustomMetricDef, Entry, PersonalRecord, WorkoutSet
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries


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


def build_date_filter(date_range: DateRange) -> Q:
    return Q(local_date__range=(date_range.start, date_range.end))


def filter_working_sets(user: User) -> QuerySet[WorkoutSet]:
    return WorkoutSet.objects.filter_live(user).exclude(set_type="warmup")
