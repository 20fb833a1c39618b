"""Reads the foods of one line together, so that a dish and its ingredients count once."""

from itertools import pairwise

from chalkline.parsing.meals.grammar import Amount
from chalkline.parsing.meals.names import split_food_names
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.tokens import Token, tokenize_line
from chalkline.parsing.meals.vocabulary import CATEGORY_NAMES, DISH_INGREDIENTS, DISH_SHELLS, UNITS
from chalkline.parsing.meals.words import is_plural

FILLING_GROUPS = ("meat", "fish", "egg", "cheese", "vegetable", "legume", "nut", "seasoning")


def combine_phrases(phrases: list[Phrase]) -> list[Phrase]:
    read_shells(phrases)
    courses: list[list[Phrase]] = []
    for phrase in join_fillings(drop_labels(phrases)):
        if courses and is_addition(courses[-1], phrase):
            courses[-1].append(phrase)
        else:
            courses.append([phrase])
    return [phrase for main, *additions in courses for phrase in combine_course(main, additions)]


def read_shells(phrases: list[Phrase]) -> None:
    """Read the "wrap" of "120g chicken, 30g cheese, wrap" as a tortilla, not as a filled wrap."""
    if not any(phrase.group in FILLING_GROUPS and phrase.amount.unit for phrase in phrases):
        return
    for phrase in phrases:
        shell = DISH_SHELLS.get(phrase.name.head.key)
        if shell and sum(token.kind == "FOOD" for token in phrase.name.tokens) == 1:
            [phrase.name] = split_food_names(tokenize_line(shell))


def is_recipe(title: Phrase, phrases: list[Phrase]) -> bool:
    """Return whether `phrases` measure the ingredients of the dish that `title` names."""
    groups = list_ingredient_groups(title)
    ingredients = [phrase for phrase in phrases if phrase.group in groups and is_measured(phrase)]
    if not ingredients or title.amounts or title.figures:
        return False
    return len(ingredients) > 1 or (len(groups) == 1 and ingredients[0] is phrases[0])


def list_ingredient_groups(dish: Phrase) -> tuple[str, ...]:
    return DISH_INGREDIENTS.get(dish.name.food.keys[0].split()[-1], ()) if dish.name.food else ()


def is_addition(course: list[Phrase], phrase: Phrase) -> bool:
    """Return whether `phrase` starts or continues the "with" list of `course`."""
    if phrase.group in ("dish", "hot drink"):
        return False
    return phrase.separator in ("WITH", "COLON") or (
        len(course) > 1 and phrase.separator in ("AND", "COMMA")
    )


def combine_course(main: Phrase, additions: list[Phrase]) -> list[Phrase]:
    base_group, *other_groups = list_ingredient_groups(main) or [None]
    included = [
        phrase
        for phrase in additions
        if phrase.group in (base_group, *other_groups) or is_named_in(phrase, main)
    ]
    has_base = any(phrase.group == base_group for phrase in included)
    has_only_base = all(phrase.group == base_group for phrase in additions)
    names_filling = base_group == "bread" and (" " in main.name.text or has_only_base)
    is_spelled_out = (has_base and any(map(is_measured, included))) or is_itemized(main, additions)
    if is_spelled_out and not (main.figures or names_filling):
        return additions  # "omelette with 3 eggs and 30g cheese"
    for phrase in additions:
        if main.group == "hot drink" and phrase.group == "milk" and not phrase.amounts:
            phrase.amounts = [Amount(1, UNITS["splash"])]
    return [main, *(phrase for phrase in additions if phrase.figures or phrase not in included)]


def is_named_in(phrase: Phrase, dish: Phrase) -> bool:
    """Return whether `phrase` repeats the filling of `dish`: "tuna salad with tinned tuna"."""
    filling_words = [word for token in dish.name.tokens for word in token.key.split()][:-1]
    is_repeated = phrase.name.head.key.split()[-1] in filling_words
    return dish.group == "dish" and is_repeated and not phrase.amounts


def is_itemized(main: Phrase, additions: list[Phrase]) -> bool:
    """Return whether `additions` spell out a dish: "chili: 200g beef, 1 can of beans"."""
    if len(additions) < 2 or additions[0].separator != "COLON":
        return False
    if main.group in ("dish", "drink"):
        return sum(map(is_measured, additions)) > 1
    return main.group == additions[0].group == "meat" and not main.amounts  # "pot roast: beef, ..."


def is_measured(phrase: Phrase) -> bool:
    return bool(phrase.amount.unit) or phrase.amount.count not in (None, 1)


def drop_labels(phrases: list[Phrase]) -> list[Phrase]:
    """Drop a name that only introduces the next: "cheese, cheddar", "eggs - 2 large eggs"."""
    kept = [phrase for phrase, following in pairwise(phrases) if not is_label(phrase, following)]
    return kept + phrases[-1:]


def is_label(phrase: Phrase, following: Phrase) -> bool:
    if phrase.amount.count or phrase.figures or following.separator == "AND" or not phrase.group:
        return False
    is_category = phrase.name.head.key in CATEGORY_NAMES and phrase.group == following.group
    return is_category or phrase.name.food is following.name.food


def join_fillings(phrases: list[Phrase]) -> list[Phrase]:
    """Make one phrase of "turkey and swiss sandwich" and "ham, onion and olive pizza"."""
    joined: list[Phrase] = []
    for phrase in phrases:
        if joined and is_filling(joined[-1], phrase):
            prepend_filling(joined.pop(), phrase)
            while joined and is_listed_topping(joined[-1], phrase):
                prepend_filling(joined.pop(), phrase)
        joined.append(phrase)
    return joined


def prepend_filling(filling: Phrase, dish: Phrase) -> None:
    dish.name.tokens[:0] = [*filling.name.tokens, Token("AND", "and", "and")]
    dish.amounts += filling.amounts
    dish.separator = filling.separator


def is_listed_topping(phrase: Phrase, dish: Phrase) -> bool:
    """Return whether `phrase`, which precedes a comma, has no amount that only it can have."""
    dish_units = {portion.unit for portion in dish.name.food.portions} if dish.name.food else set()
    has_own_amount = any(
        not item.unit or item.unit.name not in dish_units for item in phrase.amounts
    )
    is_listed = dish.separator == "COMMA" and not dish.amounts
    return is_listed and can_fill_dish(phrase) and not has_own_amount


def is_filling(phrase: Phrase, dish: Phrase) -> bool:
    has_first_filling = " " in dish.name.text and dish.name.tokens[0].kind == "FOOD"
    return (
        dish.separator == "AND"
        and dish.group == "dish"
        and has_first_filling
        and not dish.has_leading_amount
        and can_fill_dish(phrase)
    )


def can_fill_dish(phrase: Phrase) -> bool:
    return (
        phrase.separator != "WITH"
        and phrase.group in FILLING_GROUPS
        and not (phrase.figures or is_plural(phrase.name.text))
        and not any(amount.unit and amount.unit.is_exact for amount in phrase.amounts)
    )
