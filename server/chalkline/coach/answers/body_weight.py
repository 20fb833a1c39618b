from dataclasses import replace
from datetime import date

from chalkline.analytics.formulas.daily_values import aggregate_values
from chalkline.analytics.goals.progress import BASELINE_DAYS
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_daily_values
from chalkline.coach.context import CommandContext
from chalkline.core.date_range import DateRange


def find_trend_weight(context: CommandContext, unit: str, day: date | None = None) -> float | None:
    """Return the trend weight in `unit` on `day` or today, or None without a recent weigh-in."""
    metric = replace(resolve_metric(context.user, "weight_trend"), unit=unit)
    recent_range = DateRange.from_end(day or context.today, BASELINE_DAYS)
    return aggregate_values(load_daily_values(context.user, metric, recent_range), "last")
