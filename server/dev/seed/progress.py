"""The demo account's goals and dashboards."""

from datetime import timedelta

from chalkline.accounts.models import User
from chalkline.analytics.goals.services import set_goal
from chalkline.dashboards import starters
from chalkline.dashboards.models import DashboardSetup
from chalkline.dashboards.services import create_dashboard
from chalkline.dashboards.starters import build_config

GOAL_AGE_DAYS = 120
GOALS = [
    ("weight", 78, "kg", "toward", "day"),
    ("protein_g", 160, "g", "atLeast", "day"),
    ("kcal", 2300, "kcal", "toward", "day"),
    ("training_days", 4, "days", "atLeast", "week"),
]
DASHBOARDS = {
    starters.STARTER_TITLE: [
        starters.WEIGHT_TREND,
        starters.PROTEIN,
        starters.SLEEP,
        starters.TRAINING_DAYS,
        build_config("summary", "7d", "avg", "kcal", "custom:steps", "training_days"),
    ],
    "Strength": [
        build_config("line", "1y", "max", "e1rm:bench press", "e1rm:squat", "e1rm:deadlift"),
        build_config("stat", "30d", "sum", "training_days"),
        build_config("stat", "30d", "sum", "cardio_distance"),
        starters.WEEKLY_VOLUME,
    ],
}


def seed_progress(user: User) -> None:
    for metric, target, unit, direction, period in GOALS:
        set_goal(
            user=user, metric=metric, target=target, unit=unit, direction=direction, period=period
        )
    user.goals.update(start_date=user.profile.get_local_date() - timedelta(days=GOAL_AGE_DAYS))
    DashboardSetup.objects.create(user=user)
    for title, widgets in DASHBOARDS.items():
        create_dashboard(user=user, title=title, widgets=widgets)
