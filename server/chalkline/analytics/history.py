"""The entries behind a figure."""

from typing import Any

from django.db.models import QuerySet

from chalkline.accounts.models import User
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.selectors import load_entries


def list_latest_entries(user: User, payload_rows: QuerySet[Any], limit: int) -> list[EntryData]:
    """Return the newest `limit` entries that own any of `payload_rows`, newest first."""
    entries = Entry.objects.filter_live(user).filter(id__in=payload_rows.values("entry_id"))
    return load_entries(entries.order_by("-local_date", "-occurred_at", "-id")[:limit])
