from rest_framework import serializers

from chalkline.catalog.models import FoodSource
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.parsing.exercises.load_kinds import LoadKind
from chalkline.parsing.exercises.names import Equipment, LoadType


class FoodSearchQuerySerializer(CamelCaseSerializer):
    q = serializers.CharField(max_length=100, allow_blank=True)


class FoodPortionSerializer(CamelCaseSerializer):
    quantity = serializers.FloatField()
    unit = serializers.CharField()
    grams = serializers.FloatField(help_text="The weight of `quantity` units together.")


class FoodSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    barcode = serializers.CharField(allow_null=True)
    name = serializers.CharField()
    brand = serializers.CharField(allow_blank=True)
    data_source = serializers.ChoiceField(build_choices(FoodSource), source="source")
    serving_g = serializers.FloatField(allow_null=True)
    is_weighed = serializers.BooleanField(
        help_text="False when the user gave no weight, so that the portion's grams are nominal."
    )
    kcal100 = serializers.FloatField()
    protein100 = serializers.FloatField(allow_null=True)
    carbs100 = serializers.FloatField(allow_null=True)
    fat100 = serializers.FloatField(allow_null=True)
    portions = FoodPortionSerializer(many=True, help_text="The usual portion is first.")


class ExerciseSerializer(CamelCaseSerializer):
    name = serializers.CharField(help_text="The canonical lowercase name that a set stores.")
    load_type = serializers.ChoiceField(build_choices(LoadType))
    load_kind = serializers.ChoiceField(build_choices(LoadKind))
    equipment = serializers.ChoiceField(build_choices(Equipment))
    muscles = serializers.ListField(child=serializers.CharField())
    aliases = serializers.ListField(child=serializers.CharField())
    is_common = serializers.BooleanField()
