"""Wording that the plan parsers share."""

import re

PLAN_NOUN = r"(?:(?:workout|training) )?(?:plan|routine|template|program(?:me)?)"
WORKOUT_NOUN = rf"(?:{PLAN_NOUN}|work ?out|session|training|circuit)"

LEADING_COURTESIES = re.compile(
    r"^(?:(?:hey|hi|ok(?:ay)?|coach|please|pls|now|(?:can|could|would|will) (?:you|u))\b[ ,!]*)+"
)
TRAILING_COURTESIES = re.compile(r",? (?:please|pls|thanks|thank you|now|for me)$")


def remove_courtesies(text: str) -> str:
    return TRAILING_COURTESIES.sub("", LEADING_COURTESIES.sub("", text).rstrip(" .!"))


def format_title(text: str) -> str:
    """Restore the capitals that normalization removed: "upper a" becomes "Upper A"."""
    return re.sub(r"^\w|(?<= )[a-z]$", lambda match: match[0].upper(), text.strip(" \"'"))
