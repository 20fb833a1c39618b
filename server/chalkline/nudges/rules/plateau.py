"""The most-trained stalled exercise, once a week at most."""

from chalkline.coach.answers.plateaus import explain_plateau, suggest_deload
from chalkline.coach.reply import merge_replies
from chalkline.logbook.selectors import build_date_filter, filter_working_sets
from chalkline.nudges.rules.context import (
    PLATEAU_ACTIVE_DAYS,
    PLATEAU_COOLDOWN_DAYS,
    NudgeDraft,
    ScanContext,
)


def find_plateau_nudge(context: ScanContext) -> NudgeDraft | None:
    if context.was_sent("plateau"):
        return None
    for exercise, plateau in context.plateaus.items():
        is_new = not context.was_sent("plateau", exercise, PLATEAU_COOLDOWN_DAYS)
        if is_new and has_recent_unimported_set(exercise, context):
            explanation = explain_plateau(exercise, plateau, context)
            reply = merge_replies([suggest_deload(exercise, context), explanation])
            return NudgeDraft("plateau", reply, [exercise])
    return None


def has_recent_unimported_set(exercise: str, context: ScanContext) -> bool:
    is_recent = build_date_filter(context.get_recent_range(PLATEAU_ACTIVE_DAYS))
    sets = filter_working_sets(context.user).filter(is_recent, exercise=exercise)
    return sets.exclude(entry__source="import").exists()
