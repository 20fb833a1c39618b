"""What a chart is made from, and everything that the app needs to draw it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal, Self

from chalkline.analytics.metrics.definitions import Metric
from chalkline.core.date_range import DateRange

ChartType = Literal["line", "bar", "heatmap", "stat", "summary"]
ChartRange = Literal["7d", "30d", "90d", "1y"]
Interval = Literal["day", "week"]
Sentiment = Literal["positive", "negative", "neutral"]

RANGE_DAY_COUNTS = {"7d": 7, "30d": 30, "90d": 90, "1y": 365}
RANGE_LABELS = {"7d": "7 days", "30d": "30 days", "90d": "90 days", "1y": "1 year"}
MAX_METRIC_COUNT = 6


@dataclass(frozen=True)
class ChartSpec:
    """With no `aggregation`, each metric uses its default."""

    type: str
    metric_keys: Sequence[str]
    date_range: DateRange
    range_label: str
    aggregation: str | None = None

    @classmethod
    def from_range(
        cls,
        today: date,
        *,
        type: str,
        metric_keys: Sequence[str],
        range: str,
        aggregation: str | None = None,
    ) -> Self:
        date_range = DateRange.from_end(today, RANGE_DAY_COUNTS[range])
        return cls(type, metric_keys, date_range, RANGE_LABELS[range], aggregation)


@dataclass(frozen=True)
class Change:
    value: float
    unit: str
    sentiment: Sentiment


@dataclass(frozen=True)
class ChartPoint:
    date: date
    value: float
    is_goal_met: bool | None = None


@dataclass(frozen=True)
class ChartSeries:
    metric: Metric
    aggregation: str
    value: float | None
    value_unit: str
    change: Change | None
    goal: float | None
    points: list[ChartPoint]
    secondary_points: list[ChartPoint]


@dataclass(frozen=True)
class Chart:
    spec: ChartSpec
    title: str
    interval: Interval
    series: list[ChartSeries]


def get_covering_range(start: date, today: date) -> str:
    """Return the shortest chart range that reaches back to `start`, or else the longest."""
    day_count = DateRange(start, today).day_count
    return next((key for key, count in RANGE_DAY_COUNTS.items() if count >= day_count), "1y")
