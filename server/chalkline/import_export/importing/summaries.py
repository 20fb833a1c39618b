"""Stores the figures of a plan, which both the preview and the final summary show."""

from collections import Counter

from chalkline.core.bulk import copy_rows
from chalkline.import_export.errors import MAX_REASON_LENGTH
from chalkline.import_export.importing.planning import ImportPlan
from chalkline.import_export.models import ImportJob, SkippedRow
from chalkline.import_export.types import SkippedRowData
from chalkline.logbook.normalization import normalize_entry
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.serializers.entries import EntrySerializer

SAMPLE_COUNT = 4


def save_summary(job: ImportJob, plan: ImportPlan, item_counts: dict[str, int]) -> None:
    entries = plan.new_entries
    dates = [entry.local_date for entry in entries or plan.parsed.entries]
    counts = count_entries(entries) | item_counts
    job.format = plan.parsed.format
    job.questions = sorted(plan.parsed.questions, reverse=True)
    job.entry_count = len(entries)
    job.counts = [{"name": name, "count": count} for name, count in counts.items() if count]
    job.duplicate_count = len(plan.parsed.entries) - len(entries)
    job.replaced_entry_ids = plan.replaced_entry_ids
    job.first_date, job.last_date = min(dates, default=None), max(dates, default=None)
    samples = [normalize_entry(entry) for entry in reversed(entries[-SAMPLE_COUNT:])]
    job.samples = EntrySerializer(samples, many=True).data
    job.skipped_count = len(plan.parsed.skipped_rows)
    job.save()
    job.skipped_rows.all().delete()
    insert_skipped_rows(job, plan.parsed.skipped_rows)


def count_entries(entries: list[EntryData]) -> dict[str, int]:
    """Count by kind. A workout entry is one exercise, so those count as days and sets."""
    return {
        "trainingDays": len({entry.local_date for entry in entries if entry.sets}),
        "sets": sum(len(entry.sets) for entry in entries),
        **Counter(str(entry.kind) for entry in entries if not entry.sets),
    }


def insert_skipped_rows(job: ImportJob, rows: list[SkippedRowData]) -> None:
    values = [
        {
            "job_id": job.id,
            "file_name": clean_text(row.file_name),
            "line_number": row.line_number,
            "text": clean_text(row.text),
            "reason": clean_text(row.reason),
        }
        for row in rows
    ]
    if values:
        copy_rows(SkippedRow, values)


def clean_text(text: str) -> str:
    """Truncate `text`, and drop the NULs and lone surrogates that PostgreSQL refuses."""
    return text[:MAX_REASON_LENGTH].replace("\x00", "").encode(errors="ignore").decode()
