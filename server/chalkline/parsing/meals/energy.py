"""Food energy conversions."""

KJ_PER_KCAL = 4.184
KCAL_PER_G_PROTEIN = 4
KCAL_PER_G_CARBS = 4
KCAL_PER_G_FAT = 9


def compute_kcal(*, protein_g: float = 0, carbs_g: float = 0, fat_g: float = 0) -> float:
    """Return the energy of the given macros by the Atwater factors."""
    return protein_g * KCAL_PER_G_PROTEIN + carbs_g * KCAL_PER_G_CARBS + fat_g * KCAL_PER_G_FAT
