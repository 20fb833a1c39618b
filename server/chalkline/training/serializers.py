from typing import Any

from rest_framework import serializers

from chalkline.core import bounds
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer, ChangesSerializer
from chalkline.core.units import WeightUnit
from chalkline.parsing.commands.training import DEFAULT_REST_SEC, PlanStepValues
from chalkline.parsing.exercises.load_kinds import LoadKind
from chalkline.parsing.exercises.names import LoadType
from chalkline.training.duration import estimate_duration_min, round_duration_min
from chalkline.training.models import MAX_TITLE_LENGTH, SessionState, WorkoutPlan
from chalkline.training.progression.types import Measure, TargetReason
from chalkline.training.validation import MAX_STEP_COUNT

MAX_POSITION_INDEX = 1_000


class PlanStepValuesSerializer(CamelCaseSerializer):
    exercise = serializers.CharField(max_length=bounds.MAX_KEY_LENGTH)
    sets = serializers.IntegerField()
    reps = serializers.IntegerField(allow_null=True, default=None)
    duration_sec = serializers.IntegerField(allow_null=True, default=None)
    load = serializers.FloatField(allow_null=True, default=None)
    load_unit = serializers.ChoiceField(build_choices(WeightUnit), allow_null=True, default=None)
    rest_sec = serializers.IntegerField(default=DEFAULT_REST_SEC)
    is_superset_with_next = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> PlanStepValues:
        return PlanStepValues.model_construct(**attrs)


class SetValuesSerializer(CamelCaseSerializer):
    load = serializers.FloatField()
    amount = serializers.IntegerField(help_text="Reps or seconds, by `measure`.")


class TargetSerializer(SetValuesSerializer):
    reason = serializers.ChoiceField(build_choices(TargetReason))
    change = SetValuesSerializer()


class PastSessionSerializer(CamelCaseSerializer):
    local_date = serializers.DateField()
    set_count = serializers.IntegerField()


class ExerciseTargetsSerializer(CamelCaseSerializer):
    exercise = serializers.CharField()
    set_count = serializers.IntegerField(source="prescription.set_count")
    measure = serializers.ChoiceField(build_choices(Measure), source="prescription.measure")
    load_kind = serializers.ChoiceField(build_choices(LoadKind), source="prescription.load_kind")
    unit = serializers.ChoiceField(build_choices(WeightUnit), source="prescription.unit")
    target = TargetSerializer()
    following_targets = TargetSerializer(
        many=True, help_text="Each follows a session that made the target before it."
    )
    previous_sets = SetValuesSerializer(many=True)
    last_session = PastSessionSerializer(
        allow_null=True, help_text="The latest session that `target` accounts for."
    )


class WorkoutPlanStepSerializer(PlanStepValuesSerializer):
    prescribed_at = serializers.DateTimeField(read_only=True)
    load_type = serializers.ChoiceField(build_choices(LoadType), read_only=True)
    equipment = serializers.CharField(read_only=True)
    targets = ExerciseTargetsSerializer(read_only=True)


class WorkoutPlanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    steps = serializers.ListSerializer[Any](
        child=WorkoutPlanStepSerializer(), max_length=MAX_STEP_COUNT
    )
    last_completed_at = serializers.DateTimeField(read_only=True, allow_null=True)
    duration_min = serializers.SerializerMethodField("get_duration_min")

    def get_duration_min(self, plan: WorkoutPlan) -> int:
        return round_duration_min(estimate_duration_min(plan.steps.all()))


class WorkoutPlanChangesSerializer(ChangesSerializer, WorkoutPlanSerializer):
    """`steps` replaces the whole ordered list."""


class StarterPlanSerializer(CamelCaseSerializer):
    title = serializers.CharField()
    steps = PlanStepValuesSerializer(many=True)


class WorkoutSessionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="client_id", read_only=True)
    plan_id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    state = serializers.ChoiceField(build_choices(SessionState))
    current_step = serializers.IntegerField(min_value=0, max_value=MAX_POSITION_INDEX)
    current_set = serializers.IntegerField(min_value=0, max_value=MAX_POSITION_INDEX)
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()


class WorkoutSessionQuerySerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(build_choices(SessionState), required=False)
