"""The fat and carbs targets that follow from a calorie goal."""

from collections.abc import Sequence

from chalkline.accounts.models import User
from chalkline.analytics.goals.progress import filter_goals
from chalkline.analytics.goals.selectors import list_active_goals
from chalkline.analytics.models import Goal
from chalkline.parsing.meals.energy import KCAL_PER_G_CARBS, KCAL_PER_G_FAT, compute_kcal

FAT_ENERGY_SHARE = 0.27


def list_implied_goals(goals: Sequence[Goal]) -> list[Goal]:
    """Return unsaved goals: 27% of the calories for fat, and for carbs the remainder."""
    daily_targets = {goal.metric: goal.target for goal in goals if goal.period == "day"}
    if "kcal" not in daily_targets:
        return []
    kcal, protein_g = daily_targets["kcal"], daily_targets.get("protein_g", 0)
    fat_g = daily_targets.get("fat_g", round(kcal * FAT_ENERGY_SHARE / KCAL_PER_G_FAT))
    carbs_kcal = kcal - compute_kcal(protein_g=protein_g, fat_g=fat_g)
    targets = {"fat_g": fat_g, "carbs_g": carbs_kcal / KCAL_PER_G_CARBS}
    return [
        Goal(metric=key, target=round(target), unit="g", direction="toward", period="day")
        for key, target in targets.items()
        if target >= 1 and key not in daily_targets
    ]


def list_metric_goals(user: User, metric_key: str) -> list[Goal]:
    """Return the active goals for `metric_key`, or without any, the implied ones."""
    goals = list_active_goals(user)
    return filter_goals(goals, metric_key) or filter_goals(list_implied_goals(goals), metric_key)
