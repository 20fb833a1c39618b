from rest_framework import serializers

from chalkline.core.bounds import MAX_KEY_LENGTH
from chalkline.core.choices import build_choices
from chalkline.core.entry_types import DailyAggregation
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.core.text import normalize_key
from chalkline.logbook.validation import check_metric_key


class CustomMetricSerializer(CamelCaseSerializer):
    key = serializers.CharField()
    label = serializers.CharField(max_length=MAX_KEY_LENGTH)  # type: ignore[assignment]
    unit = serializers.CharField(max_length=MAX_KEY_LENGTH, allow_blank=True, default="")
    aggregation = serializers.ChoiceField(build_choices(DailyAggregation), default="last")

    def validate_key(self, key: str) -> str:
        if message := next(check_metric_key(key), None):
            raise serializers.ValidationError(message)
        return normalize_key(key)
