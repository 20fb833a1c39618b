"""Applies a correction to the items of a meal."""

from dataclasses import replace

from chalkline.accounts.models import User
from chalkline.coach.errors import MealCorrectionError
from chalkline.coach.formatting import quote_text
from chalkline.coach.meals.assembly import resolve_items
from chalkline.logbook.payloads import MealItemData
from chalkline.parsing.commands.meals import CorrectMeal, FoodPhrase
from chalkline.parsing.meals.words import split_words


def find_item_index(items: list[MealItemData], name: str) -> int | None:
    """Return the index of the last item whose name has the head noun of `name`."""
    head = set(split_words(name)[-1:])
    indexes = [index for index, item in enumerate(items) if head & set(split_words(item.name))]
    return indexes[-1] if indexes else None


def complete_phrase(phrase: FoodPhrase, items: list[MealItemData]) -> FoodPhrase:
    """Fill in what a correction leaves out: the food of "200g", or the amount of "oat milk"."""
    if not phrase.name and items:
        item = next((item for item in reversed(items) if item.unit == phrase.unit), items[-1])
        return phrase.model_copy(update={"name": item.phrase or item.name})
    index = find_item_index(items, phrase.name)
    if index is None or phrase.quantity:
        return phrase
    return phrase.model_copy(update={"quantity": items[index].quantity, "unit": items[index].unit})


def correct_items(
    user: User, previous_items: list[MealItemData], command: CorrectMeal
) -> list[MealItemData]:
    items = list(previous_items)
    for item in resolve_items(user, [complete_phrase(phrase, items) for phrase in command.items]):
        index = find_item_index(previous_items, item.phrase)
        if index is None and len(previous_items) == len(command.items) == 1:
            index = 0  # "actually it was a pear"
        if index is None:
            items.append(item)
        else:
            items[index] = mark_as_corrected(item, previous_items[index])
    for name in command.removed_names:
        index = find_item_index(previous_items, name)
        if index is None:
            raise MealCorrectionError(f"Your last meal has no {quote_text(name)}.")
        items = [item for item in items if item is not previous_items[index]]
    return items


def mark_as_corrected(item: MealItemData, previous: MealItemData) -> MealItemData:
    """If `item` only narrows `previous`, as "oat milk" does "milk", make it that phrase's food."""
    previous_words = set(split_words(previous.phrase))
    is_narrower = bool(previous_words) and previous_words < set(split_words(item.phrase))
    return replace(item, phrase=previous.phrase, corrected=True) if is_narrower else item
