"""The weight of an amount of food, as people write amounts."""

import math
from collections.abc import Sequence

from chalkline.catalog.records import DEFAULT_SERVING_G, SERVING_UNIT
from chalkline.parsing.commands.meals import FoodPhrase
from chalkline.parsing.meals.common_foods import Portion
from chalkline.parsing.meals.vocabulary import UNITS, Unit
from chalkline.parsing.meals.words import build_food_key, split_words

SIZE_FACTORS = {"mini": 0.4, "small": 0.72, "medium": 1, "large": 1.3, "double": 2}
DEFAULT_PORTION = Portion(1, SERVING_UNIT, DEFAULT_SERVING_G)
# The volumes from which a food's density is derived.
DENSITY_UNITS = ("cup", "tbsp", "tsp")


def get_unit(name: str) -> Unit:
    """Return the unit called `name`. An unlisted one, such as "breast", counts pieces."""
    return UNITS.get(build_food_key(name)) or Unit(name, "piece", 1)


def find_unit_weight(portions: Sequence[Portion], unit_name: str) -> float | None:
    key = split_words(unit_name)
    weights = (portion.unit_g for portion in portions if split_words(portion.unit)[:1] == key)
    return next(weights, None)


def estimate_density(portions: Sequence[Portion]) -> float:
    """Return grams per millilitre."""
    for name in DENSITY_UNITS:
        if grams := find_unit_weight(portions, name):
            return grams / get_unit(name).factor
    return 1


def estimate_unit_weight(unit: Unit, portions: Sequence[Portion], piece_g: float | None) -> float:
    if unit.is_exact:
        return unit.factor
    if grams := find_unit_weight(portions, unit.name):
        return grams
    match unit.kind:
        case "household":
            return unit.factor * estimate_density(portions)
        case "fixed":
            return unit.factor
        case "piece":
            return piece_g or find_unit_weight(portions[:1], "slice") or portions[0].grams
        case _:
            return unit.factor * portions[0].grams


def measure_portion(
    phrase: FoodPhrase, portions: Sequence[Portion], piece_g: float | None
) -> Portion:
    """Return the portion that `phrase` describes, of a food with the given household weights."""
    portions = portions or [DEFAULT_PORTION]
    usual = portions[0]
    # The reference egg is a large one, and the other grades are within a few grams of it.
    size_factor = 1 if usual.unit == "egg" else SIZE_FACTORS[phrase.size or "medium"]
    unit = get_unit(phrase.unit) if phrase.unit else None
    quantity = phrase.quantity
    if unit and unit.kind == "length" and not find_unit_weight(portions, unit.name):
        unit, quantity = None, 1
    if unit:
        unit_g = estimate_unit_weight(unit, portions, piece_g)
        grams = (quantity or 1) * unit_g
        if unit.kind == "piece" and usual.unit == SERVING_UNIT and unit_g == usual.grams:
            # With no piece weight, more pieces mean smaller ones.
            grams = min(grams, math.sqrt(quantity or 1) * unit_g)
        return Portion(quantity or 1, unit.name, grams * (1 if unit.is_exact else size_factor))
    if quantity is None:
        quantity = round(usual.quantity * phrase.portion_factor, 2)
        return Portion(quantity, usual.unit, quantity * usual.unit_g * size_factor)
    each_g = piece_g or find_unit_weight(portions, "whole") or usual.grams
    labels = (portion.unit for portion in portions if abs(portion.unit_g - each_g) < 0.5)
    label = next(labels, "piece" if piece_g else SERVING_UNIT)
    return Portion(quantity, label, quantity * each_g * size_factor)
