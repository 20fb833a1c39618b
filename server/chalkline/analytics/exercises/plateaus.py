from datetime import date

from chalkline.accounts.models import User
from chalkline.analytics.formulas.plateau import Plateau, detect_plateau
from chalkline.analytics.metrics.registry import resolve_metrics
from chalkline.analytics.metrics.series import load_series
from chalkline.core.date_range import DateRange
from chalkline.logbook.selectors import build_date_filter, filter_working_sets

HISTORY_DAYS = 182
# An exercise that was dropped longer ago than this has not stalled.
ACTIVE_DAYS = 28


def list_trained_exercises(user: User, date_range: DateRange) -> list[str]:
    sets = filter_working_sets(user).filter(build_date_filter(date_range))
    return sorted(sets.values_list("exercise", flat=True).distinct())


def find_plateaus(user: User, today: date, active_days: int = ACTIVE_DAYS) -> dict[str, Plateau]:
    """Return the plateaus of exercises trained in the last `active_days`, most-trained first."""
    exercises = list_trained_exercises(user, DateRange.from_end(today, active_days))
    metrics = resolve_metrics(user, [f"e1rm:{exercise}" for exercise in exercises])
    series = load_series(user, metrics.values(), DateRange.from_end(today, HISTORY_DAYS))
    return {
        metrics[key].subject: plateau
        for key in sorted(series, key=lambda key: -len(series[key]))
        if (plateau := detect_plateau(series[key]))
    }
