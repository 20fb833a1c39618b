"""The parser's entry point."""

import re

from chalkline.parsing.context import ParseContext
from chalkline.parsing.normalize import normalize_text
from chalkline.parsing.requests import MESSAGE_PARSERS, SENTENCE_PARSERS, parse_request
from chalkline.parsing.result import ParseResult

MAX_MESSAGE_LENGTH = 4000


def parse_message(text: str, context: ParseContext) -> ParseResult:
    normalized_text = normalize_text(text)
    if commands := parse_request(normalized_text, context, MESSAGE_PARSERS):
        return ParseResult(commands)
    result = ParseResult()
    for sentence in re.split(r"(?<=[.!?]) |\n", normalized_text):
        commands = parse_request(sentence, context, SENTENCE_PARSERS)
        result.extend(ParseResult(commands, [] if commands else [sentence]))
    return result
