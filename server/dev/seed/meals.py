"""Meals from a small rotation, with portions that follow the day's calorie intake."""

from collections.abc import Iterator
from typing import Any

from chalkline.logbook.payloads import EntryData, MealData, MealItemData
from dev.seed.days import SeedDay

NUTRIENT_NAMES = ("kcal", "protein_g", "carbs_g", "fat_g")
NUTRIENTS_PER_100_G = {
    "Almonds": (579, 21.2, 21.6, 49.9),
    "Apple": (52, 0.3, 13.8, 0.2),
    "Avocado": (160, 2.0, 8.5, 14.7),
    "Banana": (89, 1.1, 22.8, 0.3),
    "Beef mince": (217, 26.1, 0, 11.7),
    "Blueberries": (57, 0.7, 14.5, 0.3),
    "Broccoli": (35, 2.4, 7.2, 0.4),
    "Chicken breast": (165, 31.0, 0, 3.6),
    "Eggs": (143, 12.6, 0.7, 9.5),
    "Granola": (471, 10.0, 64.0, 20.0),
    "Greek yoghurt": (73, 10.0, 3.9, 1.9),
    "Milk": (50, 3.3, 4.8, 2.0),
    "Oats": (379, 13.2, 67.7, 6.5),
    "Olive oil": (884, 0, 0, 100),
    "Pasta": (158, 5.8, 30.9, 0.9),
    "Potatoes": (93, 2.5, 21.2, 0.1),
    "Rice": (130, 2.7, 28.2, 0.3),
    "Salmon": (206, 22.1, 0, 12.4),
    "Toast": (293, 9.0, 54.4, 4.0),
    "Tomato sauce": (50, 1.4, 8.0, 1.5),
    "Tortilla": (306, 8.2, 49.4, 8.0),
    "Tuna": (116, 25.5, 0, 0.8),
    "Whey protein": (380, 78.0, 8.0, 4.0),
}

# For each hour of the day: meal names, with the grams of each food.
MENUS_BY_HOUR: dict[float, dict[str, dict[str, int]]] = {
    7.75: {
        "Porridge with banana": {"Oats": 80, "Milk": 300, "Banana": 120},
        "Eggs on toast": {"Eggs": 150, "Toast": 80, "Avocado": 60},
        "Yoghurt and granola": {"Greek yoghurt": 250, "Granola": 70, "Blueberries": 100},
    },
    12.5: {
        "Chicken and rice": {"Chicken breast": 160, "Rice": 280, "Broccoli": 100, "Olive oil": 10},
        "Tuna pasta": {"Tuna": 140, "Pasta": 280, "Tomato sauce": 100, "Olive oil": 10},
        "Chicken wrap": {"Chicken breast": 150, "Tortilla": 120, "Avocado": 80},
    },
    16: {
        "Protein shake and banana": {"Whey protein": 35, "Milk": 300, "Banana": 120},
        "Yoghurt, apple and almonds": {"Greek yoghurt": 200, "Apple": 180, "Almonds": 30},
    },
    19.75: {
        "Salmon and potatoes": {"Salmon": 200, "Potatoes": 350, "Broccoli": 120, "Olive oil": 10},
        "Spaghetti bolognese": {"Beef mince": 170, "Pasta": 280, "Tomato sauce": 150},
        "Beef and rice bowl": {"Beef mince": 180, "Rice": 280, "Avocado": 60},
    },
}

# The menus add up to about this many calories a day.
MENU_KCAL = 2_580


def generate_meals(day: SeedDay) -> Iterator[EntryData]:
    is_unlogged = day.sample_boolean(0.1) and day.offset < -14
    if is_unlogged:
        return
    intake_kcal = day.random.gauss(2_220 if day.is_in_plateau else 2_620, 130)
    for hour, menu in MENUS_BY_HOUR.items():
        name, grams_by_food = day.random.choice(list(menu.items()))
        meal = build_meal(name, grams_by_food, scale=intake_kcal / MENU_KCAL)
        yield day.build_entry("meal", day.sample_time(hour), meal=meal)


def build_meal(name: str, grams_by_food: dict[str, int], scale: float) -> MealData:
    items = [
        build_item(food, round(grams * scale / 5) * 5) for food, grams in grams_by_food.items()
    ]
    totals: dict[str, Any] = {
        field: round(sum(getattr(item, field) for item in items), 1)
        for field in ("grams", *NUTRIENT_NAMES)
    }
    return MealData(name=name, items=items, estimated=True, **totals)


def build_item(food: str, grams: int) -> MealItemData:
    kcal, protein_g, carbs_g, fat_g = (
        round(amount * grams / 100, 1) for amount in NUTRIENTS_PER_100_G[food]
    )
    return MealItemData(
        name=food,
        grams=grams,
        kcal=round(kcal),
        protein_g=protein_g,
        carbs_g=carbs_g,
        fat_g=fat_g,
        estimated=True,
    )
