"""The card holds no steps: the app shows the plan as it is now."""

from rest_framework import serializers

from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.training.models import WorkoutPlan


class WorkoutPlanCardSerializer(CardSerializer):
    card_type = "workout_plan"

    plan_id = serializers.UUIDField()
    title = serializers.CharField()


def build_workout_plan_card(plan: WorkoutPlan) -> Card:
    return build_card(WorkoutPlanCardSerializer, plan_id=plan.id, title=plan.title)
