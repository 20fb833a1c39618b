from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from chalkline.accounts.models import GoalType, PlanKey, ThemeName
from chalkline.accounts.social import ProviderName
from chalkline.core.bounds import MAX_KEY_LENGTH
from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer, ChangesSerializer
from chalkline.core.text import convert_to_snake_case
from chalkline.core.units import WeightUnit

get_timezone_names = cache(available_timezones)


def validate_timezone_name(name: str) -> None:
    if name not in get_timezone_names():
        raise serializers.ValidationError("That time zone isn’t recognised.")


class GoalTypeField(serializers.ChoiceField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(convert_to_snake_case(str(data)[:MAX_KEY_LENGTH]))


class LoginEmailSerializer(CamelCaseSerializer):
    email = serializers.EmailField(
        max_length=254, error_messages={"invalid": "Enter a valid e-mail address."}
    )

    def validate_email(self, email: str) -> str:
        return email.lower()


class LoginCodeSerializer(LoginEmailSerializer):
    code = serializers.CharField(max_length=20)

    def validate_code(self, code: str) -> str:
        return "".join(code.replace("-", " ").split())


class IdentityProviderSerializer(CamelCaseSerializer):
    name = serializers.ChoiceField(build_choices(ProviderName))
    web_client_id = serializers.CharField(allow_null=True)
    ios_client_id = serializers.CharField(allow_null=True)


class IdTokenSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(build_choices(ProviderName))
    id_token = serializers.CharField(max_length=8_000)


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=2_000)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class ProfileSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(source="user.email", read_only=True)
    display_name = serializers.CharField(max_length=60, allow_blank=True)
    units = serializers.ChoiceField(build_choices(WeightUnit))
    goal_type = GoalTypeField(build_choices(GoalType))
    theme = serializers.ChoiceField(build_choices(ThemeName))
    plan = serializers.ChoiceField(build_choices(PlanKey), read_only=True)
    proactive_enabled = serializers.BooleanField()
    timezone = serializers.CharField(validators=[validate_timezone_name])
    llm_consent = serializers.BooleanField()
    llm_consent_at = serializers.DateTimeField(read_only=True, allow_null=True)
    created_at = serializers.DateTimeField(read_only=True)


class ProfileChangesSerializer(ChangesSerializer, ProfileSerializer):
    """An omitted field keeps its value, so one device does not undo another's change."""
