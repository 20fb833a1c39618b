"""Turns the subject terms of a question into metric keys."""

from chalkline.core.bounds import LOAD, Bounds
from chalkline.parsing.exercises.metrics import get_main_metric_key
from chalkline.parsing.exercises.names import get_load_type
from chalkline.parsing.questions.question import Question

DAILY_KCAL = Bounds(1200, 4000)
MAIN_LIFTS = ("squat", "bench press", "deadlift")
NUTRIENT_KEYS = ("kcal", "protein_g", "carbs_g", "fat_g")
DAY_COUNT_NAMES = ("training_days", "lifting_days", "cardio_days", "sessions", "habit")
MEASURES_BY_UNIT = {"km": "distance", "mi": "distance", "h": "time", "min": "time"}
TRAINING_MEASURES = {"volume": "volume", "sets": "sets", "reps": "reps"}
EXTREME_KINDS = ("highest", "lowest", "best", "worst", "record", "longest")


def take_metric_keys(question: Question) -> list[str]:
    """Return the key of each metric that `question` names or implies."""
    keys: list[str] = question.take_values("metric")
    if is_about_steps(question):
        question.take("exercise")
        keys = list(dict.fromkeys([*keys, "custom:steps"]))
        return keys + take_weight_keys(question, keys)
    if "sleep_hours" in keys:
        question.take("duration")
    if any(key.startswith("habit:") for key in keys) and not question.has("conjunction"):
        question.take("habits", "workout")
        return keys
    if question.take("habits"):
        keys += [f"habit:{key}" for key in sorted(question.context.habit_keys)]
    training_keys = take_training_keys(question)
    keys += take_weight_keys(question, [*keys, *training_keys])
    keys += take_intake_keys(question, keys)
    return list(dict.fromkeys([*keys, *training_keys])) or list_implied_keys(question)


def take_exercises(question: Question) -> list[str]:
    """Return the exercises named, or for "strength" those of the main lifts that the user does."""
    exercises = question.take_values("exercise")
    if question.take("strength") and not exercises and not question.has("workout"):
        return [name for name in MAIN_LIFTS if name in question.context.exercise_names]
    return exercises


def is_timed(exercise: str) -> bool:
    return get_load_type(exercise) in ("cardio", "timed")


def list_implied_keys(question: Question) -> list[str]:
    """Read "nights under 6 hours" as sleep, and "days under 2,300" as calories."""
    quantities = question.get_values("quantity")
    has_hours = "h" in (*question.get_values("unit"), *(item.unit for item in quantities))
    if question.has("night") or has_hours:
        return ["sleep_hours"]
    is_kcal = any(
        item.comparator and not item.unit and item.value in DAILY_KCAL for item in quantities
    )
    return ["kcal"] if is_kcal else []


def is_about_steps(question: Question) -> bool:
    """For a user who counts steps, "walk" means those, unless the question is about outings."""
    has_steps = any(metric.key == "steps" for metric in question.context.custom_metrics)
    is_implied = has_steps and not question.has("distance", "duration", "unit", "count", "longest")
    is_named = "custom:steps" in question.get_values("metric")
    return question.get_values("exercise") == ["walking"] and (is_named or is_implied)


def take_weight_keys(question: Question, other_keys: list[str]) -> list[str]:
    if "weight_trend" in other_keys:
        question.take("body_weight", "weight")
        return []
    has_exercise = question.has("exercise") and not is_about_steps(question)
    is_lifted = has_exercise or question.has("lift", "load") or "volume" in other_keys
    is_load = is_lifted and not question.has("conjunction")
    is_named = question.take("body_weight") or (not is_load and question.take("weight"))
    return ["weight"] if is_named or (not other_keys and implies_body_weight(question)) else []


def implies_body_weight(question: Question) -> bool:
    if question.has("loss", "gain", "heaviest", "lightest"):
        return True
    if any(item.unit in ("kg", "lb", "st") for item in question.get_values("quantity")):
        return True
    has_weight_unit = bool({"kg", "lb"} & set(question.get_values("unit")))
    return has_weight_unit and question.has("change", "remaining", "goal", "per_week")


