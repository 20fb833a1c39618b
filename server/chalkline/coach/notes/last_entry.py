"""Finds what "that" and "it" refer to."""

from chalkline.coach.context import CommandContext
from chalkline.coach.selectors import filter_finished_replies
from chalkline.core.errors import ApiError
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.selectors import get_entries

RECENT_REPLY_COUNT = 10


class NoRecentEntryError(ApiError):
    code = "no_recent_entry"
    message = "I can’t tell which entry you mean, so nothing was changed."


def get_last_entry(
    context: CommandContext, *, kind: str | None = None, exercise: str | None = None
) -> EntryData:
    """Return the latest matching entry logged through chat, or raise `NoRecentEntryError`."""
    replies = filter_finished_replies(context.user).exclude(entry_ids=[])[:RECENT_REPLY_COUNT]
    id_lists = replies.values_list("entry_ids", flat=True)
    entry_ids = [entry_id for ids in id_lists for entry_id in reversed(ids)]
    for entry in get_entries(context.user, entry_ids):
        has_exercise = exercise is None or any(item.exercise == exercise for item in entry.sets)
        if not entry.deleted and kind in (None, entry.kind) and has_exercise:
            return entry
    raise NoRecentEntryError
