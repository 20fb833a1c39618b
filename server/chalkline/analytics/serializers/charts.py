from typing import Any

from rest_framework import serializers

from chalkline.analytics.charts.types import (
    MAX_METRIC_COUNT,
    ChartPoint,
    ChartRange,
    ChartType,
    Interval,
    Sentiment,
)
from chalkline.analytics.formulas.daily_values import Aggregation
from chalkline.analytics.serializers.metrics import (
    QUANTITY_DECIMALS,
    MetricKeyField,
    MetricSerializer,
    QuantityField,
)
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer


class ChartConfigSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(build_choices(ChartType))
    metric_keys = serializers.ListField(
        child=MetricKeyField(), min_length=1, max_length=MAX_METRIC_COUNT
    )
    range = serializers.ChoiceField(build_choices(ChartRange))
    aggregation = serializers.ChoiceField(build_choices(Aggregation))

    def validate_metric_keys(self, keys: list[str]) -> list[str]:
        return list(dict.fromkeys(keys))


class ChartPointSerializer(CamelCaseSerializer):
    date = serializers.DateField(help_text="The day, or the Monday of the week.")
    value = serializers.FloatField()
    is_goal_met = serializers.BooleanField(allow_null=True)

    def to_representation(self, instance: ChartPoint) -> dict[str, Any]:
        # A dashboard has thousands of points, and DRF's per-field dispatch would dominate its time.
        return {
            "date": instance.date.isoformat(),
            "value": round(instance.value, QUANTITY_DECIMALS),
            "isGoalMet": instance.is_goal_met,
        }


class ChartChangeSerializer(CamelCaseSerializer):
    value = serializers.FloatField()
    unit = serializers.CharField(help_text="Display text, such as `kg a week`.")
    sentiment = serializers.ChoiceField(build_choices(Sentiment))


class ChartSeriesSerializer(CamelCaseSerializer):
    metric = MetricSerializer()
    aggregation = serializers.ChoiceField(build_choices(Aggregation))
    value = QuantityField(allow_null=True, help_text="The headline value. Null with no data.")
    value_unit = serializers.CharField(help_text="Display text, such as `g a day`.")
    change = ChartChangeSerializer(allow_null=True)
    goal = QuantityField(allow_null=True, help_text="The goal line, on the scale of `points`.")
    points = ChartPointSerializer(many=True, help_text="Known days only; the others are gaps.")
    secondary_points = ChartPointSerializer(
        many=True, help_text="The weigh-ins behind a trend, or the sets that shade training days."
    )


class ChartSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(build_choices(ChartType), source="spec.type")
    title = serializers.CharField()
    range_label = serializers.CharField(source="spec.range_label")
    start_date = serializers.DateField(source="spec.date_range.start")
    end_date = serializers.DateField(source="spec.date_range.end")
    interval = serializers.ChoiceField(build_choices(Interval))
    series = ChartSeriesSerializer(many=True)