def take_intake_keys(question: Question, other_keys: list[str]) -> list[str]:
    """Read "eat" as calories, unless it is the verb of a nutrient or of the user's own metric."""
    has_own_metric = any(key.startswith("custom:") for key in other_keys)
    has_object = has_own_metric or any(key in NUTRIENT_KEYS for key in other_keys)
    question.take_if(has_own_metric, "drink")
    counts_food_days = question.take_if(question.has("streak", "negation"), "meal")
    return ["kcal"] if (question.take("eat") or counts_food_days) and not has_object else []


def take_training_keys(question: Question) -> list[str]:
    if exercises := take_exercises(question):
        keys = [take_exercise_key(question, exercise) for exercise in exercises]
    elif muscles := question.take_values("muscle"):
        measure = question.take_first({"sets": "sets", "volume": "volume"})
        measure = measure or ("sessions" if is_count(question) else "sets")
        keys = [f"muscle_{measure}:{muscle}" for muscle in muscles]
    else:
        keys = take_general_training_keys(question)
    # In "run and lift", the second verb is a subject of its own.
    is_second_subject = question.has("conjunction") and any(map(is_timed, exercises))
    question.take_if(bool(keys), "workout")
    question.take_if(bool(keys) and not is_second_subject, "lift")
    return keys


def take_general_training_keys(question: Question) -> list[str]:
    has_distance_unit = bool({"km", "mi"} & set(question.get_values("unit")))
    if question.take("cardio") or question.has("distance") or has_distance_unit:
        measure = take_cardio_measure(question)
        if measure is None and is_count(question):
            return ["cardio_days"]
        return [f"cardio_{measure}"] if measure else ["cardio_time", "cardio_distance"]
    if measure := question.take_first(TRAINING_MEASURES):
        return [measure]
    if implies_volume(question):
        question.take("weight")
        return ["volume"]
    excludes_cardio = question.take_if(question.has("workout", "lift"), "no_cardio")
    if excludes_cardio or question.has("lift", "strength"):
        return ["lifting_days"]
    is_verb = question.has("count", "days", "frequency") and question.take("exercises")
    return ["training_days"] if is_verb or question.has("workout") else []


def implies_volume(question: Question) -> bool:
    """Return true for "total weight", "biggest workout" and "how much did I lift?"."""
    is_change = question.has("change", "loss", "gain")
    if question.has("total") and question.has("weight") and not is_change:
        return True
    if question.has("workout"):
        is_grouped = question.has("week", "month", "weekday", "day", "per_week", "streak")
        return question.has("size") and not is_grouped
    is_amount = question.has("how_much", "total", "unit") and not question.has("count", "days")
    exceeds_any_load = any(item.value > LOAD.maximum for item in question.get_values("quantity"))
    return question.has("lift") and (is_amount or exceeds_any_load)


def take_exercise_key(question: Question, exercise: str) -> str:
    if is_timed(exercise):
        name = take_cardio_measure(question)
    else:
        name = take_lift_measure(question, is_loaded=get_load_type(exercise) == "external")
    if name is None and is_count(question):
        name = "sessions"
    return f"{name}:{exercise}" if name else get_main_metric_key(exercise)


def take_cardio_measure(question: Question) -> str | None:
    units = [*question.get_values("unit"), *(item.unit for item in question.get_values("quantity"))]
    implied = next(filter(None, map((MEASURES_BY_UNIT | {"k": "distance"}).get, units)), None)
    measures = {"distance": "distance", "duration": "time", "time": "time"}
    return question.take_first(measures) or implied


def take_lift_measure(question: Question, *, is_loaded: bool) -> str | None:
    measure: str | None = question.take_first({"e1rm": "e1rm", **TRAINING_MEASURES})
    if measure:
        return measure
    if question.has("total") and question.has("weight", "unit", "how_much"):
        question.take("weight")
        return None if question.has("change", "gain") else "volume"
    has_number = any(not item.is_count for item in question.get_values("quantity"))
    if question.take("weight") or question.has("heaviest", "lightest", "unit"):
        return "top_load"
    if has_number or (question.has("lowest") and not question.has("weekday", "week", "month")):
        return "top_load" if is_loaded else "max_reps"
    counts_reps = question.has("how_many", "total") and not question.has("count", "days", "workout")
    return "reps" if counts_reps else None


def is_count(question: Question) -> bool:
    if question.has("count", "frequency", "streak", "consistency", "missed", "how_many") or (
        question.has("which_day", "weekday") and not question.has("heaviest", "best")
    ):
        return True
    return question.has("workout", "days") and not question.has(*EXTREME_KINDS, "change")
