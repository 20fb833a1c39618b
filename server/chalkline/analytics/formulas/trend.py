"""Trend weight, its weekly rate, and the date on which that rate reaches a target."""

from datetime import date, timedelta
from itertools import pairwise

from chalkline.analytics.formulas.daily_values import DailyValues, get_span_days
from chalkline.core.date_range import DAYS_PER_WEEK

SMOOTHING_FACTOR = 0.1
RATE_WINDOW_DAYS = 21
MAX_PROJECTION_DAYS = 730


def compute_trend(weights: DailyValues) -> DailyValues:
    """Return the exponential average of `weights` for every day from the first to the last."""
    trend: DailyValues = {}
    average: float | None = None
    for day, weight in interpolate_gaps(weights).items():
        average = weight if average is None else average + SMOOTHING_FACTOR * (weight - average)
        trend[day] = average
    return trend


def interpolate_gaps(values: DailyValues) -> DailyValues:
    filled = dict(values)
    for (start, start_value), (end, end_value) in pairwise(values.items()):
        gap_days = (end - start).days
        for offset in range(1, gap_days):
            increment = (end_value - start_value) * offset / gap_days
            filled[start + timedelta(days=offset)] = start_value + increment
    return dict(sorted(filled.items()))


def compute_weekly_rate(trend: DailyValues, window_days: int = RATE_WINDOW_DAYS) -> float | None:
    """Return the change of `trend` a week over its last `window_days`.

    A shorter trend uses the days that it has. Under a week is too little, and gives None.
    """
    span_days = min(window_days, get_span_days(trend))
    if span_days < DAYS_PER_WEEK:
        return None
    last_day = max(trend)
    change = trend[last_day] - trend[last_day - timedelta(days=span_days)]
    return change / span_days * DAYS_PER_WEEK


def project_target_date(remaining: float, weekly_rate: float | None, today: date) -> date | None:
    """Return when `weekly_rate` covers the signed `remaining`; None if not within two years."""
    if not weekly_rate:
        return None
    day_count = remaining / weekly_rate * DAYS_PER_WEEK
    if not 0 < day_count <= MAX_PROJECTION_DAYS:
        return None
    return today + timedelta(days=round(day_count))
