"""Drops a name that only introduces the next: "cheese, cheddar", "eggs - 2 large eggs"."""

from itertools import pairwise

from chalkline.parsing.meals.dishes import LISTING_SEPARATORS, get_dish_type
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.vocabulary import read_names

CATEGORY_NAMES = read_names("categories")


def drop_labels(phrases: list[Phrase]) -> list[Phrase]:
    kept = [phrase for phrase, following in pairwise(phrases) if not is_label(phrase, following)]
    return kept + phrases[-1:]


def is_label(phrase: Phrase, following: Phrase) -> bool:
    is_listing = following.separator in LISTING_SEPARATORS
    has_amount = phrase.amount.count and not is_listing
    if has_amount or phrase.figures or following.separator == "AND" or not phrase.group:
        return False
    if phrase.name.food is following.name.food:
        return True
    if phrase.group == "grain" and following.separator == "WITH" and not following.amounts:
        return "grain" in get_dish_type(following).groups  # "penne with bolognese"
    if phrase.group != following.group or phrase.is_measured:
        return False
    if is_listing:
        return heads_list(phrase, following)
    is_type = following.separator == "COMMA" and not following.has_leading_amount
    return is_type and phrase.group != "dish" and phrase.name.head.key in CATEGORY_NAMES


def heads_list(phrase: Phrase, first_item: Phrase) -> bool:
    """Detect "fruit bowl: apple, pear" and "pizza night: cheese pizza"."""
    key = phrase.name.head.key
    is_assortment = not {*CATEGORY_NAMES, "salad"}.isdisjoint(key.split())
    return is_assortment or first_item.name.head.key.endswith(f" {key}")
