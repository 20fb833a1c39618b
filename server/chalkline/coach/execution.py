from collections.abc import Sequence
from itertools import groupby
from typing import cast

from django.db import transaction

from chalkline.coach.context import CommandContext
from chalkline.coach.handlers.log_entries import handle_log_commands
from chalkline.coach.handlers.registry import QUERY_HANDLERS, WRITE_HANDLERS
from chalkline.coach.reply import Reply, merge_replies
from chalkline.core.errors import ApiError
from chalkline.parsing.commands.base import Command, LogCommand


def execute_commands(commands: Sequence[Command], context: CommandContext) -> Reply:
    """Run `commands` in order. Consecutive log commands share one write to the logbook."""
    replies = []
    for is_log, group in groupby(commands, key=lambda command: isinstance(command, LogCommand)):
        if is_log:
            replies.append(handle_log_commands(cast(list[LogCommand], list(group)), context))
        else:
            replies += [execute_command(command, context) for command in group]
    return merge_replies(replies)


def execute_command(command: Command, context: CommandContext) -> Reply:
    try:
        if is_query(command):
            return QUERY_HANDLERS[type(command)](command, context)
        with transaction.atomic():
            return WRITE_HANDLERS[type(command)](command, context)
    except ApiError as error:
        return Reply([error.message])


def is_query(command: Command) -> bool:
    return type(command) in QUERY_HANDLERS
