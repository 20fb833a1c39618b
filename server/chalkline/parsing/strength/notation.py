import re

_SET_NOTATION = re.compile(
    r"(?:\d ?(?:kgs?|lbs?|k|s|#)?|\bbw|\bbar) ?(?:x|by) ?(?:bw|\d+(?![\d.]| ?(?:g|ml|oz|m|km)\b))"
    r"|\d (?:\w+ )?(?:sets?|reps?|singles|doubles|triples)\b|\d(?:sets|reps)\b|\b(?:sets"
    r"|reps) ?[:=]"
    r"|\d ?(?:kgs?|lbs?|k|s|kilos|pounds|plates?)? for (?:\d+(?![\d:]| ?(?:min|h|day|week))"
    r"|an? (?:\w+ )?(?:single|double|triple))"
    r"|(?:\d ?(?:kgs?|lbs?)|[\d.]\d) \d\d?(?:[,/]\d\d?)+\b|\d ?@ ?\d+(?![\d:]| ?[ap]m)"
)


def has_set_notation(text: str) -> bool:
    """Return whether `text` has figures that can only be sets, such as "3x5" or "8 reps"."""
    return _SET_NOTATION.search(text) is not None
