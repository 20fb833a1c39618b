"""Fewer than half of the planned training days in the last two weeks."""

from chalkline.analytics.formulas.consistency import (
    CONSISTENCY_WINDOW_DAYS,
    Consistency,
    compute_consistency,
)
from chalkline.coach.formatting import emphasize_text, format_number
from chalkline.coach.reply import FollowUp, Reply
from chalkline.logbook.models import Entry
from chalkline.nudges.rules.context import NudgeDraft, ScanContext


def find_inconsistency_nudge(context: ScanContext) -> NudgeDraft | None:
    if context.was_sent("inconsistent"):
        return None
    goal = context.user.goals.filter(active=True, metric="training_days", period="week").first()
    window = context.get_recent_range(CONSISTENCY_WINDOW_DAYS)
    history = Entry.objects.filter_live(context.user).exclude(source="import")
    if goal is None or not history.filter(local_date__lte=window.start).exists():
        return None
    training_days = context.load_recent_values(goal.metric, CONSISTENCY_WINDOW_DAYS)
    consistency = compute_consistency(training_days, goal.target, window)
    if not consistency.is_inconsistent:
        return None
    return NudgeDraft("inconsistent", build_reply(consistency))


def build_reply(consistency: Consistency) -> Reply:
    count = f"{consistency.completed_count} of the {format_number(consistency.planned_count)} days"
    return Reply(
        [f"You trained on {emphasize_text(count)} you planned for the last two weeks."],
        closing_sentences=["One short session is enough to get going again."],
        follow_ups=[FollowUp("Plan a short one", "Make me a 20 minute full body workout")],
    )
