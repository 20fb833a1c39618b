"""Which model, if any, a message needs."""

from chalkline.accounts.models import User
from chalkline.billing.plans import get_subscription_plan
from chalkline.coach.interpretation import Interpretation
from chalkline.coach.llm.endpoints import LlmRole, can_use_llm, is_llm_configured
from chalkline.coach.models import Message
from chalkline.parsing.commands.conversation import ReferToProfessional


def select_llm_role(message: Message, interpretation: Interpretation) -> LlmRole | None:
    """Return the role that can improve on the parser's `interpretation`, if it is usable."""
    role = get_required_role(message, interpretation)
    return role if role and can_use_llm(message.user, role) else None


def get_required_role(message: Message, interpretation: Interpretation) -> LlmRole | None:
    if message.needs_transcription:
        return LlmRole.TRANSCRIPTION
    if any(isinstance(command, ReferToProfessional) for command in interpretation.commands):
        # A referral is immediate, and no model rewords it.
        return None
    if message.has_attachment("image") or message.has_attachment("video"):
        return LlmRole.VISION
    return None if interpretation.is_complete else select_text_role(message.user)


def select_text_role(user: User) -> LlmRole:
    is_entitled = get_subscription_plan(user).entitlements.pro_model
    return LlmRole.PRO if is_entitled and is_llm_configured(LlmRole.PRO) else LlmRole.FLASH
