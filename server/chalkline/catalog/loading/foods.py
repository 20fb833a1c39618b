"""`Food` rows from the bundled USDA files and the common foods."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import asdict
from fractions import Fraction
from pathlib import Path

from chalkline.catalog.loading import files
from chalkline.catalog.loading.files import Row, parse_nutrients, read_rows
from chalkline.catalog.models import Food
from chalkline.catalog.records import SERVING_UNIT
from chalkline.parsing.meals.common_foods import COMMON_FOODS, Portion
from chalkline.parsing.meals.words import build_food_key, build_search_text

USUAL_PORTION_DESCRIPTION = "Quantity not specified"
PORTION_PATTERN = re.compile(r"(?P<quantity>\d+/\d+|\d*\.?\d+) (?P<unit>.{1,40})")
# Measures for survey coders, which nobody eats by.
TECHNICAL_PORTION_PATTERN = re.compile(r"(cubic|surface|linear) inch|yield|refuse")
UNSPECIFIED_PATTERN = re.compile(r",? \(?(NFS|NS as to [^,]*)\)?")
# USDA files some foods under a class, as in "Fish, turbot".
FOOD_CLASS_PATTERN = re.compile(
    r"(Alcoholic beverage|Beverages|Bread|Candies|Cheese|Cookies?|Crustaceans|Fish|Game meat"
    r"|Melons|Mollusks|Mushrooms|Nuts|Seaweed|Snacks|Spices), "
)


def group_rows_by_food(path: Path) -> dict[str, list[Row]]:
    rows_by_food: dict[str, list[Row]] = defaultdict(list)
    for row in read_rows(path):
        rows_by_food[row["food_id"]].append(row)
    return rows_by_food


def build_portions(rows: list[Row]) -> list[Portion]:
    """Return the household portions in `rows`, the usual one first."""
    weights = {row["description"]: float(row["grams"]) for row in rows if float(row["grams"]) > 0}
    portions = [
        Portion(float(Fraction(match["quantity"])), match["unit"], grams)
        for description, grams in weights.items()
        if (match := PORTION_PATTERN.fullmatch(UNSPECIFIED_PATTERN.sub("", description)))
        and Fraction(match["quantity"])
        and not TECHNICAL_PORTION_PATTERN.search(description)
    ]
    usual_g = weights.get(USUAL_PORTION_DESCRIPTION)
    if usual_g and all(portion.grams != usual_g for portion in portions):
        portions.append(Portion(1, SERVING_UNIT, usual_g))
    return sorted(portions, key=lambda portion: portion.grams != usual_g)


def list_food_keys(name: str) -> list[str]:
    """Return the keys of the USDA `name` without its qualifiers."""
    segments = name.split(", ")
    subject = segments[1] if FOOD_CLASS_PATTERN.match(name) else segments[0]
    keys = map(build_food_key, re.split(r" or |[()]", subject))
    return [key for key in keys if key]


def build_usda_foods() -> Iterator[Food]:
    portion_rows = group_rows_by_food(files.PORTIONS_PATH)
    alias_rows = group_rows_by_food(files.ALIASES_PATH)
    for row in read_rows(files.FOODS_PATH):
        food_id = row["food_id"]
        name = UNSPECIFIED_PATTERN.sub("", row["name"])
        aliases = [build_food_key(alias_row["alias"]) for alias_row in alias_rows[food_id]]
        yield Food(
            id=food_id,
            name=name,
            tier=Food.Tier[row["source"].upper()],
            # A shorter name has fewer qualifiers, so it is the plainer food.
            rank=len(name),
            keys=[*list_food_keys(name), *aliases],
            search_vector=build_search_text(" ".join([name, *aliases])),
            portions=[asdict(portion) for portion in build_portions(portion_rows[food_id])],
            **parse_nutrients(row),
        )


def build_common_foods() -> Iterator[Food]:
    food_ids = {food.food_id for food in COMMON_FOODS}
    source_rows = {
        row[id_column]: row
        for path, id_column in [(files.FOODS_PATH, "food_id"), (files.PRODUCTS_PATH, "barcode")]
        for row in read_rows(path)
        if row[id_column] in food_ids
    }
    for index, food in enumerate(COMMON_FOODS):
        yield Food(
            id=food.id,
            name=food.names[0],
            tier=Food.Tier.COMMON,
            rank=index,
            keys=list(food.keys),
            search_vector=build_search_text(" ".join(food.names)),
            portions=[asdict(portion) for portion in food.portions],
            **parse_nutrients(source_rows[food.food_id]),
        )
