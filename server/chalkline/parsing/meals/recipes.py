"""Links a dish on a line of its own to the lines that list its ingredients."""

from collections.abc import Container
from itertools import takewhile

from chalkline.parsing.meals.dishes import (
    MIN_RECIPE_LENGTH,
    get_dish_type,
    is_composite,
    is_named_in,
)
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.totals import MAX_RECIPE_LENGTH


def link_recipes(phrases: list[Phrase], title_line_indexes: Container[int]) -> None:
    """Join each recipe's lines into one list. `title_line_indexes` end with a colon."""
    for index, title in enumerate(phrases):
        following = phrases[index + 1 : index + MAX_RECIPE_LENGTH]
        if title.separator != "STOP" or not following or following[0].separator != "STOP":
            continue
        ingredients = list(
            takewhile(
                lambda item: item.group != "dish" and item.line_index not in title_line_indexes,
                following,
            )
        )
        if title.line_index in title_line_indexes or is_recipe(title, ingredients):
            for phrase in ingredients:
                if phrase.separator == "STOP":
                    phrase.separator = "MADE_OF" if phrase is ingredients[0] else "COMMA"


def is_recipe(title: Phrase, phrases: list[Phrase]) -> bool:
    """Return whether `phrases` measure the ingredients of the dish that `title` names."""
    counted = [phrase for phrase in phrases if phrase.amounts]
    if title.amounts or not is_composite(title) or len(counted) < MIN_RECIPE_LENGTH:
        return False
    base_groups = get_dish_type(title).groups[:1]
    starts_with_base = any(phrase.group in base_groups for phrase in counted[:2])
    is_varied = sum(phrase.group in get_dish_type(title).groups for phrase in counted) > 1
    has_base = starts_with_base and (is_varied or base_groups != ("fruit",))
    return has_base or any(is_named_in(phrase, title) for phrase in counted)
