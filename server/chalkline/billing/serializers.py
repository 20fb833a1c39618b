from rest_framework import serializers

from chalkline.accounts.models import PlanKey
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer


class DailyLimitsSerializer(CamelCaseSerializer):
    messages = serializers.IntegerField()
    upload_bytes = serializers.IntegerField()


class EntitlementsSerializer(CamelCaseSerializer):
    analysis_days = serializers.IntegerField()
    early_access = serializers.BooleanField()
    video = serializers.BooleanField()
    voice_replies = serializers.BooleanField()
    pro_model = serializers.BooleanField()


class SubscriptionPlanSerializer(CamelCaseSerializer):
    key = serializers.ChoiceField(build_choices(PlanKey))
    name = serializers.CharField()
    limits = DailyLimitsSerializer()
    entitlements = EntitlementsSerializer()


class UsageSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="usage.user_id")
    day = serializers.DateField(source="usage.day")
    flash_messages = serializers.IntegerField(source="usage.flash_messages")
    upload_bytes = serializers.IntegerField(source="usage.upload_bytes")
    resets_at = serializers.DateTimeField(source="usage.resets_at")
    plan = serializers.ChoiceField(build_choices(PlanKey), source="plan.key")
    limits = DailyLimitsSerializer(source="plan.limits")
    entitlements = EntitlementsSerializer(source="plan.entitlements")
