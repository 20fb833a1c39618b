"""Requests to move, pause, resume or cancel a reminder."""

import re
from typing import Literal

from chalkline.core.units import SECONDS_PER_MINUTE
from chalkline.parsing.commands.reminders import MAX_DELAY_MIN, ChangeReminderStatus, MoveReminder
from chalkline.parsing.context import ParseContext
from chalkline.parsing.reminders.creation import build_text
from chalkline.parsing.reminders.draft import GAP, Draft
from chalkline.parsing.reminders.schedules import take_schedule
from chalkline.parsing.temporal.durations import DURATION, parse_duration
from chalkline.parsing.text.rewriting import apply_rewrites, load_rewrites

STATUS_VERBS: dict[Literal["pause", "resume", "cancel"], str] = {
    "resume": r"resume|unpause|restart|(?:re-?)?(?:enable|activate)|(?:turn|switch) (?:back )?on",
    "pause": r"pause|stop|disable|mute|silence|suspend|(?:turn|switch) off",
    "cancel": r"cancel|delete|remove|clear|drop|scrap|forget|get rid of|no more"
    r"|(?:don'?t|do not|no longer) (?:need|want)",
}
MOVE_VERB = r"move|change|reschedule|shift|push|bring|delay|postpone|snooze|update|switch|make|set"
OPENING = r"(?:\W*\b(?:please|pls|ok|actually|no|now|hey|(?:can|could|would) you|i|let'?s)\b)*\W*"
TARGET = r"(?P<before>(?:\S+ ){0,5}?)(?P<noun>reminders?|alarms?)\b(?P<after>.*)"
DETERMINERS = re.compile(
    r"\b(?:all|every|both|of|my|the|that|this|last|latest|for now|any ?more|instead|back)\b"
)
REWRITES = load_rewrites("reminders", "changes")


def parse_change(text: str, context: ParseContext) -> ChangeReminderStatus | MoveReminder | None:
    text = apply_rewrites(text, REWRITES)
    for action, verb in STATUS_VERBS.items():
        if match := re.fullmatch(rf"{OPENING}(?:{verb}) {TARGET}", text):
            subject = build_subject(f"{match['before']} {GAP} {match['after']}")
            is_plural = match["noun"].endswith("s") or match["before"].startswith("every ")
            return ChangeReminderStatus(action=action, subject=subject, applies_to_all=is_plural)
    match = re.fullmatch(rf"{OPENING}(?P<verb>{MOVE_VERB}) {TARGET}", text)
    if not match:
        return None
    is_new = match["verb"] in ("make", "set") and not re.match("(?:my|the|that) ", match["before"])
    return None if is_new else parse_move(match["before"], match["after"], context)


def parse_move(subject: str, text: str, context: ParseContext) -> MoveReminder:
    draft = Draft(f"{GAP} {text.strip()}", context.now)
    draft.take(r"from \S+(?: [ap]m)?(?= to )")
    draft.take(r"(?:to|until)(?: the(?= [a-z]+(?:ing|noon)))?(?= (?:\d|[a-z]+(?:ing|noon)\b|tom))")
    shift_min = take_shift(draft)
    schedule = take_schedule(draft)
    subject = build_subject(f"{subject} {draft.text}")
    return MoveReminder(subject=subject, schedule=schedule, shift_min=shift_min)


def take_shift(draft: Draft) -> int:
    direction = "back|later|earlier|forward|sooner"
    match = draft.take(
        rf"(?:by )?({DURATION}) (?:{direction})|(?:(?:{direction})(?: by)?|by|for) ({DURATION})"
    )
    if not match:
        return 0
    minutes = min(round(parse_duration(match[1] or match[2]) / SECONDS_PER_MINUTE), MAX_DELAY_MIN)
    return -minutes if re.search("earlier|forward|sooner", match[0]) else minutes


def build_subject(text: str) -> str:
    return build_text(DETERMINERS.sub("", text)).lower()
