from dataclasses import dataclass, field
from typing import Any, Literal
from zoneinfo import ZoneInfo

from chalkline.logbook.payloads import EntryData

FormatName = Literal[
    "strong", "hevy", "fitnotes", "myfitnesspal", "cronometer", "weight_csv", "chalkline"
]
DateOrder = Literal["dmy", "mdy"]
DistanceUnit = Literal["km", "mi"]
# The API name of an option that the file leaves open.
Question = Literal["units", "distanceUnit", "dateOrder"]

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class ReadOptions:
    """Fallback values. Whatever the file itself states takes precedence."""

    zone: ZoneInfo
    units: str
    distance_unit: str
    date_order: str


@dataclass(frozen=True)
class SkippedRowData:
    file_name: str
    line_number: int | None
    text: str
    reason: str


@dataclass
class ParsedFile:
    """The content of an upload, before it is compared with the user's account."""

    format: FormatName
    entries: list[EntryData] = field(default_factory=list)
    skipped_rows: list[SkippedRowData] = field(default_factory=list)
    questions: set[Question] = field(default_factory=set)
    # The goals, plans and other items of a Chalkline archive, by collection name.
    items: dict[str, list[JsonObject]] = field(default_factory=dict)
