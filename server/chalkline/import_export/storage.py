"""The uploaded file of a job, which is kept only until the job ends or its preview expires."""

from django.db import transaction

from chalkline.import_export.models import ImportJob


def load_upload(job: ImportJob) -> bytes:
    with job.file.open("rb") as file:
        return bytes(file.read())


def delete_upload(job: ImportJob) -> None:
    """Clear `job.file`, and delete its content once the transaction commits."""
    storage, storage_key = job.file.storage, job.file.name
    if storage_key:
        job.file = ""
        transaction.on_commit(lambda: storage.delete(storage_key), robust=True)
