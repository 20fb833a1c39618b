"""Questions that ask for analysis or advice rather than for one figure."""

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import (
    ExplainPlateau,
    FindPatterns,
    Period,
    QueryConsistency,
    QueryExpenditure,
    QueryGoal,
    QueryMetric,
    QueryTarget,
    ReviewPeriod,
    SuggestFood,
    SuggestLift,
)
from chalkline.parsing.questions.calendar import get_rolling_range
from chalkline.parsing.questions.qualifiers import (
    take_current_period,
    take_period,
    take_periods,
    take_weight_unit,
)
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.comparisons import add_baseline
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS, take_metric_keys


def build_expenditure_query(question: Question) -> list[Command]:
    if not question.take("expenditure") or question.take_values("metric") not in ([], ["kcal"]):
        return []
    question.take("per_day", "average", "total", "eat", "should", "remaining", "weight")
    return [QueryExpenditure()]


def build_plateau_queries(question: Question) -> list[Command]:
    is_not_changing = question.take("negation") and question.has("change", "loss", "gain")
    if not (question.take("plateau") or is_not_changing or question.has("why")):
        return []
    question.take("why", "change", "lift", "exercises", "strength", "duration", "e1rm", "workout")
    question.take("should", "new", "week", "how_to")
    exercises = question.take_values("exercise")
    if question.take("weight", "body_weight", "loss", "gain") and not exercises:
        return [
            QueryMetric(metric_key="weight", operation="rate"),
            QueryMetric(metric_key="kcal", operation="average"),
        ]
    if not (exercises or question.has("plateau", "change")):
        return []
    return [ExplainPlateau(exercise=exercise) for exercise in exercises or [None]]


def build_pattern_query(question: Question) -> list[Command]:
    is_conditional = question.has("condition") and question.has("comparative")
    is_about_benefit = question.has("benefit") and question.has("metric")
    if not (question.take("pattern") or is_conditional or is_about_benefit):
        return []
    question.take("condition", "comparative", "change", "loss", "next", "days", "all_time")
    is_about_lifting = not question.has("exercise") and question.take(
        "lift", "exercises", "strength"
    )
    keys = (
        [*question.take_values("metric"), "volume"]
        if is_about_lifting
        else take_metric_keys(question)
    )
    return [FindPatterns(metric_keys=keys)] if len(keys) == 2 or question.has("pattern") else []


def build_food_suggestion(question: Question) -> list[Command]:
    nutrients = question.take_values("metric")
    is_about_food = question.take("eat", "meal", "meal_time", "snack") or "protein_g" in nutrients
    if not (question.take("should", "how_to") and is_about_food) or question.has(
        "how_much", "how_many"
    ):
        return []
    question.take("goal", "remaining", "next", "comparative", "change")
    take_current_period(question)
    return [SuggestFood()] if set(nutrients) <= set(NUTRIENT_KEYS) else []


def build_lift_suggestions(question: Question) -> list[Command]:
    exercises = question.take_values("exercise")
    is_about_training = question.take("lift", "workout", "exercises") or exercises
    is_open = question.has("what") and question.has("period", "next")
    if not (question.take("should", "next") and (is_about_training or is_open)):
        return []
    if question.has("when") or (question.has("how_many") and not exercises):
        return []
    question.take("weight", "reps", "sets", "intent", "goal", "change", "add", "gain", "future")
    question.take("week", "quantity")
    take_current_period(question)
    return [SuggestLift(exercise=exercise) for exercise in exercises or [None]]


def build_target_query(question: Question) -> list[Command]:
    target = question.take_value("quantity")
    if not (question.take("future", "remaining") and target and target.unit in ("", "kg", "lb")):
        return []
    [key, *other_keys] = take_metric_keys(question) or ["weight"]
    if other_keys or not key.startswith(("weight", "top_load", "e1rm")):
        return []
    question.take("goal", "duration", "week", "days", "change", "period", "loss", "gain")
    unit = take_weight_unit(question, target.unit)
    return [QueryTarget(metric_key=key, target=target.value, unit=unit)]


def build_goal_queries(question: Question) -> list[Command]:
    is_asking_target = question.has("metric") and question.take("should")
    is_implied = (
        question.has("met") and question.has("metric") and not question.has("how_much", "how_many")
    )
    if not (question.take("goal", "remaining") or is_asking_target or is_implied):
        return []
    if question.has("when") and not question.has("future"):
        return []
    if question.take("future"):
        question.take("duration", "week", "days", "period")
    keys = take_metric_keys(question)
    is_daily = any(key in (*NUTRIENT_KEYS, "sleep_hours") or "custom:" in key for key in keys)
    take_current_period(question, *([] if is_daily else ["week"]))
    question.take(
        "per_day", "per_week", "loss", "gain", "change", "comparator", "compare", "review"
    )
    question.take("percentage")
    if question.get_values("unit") == [question.context.units]:
        question.take("unit")
    return [QueryGoal(metric_key=key) for key in keys] or [QueryGoal()]


def build_consistency_queries(question: Question) -> list[Command]:
    is_about_plan = question.has("workout", "lift") and question.take("missed")
    is_habitual = not question.has("period") and question.take("frequency")
    if not (question.take("consistency") or is_about_plan or is_habitual):
        return []
    question.take("per_week", "average")
    period = take_period(question)
    keys = ["kcal"] if question.take("meal") else take_metric_keys(question) or ["training_days"]
    return [QueryConsistency(metric_key=key, period=period) for key in keys]


def build_streak_queries(question: Question) -> list[Command]:
    """Answer "what's my streak?", which names no subject, for training and each habit."""
    if not question.take("streak"):
        return []
    question.take("longest", "best", "duration", "days", "habits")
    habit_keys = [f"habit:{key}" for key in sorted(question.context.habit_keys)]
    keys = ["kcal"] if question.has("log") else [*habit_keys[:3], "training_days"]
    return [QueryMetric(metric_key=key, operation="streak") for key in keys]


def build_reviews(question: Question) -> list[Command]:
    periods = take_periods(question)
    if not question.take("review", "summary", "status", "change") and len(periods) < 2:
        return []
    question.take("per_week", "week", *([] if question.has("compare") else ["workout"]))
    today = question.context.today
    if not periods and question.take("per_month", "month"):
        periods = [Period(start=get_rolling_range("month", 1, today).start)]
    elif not periods and question.take("per_day", "day"):
        periods = [Period(start=today)]
    if question.take("compare", "comparative", "preceding"):
        return [ReviewPeriod(period=period) for period in add_baseline(question, periods)]
    return [] if len(periods) > 1 else [ReviewPeriod(period=next(iter(periods), None))]
