"""Definitions of the metrics that users make up."""

from collections.abc import Sequence

from chalkline.accounts.models import User
from chalkline.core.entry_types import DailyAggregation
from chalkline.core.text import format_key
from chalkline.logbook.errors import CustomMetricLimitError
from chalkline.logbook.models import MAX_CUSTOM_METRIC_COUNT, CustomMetricDef
from chalkline.logbook.payloads import EntryData

DEFAULT_AGGREGATIONS: dict[str, DailyAggregation] = {"steps": "sum", "water": "sum", "mood": "avg"}


def save_custom_metric(
    *, user: User, key: str, label: str, unit: str, aggregation: DailyAggregation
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
