"""Builds any number of charts from one series query."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from chalkline.accounts.models import User
from chalkline.analytics.charts.changes import MAX_COMPARED_DAYS, compute_change, get_preferred_sign
from chalkline.analytics.charts.types import (
    Change,
    Chart,
    ChartPoint,
    ChartSeries,
    ChartSpec,
    Interval,
)
from chalkline.analytics.formulas.daily_values import (
    DailyValues,
    aggregate_values,
    group_by_week,
    slice_values,
)
from chalkline.analytics.formulas.goals import is_target_met
from chalkline.analytics.formulas.trend import RATE_WINDOW_DAYS
from chalkline.analytics.goals.progress import filter_goals, get_target
from chalkline.analytics.goals.selectors import list_active_goals
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.analytics.models import Goal
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange

WEEKLY_BAR_MIN_DAYS = 90
# The weigh-ins behind the trend line, and the sets that shade a training day.
SECONDARY_KEYS = {"weight_trend": "weight", "training_days": "sets"}
RELATED_KEYS = SECONDARY_KEYS | {"weight": "weight_trend"}


@dataclass(frozen=True)
class ChartBuilder:
    metrics: dict[str, Metric]
    series: dict[str, DailyValues]
    goals: list[Goal]
    goal_type: str

    def build_chart(self, spec: ChartSpec) -> Chart:
        is_weekly = spec.type == "bar" and spec.date_range.day_count >= WEEKLY_BAR_MIN_DAYS
        interval: Interval = "week" if is_weekly else "day"
        metrics = [self.metrics[key] for key in spec.metric_keys]
        title = "Summary" if spec.type == "summary" else ", ".join(item.label for item in metrics)
        series = [self.build_series(metric, spec, interval) for metric in metrics]
        return Chart(spec, title, interval, series)

    def build_series(self, metric: Metric, spec: ChartSpec, interval: Interval) -> ChartSeries:
        aggregation = get_aggregation(metric, spec)
        values = slice_values(self.series[metric.key], spec.date_range)
        point_values = group_by_week(values, aggregation) if interval == "week" else values
        goal, goal_line = self.find_goal_line(metric, interval, aggregation)
        return ChartSeries(
            metric=metric,
            aggregation=aggregation,
            value=aggregate_values(values, aggregation),
            value_unit=get_value_unit(metric, aggregation),
            change=self.build_change(metric, spec, values) if values else None,
            goal=goal_line,
            points=build_points(point_values, None if metric.is_level else goal, goal_line),
            secondary_points=self.build_secondary_points(metric, spec) if interval == "day" else [],
        )

    def build_secondary_points(self, metric: Metric, spec: ChartSpec) -> list[ChartPoint]:
        if metric.key not in SECONDARY_KEYS or metric.is_day_count != (spec.type == "heatmap"):
            return []
        return build_points(slice_values(self.series[SECONDARY_KEYS[metric.key]], spec.date_range))

    def build_change(self, metric: Metric, spec: ChartSpec, values: DailyValues) -> Change | None:
        goal = next(iter(filter_goals(self.goals, metric.key)), None)
        sign = get_preferred_sign(metric, goal, values[max(values)], self.goal_type)
        aggregation = get_aggregation(metric, spec)
        return compute_change(metric, self.series, spec.date_range, aggregation, sign)

    def find_goal_line(
        self, metric: Metric, interval: Interval, aggregation: str
    ) -> tuple[Goal, float] | tuple[None, None]:
        """Return the goal that single points can be compared with, and its target for a point."""
        is_weekly_total = interval == "week" and aggregation == "sum"
        goals = filter_goals(self.goals, metric.key)
        if goals and is_weekly_total and not metric.is_level:
            day_count = DAYS_PER_WEEK if goals[-1].period == "day" else 1
            return goals[-1], get_target(goals[-1], metric) * day_count
        if goals and not is_weekly_total and (metric.is_level or goals[0].period == "day"):
            return goals[0], get_target(goals[0], metric)
        return None, None


def build_chart(user: User, spec: ChartSpec) -> Chart:
    return build_charts(user, [spec])[0]


def build_charts(user: User, specs: Sequence[ChartSpec]) -> list[Chart]:
    if not specs:
        return []
    keys = [key for spec in specs for key in spec.metric_keys]
    metrics = resolve_metrics(user, [*keys, *(RELATED_KEYS.get(key, key) for key in keys)])
    date_range = DateRange(
        min(get_history_start(spec.date_range) for spec in specs),
        max(spec.date_range.end for spec in specs),
    )
    series = load_series(user, metrics.values(), date_range)
    builder = ChartBuilder(metrics, series, list_active_goals(user), user.profile.goal_type)
    return [builder.build_chart(spec) for spec in specs]


def get_history_start(date_range: DateRange) -> date:
    """Return the earliest date that the change shown for `date_range` depends on."""
    if date_range.day_count > MAX_COMPARED_DAYS:
        return date_range.get_preceding(RATE_WINDOW_DAYS).start
    return date_range.get_preceding(max(date_range.day_count, RATE_WINDOW_DAYS)).start


def get_aggregation(metric: Metric, spec: ChartSpec) -> str:
    """Return the aggregation of `spec`, unless it means nothing for `metric`.

    One widget can mix metrics, and weights have no total, while training days have only a total.
    """
    is_meaningless = metric.is_day_count or (metric.is_level and spec.aggregation == "sum")
    if spec.aggregation is None or is_meaningless:
        return metric.default_aggregation
    return spec.aggregation


def get_value_unit(metric: Metric, aggregation: str) -> str:
    """Return the text after a headline value, such as `kg` or `g a day`."""
    if aggregation != "avg" or metric.daily_aggregation != "sum":
        return metric.unit
    period = {"sleep": "night", "workout": "session"}.get(metric.entry_kind, "day")
    return f"{metric.unit} a {period}".strip()


def build_points(
    values: DailyValues, goal: Goal | None = None, target: float | None = None
) -> list[ChartPoint]:
    if goal is None or target is None:
        return [ChartPoint(day, value) for day, value in values.items()]
    return [
        ChartPoint(day, value, is_target_met(value, target, goal.direction))
        for day, value in values.items()
    ]
