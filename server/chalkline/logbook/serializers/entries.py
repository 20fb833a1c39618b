"""An entry in JSON: a union of six types, discriminated by `kind`."""

from collections.abc import Mapping
from functools import cached_property
from typing import Any

from django.utils import timezone
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.utils import Direction
from pydantic import ConfigDict, TypeAdapter
from rest_framework import serializers

from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer, convert_to_camel_case
from chalkline.logbook.payloads import EntryData, EntrySource
from chalkline.logbook.serializers.payloads import (
    HabitSerializer,
    MealSerializer,
    MeasurementSerializer,
    WorkoutSetSerializer,
)


class BaseEntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    occurred_at = serializers.DateTimeField()
    local_date = serializers.DateField(default=None)
    source = serializers.ChoiceField(build_choices(EntrySource), default="manual")  # type: ignore[assignment]
    note = serializers.CharField(allow_blank=True, default="")
    updated_at = serializers.DateTimeField()
    changed_at = serializers.DateTimeField(read_only=True, allow_null=True)
    deleted = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> EntryData:
        if attrs["local_date"] is None:
            try:
                local_date = timezone.localdate(attrs["occurred_at"], self.context.get("zone"))
            except OverflowError as error:
                raise serializers.ValidationError("That date is out of range.") from error
            attrs["local_date"] = local_date
        return EntryData(**attrs)


class WorkoutEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["workout"])
    sets = WorkoutSetSerializer(many=True)


class MealEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["meal"])
    meal = MealSerializer()


class WeightEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["weight"])
    measurement = MeasurementSerializer()


class SleepEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["sleep"])
    measurement = MeasurementSerializer()


class HabitEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["habit"])
    habit = HabitSerializer()


class CustomEntrySerializer(BaseEntrySerializer):
    kind = serializers.ChoiceField(["custom"])
    measurement = MeasurementSerializer()


SERIALIZERS_BY_KIND: dict[str, type[BaseEntrySerializer]] = {
    "workout": WorkoutEntrySerializer,
    "meal": MealEntrySerializer,
    "weight": WeightEntrySerializer,
    "sleep": SleepEntrySerializer,
    "habit": HabitEntrySerializer,
    "custom": CustomEntrySerializer,
}

ENTRY_ADAPTER: TypeAdapter[EntryData | None] = TypeAdapter(
    # Pydantic accepts `config` only for a type that is not itself a dataclass.
    EntryData | None,
    config=ConfigDict(alias_generator=convert_to_camel_case),
)
PAYLOAD_NAMES = ("sets", "meal", "measurement", "habit")
WRITE_ONLY_FIELDS = {"measurement": {"label", "aggregation"}}


class EntrySerializer(CamelCaseSerializer):
    """Convert between JSON and `EntryData`. Defaults use the context's `zone` and `units`."""

    @cached_property
    def variants(self) -> dict[str, BaseEntrySerializer]:
        return {
            kind: serializer_class(context=self.context)
            for kind, serializer_class in SERIALIZERS_BY_KIND.items()
        }

    def to_representation(self, instance: EntryData) -> dict[str, Any]:
        # Pydantic renders the fields that the variants declare several times faster than DRF.
        values: dict[str, Any] = ENTRY_ADAPTER.dump_python(
            instance, mode="json", by_alias=True, exclude=WRITE_ONLY_FIELDS
        )
        for name in PAYLOAD_NAMES:
            if name not in self.variants[instance.kind].fields:
                del values[name]
        return values

    def to_internal_value(self, data: Any) -> Any:
        kind = str(data.get("kind")) if isinstance(data, Mapping) else ""
        if kind not in self.variants:
            raise serializers.ValidationError({"kind": "That kind of entry isn’t supported."})
        return self.variants[kind].run_validation(data)


class EntrySchema(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    target_class = EntrySerializer
    priority = 1

    def map_serializer(self, auto_schema: Any, direction: Direction) -> dict[str, Any]:
        variants = SERIALIZERS_BY_KIND.values()
        return {
            "oneOf": [
                auto_schema.resolve_serializer(variant, direction).ref for variant in variants
            ]
        }
