from collections.abc import Iterable

from chalkline.accounts.models import User
from chalkline.logbook.models import PersonalRecord
from chalkline.logbook.payloads import EntryData

# Keyed by exercise and record type.
RecordValues = dict[tuple[str, str], float]


def get_record_values(user: User, entries: Iterable[EntryData]) -> RecordValues:
    """Return the user's current records for the exercises of `entries`."""
    exercises = {entry.sets[0].exercise for entry in entries if entry.sets}
    records = PersonalRecord.objects.filter(user=user, exercise__in=exercises)
    rows = records.values_list("exercise", "type", "value")
    return {(exercise, record_type): value for exercise, record_type, value in rows}
