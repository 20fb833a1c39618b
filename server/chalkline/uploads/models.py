import uuid
from typing import Literal

from django.db import models

from chalkline.accounts.models import User
from chalkline.core.choices import build_choices

AttachmentKind = Literal["image", "audio", "video"]


def build_storage_key(attachment: "Attachment", filename: str) -> str:
    return f"attachments/{attachment.user_id}/{uuid.uuid4()}"


class Attachment(models.Model):
    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    client_id = models.UUIDField()
    kind = models.CharField(choices=build_choices(AttachmentKind))
    content_type = models.CharField()
    byte_count = models.PositiveBigIntegerField()
    file = models.FileField(upload_to=build_storage_key)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="unique_attachment_id"),
        ]
