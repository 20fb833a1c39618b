"""Every card type, as a discriminated union for OpenAPI."""

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from chalkline.coach.cards.base import CardSerializer
from chalkline.coach.cards.confirmation import ConfirmationCardSerializer
from chalkline.coach.cards.facts import FactsCardSerializer
from chalkline.coach.cards.progress import (
    ChartCardSerializer,
    DashboardCardSerializer,
    EvidenceCardSerializer,
    GoalCardSerializer,
)
from chalkline.coach.cards.reminders import ReminderCardSerializer
from chalkline.coach.cards.saved import SavedCardSerializer
from chalkline.coach.cards.training import WorkoutPlanCardSerializer

CARD_SERIALIZERS: list[type[CardSerializer]] = [
    SavedCardSerializer,
    ConfirmationCardSerializer,
    FactsCardSerializer,
    WorkoutPlanCardSerializer,
    ChartCardSerializer,
    EvidenceCardSerializer,
    DashboardCardSerializer,
    GoalCardSerializer,
    ReminderCardSerializer,
]


@extend_schema_field(
    PolymorphicProxySerializer(
        "MessageCard", {serializer.card_type: serializer for serializer in CARD_SERIALIZERS}, "type"
    )
)
class CardField(serializers.JSONField):
    pass
