"""Finds what "that" and "it" refer to."""

import math

from chalkline.coach.context import CommandContext
from chalkline.coach.errors import NoRecentEntryError
from chalkline.coach.selectors import filter_finished_replies, get_last_entry_ids
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.selectors import get_entries

RECENT_REPLY_COUNT = 50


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


def get_entry_with_closest_figure(context: CommandContext, value: float) -> EntryData:
    """Return the entry of the last note that `value` most likely corrects."""

    def get_distance(entry: EntryData) -> float:
        figures = [figure for item in entry.sets for figure in (item.load, item.reps) if figure]
        figures += [entry.measurement.value] if entry.measurement else []
        return min((abs(figure - value) for figure in figures), default=math.inf)

    entries = get_entries(context.user, reversed(get_last_entry_ids(context.user)))
    live_entries = [entry for entry in entries if not entry.deleted]
    return min(live_entries, key=get_distance) if live_entries else get_last_entry(context)
