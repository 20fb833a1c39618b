"""Reading a message with whichever models it needs. This runs outside any transaction."""

import logging
from dataclasses import replace

from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings

from chalkline.coach.interpretation import Interpretation, interpret_message
from chalkline.coach.llm.client import LlmError
from chalkline.coach.llm.endpoints import LlmRole
from chalkline.coach.llm.media import interpret_photos, interpret_video, transcribe_recording
from chalkline.coach.llm.routing import select_llm_role
from chalkline.coach.llm.tool_loop import interpret_with_tools
from chalkline.coach.models import Message

logger = logging.getLogger(__name__)


def interpret_with_llm(message: Message) -> Interpretation:
    """Interpret `message`. A recording's transcript becomes its `text`, unsaved."""
    if message.needs_transcription:
        message.text = transcribe_recording(message)
        message.source = "voice"
    interpretation = refine_interpretation(message, interpret_message(message))
    if message.has_attachment("audio") or interpretation.llm_role == LlmRole.VISION:
        reason = settings.LLM_MEDIA_CONFIRMATION_REASON
        context = replace(interpretation.context, confirmation_reason=reason)
        return replace(interpretation, context=context)
    return interpretation


def refine_interpretation(message: Message, parsed: Interpretation) -> Interpretation:
    """Return a model's interpretation, or the parser's when none is needed or the model fails."""
    role = select_llm_role(message, parsed)
    if role is None:
        return parsed
    try:
        if role != LlmRole.VISION:
            return interpret_with_tools(message, parsed.context, role)
        if message.has_attachment("video"):
            return interpret_video(message, parsed)
        return interpret_photos(message, parsed)
    except (LlmError, SoftTimeLimitExceeded) as error:
        logger.warning("The %s model failed on message %d: %s", role, message.pk, error)
        return parsed
