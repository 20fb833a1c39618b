"""Earlier values and changes beside the current one: "from 84 to 82", "84 -> 82", "82 (-2)"."""

import math
import re

from chalkline.parsing.text.numbers import NUMBER
from chalkline.parsing.text.spans import Span

UNIT = r"(?: ?(?:st(?:one)? ?[\d.]* ?)?(?:kgs?|lbs?|pounds|kilos|cm|in|inches|bpm|%|\")?)"
ARROW = re.compile(
    rf"(?:from )?(?<![\d.:/])(?P<earlier>{NUMBER}){UNIT} ?(?:[-=]*>|(?:down |up )?to) ?"
    rf"(?=(?P<later>{NUMBER}))"
)
PAIR_WITH_CHANGE = re.compile(
    rf"(?<![\d.:/])(?=\d\d)(?P<earlier>{NUMBER}){UNIT} ?/ ?"
    rf"(?=(?P<later>{NUMBER}){UNIT} \((?:(?:[-+]|down|up) ?(?P<change>{NUMBER})|no change|same))"
)
SIGN_OR_INDEX = re.compile(r"(?:(?:^|[ (:])[+-]|\+ |(?<!this )(?<!the )\b(?:day|week|wk) ?#?|#)$")
MAX_RELATIVE_CHANGE = 0.6


def blank_earlier_values(text: str) -> str:
    """Return `text` with spaces in place of superseded values, so that offsets into it hold."""
    return PAIR_WITH_CHANGE.sub(blank_pair, ARROW.sub(blank_arrow, text))


def blank_arrow(match: re.Match[str]) -> str:
    earlier, later = float(match["earlier"]), float(match["later"])
    is_same_quantity = math.isclose(earlier, later, rel_tol=MAX_RELATIVE_CHANGE)
    return "to ".rjust(len(match[0]))[-len(match[0]) :] if is_same_quantity else match[0]


def blank_pair(match: re.Match[str]) -> str:
    """Keep the 82 of "84/82 (-2)", where the stated change shows which value is the later."""
    change = abs(float(match["earlier"]) - float(match["later"]))
    is_stated = math.isclose(change, float(match["change"] or 0), abs_tol=0.11)
    return " " * len(match[0]) if is_stated else match[0]


def is_signed_or_index(text: str, number: Span) -> bool:
    """Detect the numbers of "-1.5" and "day 45", which are no measurements."""
    return SIGN_OR_INDEX.search(text, max(0, number.start - 6), number.start) is not None
