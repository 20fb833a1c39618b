from datetime import UTC, datetime
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.parsing.commands.reminders import MAX_REMINDER_LENGTH, Frequency
from chalkline.reminders.errors import PastScheduleError
from chalkline.reminders.rule_syntax import separate_start

MAX_RULE_LENGTH = 300


class ReminderInputSerializer(CamelCaseSerializer):
    text = serializers.CharField(max_length=MAX_REMINDER_LENGTH)
    rrule = serializers.CharField(
        max_length=MAX_RULE_LENGTH,
        required=False,
        allow_blank=True,
        allow_null=True,
        help_text="In the profile's time zone. Null for a one-time reminder.",
    )
    next_fire_at = serializers.DateTimeField(
        source="starts_at",
        required=False,
        allow_null=True,
        help_text="The time of a one-time reminder, or the DTSTART of `rrule`.",
        validators=[
            MinValueValidator(datetime(2020, 1, 1, tzinfo=UTC), PastScheduleError.message),
            MaxValueValidator(datetime(2100, 1, 1, tzinfo=UTC), "Choose an earlier date."),
        ],
    )
    adaptive = serializers.BooleanField(required=False)
    active = serializers.BooleanField(required=False)
    condition_metric_key = serializers.CharField(max_length=200, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("rrule") is not None:
            zone = self.context["user"].profile.zone
            attrs["rrule"], start = separate_start(attrs["rrule"], zone)
            attrs["starts_at"] = start or attrs.get("starts_at")
        if attrs.get("starts_at") is None:
            attrs.pop("starts_at", None)
        if not (self.partial or attrs.get("rrule") or attrs.get("starts_at")):
            raise serializers.ValidationError({"nextFireAt": "Choose a time."})
        return attrs


class ReminderScheduleSerializer(CamelCaseSerializer):
    frequency = serializers.ChoiceField(build_choices(Frequency))
    interval = serializers.IntegerField()
    hours = serializers.ListField(child=serializers.IntegerField())
    minute = serializers.IntegerField()
    weekdays = serializers.ListField(child=serializers.IntegerField(), help_text="Monday is 0.")
    month_days = serializers.ListField(child=serializers.IntegerField(), help_text="-1 is last.")
    week_of_month = serializers.IntegerField(allow_null=True, help_text="-1 is last.")
    # These two are optional because the reminder cards stored in older messages lack them.
    months = serializers.ListField(
        child=serializers.IntegerField(), required=False, help_text="January is 1. Empty is all."
    )
    week_start = serializers.IntegerField(required=False, help_text="Monday is 0.")
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)


class ReminderConditionSerializer(CamelCaseSerializer):
    metric_key = serializers.CharField(source="key")
    metric_label = serializers.CharField(source="label")


class ReminderSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="reminder.id")
    user_id = serializers.UUIDField(source="reminder.user_id")
    text = serializers.CharField(source="reminder.text")
    rrule = serializers.CharField(source="reminder.rrule", allow_null=True)
    next_fire_at = serializers.DateTimeField(allow_null=True, help_text="Null once it has ended.")
    adaptive = serializers.BooleanField(source="reminder.adaptive")
    active = serializers.BooleanField(source="reminder.active")
    schedule = ReminderScheduleSerializer()
    condition = ReminderConditionSerializer(source="condition_metric", allow_null=True)
