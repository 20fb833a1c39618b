"""The server's side of offline sync: last write wins on `updated_at`."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import UTC, datetime
from operator import attrgetter

from django.db import transaction
from django.db.models import Case, Value, When
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries
from chalkline.logbook.selectors import get_entries
from chalkline.logbook.writer import (
    get_next_version,
    get_stored_rows,
    lock_logbook,
    truncate_to_milliseconds,
    write_entries,
)

INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class EntryChanges:
    entries: list[EntryData]
    next_since: datetime
    has_more: bool


def pull_entries(*, user: User, since: datetime = INITIAL_CURSOR, limit: int) -> EntryChanges:
    """Return up to `limit` entries changed after `since`, deletions included, oldest first."""
    changed = Entry.objects.filter(user=user, changed_at__gt=since).order_by("changed_at")
    entries = load_entries(changed[: limit + 1])
    page = entries[:limit]
    last_cursor = page[-1].changed_at if page else None
    return EntryChanges(page, next_since=last_cursor or since, has_more=len(entries) > limit)


@transaction.atomic
def push_entries(*, user: User, entries: Sequence[EntryData]) -> list[EntryData]:
    """Apply each valid entry that is newer than the stored one, and return the current versions."""
    writes = select_latest_writes(entries)
    lock_logbook(user)
    stored_rows = get_stored_rows(user, writes)
    newer_writes = [write for write in writes if is_newer(write, stored_rows.get(write.id))]
    now = timezone.now()
    clamped_writes = [
        replace(write, updated_at=get_next_version(stored_rows.get(write.id)))
        if write.updated_at > now
        else write
        for write in newer_writes
    ]
    current = {entry.id: entry for entry in write_entries(user, clamped_writes, stored_rows)}
    remember_future_writes(user, [write for write in newer_writes if write.updated_at > now])
    ignored_ids = [write.id for write in writes if write.id not in current]
    current.update({entry.id: entry for entry in get_entries(user, ignored_ids)})
    return [current[write.id] for write in writes]


def select_latest_writes(entries: Sequence[EntryData]) -> list[EntryData]:
    """Return the latest version of each ID in `entries`, in order of first appearance."""
    latest = {entry.id: entry for entry in entries}
    latest.update({entry.id: entry for entry in sorted(entries, key=attrgetter("updated_at"))})
    return [
        replace(entry, updated_at=truncate_to_milliseconds(entry.updated_at))
        for entry in latest.values()
    ]


def is_newer(write: EntryData, stored_row: Entry | None) -> bool:
    if stored_row is None:
        return True
    is_replay = write.updated_at == stored_row.clamped_updated_at
    return write.updated_at > stored_row.updated_at and not is_replay


def remember_future_writes(user: User, writes: list[EntryData]) -> None:
    """Store each unclamped `updated_at`, whose replay would otherwise beat every later edit."""
    if writes:
        timestamps = (When(client_id=write.id, then=Value(write.updated_at)) for write in writes)
        rows = Entry.objects.filter(user=user, client_id__in=[write.id for write in writes])
        rows.update(clamped_updated_at=Case(*timestamps))
