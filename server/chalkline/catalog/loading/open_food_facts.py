"""A streaming reader of the Open Food Facts CSV export."""

import gzip
import html
import re
from collections.abc import Iterator
from pathlib import Path

from chalkline.catalog.barcodes import MAX_LENGTH, SHORT_LENGTH, normalize_barcode
from chalkline.catalog.loading.files import Row
from chalkline.catalog.loading.products import build_product
from chalkline.catalog.models import Product
from chalkline.parsing.meals.energy import KJ_PER_KCAL

REQUIRED_COLUMNS = {"code", "product_name", "energy-kcal_100g"}
MACRO_COLUMNS = {
    "protein100": "proteins_100g",
    "carbs100": "carbohydrates_100g",
    "fat100": "fat_100g",
}
BARCODE_PATTERN = re.compile(rf"[0-9]{{{SHORT_LENGTH},{MAX_LENGTH}}}")
# Pure fat has about 900 kcal per 100 g. The limits leave room for a label's rounding.
MAX_KCAL100 = 950
MAX_MACRO_TOTAL_G = 105
MAX_SERVING_G = 5000
MAX_TEXT_LENGTH = 90


class ExportFormatError(ValueError):
    pass


def read_export_rows(path: Path) -> Iterator[Row]:
    # The `csv` module does not fit: the export has no quoting, and a field can contain CR.
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding="utf-8", errors="replace", newline="\n") as file:
        columns = file.readline().rstrip("\n").split("\t")
        if missing_columns := REQUIRED_COLUMNS.difference(columns):
            raise ExportFormatError(f"missing columns: {', '.join(sorted(missing_columns))}")
        for line in file:
            yield dict(zip(columns, line.rstrip("\n").split("\t"), strict=False))


def parse_number(row: Row, column: str) -> float | None:
    try:
        value = float(row.get(column, ""))
    except ValueError:
        return None
    return round(value, 2) if value >= 0 else None


def parse_kcal100(row: Row) -> float | None:
    kcal, kilojoules = parse_number(row, "energy-kcal_100g"), parse_number(row, "energy_100g")
    if kcal is None and kilojoules is not None:
        return round(kilojoules / KJ_PER_KCAL, 1)
    return kcal


def clean_text(text: str) -> str:
    return " ".join(html.unescape(text).replace("\0", "").split())[:MAX_TEXT_LENGTH]


def parse_product(row: Row) -> Product | None:
    """Return the product in `row`, or None without a barcode, a name or plausible nutrients."""
    name = clean_text(row.get("product_name", ""))
    kcal100 = parse_kcal100(row)
    if not name or kcal100 is None or not BARCODE_PATTERN.fullmatch(row.get("code", "")):
        return None
    macros = {field: parse_number(row, column) for field, column in MACRO_COLUMNS.items()}
    if kcal100 > MAX_KCAL100 or sum(filter(None, macros.values())) > MAX_MACRO_TOTAL_G:
        return None
    serving_g = parse_number(row, "serving_quantity")
    return build_product(
        barcode=normalize_barcode(row["code"]),
        name=name,
        brand=clean_text(row.get("brands", "").split(",")[0]),
        serving_g=serving_g if serving_g and serving_g <= MAX_SERVING_G else None,
        source="off",
        kcal100=kcal100,
        **macros,
    )


def read_export_products(path: Path) -> Iterator[Product]:
    return filter(None, map(parse_product, read_export_rows(path)))
