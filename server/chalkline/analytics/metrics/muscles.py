"""The muscle that a set counts toward."""

from chalkline.parsing.exercises.names import get_exercise

MUSCLE_REGIONS = {
    "legs": {"quads", "hamstrings", "glutes", "calves", "adductors", "abductors"},
    "arms": {"biceps", "triceps", "forearms"},
    "back": {"back", "lower back", "traps"},
}


def get_primary_muscle(exercise_name: str) -> str | None:
    """Return None for cardio, and for an exercise that is not known."""
    exercise = get_exercise(exercise_name)
    return exercise.muscles[0] if exercise and exercise.load_type != "cardio" else None


def is_muscle_trained(muscle_or_region: str, exercise_name: str) -> bool:
    muscles = MUSCLE_REGIONS.get(muscle_or_region, {muscle_or_region})
    return get_primary_muscle(exercise_name) in muscles
