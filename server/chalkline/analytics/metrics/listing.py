"""The metrics that a user can choose from."""

from chalkline.accounts.models import User
from chalkline.analytics.metrics.definitions import GENERAL_METRICS, Metric
from chalkline.analytics.metrics.muscles import get_primary_muscle
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.logbook.models import Habit, WorkoutSet
from chalkline.logbook.selectors import list_custom_metrics
from chalkline.parsing.exercises.metrics import list_exercise_metric_keys


def list_metrics(user: User) -> list[Metric]:
    """Return the general metrics, then those of everything that `user` has logged."""
    sets = WorkoutSet.objects.filter_live(user)
    exercises = sorted(sets.values_list("exercise", flat=True).distinct())
    muscles = sorted(filter(None, set(map(get_primary_muscle, exercises))))
    keys = [
        *GENERAL_METRICS,
        *list_own_metric_keys(user),
        *(f"muscle_sets:{muscle}" for muscle in muscles),
        *(key for exercise in exercises for key in list_exercise_metric_keys(exercise)),
    ]
    return list(resolve_metrics(user, keys).values())


def list_own_metric_keys(user: User) -> list[str]:
    """Return the keys of the habits and custom metrics of `user`."""
    habit_keys = Habit.objects.filter_live(user).values_list("habit_key", flat=True).distinct()
    return [
        *(f"habit:{key}" for key in sorted(habit_keys)),
        *(f"custom:{definition.key}" for definition in list_custom_metrics(user)),
    ]
