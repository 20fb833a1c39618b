"""Which models the operator configured, and which of them a user's data may reach."""

from enum import StrEnum

from django.conf import settings

from chalkline.accounts.models import User


class LlmRole(StrEnum):
    FLASH = "flash"
    PRO = "pro"
    VISION = "vision"
    TRANSCRIPTION = "transcription"
    SPEECH = "speech"


def is_llm_configured(role: LlmRole) -> bool:
    return role in settings.LLM_ENDPOINTS


def can_use_llm(user: User, role: LlmRole) -> bool:
    return is_llm_configured(role) and user.profile.llm_consent
