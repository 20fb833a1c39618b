from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from chalkline.accounts.models import User
from chalkline.analytics.charts.builder import build_charts
from chalkline.analytics.charts.types import ChartSpec
from chalkline.dashboards.models import Dashboard


@dataclass(frozen=True)
class DashboardDetail:
    id: UUID
    user_id: UUID
    title: str
    # The fields of each widget, and its `chart`.
    widgets: list[dict[str, Any]]


def get_dashboard(user: User, dashboard_id: UUID) -> Dashboard:
    return get_object_or_404(user.dashboards, id=dashboard_id)


def load_dashboard(dashboard: Dashboard) -> DashboardDetail:
    user, widgets = dashboard.user, dashboard.widgets.all()
    specs = [
        ChartSpec.from_range(
            user.profile.get_local_date(),
            type=widget.type,
            metric_keys=widget.metric_keys,
            range=widget.range,
            aggregation=widget.aggregation,
        )
        for widget in widgets
    ]
    widget_details = [
        {**vars(widget), "chart": chart}
        for widget, chart in zip(widgets, build_charts(user, specs), strict=True)
    ]
    return DashboardDetail(dashboard.id, user.id, dashboard.title, widget_details)
