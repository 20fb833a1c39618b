"""Energy expenditure, from what was eaten and how trend weight changed."""

from dataclasses import dataclass
from datetime import date
from math import sqrt
from statistics import fmean, stdev

from chalkline.analytics.formulas.daily_values import (
    DailyValues,
    get_net_change,
    get_span_days,
    slice_values,
)
from chalkline.analytics.formulas.trend import compute_trend
from chalkline.core.date_range import DateRange

KCAL_PER_KG = 7700
WINDOW_DAYS = 28
MIN_FOOD_DAYS = 14
MIN_WEIGH_IN_SPAN_DAYS = 21
# Water moves trend weight by about this much without any change in stored energy.
TREND_ERROR_KG = 0.3


@dataclass(frozen=True)
class Expenditure:
    low_kcal: float
    high_kcal: float
    mean_intake_kcal: float
    trend_change_kg: float
    food_day_count: int


def estimate_expenditure(
    intake_kcal: DailyValues, weights_kg: DailyValues, last_day: date, day_count: int = WINDOW_DAYS
) -> Expenditure | None:
    """Return the daily expenditure over `day_count` days to `last_day`, or None on sparse data."""
    window = DateRange.from_end(last_day, day_count)
    intakes = list(slice_values(intake_kcal, window).values())
    weigh_in_span_days = get_span_days(slice_values(weights_kg, window))
    if len(intakes) < MIN_FOOD_DAYS or weigh_in_span_days < MIN_WEIGH_IN_SPAN_DAYS:
        return None

    trend = slice_values(compute_trend(weights_kg), window)
    span_days = get_span_days(trend)
    trend_change_kg = get_net_change(trend)
    estimate_kcal = fmean(intakes) - trend_change_kg * KCAL_PER_KG / span_days
    margin_kcal = TREND_ERROR_KG * KCAL_PER_KG / span_days + stdev(intakes) / sqrt(len(intakes))
    return Expenditure(
        low_kcal=round(estimate_kcal - margin_kcal, -1),
        high_kcal=round(estimate_kcal + margin_kcal, -1),
        mean_intake_kcal=fmean(intakes),
        trend_change_kg=trend_change_kg,
        food_day_count=len(intakes),
    )
