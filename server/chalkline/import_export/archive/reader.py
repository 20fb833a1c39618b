"""Reads Chalkline's own archive. Its content is validated like any request."""

import json
from dataclasses import replace
from datetime import datetime
from typing import Any
from zipfile import ZipFile, ZipInfo

from pydantic import ValidationError

from chalkline.import_export.archive.collections import COLLECTIONS
from chalkline.import_export.archive.layout import ACCOUNT_MEMBER, ARCHIVE_VERSION, ENTRIES_MEMBER
from chalkline.import_export.errors import DamagedArchiveError, RowError, UnsupportedFileError
from chalkline.import_export.formats.base import validate_entry
from chalkline.import_export.reading import files
from chalkline.import_export.types import JsonObject, ParsedFile, SkippedRowData
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.serializers.custom_metrics import CustomMetricSerializer
from chalkline.logbook.serializers.entries import ENTRY_ADAPTER, PAYLOAD_NAMES

MAX_ITEM_COUNT = 1_000


def read_archive(archive: ZipFile, account_member: ZipInfo) -> ParsedFile:
    entries_name = account_member.filename.removesuffix(ACCOUNT_MEMBER) + ENTRIES_MEMBER
    if entries_name not in archive.namelist():
        raise DamagedArchiveError
    entries_member = archive.getinfo(entries_name)
    # Messages, media and CSV files are never unpacked, so they do not count.
    files.check_unpacked_size([account_member, entries_member])
    account = parse_account(files.read_member(archive, account_member))
    parsed = parse_entries(files.read_member(archive, entries_member))
    metrics = parse_custom_metrics(get_items(account, "customMetrics"))
    parsed.entries = [attach_metric_definition(entry, metrics) for entry in parsed.entries]
    parsed.items = {name: get_items(account, name) for name in COLLECTIONS}
    return parsed


def parse_account(content: bytes) -> JsonObject:
    try:
        account = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise DamagedArchiveError from error
    if not isinstance(account, dict) or not isinstance(account.get("version"), int):
        raise DamagedArchiveError
    if account["version"] > ARCHIVE_VERSION:
        raise UnsupportedFileError("This export is from a newer version of Chalkline.")
    return account


def get_items(account: JsonObject, name: str) -> list[JsonObject]:
    items: Any = account.get(name, [])
    if not isinstance(items, list) or len(items) > MAX_ITEM_COUNT:
        raise DamagedArchiveError
    if not all(isinstance(item, dict) for item in items):
        raise DamagedArchiveError
    return items


def parse_entries(content: bytes) -> ParsedFile:
    files.check_line_count(content.count(b"\n"))
    entries_by_id, skipped_rows = {}, []
    for line_number, line in enumerate(content.split(b"\n"), start=1):
        if not line.strip():
            continue
        try:
            entry = parse_entry(line)
            entries_by_id[entry.id] = entry
        except RowError as error:
            text = line.decode(errors="replace")
            skipped_rows.append(SkippedRowData(ENTRIES_MEMBER, line_number, text, str(error)))
    return ParsedFile("chalkline", list(entries_by_id.values()), skipped_rows)


def parse_entry(line: bytes) -> EntryData:
    # `EntrySerializer` is too slow to preview years of entries within one request.
    try:
        entry = ENTRY_ADAPTER.validate_json(line)
    except ValidationError:
        entry = None
    if entry is None or not is_well_formed(entry):
        raise RowError("This entry is damaged.")
    return validate_entry(replace(entry, source="import", deleted=False))


def is_well_formed(entry: EntryData) -> bool:
    """Return whether `entry` has one payload, and an offset on each of its times."""
    times: list[datetime | None] = [entry.occurred_at]
    if entry.measurement:
        times += [entry.measurement.started_at, entry.measurement.ended_at]
    payload_count = sum(bool(getattr(entry, name)) for name in PAYLOAD_NAMES)
    return payload_count == 1 and all(time.tzinfo for time in times if time)


def parse_custom_metrics(items: list[JsonObject]) -> dict[str, JsonObject]:
    serializers = [CustomMetricSerializer(data=item) for item in items]
    metrics = [serializer.validated_data for serializer in serializers if serializer.is_valid()]
    return {metric["key"]: metric for metric in metrics}


def attach_metric_definition(entry: EntryData, metrics: dict[str, JsonObject]) -> EntryData:
    """The logbook defines a custom metric from its first entry, unless the user has it already."""
    if not entry.measurement or entry.measurement.metric_key not in metrics:
        return entry
    metric = metrics[entry.measurement.metric_key]
    definition = {"label": metric["label"], "aggregation": metric["aggregation"]}
    return replace(entry, measurement=replace(entry.measurement, **definition))
