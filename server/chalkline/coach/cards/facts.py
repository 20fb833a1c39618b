from collections.abc import Sequence

from rest_framework import serializers

from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.coach.models import UserFact


class FactsCardSerializer(CardSerializer):
    card_type = "facts"

    fact_ids = serializers.ListField(child=serializers.UUIDField())


def build_facts_card(facts: Sequence[UserFact]) -> Card:
    return build_card(FactsCardSerializer, fact_ids=[fact.id for fact in facts])
