"""What a question wants computed from a metric, and against which threshold."""

from chalkline.parsing.commands.questions import Comparator, Grouping, Operation, Threshold
from chalkline.parsing.questions.qualifiers import take_expected_count
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.subjects import DAY_COUNT_NAMES, NUTRIENT_KEYS

CHANGE_KINDS = ("change", "loss", "gain")
COUNTED_KINDS = ("days", "count", "frequency", "week", "workout")
DAILY_KINDS = (
    *("how_many", "how_much", "when", "day", "per_day", "per_week", "percentage", "consistency"),
    *("compare", "comparative", "preceding"),
)
LOWER_IS_BETTER_KEYS = ("kcal", "carbs_g", "fat_g", "weight", "weight_trend")
OPERATIONS_BY_KIND = {
    **dict.fromkeys(("highest", "longest", "heaviest", "record"), "highest"),
    **dict.fromkeys(("lowest", "lightest"), "lowest"),
    "average": "average",
    "median": "median",
    "total": "total",
}
ORDER_OPERATIONS = {"first": "first", "latest": "latest"}
NEGATIONS: dict[Comparator, Comparator] = {
    "above": "at_most",
    "at_least": "below",
    "below": "at_least",
    "at_most": "above",
    "goal_met": "goal_missed",
}


def take_threshold(question: Question, key: str) -> Threshold | None:
    threshold = take_quantity(question, key) or take_goal(question, key)
    is_short_of_goal = threshold and threshold.value is None and question.take("remaining")
    if threshold and (question.take("missed", "failure", "negation") or is_short_of_goal):
        return threshold.model_copy(update={"comparator": NEGATIONS[threshold.comparator]})
    # "Is my average over 150?" is answered by the average.
    return None if question.has("average") and not question.has(*COUNTED_KINDS) else threshold


def take_quantity(question: Question, key: str) -> Threshold | None:
    has_count = any(item.is_count for item in question.get_values("quantity"))
    if has_count and not key.startswith(DAY_COUNT_NAMES):
        return None
    quantity = question.take_value("quantity") if can_be_threshold(question) else None
    if quantity is None:
        return None
    value, unit = quantity.resolve_for(key)
    question.take("goal", "new", *(CHANGE_KINDS if quantity.comparator else ()))
    is_descent = key.startswith("weight") and not question.has("gain", "latest")
    is_ceiling = is_descent or question.has("only")
    comparator = quantity.comparator or ("at_most" if is_ceiling else "at_least")
    return Threshold(comparator=comparator, value=value, unit=unit)


def can_be_threshold(question: Question) -> bool:
    """False for "how many sets over 100?", which filters sets, and for "calories in week 2"."""
    if question.has("sets", "reps") or (
        question.has("how_many", "how_much") and question.has("metric")
    ):
        return question.has(*COUNTED_KINDS, "when") and not question.has("how_much")
    # "What is 225 lb in kg?" has a number but no subject.
    if question.has("unit") and question.has("what") and not question.has(*COUNTED_KINDS, "day"):
        return False
    is_qualified = any(item.unit or item.comparator for item in question.get_values("quantity"))
    return is_qualified or question.has(
        "met", "how_many", "count", "frequency", "when", "streak", "period", "all_time"
    )


def take_goal(question: Question, key: str) -> Threshold | None:
    if comparator := question.take_value("comparator"):
        question.take("goal")
        return Threshold(comparator=comparator)
    is_implied = (
        key in NUTRIENT_KEYS
        and question.has("met", "missed", "streak")
        and not question.has("log", "how_much", "highest", "average")
    )
    return Threshold(comparator="goal_met") if question.take("goal") or is_implied else None


def take_operation(
    question: Question, key: str, threshold: Threshold | None, per: Grouping
) -> Operation:
    if question.take("streak"):
        question.take("longest", "best", "highest", "record", "duration", "count")
        question.take_if(not question.has("when"), "new")
        return "streak"
    if threshold:
        take_expected_count(question)
        question.take("count", "frequency", "percentage", "consistency", "total", "average")
        return question.take_first(ORDER_OPERATIONS) or get_threshold_operation(question, key)
    if take_absence(question):
        question.take("count", "frequency", "latest", "total", "longest")
        return "count_missed_days"
    # "How many kg a week?" names only the unit.
    is_change = question.has(*CHANGE_KINDS) or not question.has("weight", "body_weight", "metric")
    is_weekly_change = is_change and question.has("ongoing", "per_week", "per_month")
    if key.startswith("weight") and (question.take("rate") or is_weekly_change):
        question.take("average", *CHANGE_KINDS)
        return "rate"
    if question.take(*CHANGE_KINDS):
        question.take("total", "percentage")
        question.take_if(key.startswith("e1rm"), "highest")
        return "change"
    return take_statistic(question, key, per)


def take_absence(question: Question) -> bool:
    """Take the terms that ask for the days without an entry."""
    asks_for_name = question.has("what") and not question.has("day", "days", "rest", "longest")
    if asks_for_name or question.has("how_much", "sets", "reps"):
        return False
    counts_days = question.has(*COUNTED_KINDS, "day", "when", "longest", "latest")
    return question.take("missed", "rest") or question.take_if(counts_days, "negation")


def get_threshold_operation(question: Question, key: str) -> Operation:
    """With "when", a weight or a load is a milestone, so its first day is the one asked for."""
    if not question.has("when") or question.has("period"):
        return "summary" if can_bound_total(question, key) else "count_days"
    return "first" if key.startswith(("weight", "top_load", "e1rm")) else "latest"


def can_bound_total(question: Question, key: str) -> bool:
    """True for "did I run over 20 km in May?", which does not say if it means one day or all."""
    is_about_days = question.has(*COUNTED_KINDS, *DAILY_KINDS) or key.startswith(DAY_COUNT_NAMES)
    has_one_period = len(question.get_values("period")) == 1
    return question.has("quantity") and has_one_period and not is_about_days


def take_statistic(question: Question, key: str, per: Grouping) -> Operation:
    best, worst = ("lowest", "highest") if key in LOWER_IS_BETTER_KEYS else ("highest", "lowest")
    # In a comparison, "last" and "first" name its other side: "this week or last?".
    order_operations = {} if question.has("compare", "comparative") else ORDER_OPERATIONS
    operation: Operation | None = question.take_first(
        {"best": best, "worst": worst, **OPERATIONS_BY_KIND, **order_operations}
    )
    is_count = question.take("count", "frequency") or (
        question.has("how_many", "percentage", "what") and question.has("days")
    )
    is_count |= take_expected_count(question)
    if per == "weekday" or (per != "day" and operation in ("highest", "lowest")):
        question.take("average", "total", "frequent")
        return "lowest" if operation == "lowest" else "highest"
    if operation not in (None, "total"):
        return operation or "total"
    if per != "day":
        return "count_days" if question.has("week") and question.has("how_many") else "average"
    if is_count or (key == "weight" and question.has("how_many") and not question.has("unit")):
        question.take("percentage")
        return "count_days"
    if operation is None and question.has("per_day"):
        return "count_days" if key.startswith(DAY_COUNT_NAMES) else "average"
    is_asking_date = question.has("when") and not question.has("period", "comparative")
    return operation or ("latest" if is_asking_date else "summary")
