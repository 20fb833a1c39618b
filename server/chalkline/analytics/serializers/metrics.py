from typing import Any

from rest_framework import serializers

from chalkline.analytics.errors import UnknownMetricError
from chalkline.analytics.formulas.daily_values import Aggregation
from chalkline.analytics.metrics.aliases import find_canonical_key
from chalkline.analytics.metrics.definitions import MetricGroup
from chalkline.analytics.metrics.listing import list_own_metric_keys
from chalkline.analytics.metrics.registry import is_metric_key
from chalkline.core.bounds import MAX_KEY_LENGTH, MAX_NAME_LENGTH
from chalkline.core.choices import build_choices
from chalkline.core.entry_types import EntryKind
from chalkline.core.serializers import CamelCaseSerializer

QUANTITY_DECIMALS = 2


class MetricKeyField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_KEY_LENGTH + MAX_NAME_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        key = super().to_internal_value(data)
        if is_metric_key(key):
            return key
        if canonical_key := find_canonical_key(key, list_own_metric_keys(self.context["user"])):
            return canonical_key
        raise serializers.ValidationError(UnknownMetricError.message)


class QuantityField(serializers.FloatField):
    """A computed number, rounded so that unit conversions leave no floating-point residue."""

    def to_representation(self, value: float) -> Any:
        return round(value, QUANTITY_DECIMALS)


class MetricSerializer(CamelCaseSerializer):
    key = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    unit = serializers.CharField()
    decimals = serializers.IntegerField()
    group = serializers.ChoiceField(build_choices(MetricGroup))
    entry_kind = serializers.ChoiceField(build_choices(EntryKind))
    subject = serializers.CharField(
        help_text="The exercise, muscle, habit key or custom key. Empty for the whole entry kind."
    )
    default_aggregation = serializers.ChoiceField(build_choices(Aggregation))
    is_level = serializers.BooleanField(help_text="A state, such as weight, not a daily amount.")
    is_day_count = serializers.BooleanField(help_text="A day's value is 1 or 0.")
