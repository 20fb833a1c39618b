from collections.abc import Callable, Sequence
from typing import Any

from chalkline.coach.cards.saved import build_saved_card
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import format_count
from chalkline.coach.reply import Reply
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.services import save_entries
from chalkline.parsing.commands.base import LogCommand

DRAFT_BUILDERS: dict[type[LogCommand], Callable[[Any, CommandContext], EntryData]] = {}


def handle_log_commands(commands: Sequence[LogCommand], context: CommandContext) -> Reply:
    drafts = [DRAFT_BUILDERS[type(command)](command, context) for command in commands]
    entries = save_entries(user=context.user, entries=drafts)
    return Reply(
        sentences=[f"Logged {format_count(len(entries), 'entry', 'entries')}."],
        cards=[build_saved_card(entry) for entry in entries],
        entries=entries,
    )
