"""Fills in the side of a comparison that a question leaves out: "am I sleeping better?"."""

from datetime import date
from typing import Any

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import Period, QueryMetric
from chalkline.parsing.questions.question import Question
from chalkline.parsing.temporal.calendar import ONE_DAY, get_previous_range

PRESENT_DAY_COUNT = 30
OPPOSITE_DAYS = (["weekends", "weekdays"], ["training_days", "rest_days"])


def complete_comparison(question: Question, query: QueryMetric, *, is_level: bool) -> QueryMetric:
    is_compared = question.take("compare", "comparative", "preceding")
    if is_compared:
        question.take("remaining")
    if is_compared and (query.periods or is_level):
        question.take("latest" if query.periods else "first")
    changes: dict[str, Any] = {}
    if not (is_level or query.days or query.threshold) and question.take("usual"):
        changes = compare_with_usual(question, query)
    elif is_compared and len(query.days) == 1 and len(query.periods) < 2:
        question.take("usual")
        default_pair = [query.days[0], "all_days"]
        changes["days"] = next(
            (pair for pair in OPPOSITE_DAYS if query.days[0] in pair), default_pair
        )
    elif is_level and query.operation in ("summary", "change") and not query.days:
        changes = compare_levels(question, query, is_compared=is_compared)
    elif len(query.days) < 2 and (is_compared or query.operation == "change"):
        changes["operation"] = "summary" if query.operation == "change" else query.operation
        changes["periods"] = add_baseline(question, query.periods)
    return QueryMetric.model_validate(dict(query) | changes)


def compare_with_usual(question: Question, query: QueryMetric) -> dict[str, Any]:
    """Compare the mean of the period, or of the last 7 days, with that of the 30 days before."""
    last_week = DateRange.from_end(question.context.today, DAYS_PER_WEEK)
    periods = query.periods or [Period(start=last_week.start)]
    baseline_end = (periods[0].start or last_week.start) - ONE_DAY
    baseline = DateRange.from_end(baseline_end, PRESENT_DAY_COUNT)
    return {
        "operation": "average",
        "periods": [*periods, Period(start=baseline.start, end=baseline.end)],
    }


def compare_levels(question: Question, query: QueryMetric, *, is_compared: bool) -> dict[str, Any]:
    """Two periods compare a lift's best, or a measurement's mean. One period gives a change."""
    periods, is_lift = query.periods, question.has("exercise", "strength")
    if len(periods) == 2 and not question.has("loss", "gain"):
        return {"operation": "highest" if is_lift else "average"}
    if len(periods) == 1 and (end := get_past_end(question, periods[0])):
        if periods[0].is_one_day:
            return {"operation": "change", "periods": [Period(start=end)]}
        operation = "highest" if is_lift else "latest"
        return {"operation": operation, "periods": [get_present(question, end), periods[0]]}
    is_about_progress = question.has("status") and not any(item.is_one_day for item in periods)
    return {"operation": "change"} if is_compared or is_about_progress else {}


def add_baseline(question: Question, periods: list[Period]) -> list[Period]:
    today = question.context.today
    if len(periods) == 2:
        return periods
    if endpoints := [item for period in question.get_values("period") for item in period.endpoints]:
        return [Period(start=item.start, end=item.end) for item in reversed(endpoints)]
    if periods and (end := get_past_end(question, periods[0])):
        return [get_present(question, end), periods[0]]
    # "Has it changed since November?" compares the present with November.
    for mention in question.get_values("period"):
        if (end := mention.origin_end) and mention.start < end < today and question.has("change"):
            return [get_present(question, end), Period(start=mention.start, end=end)]
    named_range = DateRange.from_end(today, PRESENT_DAY_COUNT)
    if periods and periods[0].start:
        named_range = DateRange(periods[0].start, periods[0].end or today)
    ranges = [named_range, get_previous_range(named_range, today)]
    # "Has it changed in the last 90 days?" compares the two ends of its period.
    if periods and periods[0].end == today and question.has("change") and named_range.day_count > 1:
        day_count = min(PRESENT_DAY_COUNT, named_range.day_count // 2)
        ranges = [
            DateRange.from_end(today, day_count),
            DateRange.from_start(named_range.start, day_count),
        ]
    return [Period(start=item.start, end=item.end) for item in ranges]


def get_present(question: Question, baseline_end: date) -> Period:
    recent_start = DateRange.from_end(question.context.today, PRESENT_DAY_COUNT).start
    return Period(start=max(recent_start, baseline_end + ONE_DAY))


def get_past_end(question: Question, period: Period) -> date | None:
    """Return the end of `period` when it is the baseline: "more than last month"."""
    is_baseline = question.has("compare") and not question.has("preceding")
    return (
        period.end if is_baseline and period.end and period.end < question.context.today else None
    )
