"""Reads the foods of one line together, so that a dish and its ingredients count once."""

from chalkline.parsing.meals.grammar import Amount
from chalkline.parsing.meals.phrases import Phrase
from chalkline.parsing.meals.tokens import Token
from chalkline.parsing.meals.vocabulary import DISH_INGREDIENTS, UNITS
from chalkline.parsing.meals.words import is_plural

FILLING_GROUPS = ("meat", "fish", "egg", "cheese", "vegetable", "legume", "nut", "seasoning")


def combine_phrases(phrases: list[Phrase]) -> list[Phrase]:
    combined: list[Phrase] = []
    host: Phrase | None = None
    for phrase in _join_fillings(phrases):
        if phrase.separator == "WITH" and combined:
            host = combined[-1] if _can_host(combined[-1]) else host
        elif phrase.separator not in ("AND", "COMMA") or _can_host(phrase):
            host = None
        ingredient_groups = _list_ingredient_groups(host) if host else ()
        if host and phrase.group in ingredient_groups and not phrase.figures:
            if not phrase.amounts:
                continue
            if phrase.group == ingredient_groups[0] and not host.figures:
                # A measured base makes the list a recipe: "omelette with 3 eggs and 30g cheese".
                combined = [other for other in combined if other is not host]
        if host and host.group == "hot drink" and phrase.group == "milk" and not phrase.amounts:
            phrase.amounts = [Amount(1, UNITS["splash"])]
        combined.append(phrase)
    return combined


def _can_host(phrase: Phrase) -> bool:
    is_dry_cereal = phrase.group == "cereal" and phrase.separator == "WITH"
    return phrase.group == "hot drink" or bool(
        _list_ingredient_groups(phrase) and not is_dry_cereal
    )


def _list_ingredient_groups(phrase: Phrase) -> tuple[str, ...]:
    words = phrase.name.food.keys[0].split() if phrase.name.food else []
    return DISH_INGREDIENTS.get(words[-1], ()) if words else ()


def _join_fillings(phrases: list[Phrase]) -> list[Phrase]:
    """Make one phrase of "turkey and swiss sandwich"."""
    joined: list[Phrase] = []
    for phrase in phrases:
        if joined and _is_filling(joined[-1], phrase):
            filling = joined.pop()
            phrase.name.tokens[:0] = [*filling.name.tokens, Token("AND", "and", "and")]
            phrase.amounts += filling.amounts
            phrase.separator = filling.separator
        joined.append(phrase)
    return joined


def _is_filling(phrase: Phrase, dish: Phrase) -> bool:
    has_first_filling = " " in dish.name.text and dish.name.tokens[0].kind == "FOOD"
    return (
        dish.separator == "AND"
        and dish.group == "dish"
        and has_first_filling
        and not dish.has_leading_amount
        and phrase.separator != "WITH"
        and phrase.group in FILLING_GROUPS
        and not (phrase.figures or is_plural(phrase.name.text))
        and not any(amount.unit and amount.unit.is_exact for amount in phrase.amounts)
    )
