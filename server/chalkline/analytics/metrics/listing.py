"""The metrics that a user can choose from."""

from chalkline.accounts.models import User
from chalkline.analytics.metrics.definitions import GENERAL_METRICS, Metric
from chalkline.analytics.metrics.muscles import get_primary_muscle
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.logbook.selectors import (
    list_custom_metrics,
    list_logged_exercises,
    list_logged_habit_keys,
)
from chalkline.parsing.exercises.metrics import list_exercise_metric_keys


def list_metrics(user: User) -> list[Metric]:
    """Return the general metrics, then those of everything that `user` has logged."""
    exercises = list_logged_exercises(user)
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
    return [
        *(f"habit:{key}" for key in list_logged_habit_keys(user)),
        *(f"custom:{definition.key}" for definition in list_custom_metrics(user)),
    ]
