"""Receiving a user's message."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from chalkline.accounts.models import User
from chalkline.billing.errors import DailyLimitReachedError
from chalkline.billing.quotas import consume_message_quota
from chalkline.coach.errors import AttachmentNotFoundError, TranscriptionError
from chalkline.coach.interpretation import interpret_message
from chalkline.coach.llm.routing import select_llm_role
from chalkline.coach.models import Message, MessageSource
from chalkline.coach.selectors import ChatTurn, find_chat_turn
from chalkline.coach.services.replies import apply_interpretation
from chalkline.coach.tasks import generate_pending_reply
from chalkline.core.tasks import enqueue_task
from chalkline.uploads.selectors import list_attachments


def receive_message(
    *,
    user: User,
    message_id: UUID,
    text: str,
    created_at: datetime,
    source: MessageSource = "chat",
    attachment_ids: Sequence[UUID] = (),
) -> ChatTurn:
    """Store and answer a message. A repeated `message_id` has no effect unless it had failed."""
    previous_turn = find_chat_turn(user, message_id)
    if previous_turn and not previous_turn.has_failed:
        return previous_turn
    message = Message(
        user=user,
        client_id=message_id,
        role="user",
        text=text,
        created_at=min(created_at, timezone.now()),
        source=source,
        attachments=describe_attachments(user, attachment_ids) if attachment_ids else [],
    )
    try:
        with transaction.atomic():
            if previous_turn:
                previous_turn.message.delete()
                previous_turn.reply.delete()
            return create_chat_turn(message)
    except (IntegrityError, DailyLimitReachedError):
        # A concurrent request with the same ID may have been stored first.
        concurrent_turn = find_chat_turn(user, message_id)
        if concurrent_turn and not concurrent_turn.has_failed:
            return concurrent_turn
        raise


def describe_attachments(user: User, attachment_ids: Sequence[UUID]) -> list[dict[str, str]]:
    attachments = list_attachments(user, attachment_ids)
    if len(attachments) != len(set(attachment_ids)):
        raise AttachmentNotFoundError
    return [
        {"id": str(attachment.client_id), "kind": attachment.kind} for attachment in attachments
    ]


def create_chat_turn(message: Message) -> ChatTurn:
    """Count, answer and save `message`. An exception rolls the count back with the rest."""
    usage = consume_message_quota(message.user)
    reply = Message(
        user=message.user,
        role="coach",
        in_reply_to=message.client_id,
        status="pending",
        usage_day=usage.day,
    )
    interpretation = interpret_message(message)
    needs_llm = select_llm_role(message, interpretation) is not None
    if message.needs_transcription and not needs_llm:
        raise TranscriptionError
    entries = [] if needs_llm else apply_interpretation(reply, interpretation)
    Message.objects.bulk_create([message, reply])
    if needs_llm:
        enqueue_task(generate_pending_reply, reply.pk)
    return ChatTurn(message, reply, entries)
