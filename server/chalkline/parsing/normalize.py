"""The first stage: one spelling for symbols and numbers, whatever was typed or dictated."""

import re
import unicodedata

from chalkline.parsing.number_words import replace_number_words

CHECKED = "[x]"
CROSSED = "[missed]"

_SYMBOLS = str.maketrans(
    dict.fromkeys("×✕✖", "x")
    | dict.fromkeys("‘’`´′", "'")
    | dict.fromkeys("“”″", '"')
    | dict.fromkeys("‐‑‒–−", "-")
    | dict.fromkeys("✓✔✅☑", f" {CHECKED} ")
    | dict.fromkeys("✗✘❌❎", f" {CROSSED} ")
    | dict.fromkeys("☐⬜", " [ ] ")
    | dict.fromkeys("·●▪◦‣", "•")
    | dict.fromkeys("→➡⇒", " -> ")
    | {"—": " - ", "⁄": "/", "°": " degrees ", "\t": " ", "\r": "\n"}
    | {"⚖": " weight ", "💤": " sleep "}
)
_UNIT = (
    r" ?(?:kgs?|kilo\w*|lbs?|pounds?|k|km|mi|miles?|h|hrs?|hours?|cm|in|l|dl|ml|lit\w+|g|oz|%|st)"
    r"(?![a-wyz])"
)
_LONE = r"(?<![\d,.])"
_NOT_REPS = r"(?<!x)(?<!x )"
_PLATE_FRACTION = r"(5|25|75)(?!\d|,\d+(?:,|$))"

_REWRITES = [
    (re.compile(pattern, re.MULTILINE), replacement)
    for pattern, replacement in (
        (r"\[ ?(?:\[x\]|x) ?\]", CHECKED),
        (r"\*\*|__", ""),
        (r"(?<=\d )twice\b", "2 times"),
        (r"\ba couple (?:of )?(?=(?:more )?sets|singles|doubles|triples|hours|miles)", "2 "),
        (r"(\d(?: ?(?:kgs?|lbs?|k|s|reps|sets))?|\bbw) ?\* ?(?=\d)", r"\1x"),
        (r"\b(bw|bar|[a-z]{2,}s|bench|squat|lift|row|curl)x(?=\d)", r"\1 x"),
        (r"(?<![\w.])\.(?=\d)", "0."),
        # Thousands: "7,400 steps", but not the next load in "100x5,110x3" or "5,110 for 3".
        (rf"{_LONE}{_NOT_REPS}(?<!@)(\d{{1,2}}),(\d{{3}})(?![\d.]|,\d| ?x ?\d| for \d)", r"\1\2"),
        # Decimal commas: before a unit, where a load or RPE is expected, or in a typical load.
        (rf"{_LONE}{_NOT_REPS}(\d+),(\d\d?)(?={_UNIT})(?<![1346-9][05])(?<!20)", r"\1.\2"),
        (rf"{_LONE}(\d+),(\d|25|75)(?={_UNIT})", r"\1.\2"),
        (rf"{_LONE}{_NOT_REPS}(?<!\d )(\d+),{_PLATE_FRACTION}(?= ?x| \d| for )", r"\1.\2"),
        (rf"((?:@|\+|\bat|\brpe|\bwith) ?\d+),{_PLATE_FRACTION}(?! ?[x@] ?\d\d)", r"\1.\2"),
        (rf"{_LONE}(17|[2-9][27]|\d\d[27]),(5)(?!\d)", r"\1.\2"),
        (r" {2,}", " "),
        (r"^ | $", ""),
    )
]
# Case is the only difference between a tablespoon and a teaspoon, so this precedes lowercasing.
_TABLESPOON = re.compile(r"(?<=[\d½¼¾]) ?T\b(?![- ]?[Bb]ar)")
_ATTACHED_FRACTIONS = {"½": ".5", "¼": ".25", "¾": ".75"}
_ATTACHED_FRACTION = re.compile(r"(?<=\d) ?([½¼¾])")
# No quantity has ten digits, and a longer run would overflow integer fields.
_EXCESS_DIGITS = re.compile(r"(?<=\d{9})\d+")


def normalize_text(text: str) -> str:
    """Return `text` in lowercase, with digits for number words and points for decimal commas."""
    text = _TABLESPOON.sub(" tbsp", text.replace("\r\n", "\n"))
    text = _ATTACHED_FRACTION.sub(lambda match: _ATTACHED_FRACTIONS[match[1]], text)
    text = unicodedata.normalize("NFKC", text.translate(_SYMBOLS)).lower().translate(_SYMBOLS)
    text = re.sub(" +", " ", "".join(map(_replace_symbol, text)))
    text = replace_number_words(text)
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    return _EXCESS_DIGITS.sub("", text).strip()


def _replace_symbol(character: str) -> str:
    """Return a space for an emoji or control character, and an ASCII digit for any digit."""
    category = unicodedata.category(character)
    if category == "Nd":
        return str(unicodedata.digit(character))
    is_noise = category in ("So", "Sk", "Mn", "Me") or category[0] in "CZ"
    return " " if is_noise and character != "\n" else character
