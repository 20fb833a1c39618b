from typing import Any

from chalkline.analytics.charts.builder import build_charts
from chalkline.analytics.charts.types import ChartSpec
from chalkline.dashboards.models import Dashboard


def load_dashboard(dashboard: Dashboard) -> dict[str, Any]:
    """Return `dashboard` with the chart of each widget, as `DashboardDetailSerializer` reads it."""
    user = dashboard.user
    today = user.profile.get_local_date()
    rows = dashboard.widgets.values("client_id", "type", "metric_keys", "range", "aggregation")
    configs: dict[Any, Any] = {config.pop("client_id"): config for config in map(dict, rows)}
    charts = build_charts(user, [ChartSpec.from_range(today, **item) for item in configs.values()])
    widgets = [
        {**config, "client_id": client_id, "chart": chart}
        for (client_id, config), chart in zip(configs.items(), charts, strict=True)
    ]
    return {"id": dashboard.id, "title": dashboard.title, "widgets": widgets}
