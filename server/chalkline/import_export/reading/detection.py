"""Recognition of a CSV file's delimiter, header row and format."""

from chalkline.import_export.errors import RowError, UnknownColumnsError, UnsupportedFileError
from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.formats.registry import CSV_FORMATS
from chalkline.import_export.reading.dates import parse_timestamp
from chalkline.import_export.reading.files import decode_lines
from chalkline.import_export.reading.headers import Column, build_key, parse_column
from chalkline.import_export.reading.numbers import parse_quantity
from chalkline.import_export.reading.records import Record, split_records
from chalkline.import_export.reading.rows import NOON
from chalkline.import_export.reading.tables import Table

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_COUNT = 30
MAX_HEADER_LINE_LENGTH = 10_000
MAX_COLUMN_COUNT = 200
MIN_PARTIAL_MATCH_COUNT = 5


def detect_table(file_name: str, content: bytes) -> Table:
    lines = decode_lines(content)
    first_lines = [line[:MAX_HEADER_LINE_LENGTH] for line in lines[:MAX_HEADER_LINE_COUNT]]
    message = None
    for delimiter in DELIMITERS:
        for header in list_header_candidates(first_lines, delimiter):
            columns = [parse_column(index, cell) for index, cell in enumerate(header.cells)]
            for csv_format in CSV_FORMATS:
                fields = match_columns(csv_format, columns)
                if csv_format.required.keys() <= fields.keys():
                    return Table(file_name, lines, delimiter, header, csv_format, fields)
                message = message or describe_missing_column(csv_format, fields)
    is_binary = any("\x00" in line for line in first_lines)
    raise UnsupportedFileError if is_binary else UnknownColumnsError(message)


def describe_missing_column(csv_format: CsvFormat, fields: dict[str, Column]) -> str | None:
    """Return a user-facing message if one column keeps `fields` from being `csv_format`."""
    missing = [headers[0] for name, headers in csv_format.required.items() if name not in fields]
    if len(missing) != 1 or len(fields) < MIN_PARTIAL_MATCH_COUNT:
        return None
    return f"This file has no “{missing[0]}” column. Export it again with all its columns."


def list_header_candidates(lines: list[str], delimiter: str) -> list[Record]:
    records = [
        Record(record.line_index, cells)
        for record in split_records(lines, delimiter)
        if len(cells := trim_cells(record.cells[:MAX_COLUMN_COUNT])) > 1
    ]
    if records and is_date_and_number(records[0].cells):
        records.append(Record(records[0].line_index - 1, ["Date", "Weight"]))
    return records


def trim_cells(cells: list[str]) -> list[str]:
    filled_indexes = [index for index, cell in enumerate(cells) if cell.strip()]
    return cells[: max(filled_indexes, default=-1) + 1]


def is_date_and_number(cells: list[str]) -> bool:
    try:
        parse_timestamp(cells[0].strip(), "dmy", NOON)
        parse_quantity(cells[1], ".")
    except RowError:
        return False
    return len(cells) == 2


def match_columns(csv_format: CsvFormat, columns: list[Column]) -> dict[str, Column]:
    """Return the column of each field of `csv_format` that is among `columns`."""
    unused = {column.key: column for column in reversed(columns)}
    if any(word in key for word in csv_format.excluded_words for key in unused):
        return {}
    fields = {}
    for name, headers in (csv_format.required | csv_format.optional).items():
        if key := next((key for key in map(build_key, headers) if key in unused), None):
            fields[name] = unused.pop(key)
    return fields
