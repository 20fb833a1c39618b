"""The background work of an import and of its undo. Every step is safe to repeat."""

from contextlib import suppress
from dataclasses import replace
from uuid import UUID

from chalkline.core.errors import ApiError
from chalkline.events.publishing import publish_event
from chalkline.import_export.archive.items import delete_items, restore_items
from chalkline.import_export.errors import TooManyAttemptsError
from chalkline.import_export.importing.leases import LeaseLostError, claim_next_job, renew_lease
from chalkline.import_export.importing.planning import build_plan
from chalkline.import_export.importing.summaries import save_summary
from chalkline.import_export.models import ImportJob, ImportStatus
from chalkline.import_export.storage import delete_upload, load_upload
from chalkline.logbook.models import Entry
from chalkline.logbook.rows import load_entries
from chalkline.logbook.services import delete_entries, delete_imported_entries, save_entries

# Each batch holds the user's logbook lock, which delays their own writes.
BATCH_SIZE = 1_000
MAX_ATTEMPT_COUNT = 4


def run_pending_jobs(user_id: UUID) -> None:
    with suppress(LeaseLostError):
        while job := claim_next_job(user_id):
            try:
                run_job(job)
            except ApiError as error:
                fail_job(job, error.message)


def run_job(job: ImportJob) -> None:
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    if job.status == "undoing":
        run_undo(job)
    else:
        run_import(job)


def run_import(job: ImportJob) -> None:
    user = job.user
    plan = build_plan(job, load_upload(job))
    saved_rows = Entry.objects.filter(user=user, import_id=job.id)
    saved_ids = set(saved_rows.values_list("client_id", flat=True))
    entries = [entry for entry in plan.new_entries if entry.id not in saved_ids]
    for start in range(0, len(entries), BATCH_SIZE):
        with renew_lease(job):
            batch = entries[start : start + BATCH_SIZE]
            job.processed_count += len(save_entries(user=user, entries=batch, import_id=job.id))
    with renew_lease(job):
        delete_entries(user=user, entry_ids=plan.replaced_entry_ids)
        job.created_item_ids, skipped_items = restore_items(user, plan.parsed.items)
        plan.parsed.skipped_rows += skipped_items
        save_summary(job, plan, {name: len(ids) for name, ids in job.created_item_ids.items()})
        finish_job(job, "done")


def run_undo(job: ImportJob) -> None:
    while job.status == "undoing":
        with renew_lease(job):
            batch = delete_imported_entries(user=job.user, import_id=job.id, max_count=BATCH_SIZE)
            job.processed_count += len(batch)
            if not batch:
                restore_replaced_entries(job)
                delete_items(job.user, job.created_item_ids)
                finish_job(job, "undone")


def restore_replaced_entries(job: ImportJob) -> None:
    rows = Entry.objects.filter(
        user=job.user,
        deleted=True,
        client_id__in=job.replaced_entry_ids,
        import_id__in=job.user.import_jobs.exclude(status="undone"),
    )
    entries = [replace(entry, deleted=False) for entry in load_entries(rows)]
    save_entries(user=job.user, entries=entries)


def fail_job(job: ImportJob, message: str) -> None:
    # The failed transaction rolled back the row, but not this instance.
    job.refresh_from_db()
    with renew_lease(job):
        job.failure_message = message
        finish_job(job, "failed")


def finish_job(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    delete_upload(job)
    publish_event(job.user_id, "imports")
