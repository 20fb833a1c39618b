"""The entry points for sentences about reminders."""

import re
from collections.abc import Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.reminders import CreateReminder, ListReminders, MoveReminder
from chalkline.parsing.context import ParseContext
from chalkline.parsing.reminders.changes import parse_change
from chalkline.parsing.reminders.creation import parse_creation
from chalkline.parsing.temporal.dates import WEEKDAYS
from chalkline.parsing.text.normalize import normalize_text
from chalkline.parsing.text.spelling import correct_word

MAX_REQUEST_LENGTH = 400
MAX_FOLLOW_UP_LENGTH = 60

KEYWORDS = ("remind", "reminder", "reminders", "every", "tomorrow", "morning", "evening")
VOCABULARY = frozenset((*KEYWORDS, *WEEKDAYS, *(f"{word}s" for word in (*KEYWORDS, *WEEKDAYS))))
POSSIBLE_CUE = re.compile(r"\br\w{0,2}m\w{0,2}[dn]|\bme\b|alarm")
LISTING = re.compile(
    r"(?:(?:can you |please )?(?:show|list|what|which|how many|do i have|when)\b(?:\S* ){1,5}|my )?"
    r"reminders(?: (?:do i have|have i|are|is|set|on|got|there|today|active))*\W*"
    r"|(?:when|what)(?:'?s| is| time is) my (?:\w+ ){0,2}reminder\W*"
)
NEXT_REQUEST = re.compile(r",? (?:and|then|also)(?: also| then)? (?=remind me)")
# "Make it 105" corrects a set, although 105 could also be five past one.
LOAD = re.compile(r"\b\d{3}\W*$")
FOLLOW_UP_START = re.compile(
    r"(?:(?:actually|no|ok|sorry|oops|i meant?|how about|try)\b\W*)*(?P<rest>(?:"
    r"(?:[a-z]+ ){1,4}(?P<pronoun>it|that(?: 1)?)\b"
    r"|(?:at|in|on|every|each|next|tomorrow|tonight|today|daily|hourly|weekly|\w+(?:day|end)s?)\b"
    r"|\d[\d:.]* ?[ap]m|\d\d?:\d\d|\d\d?$).*)"
)


def parse_reminder_request(sentence: str, context: ParseContext) -> Sequence[Command]:
    if len(sentence) > MAX_REQUEST_LENGTH or not POSSIBLE_CUE.search(sentence):
        return []
    text = re.sub("[a-z]+", lambda match: correct_word(match[0], VOCABULARY), sentence)
    if LISTING.fullmatch(text):
        return [ListReminders()]
    commands = (
        parse_change(part, context) or parse_creation(part, context)
        for part in NEXT_REQUEST.split(text)
    )
    return list(filter(None, commands))


def parse_reminder_follow_up(sentence: str, context: ParseContext) -> Sequence[Command]:
    """Read a change to a reminder that could otherwise pass for a correction of an entry."""
    commands = parse_reminder_request(sentence, context)
    if commands:
        return [] if isinstance(commands[0], CreateReminder) else commands
    change = parse_elliptical_change(sentence, context)
    previous = find_previous_request(context) if change else None
    if change is None or previous is None:
        return []
    if isinstance(change, MoveReminder) and isinstance(previous, CreateReminder):
        return [change.model_copy(update={"previous_request": previous})]
    if isinstance(previous, CreateReminder):
        return [change.model_copy(update={"subject": previous.text})]
    return [change.model_copy(update={"subject": getattr(previous, "subject", "")})]


def parse_elliptical_change(sentence: str, context: ParseContext) -> Command | None:
    """Read "cancel it", "make that 8pm" or a bare "tomorrow at 5" as if it named a reminder."""
    match = FOLLOW_UP_START.fullmatch(sentence) if len(sentence) <= MAX_FOLLOW_UP_LENGTH else None
    if not match or LOAD.search(sentence):
        return None
    if match["pronoun"]:
        text = re.sub(rf"\b{match['pronoun']}\b", "the reminder", match["rest"], count=1)
    else:
        text = f"move the reminder {match['rest']}"
    change = parse_change(text, context)
    return None if change is None or change.subject else change


def find_previous_request(context: ParseContext) -> Command | None:
    """Return the reminder request that the last message, or its run of follow-ups, was about."""
    for text in map(normalize_text, context.list_previous_texts()):
        if commands := parse_reminder_request(text, context):
            return commands[-1]
        if not parse_elliptical_change(text, context):
            break
    return None
