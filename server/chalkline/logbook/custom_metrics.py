"""Definitions of the metrics that users make up."""

from collections.abc import Sequence

from chalkline.accounts.models import User
from chalkline.core.errors import ApiError
from chalkline.core.text import format_key
from chalkline.logbook.models import CustomMetricDef
from chalkline.logbook.payloads import Aggregation, EntryData

DEFAULT_AGGREGATIONS: dict[str, Aggregation] = {"steps": "sum", "water": "sum", "mood": "avg"}
MAX_CUSTOM_METRIC_COUNT = 500


class CustomMetricLimitError(ApiError):
    code = "metric_limit_reached"
    message = f"You can track up to {MAX_CUSTOM_METRIC_COUNT} metrics of your own."


def save_custom_metric(
    *, user: User, key: str, label: str, unit: str, aggregation: Aggregation
) -> CustomMetricDef:
    other_metrics = CustomMetricDef.objects.filter(user=user).exclude(key=key)
    if other_metrics.count() >= MAX_CUSTOM_METRIC_COUNT:
        raise CustomMetricLimitError
    metric, _ = CustomMetricDef.objects.update_or_create(
        user=user, key=key, defaults={"label": label, "unit": unit, "aggregation": aggregation}
    )
    return metric


def define_missing_metrics(user: User, entries: Sequence[EntryData]) -> None:
    """Define each custom metric that `entries` use for the first time."""
    first_uses = {
        entry.measurement.metric_key: entry.measurement
        for entry in reversed(entries)
        if entry.kind == "custom" and entry.measurement and not entry.deleted
    }
    definitions = [
        CustomMetricDef(
            user=user,
            key=key,
            label=measurement.label or format_key(key),
            unit=measurement.unit,
            aggregation=measurement.aggregation or DEFAULT_AGGREGATIONS.get(key, "last"),
        )
        for key, measurement in first_uses.items()
    ]
    CustomMetricDef.objects.bulk_create(definitions, ignore_conflicts=True)
