from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from rest_framework import serializers

from chalkline.analytics.serializers.charts import ChartConfigSerializer, ChartSerializer
from chalkline.core.serializers import CamelCaseSerializer, ChangesSerializer
from chalkline.dashboards.errors import WidgetLimitError
from chalkline.dashboards.models import MAX_TITLE_LENGTH, MAX_WIDGET_COUNT
from chalkline.dashboards.starters import WidgetConfig


class WidgetIdField(serializers.UUIDField):
    """Map an ID that is not a UUID to one, always the same, so that it survives edits."""

    def to_internal_value(self, data: Any) -> UUID:
        text = serializers.CharField().run_validation(data)
        try:
            return UUID(text)
        except ValueError:
            return uuid5(NAMESPACE_OID, text)


class WidgetInputSerializer(ChartConfigSerializer):
    id = WidgetIdField(source="client_id", required=False)


class DashboardInputSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    widgets: serializers.ListSerializer[WidgetConfig] = serializers.ListSerializer(
        child=WidgetInputSerializer(),
        required=False,
        max_length=MAX_WIDGET_COUNT,
        error_messages={"max_length": WidgetLimitError.message},
    )

    def validate_widgets(self, widgets: list[WidgetConfig]) -> list[WidgetConfig]:
        ids = [widget["client_id"] for widget in widgets if "client_id" in widget]
        if len(ids) != len(set(ids)):
            raise serializers.ValidationError("Each widget needs its own ID.")
        return widgets


class DashboardChangesSerializer(ChangesSerializer, DashboardInputSerializer):
    """`widgets` replaces the whole ordered list."""


class WidgetSerializer(ChartConfigSerializer):
    id = serializers.UUIDField(source="client_id")


class WidgetDetailSerializer(WidgetSerializer):
    chart = ChartSerializer()


class DashboardSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    title = serializers.CharField()
    widgets = WidgetSerializer(many=True)


class DashboardDetailSerializer(DashboardSerializer):
    widgets = WidgetDetailSerializer(many=True)
