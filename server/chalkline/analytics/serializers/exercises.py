from rest_framework import serializers

from chalkline.analytics.charts.types import ChartRange
from chalkline.analytics.serializers.charts import ChartSerializer
from chalkline.analytics.serializers.metrics import QuantityField
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.core.units import WeightUnit
from chalkline.logbook.payloads import RecordType
from chalkline.logbook.serializers.entries import EntrySerializer


class ExerciseSummarySerializer(CamelCaseSerializer):
    exercise = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    unit = serializers.ChoiceField(build_choices(WeightUnit))
    estimated_one_rep_max = QuantityField(allow_null=True)
    max_load = QuantityField(allow_null=True)
    max_reps = serializers.IntegerField(allow_null=True)
    max_distance_m = QuantityField(allow_null=True)
    max_duration_sec = serializers.IntegerField(allow_null=True)
    last_date = serializers.DateField()
    is_new = serializers.BooleanField()
    is_plateau = serializers.BooleanField()


class RecordEventSerializer(CamelCaseSerializer):
    exercise = serializers.CharField()
    type = serializers.ChoiceField(build_choices(RecordType))
    date = serializers.DateField()
    entry_id = serializers.UUIDField()
    value = QuantityField()
    improvement = QuantityField(allow_null=True, help_text="Null for the first set logged.")
    unit = serializers.CharField()
    reps = serializers.IntegerField()
    load = QuantityField(help_text="In the user's units.")


class RecordsOverviewSerializer(CamelCaseSerializer):
    latest_record = RecordEventSerializer(allow_null=True)
    latest_record_chart = ChartSerializer(allow_null=True)
    exercises = ExerciseSummarySerializer(many=True)


class ExerciseQuerySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    range = serializers.ChoiceField(build_choices(ChartRange), default="90d")


class ExerciseHistorySerializer(CamelCaseSerializer):
    summary = ExerciseSummarySerializer()
    chart = ChartSerializer()
    records = RecordEventSerializer(many=True, help_text="Newest first.")
    sessions = EntrySerializer(many=True, help_text="The latest 50 entries, newest first.")
