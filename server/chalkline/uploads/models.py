import uuid

from django.conf import settings
from django.db import models


class AttachmentKind(models.TextChoices):
    IMAGE = "image"
    AUDIO = "audio"
    VIDEO = "video"


def build_storage_key(attachment: "Attachment", filename: str) -> str:
    return f"attachments/{attachment.user_id}/{uuid.uuid4()}"


class Attachment(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    client_id = models.UUIDField()
    kind = models.CharField(choices=AttachmentKind)
    content_type = models.CharField()
    byte_count = models.PositiveBigIntegerField()
    file = models.FileField(upload_to=build_storage_key)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="unique_attachment_id"),
        ]
