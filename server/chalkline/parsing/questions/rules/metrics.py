"""The general rule: any metric, with an operation, periods, kinds of day and a threshold."""

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import Grouping, Period, QueryMetric, QueryNutrition
from chalkline.parsing.questions.qualifiers import take_period, take_periods
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.comparisons import complete_comparison
from chalkline.parsing.questions.rules.operations import take_operation, take_threshold
from chalkline.parsing.questions.subjects import DAY_COUNT_NAMES, NUTRIENT_KEYS, take_metric_keys
from chalkline.parsing.temporal.calendar import ONE_DAY

LEVEL_NAMES = ("weight", "e1rm", "top_load", "max_reps")
GROUPINGS_BY_KIND = {
    "weekday": "weekday",
    **dict.fromkeys(("per_week", "week"), "week"),
    **dict.fromkeys(("per_month", "month"), "month"),
}


def build_nutrition_query(question: Question) -> list[QueryNutrition]:
    keys = set(question.take_values("metric"))
    is_relative = question.take_if(keys == {"protein_g"}, "relative_to_weight")
    is_share = question.take_if(not question.has("met"), "percentage")
    if not (keys and keys <= set(NUTRIENT_KEYS) and (len(keys) > 2 or is_relative or is_share)):
        return []
    question.take("eat", "review", "summary")
    question.take_if(is_relative, "body_weight", "weight")
    is_usual = (
        question.take("average", "per_day") or question.has("status") or is_relative or is_share
    )
    day_count = DAYS_PER_WEEK if is_usual else 1
    default_period = Period(start=DateRange.from_end(question.context.today, day_count).start)
    return [QueryNutrition(period=take_period(question) or default_period)]


def build_metric_queries(question: Question) -> list[QueryMetric]:
    keys = take_metric_keys(question)
    compares_subjects = (
        len(keys) == 2
        and not question.has("cardio", "habits")
        and len(question.get_values("period")) < 2
    )
    if compares_subjects and question.take("compare", "comparative"):
        return [build_query(question, key) for key in keys if not question.has("quantity")]
    is_list = question.has("conjunction") or set(keys) <= set(NUTRIENT_KEYS)
    is_one_subject = question.has("cardio", "strength", "habits") and not question.has("metric")
    # "Calories on days over 10,000 steps" names two metrics, but asks about one.
    if len(keys) > 1 and (question.has("quantity") or not (is_list or is_one_subject)):
        return []
    # "The first Monday of December" has two periods, but is no comparison.
    is_joined = question.has("conjunction", "compare", "comparative", "change")
    if len(question.get_values("period")) > 1 and not is_joined:
        return []
    # In "sleep last night and weight today", each period belongs to one of the subjects.
    is_compared = question.has("compare", "comparative")
    if len(question.get_values("period")) > 1 and len(keys) > 1 and not is_compared:
        return []
    # Only a level is lost or gained: "how much fat have I lost?" is not about the fat in food.
    is_about_level = question.has("loss", "gain") and not question.has("change")
    if is_about_level and not all(is_level_metric(question, key) for key in keys):
        return []
    queries = [
        complete_comparison(
            question, build_query(question, key), is_level=is_level_metric(question, key)
        )
        for key in keys
    ]
    return queries if all(is_meaningful(question, query) for query in queries) else []


def is_meaningful(question: Question, query: QueryMetric) -> bool:
    """An operation that does not suit its metric is a sign that one of the two was misread."""
    if is_level_metric(question, query.metric_key):
        return query.operation != "total"
    is_ordered = query.operation in ("first", "latest") and not query.threshold
    return not (is_ordered and query.periods) or question.has("day", "when")


def build_query(question: Question, key: str) -> QueryMetric:
    is_level = is_level_metric(question, key)
    periods = shift_nights(question, key, take_periods(question, is_level=is_level))
    threshold, per = take_threshold(question, key), take_grouping(question, key, periods)
    if threshold and threshold.value and per == "day" and key.startswith(DAY_COUNT_NAMES):
        # No day has 4 workouts, so "did I hit 4 workouts last week?" is answered by their count.
        threshold, per = (
            (None, per) if periods and not question.has("frequency") else (threshold, "week")
        )
    question.take("per_day", "days", "review")
    return QueryMetric(
        metric_key=key,
        operation=take_operation(question, key, threshold, per),
        periods=periods,
        days=question.take_values("selected_days"),
        per=per,
        threshold=threshold,
        unit=question.take_value("unit") or "",
    )


def is_level_metric(question: Question, key: str) -> bool:
    metrics = question.context.custom_metrics
    level_keys = {f"custom:{metric.key}" for metric in metrics if metric.aggregation == "last"}
    return key.startswith(LEVEL_NAMES) or key in level_keys


def take_grouping(question: Question, key: str, periods: list[Period]) -> Grouping:
    if any(period.is_one_day for period in periods):
        return "day"
    is_about_routine = question.has("average", "frequent") or (
        key.startswith(DAY_COUNT_NAMES) and question.has("highest", "lowest")
    )
    if is_about_routine and question.has("which_day"):
        return "weekday"
    return question.take_first(GROUPINGS_BY_KIND) or "day"


def shift_nights(question: Question, key: str, periods: list[Period]) -> list[Period]:
    """Sleep belongs to the wake date, so "last night" is today's. Food has no parts of a day."""
    day_parts = [] if key in NUTRIENT_KEYS else question.take_values("day_part")
    if key != "sleep_hours" or "night" not in day_parts:
        return periods
    return [
        Period(start=period.start + ONE_DAY, end=period.start + ONE_DAY)
        if period.start and period.is_one_day and period.start < question.context.today
        else period
        for period in periods
    ]
