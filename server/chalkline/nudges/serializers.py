from rest_framework import serializers

from chalkline.coach.formatting import remove_emphasis
from chalkline.core.choices import build_choices
from chalkline.core.entry_types import EntryKind
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.nudges.models import CoachNudge, NudgeReason


class NudgeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    reason = serializers.ChoiceField(build_choices(NudgeReason))
    sent_at = serializers.DateTimeField()
    message_id = serializers.UUIDField(source="message.client_id")
    text = serializers.SerializerMethodField()

    def get_text(self, nudge: CoachNudge) -> str:
        return remove_emphasis(nudge.message.text)


class ReminderOccurrenceSerializer(CamelCaseSerializer):
    reminder_id = serializers.UUIDField()
    fire_at = serializers.DateTimeField()
    text = serializers.CharField()
    entry_kind = serializers.ChoiceField(
        build_choices(EntryKind), allow_null=True, help_text="What the reminder is about."
    )


class NotificationsSerializer(CamelCaseSerializer):
    occurrences = ReminderOccurrenceSerializer(many=True, help_text="The earliest 60, in order.")
    nudges = NudgeSerializer(many=True, help_text="From the last 24 hours of this sign-in.")
