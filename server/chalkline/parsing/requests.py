"""The parsers of everything that is not an entry: reminders, plans, charts, questions and so on.

Each takes normalized text and returns its commands, or nothing if the text is not its kind. They
are tried in order and before any entry is read, so sets or food inside a request are not logged.
"""

from collections.abc import Callable, Sequence

from chalkline.parsing.commands.base import Command
from chalkline.parsing.context import ParseContext

RequestParser = Callable[[str, ParseContext], Sequence[Command]]

# Requests that can span sentences and lines.
MESSAGE_PARSERS: tuple[RequestParser, ...] = ()

# Requests of one sentence, which can share a message with entries.
SENTENCE_PARSERS: tuple[RequestParser, ...] = ()


def parse_request(
    text: str, context: ParseContext, parsers: Sequence[RequestParser]
) -> list[Command]:
    """Return the commands of the first of `parsers` that accepts `text`."""
    return next((list(commands) for parse in parsers if (commands := parse(text, context))), [])
