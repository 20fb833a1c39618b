"""Reading a user's message without a model."""

from dataclasses import dataclass, field, replace

from chalkline.coach.answers.evidence import build_follow_ups
from chalkline.coach.context import CommandContext, build_command_context
from chalkline.coach.execution import is_query
from chalkline.coach.formatting import format_list, quote_text
from chalkline.coach.guidance.topics import GuidanceTopic, find_guidance_topic
from chalkline.coach.models import Message
from chalkline.coach.parse_context import build_parse_context
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.selectors import is_awaiting_meal_description
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.conversation import ReferToProfessional
from chalkline.parsing.commands.meals import LogMeal
from chalkline.parsing.commands.questions import DeclineQuestion, SuggestFood, SuggestLift
from chalkline.parsing.conversation.safety import detect_safety_topic
from chalkline.parsing.conversation.short_replies import parse_short_reply
from chalkline.parsing.message import parse_message
from chalkline.parsing.result import ParseResult

MAX_QUOTED_PARTS = 3
NOTHING_SAVED = "Nothing was saved to your logbook."
PHOTO_QUESTION = "I’ve kept your photo. What’s on the plate, and roughly how much?"
VIDEO_NOTICE = "I’ve kept your video, but I can’t review it right now."
# A referral replaces these.
ADVICE_COMMAND_TYPES = (DeclineQuestion, SuggestFood, SuggestLift)
HELP_FOLLOW_UP = FollowUp("What can you do?", "What can you do?")


@dataclass(frozen=True)
class Interpretation:
    """The commands that a message asks for, and what the coach says after executing them."""

    context: CommandContext
    commands: list[Command]
    remarks: Reply = field(default_factory=Reply)
    # False when part of the text was not understood.
    is_complete: bool = True
    awaits_meal_description: bool = False
    llm_role: str = ""


def interpret_message(message: Message) -> Interpretation:
    context = build_command_context(message)
    result = parse_text(message.text, context)
    if message.has_attachment("video"):
        return Interpretation(context, result.commands, Reply([VIDEO_NOTICE]))
    if message.has_attachment("image") and not result.commands:
        return Interpretation(context, [], Reply([PHOTO_QUESTION]), awaits_meal_description=True)
    if describes_photo(message, result):
        context = replace(context, source="photo")
    is_unanswered = all(isinstance(command, DeclineQuestion) for command in result.commands)
    if is_unanswered and (topic := find_guidance_topic(message.text)):
        return interpret_guidance(topic, context)
    is_declined = any(isinstance(command, DeclineQuestion) for command in result.commands)
    is_complete = result.is_complete and not is_declined
    return Interpretation(context, result.commands, describe_unparsed(result), is_complete)


def interpret_guidance(topic: GuidanceTopic, context: CommandContext) -> Interpretation:
    """The result is incomplete, so that a model, where there is one, gives a personal answer."""
    commands = [item for text in topic.questions for item in parse_text(text, context).commands]
    remarks = Reply(follow_ups=build_follow_ups(*topic.follow_ups))
    if topic.answer:
        (remarks.closing_sentences if commands else remarks.sentences).append(topic.answer)
    return Interpretation(context, commands, remarks, is_complete=False)


def parse_text(text: str, context: CommandContext) -> ParseResult:
    if not text:
        return ParseResult()
    if command := parse_short_reply(text):
        return ParseResult([command])
    result = parse_message(text, build_parse_context(context))
    if topic := detect_safety_topic(text):
        # The referral answers the rest of the message, except parts with figures to log.
        unparsed = [part for part in result.unparsed if any(map(str.isdigit, part))]
        commands = [item for item in result.commands if not isinstance(item, ADVICE_COMMAND_TYPES)]
        return ParseResult([ReferToProfessional(topic=topic), *commands], unparsed)
    return result


def describes_photo(message: Message, result: ParseResult) -> bool:
    return any(isinstance(command, LogMeal) for command in result.commands) and (
        message.has_attachment("image") or is_awaiting_meal_description(message.user)
    )


def describe_unparsed(result: ParseResult) -> Reply:
    if result.is_complete:
        return Reply()
    if not result.commands:
        sentences = [
            "I couldn’t find anything to log or answer in that, so it stays here as a note.",
            NOTHING_SAVED,
        ]
        return Reply(sentences, follow_ups=[HELP_FOLLOW_UP])
    quotes = format_list([quote_text(part) for part in result.unparsed[:MAX_QUOTED_PARTS]], "or")
    if all(is_query(command) for command in result.commands):
        return Reply([f"I didn’t understand {quotes}.", NOTHING_SAVED])
    return Reply([f"I didn’t understand {quotes}, so that part isn’t saved."])
