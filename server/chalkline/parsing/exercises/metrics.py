"""The metric keys that suit each type of exercise."""

from chalkline.parsing.exercises.names import LoadType, get_load_type

# The first name is the one that best shows progress.
METRIC_NAMES: dict[LoadType, tuple[str, ...]] = {
    "external": ("e1rm", "top_load", "volume"),
    "bodyweight": ("max_reps", "reps", "top_load"),
    "assisted": ("max_reps", "reps"),
    "timed": ("time",),
    "cardio": ("distance", "time"),
}


def list_exercise_metric_keys(exercise: str) -> list[str]:
    return [f"{name}:{exercise}" for name in METRIC_NAMES[get_load_type(exercise)]]


def get_main_metric_key(exercise: str) -> str:
    return list_exercise_metric_keys(exercise)[0]
