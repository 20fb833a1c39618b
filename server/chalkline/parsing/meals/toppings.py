"""Gives a topping with no amount a smaller portion than it would have on its own."""

from itertools import pairwise

from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.vocabulary import FOOD_RULES
from chalkline.parsing.meals.words import build_food_key

MAX_TOPPING_G: dict[str, dict[str, float]] = {
    build_food_key(base): limits for base, limits in FOOD_RULES["toppings"].items()
}


def get_base(phrase: Phrase) -> str:
    is_salad = phrase.group == "vegetable" and phrase.name.head.key.endswith(("salad", "green"))
    return "salad" if is_salad else phrase.group


def reduce_toppings(course: list[Phrase]) -> None:
    """Limit the foods around the base of `course`: "yogurt with nuts", "nuts on yogurt"."""
    base = next((phrase for phrase in course[:2] if get_base(phrase) in MAX_TOPPING_G), None)
    if base is None or (base is not course[0] and not base.is_underneath):
        return
    limits = MAX_TOPPING_G[get_base(base)]
    is_in_cups = base.group == "hot drink" and not base.amount.is_exact
    cup_count = (base.amount.count or 1) if is_in_cups else 1
    for phrase in course:
        food = phrase.name.food
        if food and food.group in limits and phrase is not base and not phrase.amounts:
            phrase.portion_factor = min(1, cup_count * limits[food.group] / food.portions[0].grams)


def share_measures(phrases: list[Phrase]) -> None:
    """Give both foods of "a spoon each of jam and honey" the measure."""
    for previous, phrase in pairwise(phrases):
        is_shared = any(amount.unit and amount.is_per_piece for amount in previous.amounts[:1])
        is_listed = phrase.separator in ("AND", "COMMA") and previous.has_leading_amount
        if is_shared and is_listed and not phrase.amounts:
            phrase.amounts = previous.amounts[:1]
            phrase.has_leading_amount = phrase.separator == "COMMA"
