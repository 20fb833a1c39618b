"""The dashboard that a new account starts with, for each goal type."""

from typing import Any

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
