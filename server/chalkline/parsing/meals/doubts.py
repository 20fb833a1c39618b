"""Confidence rules for the wording of a meal."""

from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.meals.narrative import is_narration
from chalkline.parsing.meals.sections import Section
from chalkline.parsing.meals.segments import Segment

MAX_COUNTED_SERVINGS = 3


def find_segment_doubt(segment: Segment, section: Section) -> Doubt | None:
    """Return a doubt about the food in `segment`, which is about to join `section`."""
    if segment.separator_key == "or" and section.phrases:
        return Doubt(kind="food_choice", text=segment.text)
    if segment.has("FOOD") and is_narration(segment) and not (section.phrases or section.meal_type):
        return Doubt(kind="narrative", text=segment.text)
    return None


def find_meal_doubt(meal: Section) -> Doubt | None:
    # Stated calories hold however the foods were read.
    return None if meal.stated_kcal is not None else meal.doubt or find_amount_doubt(meal)


def find_amount_doubt(meal: Section) -> Doubt | None:
    """Detect a count of a food with no piece weight, for which each piece becomes a serving."""
    for phrase in meal.phrases:
        food, amount = phrase.name.food, phrase.amount
        is_counted = not amount.unit and (amount.count or 0) > MAX_COUNTED_SERVINGS
        if food and is_counted and not food.piece_g and not phrase.figures:
            return Doubt(kind="food_amount", text=phrase.name.text)
    return None
