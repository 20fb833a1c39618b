"""What a text model is told about the user. It has no name, address or ID."""

from statistics import fmean
from typing import Any

from chalkline.analytics.goals.progress import list_goal_progress
from chalkline.analytics.goals.selectors import list_active_goals
from chalkline.analytics.history import NEWEST_FIRST
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import format_quantity
from chalkline.coach.notes.descriptions import describe_entry
from chalkline.coach.selectors import list_user_facts
from chalkline.core.date_range import DateRange
from chalkline.logbook.models import Entry
from chalkline.logbook.rows import load_entries
from chalkline.logbook.selectors import list_custom_metrics

AVERAGED_METRIC_KEYS = ["kcal", "protein_g", "weight", "sleep_hours"]
AVERAGED_DAY_COUNT = 14
MAX_LIST_LENGTH = 12


def build_user_summary(context: CommandContext) -> dict[str, Any]:
    user = context.user
    return {
        "now": f"{context.written_at:%A %Y-%m-%d %H:%M}",
        "units": context.units,
        "aim": user.profile.goal_type,
        "facts": [fact.text for fact in list_user_facts(user)],
        "goals": describe_goals(context),
        f"daily_averages_over_{AVERAGED_DAY_COUNT}_days": describe_averages(context),
        "latest_entries": describe_latest_entries(context),
        "metric_keys": [metric.key for metric in list_custom_metrics(user)[:MAX_LIST_LENGTH]],
    }


def describe_goals(context: CommandContext) -> list[dict[str, Any]]:
    goals = list_active_goals(context.user)[:MAX_LIST_LENGTH]
    return [
        {
            "metric": progress.metric.label,
            "direction": progress.goal.direction,
            "target": format_quantity(progress.target, progress.metric.unit),
            "period": progress.goal.period,
            "is_met": progress.is_met,
        }
        for progress in list_goal_progress(context.user, goals, context.today)
    ]


def describe_averages(context: CommandContext) -> dict[str, str]:
    metrics = resolve_metrics(context.user, AVERAGED_METRIC_KEYS)
    finished_days = DateRange.from_end(context.today, 1).get_preceding(AVERAGED_DAY_COUNT)
    series = load_series(context.user, metrics.values(), finished_days)
    return {
        metrics[key].label: format_quantity(fmean(values.values()), metrics[key].unit)
        for key, values in series.items()
        if values
    }


def describe_latest_entries(context: CommandContext) -> list[str]:
    rows = Entry.objects.filter_live(context.user).order_by(*NEWEST_FIRST)
    entries = load_entries(rows[:MAX_LIST_LENGTH])
    return [f"{entry.local_date}: {describe_entry(entry, context)}" for entry in entries]
