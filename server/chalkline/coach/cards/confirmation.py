from collections.abc import Sequence
from dataclasses import dataclass, replace

from rest_framework import serializers

from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.serializers.entries import EntrySerializer

# What a reply says while it has an open confirmation card.
CONFIRMATION_PROMPTS = {
    "all": "Nothing is saved yet. Please check this first.",
    "rest": "The rest isn’t saved until you check it.",
    "correction": "Nothing is changed yet. Please check this first.",
}


@dataclass(frozen=True)
class ConfirmationOption:
    """A button with `label` that saves `entry`."""

    label: str
    entry: EntryData


class ConfirmationOptionSerializer(CamelCaseSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    entry = EntrySerializer()


class ConfirmationCardSerializer(CardSerializer):
    card_type = "needs_confirmation"

    draft = EntrySerializer()
    reason = serializers.CharField()
    options = ConfirmationOptionSerializer(many=True)
    is_discarded = serializers.BooleanField()


def build_confirmation_card(
    draft: EntryData, reason: str, options: Sequence[ConfirmationOption] = ()
) -> Card:
    # Every option has the draft's ID, so a choice and an edit cannot add two entries.
    same_id_options = [
        replace(option, entry=replace(option.entry, id=draft.id)) for option in options
    ]
    return build_card(
        ConfirmationCardSerializer,
        draft=draft,
        reason=reason,
        options=same_id_options,
        is_discarded=False,
    )


def is_open_confirmation(card: Card) -> bool:
    return card["type"] == ConfirmationCardSerializer.card_type and not card["isDiscarded"]
