"""A reply as a voice should read it."""

import re

from chalkline.coach.cards.confirmation import is_open_confirmation
from chalkline.coach.formatting import remove_emphasis
from chalkline.coach.models import Message

PENDING_TEXT = "I’m working on that. You’ll find my answer in Chalkline."
CONFIRMATION_PROMPT = "Check it in Chalkline to save it."
# Each unit's singular and plural.
SPOKEN_UNITS = {
    "kg": ("kilo", "kilos"),
    "lb": ("pound", "pounds"),
    "g": ("gram", "grams"),
    "kcal": ("calorie", "calories"),
    "km": ("kilometre", "kilometres"),
    "mi": ("mile", "miles"),
    "m": ("metre", "metres"),
    "cm": ("centimetre", "centimetres"),
    "h": ("hour", "hours"),
    "min": ("minute", "minutes"),
    "s": ("second", "seconds"),
}
SPOKEN_SYMBOLS = {"1RM": "one rep max", "×": " by ", "·": ",", "“": "", "”": ""}
QUANTITY_PATTERN = re.compile(rf"(\d[\d.,]*) ({'|'.join(SPOKEN_UNITS)})\b")


def build_spoken_text(reply: Message) -> str:
    if reply.status == "pending":
        return PENDING_TEXT
    reasons = [card["reason"] for card in reply.cards if is_open_confirmation(card)]
    sentences = [reply.text, *reasons, CONFIRMATION_PROMPT if reasons else "", reply.closing_text]
    return convert_to_speech(" ".join(sentences))


def convert_to_speech(text: str) -> str:
    speech = QUANTITY_PATTERN.sub(expand_unit, remove_emphasis(text))
    for symbol, words in SPOKEN_SYMBOLS.items():
        speech = speech.replace(symbol, words)
    return " ".join(speech.split())


def expand_unit(match: re.Match[str]) -> str:
    singular, plural = SPOKEN_UNITS[match[2]]
    return f"{match[1]} {singular if match[1] == '1' else plural}"
