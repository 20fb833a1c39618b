"""Why the coach asks about a meal once its foods have been looked up."""

from chalkline.catalog.matching import read_food_name
from chalkline.coach.formatting import quote_text
from chalkline.coach.notes.descriptions import describe_unknown_foods
from chalkline.logbook.payloads import EntryData, MealItemData
from chalkline.parsing.commands.meals import LogMeal
from chalkline.parsing.text.english import is_english_word

MAX_ESTIMATED_ITEM_KCAL = 2500


def describe_food_doubt(command: LogMeal, draft: EntryData) -> str | None:
    if sentences := describe_unknown_foods([draft]):
        return " ".join(sentences)
    measured_names = {phrase.name for phrase in command.items if phrase.unit}
    for item in draft.meal.items if draft.meal else []:
        if is_product_guess(item) and item.phrase not in measured_names:
            return f"I used a packaged product’s label for {quote_text(item.name)}."
        if item.estimated and (item.kcal or 0) > MAX_ESTIMATED_ITEM_KCAL:
            return f"That’s a lot of {quote_text(item.name)}. Did I read the amount correctly?"
    return None


def is_product_guess(item: MealItemData) -> bool:
    """Return whether only a product's name matches `item`, as one does for most English words."""
    is_product = item.estimated and (item.food_id or "").startswith("product-")
    is_english = all(map(is_english_word, item.phrase.split()))
    return is_product and is_english and read_food_name(item.phrase).food is None
