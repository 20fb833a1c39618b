"""The series query: one value for each known day, in the user's units."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date

from chalkline.accounts.models import User
from chalkline.analytics.formulas.daily_values import AGGREGATORS, DailyValues, slice_values
from chalkline.analytics.formulas.trend import compute_trend
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.muscles import is_muscle_trained
from chalkline.analytics.metrics.sources import ROW_LOADERS, Row
from chalkline.analytics.metrics.units import convert_unit
from chalkline.core.date_range import DateRange
from chalkline.core.entry_types import EntryKind


def load_daily_values(user: User, metric: Metric, date_range: DateRange) -> DailyValues:
    return load_series(user, [metric], date_range)[metric.key]


def load_series(
    user: User, metrics: Iterable[Metric], date_range: DateRange
) -> dict[str, DailyValues]:
    """Return the daily values of each of `metrics` by key, in one query for each entry kind."""
    metrics_by_kind: dict[EntryKind, list[Metric]] = defaultdict(list)
    for metric in metrics:
        metrics_by_kind[metric.entry_kind].append(metric)

    series = {}
    for entry_kind, kind_metrics in metrics_by_kind.items():
        rows = ROW_LOADERS[entry_kind](user, kind_metrics, date_range)
        for metric in kind_metrics:
            series[metric.key] = slice_values(combine_rows(metric, rows), date_range)
    return series


def combine_rows(metric: Metric, rows: Sequence[Row]) -> DailyValues:
    values_by_day: dict[date, list[float]] = defaultdict(list)
    for row in select_rows(metric, rows):
        if row[metric.column] is not None:
            unit = row.get("unit", metric.stored_unit)
            value = convert_unit(row[metric.column], unit, metric.unit)
            values_by_day[row["local_date"]].append(value)
    aggregate = AGGREGATORS[metric.daily_aggregation]
    values = {day: aggregate(day_values) for day, day_values in values_by_day.items()}
    return compute_trend(values) if metric.key == "weight_trend" else values


def select_rows(metric: Metric, rows: Sequence[Row]) -> Sequence[Row]:
    if metric.group == "muscle":
        return [row for row in rows if is_muscle_trained(metric.subject, row["subject"])]
    if metric.subject:
        return [row for row in rows if row["subject"] == metric.subject]
    return rows
