"""Turns a phrase into a command's item, with the amount that its wording implies."""

from dataclasses import replace

from chalkline.parsing.commands.meals import MAX_FOOD_NAME_LENGTH, FoodPhrase
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals.columns import MIN_UNLABELED_FIGURE
from chalkline.parsing.meals.grammar import Amount
from chalkline.parsing.meals.names import FLAVORED_GROUPS
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.vocabulary import UNITS, Unit
from chalkline.parsing.meals.words import is_plural

PLURAL_COUNT = 2
# The plural of a heavier piece, as in "we had burgers", says nothing about the count.
MAX_PLURAL_PIECE_G = 110


def build_food_phrase(phrase: Phrase) -> FoodPhrase:
    amount = infer_amount(phrase)
    return FoodPhrase.model_validate(
        {
            "name": phrase.name.text[:MAX_FOOD_NAME_LENGTH],
            "quantity": amount.count,
            "unit": amount.unit.name if amount.unit else "",
            "size": amount.size,
            "portion_factor": phrase.portion_factor,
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
    is_small = food.portions[0].grams <= MAX_PLURAL_PIECE_G and phrase.portion_factor == 1
    return replace(amount, count=PLURAL_COUNT) if is_served_singly and is_small else amount
