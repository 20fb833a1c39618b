"""How words such as "light" and "fried" change a common food that has no row for them."""

import math
from typing import NamedTuple

from chalkline.parsing.meals.common_foods import CommonFood
from chalkline.parsing.meals.lexicon import Token
from chalkline.parsing.meals.vocabulary import MODIFIERS, split_keys


class Preparation(NamedTuple):
    factor: float
    max_kcal100: float


PREPARATIONS = {
    (group, word): Preparation(row["factor"], row.get("max_kcal100", math.inf))
    for row in MODIFIERS["energy_factors"]
    for group in split_keys(row["groups"])
    for word in split_keys(row["words"])
}


def compute_energy_factor(tokens: list[Token], food: CommonFood, kcal100: float) -> float:
    """Return the factor that the words in `tokens` apply to the nutrients of `food`."""
    applied = {PREPARATIONS.get((food.group, word)) for word in " ".join(food.keys).split()}
    for token in tokens:
        preparation = PREPARATIONS.get((food.group, token.key))
        if preparation and preparation not in applied and 0 < kcal100 < preparation.max_kcal100:
            return min(preparation.factor, preparation.max_kcal100 / kcal100)
    return 1
