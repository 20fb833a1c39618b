"""Writes that start on the server. Unlike a synced write, each replaces the stored version."""

from collections.abc import Iterable
from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from chalkline.accounts.models import User
from chalkline.logbook.errors import InvalidEntryError
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries
from chalkline.logbook.validation import find_entry_error
from chalkline.logbook.writer import get_next_version, get_stored_rows, lock_logbook, write_entries


def save_entries(
    *, user: User, entries: Iterable[EntryData], import_id: UUID | None = None
) -> list[EntryData]:
    """Create or replace `entries`, all or none, and return them as stored.

    `import_id`, when given, tags them. Raises `InvalidEntryError` for an invalid entry.
    """
    unique_entries = {entry.id: entry for entry in entries}.values()
    for entry in unique_entries:
        if message := find_entry_error(entry):
            raise InvalidEntryError(message)
    with transaction.atomic(savepoint=False):
        lock_logbook(user)
        stored_rows = get_stored_rows(user, unique_entries)
        new_versions = [
            replace(entry, updated_at=get_next_version(stored_rows.get(entry.id)))
            for entry in unique_entries
        ]
        return write_entries(user, new_versions, stored_rows, import_id)


def delete_entries(*, user: User, entry_ids: Iterable[UUID]) -> list[EntryData]:
    """Soft-delete the entries with `entry_ids`, and return those that were not yet deleted."""
    return mark_deleted(user, Entry.objects.filter_live(user).filter(client_id__in=entry_ids))


def delete_imported_entries(*, user: User, import_id: UUID, max_count: int) -> list[EntryData]:
    entries = Entry.objects.filter_live(user).filter(import_id=import_id)
    return mark_deleted(user, entries[:max_count])


@transaction.atomic
def mark_deleted(user: User, queryset: QuerySet[Entry]) -> list[EntryData]:
    lock_logbook(user)
    entries = [replace(entry, deleted=True) for entry in load_entries(queryset)]
    return save_entries(user=user, entries=entries)
