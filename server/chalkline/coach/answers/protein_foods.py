"""Everyday protein sources, and the choice of those that suit a user."""

from collections.abc import Collection
from typing import NamedTuple

from chalkline.coach.answers.meal_search import has_words
from chalkline.coach.selectors import UserConstraints
from chalkline.parsing.meals.words import split_words

MAX_FOOD_COUNT = 4


class ProteinFood(NamedTuple):
    """One usual portion, with approximate nutrients. `tags` are the reasons to avoid it."""

    name: str
    grams: int
    protein_g: int
    kcal: int
    tags: str


PROTEIN_FOODS = (
    ProteinFood("chicken breast", 150, 46, 248, "meat poultry"),
    ProteinFood("tuna", 120, 31, 139, "fish seafood"),
    ProteinFood("Greek yoghurt", 250, 25, 183, "dairy milk lactose"),
    ProteinFood("whey protein", 30, 23, 114, "dairy milk lactose"),
    ProteinFood("cottage cheese", 200, 22, 164, "dairy milk lactose"),
    ProteinFood("salmon", 150, 33, 309, "fish seafood"),
    ProteinFood("eggs", 150, 19, 215, "egg"),
    ProteinFood("firm tofu", 200, 34, 288, "soy soya"),
    ProteinFood("tempeh", 150, 30, 288, "soy soya"),
    ProteinFood("seitan", 100, 25, 140, "gluten wheat"),
    ProteinFood("pea protein", 30, 24, 115, "legume"),
    ProteinFood("lentils", 200, 18, 232, "legume pulse carbs"),
)
EXCLUDED_TAGS_BY_DIET = {
    "vegan": "meat fish dairy egg",
    "vegetarian": "meat fish",
    "pescatarian": "meat",
    "dairy_free": "dairy",
    "gluten_free": "gluten",
    "keto": "carbs",
}


def choose_foods(
    protein_g: float, constraints: UserConstraints, eaten_names: Collection[str]
) -> list[ProteinFood]:
    """Return allowed foods that add up to `protein_g`, preferring those in `eaten_names`."""
    diet_tags = [EXCLUDED_TAGS_BY_DIET.get(diet, "") for diet in constraints.diets]
    excluded_words = set(split_words(" ".join([*diet_tags, *constraints.avoided_foods])))
    allowed = [
        food
        for food in PROTEIN_FOODS
        if excluded_words.isdisjoint(split_words(f"{food.name} {food.tags}"))
    ]
    familiar = {food for food in allowed if any(has_words(name, food.name) for name in eaten_names)}
    foods: list[ProteinFood] = []
    while allowed and protein_g > 0 and len(foods) < MAX_FOOD_COUNT:
        sort_keys = {
            food: (food not in familiar, abs(protein_g - food.protein_g)) for food in allowed
        }
        foods.append(min(allowed, key=sort_keys.__getitem__))
        allowed.remove(foods[-1])
        protein_g -= foods[-1].protein_g
    return foods
