"""The daily goal with the most misses in the last seven finished days, if it has three."""

from dataclasses import dataclass
from statistics import fmean

from chalkline.analytics.formulas.daily_values import DailyValues
from chalkline.analytics.goals.progress import evaluate_goal_day, get_target
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.analytics.models import Goal
from chalkline.coach.answers.evidence import build_metric_chart_card
from chalkline.coach.answers.plateaus import BEDTIME_FOLLOW_UP
from chalkline.coach.answers.wording import format_value, get_noun
from chalkline.coach.formatting import emphasize_text
from chalkline.coach.reply import FollowUp, Reply
from chalkline.coach.safety_limits import MIN_DAILY_KCAL
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.nudges.rules.context import NudgeDraft, ScanContext

MIN_MISS_COUNT = 3
HISTORY_DAYS = 28


@dataclass(frozen=True)
class GoalMisses:
    goal: Goal
    metric: Metric
    # One for each missed day.
    values: list[float]


def find_missed_goal_nudge(context: ScanContext) -> NudgeDraft | None:
    goals = {
        goal.metric: goal
        for goal in context.user.goals.filter(active=True, period="day")
        if not (is_low_intake_goal(goal) or context.was_sent("missed_goal", goal.metric))
    }
    metrics = [item for item in resolve_metrics(context.user, goals).values() if not item.is_level]
    series = load_series(context.user, metrics, context.get_recent_range(HISTORY_DAYS))
    week = context.get_recent_range(1).get_preceding(DAYS_PER_WEEK)
    candidates = [collect_misses(goals[item.key], item, series[item.key], week) for item in metrics]
    for misses in sorted(candidates, key=lambda item: -len(item.values)):
        metric, is_missed = misses.metric, len(misses.values) >= MIN_MISS_COUNT
        if is_missed and not context.is_only_imported(metric.entry_kind, week):
            return NudgeDraft("missed_goal", build_reply(misses, week, context), [metric.key])
    return None


def is_low_intake_goal(goal: Goal) -> bool:
    """A user can set such a goal by hand, but a nudge toward it would be the coach proposing it."""
    return goal.metric == "kcal" and goal.target < MIN_DAILY_KCAL


def collect_misses(goal: Goal, metric: Metric, values: DailyValues, week: DateRange) -> GoalMisses:
    # A habit cannot be missed before it was first logged or made a goal.
    first_day = min([goal.start_date, *values])
    missed_values = [
        values.get(day, 0)
        for day in week
        if day >= first_day
        and evaluate_goal_day(goal, metric, values.get(day), is_finished=True) is False
    ]
    return GoalMisses(goal, metric, missed_values)


def build_reply(misses: GoalMisses, week: DateRange, context: ScanContext) -> Reply:
    metric, noun = misses.metric, get_noun(misses.metric)
    days = emphasize_text(f"{len(misses.values)} of the last 7 days")
    sentences = [f"You missed your {noun} goal on {days}."]
    if not metric.is_day_count:
        sentences.append(
            f"Those days averaged {format_value(metric, fmean(misses.values))}, against a goal of "
            f"{format_value(metric, get_target(misses.goal, metric))}."
        )
    request = f"Remind me every day at 5pm to check my {noun}, only if I’m behind"
    follow_up = FollowUp("Remind me when I’m behind", request)
    return Reply(
        sentences,
        [build_metric_chart_card(metric, week, context)],
        closing_sentences=["Try a daily reminder, while there’s still time to act on it."],
        follow_ups=[BEDTIME_FOLLOW_UP if metric.entry_kind == "sleep" else follow_up],
    )
