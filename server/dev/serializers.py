from rest_framework import serializers

from chalkline.accounts.models import PlanKey
from chalkline.accounts.serializers import ProfileChangesSerializer, TokenPairSerializer
from chalkline.accounts.social import ProviderName
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from dev.seed.accounts import History


class NewAccountSerializer(ProfileChangesSerializer):
    plan = serializers.ChoiceField(build_choices(PlanKey))
    history = serializers.ChoiceField(build_choices(History))


class AccountSessionSerializer(TokenPairSerializer):
    email = serializers.EmailField()


class ProviderChoiceSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(build_choices(ProviderName))


class MailQuerySerializer(CamelCaseSerializer):
    to = serializers.EmailField()


class PlanChangeSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(build_choices(PlanKey))


class UsageChangeSerializer(CamelCaseSerializer):
    flash_messages = serializers.IntegerField(min_value=0, max_value=1_000_000)
