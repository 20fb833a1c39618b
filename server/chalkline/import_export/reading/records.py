"""CSV records, with recovery from unbalanced quotes."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass


@dataclass(frozen=True)
class Record:
    line_index: int
    cells: list[str]
    is_malformed: bool = False


def split_records(lines: list[str], delimiter: str, line_index: int = 0) -> Iterator[Record]:
    """Yield the records from `line_index` on. A stray quote affects only its own line."""
    while line_index < len(lines):
        start_index = line_index
        source = (f"{lines[index]}\n" for index in range(start_index, len(lines)))
        reader = csv.reader(source, delimiter=delimiter, skipinitialspace=True, strict=True)
        try:
            for cells in reader:
                yield Record(line_index, cells)
                line_index = start_index + reader.line_num
        except csv.Error:
            line = lines[line_index]
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            yield Record(line_index, cells, is_malformed=True)
            line_index += 1
