"""The parsers of everything that is not an entry: reminders, plans, charts, questions and so on.

Each takes normalized text and returns its commands, or nothing if the text is not its kind. They
are tried in order and before any entry is read, so sets or food inside a request are not logged.
"""

from collections.abc import Callable, Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext
from chalkline.parsing.follow_ups import parse_follow_up
from chalkline.parsing.meals import parse_meal_repeat
from chalkline.parsing.memory.requests import parse_memory_request
from chalkline.parsing.questions.requests import (
    parse_keyword_query,
    parse_progress_request,
    parse_question,
)
from chalkline.parsing.reminders.requests import parse_reminder_follow_up, parse_reminder_request
from chalkline.parsing.training import parse_training_request

RequestParser = Callable[[str, ParseContext], Sequence[Command]]

# Requests that can span sentences and lines.
MESSAGE_PARSERS: tuple[RequestParser, ...] = (
    parse_training_request,
    parse_meal_repeat,
    parse_keyword_query,
)

# Requests of one sentence, which can share a message with entries.
SENTENCE_PARSERS: tuple[RequestParser, ...] = (
    parse_reminder_request,
    parse_memory_request,
    parse_meal_repeat,
    parse_progress_request,
    # Last, because it declines any question that it cannot answer.
    parse_question,
)

# Sentences about an earlier message's entry. After a note, "that" means the note instead.
FOLLOW_UP_PARSERS: tuple[RequestParser, ...] = (parse_reminder_follow_up, parse_follow_up)


def parse_request(
    text: str, context: ParseContext, parsers: Sequence[RequestParser]
) -> list[Command]:
    """Return the commands of the first of `parsers` that accepts `text`."""
    return next((list(commands) for parse in parsers if (commands := parse(text, context))), [])
