import uuid
from typing import Literal

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.core.choices import build_choices
from chalkline.core.units import WeightUnit
from chalkline.import_export.types import DateOrder, DistanceUnit, FormatName

ImportStatus = Literal["preview", "running", "done", "failed", "undoing", "undone"]

ACTIVE_STATUSES = ("running", "undoing")


def build_storage_key(job: "ImportJob", filename: str) -> str:
    return f"imports/{job.user_id}/{job.id}"


class ImportJob(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="import_jobs")
    status = models.CharField(choices=build_choices(ImportStatus), default="preview")
    file = models.FileField(upload_to=build_storage_key, blank=True)
    file_name = models.CharField()
    created_at = models.DateTimeField(default=now)

    # Used only where the file does not state its own.
    units = models.CharField(choices=build_choices(WeightUnit))
    distance_unit = models.CharField(choices=build_choices(DistanceUnit))
    date_order = models.CharField(choices=build_choices(DateOrder), blank=True)

    # The summary of the latest plan.
    format = models.CharField(choices=build_choices(FormatName))
    questions = models.JSONField(default=list)
    counts = models.JSONField(default=list)
    samples = models.JSONField(default=list)
    entry_count = models.PositiveIntegerField(default=0)
    duplicate_count = models.PositiveIntegerField(default=0)
    skipped_count = models.PositiveIntegerField(default=0)
    first_date = models.DateField(null=True)
    last_date = models.DateField(null=True)

    # What an undo reverts, besides the entries whose `import_id` is this job's.
    replaced_entry_ids = ArrayField(models.UUIDField(), default=list)
    created_item_ids = models.JSONField(default=dict)

    # The state of the current run: the import, or its undo.
    processed_count = models.PositiveIntegerField(default=0)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    failure_message = models.CharField(blank=True)
    lease_expires_at = models.DateTimeField(default=now)

    class Meta:
        indexes = [models.Index(fields=["status"], name="import_job_status_index")]

    @property
    def progress(self) -> float:
        if self.status in ("done", "undone"):
            return 1
        return min(1, self.processed_count / max(1, self.entry_count))

    @property
    def replaced_count(self) -> int:
        return len(self.replaced_entry_ids)


class SkippedRow(models.Model):
    job = models.ForeignKey(ImportJob, models.CASCADE, related_name="skipped_rows")
    file_name = models.CharField()
    # Null when the reason applies to a whole file, or to an item of an archive.
    line_number = models.PositiveIntegerField(null=True)
    text = models.CharField(blank=True)
    reason = models.CharField()
