"""The general rule: any metric, with an operation, periods, kinds of day and a threshold."""

from chalkline.core.date_range import DateRange
from chalkline.parsing.commands.questions import Grouping, Operation, Period, QueryMetric, Threshold
from chalkline.parsing.questions.calendar import ONE_DAY, get_previous_range, get_rolling_range
from chalkline.parsing.questions.qualifiers import take_periods
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS, take_metric_keys

LEVEL_NAMES = ("weight", "e1rm", "top_load", "max_reps")
CHANGE_KINDS = ("change", "loss", "gain")
OPERATIONS_BY_KIND = {
    **dict.fromkeys(("highest", "longest", "heaviest", "record"), "highest"),
    **dict.fromkeys(("lowest", "lightest"), "lowest"),
    **{kind: kind for kind in ("average", "total", "first", "latest")},
}
GROUPINGS_BY_KIND = {
    "weekday": "weekday",
    **dict.fromkeys(("per_week", "week"), "week"),
    **dict.fromkeys(("per_month", "month"), "month"),
}


def build_metric_queries(question: Question) -> list[QueryMetric]:
    keys = take_metric_keys(question)
    is_list = question.has("conjunction") or set(keys) <= set(NUTRIENT_KEYS)
    is_one_subject = question.has("cardio", "strength") and not question.has("metric")
    # "calories on days over 10,000 steps" names two metrics, but asks about one.
    if len(keys) > 1 and (question.has("quantity") or not (is_list or is_one_subject)):
        return []
    return [_build_query(question, key) for key in keys]


def _build_query(question: Question, key: str) -> QueryMetric:
    is_level = _is_level(question, key)
    threshold = _take_threshold(question, key)
    per: Grouping = question.take_first(GROUPINGS_BY_KIND) or "day"
    question.take("per_day", "days", "review")
    days = question.take_values("selected_days")
    periods = _shift_nights(question, key, take_periods(question, is_level=is_level))
    operation = _take_operation(question, key, threshold, per)
    if question.has("frequency") and not threshold and operation == "average" and per == "day":
        per = "week"

    is_comparison = question.take("compare", "comparative", "preceding")
    if len(days) == 1 and is_comparison and len(periods) < 2:
        days = _add_opposite_days(days[0])
    elif len(periods) == 2 and operation == "change" and not question.has("loss", "gain"):
        operation = "summary"
    elif len(periods) < 2 and len(days) < 2 and (is_comparison or operation == "change"):
        if is_level and operation in ("summary", "change"):
            operation, periods = "change", [_extend_to_today(question, item) for item in periods]
        else:
            operation = "summary" if operation == "change" else operation
            periods = _add_baseline(question, periods)
    unit = question.take_value("unit") or ""
    return QueryMetric(
        metric_key=key,
        operation=operation,
        periods=periods,
        days=days,
        per=per,
        threshold=threshold,
        unit=unit,
    )


def _is_level(question: Question, key: str) -> bool:
    level_keys = {
        f"custom:{item.key}"
        for item in question.context.custom_metrics
        if item.aggregation == "last"
    }
    return key.startswith(LEVEL_NAMES) or key in level_keys


def _take_threshold(question: Question, key: str) -> Threshold | None:
    if quantity := question.take_value("quantity"):
        value, unit = quantity.resolve_for(key)
        question.take("goal", "new", *(CHANGE_KINDS if quantity.comparator else ()))
        is_descent = key.startswith("weight") and not question.has("gain", "latest")
        comparator = quantity.comparator or ("at_most" if is_descent else "at_least")
        return Threshold(comparator=comparator, value=value, unit=unit)
    if comparator := question.take_value("comparator"):
        question.take("goal")
        return Threshold(comparator=comparator)
    is_implied = key in NUTRIENT_KEYS and question.has("met", "missed") and not question.has("log")
    if question.take("goal") or (is_implied and not question.has("how_much", "highest", "average")):
        is_missed = question.take("missed", "negation", "remaining")
        return Threshold(comparator="goal_missed" if is_missed else "goal_met")
    return None


def _take_operation(
    question: Question, key: str, threshold: Threshold | None, per: Grouping
) -> Operation:
    if question.take("streak"):
        question.take("longest", "best", "highest", "record", "duration", "count")
        return "streak"
    if threshold:
        question.take("count", "frequency", "percentage", "consistency", "total")
        return question.take_first({"first": "first", "latest": "latest"}) or "count_days"
    if question.take("missed", "negation"):
        question.take("count", "frequency")
        return "count_missed_days"
    is_weekly_change = question.has(*CHANGE_KINDS) and question.has("ongoing", "per_week")
    if key.startswith("weight") and (question.take("rate") or is_weekly_change):
        question.take("average", *CHANGE_KINDS)
        return "rate"
    if question.take(*CHANGE_KINDS):
        question.take("total", *(["highest"] if key.startswith("e1rm") else []))
        return "change"
    return _take_statistic(question, key, per)


def _take_statistic(question: Question, key: str, per: Grouping) -> Operation:
    is_count = question.take("count", "frequency") or (
        question.has("how_many", "percentage", "what") and question.has("days")
    )
    # Which end of calories, carbs, fat or weight is "best" depends on the user.
    if key not in ("kcal", "carbs_g", "fat_g", "weight") and question.has("best", "worst"):
        return "highest" if question.take("best") else question.take_first({"worst": "lowest"})
    operation: Operation | None = question.take_first(OPERATIONS_BY_KIND)
    if per != "day" and operation in (None, "total"):
        return "count_days" if question.has("week") and question.has("how_many") else "average"
    if is_count and operation in (None, "total"):
        question.take("percentage")
        is_habitual = question.has("frequency") and not question.has("period", "body_weight", "log")
        return "average" if is_habitual else "count_days"
    if key == "weight" and question.has("how_many") and not question.has("unit"):
        return "count_days"
    is_asking_date = question.has("when") and not question.has("period")
    return operation or ("latest" if is_asking_date else "summary")


def _shift_nights(question: Question, key: str, periods: list[Period]) -> list[Period]:
    """Sleep belongs to the wake date, so "last night" is today's. Food has no parts of a day."""
    if key in NUTRIENT_KEYS or "night" not in question.take_values("day_part"):
        return periods
    if key != "sleep_hours":
        return periods
    return [
        Period(start=item.start + ONE_DAY, end=item.start + ONE_DAY)
        if item.start and item.start == item.end and item.start < question.context.today
        else item
        for item in periods
    ]


def _add_opposite_days(selection: str) -> list[str]:
    pairs = (["weekends", "weekdays"], ["training_days", "rest_days"])
    return next((pair for pair in pairs if selection in pair), [selection, "all_days"])


def _extend_to_today(question: Question, period: Period) -> Period:
    """A level compared with an earlier time is its change since then."""
    if question.has("compare") and period.end and period.end < question.context.today:
        return Period(start=period.end)
    if period.start and period.start == period.end:
        return Period(start=period.start - ONE_DAY, end=period.end)
    return period


def _add_baseline(question: Question, periods: list[Period]) -> list[Period]:
    """Complete a comparison that names one period, or none."""
    today = question.context.today
    named_range = get_rolling_range("month", 1, today)
    if periods and periods[0].start:
        named_range = DateRange(periods[0].start, periods[0].end or today)
    if question.has("compare") and not question.has("preceding") and named_range.end < today:
        ranges = [DateRange(named_range.end + ONE_DAY, today), named_range]
    else:
        ranges = [named_range, get_previous_range(named_range, today)]
    return [Period(start=item.start, end=item.end) for item in ranges]
