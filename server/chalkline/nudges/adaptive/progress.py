"""An adaptive reminder's text and condition, from the last seven days and the current goals."""

from functools import cached_property

from chalkline.analytics.formulas.daily_values import DailyValues, aggregate_values
from chalkline.analytics.goals.progress import GoalProgress, list_goal_progress
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.answers.goals import describe_progress
from chalkline.coach.answers.wording import describe_activity, format_value
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import remove_emphasis
from chalkline.coach.parse_context import build_parse_context
from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.reminders.topics import find_metric_key
from chalkline.reminders.models import Reminder

# Describes a reminder whose text names nothing that is tracked.
DEFAULT_METRIC_KEY = "training_days"


class ReminderProgress:
    """Loads the figures of all `reminders` together, on first use."""

    def __init__(self, reminders: set[Reminder], context: CommandContext) -> None:
        self.reminders = reminders
        self.context = context

    def find_metric(self, reminder: Reminder) -> Metric | None:
        """Return the metric that `reminder` is about."""
        return self.metrics.get(self.metric_keys[reminder] or "")

    def is_behind(self, metric_key: str) -> bool:
        """Without an amount to reach, being behind means having logged nothing today."""
        metric, progress = self.metrics[metric_key], self.progress_by_metric.get(metric_key)
        is_logged = bool(self.series[metric_key].get(self.context.today))
        if progress is None or metric.is_level or (metric.is_day_count and is_logged):
            return not is_logged
        is_exceeded = progress.goal.direction == "toward" and (progress.remaining or 0) < 0
        return not (progress.is_met or is_exceeded)

    def build_text(self, reminder: Reminder) -> str:
        metric = self.find_metric(reminder) or self.metrics[DEFAULT_METRIC_KEY]
        progress = self.progress_by_metric.get(metric.key)
        sentences = [
            reminder.text if reminder.text[-1] in ".!?" else f"{reminder.text}.",
            remove_emphasis(describe_progress(progress, self.context)) if progress else "",
            describe_week(metric, self.series[metric.key], progress),
        ]
        return " ".join(filter(None, sentences))

    @cached_property
    def metric_keys(self) -> dict[Reminder, str | None]:
        parse_context = build_parse_context(self.context)
        return {
            item: item.condition_metric_key or find_metric_key(item.text.lower(), parse_context)
            for item in self.reminders
        }

    @cached_property
    def metrics(self) -> dict[str, Metric]:
        keys = [*filter(None, self.metric_keys.values()), DEFAULT_METRIC_KEY]
        return resolve_metrics(self.context.user, keys)

    @cached_property
    def series(self) -> dict[str, DailyValues]:
        week = DateRange.from_end(self.context.today, DAYS_PER_WEEK)
        return load_series(self.context.user, self.metrics.values(), week)

    @cached_property
    def progress_by_metric(self) -> dict[str, GoalProgress]:
        """A metric's daily goal replaces its weekly one."""
        user = self.context.user
        goals = user.goals.filter(active=True, metric__in=self.metrics).order_by("-period")
        progress = list_goal_progress(user, list(goals), self.context.today)
        return {item.metric.key: item for item in progress}


def describe_week(metric: Metric, values: DailyValues, progress: GoalProgress | None) -> str:
    if progress and progress.goal.period == "day" and not metric.is_level:
        return f"You met that goal on {progress.met_day_count} of the last 7 days."
    day_count = sum(map(bool, values.values()))
    average = None if metric.is_day_count else aggregate_values(values, "avg")
    detail = f", averaging {format_value(metric, average)}" if average else ""
    return f"You {describe_activity(metric)} on {day_count} of the last 7 days{detail}."
