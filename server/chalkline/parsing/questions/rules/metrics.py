"""The general rule: any metric, with an operation, periods, kinds of day and a threshold."""

from chalkline.core.date_range import DAYS_PER_WEEK, DateRange
from chalkline.parsing.commands.questions import (
    Grouping,
    Period,
    QueryMetric,
    QueryNutrition,
    QueryRelativeProtein,
)
from chalkline.parsing.questions.qualifiers import take_period, take_periods
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.comparisons import complete_comparison
from chalkline.parsing.questions.rules.operations import (
    COUNTED_KINDS,
    take_operation,
    take_threshold,
)
from chalkline.parsing.questions.subjects import DAY_COUNT_NAMES, NUTRIENT_KEYS, take_metric_keys
from chalkline.parsing.temporal.calendar import ONE_DAY, get_calendar_range

LEVEL_NAMES = ("weight", "e1rm", "top_load", "max_reps")
DAY_SELECTING_OPERATIONS = ("count_days", "count_missed_days", "streak", "first", "latest")
# The parts of a day for which a metric's daily value is the answer. Other metrics accept any.
DAY_PARTS_BY_KEY: dict[str, set[str]] = {
    **{key: set() for key in (*NUTRIENT_KEYS, "custom:steps")},
    "weight": {"morning"},
    "sleep_hours": {"night", "morning"},
}
GROUPINGS_BY_KIND = {
    "weekday": "weekday",
    **dict.fromkeys(("per_week", "week"), "week"),
    **dict.fromkeys(("per_month", "month"), "month"),
}


def build_nutrition_query(question: Question) -> list[QueryNutrition]:
    keys = set(question.take_values("metric"))
    is_share = question.take_if(not question.has("met"), "percentage")
    if not (keys and keys <= set(NUTRIENT_KEYS) and (len(keys) > 2 or is_share)):
        return []
    question.take("eat", "review", "summary")
    is_usual = question.take("average", "per_day") or question.has("status") or is_share
    return [
        QueryNutrition(period=take_period_or_recent(question, DAYS_PER_WEEK if is_usual else 1))
    ]


def build_relative_protein_query(question: Question) -> list[QueryRelativeProtein]:
    if question.take_values("metric") != ["protein_g"] or not question.has("relative_to_weight"):
        return []
    question.take("eat", "average", "per_day", "body_weight", "weight")
    question.take_if(question.has("met"), "goal")
    period = take_period_or_recent(question, DAYS_PER_WEEK)
    return [
        QueryRelativeProtein(period=period, unit=question.take_value("relative_to_weight") or None)
    ]


def take_period_or_recent(question: Question, day_count: int) -> Period:
    recent_range = DateRange.from_end(question.context.today, day_count)
    return take_period(question) or Period(start=recent_range.start)


def build_metric_queries(question: Question) -> list[QueryMetric]:
    if question.has("permission"):
        return []
    keys = take_metric_keys(question)
    # `ignores_restriction` rejects the operations that it would change.
    question.take_if(not question.has("reps", "sets"), "manner")
    has_two_subjects = len(keys) == 2 and not question.has("cardio", "habits")
    has_one_period = len(question.get_values("period")) < 2
    if has_two_subjects and has_one_period and question.take("compare", "comparative"):
        return [] if question.has("quantity") else [build_query(question, key) for key in keys]
    if not (is_subject_list(question, keys) and has_shared_periods(question, keys)):
        return []
    queries = [
        complete_comparison(
            question, build_query(question, key), is_level=is_level_metric(question, key)
        )
        for key in keys
    ]
    is_sound = all(
        is_meaningful(question, query)
        and answers_question_word(question, query)
        and not ignores_restriction(question, query)
        for query in queries
    )
    return [item for query in queries for item in widen_extreme(query)] if is_sound else []


def widen_extreme(query: QueryMetric) -> list[QueryMetric]:
    """Answer "was May my best month?" with May, and with the best month of the whole history."""
    if query.operation not in ("highest", "lowest") or len(query.periods) != 1:
        return [query]
    start, end = query.periods[0].start, query.periods[0].end
    if not (start and end and end in get_calendar_range(query.per, start)):
        return [query]
    return [
        query.model_copy(update={"operation": "summary", "per": "day"}),
        query.model_copy(update={"periods": [Period()]}),
    ]


