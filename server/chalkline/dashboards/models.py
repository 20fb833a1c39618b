import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.timezone import now

from chalkline.accounts.models import User
from chalkline.analytics.charts.types import ChartRange, ChartType
from chalkline.analytics.formulas.daily_values import Aggregation
from chalkline.core.choices import build_choices

MAX_TITLE_LENGTH = 60
MAX_WIDGET_COUNT = 24
MAX_DASHBOARD_COUNT = 30


class Dashboard(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="dashboards")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    created_at = models.DateTimeField(default=now)

    class Meta:
        ordering = ["created_at"]


class Widget(models.Model):
    dashboard = models.ForeignKey(Dashboard, models.CASCADE, related_name="widgets", db_index=False)
    # The API's `id`. It survives edits and reordering, so a home screen widget can refer to it.
    client_id = models.UUIDField(default=uuid.uuid4)
    index = models.PositiveSmallIntegerField()
    type = models.CharField(choices=build_choices(ChartType))
    metric_keys = ArrayField(models.CharField())
    range = models.CharField(choices=build_choices(ChartRange))
    aggregation = models.CharField(choices=build_choices(Aggregation))

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["dashboard", "index"], name="widget_index_unique"),
            models.UniqueConstraint(fields=["dashboard", "client_id"], name="widget_id_unique"),
        ]


class DashboardSetup(models.Model):
    """Records that a user got the starter dashboard, so that deleting it is final."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
