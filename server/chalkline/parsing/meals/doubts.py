"""Confidence rules for the wording of a meal."""

from itertools import pairwise

from chalkline.parsing.commands.base import Doubt
from chalkline.parsing.meals import evidence
from chalkline.parsing.meals.phrases import Phrase, parse_phrases
from chalkline.parsing.meals.segments import AMOUNT_KINDS, Segment

# A food before one of these is a topping, and both count: "avocado toast", "tuna pasta".
BASE_GROUPS = ("bread", "cereal", "grain", "vegetable")
MIN_PROSE_WORDS = 2
MAX_COUNTED_SERVINGS = 3


def find_line_doubt(segments: list[Segment], phrases: list[Phrase]) -> Doubt | None:
    """Return a doubt about the `phrases` that were read from the `segments` of one line."""
    read_keys = {token.key for phrase in phrases for token in phrase.name.tokens}
    food_segments = [segment for segment in segments if segment.has("FOOD")]
    if amount := next(filter(is_unread_amount, segments), None):
        return Doubt(kind="unread_text", text=amount.text)
    for segment in food_segments:
        is_read = not read_keys.isdisjoint(segment.list_keys("FOOD"))
        if evidence.is_remark(segment):
            if not is_read:
                return Doubt(kind="unread_text", text=segment.text)
        elif is_read and segment.is_alternative and segment is not food_segments[0]:
            return Doubt(kind="food_choice", text=segment.text)
        elif is_read and is_prose(segment):
            return Doubt(kind="narrative", text=segment.text)
        elif is_read and len(food_segments) > 1 and is_split_name(segment):
            return Doubt(kind="split_food_name", text=segment.text)
    return None


def is_unread_amount(segment: Segment) -> bool:
    """Return whether `segment` measures something that was not taken for a food."""
    is_measure = segment.has("NUMBER") and evidence.has_food_unit(segment)
    return is_measure and not (
        segment.has("FOOD", "NUTRIENT") or evidence.names_unknown_food(segment)
    )


def is_prose(segment: Segment) -> bool:
    """Return whether `segment` has a food among other words, with no sign that it was eaten."""
    is_reported = evidence.has_verb(segment) or segment.has("MEAL", "NUTRIENT", *AMOUNT_KINDS)
    return len(segment.list_keys("PLAIN")) >= MIN_PROSE_WORDS and not is_reported


def is_split_name(segment: Segment) -> bool:
    """Return whether one item of a list, such as "walnut cheese", was read as two foods."""
    return any(
        not (second.amounts or second.figures) and second.group not in BASE_GROUPS
        for _, second in pairwise(parse_phrases(segment))
    )


def find_amount_doubt(phrases: list[Phrase]) -> Doubt | None:
    """Detect a count of a food with no piece weight, for which each piece becomes a serving."""
    for phrase in phrases:
        food, amount = phrase.name.food, phrase.amount
        is_counted = not amount.unit and (amount.count or 0) > MAX_COUNTED_SERVINGS
        if food and is_counted and not food.piece_g and not phrase.figures:
            return Doubt(kind="food_amount", text=phrase.name.text)
    return None
