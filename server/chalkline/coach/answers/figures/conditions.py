"""The test that a day or a week has to pass: a stated threshold, or the user's goal."""

import operator
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date

from chalkline.analytics.formulas.daily_values import DailyValues, group_by_week
from chalkline.analytics.formulas.goals import is_target_met, resolve_milestone_direction
from chalkline.analytics.goals.implied import list_metric_goals
from chalkline.analytics.goals.progress import get_target
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.units import get_conversion_factor
from chalkline.analytics.models import Goal
from chalkline.coach.answers.figures.sample import Sample
from chalkline.coach.answers.wording import describe_activity, format_amount, format_value, get_noun
from chalkline.coach.errors import UnanswerableError
from chalkline.parsing.commands.questions import QueryMetric

COMPARISONS = {
    "above": (operator.gt, "over"),
    "at_least": (operator.ge, "at least"),
    "below": (operator.lt, "under"),
    "at_most": (operator.le, "at most"),
}
DIRECTION_WORDS = {"atLeast": "at least", "atMost": "at most", "toward": "within 10% of"}


@dataclass(frozen=True)
class Condition:
    """`description` completes "You …". `values` has one value for each `unit`, a day or a week."""

    description: str
    unit: str
    values: DailyValues
    is_passing: Callable[[float], bool]
    limit: float | None = None

    def list_matches(self) -> list[date]:
        return [day for day, value in self.values.items() if self.is_passing(round(value, 4))]

    def describe_absence(self, sample: Sample) -> str:
        return f"There’s no {self.unit} {sample.label} when you {self.description}."


def build_condition(sample: Sample, query: QueryMetric) -> Condition:
    metric, threshold = sample.metric, query.threshold
    if metric.is_day_count:
        # A week without a workout is one that missed its target, not an unknown one.
        sample = replace(sample, values={day: sample.values.get(day, 0) for day in sample.days})
    values = sample.group_by("week") if query.per == "week" else sample.values
    if threshold is None:
        activity = describe_activity(metric)
        return Condition(
            activity, query.per, values, lambda value: value > 0 or not metric.is_day_count
        )
    if threshold.value is None or threshold.comparator not in COMPARISONS:
        return build_goal_condition(sample, threshold.comparator, query.per)
    limit = threshold.value * require_conversion_factor(threshold.unit, metric)
    return build_comparison(metric, threshold.comparator, limit, query.per, values)


def build_comparison(
    metric: Metric, comparator: str, limit: float, unit: str, values: DailyValues
) -> Condition:
    compare, words = COMPARISONS[comparator]
    if metric.daily_aggregation == "sum" or metric.is_day_count:
        verb = "averaged" if unit == "week" and metric.default_aggregation != "sum" else "logged"
        text = f"{verb} {words} {format_amount(metric, limit)}"
    else:
        text = f"logged {words} {format_value(metric, limit)} for {get_noun(metric)}"
    return Condition(text, unit, values, lambda value: compare(value, round(limit, 4)), limit)


def build_goal_condition(sample: Sample, comparator: str, per: str) -> Condition:
    metric, goal = sample.metric, require_goal(sample, per)
    target, direction = get_target(goal, metric), goal.direction
    unit, values = "day", sample.values
    if metric.is_level:
        direction = resolve_milestone_direction(next(iter(values.values())), target, direction)
    elif "week" in (goal.period, per):
        is_total = goal.period == "week" and sample.is_additive
        unit, values = "week", group_by_week(values, "sum" if is_total else "avg")
    if comparator in COMPARISONS:
        return build_comparison(metric, comparator, target, unit, values)

    def is_passing(value: float) -> bool:
        return is_target_met(value, target, direction) == (comparator == "goal_met")

    description = (
        f"{comparator.removeprefix('goal_')} your {get_noun(metric)} goal "
        f"({DIRECTION_WORDS[direction]} {format_value(metric, target)})"
    )
    return Condition(description, unit, values, is_passing, target)


def require_goal(sample: Sample, period: str) -> Goal:
    goals = list_metric_goals(sample.context.user, sample.metric.key)
    if not goals:
        raise UnanswerableError(f"You haven’t set a goal for {get_noun(sample.metric)} yet.")
    return next((goal for goal in goals if goal.period == period), goals[0])


def require_conversion_factor(unit: str, metric: Metric) -> float:
    factor = get_conversion_factor(unit, metric.unit)
    if factor is None:
        raise UnanswerableError(f"I don’t have your {get_noun(metric)} in {unit}.")
    return factor
