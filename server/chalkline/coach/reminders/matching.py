"""Finds the reminders that a phrase such as "cardio" or "7am" refers to."""

import re

from chalkline.coach.context import CommandContext
from chalkline.coach.reminders.wording import describe_schedule
from chalkline.parsing.questions.lexicon import build_stem_key
from chalkline.reminders.models import Reminder

MIN_PREFIX_LENGTH = 3
IGNORED_WORDS = frozenset({"a", "about", "at", "do", "for", "in", "my", "on", "the", "to", "your"})
DAY_PART_NAMES = ("morning", "morning", "afternoon", "evening night")


def find_reminders(subject: str, context: CommandContext) -> list[Reminder]:
    """Return the reminders that have every word of `subject`, most recently changed first."""
    reminders = list(context.user.reminders.order_by("-updated_at"))
    exact_matches = [item for item in reminders if item.text.lower() == subject.lower()]
    stems = list_stems(subject)
    return exact_matches or [
        item for item in reminders if has_stems(build_search_text(item, context), stems)
    ]


def build_search_text(reminder: Reminder, context: CommandContext) -> str:
    schedule = reminder.schedule
    day_part = DAY_PART_NAMES[schedule.hours[0] // 6]
    description = describe_schedule(schedule, context.today)
    return f"{reminder.text} {description} {schedule.frequency} {day_part}"


def list_stems(text: str) -> list[str]:
    words = re.findall(r"[\w:]+", text.lower())
    return [build_stem_key(word) for word in words if word not in IGNORED_WORDS]


def has_stems(text: str, stems: list[str]) -> bool:
    text_stems = list_stems(text)
    return all(any(is_same_word(stem, other) for other in text_stems) for stem in stems)


def is_same_word(first: str, second: str) -> bool:
    """Treat a word and its longer form, such as "bed" and "bedtime", as the same."""
    shorter, longer = sorted((first, second), key=len)
    return shorter == longer or (len(shorter) >= MIN_PREFIX_LENGTH and longer.startswith(shorter))
