from rest_framework import serializers

from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.core.units import WeightUnit
from chalkline.logbook.payloads import RecordType


class PersonalRecordSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField()
    exercise = serializers.CharField()
    type = serializers.ChoiceField(build_choices(RecordType))
    value = serializers.FloatField(help_text="In kg, or a count for `max_reps`.")
    entry_id = serializers.UUIDField(source="entry.client_id")
    achieved_at = serializers.DateTimeField()
    local_date = serializers.DateField()
    reps = serializers.IntegerField(allow_null=True)
    load = serializers.FloatField()
    load_unit = serializers.ChoiceField(build_choices(WeightUnit))
