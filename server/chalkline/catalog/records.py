"""One shape for foods, products and users' own foods."""

from dataclasses import dataclass
from typing import Any

from chalkline.catalog.models import Food, NutritionFacts, Product, UserFood
from chalkline.parsing.meals.common_foods import Portion

SERVING_UNIT = "serving"
DEFAULT_SERVING_G = 100
# Each nutrient field of a meal item, mapped to the field that holds it per 100 g.
NUTRIENT_FIELDS = {
    "kcal": "kcal100",
    "protein_g": "protein100",
    "carbs_g": "carbs100",
    "fat_g": "fat100",
}


@dataclass(frozen=True, kw_only=True)
class FoodRecord:
    id: str
    name: str
    source: str
    kcal100: float
    protein100: float | None
    carbs100: float | None
    fat100: float | None
    portions: tuple[Portion, ...]
    brand: str = ""
    barcode: str | None = None
    is_weighed: bool = True

    @property
    def serving_g(self) -> float | None:
        return self.portions[0].grams if self.portions else None


def get_nutrition_fields(row: NutritionFacts) -> dict[str, Any]:
    names = ("name", "kcal100", "protein100", "carbs100", "fat100")
    return {name: getattr(row, name) for name in names}


def build_food_record(food: Food) -> FoodRecord:
    return FoodRecord(
        id=food.id,
        source="usda",
        portions=tuple(Portion(**portion) for portion in food.portions),
        **get_nutrition_fields(food),
    )


def build_product_record(product: Product) -> FoodRecord:
    return FoodRecord(
        id=f"product-{product.barcode}",
        source=product.source,
        portions=(Portion(1, SERVING_UNIT, product.serving_g),) if product.serving_g else (),
        brand=product.brand,
        barcode=product.barcode,
        **get_nutrition_fields(product),
    )


def build_user_food_record(food: UserFood) -> FoodRecord:
    return FoodRecord(
        id=f"user-{food.pk}",
        source="user",
        portions=(Portion(food.portion_quantity, food.portion_unit, food.portion_g),),
        barcode=food.barcode or None,
        is_weighed=food.is_weighed,
        **get_nutrition_fields(food),
    )
