"""Questions that ask for analysis or advice rather than for one figure."""

from datetime import date

from chalkline.parsing.commands.base import Command
from chalkline.parsing.commands.questions import (
    DescribePlans,
    ExplainPlateau,
    FindPatterns,
    QueryDeficit,
    QueryExpenditure,
    QueryMetric,
    SuggestAlternatives,
    SuggestFood,
    SuggestLift,
)
from chalkline.parsing.questions.periods import PeriodMention
from chalkline.parsing.questions.qualifiers import (
    take_current_period,
    take_period,
    take_weight_unit,
)
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.comparisons import add_baseline
from chalkline.parsing.questions.rules.operations import CHANGE_KINDS
from chalkline.parsing.questions.subjects import is_timed, take_metric_keys
from chalkline.parsing.temporal.calendar import ONE_DAY

FOOD_KINDS = ("eat", "meal", "meal_time", "dessert", "food_source")
TRAINING_KINDS = ("lift", "workout", "exercises", "plan", "muscles")
LOAD_ADVICE_KINDS = (
    *("loss", "comparative", "same", "quality", "first", "latest", "remaining", "how_to", "new"),
    "set_scheme",
)
UPPER_BOUNDS = ("below", "at_most")
NON_LOAD_KINDS = ("past", "current", "recent", "log", "muscles", "exercises")
MUSCLES_BY_SPLIT = {
    "push": ("chest", "shoulders", "triceps"),
    "pull": ("back", "biceps"),
    "upper": ("chest", "back", "shoulders"),
}


def build_expenditure_query(question: Question) -> list[Command]:
    if not question.take("expenditure") or question.take_values("metric") not in ([], ["kcal"]):
        return []
    question.take("per_day", "average", "total", "eat", "should", "remaining", "weight")
    return [QueryExpenditure()]


def build_deficit_query(question: Question) -> list[Command]:
    if not question.take("deficit") or question.take_values("metric") not in ([], ["kcal"]):
        return []
    question.take("per_day", "average", "eat", "expenditure")
    period = take_period(question)
    return [QueryDeficit(period=period) if period else QueryExpenditure()]


def build_plateau_queries(question: Question) -> list[Command]:
    is_not_changing = question.take("negation") and question.has(*CHANGE_KINDS)
    # "Why do I squat?" reports no problem.
    is_problem = question.has("why") and (
        question.has(*CHANGE_KINDS) or not question.has("habitual")
    )
    if not (question.take("plateau") or is_not_changing or is_problem):
        return []
    question.take("why", "change", "lift", "exercises", "strength", "duration", "e1rm", "workout")
    question.take("should", "new", "week", "month", "how_to", "add", "comparative")
    exercises = question.take_values("exercise")
    # However a current stall is described, the analysis is the same.
    is_current = all(item.end >= question.context.today for item in question.get_values("period"))
    if exercises and is_current and question.has("plateau"):
        question.take("unknown", "quantity", "period", "highest", "best", "record")
    if question.take("weight", "body_weight", "loss", "gain") and not exercises:
        return [
            QueryMetric(metric_key="weight", operation="rate"),
            QueryMetric(metric_key="kcal", operation="average", periods=add_baseline(question, [])),
        ]
    # "What is a deload?" asks for a definition.
    is_general = question.has("how_to") and not question.has("new")
    if not (exercises or (question.has("plateau", "change") and not is_general)):
        return []
    return [ExplainPlateau(exercise=exercise) for exercise in exercises or [None]]


def build_pattern_query(question: Question) -> list[Command]:
    is_conditional = question.has("condition") and question.has("comparative")
    is_about_benefit = question.take("benefit") and question.has("metric")
    if not (question.take("pattern") or is_conditional or is_about_benefit):
        return []
    question.take("condition", "comparative", "change", "loss", "next", "days", "all_time")
    question.take("quality")
    if question.take_if(not question.has("exercise"), "lift", "exercises", "strength"):
        factor_keys = question.take_values("metric") or (["kcal"] if question.has("eat") else [])
        question.take("eat")
        keys = [*factor_keys, "volume"]
    else:
        keys = take_metric_keys(question)
    return [FindPatterns(metric_keys=keys)] if len(keys) == 2 or question.has("pattern") else []


