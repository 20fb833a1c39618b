from collections.abc import Sequence

from django.db import transaction

from chalkline.accounts.models import User
from chalkline.analytics.metrics.registry import rename_exercise_in_key
from chalkline.core.locks import acquire_transaction_lock
from chalkline.dashboards.errors import DashboardLimitError, WidgetLimitError
from chalkline.dashboards.models import (
    MAX_DASHBOARD_COUNT,
    MAX_WIDGET_COUNT,
    Dashboard,
    DashboardSetup,
    Widget,
)
from chalkline.dashboards.starters import STARTER_TITLE, STARTER_WIDGETS, WidgetConfig
from chalkline.events.publishing import publish_event

DASHBOARDS_TAG = "dashboards"


def ensure_starter_dashboard(user: User) -> None:
    """Create the starter dashboard, once, after onboarding has set the goal type."""
    if not user.profile.is_onboarded or DashboardSetup.objects.filter(user=user).exists():
        return
    with transaction.atomic():
        _, is_created = DashboardSetup.objects.get_or_create(user=user)
        if is_created:
            dashboard = user.dashboards.create(
                title=STARTER_TITLE, created_at=user.profile.created_at
            )
            create_widgets(dashboard, STARTER_WIDGETS[user.profile.goal_type])


def delete_unedited_starter(user: User) -> None:
    """Call before restoring dashboards, which can include a starter of their own."""
    DashboardSetup.objects.get_or_create(user=user)
    starter = user.dashboards.filter(title=STARTER_TITLE, created_at=user.profile.created_at)
    starter_configs = STARTER_WIDGETS[user.profile.goal_type]
    configs = Widget.objects.filter(dashboard__in=starter).values(*starter_configs[0])
    if list(configs) == starter_configs:
        starter.delete()


def reset_starter_dashboard(user: User) -> None:
    """Let `ensure_starter_dashboard` run again if `user` has no dashboard."""
    if not user.dashboards.exists():
        DashboardSetup.objects.filter(user=user).delete()


@transaction.atomic
def create_dashboard(*, user: User, title: str, widgets: Sequence[WidgetConfig] = ()) -> Dashboard:
    lock_dashboards(user)
    if user.dashboards.count() >= MAX_DASHBOARD_COUNT:
        raise DashboardLimitError
    dashboard = user.dashboards.create(title=title)
    create_widgets(dashboard, widgets)
    publish_event(user.id, DASHBOARDS_TAG)
    return dashboard


@transaction.atomic
def update_dashboard(
    *, dashboard: Dashboard, title: str | None = None, widgets: Sequence[WidgetConfig] | None = None
) -> None:
    """Change the fields that are given. `widgets` replaces the whole ordered list."""
    lock_dashboards(dashboard.user)
    if title is not None:
        dashboard.title = title
        dashboard.save(update_fields=["title"])
    if widgets is not None:
        dashboard.widgets.all().delete()
        create_widgets(dashboard, widgets)
    publish_event(dashboard.user_id, DASHBOARDS_TAG)


def delete_dashboard(*, dashboard: Dashboard) -> None:
    dashboard.delete()
    publish_event(dashboard.user_id, DASHBOARDS_TAG)


@transaction.atomic
def add_widget(*, dashboard: Dashboard, config: WidgetConfig) -> None:
    """Append a widget, unless an equal one exists, which makes a retry safe."""
    lock_dashboards(dashboard.user)
    if dashboard.widgets.filter(**config).exists():
        return
    widget_count = dashboard.widgets.count()
    if widget_count >= MAX_WIDGET_COUNT:
        raise WidgetLimitError
    dashboard.widgets.create(index=widget_count, **config)
    publish_event(dashboard.user_id, DASHBOARDS_TAG)


def rename_exercise_in_widgets(*, user: User, old_name: str, new_name: str) -> None:
    widgets = list(Widget.objects.filter(dashboard__user=user))
    for widget in widgets:
        keys = (rename_exercise_in_key(key, old_name, new_name) for key in widget.metric_keys)
        widget.metric_keys = list(dict.fromkeys(keys))
    Widget.objects.bulk_update(widgets, ["metric_keys"])


def lock_dashboards(user: User) -> None:
    acquire_transaction_lock(f"dashboards:{user.id}")


def create_widgets(dashboard: Dashboard, configs: Sequence[WidgetConfig]) -> None:
    Widget.objects.bulk_create(
        Widget(dashboard=dashboard, index=index, **config) for index, config in enumerate(configs)
    )
