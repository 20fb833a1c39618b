from chalkline.core.errors import ApiError
from chalkline.dashboards.models import MAX_DASHBOARD_COUNT, MAX_WIDGET_COUNT


class DashboardLimitError(ApiError):
    code = "dashboard_limit_reached"
    message = f"You can keep up to {MAX_DASHBOARD_COUNT} dashboards. Delete one to add another."


class WidgetLimitError(ApiError):
    code = "widget_limit_reached"
    message = f"A dashboard holds up to {MAX_WIDGET_COUNT} widgets. Remove one to add another."
