"""These cards hold no targets: the app computes those from its entries, as it does offline."""

from rest_framework import serializers

from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.training.models import WorkoutPlan


class WorkoutPlanCardSerializer(CardSerializer):
    card_type = "workout_plan"

    plan_id = serializers.UUIDField()
    title = serializers.CharField()


class ExerciseTargetCardSerializer(CardSerializer):
    card_type = "exercise_target"

    exercise = serializers.CharField()


def build_workout_plan_card(plan: WorkoutPlan) -> Card:
    return build_card(WorkoutPlanCardSerializer, plan_id=plan.id, title=plan.title)


def build_exercise_target_card(exercise: str) -> Card:
    return build_card(ExerciseTargetCardSerializer, exercise=exercise)
