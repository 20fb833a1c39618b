"""The parser's entry point: normalize, split, classify, then one parser for each kind."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from chalkline.parsing.clauses.split import PARENTHESES, split_sentences
from chalkline.parsing.clauses.types import Sentence
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import DeclineQuestion
from chalkline.parsing.context import ParseContext
from chalkline.parsing.entries import parse_entries
from chalkline.parsing.questions.requests import is_factual_question
from chalkline.parsing.requests import (
    FOLLOW_UP_PARSERS,
    MESSAGE_PARSERS,
    SENTENCE_PARSERS,
    parse_request,
)
from chalkline.parsing.result import ParseResult
from chalkline.parsing.text.normalize import normalize_text

MAX_MESSAGE_LENGTH = 4000

REQUEST_START = re.compile(
    r"(?:[,;:]| -)? (?:(?:and|so|also|then|now|but) ){0,3}"
    r"(?=(?:what|what's|whats|how|how's|why|when (?:did|was|will)|(?:should|can|am|did|have) i"
    r"|is (?:that|this)|(?:can|could) you|(?:remind|show|tell) me|chart|graph|plot"
    r"|set (?:my|a) (?:\w+ )?(?:goal|target|reminder)|my (?:\w+ ){1,2}(?:is|hurts))\b)"
)


def parse_message(text: str, context: ParseContext) -> ParseResult:
    """Return the commands in `text`, which has at most `MAX_MESSAGE_LENGTH` characters."""
    normalized_text = normalize_text(text)
    if commands := parse_request(normalized_text, context, MESSAGE_PARSERS):
        return ParseResult(commands)
    result = ParseResult()
    note: list[Sentence] = []
    # These run after the entries are saved, so that an answer includes them.
    closing_commands: list[Command] = []
    sentences = split_sentences(normalized_text)
    for sentence in sentences:
        follow_ups = [] if note else parse_request(sentence.text, context, FOLLOW_UP_PARSERS)
        parts = [*(follow_ups or separate_request(sentence, context))]
        is_incidental = len(sentences) > 1 and is_incidental_request(
            sentence, parts, context, is_last=sentence is sentences[-1]
        )
        for part in [sentence] if is_incidental else parts:
            if isinstance(part, Sentence):
                note.append(part)
            else:
                (closing_commands if note else result.commands).append(part)
    result.extend(parse_entries(note, context))
    result.commands += closing_commands
    return result


def is_incidental_request(
    sentence: Sentence, parts: Sequence[Sentence | Command], context: ParseContext, *, is_last: bool
) -> bool:
    """Detect a sentence of a longer note that only resembles a request: "rows (goal 90kg)"."""
    if all(isinstance(part, DeclineQuestion) for part in parts):
        return not (is_last or sentence.text.endswith("?")) or sentence.text.startswith("which")
    main_text = re.sub(PARENTHESES, "", sentence.text).strip()
    has_aside = main_text not in ("", sentence.text) and isinstance(parts[0], Command)
    return has_aside and not parse_request(main_text, context, FOLLOW_UP_PARSERS + SENTENCE_PARSERS)


def separate_request(sentence: Sentence, context: ParseContext) -> Iterator[Sentence | Command]:
    """Yield the part of `sentence` that is a note, then the commands of any request in it."""
    if match := REQUEST_START.search(sentence.text):
        note = replace(sentence, text=sentence.text[: match.start()])
        if not is_factual_question(note.text, context) and parse_entries([note], context).commands:
            commands = parse_request(sentence.text[match.end() :], context, SENTENCE_PARSERS)
            yield note if commands else sentence
            yield from commands
            return
    yield from parse_request(sentence.text, context, SENTENCE_PARSERS) or (sentence,)
