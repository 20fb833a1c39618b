"""Ready-made widgets: the starter dashboard of each goal type, and the default for a metric."""

from collections.abc import Sequence
from typing import Any

from chalkline.analytics.goals.progress import get_tracked_key
from chalkline.analytics.metrics.definitions import Metric

WidgetConfig = dict[str, Any]

STARTER_TITLE = "Overview"


def build_config(type: str, range: str, aggregation: str, *metric_keys: str) -> WidgetConfig:
    return {"type": type, "range": range, "aggregation": aggregation, "metric_keys": [*metric_keys]}


WEIGHT_TREND = build_config("line", "30d", "last", "weight_trend")
CALORIES = build_config("bar", "7d", "avg", "kcal")
PROTEIN = build_config("bar", "7d", "avg", "protein_g")
SLEEP = build_config("line", "7d", "avg", "sleep_hours")
WEEKLY_VOLUME = build_config("bar", "90d", "sum", "volume")
TRAINING_DAYS = build_config("heatmap", "90d", "sum", "training_days")

STARTER_WIDGETS = {
    "lose_fat": [WEIGHT_TREND, CALORIES, PROTEIN, TRAINING_DAYS],
    "build_muscle": [WEIGHT_TREND, PROTEIN, SLEEP, TRAINING_DAYS, WEEKLY_VOLUME],
    "strength": [WEEKLY_VOLUME, PROTEIN, SLEEP, TRAINING_DAYS],
    "health": [
        build_config("line", "30d", "avg", "sleep_hours"),
        build_config("bar", "7d", "sum", "cardio_time"),
        build_config("stat", "30d", "last", "weight_trend"),
        TRAINING_DAYS,
    ],
}


def get_default_chart_type(metric: Metric) -> str:
    if metric.is_day_count:
        return "heatmap"
    return "bar" if metric.daily_aggregation == "sum" and metric.entry_kind != "sleep" else "line"


def build_default_config(metrics: Sequence[Metric], chart_type: str | None = None) -> WidgetConfig:
    """Return a widget that suits the first of `metrics`. A line of weight shows its trend."""
    metric = metrics[0]
    chart_type = chart_type or (get_default_chart_type(metric) if len(metrics) == 1 else "line")
    is_sparse = metric.entry_kind == "workout" or (metric.is_level and metric.group == "custom")
    chart_range = "90d" if is_sparse or chart_type == "heatmap" else "30d"
    keys = [get_tracked_key(item.key) if chart_type == "line" else item.key for item in metrics]
    return build_config(chart_type, chart_range, metric.default_aggregation, *keys)
