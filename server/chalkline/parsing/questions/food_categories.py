"""Words for a kind of food, such as "fish", and the groups of common foods that each covers."""

from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import build_food_key

GROUPS_BY_CATEGORY = {
    **dict.fromkeys(("fish", "seafood"), ("fish",)),
    **dict.fromkeys(("veg", "veggies", "vegetables"), ("vegetable",)),
    **dict.fromkeys(("fruit", "fruits"), ("fruit",)),
    **dict.fromkeys(("sweets", "desserts"), ("sweet",)),
    "meat": ("meat",),
    "nuts": ("nut",),
    "bread": ("bread",),
    "cheese": ("cheese",),
    "dairy": ("milk", "cheese", "yogurt"),
}


def list_food_groups(name: str) -> set[str]:
    """Return the group of the food called `name`, or for a dish, those of the foods it names."""
    key = build_food_key(name)
    food = COMMON_FOODS_BY_KEY.get(key)
    if food and food.group != "dish":
        return {food.group}
    return {COMMON_FOODS_BY_KEY[word].group for word in key.split() if word in COMMON_FOODS_BY_KEY}
