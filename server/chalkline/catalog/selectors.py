from dataclasses import replace
from itertools import chain
from typing import Any

from chalkline.accounts.models import User
from chalkline.catalog.barcodes import list_barcode_variants
from chalkline.catalog.models import Product, UserFood
from chalkline.catalog.records import FoodRecord, build_product_record

# One round trip, because the ORM's cost for a union exceeds that of the lookup.
PRODUCT_LOOKUP_SQL = """
    SELECT * FROM (
        SELECT barcode, name, brand, serving_g, source, kcal100, protein100, carbs100, fat100,
            TRUE AS is_weighed
        FROM catalog_product WHERE barcode = ANY(%(barcodes)s)
        UNION ALL
        SELECT barcode, name, '', portion_g, 'user', kcal100, protein100, carbs100, fat100,
            is_weighed
        FROM catalog_userfood WHERE user_id = %(user_id)s AND key = ANY(%(barcodes)s)
    ) AS candidates
    ORDER BY source = 'user' DESC, array_position(%(barcodes)s, barcode::text)
    LIMIT 1
"""


def find_product(*, user: User, barcode: str) -> FoodRecord | None:
    """Return the product with any spelling of `barcode`. The user's own version wins."""
    parameters = {"user_id": user.pk, "barcodes": list_barcode_variants(barcode)}
    product: Any = next(iter(Product.objects.raw(PRODUCT_LOOKUP_SQL, parameters)), None)
    if product is None:
        return None
    return replace(build_product_record(product), is_weighed=product.is_weighed)


def find_unknown_barcodes(barcodes: set[str]) -> set[str]:
    """Return those of `barcodes` that no spelling matches in the product table."""
    variants = {barcode: list_barcode_variants(barcode) for barcode in barcodes}
    products = Product.objects.filter(barcode__in=list(chain.from_iterable(variants.values())))
    stored_barcodes = set(products.values_list("barcode", flat=True))
    return {barcode for barcode in barcodes if stored_barcodes.isdisjoint(variants[barcode])}


def list_user_food_keys(user: User) -> frozenset[str]:
    foods = UserFood.objects.filter(user=user, barcode="")
    return frozenset(foods.values_list("key", flat=True))
