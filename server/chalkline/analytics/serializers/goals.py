from rest_framework import serializers

from chalkline.analytics.models import GoalDirection, GoalPeriod
from chalkline.analytics.serializers.metrics import MetricKeyField, MetricSerializer, QuantityField
from chalkline.core.bounds import MAX_KEY_LENGTH
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer


class GoalInputSerializer(CamelCaseSerializer):
    metric = MetricKeyField()
    target = serializers.FloatField()
    unit = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_KEY_LENGTH,
        help_text="The unit of `target`. By default, the metric's unit for this user.",
    )
    direction = serializers.ChoiceField(build_choices(GoalDirection))
    period = serializers.ChoiceField(build_choices(GoalPeriod))
    active = serializers.BooleanField(required=False)


class GoalDaySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    value = QuantityField(allow_null=True)
    is_met = serializers.BooleanField(allow_null=True)


class GoalProgressSerializer(CamelCaseSerializer):
    """Quantities are in the unit of the goal's `metricInfo`."""

    target = QuantityField()
    current = QuantityField(allow_null=True)
    remaining = QuantityField(allow_null=True, help_text="`target` minus `current`.")
    fraction = QuantityField(help_text="From 0 to 1.")
    is_met = serializers.BooleanField()
    weekly_rate = QuantityField(allow_null=True)
    projected_date = serializers.DateField(allow_null=True)
    met_day_count = serializers.IntegerField()
    days = GoalDaySerializer(many=True, help_text="The last seven days, today last.")


class GoalSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="goal.id")
    user_id = serializers.UUIDField(source="goal.user_id")
    metric = serializers.CharField(source="goal.metric")
    target = serializers.FloatField(source="goal.target")
    unit = serializers.CharField(source="goal.unit")
    direction = serializers.ChoiceField(build_choices(GoalDirection), source="goal.direction")
    period = serializers.ChoiceField(build_choices(GoalPeriod), source="goal.period")
    active = serializers.BooleanField(source="goal.active")
    metric_info = MetricSerializer(source="metric")
    progress = GoalProgressSerializer(source="*")
