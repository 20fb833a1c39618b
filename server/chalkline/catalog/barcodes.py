"""The equivalent spellings of an EAN or UPC barcode."""

from contextlib import suppress

from biip import ParseError
from biip.upc import Upc

SHORT_LENGTH = 8
LONG_LENGTH = 13
MAX_LENGTH = 14


def normalize_barcode(barcode: str) -> str:
    """Return `barcode` with 8 digits if it fits, otherwise with 13. A GTIN-14 keeps its 14."""
    digits = barcode.lstrip("0")
    return digits.zfill(SHORT_LENGTH if len(digits) <= SHORT_LENGTH else LONG_LENGTH)


def list_barcode_variants(barcode: str) -> list[str]:
    """Return the keys under which `barcode` can be stored, the most literal first."""
    variants = [barcode, normalize_barcode(barcode), barcode.lstrip("0").zfill(LONG_LENGTH)]
    if len(barcode) == SHORT_LENGTH:
        # Eight digits are an EAN-8 or a UPC-E, and only a valid UPC-E expands.
        with suppress(ParseError):
            variants.append(Upc.parse(barcode).as_gtin_13())
    return list(dict.fromkeys(variants))
