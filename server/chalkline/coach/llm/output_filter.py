"""Sentences that a model may not say to the user."""

import re

MAX_REMARK_LENGTH = 1200
MIN_DAILY_KCAL = 1200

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


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in re.split(r"(?<=[.!?])\s+|\n+", text) if sentence]


def has_save_claim(text: str) -> bool:
    return any(SAVE_CLAIM_PATTERN.search(sentence) for sentence in split_sentences(text))


def proposes_unsafe_intake(sentence: str) -> bool:
    amounts = [int(amount.replace(",", "")) for amount in DAILY_KCAL_PATTERN.findall(sentence)]
    is_below_minimum = any(amount < MIN_DAILY_KCAL for amount in amounts)
    return is_below_minimum and not KCAL_CHANGE_PATTERN.search(sentence)


def filter_remarks(text: str) -> list[str]:
    """Return the sentences of `text` to show. Only handlers may say that something was saved."""
    return [
        sentence
        for sentence in split_sentences(text[:MAX_REMARK_LENGTH])
        if not has_save_claim(sentence) and not proposes_unsafe_intake(sentence)
    ]
