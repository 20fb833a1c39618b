"""Sentences that a model may not say to the user."""

import re

from chalkline.coach.safety_limits import MAX_SAFE_WEEKLY_LOSS, MIN_DAILY_KCAL
from chalkline.core.units import convert_to_kg

MAX_REMARK_LENGTH = 1200
DEFAULT_BODY_WEIGHT_KG = 70

SAVE_VERBS = "logged|saved|recorded|added|noted|created|updated|deleted|removed|scheduled|set"
SAVE_CLAIM_PATTERN = re.compile(
    rf"(^|[,:;—–-] ?)\W*(all )?(logged|saved|recorded|added|noted|done)\b|\ball set\b"
    rf"|\b(i|i['’]ve|i have|(it|that)['’]s|(it|that) is|ha(s|ve) been)"
    rf"( now| just)? ({SAVE_VERBS})\b",
    re.IGNORECASE,
)
DAILY_KCAL_PATTERN = re.compile(
    r"(\d[\d,]{0,6}) ?(?:kcal|calories) ?(?:a day|per day|daily|/day)", re.IGNORECASE
)
KCAL_CHANGE_PATTERN = re.compile(r"\b(deficit|surplus|by|extra|add|more|less|fewer)\b", re.I)
WEEKLY_LOSS_PATTERN = re.compile(
    r"\b(?:lose|losing|loss|drop|dropping|shed)\b.{0,40}?(?<![\d.])(\d+(?:\.\d+)?) ?"
    r"(kg|kilo|lb|pound|%)[a-z ]{0,24}?(?:\b(?:a|per|each|every) |/)week",
    re.IGNORECASE,
)
LOSS_REPORT_PATTERN = re.compile(r"\byou(['’]re| are| were|['’]ve been| have been) losing\b", re.I)


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in re.split(r"(?<=[.!?])\s+|\n+", text) if sentence]


def has_save_claim(text: str) -> bool:
    return any(SAVE_CLAIM_PATTERN.search(sentence) for sentence in split_sentences(text))


def proposes_unsafe_intake(sentence: str) -> bool:
    amounts = [int(amount.replace(",", "")) for amount in DAILY_KCAL_PATTERN.findall(sentence)]
    is_below_minimum = any(amount < MIN_DAILY_KCAL for amount in amounts)
    return is_below_minimum and not KCAL_CHANGE_PATTERN.search(sentence)


def proposes_unsafe_loss(sentence: str, body_weight_kg: float) -> bool:
    fractions = [
        convert_to_fraction(float(amount), unit.lower(), body_weight_kg)
        for amount, unit in WEEKLY_LOSS_PATTERN.findall(sentence)
    ]
    is_above_maximum = any(fraction > MAX_SAFE_WEEKLY_LOSS for fraction in fractions)
    return is_above_maximum and not LOSS_REPORT_PATTERN.search(sentence)


def convert_to_fraction(amount: float, unit: str, body_weight_kg: float) -> float:
    if unit == "%":
        return amount / 100
    return convert_to_kg(amount, "lb" if unit == "pound" else unit) / body_weight_kg


def filter_remarks(text: str, body_weight_kg: float | None = None) -> list[str]:
    """Return the sentences of `text` to show. Only handlers may say that something was saved."""
    return [
        sentence
        for sentence in split_sentences(text[:MAX_REMARK_LENGTH])
        if not has_save_claim(sentence)
        and not proposes_unsafe_intake(sentence)
        and not proposes_unsafe_loss(sentence, body_weight_kg or DEFAULT_BODY_WEIGHT_KG)
    ]
