"""The entry point for reading an upload: a CSV file, a ZIP of them, or a Chalkline archive."""

from zipfile import ZipFile

from chalkline.import_export import errors
from chalkline.import_export.archive.layout import find_account_member
from chalkline.import_export.archive.reader import read_archive
from chalkline.import_export.formats.registry import CSV_FORMATS
from chalkline.import_export.importing.identity import assign_stable_ids
from chalkline.import_export.reading import files
from chalkline.import_export.reading.detection import detect_table
from chalkline.import_export.reading.tables import Table, read_table
from chalkline.import_export.types import ParsedFile, ReadOptions, SkippedRowData


def read_upload(file_name: str, content: bytes, options: ReadOptions) -> ParsedFile:
    """Raises an `ApiError` that names the cause if `content` has nothing to import."""
    if content.startswith(files.ZIP_SIGNATURES):
        parsed = read_zip(files.open_archive(content), options)
    else:
        parsed = read_tables([detect_table(file_name, content)], options)
    if parsed.entries or any(parsed.items.values()):
        return parsed
    if row := next((row for row in parsed.skipped_rows if row.line_number), None):
        message = f"No row could be read. Line {row.line_number}: {row.reason}"
        raise errors.NoReadableRowsError(message[: errors.MAX_REASON_LENGTH])
    raise errors.EmptyFileError("This file is empty below its headings.")


def read_zip(archive: ZipFile, options: ReadOptions) -> ParsedFile:
    if account_member := find_account_member(archive):
        return read_archive(archive, account_member)
    tables, skipped_files = [], []
    for member in files.list_csv_members(archive):
        content = files.read_member(archive, member)
        try:
            tables.append(detect_table(member.filename, content))
        except (errors.EmptyFileError, errors.UnsupportedFileError):
            reason = "This file’s columns aren’t recognised."
            skipped_files.append(SkippedRowData(member.filename, None, "", reason))
        files.check_line_count(sum(len(table.lines) for table in tables))
    if not tables:
        raise errors.UnknownColumnsError
    parsed = read_tables(tables, options)
    parsed.skipped_rows += skipped_files
    return parsed


def read_tables(tables: list[Table], options: ReadOptions) -> ParsedFile:
    """Combine `tables` under the most specific of their formats. Overlapping rows count once."""
    combined = ParsedFile(min((table.format for table in tables), key=CSV_FORMATS.index).name)
    entries_by_id = {}
    for table in tables:
        parsed = read_table(table, options)
        entries_by_id.update({entry.id: entry for entry in assign_stable_ids(parsed.entries)})
        combined.skipped_rows += parsed.skipped_rows
        combined.questions |= parsed.questions
    combined.entries = list(entries_by_id.values())
    return combined
