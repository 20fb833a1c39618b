from collections.abc import Sequence
from uuid import UUID

from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.uploads.models import Attachment


def get_attachment(user: User, attachment_id: UUID) -> Attachment:
    return get_object_or_404(Attachment, user=user, client_id=attachment_id)


def list_attachments(user: User, attachment_ids: Sequence[UUID]) -> list[Attachment]:
    return list(Attachment.objects.filter(user=user, client_id__in=attachment_ids).order_by("id"))
