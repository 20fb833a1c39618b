"""The entries behind a figure."""

from collections.abc import Collection
from datetime import date
from typing import Any

from django.db.models import Q, QuerySet

from chalkline.accounts.models import User
from chalkline.analytics.metrics.definitions import Metric
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries

SUBJECT_LOOKUPS = {
    "exercise": "sets__exercise",
    "habit": "habit__habit_key",
    "custom": "measurement__metric_key",
}
NEWEST_FIRST = ("-local_date", "-occurred_at", "-id")


def get_first_entry_date(user: User) -> date | None:
    dates = Entry.objects.filter_live(user).values_list("local_date", flat=True)
    return dates.order_by("local_date").first()


def list_latest_entries(user: User, payload_rows: QuerySet[Any], limit: int) -> list[EntryData]:
    """Return the newest `limit` entries that own any of the live `payload_rows`, newest first."""
    columns = ("local_date", "occurred_at", "entry_id")
    newest_rows = payload_rows.order_by(*columns).reverse().distinct(*columns)
    entries = Entry.objects.filter_live(user).filter(id__in=newest_rows.values("entry_id")[:limit])
    return load_entries(entries.order_by(*NEWEST_FIRST))


def list_metric_entries(
    user: User, metric: Metric, days: Collection[date], limit: int
) -> list[EntryData]:
    """Return the newest `limit` entries of `days` that count toward `metric`, newest first."""
    lookup = SUBJECT_LOOKUPS.get(metric.group)
    entries = Entry.objects.filter_live(user).filter(
        Q((lookup, metric.subject)) if lookup else Q(), kind=metric.entry_kind, local_date__in=days
    )
    return load_entries(entries.distinct().order_by(*NEWEST_FIRST)[:limit])
