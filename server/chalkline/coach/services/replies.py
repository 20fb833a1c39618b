"""Storing a `Reply` as a coach's message."""

from dataclasses import asdict

from chalkline.accounts.models import User
from chalkline.coach.execution import execute_commands
from chalkline.coach.interpretation import Interpretation
from chalkline.coach.models import Message
from chalkline.coach.reply import Reply, merge_replies
from chalkline.events.publishing import publish_event
from chalkline.logbook.payloads import EntryData

MAX_FOLLOW_UPS = 3


def post_coach_message(*, user: User, reply: Reply) -> Message:
    """Add a message that answers nothing, such as a nudge, to the user's thread."""
    message = Message(user=user, role="coach")
    set_reply_content(message, reply)
    message.save()
    publish_event(user.id, "messages")
    return message


def apply_interpretation(message: Message, interpretation: Interpretation) -> list[EntryData]:
    """Execute the commands and write the outcome to the coach's `message`, without saving it."""
    command_reply = execute_commands(interpretation.commands, interpretation.context)
    set_reply_content(message, merge_replies([command_reply, interpretation.remarks]))
    message.awaits_meal_description = interpretation.awaits_meal_description
    message.llm_role = interpretation.llm_role
    # An entry that two commands changed appears once, in its final state.
    return list({entry.id: entry for entry in command_reply.entries}.values())


def set_reply_content(message: Message, reply: Reply) -> None:
    follow_ups = list(dict.fromkeys(reply.follow_ups))[:MAX_FOLLOW_UPS]
    message.status = "done"
    message.text = " ".join(dict.fromkeys(reply.sentences))
    message.cards = reply.cards
    message.closing_text = " ".join(dict.fromkeys(reply.closing_sentences))
    message.follow_ups = [asdict(follow_up) for follow_up in follow_ups]
    message.entry_ids = list(dict.fromkeys(entry.id for entry in reply.entries))
