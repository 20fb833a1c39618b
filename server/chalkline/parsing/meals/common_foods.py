"""The foods that people write by an everyday name, from `data/common_foods.csv`."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from chalkline.parsing.meals.words import build_food_key

COMMON_FOODS_PATH = Path(__file__).parent / "data" / "common_foods.csv"


@dataclass(frozen=True)
class Portion:
    """A household measure: `quantity` of `unit` weigh `grams` together."""

    quantity: float
    unit: str
    grams: float

    @property
    def unit_g(self) -> float:
        return self.grams / self.quantity


@dataclass(frozen=True)
class CommonFood:
    name: str
    # The normalized name and aliases.
    keys: tuple[str, ...]
    group: str
    # A USDA food ID, or the barcode of a USDA Branded Foods row.
    food_id: str
    portions: tuple[Portion, ...]
    piece_g: float | None

    @property
    def id(self) -> str:
        return f"common-{self.keys[0].replace(' ', '-')}"


def parse_portion(text: str) -> Portion:
    """Parse a portion written as "2 slice=56"."""
    measure, grams = text.split("=")
    quantity, unit = measure.split(" ", maxsplit=1)
    return Portion(float(quantity), unit, float(grams))


def parse_common_food(row: dict[str, str]) -> CommonFood:
    names = [row["name"], *filter(None, row["aliases"].split(";"))]
    return CommonFood(
        name=row["name"],
        keys=tuple(dict.fromkeys(build_food_key(name) for name in names)),
        group=row["group"],
        food_id=row["food_id"],
        portions=tuple(parse_portion(text) for text in row["portions"].split(";")),
        piece_g=float(row["piece_g"]) if row["piece_g"] else None,
    )


@cache
def load_common_foods() -> tuple[CommonFood, ...]:
    with COMMON_FOODS_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(parse_common_food(row) for row in csv.DictReader(file))


@cache
def index_common_foods() -> dict[str, CommonFood]:
    """Return the common foods by each of their keys."""
    return {key: food for food in load_common_foods() for key in food.keys}
