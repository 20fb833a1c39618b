from chalkline.coach.context import CommandContext
from chalkline.parsing.context import ParseContext


def build_parse_context(context: CommandContext) -> ParseContext:
    return ParseContext(now=context.written_at, units=context.units)
