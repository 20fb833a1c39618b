from rest_framework import serializers

from chalkline.accounts.models import PlanKey
from chalkline.billing.models import MAX_PROMO_CODE_LENGTH
from chalkline.billing.plans import PaidPlanKey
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


class PriceSerializer(CamelCaseSerializer):
    amount = serializers.DecimalField(max_digits=None, decimal_places=2)
    currency = serializers.CharField()


class SubscriptionPlanSerializer(CamelCaseSerializer):
    key = serializers.ChoiceField(build_choices(PlanKey))
    name = serializers.CharField()
    limits = DailyLimitsSerializer()
    entitlements = EntitlementsSerializer()
    monthly_price = PriceSerializer(allow_null=True)


class UsageSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="usage.user_id")
    day = serializers.DateField(source="usage.day")
    flash_messages = serializers.IntegerField(source="usage.flash_messages")
    upload_bytes = serializers.IntegerField(source="usage.upload_bytes")
    resets_at = serializers.DateTimeField(source="usage.resets_at")
    plan = serializers.ChoiceField(build_choices(PlanKey), source="plan.key")
    limits = DailyLimitsSerializer(source="plan.limits")
    entitlements = EntitlementsSerializer(source="plan.entitlements")


class SubscriptionSerializer(CamelCaseSerializer):
    period_ends_at = serializers.DateTimeField()
    is_renewing = serializers.BooleanField()
    is_purchased = serializers.BooleanField()


class CurrentPlanSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(build_choices(PlanKey))
    subscription = SubscriptionSerializer(allow_null=True)


class PromoCodeLookupSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=MAX_PROMO_CODE_LENGTH)


class PromoCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    percent_off = serializers.IntegerField()


class CheckoutSelectionSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(build_choices(PaidPlanKey), required=False)
    promo_code = serializers.CharField(max_length=MAX_PROMO_CODE_LENGTH, required=False)


class CheckoutLinkSerializer(CamelCaseSerializer):
    url = serializers.URLField()
