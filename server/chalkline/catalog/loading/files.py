"""Access to the bundled reference files."""

import csv
import gzip
from collections.abc import Iterator
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent.parent / "data"
FOODS_PATH = DATA_DIRECTORY / "foods.csv.gz"
PORTIONS_PATH = DATA_DIRECTORY / "food_portions.csv.gz"
ALIASES_PATH = DATA_DIRECTORY / "food_aliases.csv.gz"
PRODUCTS_PATH = DATA_DIRECTORY / "products.csv.gz"
EXERCISES_PATH = DATA_DIRECTORY / "exercises.csv.gz"

Row = dict[str, str]


def read_rows(path: Path) -> Iterator[Row]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)


def parse_nutrients(row: Row) -> dict[str, float]:
    return {name: float(row[name]) for name in ("kcal100", "protein100", "carbs100", "fat100")}
