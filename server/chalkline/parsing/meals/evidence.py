"""Decides whether a line reports food, and which of its segments do."""

from chalkline.parsing.meals.segments import Segment
from chalkline.parsing.meals.vocabulary import AMBIGUOUS_NAMES, DISH_SHELLS

# Units that measure loads and bodies more often than food.
BODY_UNITS = frozenset(
    {"kg", "kgs", "kilo", "lb", "lbs", "pound", "inch", "plate", "row", "round", "side"}
)


def is_remark(segment: Segment) -> bool:
    """Return whether `segment` only mentions food: "craving pizza", "my glutes are toast"."""
    is_description = segment.has("COPULA") and not segment.has("MEAL", "NUTRIENT")
    return is_description or segment.has("REMARK", "IDIOM")


def is_heading(segment: Segment) -> bool:
    return segment.has("MEAL") and not segment.has("PLAIN", "REMARK")


def reports_food(segments: list[Segment], food_words: frozenset[str], *, is_listed: bool) -> bool:
    """Return whether a line is about a meal. `is_listed` says that it continues a list of foods."""
    is_eaten = any(segment.separator == "EATING" for segment in segments)
    if not segments or (not is_eaten and any(segment.has("SHOPPING") for segment in segments)):
        return False
    candidates = [segment for segment in segments if not is_remark(segment)]
    if any(map(states_intake, candidates)):
        return len(candidates) == len(segments) or any(other.has("FOOD") for other in candidates)
    starts_with_heading = is_heading(segments[0])
    has_cue = any(segment.has("MEAL") or has_verb(segment) for segment in candidates)
    if not (has_cue or is_listed) and is_mostly_unknown(segments, food_words):
        return False
    is_listed |= len({key for segment in candidates for key in segment.list_keys("FOOD")}) > 1
    return starts_with_heading or any(
        names_known_food(segment, has_cue=has_cue, is_listed=is_listed)
        or names_rare_food(segment, food_words, is_listed=is_listed)
        for segment in candidates
    )


def names_unknown_food(segment: Segment) -> bool:
    """Return whether `segment`, in a line that reports food, names one outside the vocabulary."""
    is_occasion = segment.separator == "ASIDE" or segment.tokens[-1].kind == "MEAL"
    words = segment.list_keys("UNKNOWN")
    ends_with_noun = bool(words) and not words[-1].endswith(("ed", "ly"))
    return ends_with_noun and not segment.has("PLAIN") and not is_occasion


def has_food_unit(segment: Segment) -> bool:
    return not BODY_UNITS.issuperset(segment.list_keys("UNIT"))


def is_mostly_unknown(segments: list[Segment], food_words: frozenset[str]) -> bool:
    others = [segment for segment in segments if not segment.has("FOOD")]
    unknown_count = sum(not food_words.issuperset(other.list_keys("UNKNOWN")) for other in others)
    return unknown_count > len(segments) - len(others)


def has_verb(segment: Segment) -> bool:
    return segment.separator in ("EATING", "HAVING")


def states_intake(segment: Segment) -> bool:
    return segment.has("NUTRIENT") and (segment.has("FOOD", "MEAL") or not segment.has("PLAIN"))


def names_known_food(segment: Segment, *, has_cue: bool, is_listed: bool) -> bool:
    food_keys = segment.list_keys("FOOD")
    if not food_keys:
        return False
    if segment.separator == "EATING":
        return True
    has_support = has_cue or has_food_unit(segment)
    if AMBIGUOUS_NAMES.issuperset(food_keys):
        is_counted = segment.tokens[0].kind == "NUMBER" and food_keys[0] in DISH_SHELLS
        return (has_support or is_listed or is_counted) and not segment.has("PLAIN", "UNKNOWN")
    is_bare_name = not segment.has("PLAIN") and len(segment.list_keys("UNKNOWN")) <= 2
    return has_support or (is_bare_name and (is_listed or segment.separator != "ASIDE"))


def names_rare_food(segment: Segment, food_words: frozenset[str], *, is_listed: bool) -> bool:
    if not names_unknown_food(segment):
        return False
    if segment.separator == "EATING" or is_listed:
        return True
    is_in_catalog = food_words.issuperset(segment.list_keys("UNKNOWN"))
    if has_food_unit(segment):
        return is_in_catalog or has_verb(segment) or segment.has("NUMBER")
    return is_in_catalog and has_verb(segment) and segment.tokens[0].kind in ("NUMBER", "FACTOR")
