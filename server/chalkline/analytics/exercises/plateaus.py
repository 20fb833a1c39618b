from collections import defaultdict
from datetime import date

from django.db.models import Max

from chalkline.accounts.models import User
from chalkline.analytics.formulas.daily_values import DailyValues
from chalkline.analytics.formulas.plateau import Plateau, detect_plateau
from chalkline.core.date_range import DateRange
from chalkline.core.units import convert_from_kg
from chalkline.logbook.selectors import build_date_filter, filter_working_sets

HISTORY_DAYS = 182
# An exercise that was dropped longer ago than this has not stalled.
ACTIVE_DAYS = 28


def list_trained_exercises(user: User, date_range: DateRange) -> list[str]:
    sets = filter_working_sets(user).filter(build_date_filter(date_range))
    return sorted(sets.values_list("exercise", flat=True).distinct())


def find_plateaus(user: User, today: date, active_days: int = ACTIVE_DAYS) -> dict[str, Plateau]:
    """Return the plateaus of exercises trained in the last `active_days`, most-trained first."""
    series = load_session_bests(user, DateRange.from_end(today, HISTORY_DAYS))
    first_active_day = DateRange.from_end(today, active_days).start
    return {
        exercise: plateau
        for exercise, bests in sorted(series.items(), key=lambda item: (-len(item[1]), item[0]))
        if max(bests) >= first_active_day and (plateau := detect_plateau(bests))
    }


def load_session_bests(user: User, date_range: DateRange) -> dict[str, DailyValues]:
    """Return each day's best estimated 1RM in the user's units, by exercise."""
    sets = filter_working_sets(user).filter(build_date_filter(date_range), estimated_1rm_kg__gt=0)
    rows = sets.values_list("exercise", "local_date").annotate(Max("estimated_1rm_kg"))
    units = user.profile.units
    series: dict[str, DailyValues] = defaultdict(dict)
    for exercise, day, best_kg in rows.order_by("local_date"):
        series[exercise][day] = convert_from_kg(best_kg, units)
    return series
