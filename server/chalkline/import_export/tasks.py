from uuid import UUID

from celery import shared_task

from chalkline.import_export import services
from chalkline.import_export.importing.leases import filter_unclaimed_jobs
from chalkline.import_export.importing.runner import run_pending_jobs


@shared_task
def process_imports(user_id: UUID) -> None:
    run_pending_jobs(user_id)


@shared_task
def enqueue_pending_imports() -> None:
    """Pick up the jobs whose task was lost, with Redis down or a worker killed."""
    for user_id in filter_unclaimed_jobs().values_list("user_id", flat=True).distinct():
        process_imports.delay(user_id)


@shared_task
def delete_expired_previews() -> None:
    services.delete_expired_previews()
