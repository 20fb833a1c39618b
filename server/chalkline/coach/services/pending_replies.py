"""Finishing, in a worker, the replies that need a model."""

from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from chalkline.billing.quotas import refund_message_quota
from chalkline.coach.errors import TranscriptionError
from chalkline.coach.interpretation import Interpretation
from chalkline.coach.llm.interpretation import interpret_with_llm
from chalkline.coach.models import Message, MessageStatus
from chalkline.coach.selectors import filter_unclaimed_replies
from chalkline.coach.services.replies import apply_interpretation
from chalkline.events.publishing import publish_event

LEASE_DURATION = timedelta(minutes=3)
MAX_ATTEMPTS = 3
FAILURE_TEXT = "Something went wrong on my side, so nothing was saved."


def complete_pending_reply(reply_id: int) -> None:
    if not claim_reply(reply_id):
        return
    reply = Message.objects.select_related("user__profile").get(id=reply_id)
    if reply.attempt_count > MAX_ATTEMPTS:
        fail_reply(reply, FAILURE_TEXT)
        return
    message = reply.user.message_set.get(client_id=str(reply.in_reply_to))
    try:
        finish_reply(message, reply, interpret_with_llm(message))
    except TranscriptionError as error:
        fail_reply(reply, error.message)
    except Exception:
        fail_reply(reply, FAILURE_TEXT)
        raise


def claim_reply(reply_id: int) -> bool:
    unclaimed_reply = filter_unclaimed_replies().filter(id=reply_id)
    row_count = unclaimed_reply.update(
        attempt_count=F("attempt_count") + 1, lease_expires_at=timezone.now() + LEASE_DURATION
    )
    return row_count == 1


@transaction.atomic
def finish_reply(message: Message, reply: Message, interpretation: Interpretation) -> None:
    if transition_pending_reply(reply, "done"):
        apply_interpretation(reply, interpretation)
        reply.save()
        # A voice message now has its transcript.
        message.save(update_fields=["text", "source"])


@transaction.atomic
def fail_reply(reply: Message, text: str) -> None:
    if transition_pending_reply(reply, "failed", text) and reply.usage_day:
        refund_message_quota(reply.user, reply.usage_day)


def transition_pending_reply(reply: Message, status: MessageStatus, text: str = "") -> bool:
    """Move `reply` to `status`. Return False when another worker has already moved it."""
    pending_reply = Message.objects.filter(id=reply.id, status="pending")
    publish_event(reply.user_id, "messages")
    return pending_reply.update(status=status, text=text) == 1
