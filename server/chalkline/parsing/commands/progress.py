"""Commands for charts, dashboards and goals. `query_metric` lists the metric keys."""

from typing import Literal

from pydantic import Field

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import Name, Period

MAX_SUBJECT_COUNT = 6


class ShowChart(Command):
    """Show a chart of one or more metrics in the conversation."""

    metric_keys: list[Name] = Field(min_length=1, max_length=MAX_SUBJECT_COUNT)
    type: Literal["line", "bar", "heatmap", "stat", "summary"] | None = None
    aggregation: Literal["sum", "avg", "last", "max"] | None = None
    period: Period | None = None


class AddWidget(ShowChart):
    """Add a chart to one of the user's dashboards."""

    dashboard_title: str = Field(default="", description="Omit for the first dashboard.")


class CreateDashboard(Command):
    """Create a dashboard with one widget for each metric."""

    metric_keys: list[Name] = Field(min_length=1, max_length=2 * MAX_SUBJECT_COUNT)
    title: str = Field(default="", description="Omit when the user gave no name.")
    period: Period | None = None


class SuggestMetrics(Command):
    """Offer the tracked metrics nearest to a name that is not one."""

    name: str = ""


class SetGoal(Command):
    """Set a daily or weekly goal, or a level to reach, such as a target weight."""

    metric_key: Name
    target: float
    unit: str = Field(default="", description="Omit for the metric's unit.")
    direction: Literal["atLeast", "atMost", "toward"] | None = None
    period: Literal["day", "week"] | None = None


class PlanWeightChange(Command):
    """Set the target weight from an amount to lose or gain, and check a deadline for safety."""

    target: float = Field(description="A weight; or with is_relative, a change, negative to lose.")
    is_relative: bool = False
    unit: str = Field(default="", description="kg, lb or st. Omit for the user's unit.")
    day_count: int | None = Field(default=None, ge=1, description="Days until the deadline.")


class PauseGoal(Command):
    """Pause, or with `is_resumed` resume, the goal for a metric."""

    metric_key: Name
    is_resumed: bool = False
