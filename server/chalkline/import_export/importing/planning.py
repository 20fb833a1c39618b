"""Compares a parsed file with the user's account, to find what an import would change."""

from dataclasses import dataclass
from datetime import timedelta
from operator import attrgetter
from uuid import UUID

from django.db.models import Q, QuerySet

from chalkline.import_export.importing.daily_totals import collect_meal_dates, filter_daily_totals
from chalkline.import_export.importing.exercise_names import join_exercise_histories
from chalkline.import_export.importing.matching import match_duplicates, match_revisions
from chalkline.import_export.models import ImportJob
from chalkline.import_export.reading.uploads import read_upload
from chalkline.import_export.types import ParsedFile, ReadOptions
from chalkline.logbook.models import Entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.rows import load_entries

DATE_MARGIN = timedelta(days=1)


@dataclass(frozen=True)
class ImportPlan:
    parsed: ParsedFile
    # Oldest first.
    new_entries: list[EntryData]
    # Entries of earlier imports that `new_entries` supersede.
    replaced_entry_ids: list[UUID]


def build_plan(job: ImportJob, content: bytes) -> ImportPlan:
    """The plan ignores what `job` itself has saved, so a resumed job gets the same plan."""
    options = ReadOptions(job.user.profile.zone, job.units, job.distance_unit, job.date_order)
    parsed = read_upload(job.file_name, content, options)
    file_ids = {entry.id for entry in parsed.entries}
    known_ids = load_known_ids(job, file_ids)
    entries = [entry for entry in parsed.entries if entry.id not in known_ids]
    entries = join_exercise_histories(job.user, entries)
    stored = load_nearby_entries(job, entries)

    duplicates = match_duplicates(entries, [item for item in stored if item.id not in file_ids])
    revisable_ids = load_revisable_ids(job, parsed.format)
    revisable = [entry for entry in duplicates.unmatched_stored if entry.id in revisable_ids]
    revisions = match_revisions(duplicates.unmatched_entries, revisable)

    dropped_ids = {entry.id for entry in list_redundant_totals(parsed, stored)}
    new_entries = [entry for entry in duplicates.unmatched_entries if entry.id not in dropped_ids]
    replaced_totals = filter_daily_totals(stored, collect_meal_dates(new_entries))
    return ImportPlan(
        parsed=parsed,
        new_entries=sorted(new_entries, key=attrgetter("occurred_at")),
        replaced_entry_ids=list({item.id for item in revisions.matched_stored + replaced_totals}),
    )


def list_redundant_totals(parsed: ParsedFile, stored: list[EntryData]) -> list[EntryData]:
    if parsed.format == "chalkline":
        return []
    return filter_daily_totals(parsed.entries, collect_meal_dates(parsed.entries + stored))


def filter_other_entries(job: ImportJob) -> QuerySet[Entry]:
    return Entry.objects.filter(user=job.user).exclude(import_id=job.id)


def load_known_ids(job: ImportJob, file_ids: set[UUID]) -> set[UUID]:
    """An imported entry that the user deleted stays known, unless its import was undone."""
    is_known = Q(deleted=False) | Q(import_id__in=job.user.import_jobs.exclude(status="undone"))
    entries = filter_other_entries(job).filter(is_known, client_id__in=file_ids)
    return set(entries.values_list("client_id", flat=True))


def load_revisable_ids(job: ImportJob, format_name: str) -> set[UUID]:
    earlier_jobs = job.user.import_jobs.filter(format=format_name)
    entries = filter_other_entries(job).filter(import_id__in=earlier_jobs)
    return set(entries.values_list("client_id", flat=True))


def load_nearby_entries(job: ImportJob, entries: list[EntryData]) -> list[EntryData]:
    if not entries:
        return []
    dates = [entry.local_date for entry in entries]
    return load_entries(
        filter_other_entries(job).filter(
            deleted=False,
            kind__in={entry.kind for entry in entries},
            local_date__range=(min(dates) - DATE_MARGIN, max(dates) + DATE_MARGIN),
        )
    )
