from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from django.core.files import File
from django.core.files.uploadedfile import UploadedFile
from django.db import IntegrityError

from chalkline.accounts.models import User
from chalkline.billing.errors import UpgradeRequiredError
from chalkline.billing.plans import get_subscription_plan
from chalkline.billing.quotas import consume_upload_quota, refund_upload_quota
from chalkline.core.connections import release_database_connection
from chalkline.uploads.errors import FileTooLargeError
from chalkline.uploads.models import Attachment
from chalkline.uploads.selectors import get_attachment, list_attachments

BYTES_PER_MEGABYTE = 1_000_000
MAX_MEGABYTES_BY_KIND = {"image": 15, "audio": 25, "video": 200}


def create_attachment(
    *, user: User, attachment_id: UUID, kind: str, file: "UploadedFile[bytes]"
) -> Attachment:
    """Store `file`. A repeated `attachment_id` returns the stored attachment and uses no quota."""
    if existing := list_attachments(user, [attachment_id]):
        return existing[0]
    byte_count = file.size or 0
    validate_upload(user, kind, byte_count)
    attachment = Attachment(user=user, client_id=attachment_id, kind=kind, byte_count=byte_count)
    usage = consume_upload_quota(user, byte_count)
    try:
        store_attachment(attachment, file)
    except IntegrityError:
        return get_attachment(user, attachment_id)
    finally:
        if attachment.pk is None:
            attachment.file.delete(save=False)
            refund_upload_quota(user, usage.day, byte_count)
    return attachment


def validate_upload(user: User, kind: str, byte_count: int) -> None:
    if kind == "video" and not get_subscription_plan(user).entitlements.video:
        raise UpgradeRequiredError("Video is part of Premium.")
    max_megabytes = MAX_MEGABYTES_BY_KIND[kind]
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        raise FileTooLargeError(f"That file is over the {max_megabytes} MB limit.")


def store_attachment(attachment: Attachment, source: IO[bytes]) -> None:
    release_database_connection()
    with TemporaryFile() as sanitized:
        attachment.content_type = sanitize_media(source, sanitized, attachment.kind)
        attachment.file.save(attachment.kind, File(sanitized))


def sanitize_media(source: IO[bytes], destination: IO[bytes], kind: str) -> str:
    # Pillow and FFmpeg add 25 MB to a process, so they load with its first upload.
    from chalkline.uploads.images import sanitize_image
    from chalkline.uploads.recordings import sanitize_recording

    if kind == "image":
        return sanitize_image(source, destination)
    return sanitize_recording(source, destination, kind)
