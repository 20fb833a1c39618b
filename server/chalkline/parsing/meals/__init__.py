"""Meal notes. A line goes through `tokens`, `segments`, `phrases`, `lines` and `parser`."""

from chalkline.parsing.meals.follow_ups import parse_meal_correction, parse_meal_repeat
from chalkline.parsing.meals.parser import is_food_text, parse_meals

__all__ = ["is_food_text", "parse_meal_correction", "parse_meal_repeat", "parse_meals"]
