"""Three nights of short sleep, with training on one of those days."""

from statistics import fmean, median

from chalkline.analytics.formulas.daily_values import slice_values
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.coach.answers.evidence import build_metric_chart_card
from chalkline.coach.answers.plateaus import BEDTIME_FOLLOW_UP
from chalkline.coach.answers.wording import format_value
from chalkline.coach.formatting import emphasize_text
from chalkline.coach.reply import Reply
from chalkline.logbook.payloads import SLEEP_METRIC_KEY
from chalkline.nudges.rules.context import NudgeDraft, ScanContext

NIGHT_COUNT = 3
BASELINE_DAYS = 28
CHART_DAYS = 14
MIN_SLEEP_HOURS = 6
MIN_DEFICIT_HOURS = 1.5


def find_recovery_nudge(context: ScanContext) -> NudgeDraft | None:
    if context.was_sent("recovery"):
        return None
    nights = context.load_recent_values(SLEEP_METRIC_KEY, BASELINE_DAYS)
    recent_nights = slice_values(nights, context.get_recent_range(NIGHT_COUNT))
    if len(recent_nights) < NIGHT_COUNT:
        return None
    mean_hours, median_hours = round(fmean(recent_nights.values()), 6), median(nights.values())
    has_deficit = round(median_hours - mean_hours, 6) >= MIN_DEFICIT_HOURS
    if mean_hours >= MIN_SLEEP_HOURS and not has_deficit:
        return None
    if not context.load_recent_values("training_days", NIGHT_COUNT):
        return None
    if context.is_only_imported("sleep", context.get_recent_range(NIGHT_COUNT)):
        return None
    usual_hours = median_hours if has_deficit else None
    return NudgeDraft("recovery", build_reply(mean_hours, usual_hours, context))


def build_reply(mean_hours: float, usual_hours: float | None, context: ScanContext) -> Reply:
    metric = resolve_metric(context.user, SLEEP_METRIC_KEY)
    average = emphasize_text(f"{format_value(metric, mean_hours)} of sleep")
    comparison = f", against your usual {format_value(metric, usual_hours)}" if usual_hours else ""
    return Reply(
        [f"You’ve been training on {average} a night for the last three nights{comparison}."],
        [build_metric_chart_card(metric, context.get_recent_range(CHART_DAYS), context)],
        closing_sentences=["Get an early night before your next hard session."],
        follow_ups=[BEDTIME_FOLLOW_UP],
    )
