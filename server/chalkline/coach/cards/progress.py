"""The cards that show progress: a chart, rows of evidence, a dashboard and a goal."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from rest_framework import serializers

from chalkline.analytics.charts.types import Chart, get_covering_range
from chalkline.analytics.goals.progress import GoalProgress
from chalkline.analytics.serializers.charts import ChartConfigSerializer, ChartSerializer
from chalkline.analytics.serializers.goals import GoalSerializer
from chalkline.coach.cards.base import Card, CardSerializer, build_card
from chalkline.core.choices import build_choices
from chalkline.core.entry_types import EntryKind
from chalkline.core.serializers import CamelCaseSerializer
from chalkline.dashboards.models import Dashboard
from chalkline.dashboards.starters import build_config


@dataclass(frozen=True)
class EvidenceRow:
    """A row that opens the entry `entry_id` or the chart `chart_config`, when it has one."""

    entry_kind: EntryKind
    title: str
    subtitle: str
    value: str = ""
    unit: str = ""
    entry_id: UUID | None = None
    chart_config: dict[str, Any] | None = None


class EvidenceRowSerializer(CamelCaseSerializer):
    entry_kind = serializers.ChoiceField(build_choices(EntryKind))
    title = serializers.CharField()
    subtitle = serializers.CharField()
    value = serializers.CharField()
    unit = serializers.CharField()
    entry_id = serializers.UUIDField(allow_null=True)
    chart_config = ChartConfigSerializer(allow_null=True)


class EvidenceCardSerializer(CardSerializer):
    card_type = "evidence"

    rows = EvidenceRowSerializer(many=True)


class ChartCardSerializer(CardSerializer):
    card_type = "chart"

    chart = ChartSerializer()
    config = ChartConfigSerializer(help_text="The widget that is closest to `chart`.")
    is_plateau = serializers.BooleanField()


class DashboardCardSerializer(CardSerializer):
    card_type = "dashboard"

    dashboard_id = serializers.UUIDField()
    title = serializers.CharField()
    widget_titles = serializers.ListField(child=serializers.CharField())


class GoalCardSerializer(CardSerializer):
    card_type = "goal"

    goal = GoalSerializer()


def build_evidence_cards(rows: Sequence[EvidenceRow]) -> list[Card]:
    """Return one card with `rows`, or none when there are no rows."""
    return [build_card(EvidenceCardSerializer, rows=rows)] if rows else []


def build_chart_card(chart: Chart, today: date, *, is_plateau: bool = False) -> Card:
    spec = chart.spec
    chart_range = get_covering_range(spec.date_range.start, today)
    config = build_config(spec.type, chart_range, chart.series[0].aggregation, *spec.metric_keys)
    return build_card(ChartCardSerializer, chart=chart, config=config, is_plateau=is_plateau)


def build_dashboard_card(dashboard: Dashboard, widget_titles: Sequence[str]) -> Card:
    fields = {"dashboard_id": dashboard.id, "title": dashboard.title}
    return build_card(DashboardCardSerializer, **fields, widget_titles=widget_titles)


def build_goal_card(progress: GoalProgress) -> Card:
    return build_card(GoalCardSerializer, goal=progress)
