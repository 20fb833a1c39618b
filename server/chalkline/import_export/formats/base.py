from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from chalkline.core.bounds import MAX_NOTE_LENGTH
from chalkline.core.entry_types import EntryKind
from chalkline.import_export.errors import RowError
from chalkline.import_export.reading.headers import Column
from chalkline.import_export.reading.rows import Row
from chalkline.import_export.types import FormatName
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.validation import find_entry_error

# The headers that can hold each field, without their units, in order of preference.
FieldHeaders = dict[str, list[str]]


@dataclass(frozen=True, kw_only=True)
class CsvFormat:
    name: FormatName
    required: FieldHeaders
    optional: FieldHeaders
    # A header that contains one of these rules the format out.
    excluded_words: tuple[str, ...] = ()
    # Raises `RowError` to skip the row.
    read_row: Callable[[Row], Any]
    # Combines the results of `read_row`, where those are not yet entries.
    build_entries: Callable[[list[Any]], list[EntryData]] = list
    # Realigns a row that has more cells than the header.
    repair_cells: Callable[[list[str], dict[str, Column]], list[str]] | None = None


def build_entry(kind: EntryKind, occurred_at: datetime, note: str, **payload: Any) -> EntryData:
    return EntryData(
        kind=kind,
        occurred_at=occurred_at,
        local_date=occurred_at.date(),
        source="import",
        note=note.replace("\x00", "")[:MAX_NOTE_LENGTH],
        **payload,
    )


def validate_entry(entry: EntryData) -> EntryData:
    if message := find_entry_error(entry):
        raise RowError(message)
    return entry
