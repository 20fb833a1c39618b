"""Associations between two metrics that are too strong to be chance."""

from dataclasses import dataclass
from datetime import timedelta
from math import atanh, sqrt
from statistics import correlation, fmean, median

from chalkline.analytics.formulas.daily_values import DailyValues

MIN_SAMPLE_SIZE = 14
MIN_GROUP_SIZE = 5
MIN_CORRELATION = 0.3
# Two-sided p < 0.01. Several pairs are tested at once, so the usual 0.05 would find noise.
MIN_Z_SCORE = 2.58
MAX_CORRELATION = 0.999999

Pair = tuple[float, float]


@dataclass(frozen=True)
class Pattern:
    """The outcome's mean on days with the factor under `threshold`, and on the other days."""

    threshold: float
    low_mean: float
    high_mean: float
    low_count: int
    high_count: int
    is_significant: bool


def pair_values(factor: DailyValues, outcome: DailyValues, lag_days: int = 0) -> list[Pair]:
    """Return each `factor` value with the `outcome` of `lag_days` later, where both are known."""
    lag = timedelta(days=lag_days)
    return [(value, outcome[day + lag]) for day, value in factor.items() if day + lag in outcome]


def compute_pattern(pairs: list[Pair]) -> Pattern | None:
    """Split `pairs` at the factor's median; None when the sample is too small or too uniform."""
    if len(pairs) < MIN_SAMPLE_SIZE:
        return None
    threshold = choose_threshold([factor for factor, _ in pairs])
    low_outcomes = [outcome for factor, outcome in pairs if factor < threshold]
    high_outcomes = [outcome for factor, outcome in pairs if factor >= threshold]
    if min(len(low_outcomes), len(high_outcomes)) < MIN_GROUP_SIZE:
        return None
    return Pattern(
        threshold=threshold,
        low_mean=fmean(low_outcomes),
        high_mean=fmean(high_outcomes),
        low_count=len(low_outcomes),
        high_count=len(high_outcomes),
        is_significant=is_correlated(pairs),
    )


def choose_threshold(factors: list[float]) -> float:
    """Return the median, or the next value up when nothing is under the median."""
    minimum = min(factors)
    next_value = min((factor for factor in factors if factor > minimum), default=minimum)
    return max(median(factors), next_value)


def is_correlated(pairs: list[Pair]) -> bool:
    factors, outcomes = zip(*pairs, strict=True)
    if len(set(outcomes)) == 1:
        return False
    strength = min(abs(correlation(factors, outcomes)), MAX_CORRELATION)
    fisher_z_score = atanh(strength) * sqrt(len(pairs) - 3)
    return strength >= MIN_CORRELATION and fisher_z_score >= MIN_Z_SCORE
