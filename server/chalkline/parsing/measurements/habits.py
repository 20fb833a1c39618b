"""Habits: "stretched", "[x] floss", "meditated 20 min", "mark reading as missed"."""

import re

from chalkline.core.text import normalize_key
from chalkline.parsing.clauses.types import Clause, Segment, SegmentResult, Topic
from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.entries import LogHabit
from chalkline.parsing.context import ParseContext
from chalkline.parsing.meals.common_foods import COMMON_FOODS_BY_KEY
from chalkline.parsing.meals.words import build_food_key
from chalkline.parsing.text.normalize import CHECKED
from chalkline.parsing.text.numbers import has_digit
from chalkline.parsing.text.words import has_past_verb, is_unknown_word, list_words

MISSED = re.compile(r"\bmissed\b|\[ \]|\bnot done\b|[:=-] ?(?:no|nope|n)$|\bas skipped\b")
GENERAL_STATEMENT = re.compile(r"\b(?:is|are|makes?|helps?|love|hate|like|needs?|mat|pants)\b")
NOT_DONE_BEFORE = re.compile(
    r"\b(?:no|not|zero|without|with|after|before|while|about|for)"
    r" (?:my |\d\w* )?$|(?<!managed )(?<!remembered )(?<!time )\bto $"
)
DETAIL = re.compile(
    r"(?:about |for |day )?\d+ ?(?:m|min\w*|g|mg|iu|pages|days?(?: streak| in a row| straight)?)?"
    r"|done|streak\D{1,8}\d+(?: days)?"
)
NAME = r"(?:my |the )?(?P<name>[a-z][a-z' -]{1,40}?)(?: habit)?"
MARK = r"\[(?:x|missed| )\]"
NEW_HABIT_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"(?:habits?: )?{MARK} {NAME}(?: \(?\d+ ?\w*\)?)?",
        rf"{NAME}:? {MARK}",
        rf"(?:check|tick|cross)(?:ed)? off {NAME}(?: for)?",
        rf"(?:check|tick|cross)(?:ed)? {NAME} off(?: for)?",
        rf"(?:mark|log) {NAME} (?:as )?(?:done|completed?|missed|not done)(?: for)?",
        rf"(?:log )?habits?(?: done)?:? {NAME}(?: done)?",
        rf"(?:did )?{NAME} habit(?: done)?",
        rf"practi[cs]ed {NAME}(?: (?:for )?\d+ ?min\w*)?",
        rf"(?:did )?{NAME} (?:practice|lesson) done",
    )
]
MAX_WORDS_IN_BARE_MENTION = 4


def parse_habit(segment: Segment, topic: Topic, context: ParseContext) -> SegmentResult:
    head = segment.head
    if head not in segment.clauses:
        return SegmentResult()
    line = [clause for clause in segment.clauses[:2] if clause.line_index == head.line_index]
    is_missed = MISSED.search(head.text) or re.fullmatch("missed|not done|no|nope", line[-1].text)
    if not (head.modality in ("report", "negation") if is_missed else is_habit_done(head, topic)):
        return SegmentResult()
    command = LogHabit(habit_key=topic.name, done=not is_missed, local_date=head.local_date)
    details = [clause for clause in segment.clauses if DETAIL.fullmatch(clause.text)]
    return SegmentResult([command], [head, *details])


def parse_new_habit(clause: Clause, context: ParseContext) -> list[Command]:
    """Read a habit that is in no vocabulary from its check mark or a "mark ... as done"."""
    matches = (pattern.fullmatch(clause.text) for pattern in NEW_HABIT_PATTERNS)
    match = next(filter(None, matches), None)
    if not match or not any(map(is_unknown_word, list_words(match["name"]))):
        return []
    is_done = not MISSED.search(clause.text)
    key = normalize_key(match["name"])
    return [LogHabit(habit_key=key, done=is_done, local_date=clause.local_date)]


def is_habit_done(clause: Clause, topic: Topic) -> bool:
    text = clause.text
    if not clause.is_report or NOT_DONE_BEFORE.search(text[: topic.start]):
        return False
    if any(build_food_key(word) in COMMON_FOODS_BY_KEY for word in text[topic.end :].split()[:1]):
        return False  # "yoga bread"
    if CHECKED in text or re.search(r"\b(?:done|check|tick|log|mark)\b", text):
        return True
    is_short = len(list_words(text)) <= MAX_WORDS_IN_BARE_MENTION or topic.start == 0
    is_event = is_short or has_past_verb(text) or has_digit(text)
    return is_event and not GENERAL_STATEMENT.search(text)
