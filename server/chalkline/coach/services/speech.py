import logging

from django.core.files.base import ContentFile
from django.db import IntegrityError

from chalkline.coach.llm.client import LlmClient, LlmError
from chalkline.coach.llm.endpoints import LlmRole, can_use_llm
from chalkline.coach.models import Message
from chalkline.coach.selectors import has_speech
from chalkline.coach.spoken_text import build_spoken_text
from chalkline.uploads.models import Attachment

logger = logging.getLogger(__name__)


def store_reply_speech(reply_id: int) -> None:
    """Store the reply's speech as an attachment with the reply's ID. It uses no upload quota."""
    reply = Message.objects.select_related("user__profile").get(id=reply_id)
    if has_speech(reply) or not can_use_llm(reply.user, LlmRole.SPEECH):
        return
    try:
        wav = LlmClient(LlmRole.SPEECH).synthesize_speech(build_spoken_text(reply))
    except LlmError as error:
        # The app falls back to the phone's voice.
        logger.warning("No speech for reply %d: %s", reply_id, error)
        return
    attachment = Attachment(
        user=reply.user,
        client_id=reply.client_id,
        kind="audio",
        content_type="audio/wav",
        byte_count=len(wav),
    )
    try:
        attachment.file.save("speech.wav", ContentFile(wav))
    except IntegrityError:
        # Another worker stored the same speech first.
        attachment.file.delete(save=False)
