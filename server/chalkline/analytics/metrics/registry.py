"""Resolution of metric keys for one user: their units, their labels and their own metrics."""

from collections.abc import Iterable, Mapping
from dataclasses import replace

from chalkline.accounts.models import User
from chalkline.analytics.errors import UnknownMetricError
from chalkline.analytics.metrics.definitions import GENERAL_METRICS, SUBJECT_METRICS, Metric
from chalkline.analytics.metrics.units import DISTANCE_UNITS
from chalkline.core.text import format_key
from chalkline.logbook.custom_metrics import DEFAULT_AGGREGATIONS
from chalkline.logbook.models import CustomMetricDef
from chalkline.logbook.selectors import list_custom_metrics


def is_metric_key(key: str) -> bool:
    name, _, subject = key.partition(":")
    return key in GENERAL_METRICS or (name in SUBJECT_METRICS and bool(subject.strip()))


def resolve_metric(user: User, key: str) -> Metric:
    return resolve_metrics(user, [key])[key]


def resolve_metrics(user: User, keys: Iterable[str]) -> dict[str, Metric]:
    """Return the metric of each of `keys`. A key need not have any entries yet."""
    unique_keys = dict.fromkeys(keys)
    has_custom_key = any(key.startswith("custom:") for key in unique_keys)
    definitions = {row.key: row for row in list_custom_metrics(user)} if has_custom_key else {}
    return {key: build_metric(key, user.profile.units, definitions) for key in unique_keys}


def build_metric(key: str, units: str, definitions: Mapping[str, CustomMetricDef]) -> Metric:
    if not is_metric_key(key):
        raise UnknownMetricError
    name, _, subject = key.partition(":")
    template = SUBJECT_METRICS[name] if subject else GENERAL_METRICS[name]
    display_units = {"kg": units, "km": DISTANCE_UNITS[units]}
    metric = replace(
        template,
        key=key,
        subject=subject,
        label=template.label.format(format_key(subject)),
        unit=display_units.get(template.unit, template.unit),
    )
    return apply_definition(metric, definitions.get(subject)) if name == "custom" else metric


def apply_definition(metric: Metric, definition: CustomMetricDef | None) -> Metric:
    definition = definition or CustomMetricDef(
        label=metric.label, aggregation=DEFAULT_AGGREGATIONS.get(metric.subject, "last")
    )
    is_level = definition.aggregation == "last"
    is_count = definition.aggregation == "sum" and definition.unit in ("", metric.subject)
    return replace(
        metric,
        label=definition.label,
        unit=definition.unit,
        decimals=0 if is_count else 1,
        daily_aggregation=definition.aggregation,
        default_aggregation="last" if is_level else "avg",
        is_level=is_level,
    )


def rename_exercise_in_key(key: str, old_name: str, new_name: str) -> str:
    name, _, subject = key.partition(":")
    is_renamed = subject == old_name and SUBJECT_METRICS[name].group == "exercise"
    return f"{name}:{new_name}" if is_renamed else key
