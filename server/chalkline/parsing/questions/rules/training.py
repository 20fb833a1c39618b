"""Questions about single sets and sessions: records, pace, past workouts and rankings."""

from chalkline.core.units import METERS_PER_KM, METERS_PER_MILE
from chalkline.parsing.commands.questions import (
    ListRecords,
    Period,
    QueryPace,
    QueryRecord,
    RankTraining,
    SearchWorkouts,
)
from chalkline.parsing.exercises import get_load_type
from chalkline.parsing.questions.qualifiers import take_period, take_weight_unit
from chalkline.parsing.questions.question import Question

BEST_KINDS = ("record", "records", "best", "highest", "heaviest")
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


def build_record_list(question: Question) -> list[ListRecords]:
    is_about_events = question.has("new", "latest", "how_many", "count") or (
        question.has("period", "recent") and question.has("records", "met", "set")
    )
    if question.has("exercise") and not is_about_events:
        return []
    if not (
        question.take("record", "records")
        or (not question.has("exercise") and question.take("e1rm"))
    ):
        return []
    question.take("new", "latest", "count", "lift", "exercises", "strength", "highest", "best")
    period = take_period(question)
    if not is_about_events and period == Period():
        period = None
    exercise = question.take_value("exercise")
    return [
        ListRecords(exercise=exercise, period=period or (Period() if is_about_events else None))
    ]


def build_record_queries(question: Question) -> list[QueryRecord]:
    exercises = question.take_values("exercise")
    if not exercises or any(get_load_type(name) in ("cardio", "timed") for name in exercises):
        return []
    is_best = question.take(*BEST_KINDS, "e1rm", "one_set", "strength")
    load = None if question.has("when") else question.take_value("quantity")
    reps = question.take_value("rep_count")
    if not (is_best or load or reps) or (load and load.comparator not in (None, "at_least")):
        return []
    if load and not load.unit and get_load_type(exercises[0]) != "external":
        reps, load = int(load.value), None
    asks_reps = question.take("reps") or (question.has("how_many") and not question.has("unit"))
    question.take(
        "weight",
        "lift",
        *(["streak"] if asks_reps or (is_best and not question.has("best")) else []),
    )
    fields = {
        "measure": "max_reps" if asks_reps else "1rm_est" if question.has("e1rm") else "max_load",
        "min_reps": reps,
        "min_load": load and load.value,
        "unit": take_weight_unit(question, load.unit if load else ""),
        "period": take_period(question) or Period(),
    }
    return [QueryRecord.model_validate({"exercise": name, **fields}) for name in exercises]


def build_pace_query(question: Question) -> list[QueryPace]:
    exercise, distance = question.take_value("exercise"), question.take_value("quantity")
    if distance and (distance.unit not in METERS_BY_UNIT or distance.comparator):
        return []
    if exercise and get_load_type(exercise) != "cardio":
        return []
    is_timed = distance and (question.take("duration", "time") or question.has(*PACE_OPERATIONS))
    if not (question.take("rate") or question.has("fastest", "slowest") or is_timed):
        return []
    if question.get_values("unit") == ["mi" if question.context.units == "lb" else "km"]:
        question.take("unit")
    query = QueryPace(
        exercise=exercise or "running",
        operation=question.take_first(PACE_OPERATIONS) or "average",
        distance_m=distance.value * METERS_BY_UNIT[distance.unit] if distance else None,
        period=take_period(question) or Period(),
    )
    return [query]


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
        measure = question.take_first(RANKING_MEASURES) or "sessions"
    else:
        return []
    question.take("workout", "lift", "strength")
    fields = {"is_ascending": question.has("lowest", "worst"), "period": take_period(question)}
    return [RankTraining.model_validate({"measure": measure, **fields})]


def build_workout_searches(question: Question) -> list[SearchWorkouts]:
    exercises, muscle = question.take_values("exercise"), question.take_value("muscle")
    period = take_period(question)
    is_open = question.has("what") and period and not question.has("log")
    if not (question.take("workout", "lift", "exercises") or exercises or muscle or is_open):
        return []
    order = question.take_first({"latest": "latest", "first": "first"})
    is_one_day = period is not None and period.start is not None and period.start == period.end
    is_listing = question.has("what", "when", "history", "exercises")
    if order or (is_one_day and exercises):
        # The reply gives each of these for a single session.
        question.take("weight", "sets", "reps", "volume", "distance", "day_part")
        if any(get_load_type(name) in ("cardio", "timed") for name in exercises):
            question.take("duration")
    elif is_one_day and not question.has("how_much"):
        question.take("day_part")
    elif not is_listing or not (period or question.has("when", "history")):
        return []
    count = question.take_value("quantity") if order and not question.has("when") else None
    if count and (count.unit or count.comparator):
        return []
    is_single = order or not (period or question.has("history"))
    fields = {
        "muscle": muscle,
        "order": order or "latest",
        "day_count": count.value if count else 1 if is_single else None,
        "period": period or Period(),
    }
    return [
        SearchWorkouts.model_validate({"exercise": name, **fields}) for name in exercises or [None]
    ]
