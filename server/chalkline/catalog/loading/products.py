"""`Product` rows from the bundled selection."""

import re
from collections.abc import Iterator
from typing import Any

from chalkline.catalog.loading.files import PRODUCTS_PATH, parse_nutrients, read_rows
from chalkline.catalog.models import Product
from chalkline.parsing.meals.words import build_search_text


def remove_repeated_flavor(name: str) -> str:
    """Drop the suffix that USDA repeats in names such as "Mango Yogurt, Mango"."""
    for comma in re.finditer(", ", name):
        if name[comma.end() :] in name[: comma.start()]:
            return name[: comma.start()]
    return name


def build_product(*, name: str, brand: str, **fields: Any) -> Product:
    search_vector = build_search_text(f"{name} {brand}")
    return Product(name=name, brand=brand, search_vector=search_vector, **fields)


def build_bundled_products() -> Iterator[Product]:
    for row in read_rows(PRODUCTS_PATH):
        yield build_product(
            barcode=row["barcode"],
            name=remove_repeated_flavor(row["name"]),
            brand=row["brand"],
            serving_g=float(row["serving_g"]) if row["serving_g"] else None,
            source=row["source"],
            **parse_nutrients(row),
        )
