from rest_framework import serializers

from chalkline.core.choices import build_choices
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.uploads.models import AttachmentKind


class UploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes a retry idempotent.")
    kind = serializers.ChoiceField(build_choices(AttachmentKind))
    file = serializers.FileField()


class AttachmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="client_id")
    user_id = serializers.UUIDField()
    kind = serializers.ChoiceField(build_choices(AttachmentKind))
    bytes = serializers.IntegerField(source="byte_count")
    created_at = serializers.DateTimeField()
