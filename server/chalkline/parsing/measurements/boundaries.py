"""Patterns for the text on either side of a measurement's number."""

import re

# Not within a longer number, a fraction or a price. A name needs no space after it: "bw77.3".
NUMBER_START = r"(?:(?<![\w/$£€])|(?<=[a-z]{2})(?<!\d..))(?<!\d[.:])"
# After a number, this makes it a count of something else: "80 crunches", but not "80 oops".
PLURAL_NOUN = (
    r"(?!(?:this|was|yes|thanks|cheers|plus|its|thats|lets|seems|feels|says|yikes|(?:wh)?oops)\b)"
    r"[a-z]{2,}s\b"
)
COUNTED_NOUN = re.compile(f" {PLURAL_NOUN}")
