from rest_framework import serializers

from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.logbook.payloads import EntryData
from chalkline.logbook.serializers.entries import EntrySerializer


class SavedCardSerializer(CardSerializer):
    card_type = "saved"

    entry = EntrySerializer(help_text="As it was saved. The logbook has its current state.")
    previous_entry = EntrySerializer(allow_null=True, help_text="The version that undo restores.")
    is_undone = serializers.BooleanField()


def build_saved_card(entry: EntryData, previous_entry: EntryData | None = None) -> Card:
    """Return the card of a new `entry`, or of a correction or deletion of `previous_entry`."""
    return build_card(
        SavedCardSerializer, entry=entry, previous_entry=previous_entry, is_undone=False
    )
