"""Archive types that differ from the API's: they have no IDs and no computed fields."""

from typing import Any

from rest_framework import serializers

from chalkline.analytics.serializers.charts import ChartConfigSerializer
from chalkline.analytics.serializers.goals import GoalInputSerializer
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.dashboards.models import MAX_WIDGET_COUNT
from chalkline.dashboards.serializers import DashboardInputSerializer
from chalkline.training.models import MAX_TITLE_LENGTH
from chalkline.training.serializers import PlanStepValuesSerializer
from chalkline.training.validation import MAX_STEP_COUNT


class ArchivedGoalSerializer(GoalInputSerializer):
    start_date = serializers.DateField()


class ArchivedPlanSerializer(CamelCaseSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    steps = serializers.ListSerializer[Any](
        child=PlanStepValuesSerializer(), max_length=MAX_STEP_COUNT
    )


class ArchivedDashboardSerializer(DashboardInputSerializer):
    widgets = serializers.ListSerializer[Any](
        child=ChartConfigSerializer(), max_length=MAX_WIDGET_COUNT
    )
