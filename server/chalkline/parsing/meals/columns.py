"""Labels the bare numbers that end the items of a diary: "toast - 120", "toast (120)"."""

from statistics import median

from chalkline.parsing.meals.brackets import NAME_KINDS
from chalkline.parsing.meals.lexicon import Token, has_kind
from chalkline.parsing.meals.tokens import is_prose_word, parse_amount
from chalkline.parsing.meals.vocabulary import NUTRIENTS

# From this value, a bare number after a food is a weight or an energy, not a count.
MIN_UNLABELED_FIGURE = 25
MIN_COLUMN_LENGTH = 2
MAX_COUNT = 12
KCAL_LABEL = Token("NUTRIENT", "kcal", "kcal")
NAME_END_KINDS = (*NAME_KINDS, "PLAIN", "UNIT", "CLOSE", "MEAL", "TOTAL")
DETACHING_KINDS = ("COLON", "OPEN")


def label_number_column(lines: list[list[Token]], units: str) -> list[list[Token]]:
    """Return `lines` with their bare numbers labeled as calories, or removed as diet points."""
    rows = [(tokens, list_item_numbers(tokens)) for tokens in lines]
    cells = [
        (tokens, index)
        for tokens, indexes in rows
        if has_kind(tokens, "FOOD", "MEAL", "TOTAL")
        for index in indexes
    ]
    if not cells:
        return lines
    values = [parse_amount(tokens[index].text) for tokens, indexes in rows for index in indexes]
    if median(list(filter(None, values)) or [0]) < MIN_UNLABELED_FIGURE:
        return [remove_numbers(*row) for row in rows] if counts_points(cells) else lines
    labeled_count = sum(map(states_calories, lines))
    is_detached = all(
        not index or tokens[index - 1].kind in DETACHING_KINDS for tokens, index in cells
    )
    has_total = any(has_kind(tokens, "TOTAL") for tokens in lines)
    can_be_grams = units == "kg" and not (is_detached or has_total or labeled_count)
    if can_be_grams or sum(len(indexes) for _, indexes in rows) + labeled_count < MIN_COLUMN_LENGTH:
        return lines
    return [insert_labels(*row) for row in rows]


def counts_points(cells: list[tuple[list[Token], int]]) -> bool:
    """Return whether small numbers are no counts, since one is zero or follows an amount."""
    return len(cells) >= MIN_COLUMN_LENGTH and any(
        tokens[index].text == "0" or has_kind(tokens[max(0, index - 4) : index - 1], "UNIT")
        for tokens, index in cells
    )


def remove_numbers(tokens: list[Token], indexes: set[int]) -> list[Token]:
    return [token for index, token in enumerate(tokens) if index not in indexes]


def states_calories(tokens: list[Token]) -> bool:
    return any(token.kind == "NUTRIENT" and NUTRIENTS[token.key] == "kcal" for token in tokens)


def list_item_numbers(tokens: list[Token]) -> set[int]:
    """Return the indexes of the numbers that end an item of a line about food, or head it."""
    is_name = not any(map(is_prose_word, tokens)) and not has_kind(tokens, "SUBJECT", "COPULA")
    if not (is_name or has_kind(tokens, "FOOD", "MEAL", "TOTAL")):
        return set()
    kinds = [*(token.kind for token in tokens), "STOP"]
    indexes = {
        index
        for index in range(1, len(tokens))
        if kinds[index] == "NUMBER"
        and kinds[index - 1] in (*NAME_END_KINDS, *DETACHING_KINDS)
        and kinds[index + 1] in ("CLOSE", "COMMA", "STOP", "AND")
        and kinds[index - 2 : index] != ["NUTRIENT", "COLON"]
        and not is_count(tokens[index], tokens[index + 1 : index + 4])
    }
    is_heading = (
        kinds[:2] in (["NUMBER", "COLON"], ["NUMBER", "STOP"])
        and parse_amount(tokens[0].text) > MAX_COUNT
    )
    return {0} if is_heading and not indexes else indexes


def is_count(number: Token, following: list[Token]) -> bool:
    """Return whether `number` is a fraction, or the count of "eggs (2) - 140"."""
    has_later_number = has_kind(following[:1], "CLOSE") and has_kind(following, "NUMBER")
    is_same_item = has_later_number and not has_kind(following, "COMMA", "STOP", "AND")
    return "/" in number.text or (is_same_item and parse_amount(number.text) <= MAX_COUNT)


def insert_labels(tokens: list[Token], indexes: set[int]) -> list[Token]:
    return [
        item
        for index, token in enumerate(tokens)
        for item in ([token, KCAL_LABEL] if index in indexes else [token])
    ]
