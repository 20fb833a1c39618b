"""Questions that ask for analysis or advice rather than for one figure."""

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import (
    ExplainPlateau,
    FindPatterns,
    Period,
    ProjectWeight,
    QueryConsistency,
    QueryExpenditure,
    QueryGoal,
    QueryMetric,
    ReviewPeriod,
    SuggestFood,
    SuggestLift,
)
from chalkline.parsing.questions.calendar import get_rolling_range
from chalkline.parsing.questions.qualifiers import (
    take_current_period,
    take_period,
    take_weight_unit,
)
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.subjects import NUTRIENT_KEYS, take_metric_keys


def build_expenditure_query(question: Question) -> list[Command]:
    if not question.take("expenditure") or question.take_values("metric") not in ([], ["kcal"]):
        return []
    question.take("per_day", "average", "total", "eat", "should", "remaining", "weight")
    if question.get_values("unknown") in (["energy"], ["big"]):
        question.take("unknown")
    return [QueryExpenditure()]


def build_plateau_queries(question: Question) -> list[Command]:
    is_not_changing = question.take("negation") and question.has("change", "loss", "gain")
    if not (question.take("plateau") or is_not_changing or question.has("why")):
        return []
    question.take("why", "change", "lift", "exercises", "strength", "duration", "e1rm", "workout")
    question.take("should", "new", "week")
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
    if not (question.take("pattern") or is_conditional):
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
    return [FindPatterns(metric_keys=keys)] if len(keys) == 2 or not is_conditional else []


def build_food_suggestion(question: Question) -> list[Command]:
    nutrients = question.take_values("metric")
    is_about_food = question.take("eat", "meal", "meal_time", "snack") or "protein_g" in nutrients
    if not (question.take("should") and is_about_food) or question.has("how_much", "how_many"):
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
    take_current_period(question)
    return [SuggestLift(exercise=exercise) for exercise in exercises or [None]]


def build_weight_projection(question: Question) -> list[Command]:
    target = question.take_value("quantity")
    if not (question.take("future", "remaining") and target and target.unit in ("", "kg", "lb")):
        return []
    question.take("weight", "body_weight", "goal", "duration", "week", "days", "change")
    return [ProjectWeight(target=target.value, unit=take_weight_unit(question, target.unit))]


def build_goal_queries(question: Question) -> list[Command]:
    is_asking_target = question.has("how_much", "how_many") and question.take("should")
    is_implied = (
        question.has("met") and question.has("metric") and not question.has("how_much", "how_many")
    )
    if not (question.take("goal", "remaining") or is_asking_target or is_implied):
        return []
    if question.has("when") and not question.has("future"):
        return []
    if question.take("future"):
        question.take("duration", "week", "days")
    keys = take_metric_keys(question)
    is_daily = any(key in (*NUTRIENT_KEYS, "sleep_hours") or "custom:" in key for key in keys)
    take_current_period(question, *([] if is_daily else ["week"]))
    question.take(
        "per_day", "per_week", "loss", "gain", "change", "comparator", "compare", "review"
    )
    if question.get_values("unit") == [question.context.units]:
        question.take("unit")
    return [QueryGoal(metric_key=key) for key in keys] or [QueryGoal()]


def build_consistency_queries(question: Question) -> list[Command]:
    if not question.take("consistency"):
        return []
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


def build_review(question: Question) -> list[Command]:
    if not question.take("review", "summary", "status", "change"):
        return []
    question.take("per_week", "week", "workout")
    period = take_period(question)
    today = question.context.today
    if period is None and question.take("per_month", "month"):
        period = Period(start=get_rolling_range("month", 1, today).start)
    elif period is None and question.take("per_day", "day"):
        period = Period(start=today)
    return [ReviewPeriod(period=period)]
