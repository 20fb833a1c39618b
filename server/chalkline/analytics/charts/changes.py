"""The change that a chart shows beside its headline value."""

from chalkline.analytics.charts.types import Change, Sentiment
from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values, slice_values
from chalkline.analytics.formulas.trend import compute_weekly_rate
from chalkline.analytics.goals.progress import get_target
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.models import Goal
from chalkline.core.date_range import DateRange

# A longer range is not compared with the one before it, which would double the rows to read.
MAX_COMPARED_DAYS = 92
WEIGHT_SIGNS_BY_GOAL_TYPE = {"lose_fat": -1, "build_muscle": 1}
SIGNS_BY_DIRECTION = {"atLeast": 1, "atMost": -1}


def compute_change(
    metric: Metric,
    series: dict[str, DailyValues],
    date_range: DateRange,
    aggregation: str,
    preferred_sign: float,
) -> Change | None:
    """Return weight's weekly rate, a level's change within the range, or an amount's change
    from the preceding range."""
    unit = metric.unit
    if metric.entry_kind == "weight":
        trend = {
            day: value for day, value in series["weight_trend"].items() if day <= date_range.end
        }
        difference, unit = compute_weekly_rate(trend), f"{unit} a week"
    else:
        difference = compute_difference(metric, series[metric.key], date_range, aggregation)
    if difference is None:
        return None
    value = round(difference, metric.decimals)
    return Change(value, unit, get_sentiment(value * preferred_sign))


def compute_difference(
    metric: Metric, all_values: DailyValues, date_range: DateRange, aggregation: str
) -> float | None:
    values = slice_values(all_values, date_range)
    if metric.is_level:
        current = aggregate_values(values, "max" if aggregation == "max" else "last")
        baseline = aggregate_values(values, "first") if len(values) > 1 else None
    elif date_range.day_count <= MAX_COMPARED_DAYS:
        preceding_values = slice_values(all_values, date_range.get_preceding())
        current = aggregate_values(values, aggregation)
        baseline = aggregate_values(preceding_values, aggregation)
    else:
        return None
    return None if current is None or baseline is None else current - baseline


def get_preferred_sign(metric: Metric, goal: Goal | None, latest: float, goal_type: str) -> float:
    """Return a positive number when an increase is good, a negative one for a decrease, or 0."""
    if goal and goal.direction in SIGNS_BY_DIRECTION:
        return SIGNS_BY_DIRECTION[goal.direction]
    if goal and metric.is_level:
        return get_target(goal, metric) - latest
    if metric.entry_kind == "weight":
        return WEIGHT_SIGNS_BY_GOAL_TYPE.get(goal_type, 0)
    return metric.is_higher_better


def get_sentiment(benefit: float) -> Sentiment:
    if benefit == 0:
        return "neutral"
    return "positive" if benefit > 0 else "negative"
