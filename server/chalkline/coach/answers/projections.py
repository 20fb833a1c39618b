"""Answers "when will I reach 78 kg?" and "what will I weigh in March?"."""

from datetime import timedelta

from chalkline.analytics.formulas.trend import compute_weekly_rate
from chalkline.analytics.goals.progress import get_tracked_key, list_goal_progress
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_daily_values
from chalkline.analytics.models import Goal
from chalkline.coach.answers.body_weight import find_trend_weight
from chalkline.coach.answers.evidence import build_metric_chart_card, list_metric_follow_ups
from chalkline.coach.answers.goals import describe_progress
from chalkline.coach.answers.wording import format_value, get_noun
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import emphasize_text, format_date, format_quantity
from chalkline.coach.reply import Reply
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import ProjectWeight, QueryTarget

PROJECTION_CHART_DAYS = 90
NO_LIFT_DATE = "Strength doesn’t rise steadily enough for me to put a date on it."


def handle_query_target(command: QueryTarget, context: CommandContext) -> Reply:
    target, unit = command.target, command.unit or context.units
    if command.is_relative:
        target += find_trend_weight(context, unit) or 0
    goal = Goal(
        metric=command.metric_key,
        period="day",
        target=target,
        unit=unit,
        direction="toward",
        start_date=context.today,
    )
    [progress] = list_goal_progress(context.user, [goal], context.today)
    if progress.current is None:
        return Reply([f"You have no recent {get_noun(progress.metric)} logged."])
    metric = resolve_metric(context.user, get_tracked_key(command.metric_key))
    card = build_metric_chart_card(
        metric, DateRange.from_end(context.today, PROJECTION_CHART_DAYS), context
    )
    remarks = [] if metric.entry_kind == "weight" or progress.is_met else [NO_LIFT_DATE]
    return Reply([describe_progress(progress, context), *remarks], [card])


def handle_project_weight(command: ProjectWeight, context: CommandContext) -> Reply:
    metric = resolve_metric(context.user, "weight_trend")
    history = DateRange.from_end(context.today, PROJECTION_CHART_DAYS)
    trend = load_daily_values(context.user, metric, history)
    rate = compute_weekly_rate(trend)
    if rate is None:
        return Reply(["To look ahead, I need weigh-ins at least a week apart."])
    day = context.today + timedelta(days=command.day_count)
    weight = trend[max(trend)] + rate * (day - max(trend)).days / DAYS_PER_WEEK
    sentence = (
        f"If you keep {'losing' if rate < 0 else 'gaining'} "
        f"{format_quantity(abs(rate), metric.unit, 2)} a week, you’d be around "
        f"{emphasize_text(format_value(metric, weight))} on {format_date(day, context.today)}."
    )
    card = build_metric_chart_card(metric, history, context)
    return Reply([sentence], [card], follow_ups=list_metric_follow_ups(metric, "rate"))
