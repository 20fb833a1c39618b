"""The transitions of an import that the user requests. `importing.runner` does the saving."""

from datetime import timedelta
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.import_export import errors
from chalkline.import_export.archive.items import count_new_items
from chalkline.import_export.importing.planning import build_plan
from chalkline.import_export.importing.summaries import save_summary
from chalkline.import_export.models import ImportJob, ImportStatus
from chalkline.import_export.selectors import get_import_job
from chalkline.import_export.storage import delete_upload, load_upload

PREVIEW_LIFETIME = timedelta(days=1)
MAX_PREVIEW_COUNT = 5


def create_import(
    *,
    user: User,
    file: "UploadedFile[bytes]",
    units: str = "",
    distance_unit: str = "",
    date_order: str = "",
) -> ImportJob:
    """Store `file` with its preview. If it has nothing to import, raise and store nothing."""
    if (file.size or 0) > errors.MAX_FILE_BYTES:
        raise errors.FileTooLargeError
    units = units or user.profile.units
    job = ImportJob(
        user=user,
        file_name=file.name or "",
        units=units,
        distance_unit=distance_unit or ("mi" if units == "lb" else "km"),
        date_order=date_order,
    )
    plan = build_plan(job, file.read())
    job.file.save(job.file_name, file, save=False)
    with transaction.atomic():
        save_summary(job, plan, count_new_items(user, plan.parsed.items))
    previews = user.import_jobs.filter(status="preview").order_by("-created_at")
    delete_previews(ImportJob.objects.filter(id__in=previews[MAX_PREVIEW_COUNT:]))
    return job


def update_import_options(*, user: User, import_id: UUID, **options: str) -> ImportJob:
    """Read the file again with `options`, and replace its preview."""
    job = get_import_job(user, import_id)
    check_is_preview(job)
    set_options(job, options)
    plan = build_plan(job, load_upload(job))
    with transaction.atomic():
        check_is_preview(lock_job(user, import_id))
        save_summary(job, plan, count_new_items(user, plan.parsed.items))
    return job


@transaction.atomic
def commit_import(*, user: User, import_id: UUID, **options: str) -> ImportJob:
    """Mark a preview as running. A repeated call changes nothing."""
    job = lock_job(user, import_id)
    if job.status == "preview":
        set_options(job, options)
        if "dateOrder" in job.questions and not job.date_order:
            raise errors.DateOrderRequiredError
        start_run(job, "running")
    return job


@transaction.atomic
def undo_import(*, user: User, import_id: UUID) -> ImportJob:
    """Mark a finished import as undoing. A repeated call changes nothing."""
    job = lock_job(user, import_id)
    if job.status in ("preview", "running"):
        raise errors.ImportStateError("You can undo this import once it has finished.")
    if job.status in ("done", "failed"):
        start_run(job, "undoing")
    return job


def delete_expired_previews() -> None:
    delete_previews(ImportJob.objects.filter(created_at__lt=timezone.now() - PREVIEW_LIFETIME))


@transaction.atomic
def delete_previews(jobs: QuerySet[ImportJob]) -> None:
    for job in jobs.filter(status="preview").select_for_update():
        delete_upload(job)
        job.delete()


def lock_job(user: User, import_id: UUID) -> ImportJob:
    return get_object_or_404(user.import_jobs.select_for_update(), id=import_id)


def set_options(job: ImportJob, options: dict[str, str]) -> None:
    for name, value in options.items():
        setattr(job, name, value)


def check_is_preview(job: ImportJob) -> None:
    if job.status != "preview":
        raise errors.ImportStateError("This import has already started.")


def start_run(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.processed_count = job.attempt_count = 0
    job.lease_expires_at = timezone.now()
    job.save()
