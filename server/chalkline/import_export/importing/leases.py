"""A worker holds a lease on a job and renews it with each batch. An expired one is claimed anew."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from chalkline.core.locks import acquire_transaction_lock
from chalkline.import_export.models import ACTIVE_STATUSES, ImportJob

LEASE_DURATION = timedelta(seconds=60)


class LeaseLostError(Exception):
    """Another worker has claimed the job."""


def filter_active_jobs() -> QuerySet[ImportJob]:
    return ImportJob.objects.filter(status__in=ACTIVE_STATUSES, user__is_active=True)


def filter_unclaimed_jobs() -> QuerySet[ImportJob]:
    return filter_active_jobs().filter(lease_expires_at__lte=timezone.now())


@transaction.atomic
def claim_next_job(user_id: UUID) -> ImportJob | None:
    """Claim the user's oldest job. They run one at a time, so each sees what the last saved."""
    acquire_transaction_lock(f"imports:{user_id}")
    now = timezone.now()
    jobs = filter_active_jobs().filter(user_id=user_id)
    job = jobs.order_by("created_at").first()
    if job is None or jobs.filter(lease_expires_at__gt=now).exists():
        return None
    claimed_row = jobs.filter(id=job.id)
    claimed_row.update(lease_expires_at=now + LEASE_DURATION, attempt_count=F("attempt_count") + 1)
    return claimed_row.select_related("user__profile").first()


@contextmanager
def renew_lease(job: ImportJob) -> Iterator[None]:
    """Run a block and save `job` in one transaction, or raise `LeaseLostError`."""
    with transaction.atomic():
        leased_row = ImportJob.objects.filter(id=job.id, lease_expires_at=job.lease_expires_at)
        job.lease_expires_at = timezone.now() + LEASE_DURATION
        if not leased_row.update(lease_expires_at=job.lease_expires_at):
            raise LeaseLostError
        yield
        job.save()
