from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from chalkline.analytics.formulas.daily_values import DailyValues, group_values
from chalkline.analytics.metrics.definitions import Metric
from chalkline.analytics.metrics.registry import resolve_metric
from chalkline.analytics.metrics.series import load_daily_values
from chalkline.coach.answers.periods import describe_period, limit_to_history, resolve_period
from chalkline.coach.context import CommandContext
from chalkline.coach.formatting import format_full_day
from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import DaySelection, Period
from chalkline.parsing.temporal.calendar import get_calendar_range
from chalkline.parsing.temporal.dates import WEEKDAYS

NIGHT_NAMES = {"today": "last night", "yesterday": "the night before last"}
WEEKDAYS_BY_SELECTION: dict[str, Sequence[int]] = {
    "all_days": range(7),
    "weekdays": range(5),
    "weekends": (5, 6),
    **{f"{name}s": (index,) for index, name in enumerate(WEEKDAYS)},
}


@dataclass(frozen=True)
class Sample:
    """The known `values` of one metric among `days`, the selected days of `date_range`."""

    context: CommandContext
    metric: Metric
    date_range: DateRange
    selection: DaySelection
    days: list[date]
    values: DailyValues

    @property
    def label(self) -> str:
        """Return the words for these days, such as `on weekends in December 2026`."""
        if self.date_range.day_count == 1:
            return self.describe_day(self.date_range.start)
        period = describe_period(self.date_range, self.context.today)
        if self.selection == "all_days":
            return period
        name = self.selection.replace("_", " ")
        return f"on {name.capitalize() if name[:-1] in WEEKDAYS else name} {period}"

    @property
    def has_unfinished_day(self) -> bool:
        """Return whether today is one of several values, and can still grow."""
        is_growing = self.metric.entry_kind in ("meal", "custom") and self.is_additive
        return is_growing and self.context.today in self.values and len(self.values) > 1

    @property
    def is_additive(self) -> bool:
        return self.metric.daily_aggregation == "sum" or self.metric.is_day_count

    def describe_day(self, day: date) -> str:
        text = format_full_day(day, self.context.today)
        if self.metric.entry_kind != "sleep":
            return text
        return NIGHT_NAMES.get(text, f"in the night to {text.removeprefix('on ')}")

    def exclude_today(self) -> "Sample":
        values = {day: value for day, value in self.values.items() if day != self.context.today}
        return replace(self, values=values)

    def group_by(self, unit: str) -> DailyValues:
        """Return one value for each calendar week or month, keyed by its first day."""
        aggregation = "sum" if self.metric.default_aggregation == "sum" else "avg"
        return group_values(
            self.values, aggregation, lambda day: get_calendar_range(unit, day).start
        )

    def load_related(self, key: str, date_range: DateRange | None = None) -> DailyValues:
        """Return another metric of the same quantity, in this sample's unit."""
        metric = replace(resolve_metric(self.context.user, key), unit=self.metric.unit)
        return load_daily_values(self.context.user, metric, date_range or self.date_range)


@dataclass(frozen=True)
class Finding:
    """`value` is what a comparison subtracts. The entries of `days` are shown as evidence."""

    sentences: list[str]
    value: float | None = None
    days: Sequence[date] = ()


def load_sample(
    context: CommandContext, metric: Metric, period: Period, selection: DaySelection = "all_days"
) -> Sample:
    date_range = limit_to_history(resolve_period(period, context), context)
    days = select_days(context, date_range, selection)
    all_values = load_daily_values(context.user, metric, date_range)
    values = {day: all_values[day] for day in days if day in all_values}
    return Sample(context, metric, date_range, selection, days, values)


def select_days(context: CommandContext, date_range: DateRange, selection: str) -> list[date]:
    if selection in WEEKDAYS_BY_SELECTION:
        return [day for day in date_range if day.weekday() in WEEKDAYS_BY_SELECTION[selection]]
    is_rest = selection == "rest_days"
    metric = resolve_metric(context.user, "training_days" if is_rest else selection)
    active_days = load_daily_values(context.user, metric, date_range)
    return [day for day in date_range if (day in active_days) != is_rest]
