from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.core.units import WeightUnit
from chalkline.import_export.archive.collections import COLLECTIONS
from chalkline.import_export.models import ImportJob, ImportStatus
from chalkline.import_export.types import DateOrder, DistanceUnit, FormatName, Question
from chalkline.logbook.serializers.entries import EntrySerializer

COUNT_NAMES = ["trainingDays", "sets", "meal", "weight", "sleep", "habit", "custom", *COLLECTIONS]


class ImportOptionsSerializer(CamelCaseSerializer):
    units = serializers.ChoiceField(
        build_choices(WeightUnit), required=False, help_text="By default, the profile's."
    )
    distance_unit = serializers.ChoiceField(build_choices(DistanceUnit), required=False)
    date_order = serializers.ChoiceField(build_choices(DateOrder), required=False)


class ImportUploadSerializer(ImportOptionsSerializer):
    file = serializers.FileField(allow_empty_file=True)


class ImportCountSerializer(CamelCaseSerializer):
    name = serializers.ChoiceField(COUNT_NAMES)
    count = serializers.IntegerField()


@extend_schema_field(EntrySerializer(many=True))
class SerializedEntriesField(serializers.JSONField):
    pass


class ImportJobSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(build_choices(ImportStatus))
    format = serializers.ChoiceField(build_choices(FormatName))
    file_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    questions = serializers.ListField(
        child=serializers.ChoiceField(build_choices(Question)),
        help_text="The options that the file does not settle.",
    )
    units = serializers.ChoiceField(build_choices(WeightUnit))
    distance_unit = serializers.ChoiceField(build_choices(DistanceUnit))
    date_order = serializers.ChoiceField(build_choices(DateOrder), allow_null=True)
    counts = ImportCountSerializer(many=True, help_text="What is new, without zero counts.")
    entry_count = serializers.IntegerField(help_text="New entries.")
    duplicate_count = serializers.IntegerField(help_text="Entries that the logbook already has.")
    replaced_count = serializers.IntegerField(help_text="Superseded entries of earlier imports.")
    skipped_count = serializers.IntegerField()
    first_date = serializers.DateField(allow_null=True)
    last_date = serializers.DateField(allow_null=True)
    samples = SerializedEntriesField()
    failure_message = serializers.CharField(help_text="Why the status is `failed`.")
    progress = serializers.FloatField(help_text="From 0 to 1.")

    def to_representation(self, instance: ImportJob) -> dict[str, Any]:
        return {**super().to_representation(instance), "dateOrder": instance.date_order or None}


class SkippedRowQuerySerializer(CamelCaseSerializer):
    cursor = serializers.RegexField(r"^[0-9]{1,18}$", default="0", help_text="A page's `next`.")


class SkippedRowSerializer(CamelCaseSerializer):
    id = serializers.IntegerField()
    file_name = serializers.CharField()
    line_number = serializers.IntegerField(allow_null=True)
    text = serializers.CharField()
    reason = serializers.CharField()


class ExportQuerySerializer(CamelCaseSerializer):
    include_media = serializers.BooleanField(default=True)
