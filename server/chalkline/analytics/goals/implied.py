"""The fat and carbs targets that follow from a calorie goal."""

from collections.abc import Sequence

from chalkline.analytics.models import Goal

FAT_ENERGY_SHARE = 0.27
KCAL_PER_G_FAT = 9
KCAL_PER_G_CARBS = KCAL_PER_G_PROTEIN = 4


def list_implied_goals(goals: Sequence[Goal]) -> list[Goal]:
    """Return unsaved goals: 27% of the calories for fat, and for carbs what protein leaves."""
    daily_targets = {goal.metric: goal.target for goal in goals if goal.period == "day"}
    if "kcal" not in daily_targets:
        return []
    fat_kcal = daily_targets["kcal"] * FAT_ENERGY_SHARE
    protein_kcal = daily_targets.get("protein_g", 0) * KCAL_PER_G_PROTEIN
    targets = {
        "fat_g": fat_kcal / KCAL_PER_G_FAT,
        "carbs_g": (daily_targets["kcal"] - fat_kcal - protein_kcal) / KCAL_PER_G_CARBS,
    }
    return [
        Goal(metric=key, target=round(target), unit="g", direction="toward", period="day")
        for key, target in targets.items()
        if target >= 1
    ]