def build_food_suggestion(question: Question) -> list[Command]:
    nutrients = question.take_values("metric")
    is_about_food = question.take(*FOOD_KINDS) or "protein_g" in nutrients
    asks_advice = question.take("should", "how_to") and not question.has("how_much", "how_many")
    # "How much chicken do I need to hit my protein?"
    asks_advice |= question.take_if(
        nutrients == ["protein_g"] and question.has("remaining"), "food"
    )
    asks_advice |= is_undecided_meal(question)
    if not (asks_advice and is_about_food) or restricts_suggestion(question):
        return []
    # "Should my protein goal be 180?" is about the goal itself.
    question.take_if(question.has("met", "remaining", *FOOD_KINDS), "goal")
    question.take("remaining", "next", "comparative", "change", "quantity", "quality")
    take_current_period(question)
    return [SuggestFood()] if "protein_g" in nutrients or nutrients in ([], ["kcal"]) else []


def is_undecided_meal(question: Question) -> bool:
    """Return true for "what do I eat tonight?", whose present tense cannot describe a habit."""
    if not (question.has("what") and question.has("habitual")) or question.has("budget"):
        return False
    has_purpose = question.has("remaining", "met") and "protein_g" in question.get_values("metric")
    is_next_meal = is_about_today(question) and not question.has("remaining", "log")
    return question.has(*FOOD_KINDS) and (has_purpose or is_next_meal)


def is_about_today(question: Question) -> bool:
    today = question.context.today
    return PeriodMention(today, today) in question.get_values("period")


def restricts_suggestion(question: Question) -> bool:
    """A suggestion fills what is left of today, so it cannot observe another day or limit."""
    has_limit = any(item.comparator in UPPER_BOUNDS for item in question.get_values("quantity"))
    words = {*question.get_values("next"), *question.get_values("comparative")}
    return has_limit or not words.isdisjoint({"tomorrow", "less", "fewer"})


def build_alternative_query(question: Question) -> list[Command]:
    exercise = question.take_value("exercise")
    if not (question.take("alternative") and exercise):
        return []
    question.take("should", "exercises", "one_set", "how_to", "quality")
    return [SuggestAlternatives(exercise=exercise)]


def build_plan_query(question: Question) -> list[Command]:
    title = question.take_value("plan_title")
    if not (question.take("plan") or title) or question.has("when", "status", "met"):
        return []
    question.take("exercises", "workout")
    return [DescribePlans(title=title)]


def build_lift_suggestions(question: Question) -> list[Command]:
    exercises, split = question.take_values("exercise"), question.take_value("split")
    muscles = [*question.take_values("muscle"), *MUSCLES_BY_SPLIT.get(split, ())]
    is_about_training = (
        question.take(*TRAINING_KINDS) or exercises or question.has("load", "session_type", "split")
    )
    is_open = question.has("what", "muscle") and question.has("period", "next")
    is_next = question.take("should", "next") or (question.has("plan") and question.has("period"))
    is_next |= question.has("muscles") and question.has("future")
    is_next |= question.has("permission") and is_about_today(question)
    is_next |= asks_for_load(question)
    if not (is_next and (is_about_training or is_open)):
        return []
    if question.has("when") or (question.has("how_many") and not exercises):
        return []
    question.take("weight", "reps", "sets", "intent", "goal", "change", "add", "gain", "future")
    question.take("week", "quantity", "permission")
    # The next session is the same on whichever day it falls: "on Monday", "this weekend".
    today = question.context.today
    if all(can_be_upcoming(mention, today) for mention in question.get_values("period")):
        question.take("period", "day_part")
    take_current_period(question)
    # An exercise's target also answers whether to raise, keep or lower its load.
    question.take_if(bool(exercises), *LOAD_ADVICE_KINDS)
    take_weight_unit(question)
    if exercises:
        return [SuggestLift(exercise=name) for name in exercises]
    return [SuggestLift(muscle=muscle) for muscle in muscles or [None]]


def asks_for_load(question: Question) -> bool:
    """Return true for "what do I load for squats?" and "bench target today"."""
    is_about_lift = question.has("load") or not all(map(is_timed, question.get_values("exercise")))
    # "How much do I need to reach 100 on bench?" asks for the distance to a goal.
    is_about_goal = question.has("remaining") and question.has("goal", "quantity")
    if not is_about_lift or is_about_goal or question.has(*NON_LOAD_KINDS):
        return False
    is_session_target = "target" in question.get_values("goal") and question.has(
        "period", "weight", "quality"
    )
    return is_session_target or question.has("prospective")


def can_be_upcoming(mention: PeriodMention, today: date) -> bool:
    """A weekday or a weekend resolves to its latest occurrence, though it can mean the next."""
    if mention.start is None or mention.start == today - ONE_DAY:
        return False
    return mention.end - mention.start <= ONE_DAY
