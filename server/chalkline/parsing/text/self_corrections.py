"""Applies a corrected amount in place: "1/2 cup oats no wait 1/3 cup" becomes "1/3 cup oats"."""

import re

from chalkline.parsing.meals.vocabulary import UNITS
from chalkline.parsing.meals.words import build_food_key
from chalkline.parsing.text.numbers import find_numbers

VALUE = r"(?<![\d./:])(?P<value>\d+(?:[./:]\d+)?)"
AMOUNT = re.compile(rf"{VALUE}(?: ?(?P<unit>[a-z]+))?")
CORRECTION = re.compile(
    r"[ ,.(-]{1,5}(?:no wait|no actually|actually|i meant?|sorry|make that|correction)[ ,:]{1,2}"
    rf"(?:it was |make that )?(?P<amount>{AMOUNT.pattern})(?P<noun>(?: [a-z]+){{0,3}}?)"
    r"\)?(?=$|[,;.] | and | then | with | in |\.$)",
    re.MULTILINE,
)
LOOKBEHIND_LENGTH = 40


def apply_self_corrections(text: str) -> str:
    """Return `text` without the corrections that it applies. A corrected "95x4" is left as is."""
    for correction in reversed(list(CORRECTION.finditer(text))):
        if mistake := find_mistake(text, correction):
            end = mistake.end() if correction["unit"] else mistake.end("value")
            before, between = text[: mistake.start()], text[end : correction.start()]
            text = before + correction["amount"] + between + text[correction.end() :]
    return text


def find_mistake(text: str, correction: re.Match[str]) -> re.Match[str] | None:
    """Return the amount that `correction` replaces: one with its unit, or else the nearest."""
    end = correction.start()
    start = max(end - LOOKBEHIND_LENGTH, text.rfind("\n", 0, end) + 1)
    if correction["noun"].removeprefix(" of") not in text[start:end]:
        return None
    amounts = list(AMOUNT.finditer(text, start, end))
    if unit := correction["unit"]:
        return next((item for item in reversed(amounts) if are_alike(item["unit"], unit)), None)
    value = find_numbers(correction["value"])[0]
    return min(amounts, key=lambda item: abs(find_numbers(item["value"])[0] - value), default=None)


def are_alike(unit: str | None, other_unit: str) -> bool:
    keys = {build_food_key(unit or ""), build_food_key(other_unit)}
    return len(keys) == 1 or keys <= UNITS.keys()
