"""Questions about sessions: pace, past workouts and rankings."""

from chalkline.core.units import METERS_PER_KM, METERS_PER_MILE
from chalkline.parsing.commands.questions import (
    Period,
    QueryPace,
    RankTraining,
    SearchWorkouts,
)
from chalkline.parsing.exercises import get_load_type
from chalkline.parsing.questions.qualifiers import take_period, take_periods
from chalkline.parsing.questions.question import Question
from chalkline.parsing.questions.rules.comparisons import add_baseline
from chalkline.parsing.questions.subjects import is_timed

METERS_BY_UNIT = {"k": METERS_PER_KM, "km": METERS_PER_KM, "mi": METERS_PER_MILE}
PACE_OPERATIONS = {
    **dict.fromkeys(("fastest", "best", "record"), "fastest"),
    **dict.fromkeys(("slowest", "worst"), "slowest"),
    "average": "average",
    "latest": "latest",
}
RANKING_MEASURES = {
    **dict.fromkeys(("change", "gain"), "progress"),
    "volume": "volume",
    "sets": "sets",
    **dict.fromkeys(("heaviest", "weight"), "top_load"),
    **dict.fromkeys(("best", "worst", "e1rm"), "e1rm"),
}


def build_pace_query(question: Question) -> list[QueryPace]:
    exercise, distance = question.take_value("exercise"), question.take_value("quantity")
    if distance and (distance.unit not in METERS_BY_UNIT or distance.comparator):
        return []
    if exercise and get_load_type(exercise) != "cardio":
        return []
    asks_time = distance and (question.take("duration", "time") or question.has(*PACE_OPERATIONS))
    if not (question.take("rate") or question.has("fastest", "slowest") or asks_time):
        return []
    question.take("time")
    if question.get_values("unit") == ["mi" if question.context.units == "lb" else "km"]:
        question.take("unit")
    periods = take_periods(question)
    if question.take("compare", "comparative", "change"):
        periods = add_baseline(question, periods)
    operation = question.take_first(PACE_OPERATIONS) or "average"
    distance_m = distance.value * METERS_BY_UNIT[distance.unit] if distance else None
    return [
        QueryPace(
            exercise=exercise or "running",
            operation=operation,
            distance_m=distance_m,
            period=period,
        )
        for period in periods or [Period()]
    ]


def build_ranking(question: Question) -> list[RankTraining]:
    is_ranked = question.take("highest", "lowest", "frequent") or question.has(*RANKING_MEASURES)
    is_about_lifts = question.has("lift") and question.has("heaviest", "best", "worst", "frequent")
    is_about_lifts |= (
        question.has("lift") and question.has("highest") and question.has("change", "weight")
    )
    if question.take("muscles"):
        question.take("sets", "review")
        measure = "muscle_sets"
    elif (question.take("exercises") and is_ranked) or is_about_lifts:
        default_measure = "e1rm" if question.has("item_count", "size") else "sessions"
        measure = (
            question.take_first({"frequent": "sessions", **RANKING_MEASURES}) or default_measure
        )
    else:
        return []
    question.take("workout", "lift", "strength", "item_count")
    fields = {"is_ascending": question.has("lowest", "worst"), "period": take_period(question)}
    return [RankTraining.model_validate({"measure": measure, **fields})]


def build_workout_searches(question: Question) -> list[SearchWorkouts]:
    exercises, muscle = question.take_values("exercise"), question.take_value("muscle")
    period = take_period(question)
    is_open = question.has("what") and period and not question.has("log")
    if not (question.take("workout", "lift", "exercises") or exercises or muscle or is_open):
        return []
    order = question.take_first({"latest": "latest", "first": "first"})
    is_one_day = period is not None and period.is_one_day
    is_listing = question.has("when", "history") or (period and question.has("what", "exercises"))
    is_compared = order == "latest" and question.take(
        "change", "compare", "comparative", "remaining"
    )
    if order or (is_one_day and exercises):
        # The reply gives each of these for a single session.
        question.take("weight", "sets", "reps", "volume", "distance", "rpe", "total")
        question.take(*(["duration", "time"] if any(map(is_timed, exercises)) else []))
    elif question.has("how_much") or not (
        is_one_day or (is_listing and not question.has("how_many"))
    ):
        return []
    question.take("day_part")
    is_single = order or not (period or question.has("history"))
    fields = {
        "muscle": muscle,
        "order": order or "latest",
        "day_count": question.take_value("item_count") or (1 + is_compared if is_single else None),
        "period": period or Period(),
    }
    names = exercises or [None]
    return [SearchWorkouts.model_validate({"exercise": name, **fields}) for name in names]
