"""Turns a phrase into a command's item, with the amount that its wording implies."""

from dataclasses import replace

from chalkline.parsing.commands.meals import MAX_FOOD_NAME_LENGTH, FoodPhrase
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals.grammar import Amount
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.vocabulary import BRITISH_MEANINGS, FLAVORED_GROUPS, UNITS, Unit
from chalkline.parsing.meals.words import is_plural

# From this value, a bare number after a food is a weight or an energy, not a count.
MIN_UNLABELED_FIGURE = 25
PLURAL_COUNT = 2
PACKAGE_UNITS = ("bag", "pack", "handful", "oz")


def build_food_phrase(phrase: Phrase, context: ParseContext) -> FoodPhrase:
    amount = infer_amount(phrase)
    return FoodPhrase.model_validate(
        {
            "name": localize_name(phrase, context)[:MAX_FOOD_NAME_LENGTH],
            "quantity": amount.count,
            "unit": amount.unit.name if amount.unit else "",
            "size": amount.size,
            "stated": phrase.figures or None,
            "shared_count": phrase.shared_count if phrase.figures else 0,
        }
    )


def label_trailing_number(phrase: Phrase, context: ParseContext) -> Phrase:
    """Read "rice 150" as grams for metric users, and "burrito 650" as calories."""
    trailing_amounts = phrase.amounts[phrase.has_leading_amount :]
    if not trailing_amounts or trailing_amounts[-1].unit:
        return phrase
    *amounts, last = phrase.amounts
    if not last.count or last.count < MIN_UNLABELED_FIGURE:
        return phrase
    is_weighed = context.units == "kg" and not amounts and phrase.group not in FLAVORED_GROUPS
    if is_weighed or "kcal" in phrase.figures:
        return replace(phrase, amounts=[*amounts, Amount(last.count, UNITS["g"])])
    return replace(phrase, amounts=amounts, figures={**phrase.figures, "kcal": last.count})


def infer_amount(phrase: Phrase) -> Amount:
    amount, food = phrase.amount, phrase.name.food
    if amount.unit or not food:
        return amount
    first_word = phrase.name.tokens[0].key.split()[0]
    if amount.count and any(portion.unit == first_word for portion in food.portions[1:]):
        return replace(amount, unit=Unit(first_word, "piece", 1))  # "a 3 egg omelette"
    if not is_plural(phrase.name.head.text) or "'" in phrase.name.head.text:
        return amount
    if amount.count is not None:
        # "a large fries" and "half the noodles" count servings.
        return replace(amount, unit=UNITS["serving"]) if amount.count <= 1 else amount
    is_served_singly = food.portions[0].grams == food.piece_g and not is_plural(food.names[0])
    is_topping = phrase.separator == "WITH" and food.group in ("fruit", "vegetable")
    return replace(amount, count=PLURAL_COUNT) if is_served_singly and not is_topping else amount


def localize_name(phrase: Phrase, context: ParseContext) -> str:
    name, unit = phrase.name, phrase.amount.unit
    food_keys = [token.key for token in name.tokens if token.kind == "FOOD"]
    meaning = BRITISH_MEANINGS.get(" ".join(food_keys))
    if context.units != "kg" or not meaning or (unit and unit.name in PACKAGE_UNITS):
        return name.text
    return meaning
