from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.import_export.models import ImportJob, SkippedRow

MAX_LISTED_JOB_COUNT = 50
SKIPPED_ROW_PAGE_SIZE = 50


def list_import_jobs(user: User) -> QuerySet[ImportJob]:
    return user.import_jobs.exclude(status="preview").order_by("-created_at")[:MAX_LISTED_JOB_COUNT]


def get_import_job(user: User, import_id: UUID) -> ImportJob:
    return get_object_or_404(user.import_jobs, id=import_id)


def list_skipped_rows(job: ImportJob, cursor: int) -> tuple[list[SkippedRow], str | None]:
    """Return the page that starts at the row ID `cursor`, and the cursor of the next page."""
    rows = list(job.skipped_rows.filter(id__gte=cursor).order_by("id")[: SKIPPED_ROW_PAGE_SIZE + 1])
    next_cursor = str(rows.pop().id) if len(rows) > SKIPPED_ROW_PAGE_SIZE else None
    return rows, next_cursor
