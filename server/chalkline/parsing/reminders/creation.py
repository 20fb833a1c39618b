"""Requests for a new reminder."""

import re

from chalkline.parsing.commands.reminders import MAX_REMINDER_LENGTH, CreateReminder
from chalkline.parsing.context import ParseContext
from chalkline.parsing.reminders.draft import EVERY, GAP, Draft
from chalkline.parsing.reminders.schedules import take_schedule
from chalkline.parsing.reminders.topics import find_metric_key
from chalkline.parsing.temporal.dates import WEEKDAYS

DEFAULT_TEXT = "Check in with your coach"

VERB_CUE = r"(?:remind|ping|nudge|notify|alert|buzz|bug|prompt) me|keep reminding me"
NOUN_CUE = (
    r"(?:set|make|create|add|schedule|like|want|need|(?:can|could) i (?:have|get)"
    r"|(?:give|send|set) me)(?: up)? (?:an? |another )?"
    r"(?P<modifiers>(?:[\w:-]+ ){0,3}?)reminders?:?"
    r"|^(?:new )?(?P<heading>(?:\w+ly|adaptive) )?reminder:?|^set an alarm"
)
CUE = (
    rf"{VERB_CUE}|(?:don'?t|do not|never) let me forget|wake me(?: up)?|help me remember"
    rf"|{NOUN_CUE}"
)
QUESTION = (
    r"remind me,? (?:again )?(?:what(?:'?s)?|how|why|which|who|where|when (?:did|was|i last))"
    r"|^(?:why|how|did|do i)|(?:did ?n[o']?t|never|forgot to) (?:remind|wake) me"
)
ADAPTIVE = (
    r"(?:(?:and )?make it |as an? )?(?:adaptive|smart)(?:ly)?"
    r"|(?:and )?(?:adjust|adapt|tailor|base|depend|according)\w* (?:it )?"
    r"(?:to|on|for|with|based on) "
    r"(?:how i'?m doing|my (?:\w+ ){0,2}?(?:progress|goals?|logs?|data|week))"
    r"(?: and (?:my )?goals)?"
    r"|(?:with|using) my (?:\w+ )?progress"
)
PROGRESS = r"progress(?! (?:pic|photo)\w*)|how i'?m doing|on track"
CONDITION = (
    r"(?:but )?(?:only )?(?:if|unless|when(?:ever)?(?= i(?:'?m| am) (?:behind|short|low|under)"
    r"| i haven))(?! you)(?P<condition> [^|,]*?)"
    rf"(?=,| \||\W*$| (?:to(?! (?:the|bed))|{EVERY}|daily|tomorrow|tonight|on \w+days?) "
    r"| (?:at|by) \d)"
)
FILLERS = (
    r"please|pls|plz|hey|hi|ok|okay|coach|thanks|thank you|also|just|and|but|only|so|then|again"
    r"|(?:can|could|would|will) (?:you|u|i)|i'?d(?: like)?|i would(?: like)?|i (?:want|need)|you to"
)
LEADING = re.compile(
    rf"^(?:\W*\b(?:{FILLERS}|i (?:have|should)|i$|to|about|that|of|for|on|at)(?![\w'-]))*\W*"
)
TRAILING = re.compile(rf"(?:[\s,]+(?:{FILLERS}|for|at|to))*[\s,.!?:;-]*$")
PRONOUNS = {"my": "your", "myself": "yourself", "me": "you", "i am": "you are", "i'm": "you’re"}
PRONOUNS |= {"im": "you’re", "i've": "you’ve", "i": "you"}
REPLACEMENTS = PRONOUNS | {name: name.capitalize() for name in WEEKDAYS}
REPLACED_WORD = re.compile(rf"\b(?:{'|'.join(REPLACEMENTS)})\b")


def has_reminder_cue(text: str) -> bool:
    return re.search(rf"\b(?:{CUE})", text) is not None


def parse_creation(text: str, context: ParseContext) -> CreateReminder | None:
    draft = Draft(text, context.now)
    cue = None if draft.find(QUESTION) else draft.find(CUE)
    if not cue:
        return None
    implied_text = "wake up" if cue[0].startswith("wake") else cue["modifiers"] or ""
    draft.replace_span(*cue.span(), f"{GAP} {implied_text.strip()} {GAP}")
    is_adaptive = draft.take(ADAPTIVE) or draft.find(PROGRESS)
    condition = draft.take(CONDITION)
    schedule = take_schedule(draft)
    if not (draft.fields or condition) and text[cue.end() :].startswith(" of "):
        return None  # "Remind me of my squat record" is a question.
    metric_key = find_condition_key(condition[0], draft.text, context) if condition else None
    if condition and "when" in condition[0] and draft.fields.keys() <= {"times"}:
        schedule = schedule.model_copy(update={"frequency": "daily"})
    return CreateReminder(
        text=build_text(draft.text) or DEFAULT_TEXT,
        schedule=schedule,
        adaptive=bool(is_adaptive or metric_key),
        condition_metric_key=metric_key,
        has_unknown_condition=bool(condition) and not metric_key,
    )


def find_condition_key(condition: str, task: str, context: ParseContext) -> str | None:
    """Return the metric of a condition that means "if I am behind". Others cannot be checked."""
    is_about_goal = re.search(r"\b(?:behind|short|low|under|below|track|goal|target)\b", condition)
    is_negative = re.search(r"n'?t\b|\b(?:not|unless|forg[eo]t|miss\w*)\b", condition)
    if not (is_about_goal or is_negative):
        return None
    is_about_task = is_about_goal or re.search(r"(?:n'?t|already|yet|logged|have|it)$", condition)
    return find_metric_key(condition, context) or (
        find_metric_key(task, context) if is_about_task else None
    )


def build_text(unread_text: str) -> str:
    """Join what no stage has read, in the words that the coach would say to the user."""
    parts = [
        TRAILING.sub("", part) for part in unread_text.split(GAP) if LEADING.sub("", part.strip())
    ]
    text = LEADING.sub("", " ".join(" ".join(parts).split()))
    text = REPLACED_WORD.sub(lambda match: REPLACEMENTS[match[0]], text)
    return (text[:1].upper() + text[1:])[:MAX_REMINDER_LENGTH]
