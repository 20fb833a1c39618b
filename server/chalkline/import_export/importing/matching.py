"""One-to-one matching of a file's entries with stored ones. These functions are pure."""

from collections import defaultdict, deque
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from datetime import timedelta
from operator import attrgetter

from chalkline.import_export.importing.identity import build_fingerprint, get_subject
from chalkline.logbook.payloads import EntryData

# An export made in another time zone shifts every workout. This is under 24 hours, so that a
# routine repeated on the next day is new.
MAX_TIME_SHIFT = timedelta(hours=20)


@dataclass(frozen=True)
class Matching:
    unmatched_entries: list[EntryData]
    unmatched_stored: list[EntryData]
    matched_stored: list[EntryData]


def match_duplicates(entries: list[EntryData], stored: list[EntryData]) -> Matching:
    """Match equal content: first at the same minute, then within a day."""
    if not stored:
        return Matching(entries, [], [])
    fingerprints = {entry.id: build_fingerprint(entry) for entry in entries + stored}
    exact = match_entries(entries, stored, lambda item: (fingerprints[item.id], get_minute(item)))
    shifted = match_entries(
        exact.unmatched_entries, exact.unmatched_stored, lambda item: fingerprints[item.id]
    )
    matched_stored = exact.matched_stored + shifted.matched_stored
    return Matching(shifted.unmatched_entries, shifted.unmatched_stored, matched_stored)


def match_revisions(entries: list[EntryData], stored: list[EntryData]) -> Matching:
    """Match the workouts and meals whose figures were changed in the other app."""
    revisable = [entry for entry in stored if entry.kind in ("workout", "meal")]
    return match_entries(
        entries, revisable, lambda item: (item.kind, get_subject(item), get_minute(item))
    )


def match_entries(
    entries: list[EntryData], stored: list[EntryData], build_key: Callable[[EntryData], Hashable]
) -> Matching:
    """Pair each entry with the earliest unused stored one that has its key and is near in time."""
    if not stored:
        return Matching(entries, [], [])
    queues: dict[Hashable, deque[EntryData]] = defaultdict(deque)
    for entry in sorted(stored, key=attrgetter("occurred_at")):
        queues[build_key(entry)].append(entry)
    unmatched_entries, matched_stored = [], []
    for entry in sorted(entries, key=attrgetter("occurred_at")):
        queue = queues.get(build_key(entry))
        while queue and queue[0].occurred_at < entry.occurred_at and not is_near(queue[0], entry):
            queue.popleft()
        if queue and is_near(queue[0], entry):
            matched_stored.append(queue.popleft())
        else:
            unmatched_entries.append(entry)
    matched_ids = {entry.id for entry in matched_stored}
    unmatched_stored = [entry for entry in stored if entry.id not in matched_ids]
    return Matching(unmatched_entries, unmatched_stored, matched_stored)


def is_near(first: EntryData, second: EntryData) -> bool:
    if first.local_date == second.local_date:
        return True
    return first.kind == "workout" and abs(first.occurred_at - second.occurred_at) < MAX_TIME_SHIFT


def get_minute(entry: EntryData) -> int:
    # A spreadsheet drops the seconds when it saves a file.
    return int(entry.occurred_at.timestamp() // 60)