def is_subject_list(question: Question, keys: list[str]) -> bool:
    """False for "calories on days over 10,000 steps", in which one metric filters the other."""
    if len(keys) < 2:
        return True
    if question.has("both") and question.has(*COUNTED_KINDS, "when"):
        return False
    is_joined = question.has("conjunction") or set(keys) <= set(NUTRIENT_KEYS)
    is_one_group = question.has("cardio", "strength", "habits") and not question.has("metric")
    return (is_joined or is_one_group) and not question.has("quantity")


def has_shared_periods(question: Question, keys: list[str]) -> bool:
    """False for "the first Monday of December", whose two periods are not a comparison."""
    if len(question.get_values("period")) < 2 or question.has("compare", "comparative"):
        return True
    return len(keys) == 1 and question.has("conjunction", "change")


def answers_question_word(question: Question, query: QueryMetric) -> bool:
    """A change does not answer "when?", and a count of days does not answer "how much over?"."""
    if query.operation == "change":
        return not question.has("when")
    # "How many days did I train twice?" is not about weeks.
    if query.per == "week" and question.has("how_many") and question.has("days"):
        return question.has("week", "per_week")
    # "What did I eat too much of?" asks for a food.
    if query.threshold and question.has("what") and question.has("eat"):
        return question.has(*COUNTED_KINDS, "day", "percentage", "streak", "latest", "first")
    asks_for_amount = question.has("how_much") or (
        question.has("how_many") and question.has("metric") and not question.has(*COUNTED_KINDS)
    )
    if query.operation == "count_days" and query.threshold and asks_for_amount:
        return any(period.is_one_day for period in query.periods)
    return True


def ignores_restriction(question: Question, query: QueryMetric) -> bool:
    """True for "how many days did I sleep well?" and "when did I last only run?"."""
    if any(period.is_one_day for period in query.periods):
        return False
    is_exclusive = question.has("only") and not question.has("quantity", "selected_days")
    return (is_exclusive or question.has("manner")) and query.operation in DAY_SELECTING_OPERATIONS


def is_meaningful(question: Question, query: QueryMetric) -> bool:
    """An operation that does not suit its metric is a sign that one of the two was misread."""
    if is_level_metric(question, query.metric_key):
        return query.operation != "total"
    is_daily_extreme = query.operation in ("highest", "lowest") and query.per == "day"
    if is_daily_extreme and query.metric_key.startswith(DAY_COUNT_NAMES):
        return False
    # In "did I lift over 100 kg?", the number is no count of days.
    has_unit = any(item.unit for item in question.get_values("quantity"))
    if has_unit and query.metric_key.startswith(DAY_COUNT_NAMES):
        return False
    # Only a level is lost or gained: "how much fat have I lost?" is not about the fat in food.
    if question.has("loss", "gain") and not question.has("change"):
        return False
    is_ordered = query.operation in ("first", "latest") and not query.threshold
    return not (is_ordered and query.periods) or question.has("day", "when")


def build_query(question: Question, key: str) -> QueryMetric:
    is_level = is_level_metric(question, key)
    periods = shift_nights(question, key, take_periods(question, is_level=is_level))
    threshold, per = take_threshold(question, key), take_grouping(question, key, periods)
    if threshold and threshold.value and per == "day" and key.startswith(DAY_COUNT_NAMES):
        # No day has 4 workouts, so "did I hit 4 workouts last week?" is answered by their count.
        if periods and not question.has("frequency"):
            threshold = None
        else:
            per = "week"
    question.take("per_day", "days", "review")
    operation = take_operation(question, key, threshold, per)
    is_ranked = operation in ("highest", "lowest") and per == "day"
    return QueryMetric(
        metric_key=key,
        operation=operation,
        rank_count=(is_ranked and question.take_value("item_count")) or 1,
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
    is_day_count = key.startswith(DAY_COUNT_NAMES)
    is_about_routine = question.has("average", "frequent", "habitual") or (
        is_day_count and question.has("highest", "lowest")
    )
    if is_about_routine and (question.has("which_day") or (is_day_count and question.has("when"))):
        return "weekday"
    return question.take_first(GROUPINGS_BY_KIND) or "day"


def shift_nights(question: Question, key: str, periods: list[Period]) -> list[Period]:
    """Sleep belongs to the wake date, so "last night" is today's."""
    day_parts = set(question.get_values("day_part"))
    question.take_if(day_parts <= DAY_PARTS_BY_KEY.get(key, day_parts), "day_part")
    if key != "sleep_hours" or "night" not in day_parts:
        return periods
    return [
        Period(start=period.start + ONE_DAY, end=period.start + ONE_DAY)
        if period.start and period.is_one_day and period.start < question.context.today
        else period
        for period in periods
    ]
