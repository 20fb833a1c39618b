from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet

from chalkline.accounts.models import User
from chalkline.logbook.models import CustomMetricDef, Entry, PersonalRecord
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries as load_entries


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
