"""The shared CSV parser: it finds the header, then reads each row through its format."""

from collections.abc import Iterator
from dataclasses import dataclass

from chalkline.import_export.errors import RowError
from chalkline.import_export.formats.base import CsvFormat
from chalkline.import_export.reading.dates import detect_date_order
from chalkline.import_export.reading.headers import Column
from chalkline.import_export.reading.numbers import detect_decimal_mark
from chalkline.import_export.reading.records import Record, split_records
from chalkline.import_export.reading.rows import Row, TableContext
from chalkline.import_export.types import ParsedFile, ReadOptions, SkippedRowData

NUMERIC_FIELDS = {"load", "reps", "rpe", "distance", "value", "kcal", "protein", "carbs", "fat"}


@dataclass(frozen=True)
class Table:
    file_name: str
    lines: list[str]
    delimiter: str
    header: Record
    format: CsvFormat
    columns: dict[str, Column]


def read_table(table: Table, options: ReadOptions) -> ParsedFile:
    context = build_context(table, options)
    parsed = ParsedFile(table.format.name, questions=context.questions)
    values = []
    for record in list_records(table):
        if is_other_header(table, record):
            reason = "A different table starts here. It and the rows below were left out."
            parsed.skipped_rows.append(build_skipped_row(table, record, reason))
            break
        try:
            record = repair_record(table, record)
            check_record(table, record)
            values.append(table.format.read_row(Row(select_cells(table, record), context)))
        except RowError as error:
            parsed.skipped_rows.append(build_skipped_row(table, record, str(error)))
    parsed.entries = table.format.build_entries(values)
    return parsed


def build_context(table: Table, options: ReadOptions) -> TableContext:
    """Scan the whole table, because one row can settle the notation of all the others."""
    date_texts: set[str] = set()
    number_texts: set[str] = set()
    numeric_fields = NUMERIC_FIELDS.intersection(table.columns)
    for record in list_records(table):
        cells = select_cells(table, record)
        date_texts.add(cells.get("date", ""))
        number_texts.update(cells.get(name, "") for name in numeric_fields)
    decimal_mark = detect_decimal_mark(number_texts, table.delimiter)
    return TableContext(table.columns, options, decimal_mark, detect_date_order(date_texts))


def list_records(table: Table) -> Iterator[Record]:
    """Yield the records below the header, without blank rows and repeats of the header."""
    for record in split_records(table.lines, table.delimiter, table.header.line_index + 1):
        if any(map(str.strip, record.cells)) and record.cells != table.header.cells:
            yield record


def select_cells(table: Table, record: Record) -> dict[str, str]:
    return {
        name: record.cells[column.index].strip()
        for name, column in table.columns.items()
        if column.index < len(record.cells)
    }


def is_other_header(table: Table, record: Record) -> bool:
    index = table.columns["date"].index
    return record.cells[index : index + 1] == [table.header.cells[index]]


def repair_record(table: Table, record: Record) -> Record:
    if table.format.repair_cells and len(record.cells) > len(table.header.cells):
        cells = table.format.repair_cells(record.cells, table.columns)
        return Record(record.line_index, cells, record.is_malformed)
    return record


def check_record(table: Table, record: Record) -> None:
    column_count = len(table.header.cells)
    if record.is_malformed and len(record.cells) != column_count:
        raise RowError("A quotation mark in this row isn’t closed.")
    if any(map(str.strip, record.cells[column_count:])):
        raise RowError(f"This row has too many columns. Look for a stray “{table.delimiter}”.")


def build_skipped_row(table: Table, record: Record, reason: str) -> SkippedRowData:
    line_index = record.line_index
    return SkippedRowData(table.file_name, line_index + 1, table.lines[line_index], reason)
