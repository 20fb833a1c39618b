"""Builds a meal payload from food phrases."""

from collections.abc import Sequence

from chalkline.accounts.models import User
from chalkline.catalog.records import NUTRIENT_FIELDS
from chalkline.catalog.resolution import ResolvedFood, complete_kcal, resolve_foods
from chalkline.coach.formatting import capitalize_first
from chalkline.core.bounds import MAX_NAME_LENGTH
from chalkline.logbook.payloads import MealData, MealItemData
from chalkline.parsing.commands.meals import FoodPhrase, Nutrients

MAX_NAMED_ITEMS = 4


def resolve_items(user: User, phrases: Sequence[FoodPhrase]) -> list[MealItemData]:
    return [build_item(food) for food in resolve_foods(user=user, phrases=phrases)]


def build_item(food: ResolvedFood) -> MealItemData:
    name = capitalize_first(food.phrase.name)
    if food.match and food.match.is_partial and food.is_estimated:
        name = f"{name} (as {food.match.record.name.lower()})"
    values = food.nutrients.model_dump(exclude_none=True)
    if food.portion:
        values["quantity"] = food.portion.quantity
        if not food.match or food.match.record.is_weighed:
            values["grams"] = food.portion.grams
    return MealItemData(
        name=name[:MAX_NAME_LENGTH],
        phrase=food.phrase.name,
        food_id=food.match.record.id if food.match else None,
        unit=food.portion.unit if food.portion else "",
        estimated=food.is_estimated,
        **{field: round(value, 2) for field, value in values.items()},
    )


def build_meal_name(items: Sequence[MealItemData]) -> str:
    names = ", ".join(item.phrase or item.name for item in items[:MAX_NAMED_ITEMS])
    suffix = f" and {len(items) - MAX_NAMED_ITEMS} more" if len(items) > MAX_NAMED_ITEMS else ""
    return capitalize_first(names + suffix)[:MAX_NAME_LENGTH]


def sum_item_field(items: Sequence[MealItemData], field: str) -> float | None:
    values: list[float] = [value for item in items if (value := getattr(item, field)) is not None]
    return round(sum(values), 2) if values else None


def build_meal(name: str, items: list[MealItemData], stated: Nutrients | None) -> MealData:
    """Return a meal of `items`. A `stated` total that they do not add up to replaces them."""
    stated_values = complete_kcal(stated).model_dump(exclude_none=True) if stated else {}
    sums = {field: sum_item_field(items, field) for field in NUTRIENT_FIELDS}
    if any(sums[field] != value for field, value in stated_values.items()):
        is_exact = "kcal" in stated_values
        values = stated_values if is_exact else sums | stated_values
        items = [MealItemData(name=name, estimated=not is_exact, **values)]
    is_weighed = all(item.grams is not None for item in items)
    return MealData(
        name=name,
        grams=sum_item_field(items, "grams") if is_weighed else None,
        kcal=sum_item_field(items, "kcal") or 0,
        protein_g=sum_item_field(items, "protein_g"),
        carbs_g=sum_item_field(items, "carbs_g"),
        fat_g=sum_item_field(items, "fat_g"),
        estimated=any(item.estimated for item in items),
        items=items,
    )
