"""Where each goal stands today."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from chalkline.accounts.models import User
from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values, slice_values
from chalkline.analytics.formulas.goals import (
    compute_fraction,
    is_target_met,
    resolve_milestone_direction,
)
from chalkline.analytics.formulas.trend import (
    RATE_WINDOW_DAYS,
    compute_weekly_rate,
    project_target_date,
)
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.analytics.metrics.units import convert_unit
from chalkline.analytics.models import Goal
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange, get_week_start

# How far before its start date a level goal looks for its starting value.
BASELINE_DAYS = 90


@dataclass(frozen=True)
class GoalDay:
    """`is_met` is None when the day is unknown, or when the goal does not judge single days."""

    date: date
    value: float | None
    is_met: bool | None


@dataclass(frozen=True)
class GoalProgress:
    """Quantities are in `metric.unit`. `remaining` is `target` minus `current`, so it is signed."""

    goal: Goal
    metric: Metric
    target: float
    days: list[GoalDay]
    current: float | None = None
    fraction: float = 0
    is_met: bool = False
    weekly_rate: float | None = None
    projected_date: date | None = None

    @property
    def remaining(self) -> float | None:
        return None if self.current is None else self.target - self.current

    @property
    def met_day_count(self) -> int:
        return sum(bool(day.is_met) for day in self.days)


def get_target(goal: Goal, metric: Metric) -> float:
    return convert_unit(goal.target, goal.unit, metric.unit)


def get_tracked_key(goal_metric_key: str) -> str:
    """A weight goal follows the trend, so that one light morning does not complete it."""
    return "weight_trend" if goal_metric_key == "weight" else goal_metric_key


def filter_goals(goals: Iterable[Goal], metric_key: str) -> list[Goal]:
    """Return the `goals` that apply to `metric_key`, the daily one first."""
    tracked_key = get_tracked_key(metric_key)
    matches = [goal for goal in goals if get_tracked_key(goal.metric) == tracked_key]
    return sorted(matches, key=lambda goal: goal.period)


def list_goal_progress(user: User, goals: Sequence[Goal], today: date) -> list[GoalProgress]:
    """Return the progress of `goals` on `today`, with the seven days that end on it."""
    keys = [key for goal in goals for key in (goal.metric, get_tracked_key(goal.metric))]
    metrics = resolve_metrics(user, keys)
    levels = [metric for metric in metrics.values() if metric.is_level]
    amounts = [metric for metric in metrics.values() if not metric.is_level]
    start_dates = [goal.start_date for goal in goals if metrics[goal.metric].is_level]
    level_start = min([today, *start_dates]) - timedelta(days=BASELINE_DAYS)
    series = load_series(user, levels, DateRange(level_start, today))
    series |= load_series(user, amounts, DateRange.from_end(today, DAYS_PER_WEEK))

    progress = []
    for goal in goals:
        metric, values = metrics[goal.metric], series[get_tracked_key(goal.metric)]
        compute_progress = compute_level_progress if metric.is_level else compute_amount_progress
        progress.append(compute_progress(goal, metric, values, today))
    return progress


def compute_amount_progress(
    goal: Goal, metric: Metric, values: DailyValues, today: date
) -> GoalProgress:
    target, days = get_target(goal, metric), list_goal_days(goal, metric, values, today)
    period = DateRange(get_week_start(today) if goal.period == "week" else today, today)
    aggregation = "avg" if metric.daily_aggregation == "avg" else "sum"
    current = aggregate_values(slice_values(values, period), aggregation)
    if current is None:
        return GoalProgress(goal, metric, target, days, current=0 if metric.is_day_count else None)
    is_met = is_target_met(current, target, goal.direction)
    fraction = compute_fraction(0, current, target)
    return GoalProgress(goal, metric, target, days, current, fraction, is_met)


def compute_level_progress(
    goal: Goal, metric: Metric, all_values: DailyValues, today: date
) -> GoalProgress:
    baseline_range = DateRange.from_end(goal.start_date, BASELINE_DAYS)
    values = slice_values(all_values, DateRange(baseline_range.start, today))
    target, days = get_target(goal, metric), list_goal_days(goal, metric, values, today)
    current = aggregate_values(values, metric.default_aggregation)
    if current is None:
        return GoalProgress(goal, metric, target, days)

    baseline = aggregate_values(slice_values(values, baseline_range), metric.default_aggregation)
    start = values[min(values)] if baseline is None else baseline
    direction = resolve_milestone_direction(start, target, goal.direction)
    if is_target_met(round(current, metric.decimals), round(target, metric.decimals), direction):
        return GoalProgress(goal, metric, target, days, current, fraction=1, is_met=True)

    has_rate = metric.entry_kind == "weight" and (today - max(values)).days < RATE_WINDOW_DAYS
    weekly_rate = compute_weekly_rate(values) if has_rate else None
    return GoalProgress(
        goal,
        metric,
        target,
        days,
        current,
        fraction=compute_fraction(start, current, target),
        weekly_rate=weekly_rate,
        projected_date=project_target_date(target - current, weekly_rate, today),
    )


def list_goal_days(goal: Goal, metric: Metric, values: DailyValues, today: date) -> list[GoalDay]:
    return [
        GoalDay(day, values.get(day), evaluate_goal_day(goal, metric, values.get(day), day < today))
        for day in DateRange.from_end(today, DAYS_PER_WEEK)
    ]


def evaluate_goal_day(
    goal: Goal, metric: Metric, value: float | None, is_finished: bool
) -> bool | None:
    if metric.is_level:
        return None
    if goal.period == "week":
        return True if metric.is_day_count and value else None
    if value is None and metric.entry_kind == "habit" and is_finished:
        value = 0
    return None if value is None else is_target_met(value, get_target(goal, metric), goal.direction)
