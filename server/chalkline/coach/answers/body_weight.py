from dataclasses import replace

from chalkline.analytics.formulas.daily_values import aggregate_values
from chalkline.analytics.goals.progress import BASELINE_DAYS
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_daily_values
from chalkline.coach.context import CommandContext
from chalkline.core.date_range import DateRange


def find_trend_weight(context: CommandContext, unit: str) -> float | None:
    """Return the current trend weight in `unit`, or None without a recent weigh-in."""
    metric = replace(resolve_metric(context.user, "weight_trend"), unit=unit)
    recent_range = DateRange.from_end(context.today, BASELINE_DAYS)
    return aggregate_values(load_daily_values(context.user, metric, recent_range), "last")
