"""Readers of the vocabulary files in `parsing/data/`."""

import csv
import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_lines(file_name: str) -> list[str]:
    """Return the lines of `file_name`, without blank lines and `#` comments."""
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def read_words(file_name: str) -> frozenset[str]:
    return frozenset(word for line in read_lines(file_name) for word in line.split())


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def split_cell(cell: str) -> tuple[str, ...]:
    """Return the items of a semicolon-separated CSV cell."""
    return tuple(item for item in cell.split(";") if item)
